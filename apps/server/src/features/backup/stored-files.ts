import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Queries } from '../../platform/database/database.ts';
import { codeOf, EngineUnavailable } from '../../platform/errors.ts';
import { isFileKey } from '../../platform/file-store.ts';

/** Every table whose rows promise a stored file. A backup holds the files in this order, and then by key. */
const FILE_TABLES = ['files', 'brushTips'] as const;
const ROWS_IN_PAGE = 1_000;

export interface StoredFile {
  readonly key: string;
  readonly sizeBytes: number;
  readonly sha256: string;
}

export interface Watcher {
  readonly signal?: AbortSignal;
  readonly onProgress?: (filesDone: number, filesInAll: number) => void;
}

async function countFiles(db: Queries): Promise<number> {
  let total = 0;
  for (const table of FILE_TABLES) {
    const { count } = await db
      .selectFrom(table)
      .select(db.fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    total += Number(count);
  }
  return total;
}

/** A page at a time, so that memory stays flat and no transaction stays open. */
export async function* storedFiles(database: Database, watcher: Watcher): AsyncGenerator<StoredFile> {
  const total = await database.read(countFiles);
  let done = 0;
  for (const table of FILE_TABLES) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const start: string = after;
      const page: StoredFile[] = await database.read((db) =>
        db
          .selectFrom(table)
          .select(['key', 'sizeBytes', 'sha256'])
          .where('key', '>', start)
          .orderBy('key')
          .limit(ROWS_IN_PAGE)
          .execute(),
      );
      for (const file of page) {
        // The work on a file is synchronous, which is several times quicker. This lets signals and timers in.
        await nextTurn();
        watcher.signal?.throwIfAborted();
        yield file;
        watcher.onProgress?.(++done, total);
      }
      after = page.at(-1)?.key;
    }
  }
}

/** Gives `work`'s result for each file, in order, with at most `atOnce` under way. */
export async function* mapFiles<Result>(
  database: Database,
  watcher: Watcher,
  atOnce: number,
  work: (file: StoredFile) => Promise<Result>,
): AsyncGenerator<Result> {
  const underWay: Promise<Result>[] = [];
  try {
    for await (const file of storedFiles(database, watcher)) {
      const result = work(file);
      // It is thrown in its turn.
      result.catch(() => undefined);
      if (underWay.push(result) === atOnce) yield await underWay.shift()!;
    }
    for (const result of underWay) yield await result;
  } finally {
    await Promise.allSettled(underWay);
  }
}

export async function recordOf(db: Queries, key: string): Promise<StoredFile | undefined> {
  for (const table of FILE_TABLES) {
    const row = await db.selectFrom(table).selectAll().where('key', '=', key).executeTakeFirst();
    if (row) return row;
  }
  return undefined;
}

const hasHash = (bytes: Uint8Array, sha256: string) =>
  createHash('sha256').update(bytes).digest('hex') === sha256;

export interface FileSource {
  read(key: string): Buffer | undefined | Promise<Buffer | undefined>;
  readonly atOnce: number;
}

export const folderSource = (dataDir: string): FileSource => ({
  read: (key) => readFileSync(join(dataDir, key)),
  atOnce: 1,
});

/** The file's bytes, or a sentence that says what is wrong with it. */
export async function readVerified(
  source: Pick<FileSource, 'read'>,
  { key, sizeBytes, sha256 }: StoredFile,
): Promise<Buffer | string> {
  if (!isFileKey(key)) return `${JSON.stringify(key)} is recorded as a file, but is not a file's key.`;
  let bytes: Buffer | undefined;
  try {
    bytes = await source.read(key);
  } catch (error) {
    if (error instanceof EngineUnavailable) throw error;
    if (codeOf(error) !== 'ENOENT') return `${key} cannot be read (${codeOf(error)}).`;
  }
  if (!bytes) return `${key} is missing.`;
  if (bytes.length !== sizeBytes) return `${key} has ${bytes.length} bytes, but should have ${sizeBytes}.`;
  return hasHash(bytes, sha256) ? bytes : `${key} has changed since it was stored.`;
}
