import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { isFileKey } from '../platform/file-store.ts';
import type { TestServer } from './test-server.ts';

export function keysStoredIn({ services }: TestServer, folder: string): Promise<string[]> {
  return Readable.from(services.files.keysIn(folder)).toArray();
}

/** Of a file or a folder. On a disk an empty folder counts, since it should have gone with its last file. */
export async function isStored(server: TestServer, key: string): Promise<boolean> {
  const { settings, files } = server.services;
  if (!settings.cluster) return existsSync(join(server.dataDir, key));
  return isFileKey(key)
    ? (await files.read(key)) !== undefined
    : (await keysStoredIn(server, key)).length > 0;
}

export function whichStored(server: TestServer, keys: readonly string[]): Promise<boolean[]> {
  return Promise.all(keys.map((key) => isStored(server, key)));
}
