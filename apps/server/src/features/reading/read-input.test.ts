import { FormatError } from '@pegbar/formats';
import { writeZip } from '@pegbar/formats/archive';
import { pegbarFiles } from '@pegbar/formats/shot-folder';
import { timesheetOf } from '@pegbar/formats/timesheet';
import { brokenInvariants, layersIn } from '@pegbar/model';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pngClaiming, quartered, QUARTERS, sidewaysPhoto } from '../../testing/image-files.ts';
import { makePng } from '../../testing/png.ts';
import { folderWith, picturesOf, read, timingOf } from '../../testing/read-shots.ts';
import { makeWav } from '../../testing/sound-files.ts';
import { tempFolder } from '../../testing/temp-folder.ts';

const TEST_FILES = process.env.PEGBAR_TEST_FILES;

const shade = (value: number) => makePng({ shade: value });
const near = (color: readonly number[]) => [...color, 255].map((value) => expect.closeTo(value, -1));
const shotJson = (file: string, fields = {}) =>
  JSON.stringify({ ...fields, sequences: [{ name: 'Bird', drawings: [{ layers: [{ file }] }] }] });

async function zipWith(name: string, files: Record<string, string | Uint8Array>): Promise<string> {
  const path = join(await tempFolder(), name);
  await writeZip(
    path,
    Object.entries(files).map(([each, content]) => ({ path: each, content })),
  );
  return path;
}

test('numbered images become a sequence, equal ones a hold, and a gap is reported', async () => {
  const files = {
    'f10.png': shade(10),
    'f2.png': shade(20),
    'f1.png': shade(10),
    'f3.png': shade(20),
    'f11.png': shade(0),
  };
  const folder = await folderWith({ ...files, 'notes.txt': 'Hello' });
  const { documents, losses } = await read(
    [...Object.keys(files), 'notes.txt'].map((name) => join(folder, name)),
  );
  const [shot] = documents;
  expect([shot!.width, await timingOf(shot!)]).toEqual([2, ['f 10×1 20×2 10×1 -×1']]);
  expect(new Set(layersIn(shot!.content.sequences).flatMap(({ bitmapKey }) => bitmapKey ?? [])).size).toBe(2);
  expect(losses).toMatchObject([
    { message: expect.stringContaining('the first at 4') },
    { where: 'notes.txt' },
  ]);
  expect(brokenInvariants(shot!.content)).toEqual([]);
});

test('a zipped folder of folders becomes a sequence each, over its one still image', async () => {
  const files = {
    'A/1.png': shade(1),
    'A/2.png': shade(2),
    'B/1.png': shade(3),
    'B/2.png': shade(3),
    'sky.png': shade(4),
  };
  const wrapped = Object.entries({ ...files, '__MACOSX/._sky.png': 'x' }).map(([path, png]) => [
    `Cut/${path}`,
    png,
  ]);
  const { documents, losses } = await read(await zipWith('Cut 3.zip', Object.fromEntries(wrapped)));
  expect([documents[0]!.name, await timingOf(documents[0]!), losses]).toEqual([
    'Cut 3',
    ['sky 4×2', 'A 1×1 2×1', 'B 3×2'],
    [],
  ]);
});

test('an image is cropped to its ink, and stays in its place', async () => {
  const png = await quartered(2, 2)
    .ensureAlpha()
    .extend({ left: 5, top: 3, right: 1, background: '#0000' })
    .png()
    .toBuffer();
  // Its name does not decide what it is.
  const path = join(await folderWith({ 'ink.psd': png }), 'ink.psd');
  const [shot] = (await read(path)).documents;
  const [picture] = await picturesOf(shot!);
  expect([shot, picture]).toMatchObject([
    { name: 'ink', width: 8, height: 5 },
    { size: [2, 2], transform: [1, 0, 0, 1, 5, 3] },
  ]);
  expect(picture!.pixelAt(1, 1)).toEqual([...QUARTERS[3], 255]);
  const [enlarged] = (await read(path, { fitTo: { width: 20, height: 10 } })).documents;
  expect(await picturesOf(enlarged!)).toMatchObject([{ transform: [2, 0, 0, 2, 12, 6] }]);
});

