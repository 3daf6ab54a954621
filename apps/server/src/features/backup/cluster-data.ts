import { localBus } from '../../platform/bus.ts';
import { copyRecords, deferSqliteKeys, tablesIn } from '../../platform/database/copy-records.ts';
import type { Database } from '../../platform/database/database.ts';
import { migrate, MIGRATIONS, namesAlreadyRun } from '../../platform/database/migrate.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { OperatorError } from '../../platform/errors.ts';
import type { ClusterSettings } from '../../platform/settings/cluster-settings.ts';
import type { FileSource } from './stored-files.ts';

/** Each read waits for the network. */
export const FILES_AT_ONCE = 8;

/** Unlike `openStorage`, this upgrades nothing: older servers may be running. */
export async function withClusterData<Result>(
  cluster: ClusterSettings,
  use: (database: Database, files: FileSource) => Promise<Result>,
): Promise<Result> {
  const { openPostgres } = await import('../../platform/cluster/postgres.ts');
  const { s3Store } = await import('../../platform/cluster/s3-store.ts');
  const [database, store] = [await openPostgres(cluster, localBus()), s3Store(cluster.s3)];
  try {
    const names = await database.read(namesAlreadyRun);
    if (names.length === 0) throw new OperatorError('There is no Pegbar data at PEGBAR_DATABASE_URL.');
    if (names.sort().join() !== Object.keys(MIGRATIONS).sort().join()) {
      throw new OperatorError('The cluster runs another version of Pegbar; use that version.');
    }
    return await use(database, { read: (key) => store.read(key), atOnce: FILES_AT_ONCE });
  } finally {
    await database.close();
  }
}

/** Copies one committed state into a new file, without holding up writers. */
export function copyToSqlite(database: Database, path: string, signal?: AbortSignal): Promise<void> {
  return withSqlite(path, async (copy) => {
    await migrate(copy);
    await copy.write(async (to) => {
      await deferSqliteKeys(to);
      const tables = await tablesIn(to);
      await database.read((from) => copyRecords(from, to, tables, signal));
    });
  });
}
