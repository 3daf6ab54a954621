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
  if (spent <= most) return;
  const refusal = new HttpProblem(429, message);
  refusal.headers['retry-after'] = String(Math.ceil((Date.parse(endsAt) - nowMs) / 1000));
  throw refusal;
}
