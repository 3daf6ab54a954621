import { SHOT_QUEUE } from '../../apps/server/src/features/exports/workers.ts';
import { localBus } from '../../apps/server/src/platform/bus.ts';
import { openJobQueue } from '../../apps/server/src/platform/cluster/job-queue.ts';
import { openPostgres } from '../../apps/server/src/platform/cluster/postgres.ts';
import { migrate } from '../../apps/server/src/platform/database/migrate.ts';
import { readSettings } from '../../apps/server/src/platform/settings/settings.ts';
import { ENGINES_VARIABLE } from '../../apps/server/src/testing/cluster-place.ts';
import { startEngines } from './engines/start-engines.ts';

/** Starts the engines for the whole run. Each test copies their database, which is quicker than making the tables. */
export default async function setUp(): Promise<() => Promise<void>> {
  const engines = await startEngines({ flushes: false });
  const settings = readSettings(engines.env, {}).cluster!;
  const database = await openPostgres(settings, localBus());
  await migrate(database).finally(() => database.close());
  await (await openJobQueue(settings, SHOT_QUEUE, console.error)).close();
  process.env[ENGINES_VARIABLE] = JSON.stringify(engines.env);
  return engines.close;
}
