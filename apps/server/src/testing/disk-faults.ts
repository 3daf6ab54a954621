import { sql } from 'kysely';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import type { Database } from '../platform/database/database.ts';

/** Each call of the file store that can need room. */
export const FILE_STEPS = ['create', 'write', 'flush', 'mkdir', 'link', 'flush folder'] as const;
export type Fault = (typeof FILE_STEPS)[number] | 'database';

/** Gives the room back. */
type FreeDisk = () => Promise<void>;

const noSpace = () =>
  Promise.reject(Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' }));

/** Fails one step for every path in `folder`, below the real file store, which is not replaced. */
export function failFileStep(folder: string, step: Fault): FreeDisk {
  const real = { open: fs.open, mkdir: fs.mkdir, link: fs.link };
  const failsAt = (path: unknown, at: Fault) => at === step && String(path).startsWith(folder);

  const faulty: Record<string, unknown> = {
    mkdir: (...args: Parameters<typeof fs.mkdir>) =>
      failsAt(args[0], 'mkdir') ? noSpace() : real.mkdir(...args),
    link: (from: string, to: string) => (failsAt(to, 'link') ? noSpace() : real.link(from, to)),
    async open(path: string, flags = 'r', mode?: number) {
      const writes = flags !== 'r';
      if (writes && failsAt(path, 'create')) return noSpace();
      const file = await real.open(path, flags, mode);
      if (failsAt(path, writes ? 'flush' : 'flush folder')) file.sync = noSpace;
      if (failsAt(path, 'write')) {
        file.writeFile = (bytes: Uint8Array) =>
          file.write(bytes.subarray(0, bytes.length >> 1)).then(noSpace);
      }
      return file;
    },
  };

  function install(functions: object): Promise<void> {
    Object.assign(fs, functions);
    syncBuiltinESMExports();
    return Promise.resolve();
  }
  void install(faulty);
  return () => install(real);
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
