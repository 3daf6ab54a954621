import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brokenInvariants } from '@pegbar/model/testing';
import { RANDOM_CANVAS, randomLayers, type LayerSpec } from '@pegbar/render/testing';
import { getCompositeImageData, readPsd } from 'ag-psd';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  differenceOf,
  pictureOf,
  readAs,
  rendered,
  rgbaOf,
  writeAs,
  type Format,
  type Picture,
} from './documents.ts';
import { scratchFolder } from '../../packages/formats/src/layered/testing/imports.ts';

const SEEDS = 16;
const DOT = { width: 1, height: 1 };
const dot = (...rgba: number[]) => ({ ...DOT, data: Uint8Array.from(rgba) });
const BASE: LayerSpec = { name: 'Base', pixels: dot(200, 40, 40, 128) };
const SHADE: LayerSpec = { name: 'Shade', pixels: dot(90, 90, 240, 200), blendMode: 'multiply' };

async function roundTrip(format: Format, picture: Picture) {
  const scratch = scratchFolder();
  const path = join(scratch, `drawing.${format}`);
  const written = await writeAs(format, picture, path);
  return { written, file: readFileSync(path), ...(await readAs(format, path, scratch)) };
}

test.for(['psd', 'ora'] as const)(
  'a random drawing looks the same after a trip through %s',

  async (format) => {
    for (let seed = 0; seed < SEEDS; seed++) {
      // OpenRaster says when it cannot fade a group as a whole; that has a test of its own.
      const fadedModes = format === 'ora' ? (['normal'] as const) : undefined;
      const specs = randomLayers(seed, { resampled: seed % 2 === 1, ...(fadedModes && { fadedModes }) });
      const picture = pictureOf(specs, RANDOM_CANVAS);
      const back = await roundTrip(format, picture);
      expect(brokenInvariants(back.document.content)).toEqual([]);
      expect
        .soft(differenceOf(await rendered(back), await rendered(picture)), `seed ${seed}`)
        .toBeLessThanOrEqual(3);
    }
  },
);

test.for(['psd', 'ora'] as const)('%s gives back the same layers, with the same numbers', async (format) => {
  const faint = {
    name: '<線> & "👽"',
    pixels: dot(10, 200, 77, 1),
    transform: [1, 0, 0, 1, -30, 9] as const,
  };
  const masked = { ...SHADE, opacity: 0.4, mask: { name: 'Shade mask', pixels: dot(0, 0, 0, 99) } };
  const clipping = [BASE, { name: 'Tint', pixels: dot(1, 2, 3, 4), clipped: true }];
  const group = { name: 'Group', visible: false, children: clipping };
  const picture = pictureOf([faint, masked, group, { name: 'Empty' }], DOT);
  const back = await roundTrip(format, picture);

  const described = ({ layers, document }: Picture) =>
    Promise.all(
      layers.map(
        async ({ name, kind, opacity, blendMode, passThrough, visible, clipped, transform, ...layer }) => ({
          settings: { name, kind, opacity, blendMode, passThrough, visible, clipped, transform },
          links: [layer.parentGroupId, layer.maskOf].map((link) => layers.findIndex(({ id }) => id === link)),
          rgba: layer.bitmapKey && [...(await rgbaOf(await document.readFile(layer.bitmapKey)))],
        }),
      ),
    );
  expect(await described(back)).toEqual(await described(picture));
  expect([...back.written, ...back.losses]).toEqual([]);
});

test.for<[Format, LayerSpec, RegExp]>([
  ['psd', { name: 'Group', clipped: true, children: [SHADE] }, /^Base: Its clipping became a masked group/],
  ['psd', { ...SHADE, blendMode: 'add' }, /^Shade: Add became Linear Dodge/],
  ['ora', { ...SHADE, clipped: true }, /^Base: Its clipping became a masked group/],
  [
    'ora',
    { name: 'Group', opacity: 0.5, mask: BASE, children: [SHADE] },
    /^Group: .* may differ where they overlap/,
  ],
])('%s says what it holds in another way, and keeps the picture (%#)', async ([format, top, loss]) => {
  const picture = pictureOf([BASE, top], DOT);
  const back = await roundTrip(format, picture);
  expect(back.written.map(({ where, message }) => `${where}: ${message}`)).toEqual([
    expect.stringMatching(loss),
  ]);
  expect(differenceOf(await rendered(back), await rendered(picture))).toBeLessThanOrEqual(2);
});

test('both formats hold the merged picture and a thumbnail', async () => {
  const picture = pictureOf(randomLayers(1), { width: 320, height: 20 });
  const [ours, { file: ora }, { file: psd }] = [
    await rendered(picture),
    await roundTrip('ora', picture),
    await roundTrip('psd', picture),
  ];
  const entries = unzipSync(ora);
  expect(ora.toString('latin1', 30, 54)).toBe('mimetypeimage/openraster');
  expect(differenceOf(await rgbaOf(entries['mergedimage.png']!), ours)).toBe(0);
  expect(await sharp(entries['Thumbnails/thumbnail.png']).metadata()).toMatchObject({
    width: 256,
    height: 16,
  });

  const parsed = readPsd(psd, { useRawData: true, useRawThumbnail: true });
  expect(differenceOf(getCompositeImageData(parsed)!.data, ours)).toBeLessThanOrEqual(1);
  expect(await sharp(parsed.imageResources!.thumbnailRaw!.data).metadata()).toMatchObject({
    width: 160,
    height: 10,
  });
});

test.for(['psd', 'ora'] as const)(
  'in %s a lone group is isolated, or Krita would draw nothing',
  async (format) => {
    const through = (...children: LayerSpec[]) => ({ children });
    const { layers } = await roundTrip(
      format,
      pictureOf([through(through(BASE, through(through(SHADE))))], DOT),
    );
    const groups = layers.filter(({ kind }) => kind === 'group');
    expect(groups.map(({ passThrough }) => passThrough)).toEqual([false, false, true, true]);
  },
);
