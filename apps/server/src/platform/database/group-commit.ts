import { isAbortedTransactionError, sql, type Kysely } from 'kysely';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Bus } from '../bus.ts';
import { gatherAnnouncements, type Announcement } from './after-commit.ts';
import type { Database, Queries, Work } from './database.ts';
import type { Tables } from './tables.ts';

/** A flush holds up the event loop. While writes come thick, a group gathers for this many times as long as the last flush took. */
const PAUSE_TO_FLUSH = 8;
const LONGEST_PAUSE_MS = 20;

/** Runs work in a savepoint, so that its failure leaves the rest of the group alone. */
async function attempt(db: Queries, work: Work<unknown>): Promise<PromiseSettledResult<unknown>> {
  await sql`savepoint work`.execute(db);
  let outcome: PromiseSettledResult<unknown>;
  try {
    outcome = { status: 'fulfilled', value: await work(db) };
  } catch (reason) {
    // Some failures, such as a full disk, end the whole transaction.
    if (isAbortedTransactionError(reason)) throw reason;
    await sql`rollback to work`.execute(db);
    outcome = { status: 'rejected', reason };
  }
  await sql`release work`.execute(db);
  return outcome;
}

/** Flushing to disk is most of a write's cost, so writes that arrive together share a commit. A lone one does not wait. */
export function groupCommits(kysely: Kysely<Tables>, bus: Bus): Database['write'] {
  let gathering: { works: Work<unknown>[]; committed: Promise<PromiseSettledResult<unknown>[]> } | undefined;
  let pauseUntilMs = 0;

  async function commitSoon(works: readonly Work<unknown>[]) {
    const pauseMs = pauseUntilMs - performance.now();
    await (pauseMs > 0 ? sleep(pauseMs) : nextTurn());
    gathering = undefined;
    const outcomes: PromiseSettledResult<unknown>[] = [];
    const announcements: (readonly Announcement[])[] = [];
    const flushFromMs = await kysely.transaction().execute(async (db) => {
      for (const work of works) {
        const own = gatherAnnouncements(db);
        const outcome = await attempt(db, work);
        outcomes.push(outcome);
        if (outcome.status === 'fulfilled') announcements.push(own);
      }
      return performance.now();
    });
    const nowMs = performance.now();
    if (works.length > 1)
      pauseUntilMs = nowMs + Math.min(LONGEST_PAUSE_MS, PAUSE_TO_FLUSH * (nowMs - flushFromMs));
    for (const [topic, message] of announcements.flat()) bus.publish(topic, message);
    return outcomes;
  }

  return async <Result>(work: Work<Result>) => {
    if (!gathering) {
      const works: Work<unknown>[] = [];
      gathering = { works, committed: commitSoon(works) };
    }
    const index = gathering.works.push(work) - 1;
    const outcome = (await gathering.committed)[index]!;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value as Result;
  };
}