test('panels become a shot each, upright, in sRGB, and fitted to the film', async () => {
  const p3 = await quartered(64, 36).withIccProfile('p3').png().toBuffer();
  const folder = await folderWith({ 'p10.png': p3, 'p2.jpg': await sidewaysPhoto(96, 72) });
  const { documents } = await read(folder, { panels: true, fitTo: { width: 64, height: 36 } });
  expect(documents).toMatchObject([{ name: 'p2', width: 64, height: 36 }, { name: 'p10' }]);
  const pictures = (await Promise.all(documents.map((shot) => picturesOf(shot)))).flat();
  expect(pictures[0]).toMatchObject({ holdFrames: 48, size: [27, 36], transform: [1, 0, 0, 1, 18, 0] });
  expect(pictures.map(({ pixelAt }) => pixelAt(3, 3))).toEqual([near(QUARTERS[0]), near(QUARTERS[0])]);
});

test('a shot folder is read as a folder, by its shot.json, and zipped in a folder; a JPEG in it is converted', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#808080' } })
    .jpeg()
    .toBuffer();
  const folder = await folderWith({ 'Shot/shot.json': shotJson('a.jpg'), 'Shot/a.jpg': jpeg });
  const zip = await zipWith('x.pegbar', {
    'Shot/shot.json': shotJson('a.jpg', { name: 'Shot' }),
    'Shot/a.jpg': jpeg,
  });
  for (const path of [join(folder, 'Shot'), join(folder, 'Shot/shot.json'), zip]) {
    const [shot] = (await read(path)).documents;
    expect([shot!.name, await timingOf(shot!)]).toEqual(['Shot', ['Bird 128×1']]);
  }
});

test('a .pegbar of another size is fitted by its transforms, and says so', async () => {
  const folder = await folderWith({
    'shot.json': shotJson('a.png', { width: 10, height: 10 }),
    'a.png': shade(9),
  });
  const path = join(folder, 'a.pegbar');
  await writeZip(path, pegbarFiles((await read(folder)).documents));
  const { documents, losses } = await read(path, { fitTo: { width: 40, height: 20 } });
  expect(await picturesOf(documents[0]!)).toMatchObject([{ size: [2, 2], transform: [2, 0, 0, 2, 10, 0] }]);
  expect(losses).toMatchObject([{ message: "It is 10×10, and is fitted to the film's 40×20." }]);
});

test('a timesheet is read with its cels and sound, zipped or where it lies; a missing cel keeps its timing', async () => {
  const drawings = [2, 3, 1].map((holdFrames) => ({ holdFrames }));
  const json = JSON.stringify({ cutFrames: 8, sequences: [{ name: 'A', loop: true, drawings }] });
  const [source] = (await read(await folderWith({ 'shot.json': json }))).documents;
  const { text } = timesheetOf(source!, { firstFrame: 1, lastFrame: 8, withGuides: false });
  const files = { 'c1.xdts': text, 'A/0001.png': shade(1), 'A/0002.png': shade(2) };

  const beside = await read(join(await folderWith({ ...files, 'other.wav': 'x' }), 'c1.xdts'));
  const zipped = await read(
    await zipWith('a.zip', { ...files, 'other.wav': makeWav({ seconds: 0.25, valueAt: () => 0 }) }),
  );
  for (const { documents, losses } of [beside, zipped]) {
    expect([documents[0]!.name, await timingOf(documents[0]!)]).toEqual(['c1', ['A 1×2 2×3 -×1 1×2']]);
    expect(losses).toEqual([{ where: 'A', message: 'These cels have no picture, and are left blank: 3.' }]);
  }
  expect([beside, zipped].map(({ documents }) => documents[0]!.content.soundClips)).toMatchObject([
    [],
    [{ outFrame: 6 }],
  ]);
  const crowded = await read(await folderWith({ ...files, 'a.wav': 'x', 'b.wav': 'x', 'test.mov': 'x' }));
  expect(crowded.losses.map(({ where }) => where).sort()).toEqual(['A', 'a.wav', 'b.wav', 'test.mov']);
});

