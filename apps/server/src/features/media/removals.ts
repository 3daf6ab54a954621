import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { Services } from '../../services.ts';

// The database and the file store share no transaction. So a file's row goes first, in the write that queues its
// removal; a process then claims the removal, removes the file, and marks it as over. A crash at any point leaves
// at most a file with no row, and a removal that is tried again. An upload looks here before and after it writes.

const CLAIM_MS = MINUTE_MS;
const CLAIMED_AT_ONCE = 200;
/** Far longer than an upload takes to write its file. */
const REMEMBERED_MS = DAY_MS;
/** The key of a reference that names every file. */
const EVERY_FILE = '*';

/** A key with no extension is a whole folder, which must be one that is never written to again. */
export async function requestRemoval(db: Queries, keys: readonly string[], dueAt: string): Promise<void> {
  for (const chunk of inChunks(keys)) {
    await db
      .insertInto('fileRemovals')
      .values(chunk.map((key) => ({ key, state: 'waiting' as const, dueAt, claimId: null })))
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet({ state: 'waiting', dueAt })
          .where('fileRemovals.state', '=', 'over'),
      )
      .execute();
  }
}

const over = (at: string) => ({ state: 'over' as const, dueAt: timestamp(Date.parse(at) + REMEMBERED_MS) });

/** For a file that has a row again. */
export async function withdrawRemoval(db: Queries, key: string, at: string): Promise<void> {
  await db.updateTable('fileRemovals').set(over(at)).where('key', '=', key).execute();
}

/** If this is the same before and after a file is written, and not `underWay`, nobody has removed the file since. */
export async function lastRemovalOf(db: Queries, key: string, at: string) {
  const row = await db.selectFrom('fileRemovals').selectAll().where('key', '=', key).executeTakeFirst();
  return { claimId: row?.claimId ?? null, underWay: row?.state === 'claimed' && row.dueAt > at };
}

/**
 * For a backup, before it reads the database: no file that has a row now or later leaves the disk before `until`.
 * Call it again for more time, and with the present time when done.
 */
export async function holdEveryFile(db: Queries, backupId: string, until: string): Promise<void> {
  await db
    .insertInto('fileReferences')
    .values({ scopeId: backupId, holderId: 'backup', key: EVERY_FILE, expiresAt: until })
    .onConflict((conflict) =>
      conflict.columns(['scopeId', 'holderId', 'key']).doUpdateSet({ expiresAt: until }),
    )
    .execute();
}

async function claimRemovals(db: Queries, claimId: string, nowMs: number): Promise<string[]> {
  const at = timestamp(nowMs);
  await db.deleteFrom('fileReferences').where('key', '=', EVERY_FILE).where('expiresAt', '<=', at).execute();
  if (await db.selectFrom('fileReferences').select('key').where('key', '=', EVERY_FILE).executeTakeFirst()) {
    return [];
  }
  const due = db.selectFrom('fileRemovals').select('key').where('dueAt', '<=', at).limit(CLAIMED_AT_ONCE);
  const claimed = await db
    .updateTable('fileRemovals')
    .set({ state: 'claimed', claimId, dueAt: timestamp(nowMs + CLAIM_MS) })
    .where('key', 'in', due.where('state', '!=', 'over'))
    .returning('key')
    .execute();
  return claimed.map(({ key }) => key);
}

/** Takes some of the files that are due off the disk. Says whether there were any. */
export async function removeSomeFiles({
  database,
  files,
  clock,
}: Pick<Services, 'database' | 'files' | 'clock'>): Promise<boolean> {
  const [claimId, claimedMs] = [randomUUID(), clock()];
  const keys = await database.write((db) => claimRemovals(db, claimId, claimedMs));
  const removed: string[] = [];
  const failures: unknown[] = [];
  for (const key of keys) {
    // Stops long before the claim ends, after which an upload may write the key again.
    if (clock() > claimedMs + CLAIM_MS / 2) break;
    // One file that will not go must not keep the others.
    await (key.includes('.') ? files.remove(key) : files.removeFolder(key)).then(
      () => removed.push(key),
      (error: unknown) => failures.push(error),
    );
  }
  if (removed.length > 0) {
    await database.write((db) =>
      db
        .updateTable('fileRemovals')
        .set(over(timestamp(clock())))
        .where('key', 'in', removed)
        .where('claimId', '=', claimId)
        .where('state', '=', 'claimed')
        .execute(),
    );
  }
  if (failures.length > 0) throw failures[0];
  return keys.length > 0;
}

/** Says whether there were any to forget. */
export async function forgetSomeRemovals(db: Queries, at: string): Promise<boolean> {
  const old = db
    .selectFrom('fileRemovals')
    .select('key')
    .where('dueAt', '<=', at)
    .where('state', '=', 'over');
  const { numDeletedRows } = await db
    .deleteFrom('fileRemovals')
    .where('key', 'in', old.limit(1_000))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
