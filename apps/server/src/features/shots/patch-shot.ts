import { shotLength, type ShotPatch } from '@pegbar/model';
import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../platform/database/database.ts';
import { followProduction, patchedProduction, requireMayPatch } from '../production/change-production.ts';
import type { ContentStore } from './content-store.ts';
import { moveShot, positionOnceAfter } from './shot-order.ts';
import { noteShotListChange, requireRevision, reviseRecord, type Edit, type ShotRow } from './shot-rows.ts';

/** Call it inside `database.write`, with the row that the same work read. */
export async function patchShot(
  db: Queries,
  contents: ContentStore,
  found: ShotRow,
  patch: ShotPatch,
  edit: Edit,
): Promise<ShotRow> {
  const { name = found.name, cutFrames = found.cutFrames, position, afterShotId } = patch;
  await requireMayPatch(db, found.filmId, edit.userId, patch);
  requireRevision(found, patch.revision);

  const wanted = afterShotId === undefined ? position : await positionOnceAfter(db, found, afterShotId);
  const row = wanted === undefined ? found : await moveShot(db, found, wanted);
  if (row !== found) await noteShotListChange(db, row.filmId, edit.at);
  const fields = { name, cutFrames, ...(await patchedProduction(db, row, patch)) };
  if (isDeepStrictEqual({ ...row, ...fields }, { ...row })) return row;

  // Only a cut that is lifted needs the content.
  const frameCount =
    cutFrames === row.cutFrames
      ? row.frameCount
      : (cutFrames ?? shotLength(await contents.load(db, { ...row, cutFrames })));
  const revised = await reviseRecord(db, row, { ...fields, frameCount }, edit);
  // A version that is kept here names whoever last changed the artwork, not whoever judged it.
  await followProduction(db, row, { ...revised, updatedAt: row.updatedAt, updatedBy: row.updatedBy }, edit);
  return revised;
}
