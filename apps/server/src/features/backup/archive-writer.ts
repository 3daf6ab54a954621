import { closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs';
import { Header, Pax } from 'tar';
import { ARCHIVE_END, BLOCK_BYTES } from './archive-format.ts';

type Body = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
export type AddEntry = (path: string, size: number, body: Body) => Promise<void>;

/** Writes a new tar file that only its owner can read, flushes it, and gives its size. */
export async function writeArchive(path: string, fill: (add: AddEntry) => Promise<void>): Promise<number> {
  const file = openSync(path, 'wx', 0o600);
  const mtime = new Date();
  let sizeBytes = 0;

  function write(bytes: Uint8Array): void {
    writeFileSync(file, bytes);
    sizeBytes += bytes.length;
  }

  try {
    await fill(async (entryPath, size, body) => {
      const header = new Header({ path: entryPath, size, mtime, type: 'File', mode: 0o600, uid: 0, gid: 0 });
      if (header.encode()) write(new Pax({ path: entryPath, size }).encode());
      write(header.block!);
      for await (const chunk of body) write(chunk);
      write(ARCHIVE_END.subarray(0, (BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES));
    });
    write(ARCHIVE_END);
    fsyncSync(file);
    return sizeBytes;
  } finally {
    closeSync(file);
  }
}
