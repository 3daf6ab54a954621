import { open, readdir, rm, type FileHandle } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { crc32 } from 'node:zlib';
import { directory, localHeader, type StoredEntry } from './stored-zip.ts';
import type { WriteOptions } from './write-files.ts';

/** Its checksum takes about half a millisecond. */
const CHUNK_BYTES = 2 ** 20;

async function writeAt(zip: FileHandle, bytes: Buffer, position: number): Promise<void> {
  for (let at = 0; at < bytes.length;) {
    at += (await zip.write(bytes, at, bytes.length - at, position + at)).bytesWritten;
  }
}

/**
 * Moves a folder of pictures or movies into a zip, a file at a time, so the disk never holds both. `writeZip` would
 * take as long as drawing the pictures did, since its library sums their bytes in JavaScript.
 */
export async function packFolder(
  folder: string,
  zipPath: string,
  { signal, onProgress }: WriteOptions = {},
): Promise<void> {
  const listed = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = listed.flatMap((each) => (each.isFile() ? join(each.parentPath, each.name) : [])).sort();
  const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
  const entries: StoredEntry[] = [];
  const zip = await open(zipPath, 'w');
  let end = 0;

  async function add(file: FileHandle, name: Buffer): Promise<void> {
    const { size: sizeBytes, mtime: modified } = await file.stat();
    const entry = { name, sizeBytes, modified, offset: end, crc: 0 };
    end += localHeader(entry).length;
    for (const fileEnd = end + sizeBytes; end < fileEnd;) {
      signal?.throwIfAborted();
      const { bytesRead } = await file.read(chunk);
      if (bytesRead === 0) throw new Error('A file became shorter while it was being packed.');
      entry.crc = crc32(chunk.subarray(0, bytesRead), entry.crc);
      await writeAt(zip, chunk.subarray(0, bytesRead), end);
      end += bytesRead;
    }
    await writeAt(zip, localHeader(entry), entry.offset);
    entries.push(entry);
  }

  try {
    for (const path of paths) {
      const file = await open(path);
      await add(file, Buffer.from(relative(folder, path).replaceAll(sep, '/'))).finally(() => file.close());
      await rm(path);
      onProgress?.(entries.length, paths.length);
    }
    await writeAt(zip, directory(entries, end), end);
  } finally {
    await zip.close();
  }
  await rm(folder, { recursive: true });
}
