import type { FastifyBaseLogger } from 'fastify';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Services } from '../../services.ts';
import { claimNext, nextInQueue } from './claims.ts';
import { runShotJob, type ShotJob } from './cluster/shot-job.ts';
import { QUEUE_TOPIC } from './export-rows.ts';
import { runExport } from './run-export.ts';
import { clearAwayExports } from './upkeep.ts';

export const CLEAR_EXPORTS = 'clear away exports';
export const SHOT_QUEUE = 'render-shot';
const QUEUES = { 'make short exports': true, 'make long exports': false };
/** The bus tells of new exports. This finds those whose process has died. */
const LOOK_EVERY_MS = 3_000;

type Needs = Pick<Services, 'database' | 'files' | 'bus' | 'ffmpeg' | 'settings' | 'chores' | 'clock'>;

/** In a cluster, this process takes shots of any film, one at a time, and can send out those of its own exports. */
async function joinShotQueue(services: Needs, stopping: AbortSignal, log: FastifyBaseLogger) {
  const { cluster } = services.settings;
  if (!cluster) return undefined;
  const { openJobQueue } = await import('../../platform/cluster/job-queue.ts');
  const queue = await openJobQueue<ShotJob>(cluster, SHOT_QUEUE, (reason) =>
    log.warn({ reason }, 'The job queue failed.'),
  );
  await queue.take(async (job, lost) => {
    const facts = { exportId: job.exportId, shotId: job.shotId };
    log.info(facts, 'A shot was taken.');
    await runShotJob(services, job, AbortSignal.any([lost, stopping])).catch((err: unknown) => {
      if (!stopping.aborted) log.warn({ ...facts, err }, 'A shot was not rendered. It will be tried again.');
      throw err;
    });
  });
  return queue;
}

/**
 * A process that `makes` exports makes one short one and one long one at a time. Any process clears them away.
 * Gives the function that hands unfinished work back; call it before the chores are closed.
 */
export async function startExportWorkers(
  services: Needs,
  { makes, log }: { makes: boolean; log: FastifyBaseLogger },
): Promise<() => Promise<void>> {
  const { database, bus, chores, clock } = services;
  const stopping = new AbortController();
  const { signal } = stopping;

  chores.add(CLEAR_EXPORTS, MINUTE_MS, () => clearAwayExports(services, signal));
  if (!makes) return () => Promise.resolve(stopping.abort());

  const queue = await joinShotQueue(services, signal, log);
  for (const [name, isShort] of Object.entries(QUEUES)) {
    chores.add(name, LOOK_EVERY_MS, async () => {
      while (!signal.aborted && (await database.read((db) => nextInQueue(db, isShort, timestamp(clock()))))) {
        const job = await database.write((db) => claimNext(db, isShort, clock()));
        if (job) await runExport({ ...services, queue }, job, signal, log);
        void chores.run(CLEAR_EXPORTS);
      }
    });
  }

  const look = () => Object.keys(QUEUES).forEach((name) => void chores.run(name));
  const unsubscribe = bus.subscribe(QUEUE_TOPIC, look);
  await bus.settle();
  look();
  return async () => {
    unsubscribe();
    stopping.abort();
    await queue?.close();
  };
}
