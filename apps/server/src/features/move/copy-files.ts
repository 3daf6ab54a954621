import type { Database } from '../../platform/database/database.ts';
import { OperatorError } from '../../platform/errors.ts';
import type { FileStore } from '../../platform/file-store.ts';
import { FILES_AT_ONCE } from '../backup/cluster-data.ts';
import {
  folderSource,
  mapFiles,
  readVerified,
  type StoredFile,
  type Watcher,
} from '../backup/stored-files.ts';

export interface CopyOptions extends Watcher {
  /** Given this, a file that is missing or damaged in the data folder is left out. Otherwise the copy fails. */
  readonly onDamaged?: ((problem: string) => void) | undefined;
}

function refuseDamage(problem: string): never {
  throw new OperatorError(
    `${problem.slice(0, -1)}; run "pegbar check" to list all damage, or add --skip-damaged to move the rest.`,
  );
}

/** Stores each recorded file that the store lacks, and reads it back. Gives the number that it then holds. */
export async function copyFiles(
  database: Database,
  dataDir: string,
  store: FileStore,
  options: CopyOptions,
): Promise<number> {
  async function copy(file: StoredFile): Promise<boolean> {
    if (typeof (await readVerified(store, file)) !== 'string') return true;
    const found = await readVerified(folderSource(dataDir), file);
    if (typeof found === 'string') return ((options.onDamaged ?? refuseDamage)(found), false);
    await store.putOnce(file.key, found);
    const arrived = await readVerified(store, file);
    if (typeof arrived === 'string') throw new OperatorError(`In the bucket, ${arrived}`);
    return true;
  }
  let count = 0;
  for await (const isThere of mapFiles(database, options, FILES_AT_ONCE, copy)) if (isThere) count++;
  return count;
}
