import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from './clock.ts';
import { codeOf } from './errors.ts';

/** Immutable files, by keys such as `films/…/7.png`. */
export interface FileStore {
  /** Resolves once the key durably holds these bytes, or with `conflict` if it already holds others. */
  putOnce(key: string, bytes: Uint8Array): Promise<'stored' | 'conflict'>;
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

/** At least one folder deep, and with no dot but the extension's, so a key can name nothing but a stored file. */
const KEY = /^(?:[a-z0-9-]+\/)+[a-z0-9-]+\.[a-z0-9]+$/;

async function writeAndFlush(path: string, bytes: Uint8Array): Promise<void> {
  const file = await open(path, 'wx', 0o600);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder; NTFS journals its entries.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Unlike a rename, a link never replaces a file, so of two racing writers exactly one wins. */
async function linkIfAbsent(from: string, to: string): Promise<boolean> {
  try {
    await link(from, to);
    return true;
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return false;
    throw error;
  }
}

/** Removes what a crash left half written. Young files may belong to a running server. */
async function sweep(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - DAY_MS) await rm(path, { force: true, recursive: true });
  }
}

export async function openDiskStore(root: string): Promise<FileStore> {
  const incoming = join(root, '.incoming');
  await mkdir(incoming, { recursive: true });
  await sweep(incoming);

  function pathOf(key: string): string {
    if (!KEY.test(key)) throw new Error(`"${key}" is not a file key.`);
    return join(root, key);
  }

  return {
    async putOnce(key, bytes) {
      const path = pathOf(key);
      const draft = join(incoming, randomUUID());
      try {
        await writeAndFlush(draft, bytes);
        await mkdir(dirname(path), { recursive: true });
        if (!(await linkIfAbsent(draft, path)) && !(await readFile(path)).equals(bytes)) return 'conflict';
      } finally {
        await rm(draft, { force: true });
      }
      // Every folder on the way: a racing writer may have made one, or the file itself, and not yet flushed it.
      const names = key.split('/');
      await Promise.all(names.map((_, depth) => flushFolder(join(root, ...names.slice(0, depth)))));
      return 'stored';
    },

    async read(key) {
      try {
        return await readFile(pathOf(key));
      } catch (error) {
        if (codeOf(error) === 'ENOENT') return undefined;
        throw error;
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
