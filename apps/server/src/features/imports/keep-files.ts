import pLimit from 'p-limit';
import type { Queries } from '../../platform/database/database.ts';
import type { Services } from '../../services.ts';
import { removeUnrecorded, storeOnce, type StoredFile } from '../media/store-once.ts';
import type { Upload } from './uploads.ts';

/** Leaves two of Node's four threads for files to the drawings that are being saved. */
const FILES_AT_ONCE = 2;

export interface NewFile {
  /** One that was never used. */
  readonly key: string;
  read(): Promise<Buffer<ArrayBuffer>>;
}

/** Stores the files, and then has one write record them. If either fails, none of them stays. */
export async function keepFiles<Result>(
  { files, database }: Pick<Services, 'files' | 'database'>,
  { signal, onProgress, requireStillWanted }: Upload,
  wanted: readonly NewFile[],
  record: (db: Queries, stored: readonly StoredFile[]) => Promise<Result>,
): Promise<Result> {
  const stored: StoredFile[] = [];
  const failures: unknown[] = [];
  try {
    await pLimit(FILES_AT_ONCE).map(wanted, async (file) => {
      if (signal.aborted || failures.length > 0) return;
      try {
        stored.push(await storeOnce(files, file.key, await file.read(), 'Import it again.'));
        onProgress({ stage: 'storing', done: wanted.length + stored.length, total: 2 * wanted.length });
      } catch (error) {
        failures.push(error);
      }
    });
    if (failures.length > 0) throw failures[0];
    await requireStillWanted();
    return await database.write((db) => record(db, stored));
  } catch (error) {
    await removeUnrecorded(files, stored, error);
    throw error;
  }
}
