import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { folderWith } from '../testing/folder-with.ts';
import { readBrushes, type ImportedBrush } from './index.ts';

const TEST_FILES = process.env.PEGBAR_TEST_FILES;

const read = async (content: Uint8Array) =>
  readBrushes(join(await folderWith({ 'leaf.x': content }), 'leaf.x'));
const words = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer).swap16();
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer).swap32();

function gbr({ width = 2, depth = 1, spacing = 35, name = 'Chain', pixels = Buffer.of(0, 200) }): Buffer {
  const header = [longs(29 + name.length, 2, width, 1, depth), Buffer.from('GIMP'), longs(spacing)];
  return Buffer.concat([...header, Buffer.from(`${name}\0`), pixels]);
}

async function shapeOf({ tip }: ImportedBrush) {
  const { data, info } = await sharp(tip).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  return { size: `${info.width}x${info.height}`, cover: [...data] };
}

test('a GBR gives its name, its spacing, and its pixels as the tip’s alpha', async () => {
  const { brushes, losses } = await read(gbr({}));
  expect(brushes).toMatchObject([{ name: 'Chain', settings: { width: 2, spacing: 0.35 } }]);
  expect(await shapeOf(brushes[0]!)).toEqual({ size: '2x1', cover: [0, 200] });
  expect(losses).toEqual([]);
});

test.each([
  ['with transparency, its alpha', Buffer.of(255, 0, 0, 40, 0, 0, 0, 255), [40, 255]],
  ['that is opaque, its darkness', Buffer.of(255, 255, 255, 255, 55, 55, 55, 255), [0, 200]],
])('a coloured GBR %s', async (_, pixels, cover) => {
  const { brushes, losses } = await read(gbr({ depth: 4, pixels, name: '' }));
  expect(await shapeOf(brushes[0]!)).toMatchObject({ cover });
  expect(losses).toMatchObject([{ where: 'leaf', message: expect.stringContaining('colours are left out') }]);
});

test('a tip and a spacing beyond our limits are brought within them, and that is told', async () => {
  const { brushes, losses } = await read(gbr({ width: 1_500, spacing: 500, pixels: Buffer.alloc(1_500, 9) }));
  expect(brushes[0]!.settings).toMatchObject({ width: 1_024, spacing: 2 });
  expect((await shapeOf(brushes[0]!)).size).toBe('1024x1');
  expect(losses.map(({ message }) => message)).toEqual([
    'It is made smaller, to 1024 px.',
    'Its spacing is cut to 200 %.',
  ]);
});

test('an ABR gives its computed brushes our round tips, and its sampled ones their own', async () => {
  const computed = words(0, 0, 10, 30, 50, 45, 0);
  const sampled = Buffer.concat([
    words(0, 0, 60),
    Buffer.alloc(9),
    longs(0, 0, 1, 2),
    words(8),
    Buffer.of(0, 7, 255),
  ]);
  const abr = Buffer.concat([
    words(1, 2),
    words(1, 0, computed.length),
    computed,
    words(2, 0, sampled.length),
    sampled,
  ]);
  const { brushes } = await read(abr);
  expect(brushes).toMatchObject([
    { name: 'leaf 1', tip: 'soft', settings: { width: 30, spacing: 0.1, squash: 0.5, rotation: 315 } },
    { name: 'leaf 2', settings: { width: 2, spacing: 0.6 } },
  ]);
  expect(await shapeOf(brushes[1]!)).toEqual({ size: '2x1', cover: [7, 255] });
  expect((await read(abr.subarray(0, -1))).losses).toMatchObject([{ where: 'leaf.x' }]);
});

test.each([
  [gbr({}).subarray(0, -1), 'is damaged or cut short'],
  [gbr({ width: 2 ** 31 }), 'is damaged or cut short'],
  [gbr({ width: 65_501, pixels: Buffer.alloc(65_501) }), 'at most 65500 px a side'],
  [gbr({ depth: 18 }), 'neither 8-bit grey nor 8-bit RGBA'],
  [Buffer.concat([words(6, 2), Buffer.from('8BIMsamp'), longs(99)]), 'is damaged or cut short'],
  [words(6, 2), 'has no brushes'],
  [Buffer.from('Dear team,'), 'is not a Photoshop (ABR) or GIMP (GBR) brush'],
])('bad file %# is refused with its cause', async (file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test.skipIf(!TEST_FILES).each([
  ['A_Chain.gbr', '64x64', { settings: { spacing: 0.35 } }],
  ['pepper.gbr', '180x220', { settings: { spacing: 1 } }],
  ['rake_textured_02.gbr', '150x150', { settings: { spacing: 0.01 } }],
  ['tree_flowers_speedpainting_strokes.gbr', '42x38', { settings: { spacing: 0.6 } }],
  ['sample-and-pattern.abr', '112x105', { name: 'Bobbys Brush 743' }],
  ['simple.abr', undefined, { name: 'Soft Round', tip: 'soft' }],
])('%s, from PEGBAR_TEST_FILES, is one brush', async (name, size, facts) => {
  const { brushes } = await read(await readFile(join(TEST_FILES!, 'brushes', name)));
  expect(brushes).toMatchObject([facts]);
  expect(size && (await shapeOf(brushes[0]!)).size).toBe(size);
});
