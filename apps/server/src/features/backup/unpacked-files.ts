import { createHash } from 'node:crypto';
import { closeSync, fsync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { opendir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { ReadEntry } from 'tar';
import { flushFolder } from '../../platform/file-store.ts';
import { ArchiveDamage } from './archive-reader.ts';
import type { StoredFile } from './stored-files.ts';

/** A disk takes many flushes at once in about the time of one. */
const FLUSHES_AT_ONCE = 64;
const flushFile = promisify(fsync);

/** Writes entries as new files under one folder, each checked against its record. */
export class UnpackedFiles {
  readonly #root: string;
  readonly #unflushed: number[] = [];

  constructor(root: string) {
    this.#root = root;
  }

  /** The path comes from the record's key, and never from the entry. */
  async add(entry: ReadEntry, { key, sizeBytes, sha256 }: StoredFile): Promise<void> {
    const damage = () => new ArchiveDamage(`${entry.path} has changed since the backup was made`);
    if (entry.type !== 'File' || entry.size !== sizeBytes) throw damage();
    const path = join(this.#root, key);
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    const file = openSync(path, 'wx', 0o600);
    this.#unflushed.push(file);
    const hash = createHash('sha256');
    for await (const chunk of entry.body) {
      hash.update(chunk);
      writeFileSync(file, chunk);
    }
    if (hash.digest('hex') !== sha256) throw damage();
    if (this.#unflushed.length >= FLUSHES_AT_ONCE) await this.flush();
  }

  /** Makes the files so far durable, and closes them. */
  async flush(): Promise<void> {
    const flushes = await Promise.allSettled(this.#unflushed.map((file) => flushFile(file)));
    this.close();
    for (const each of flushes) if (each.status === 'rejected') throw each.reason;
  }

  close(): void {
    for (const file of this.#unflushed.splice(0)) closeSync(file);
  }
}

async function* foldersIn(folder: string): AsyncGenerator<string> {
  for await (const entry of await opendir(folder)) {
    if (entry.isDirectory()) yield* foldersIn(join(folder, entry.name));
  }
  yield folder;
}

/** A file's name is durable only once its folder is. */
export async function flushFoldersIn(root: string): Promise<void> {
  const waiting: string[] = [];
  const flush = () => Promise.all(waiting.splice(0).map(flushFolder));
  for await (const folder of foldersIn(root)) if (waiting.push(folder) >= FLUSHES_AT_ONCE) await flush();
  await flush();
}
