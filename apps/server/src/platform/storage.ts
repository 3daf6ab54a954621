import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { localBus, type Bus } from './bus.ts';
import type { Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { openSqlite } from './database/sqlite.ts';
import { codeOf, isStorageFull, OperatorError } from './errors.ts';
import { openDiskStore, type FileStore } from './file-store.ts';
import { loadInstallation, type Installation } from './installation.ts';

/** All that processes share. */
export interface Storage {
  readonly database: Database;
  readonly bus: Bus;
  readonly files: FileStore;
  readonly installation: Installation;
}

function explained(error: unknown, dataDir: string): unknown {
  const code = codeOf(error) ?? '';
  if (isStorageFull(error)) return new OperatorError(`The disk that holds ${dataDir} is full.`);
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(code)) {
    return new OperatorError(`The database in ${dataDir} is damaged; restore it from a backup.`);
  }
  if (/^(E(ACCES|PERM|ROFS|NOTDIR|ISDIR|EXIST|NOENT)$|SQLITE_(CANTOPEN|READONLY))/.test(code)) {
    return new OperatorError(`Cannot write to the data folder ${dataDir}; choose another with --data.`);
  }
  return error;
}

/** Creates or upgrades the data folder as needed. Several processes may do so at once. */
export async function openStorage(dataDir: string): Promise<Storage> {
  let database: Database | undefined;
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const files = await openDiskStore(dataDir);
    const bus = localBus();
    database = await openSqlite(join(dataDir, 'pegbar.sqlite'), bus);
    await migrate(database);
    return { database, bus, files, installation: await loadInstallation(database) };
  } catch (error) {
    await database?.close();
    throw explained(error, dataDir);
  }
}
