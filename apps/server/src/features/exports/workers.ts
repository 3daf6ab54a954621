import type { FastifyInstance } from 'fastify';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Services } from '../../services.ts';
import { claimNext, nextInQueue } from './claims.ts';
import { QUEUE_TOPIC } from './export-rows.ts';
import { runExport, type RunNeeds } from './run-export.ts';
import { clearAwayExports } from './upkeep.ts';

export const CLEAR_EXPORTS = 'clear away exports';
const QUEUES = { 'make short exports': true, 'make long exports': false };
/** The bus tells of new exports. This finds those whose process has died. */
const LOOK_EVERY_MS = 3_000;

/** A process makes one short export and one long one at a time. */
export function startExportWorkers(
  app: FastifyInstance,
  services: RunNeeds & Pick<Services, 'chores'>,
): void {
  const { database, bus, chores, clock } = services;
  const stopping = new AbortController();
  const { signal } = stopping;

  chores.add(CLEAR_EXPORTS, MINUTE_MS, () => clearAwayExports(services, signal));
  for (const [name, isShort] of Object.entries(QUEUES)) {
    chores.add(name, LOOK_EVERY_MS, async () => {
      while (!signal.aborted && (await database.read((db) => nextInQueue(db, isShort, timestamp(clock()))))) {
        const job = await database.write((db) => claimNext(db, isShort, clock()));
        if (job) await runExport(services, job, signal, app.log);
        void chores.run(CLEAR_EXPORTS);
      }
    });
  }

  const look = () => Object.keys(QUEUES).forEach((name) => void chores.run(name));
  const unsubscribe = bus.subscribe(QUEUE_TOPIC, look);
  app.addHook('onListen', async () => look());
  app.addHook('preClose', async () => {
    unsubscribe();
    stopping.abort();
  });
}
