import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, open, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openPromise } from 'yauzl';
import { openZip } from './open-zip.ts';
import { packFolder } from './pack-folder.ts';
import { directory, localHeader, type StoredEntry } from './stored-zip.ts';

let root: string;
beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
});
afterEach(() => rm(root, { recursive: true }));

test('a folder becomes a zip of the same files', async () => {
  const files = { 'empty.txt': Buffer.alloc(0), '鳥/0001.png': randomBytes(2 ** 20 + 5) };
  await mkdir(join(root, 'in', '鳥'), { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(root, 'in', name), bytes);
  await packFolder(join(root, 'in'), join(root, 'out.zip'));

  const zip = await openZip(join(root, 'out.zip'));
  expect([await readdir(root), zip.paths]).toEqual([['out.zip'], Object.keys(files)]);
  for (const [name, bytes] of Object.entries(files))
    expect((await zip.read(name, 2 ** 21)).equals(bytes)).toBe(true);
});

test('sizes and places beyond 4 GB are read back', async () => {
  // Only the headers are written, so the file is sparse.
  const file = await open(join(root, 'large.zip'), 'w');
  const entries: StoredEntry[] = [];
  let offset = 0;
  for (const sizeBytes of [5e9, 7]) {
    const entry = { name: Buffer.from(`${sizeBytes}.mov`), sizeBytes, crc: 0, offset, modified: new Date() };
    entries.push(entry);
    offset += (await file.write(localHeader(entry), 0, undefined, offset)).bytesWritten + sizeBytes;
  }
  await file.write(directory(entries, offset), 0, undefined, offset);
  await file.close();

  const zip = await openPromise(join(root, 'large.zip'), { lazyEntries: true });
  const read = [];
  for await (const each of zip.eachEntry())
    read.push([each.uncompressedSize, each.relativeOffsetOfLocalHeader]);
  expect(read).toEqual(entries.map((entry) => [entry.sizeBytes, entry.offset]));
});
