import { FormatError } from '@pegbar/formats';
import { sizeLabel } from '@pegbar/formats/archive';
import { LIMITS } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The files that an import makes, kept on disk by their keys. */
export function scratchFiles(scratch: string) {
  const paths = new Map<string, string>();
  let bytesInAll = 0;
  return {
    async write(key: string, bytes: Uint8Array): Promise<void> {
      bytesInAll += bytes.length;
      if (bytesInAll > LIMITS.unpackedBytes) {
        const most = sizeLabel(LIMITS.unpackedBytes);
        throw new FormatError(`An import is at most ${most} once unpacked. Import a shorter part.`);
      }
      paths.set(key, join(scratch, randomUUID()));
      await writeFile(paths.get(key)!, bytes);
    },
    has: (key: string) => paths.has(key),
    read: (key: string): Promise<Uint8Array> =>
      paths.has(key) ? readFile(paths.get(key)!) : Promise.reject(new Error(`No file has the key ${key}.`)),
  };
}