test.each([
  ['a.txt', 'Hello', 'is not something that Pegbar imports'],
  ['a.png', '', '“a.png” is empty'],
  ['a.png', shade(1).subarray(0, 45), '“a.png” is damaged'],
  ['a.png', pngClaiming(16_000_000, 2), 'at most 65500 px a side'],
  ['a.png', pngClaiming(20_000, 20_000), 'at most 200 megapixels'],
  ['a.pegbar', 'Hello', 'not a zip archive'],
  ['a.xdts', '{}', 'is not an XDTS timesheet'],
])('a broken %s is refused (%#)', async (name, content, reason) => {
  const error = await read(join(await folderWith({ [name]: content }), name)).catch(
    (thrown: unknown) => thrown,
  );
  expect([error, String(error)]).toEqual([expect.any(FormatError), expect.stringContaining(reason)]);
});

test('what is too large, absent, empty or zipped twice is refused, and a cancelled import stops', async () => {
  const folder = await folderWith({ 'a.mov': 'x', '1.png': shade(1) });
  await truncate(join(folder, 'a.mov'), 2 ** 30 + 1);
  await expect(read(join(folder, 'a.mov'))).rejects.toThrow('at most 1 GB');
  await expect(read(join(folder, 'b.mov'))).rejects.toThrow('There is no file or folder “b.mov”.');
  await expect(read(await tempFolder())).rejects.toThrow('nothing to import');
  const inner = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));
  await expect(read(await zipWith('a.zip', { 'b.zip': inner }))).rejects.toThrow('“b.zip” by itself');
  await expect(read(join(folder, '1.png'), { signal: AbortSignal.abort() })).rejects.toThrow(/abort/);
});

test.skipIf(!TEST_FILES)(
  "Clip Studio's cut, from PEGBAR_TEST_FILES, has its cels on their frames",
  async () => {
    const { documents, losses } = await read([
      `${TEST_FILES}/psd/c001.psd`,
      `${TEST_FILES}/timesheets/c001.xdts`,
    ]);
    const { content } = documents[0]!;
    const tracks = content.sequences.map(({ name, drawings }) =>
      [
        name,
        ...drawings.map(
          ({ layers, holdFrames }) => `${layers.filter((each) => each.bitmapKey).length}×${holdFrames}`,
        ),
      ].join(' '),
    );
    expect(tracks).toEqual(['用紙 4×6', 'A 1×3 0×3', 'B 0×3 5×3', 'A 2×3 0×3', '_撮影指示 5×6']);
    expect([documents.length, losses, brokenInvariants(content)]).toEqual([1, [], []]);
  },
);

test('among several files, a loss and a refusal each name their own', async () => {
  const drawing = (size: number) =>
    zipWith(`${size}.ora`, {
      'stack.xml': `<image w="${size}" h="2"><stack><layer name="Ink" src="a.png" composite-op="svg:hue"/></stack></image>`,
      'a.png': shade(1),
    });
  const [small, wide, huge] = [await drawing(2), await drawing(3), await drawing(5000)];
  expect((await read(small)).losses).toMatchObject([{ where: 'Ink' }]);
  expect((await read([small, wide])).losses).toMatchObject([
    { where: '2.ora, Ink' },
    { where: '3.ora, Ink' },
  ]);
  await expect(read([small, huge])).rejects.toThrow('“5000.ora”: The picture is 5,000 × 2 pixels');
});
