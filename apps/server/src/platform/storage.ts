import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { localBus, type Bus } from './bus.ts';
import type { Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { isDamagedDatabase } from './database/sqlite-file.ts';
import { openSqlite } from './database/sqlite.ts';
import { codeOf, isStorageFull, OperatorError } from './errors.ts';
import { openDiskStore, prepareIncoming, type FileStore } from './file-store.ts';
import { loadInstallation, type Installation } from './installation.ts';
import type { Settings } from './settings/settings.ts';

/** All that processes share. */
export interface Storage {
  readonly database: Database;
  readonly bus: Bus;
  readonly files: FileStore;
  readonly installation: Installation;
  close(): Promise<void>;
}

export const DATABASE_NAME = 'pegbar.sqlite';
/** The folder, inside the data folder, into which a restore unpacks. It is there until the restore has ended. */
export const RESTORING_NAME = '.restoring';

/** A note in a data folder whose studio now lives on a cluster. */
export const MOVED_NAME = 'moved-to-cluster.txt';

export function refuseUnfinishedRestore(dataDir: string): void {
  if (!existsSync(join(dataDir, RESTORING_NAME))) return;
  throw new OperatorError(
    `A restore into ${dataDir} has not finished; if it is no longer running, empty that folder and restore again.`,
  );
}

export function explainStorageError(error: unknown, dataDir: string): unknown {
  const code = codeOf(error) ?? '';
  if (isStorageFull(error)) return new OperatorError(`The disk that holds ${dataDir} is full.`);
  if (isDamagedDatabase(error)) {
    return new OperatorError(`The database in ${dataDir} is damaged; restore it from a backup.`);
  }
  if (/^(E(ACCES|PERM|ROFS|NOTDIR|ISDIR|EXIST|NOENT)$|SQLITE_(CANTOPEN|READONLY))/.test(code)) {
    return new OperatorError(`Cannot write to the data folder ${dataDir}; choose another with --data.`);
  }
  return error;
}

async function openDataFolder(dataDir: string): Promise<Storage> {
  refuseUnfinishedRestore(dataDir);
  if (existsSync(join(dataDir, MOVED_NAME))) {
    throw new OperatorError(
      `The studio in ${dataDir} has moved; set PEGBAR_DATABASE_URL and the cluster's other settings, or read ${MOVED_NAME} there.`,
    );
  }
  let database: Database | undefined;
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const files = await openDiskStore(dataDir);
    const bus = localBus();
    database = await openSqlite(join(dataDir, DATABASE_NAME), bus);
    await migrate(database);
    const installation = await loadInstallation(database);
    return { database, bus, files, installation, close: database.close.bind(database) };
  } catch (error) {
    await database?.close();
    throw explainStorageError(error, dataDir);
  }
}

/** Creates or upgrades the storage as needed. Several processes may do so at once. */
export async function openStorage({
  dataDir,
  cluster,
}: Pick<Settings, 'dataDir' | 'cluster'>): Promise<Storage> {
  if (!cluster) return openDataFolder(dataDir);
  await prepareIncoming(dataDir).catch((error: unknown) =>
    Promise.reject(explainStorageError(error, dataDir)),
  );
  return (await import('./cluster/cluster-storage.ts')).openClusterStorage(cluster);
}
