import { randomUUID } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { KEPT_MS, type ExportRow } from './export-rows.ts';

// A process claims an export for a few seconds at a time. If it dies, any process starts that export again.

export const CLAIM_MS = 10_000;
/** An export that keeps taking the server down with it must not do so for ever. */
const MOST_ATTEMPTS = 3;
/** Exports up to this long have a queue of their own, so that a frame never waits for a film. */
const SHORT_FRAMES = 240;

export type ClaimedExport = ExportRow & { claimId: string };

/** Oldest first. `isShort` says which of the two queues. */
export function nextInQueue(db: Queries, isShort: boolean, at: string): Promise<ExportRow | undefined> {
  return db
    .selectFrom('exports')
    .selectAll()
    .where('status', 'in', ['queued', 'running'])
    .where((row) => row.or([row('claimedUntil', 'is', null), row('claimedUntil', '<=', at)]))
    .where('expiresAt', '>', at)
    .where('frames', isShort ? '<=' : '>', SHORT_FRAMES)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}

export const endedAt = (nowMs: number) => ({ claimedUntil: null, expiresAt: timestamp(nowMs + KEPT_MS) });
export const failedWith = (failure: string, nowMs: number) =>
  ({ ...endedAt(nowMs), status: 'failed', claimId: null, failure }) as const;

export async function claimNext(
  db: Queries,
  isShort: boolean,
  nowMs: number,
): Promise<ClaimedExport | undefined> {
  const row = await nextInQueue(db, isShort, timestamp(nowMs));
  if (!row) return undefined;
  const update = db.updateTable('exports').where('id', '=', row.id);
  if (row.attempts >= MOST_ATTEMPTS) {
    const failure = 'The server stopped each time that it tried this export. Try a shorter part.';
    await update.set(failedWith(failure, nowMs)).execute();
    return claimNext(db, isShort, nowMs);
  }
  const claim = {
    status: 'running',
    percent: 0,
    claimId: randomUUID(),
    claimedUntil: timestamp(nowMs + CLAIM_MS),
    attempts: row.attempts + 1,
  } as const;
  await update.set(claim).execute();
  return { ...row, ...claim };
}

/** Says whether the claim still stands. If not, the export was cancelled or another process has it. */
export async function updateClaimed(
  db: Queries,
  { id, claimId }: ClaimedExport,
  fields: Partial<ExportRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('exports')
    .set(fields)
    .where('id', '=', id)
    .where('claimId', '=', claimId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
