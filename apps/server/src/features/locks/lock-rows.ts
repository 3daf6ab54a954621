import type { HeldLock } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { announceLock } from '../live/announce.ts';

export type LockRow = Tables['shotLocks'];

export function findLockRow(db: Queries, shotId: string): Promise<LockRow | undefined> {
  return db.selectFrom('shotLocks').selectAll().where('shotId', '=', shotId).executeTakeFirst();
}

/** Null while nobody holds it. */
export async function currentLock(db: Queries, shotId: string, now: string): Promise<HeldLock | null> {
  const row = await db
    .selectFrom('shotLocks')
    .innerJoin('users as holder', 'holder.id', 'userId')
    .leftJoin('users as asker', 'asker.id', 'askerId')
    .select(['userId', 'acquiredAt', 'deviceId', 'togetherUntil', 'askerId'])
    .select(['holder.displayName as name', 'asker.displayName as askerName'])
    .where('shotId', '=', shotId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) return null;
  const { togetherUntil, askerId, askerName, ...lock } = row;
  const asker = askerId !== null && askerName !== null ? { userId: askerId, name: askerName } : null;
  return { ...lock, shotId, together: togetherUntil !== null, asker };
}

/** Everyone in the shot hears of it, unless it is only a renewal. */
export async function writeLock(db: Queries, row: LockRow, now: string): Promise<void> {
  const before = await currentLock(db, row.shotId, now);
  await db
    .insertInto('shotLocks')
    .values(row)
    .onConflict((conflict) => conflict.column('shotId').doUpdateSet(row))
    .execute();
  const after = await currentLock(db, row.shotId, now);
  if (JSON.stringify(after) !== JSON.stringify(before)) announceLock(db, row.shotId, after);
}

export function lockedOut(lock: HeldLock): HttpProblem {
  return new HttpProblem(423, `${lock.name} is editing this shot.`, { lock });
}

/** Every route that changes a shot's content calls this first, inside its write. */
export async function requireWriteAccess(
  db: Queries,
  shot: { readonly id: string },
  { userId, at }: { readonly userId: string; readonly at: string },
): Promise<void> {
  const lock = await currentLock(db, shot.id, at);
  if (lock?.userId === userId) {
    await db.updateTable('shotLocks').set({ activeAt: at }).where('shotId', '=', shot.id).execute();
  } else if (lock && !lock.together) throw lockedOut(lock);
}

/** For someone who is no longer in the film: frees their locks, and withdraws what they asked for. */
export async function releaseLocksOf(
  db: Queries,
  filmId: string,
  userId: string,
  now: string,
): Promise<void> {
  const rows = await db
    .selectFrom('shotLocks')
    .innerJoin('shots', 'shots.id', 'shotId')
    .selectAll('shotLocks')
    .where('filmId', '=', filmId)
    .where('expiresAt', '>', now)
    .where((where) => where.or({ userId, askerId: userId }))
    .execute();
  for (const row of rows) {
    await writeLock(db, { ...row, askerId: null, ...(row.userId === userId && { expiresAt: now }) }, now);
  }
}
