import { writePsdUint8Array, type Layer, type LayerVectorMask, type Psd, type WriteOptions } from 'ag-psd';
import { describe, expect, test } from 'vitest';
import { filledBitmap } from '../layered/bitmap.ts';
import { imported, refusal } from '../layered/testing/imports.ts';
import { readPsd } from './read-psd.ts';

const RED = [200, 30, 40, 255];
const row = (width: number, rgba = RED) => filledBitmap({ x: 0, y: 0, width, height: 1 }, rgba);
const greys = (...values: number[]) => ({
  width: values.length,
  height: 1,
  data: Uint8Array.from(values.flatMap((value) => [value, value, value, 255])),
});
const ink = (fields: Layer = {}): Layer => ({ name: 'Ink', imageData: row(4), ...fields });

function fileOf(children: Layer[], fields: Partial<Psd> = {}, options: WriteOptions = {}) {
  return writePsdUint8Array({ width: 4, height: 1, children, ...fields }, options);
}
const open = (...file: Parameters<typeof fileOf>) => imported(readPsd, fileOf(...file));

/** Rectangles as tall as the canvas. */
function outline(
  ...spans: [left: number, right: number, operation: 'combine' | 'subtract'][]
): LayerVectorMask {
  const knot = (x: number, y: number) => ({ linked: false, points: [x, y, x, y, x, y] });
  const paths = spans.map(([left, right, operation]) => ({
    open: false,
    operation,
    fillRule: 'even-odd' as const,
    knots: [knot(left, 0), knot(right, 0), knot(right, 1), knot(left, 1)],
  }));
  return { paths };
}

test('groups, settings and names arrive, and nothing is reported', async () => {
  const { layers, layer, losses, document } = await open([
    ink({
      name: '線画 👽',
      opacity: 0.6,
      fillOpacity: 0.4,
      blendMode: 'multiply',
      transparencyProtected: true,
    }),
    { name: 'Through', children: [ink({ name: ' \n', hidden: true, clipping: true })] },
    { name: 'Apart', blendMode: 'screen', children: [] },
  ]);
  expect(layers).toMatchObject([
    { name: '線画 👽', opacity: 0.24, blendMode: 'multiply', alphaLocked: true },
    { kind: 'group', passThrough: true },
    { name: 'Layer', visible: false, clipped: true, parentGroupId: layer('Through').id },
    { kind: 'group', passThrough: false, blendMode: 'screen' },
  ]);
  expect([document.name, losses]).toEqual(['Cut 1', []]);
});

test('a layer is cropped to its ink, off the canvas too, and keeps its faintest numbers', async () => {
  const imageData = row(9, [0, 0, 0, 0]);
  imageData.data.set([10, 200, 77, 1, 1, 2, 3, 4], 8);
  const { bitmap } = await open([ink({ left: -7, top: 5, imageData })]);
  const { data, ...rect } = await bitmap('Ink');
  expect([rect, [...data]]).toEqual([{ x: -5, y: 5, width: 2, height: 1 }, [10, 200, 77, 1, 1, 2, 3, 4]]);
});

test.for<[string, Partial<Psd>, WriteOptions, RegExp]>([
  ['PSB', {}, { psb: true }, /^$/],
  ['zipped', {}, { compress: true }, /^$/],
  ['16-bit', { bitsPerChannel: 16 }, {}, /16 bits/],
  ['32-bit', { bitsPerChannel: 32 }, {}, /32 bits/],
  ['greyscale', { colorMode: 1 }, {}, /^$/],
  ['CMYK', { colorMode: 4 }, {}, /CMYK/],
  ['profiled', { imageResources: { iccProfile: new Uint8Array(200) } }, {}, /not sRGB/],
])('a %s file keeps a grey, its alpha and its mask', async ([, fields, options, loss]) => {
  const layer = ink({ imageData: row(4, [128, 128, 128, 100]), mask: { imageData: greys(0, 255) } });
  const { pixel, alphas, losses } = await open([layer], fields, options);
  const [r, g, b, alpha] = await pixel('Ink', 0, 0);
  for (const value of [r, g, b]) expect(Math.abs(value! - 128)).toBeLessThanOrEqual(3);
  expect([alpha, await alphas('Ink mask')]).toEqual([100, [0, 255, 0, 0]]);
  expect(losses.join()).toMatch(loss);
});

test('a file with no layers gives its merged picture', async () => {
  const palette = [{ r: 200, g: 30, b: 40 }];
  const { pixel } = await open([], { colorMode: 2, palette, imageData: row(4) });
  expect(await pixel('Background', 3, 0)).toEqual(RED);
});

