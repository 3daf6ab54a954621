import { statSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '../../platform/database/migrate.ts';
import { migrationsIn } from '../../platform/database/sqlite-file.ts';
import { codeOf, OperatorError } from '../../platform/errors.ts';
import { DATABASE_NAME, refuseUnfinishedRestore } from '../../platform/storage.ts';

function isFile(path: string): boolean {
  try {
    return statSync(path).isFile();
  } catch (error) {
    if (['ENOENT', 'ENOTDIR'].includes(codeOf(error) ?? '')) return false;
    throw error;
  }
}

/** Unlike `openStorage`, this creates and upgrades nothing: an older server may be running on the folder. */
export function findDatabase(dataDir: string): { path: string; isUpToDate: boolean } {
  refuseUnfinishedRestore(dataDir);
  const path = join(dataDir, DATABASE_NAME);
  const migrations = isFile(path) ? migrationsIn(path) : [];
  if (migrations.length === 0) {
    throw new OperatorError(`There is no Pegbar data in ${dataDir}; name the data folder with --data.`);
  }
  if (migrations.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError('This data was written by a newer version of Pegbar; use that version.');
  }
  return { path, isUpToDate: migrations.length === Object.keys(MIGRATIONS).length };
}
