import { localBus } from '../../apps/server/src/platform/bus.ts';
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
  process.env[ENGINES_VARIABLE] = JSON.stringify(engines.env);
  return engines.close;
}
