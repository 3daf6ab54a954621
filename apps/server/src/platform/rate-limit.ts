import { timestamp } from './clock.ts';
import type { Queries } from './database/database.ts';
import { HttpProblem } from './http/problem.ts';

export interface Allowance {
  /** What is counted, and for whom, such as `invite ${userId}`. */
  readonly key: string;
  readonly most: number;
  /** The count starts again this long after its first use. */
  readonly windowMs: number;
  readonly nowMs: number;
  /** The refusal's sentence. */
  readonly message: string;
}

export function tooSoon(message: string, waitMs: number): HttpProblem {
  const refusal = new HttpProblem(429, message);
  refusal.headers['retry-after'] = String(Math.ceil(waitMs / 1000));
  return refusal;
}

/** Inside `database.write`: counts one use, or throws 429. A write that is undone has not used it. */
export async function spendAllowance(
  db: Queries,
  { key, most, windowMs, nowMs, message }: Allowance,
): Promise<void> {
  await db.deleteFrom('allowances').where('endsAt', '<=', timestamp(nowMs)).execute();
  const { spent, endsAt } = await db
    .insertInto('allowances')
    .values({ key, spent: 1, endsAt: timestamp(nowMs + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ spent: row('allowances.spent', '+', 1) })),
    )
    .returning(['spent', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (spent > most) throw tooSoon(message, Date.parse(endsAt) - nowMs);
}

/** Gives one use back, for a limit that should count only what came to nothing. */
export async function refundAllowance(db: Queries, key: string): Promise<void> {
  await db
    .updateTable('allowances')
    .set((row) => ({ spent: row('spent', '-', 1) }))
    .where('key', '=', key)
    .where('spent', '>', 0)
    .execute();
}
