import type { DeviceStore, StoredValue } from '@pegbar/sync';
import { memoryStore } from '@pegbar/sync/testing';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A folder for each version of Pegbar. A released one is never made again. */
export const FIXTURES = join(import.meta.dirname, 'fixtures');

export function pathsIn(folder: string) {
  return {
    data: join(folder, 'data'),
    backup: join(folder, 'backup.tar'),
    deviceStore: join(folder, 'device-store.json'),
    outbox: join(folder, 'outbox.json'),
    afterRestore: join(folder, 'device-after-restore.json'),
    facts: join(folder, 'facts.json'),
  };
}

/** What a test needs to know about a fixture. */
export interface Facts {
  readonly madeAt: string;
  readonly userId: string;
  readonly filmId: string;
  readonly shotId: string;
  /** By path: what the server answered that user then. */
  readonly answers: Record<string, unknown>;
}

/** A spot on each stroke, by how far it had got when the fixture was made. */
export const SPOTS = {
  saved: [110, 100],
  numbered: [110, 150],
  journalled: [110, 200],
  /** Part of the saved stroke, which a journal entry takes away. */
  erased: [140, 100],
} as const;
export const INK_HEX = '#3A7BD5';
export const INK = [0x3a, 0x7b, 0xd5, 255];

type StoreFile = Record<string, string | { base64: string }>;

export const writeJson = (path: string, value: unknown) =>
  writeFile(path, `${JSON.stringify(value, null, 2)}\n`);

export async function writeStore(path: string, store: DeviceStore): Promise<void> {
  const entries = (await store.entries('')).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : { base64: Buffer.from(value).toString('base64') },
  ]);
  await writeJson(path, Object.fromEntries(entries));
}

export async function readStore(path: string): Promise<DeviceStore> {
  const file = JSON.parse(await readFile(path, 'utf8')) as StoreFile;
  const put = Object.entries(file).map(([key, value]): [string, StoredValue] => [
    key,
    typeof value === 'string' ? value : new Uint8Array(Buffer.from(value.base64, 'base64')),
  ]);
  const store = memoryStore();
  await store.write({ put });
  return store;
}