test.for<[string, Layer, number[]]>([
  ['black beyond its edge', { mask: { left: 1, imageData: greys(50, 255) } }, [0, 50, 255, 0]],
  [
    'white beyond its edge',
    { mask: { left: 1, defaultColor: 255, imageData: greys(50) } },
    [255, 50, 255, 255],
  ],
  ['a density', { mask: { userMaskDensity: 0.2, imageData: greys(255) } }, [255, 204, 204, 204]],
  [
    'an outline with a hole',
    { vectorMask: outline([0, 3, 'combine'], [1, 2, 'subtract']) },
    [255, 0, 255, 0],
  ],
  [
    'both an outline and paint',
    {
      vectorMask: outline([0, 2, 'combine']),
      mask: { fromVectorData: true, imageData: greys(255, 255) },
      realMask: { imageData: greys(10, 20, 30, 40) },
    },
    [10, 20, 0, 0],
  ],
])('a mask with %s', async ([, fields, expected]) => {
  const { alphas, layer } = await open([ink(fields)]);
  expect(layer('Ink mask')).toMatchObject({ maskOf: layer('Ink').id, visible: true });
  expect(await alphas('Ink mask')).toEqual(expected);
});

test('a mask that is switched off is kept, hidden', async () => {
  const { layer, alphas } = await open([ink({ mask: { disabled: true, imageData: greys(9) } })]);
  expect([layer('Ink mask').visible, await alphas('Ink mask')]).toEqual([false, [9, 0, 0, 0]]);
});

test('an artboard becomes a group with its background, cut to its edge', async () => {
  const artboard = { rect: { left: 1, top: 0, right: 3, bottom: 1 }, backgroundType: 1 };
  const { alphas, pixel } = await open([{ name: 'Board', artboard, children: [ink()] }]);
  expect(await alphas('Board mask')).toEqual([0, 255, 255, 0]);
  expect(await pixel('Background', 1, 0)).toEqual([255, 255, 255, 255]);
});

test('a colour fill with no stored pixels covers the canvas', async () => {
  const { pixel } = await open([
    { name: 'Fill', vectorFill: { type: 'color', color: { r: 200, g: 30, b: 40 } } },
  ]);
  expect(await pixel('Fill', 3, 0)).toEqual(RED);
});

test('what cannot be kept is listed by layer', async () => {
  const { losses, layer } = await open([
    ink({ name: 'Title', text: { text: 'Hello' } }),
    ink({ name: 'Glow', blendMode: 'color dodge', effects: { dropShadow: [{ enabled: true }] } }),
    { name: 'Negative', adjustment: { type: 'invert' } },
    ink({ name: 'Tint', clipping: true, knockout: true }),
    ink({ name: 'x'.repeat(90) }),
  ]);
  expect(losses).toEqual([
    'Title: Its text became pixels.',
    'Glow: Its layer effects were left out: drop shadow.',
    'Glow: Its blend mode “color dodge” became Normal.',
    'Negative: This adjustment layer (invert) was left out.',
    'Tint: It was clipped to an adjustment layer, and is no longer clipped.',
    'Tint: Its knockout was left out.',
    `${'x'.repeat(80)}: Its name was shortened.`,
  ]);
  expect(layer('Tint').clipped).toBe(false);
});

describe('refusals', () => {
  const nested = (depth: number): Layer[] => (depth === 0 ? [ink()] : [{ children: nested(depth - 1) }]);
  /** It states a size, and holds no pixels. */
  const claiming = (right: number, bottom: number): Layer => ({
    name: 'Huge',
    right,
    bottom,
    rawData: { colorMode: 3, bitsPerChannel: 8, large: false, channels: [] },
  });
  const copies = (count: number, layer: Layer) => Array.from({ length: count }, () => layer);

  test.for<[string, () => Uint8Array]>([
    ['not a Photoshop file', () => Buffer.from('GIF89a')],
    ['at most 4,096 pixels a side', () => fileOf([], { width: 4_097 })],
    ['“Huge” is 8,193 × 1 pixels', () => fileOf([ink(), claiming(8_193, 1)])],
    ['more than 4 GB', () => fileOf(copies(17, claiming(8_192, 8_192)))],
    ['more than 256 layers', () => fileOf(copies(129, ink({ mask: { imageData: greys(1) } })))],
    ['more than 16 deep', () => fileOf(nested(17))],
    ['Lab colour', () => fileOf([]).with(25, 9)],
  ])('%s', async ([message, file]) => {
    expect(await refusal(readPsd, file())).toContain(message);
  });

  test('the deepest nesting and the most layers are let in', async () => {
    expect((await open([...nested(16), ...copies(239, { name: 'Empty' })])).layers).toHaveLength(256);
  });

  test('a file that is cut short anywhere is refused', async () => {
    const file = fileOf([ink()], { imageData: row(4) });
    for (let length = 4; length < file.length; length += 7)
      expect(await refusal(readPsd, file.subarray(0, length))).toContain('cut short');
  });
});
