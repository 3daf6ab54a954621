import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { access, mkdir, readdir, readFile, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { promisify } from 'node:util';
import { DAY_MS } from './clock.ts';
import { codeOf } from './errors.ts';

/** Immutable files, by keys such as `films/…/7.png`. */
export interface FileStore {
  /** Resolves once the key durably holds these bytes, or with `conflict` if it already holds others. */
  putOnce(key: string, bytes: Uint8Array): Promise<'stored' | 'conflict'>;
  read(key: string): Promise<Buffer | undefined>;
  /** Folders that it leaves empty go too. */
  remove(key: string): Promise<void>;
  /** With all that is in it. `folder` is the start of keys, such as `films/…`. */
  removeFolder(folder: string): Promise<void>;
  keysIn(folder: string): AsyncIterable<string>;
  /** Rejects unless it answers. */
  ping(): Promise<void>;
}

/** At least one folder deep, and with no dot but the extension's, so a key can name nothing but a stored file. */
const KEY = /^(?:[a-z0-9-]+\/)+[a-z0-9-]+\.[a-z0-9]+$/;
const FOLDER = /^[a-z0-9-]+(?:\/[a-z0-9-]+)*$/;

const REMEMBERED_FOLDERS = 10_000;

export const isFileKey = (key: string) => KEY.test(key);

export function checkedKey(key: string): string {
  if (!isFileKey(key)) throw new Error(`"${key}" is not a file key.`);
  return key;
}

export function checkedFolder(folder: string): string {
  if (!FOLDER.test(folder)) throw new Error(`"${folder}" is not a folder of files.`);
  return folder;
}

async function unlessMissing<Result>(work: Promise<Result>): Promise<Result | undefined> {
  try {
    return await work;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  }
}

// Only writing and flushing wait for the disk. The other calls are made at once: on a busy server, each trip to the
// thread pool would cost a save a whole turn of the event loop.

async function writeAndFlush(path: string, bytes: Uint8Array): Promise<void> {
  const file = fs.openSync(path, 'wx', 0o600);
  try {
    await promisify(fs.writeFile)(file, bytes);
    await promisify(fs.fsync)(file);
  } finally {
    fs.closeSync(file);
  }
}

async function flushPresentFolder(path: string): Promise<void> {
  const folder = fs.openSync(path, 'r');
  await promisify(fs.fsync)(folder).finally(() => fs.closeSync(folder));
}

export async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder; NTFS journals its entries.
  if (process.platform !== 'win32') await unlessMissing(flushPresentFolder(path));
}

/** Unlike a rename, a link never replaces a file, so of two racing writers exactly one wins. */
async function linkIfAbsent(
  from: string,
  to: string,
  makeFolder: () => Promise<unknown>,
  triesLeft = 20,
): Promise<boolean> {
  try {
    fs.linkSync(from, to);
    return true;
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return false;
    if (codeOf(error) !== 'ENOENT' || triesLeft === 0) throw error;
    // The folder is new, or the removal of another file found it empty.
    await unlessMissing(makeFolder());
    return linkIfAbsent(from, to, makeFolder, triesLeft - 1);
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

/** Makes and gives the data folder's place for what is being received or written. */
export async function prepareIncoming(dataDir: string): Promise<string> {
  const incoming = join(dataDir, '.incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await sweep(incoming);
  return incoming;
}

export async function openDiskStore(root: string): Promise<FileStore> {
  const incoming = await prepareIncoming(root);
  const pathOf = (key: string) => join(root, checkedKey(key));
  const folderPathOf = (folder: string) => join(root, checkedFolder(folder));
  /** For each folder lately written to: the flush of all those above it. It is forgotten when the folder is made anew. */
  const waysFlushed = new LRUCache<string, Promise<unknown>>({ max: REMEMBERED_FOLDERS });

  function makeFolder(folder: string): Promise<unknown> {
    waysFlushed.delete(folder);
    return mkdir(join(root, folder), { recursive: true });
  }

  /** A racing writer may have made any of them, and not yet flushed it. */
  function flushWayTo(folder: string): Promise<unknown> {
    const names = folder.split('/');
    const flushed =
      waysFlushed.get(folder) ??
      Promise.all(names.map((_, depth) => flushFolder(join(root, ...names.slice(0, depth)))));
    waysFlushed.set(folder, flushed);
    return flushed.catch((error: unknown) => (waysFlushed.delete(folder), Promise.reject(error)));
  }

  async function remove(key: string): Promise<void> {
    await rm(pathOf(key), { force: true });
    for (let folder = posix.dirname(key); folder.includes('/'); folder = posix.dirname(folder)) {
      const isGone = await unlessMissing(rmdir(join(root, folder))).then(
        () => true,
        () => false,
      );
      if (!isGone) return;
    }
  }

  async function* keysIn(folder: string): AsyncGenerator<string> {
    for (const entry of (await unlessMissing(readdir(folderPathOf(folder), { withFileTypes: true }))) ?? []) {
      const key = `${folder}/${entry.name}`;
      if (entry.isDirectory() && FOLDER.test(key)) yield* keysIn(key);
      else if (entry.isFile() && isFileKey(key)) yield key;
    }
  }

  return {
    async putOnce(key, bytes) {
      const path = pathOf(key);
      const folder = posix.dirname(key);
      const draft = join(incoming, randomUUID());
      try {
        await writeAndFlush(draft, bytes);
        while (!(await linkIfAbsent(draft, path, () => makeFolder(folder)))) {
          const present = await unlessMissing(readFile(path));
          if (present?.equals(bytes)) break;
          if (present) return 'conflict';
        }
      } finally {
        fs.rmSync(draft, { force: true });
      }
      await Promise.all([flushFolder(dirname(path)), flushWayTo(folder)]);
      return 'stored';
    },

    read: async (key) => unlessMissing(readFile(pathOf(key))),

    remove,

    async removeFolder(folder) {
      // One at a time, since a whole film at once would put every other read and write behind it.
      for await (const key of keysIn(folder)) await remove(key);
      await rm(folderPathOf(folder), { force: true, recursive: true, maxRetries: 3 });
    },

    keysIn,

    ping: () => access(incoming),
  };
}
