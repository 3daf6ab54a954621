import {
  applyOp,
  bitmapKeysNeededBy,
  changesBetween,
  claimBrokenBy,
  mergeOp,
  namesOnlyOwnFiles,
  Refusal,
  stepsOf,
  UUID_PATTERN,
  withChanges,
  type Claim,
  type Op,
  type OpBatch,
  type OpBatchAnswer,
  type ShotContent,
} from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { listClaims } from '../claims/claim-rows.ts';
import { announceShotUpdate } from '../live/announce.ts';
import { missingAmong } from '../media/file-rows.ts';
import { leaveNotesInPlace } from '../notes/note-rows.ts';
import { reopenIfApproved } from '../production/reopen-approved.ts';
import { requireSound } from '../sound/sound-rows.ts';
import { trackWork } from '../versions/track-work.ts';
import { idsOfOtherShots } from './content-rows.ts';
import type { ContentStore, NextContent } from './content-store.ts';
import { lastTaken, recordTaken } from './outboxes.ts';
import { withIdsReplaced } from './replace-ids.ts';
import { shotOf, type Edit, type ShotRow } from './shot-rows.ts';

/** An op with its index in the batch. */
type Entry = readonly [index: number, op: Op];
type Applied = NextContent & Pick<OpBatchAnswer, 'notices'>;

const STATUS_FOR = { missing: 409, repainted: 409, claimed: 423, limit: 422, invalid: 422 } as const;
const ANY_ID = new RegExp(UUID_PATTERN, 'g');

async function requireFiles(db: Queries, content: ShotContent, entries: readonly Entry[]): Promise<void> {
  // Refused before any look-up, so the answer cannot tell which files another film has.
  const foreign = entries.find(([, op]) => !namesOnlyOwnFiles(content, op));
  if (foreign) throw fieldProblem(400, `ops.${foreign[0]}`, 'A layer can only show files of its own film.');
  const missingFiles = await missingAmong(db, bitmapKeysNeededBy(entries.map(([, op]) => op)));
  if (missingFiles.length > 0) {
    throw new HttpProblem(409, 'Upload the files that these ops name, then send them again.', {
      missingFiles,
    });
  }
}

function firstToName(entries: readonly Entry[], ids: readonly string[]): number | undefined {
  const wanted = new Set(ids);
  return entries.find(([, op]) =>
    JSON.stringify(op)
      .match(ANY_ID)
      ?.some((id) => wanted.has(id)),
  )?.[0];
}

/** All or nothing. */
async function applyAll(
  db: Queries,
  shotId: string,
  before: ShotContent,
  entries: readonly Entry[],
  claims: readonly Claim[],
): Promise<Applied> {
  let content = before;
  for (const [index, op] of entries) {
    const refuse = ({ reason, message }: Refusal) =>
      fieldProblem(STATUS_FOR[reason], `ops.${index}`, message);
    const outcome = applyOp(content, op);
    if (outcome instanceof Refusal) throw refuse(outcome);
    const claimed = claimBrokenBy(content, outcome.content, claims);
    if (claimed) throw refuse(claimed);
    // An outbox is not held to this: its device has no sound to send, and a missing one is only silent.
    for (const step of stepsOf(op)) {
      if (step.type === 'addSoundClip')
        await requireSound(db, content.filmId, step.clip.sound, `ops.${index}`);
    }
    content = outcome.content;
  }
  const changes = changesBetween(before, content);
  const taken = await idsOfOtherShots(db, shotId, changes);
  if (taken.length > 0)
    throw fieldProblem(422, `ops.${firstToName(entries, taken)}`, 'That id is already in use.');
  return { content, changes, notices: [] };
}

/** Never refuses, since that would jam the outbox, and never drops pixels. */
async function mergeAll(
  db: Queries,
  shotId: string,
  before: ShotContent,
  entries: readonly Entry[],
  claims: readonly Claim[],
): Promise<Applied> {
  let content = before;
  const notices: Applied['notices'] = [];
  for (const [index, op] of entries) {
    const { refusal, rescued, content: merged } = mergeOp(content, op, claims);
    if (refusal) notices.push({ index, message: refusal.message, rescued });
    content = merged;
  }
  const changes = changesBetween(before, content);
  const taken = await idsOfOtherShots(db, shotId, changes);
  if (taken.length === 0) return { content, changes, notices };

  // No op names the id of a rescued record, and its op has a notice already.
  const index = firstToName(entries, taken);
  if (index !== undefined) {
    notices.push({ index, message: 'That id is already in use, so the work has a new one.', rescued: false });
  }
  const renamed = withIdsReplaced(changes, taken);
  return { content: withChanges(before, renamed), changes: renamed, notices };
}

/** The only writer of a shot's content. Call it inside `database.write`, with the row that the same work read. */
export async function takeOps(
  db: Queries,
  contents: ContentStore,
  row: ShotRow,
  { outbox, ops }: OpBatch,
  edit: Edit,
): Promise<Omit<OpBatchAnswer, 'epoch'>> {
  const key = outbox && { shotId: row.id, userId: edit.userId, outboxId: outbox.id };
  let applied = key ? await lastTaken(db, key) : 0;
  // The numbers may leap ahead of ours, after a backup was restored.
  const entries = [...ops.entries()].filter(([index]) => !outbox || outbox.firstNumber + index > applied);

  const before = await contents.load(db, row);
  await requireFiles(db, before, entries);
  const claims = (await listClaims(db, row.id, edit.at)).filter(({ userId }) => userId !== edit.userId);
  const next = await (outbox ? mergeAll : applyAll)(db, row.id, before, entries, claims);
  await trackWork(db, row, { ...next, before, outbox, hasCollided: next.notices.length > 0 }, edit);
  await leaveNotesInPlace(db, row, before, next.changes.drawings.deleted);
  const saved = await contents.save(db, await reopenIfApproved(db, row, next.changes), next, edit);

  if (outbox && key && entries.length > 0) {
    applied = outbox.firstNumber + ops.length - 1;
    await recordTaken(db, key, applied);
  }
  const update = { shot: shotOf(saved), baseRevision: row.revision, changes: next.changes };
  if (saved !== row)
    announceShotUpdate(db, { ...update, outbox: outbox && { id: outbox.id, applied } }, before);
  return { ...update, applied, notices: next.notices };
}
