import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { spendAllowance } from '../../platform/rate-limit.ts';
import type { Services } from '../../services.ts';
import { clearSomeOfDiscardedFilm } from './discard.ts';
import { collectSomeFiles, missingAmong, UNNAMED_KEPT_MS } from './file-rows.ts';
import { forgetSomeRemovals, removeSomeFiles, requestRemoval } from './removals.ts';

export const COLLECT_FILES = 'collect files';
export const FIND_STRAY_FILES = 'find stray files';
const EVERY_MS = 5 * MINUTE_MS;
const STRAYS_LOOKED_UP_AT_ONCE = 500;
/** Well within the time that the app waits for an answer. */
const LONGEST_WAIT_MS = 4_000;

type Needs = Pick<Services, 'database' | 'files' | 'chores' | 'clock'>;

/** Sees to what a delete has left to do. A long job goes on after this resolves. */
export async function finishRemovals({ chores }: Pick<Services, 'chores'>): Promise<void> {
  await Promise.race([chores.run(COLLECT_FILES), sleep(LONGEST_WAIT_MS, undefined, { ref: false })]);
}

/**
 * A crash in mid-upload leaves a file with no row. It gets as long as any unnamed file, so that a server which was
 * started on the wrong database does not empty the data folder.
 */
async function queueStrays(db: Queries, keys: readonly string[], nowMs: number): Promise<void> {
  const tips = await db.selectFrom('brushTips').select('key').where('key', 'in', keys).execute();
  const listed = new Set(tips.map(({ key }) => key));
  const strays = (await missingAmong(db, keys)).filter((key) => !listed.has(key));
  await requestRemoval(db, strays, timestamp(nowMs + UNNAMED_KEPT_MS));
}

/** It lists every file, so one process does it for all. */
function takeTodaysSearch({ database, clock }: Needs): Promise<boolean> {
  const allowance = {
    key: FIND_STRAY_FILES,
    most: 1,
    windowMs: DAY_MS,
    nowMs: clock(),
    message: 'It is taken.',
  };
  return database
    .write((db) => spendAllowance(db, allowance))
    .then(
      () => true,
      (error: unknown) => (error instanceof HttpProblem ? false : Promise.reject(error)),
    );
}

/** Every step is a short write of its own, and other people's saves get in between. */
export function startCollector(app: FastifyInstance, services: Needs): void {
  const { database, files, chores, clock } = services;
  const stopping = new AbortController();
  app.addHook('preClose', async () => stopping.abort());

  const inWrite = (step: (db: Queries, at: string) => Promise<boolean>) => () =>
    database.write((db) => step(db, timestamp(clock())));
  const steps = [
    inWrite(clearSomeOfDiscardedFilm),
    inWrite(collectSomeFiles),
    () => removeSomeFiles(services),
    inWrite(forgetSomeRemovals),
  ];
  chores.add(COLLECT_FILES, EVERY_MS, async () => {
    for (const step of steps) while (!stopping.signal.aborted && (await step()));
  });

  // Once a day, and soon after a start, since a laptop's server seldom runs for a day.
  let nextSearchMs = 0;
  chores.add(FIND_STRAY_FILES, EVERY_MS, async () => {
    if (clock() < nextSearchMs) return;
    nextSearchMs = clock() + DAY_MS;
    if (!(await takeTodaysSearch(services))) return;
    const found: string[] = [];
    function queueFound(): Promise<void> {
      const keys = found.splice(0);
      return database.write((db) => queueStrays(db, keys, clock()));
    }
    for (const folder of ['films', 'users']) {
      for await (const key of files.keysIn(folder)) {
        if (stopping.signal.aborted) return;
        if (found.push(key) === STRAYS_LOOKED_UP_AT_ONCE) await queueFound();
      }
    }
    if (found.length > 0) await queueFound();
  });
}
