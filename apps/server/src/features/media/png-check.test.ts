import { createCanvas } from '@napi-rs/canvas';
import { expect, test } from 'vitest';
import { makePng } from '../../testing/png.ts';
import { pngChunk } from '../images/png-tags.ts';
import { pngFlaw } from './png-check.ts';

const DAMAGED = 'That PNG is damaged or cut short.';

test("Skia's own PNGs pass", async () => {
  const canvas = createCanvas(1280, 720);
  canvas.getContext('2d').fillRect(10.5, 20.5, 700, 300);
  expect(await pngFlaw(await canvas.encode('png'))).toBeUndefined();
});

test.each([
  ['the widest', { width: 8_192, height: 1 }],
  ['1-bit grey', { width: 9, height: 2, depth: 1, colorType: 0, rows: Buffer.alloc(2 * 3) }],
  ['16-bit RGB', { depth: 16, colorType: 2, rows: Buffer.alloc(2 * 13) }],
  // The seven passes over 8x8 pixels have 15 rows between them.
  ['an interlaced', { width: 8, height: 8, interlace: 1, rows: Buffer.alloc(15 + 64 * 4) }],
  ['an interlaced one-pixel', { width: 1, height: 1, interlace: 1 }],
])('%s PNG passes', async (_name, parts) => {
  expect(await pngFlaw(makePng(parts))).toBeUndefined();
});

test.each([{ width: 8_193 }, { height: 8_193 }, { width: 0 }])(
  '%j is refused, naming the limit',
  async (size) => {
    expect(await pngFlaw(makePng(size))).toBe("A layer's bitmap is 1 to 8192 px a side.");
  },
);

test.each([
  ['too few pixels', { rows: Buffer.alloc(17) }],
  ['far more pixels than its header says', { rows: Buffer.alloc(20_000_000) }],
  ['an unknown filter', { rows: Buffer.alloc(18, 5) }],
  ['an unknown depth', { depth: 7 }],
  ['an unknown interlace method', { interlace: 2 }],
  ['no palette', { colorType: 3, rows: Buffer.alloc(6) }],
])('a PNG with %s is refused', async (_name, parts) => {
  expect(await pngFlaw(makePng(parts))).toBe(DAMAGED);
});

test('a PNG is refused if it is cut anywhere, changed anywhere, or has anything after it', async () => {
  const png = makePng();
  for (let at = 8; at < png.length; at++) {
    expect(await pngFlaw(png.subarray(0, at))).toBe(DAMAGED);
    expect(await pngFlaw(Buffer.from(png).fill(png[at]! ^ 1, at, at + 1))).toBe(DAMAGED);
  }
  expect(await pngFlaw(Buffer.concat([png, Buffer.from('x')]))).toBe(DAMAGED);
});

test.each([
  ['tEXt', 4, undefined],
  ['pH\0s', 4, DAMAGED],
  ['WHAT', 4, DAMAGED],
  ['IHDR', 13, DAMAGED],
  ['PLTE', 3, undefined],
  ['PLTE', 4, DAMAGED],
])('a chunk %j of %i bytes is taken only if decoders take it', async (type, length, flaw) => {
  const [png, afterHeader] = [makePng(), 33];
  const parts = [
    png.subarray(0, afterHeader),
    pngChunk(type, Buffer.alloc(length)),
    png.subarray(afterHeader),
  ];
  expect(await pngFlaw(Buffer.concat(parts))).toBe(flaw);
});
