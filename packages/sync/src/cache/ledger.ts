import type { DeviceStore, StorePut, StoreWrite } from '../device-store.ts';
import { FILE_PREFIXES, startsWithAny } from './store-keys.ts';

// A browser cannot tell a value's size without reading it, so each file has a small row with its size and last use.
const ROWS = 'used/';

export interface StoredFile {
  readonly key: string;
  readonly bytes: number;
  readonly usedAtMs: number;
}

export const isFile = (key: string) => startsWithAny(key, FILE_PREFIXES);
export const rowKeyOf = (key: string) => ROWS + key;
export const rowOf = ({ key, bytes, usedAtMs }: StoredFile): StorePut => [
  rowKeyOf(key),
  `${bytes} ${usedAtMs}`,
];
export const bytesOf = (files: readonly StoredFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

export function filesPutBy({ put = [] }: StoreWrite, usedAtMs: number): StoredFile[] {
  return put.flatMap(([key, { length }]) => (isFile(key) ? { key, bytes: length, usedAtMs } : []));
}

/** Every file, the least recently used first. Rows that do not match the files are put right. */
export async function listFiles(store: DeviceStore): Promise<StoredFile[]> {
  const rows = new Map(await store.entries(ROWS));
  const files: StoredFile[] = [];
  const put: StorePut[] = [];
  for (const prefix of FILE_PREFIXES) {
    for (const key of await store.keys(prefix)) {
      const row = rows.get(rowKeyOf(key)) as string | undefined;
      rows.delete(rowKeyOf(key));
      if (row) {
        const [bytes = 0, usedAtMs = 0] = row.split(' ').map(Number);
        files.push({ key, bytes, usedAtMs });
      } else {
        // Most likely another tab has just stored it, along with its row.
        const file = { key, bytes: (await store.get(key))?.length ?? 0, usedAtMs: 0 };
        if ((await store.get(rowKeyOf(key))) !== undefined) continue;
        files.push(file);
        put.push(rowOf(file));
      }
    }
  }
  if (put.length + rows.size > 0) await store.write({ put, remove: [...rows.keys()] }).catch(() => false);
  return files.sort((a, b) => a.usedAtMs - b.usedAtMs);
}
