import {
  drawingOfCel,
  findDrawing,
  isUnchanged,
  layersIn,
  startFrames,
  type OpBatch,
  type ShotContent,
} from '@pegbar/model';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { currentLock } from '../locks/lock-rows.ts';
import type { NextContent } from '../shots/content-store.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';
import { keepVersion, workOn, type ShotWork } from './keep-version.ts';
import { preserveRecords } from './past-records.ts';
import { authorIdsOf, newestVersion, versionsOfShot } from './version-rows.ts';

export const WORK_IN_VERSION_MS = 10 * MINUTE_MS;
/** People who draw together are always a few revisions behind each other, and that is not late. */
const LAG_WHEN_TOGETHER = 20;

/** A change that is about to be saved. */
interface Change extends NextContent {
  readonly before: ShotContent;
  readonly outbox: OpBatch['outbox'];
  /** Some op did not apply as written. */
  readonly hasCollided: boolean;
}

async function isLate(db: Queries, work: ShotWork | undefined, change: Change, at: string): Promise<boolean> {
  const { outbox, hasCollided } = change;
  if (hasCollided) return true;
  if (!work || outbox?.baseRevision === undefined || work.outboxId === outbox.id) return false;
  const lag = work.revision - outbox.baseRevision;
  return lag > LAG_WHEN_TOGETHER || (lag > 0 && !(await currentLock(db, work.shotId, at))?.together);
}

/** Keeps a version of the shot as it is before the change, if one is due. */
async function keepIfDue(db: Queries, row: ShotRow, change: Change, keptAt: string): Promise<void> {
  const work = await workOn(db, row.id);
  const spellStart = timestamp(Date.parse(keptAt) - WORK_IN_VERSION_MS);
  if (change.outbox && (await isLate(db, work, change, keptAt))) {
    const lateOutboxId = change.outbox.id;
    // A backlog comes in many batches, which are one merge.
    const isUnderWay = await versionsOfShot(db, row.id)
      .where('lateOutboxId', '=', lateOutboxId)
      .where('keptAt', '>', spellStart)
      .executeTakeFirst();
    if (!isUnderWay) {
      await keepVersion(db, row, { reason: 'merge', keptAt, lateOutboxId });
      return;
    }
  }
  if (work?.startedAt && work.startedAt <= spellStart) {
    await keepVersion(db, row, { reason: 'timed', keptAt });
  } else if (!work && hasArtwork(change.before) && !(await newestVersion(db, row.id))) {
    // A duplicate or an import, at its first change.
    await keepVersion(db, row, { reason: 'created', keptAt });
  }
}

function hasArtwork({ sequences }: ShotContent): boolean {
  return layersIn(sequences).some(({ bitmapKey }) => bitmapKey !== null);
}

function frameShowing({ content, changes }: Change): number | undefined {
  const painted = changes.layers.put.findLast(({ bitmapKey }) => bitmapKey !== null);
  const showing = painted && drawingOfCel(content.sequences, painted.drawingId);
  const found = showing && findDrawing(content, showing.id);
  if (!found || found.sequence.hidden) return undefined;
  return startFrames(found.sequence)[found.sequence.drawings.indexOf(found.drawing)];
}

/** Call it just before a shot's content is saved. */
export async function trackWork(db: Queries, row: ShotRow, change: Change, edit: Edit): Promise<void> {
  // Revision 0 is a shot that is still being created.
  if (row.revision === 0 || isUnchanged(change.changes)) return;
  await keepIfDue(db, row, change, edit.at);
  const newest = await newestVersion(db, row.id);
  if (newest) await preserveRecords(db, newest, change.before, change.content);

  const earlier = await workOn(db, row.id);
  const work = {
    authorIds: JSON.stringify([
      ...new Set([...(earlier?.startedAt ? authorIdsOf(earlier) : []), edit.userId]),
    ]),
    startedAt: earlier?.startedAt ?? edit.at,
    changedAt: edit.at,
    revision: row.revision + 1,
    outboxId: change.outbox?.id ?? null,
    posterFrame: frameShowing(change) ?? earlier?.posterFrame ?? 1,
  };
  await db
    .insertInto('shotWork')
    .values({ shotId: row.id, ...work })
    .onConflict((conflict) => conflict.column('shotId').doUpdateSet(work))
    .execute();
}
