import { sql } from 'kysely';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import type { Database } from '../platform/database/database.ts';

/** Each call of the file store that can need room. */
export const FILE_STEPS = ['create', 'write', 'flush', 'mkdir', 'link', 'flush folder'] as const;
export type Fault = (typeof FILE_STEPS)[number] | 'database';

/** Gives the room back. */
type FreeDisk = () => Promise<void>;

type Done = (error: Error | null) => void;

const noSpace = () => Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });

/** Fails one step for every path in `folder`, below the real file store, which is not replaced. */
export function failFileStep(folder: string, step: Fault): FreeDisk {
  const { openSync, closeSync, linkSync, writeFile, fsync } = fs;
  const { mkdir } = fs.promises;
  const failsAt = (path: unknown, at: Fault) => at === step && String(path).startsWith(folder);
  const opened = new Map<number, { path: string; writes: boolean }>();

  const faulty = {
    openSync(path: string, flags = 'r', mode?: number) {
      const writes = flags !== 'r';
      if (writes && failsAt(path, 'create')) throw noSpace();
      const file = openSync(path, flags, mode);
      opened.set(file, { path, writes });
      return file;
    },
    closeSync(file: number) {
      opened.delete(file);
      closeSync(file);
    },
    linkSync(from: string, to: string) {
      if (failsAt(to, 'link')) throw noSpace();
      linkSync(from, to);
    },
    writeFile(...args: [file: number, bytes: Uint8Array, done: Done]) {
      const [file, bytes, done] = args;
      if (!failsAt(opened.get(file)?.path, 'write')) return writeFile(...args);
      writeFile(file, bytes.subarray(0, bytes.length >> 1), () => done(noSpace()));
    },
    fsync(file: number, done: Done) {
      const { path, writes } = opened.get(file) ?? {};
      if (failsAt(path, writes ? 'flush' : 'flush folder')) done(noSpace());
      else fsync(file, done);
    },
  };
  const faultyMkdir = (...args: Parameters<typeof mkdir>) =>
    failsAt(args[0], 'mkdir') ? Promise.reject(noSpace()) : mkdir(...args);

  function install(functions: object, promised: object): Promise<void> {
    Object.assign(fs, functions);
    Object.assign(fs.promises, promised);
    syncBuiltinESMExports();
    return Promise.resolve();
  }
  void install(faulty, { mkdir: faultyMkdir });
  return () => install({ openSync, closeSync, linkSync, writeFile, fsync }, { mkdir });
}

/** SQLite itself refuses to grow past this limit, with the error that a full disk gives. */
export async function fillDatabase(database: Database): Promise<FreeDisk> {
  const limitTo = (pages: number) =>
    database.write((db) => sql.raw(`pragma max_page_count = ${pages}`).execute(db));
  // A limit below the present size becomes that size.
  await limitTo(1);
  // Free pages would be room too, so ballast takes them. Each is a write of its own, since the last one fails.
  const addBallast = (bytes: number) =>
    database.write((db) =>
      db
        .insertInto('wrongCodes')
        .values({ email: 'ballast', triedAt: '9'.repeat(bytes) })
        .execute(),
    );
  for (const bytes of [64_000, 8_000, 900]) while (await addBallast(bytes).catch(() => false));
  return async () => {
    await limitTo(2 ** 30);
    await database.write((db) => db.deleteFrom('wrongCodes').execute());
  };
}
