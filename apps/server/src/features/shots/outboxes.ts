import type { Queries } from '../../platform/database/database.ts';

/** The user is part of the key, so nobody can make the server pass over another person's ops. */
interface OutboxKey {
  readonly shotId: string;
  readonly userId: string;
  readonly outboxId: string;
}

/** The number of the last op taken from an outbox; 0 for none. */
export async function lastTaken(db: Queries, key: OutboxKey): Promise<number> {
  const row = await db
    .selectFrom('outboxes')
    .select('lastNumber')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return Number(row?.lastNumber ?? 0);
}

export async function recordTaken(db: Queries, key: OutboxKey, lastNumber: number): Promise<void> {
  await db
    .insertInto('outboxes')
    .values({ ...key, lastNumber })
    .onConflict((conflict) => conflict.columns(['shotId', 'userId', 'outboxId']).doUpdateSet({ lastNumber }))
    .execute();
}
