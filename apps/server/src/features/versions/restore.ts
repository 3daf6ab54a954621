import { applyOp, Refusal, stepsOf, type RestoreAnswer } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { requireWriteAccess } from '../locks/lock-rows.ts';
import type { ContentStore } from '../shots/content-store.ts';
import { shotOf, type Edit, type ShotRow } from '../shots/shot-rows.ts';
import { takeOps } from '../shots/take-ops.ts';
import { keepVersion } from './keep-version.ts';
import { contentOfVersion } from './past-records.ts';
import { restoreOp } from './restore-op.ts';
import type { VersionRow } from './version-rows.ts';

/** Keeps the shot as it is, and then makes it as it was, in one revision. Sent twice, the second changes nothing. */
export async function restoreVersion(
  db: Queries,
  contents: ContentStore,
  row: ShotRow,
  version: VersionRow,
  edit: Edit,
): Promise<RestoreAnswer> {
  await requireWriteAccess(db, row, edit);
  const present = await contents.load(db, row);
  const op = restoreOp(present, await contentOfVersion(db, version, present));
  if (stepsOf(op).length === 0) return { shot: shotOf(row), undo: null };

  const outcome = applyOp(present, op);
  // Rescued work may have taken the version past a limit, which no op can.
  if (outcome instanceof Refusal) {
    throw new HttpProblem(
      422,
      `That version cannot be restored, only opened as a new shot. ${outcome.message}`,
    );
  }
  const before = await keepVersion(db, row, { reason: 'restore', keptAt: edit.at });
  const { shot } = await takeOps(db, contents, row, { ops: [op] }, edit);
  return { shot, undo: { versionId: before.id, op: outcome.inverse } };
}
