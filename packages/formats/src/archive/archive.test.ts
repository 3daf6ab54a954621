import { zipSync, type Zippable } from 'fflate';
import { appendFile, readdir, readFile, symlink, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { FormatError } from '../shot-document.ts';
import { folderWith } from '../testing/folder-with.ts';
import { openFolder, openZip, unpackZip, writeZip } from './index.ts';

const HELLO = Buffer.from('hello');
const LIST_ENTRY = 'PK\x01\x02';
const UNPACKED_SIZE_AT = 24;

/** Made by another library than the one that reads it, and then tampered with. */
async function zipOf(files: Zippable, tamper = (_zip: Buffer): unknown => undefined): Promise<string> {
  const zip = Buffer.from(zipSync(files));
  tamper(zip);
  return join(await folderWith({ 'a.zip': zip }), 'a.zip');
}

const refusal = (reason: string) =>
  expect.toSatisfy((error) => error instanceof FormatError && error.message.includes(reason));

test('a zip gives back what was written, whatever kind of content it was', async () => {
  const folder = await folderWith({ source: 'copied' });
  const path = join(folder, 'out.zip');
  await writeZip(path, [
    { path: 'mimetype', content: HELLO },
    { path: '背景/text', content: 'text' },
    { path: 'late', content: () => Promise.resolve(Buffer.from('late')) },
    { path: 'copy', content: { copyOf: join(folder, 'source') } },
  ]);
  const tree = await openZip(path);
  const texts = await Promise.all(
    tree.paths.map(async (each) => `${each}=${String(await tree.read(each, 9))}`),
  );
  expect(texts).toEqual(['mimetype=hello', '背景/text=text', 'late=late', 'copy=copied']);
  expect((await readFile(path)).toString('latin1', 30, 43)).toBe('mimetypehello');
});

test('a zip unpacks into a folder, and nowhere else', async () => {
  const [folder, { signal }] = [await folderWith(), new AbortController()];
  const unpacking = unpackZip(await zipOf({ a: { b: HELLO }, '../c': HELLO }), join(folder, 'out'), signal);
  await expect(unpacking).rejects.toEqual(refusal('points outside'));
  expect([await readFile(join(folder, 'out/a/b')), await readdir(folder)]).toEqual([HELLO, ['out']]);
});

test('a zip that fails or is cancelled leaves no file, and asks for no more content', async () => {
  const folder = await folderWith();
  const broken = { path: 'a', content: () => Promise.reject(new Error('No such picture.')) };
  await expect(writeZip(join(folder, 'a.zip'), [broken])).rejects.toThrow('No such picture.');

  const stop = new AbortController();
  let asked = 0;
  const content = () => (asked++, stop.abort(), Promise.resolve(HELLO));
  const files = ['a', 'b', 'c'].map((path) => ({ path, content }));
  await expect(writeZip(join(folder, 'b.zip'), files, { signal: stop.signal })).rejects.toThrow(/abort/);
  expect([asked, await readdir(folder)]).toEqual([1, []]);
});

test('zips as macOS and Windows make them are read, without their litter', async () => {
  const path = await zipOf(
    { 'cut\\A\\1.PNG': HELLO, '__MACOSX/cut/._1.png': HELLO, 'cut/.DS_Store': HELLO, 'cut/XXXX.png': HELLO },
    // 背景 in Shift JIS, with no mark that says so.
    (zip) => Buffer.of(0x94, 0x77, 0x8c, 0x69).copy(zip, zip.lastIndexOf('XXXX')),
  );
  const tree = await openZip(path);
  expect(tree.paths).toEqual(['cut/A/1.PNG', 'cut/背景.png']);
  expect([tree.find('./Cut\\a/1.png'), tree.find('cut/2.png')]).toEqual(['cut/A/1.PNG', undefined]);
});

test.each(['../a', 'a/../../b', '..\\a', '/a', 'C:\\a'])(
  'a zip with the entry %s is refused',
  async (name) => {
    await expect(openZip(await zipOf({ [name]: HELLO }))).rejects.toEqual(refusal('points outside'));
  },
);

test('a link is not followed, in a zip or in a folder', async () => {
  const zip = await zipOf({ link: [HELLO, { os: 3, attrs: 0o120777 << 16 }] });
  await expect(openZip(zip)).rejects.toEqual(refusal('is a link'));

  const folder = await folderWith({ 'shot/a': 'inside', 'other/b': 'outside' });
  await symlink(join(folder, 'other'), join(folder, 'shot/folder'));
  await symlink(join(folder, 'other/b'), join(folder, 'shot/file'));
  const tree = await openFolder(join(folder, 'shot'));
  for (const path of ['file', 'folder/b'])
    await expect(tree.read(path, 9)).rejects.toEqual(refusal('is a link'));
  await expect(tree.read('../other/b', 9)).rejects.toEqual(refusal('points outside'));
});

test('a .pegbar may be larger than another zip, up to what it may hold', async () => {
  const zip = Buffer.from(zipSync({ a: HELLO }));
  const path = join(await folderWith({ 'a.pegbar': zip }), 'a.pegbar');
  // Its list of files is moved past a hole of 3 GB, which takes no disk.
  const [listAt, hole] = [zip.indexOf(LIST_ENTRY), 3 * 2 ** 30];
  zip.writeUInt32LE(hole, zip.length - 6);
  await truncate(path, hole);
  await appendFile(path, zip.subarray(listAt));
  expect(await (await openZip(path)).read('a', 9)).toEqual(HELLO);
  await truncate(path, 2 ** 32 + 1);
  await expect(openZip(path)).rejects.toEqual(refusal('at most 4 GB'));
});

test('a zip past a limit is refused by its size or its list alone', async () => {
  const huge = await zipOf({ a: HELLO });
  await truncate(huge, 2 ** 30 + 1);
  await expect(openZip(huge)).rejects.toEqual(refusal('at most 1 GB'));

  const bomb = await zipOf({ a: HELLO, b: HELLO }, (zip) => {
    for (const at of [zip.indexOf(LIST_ENTRY), zip.lastIndexOf(LIST_ENTRY)]) {
      zip.writeUInt32LE(3 * 2 ** 30, at + UNPACKED_SIZE_AT);
    }
  });
  await expect(openZip(bomb)).rejects.toEqual(refusal('at most 4 GB once unpacked'));
});

test('an entry that is larger than it says, or changed, is damaged', async () => {
  const liar = await zipOf({ a: Buffer.alloc(1e6) }, (zip) =>
    zip.writeUInt32LE(5, zip.indexOf(LIST_ENTRY) + UNPACKED_SIZE_AT),
  );
  const changed = await zipOf({ a: [HELLO, { level: 0 }] }, (zip) => zip.write('j', zip.indexOf('hello')));
  for (const path of [liar, changed]) {
    await expect((await openZip(path)).read('a', 9)).rejects.toEqual(refusal('damaged'));
  }
  await truncate(changed, 40);
  await expect(openZip(changed)).rejects.toEqual(refusal('cut short'));
});
