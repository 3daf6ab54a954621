import { Random } from '@pegbar/model/testing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { makePng } from '../../../testing/png.ts';
import { chunksOf } from '../../media/png-chunks.ts';
import { Deflater } from './deflate.ts';
import { inflateInto, SLACK_BYTES } from './inflate.ts';
import { readCel } from './read-cel.ts';
import { writePng } from './write-png.ts';

const CEL = { width: 600, height: 500 };

/** Runs of zeros of every length up to 800, between bytes that are so unevenly likely that codes must be limited. */
function awkwardBytes(seed: number): Buffer {
  const random = new Random(seed);
  const byte = () => Math.min(255, Math.floor(-Math.log2(1 - random.fraction()) * (1 + seed)));
  const stretches = Array.from({ length: 800 }, (_, zeros) => [
    Buffer.alloc(zeros),
    Uint8Array.from({ length: 60 }, byte),
  ]);
  return Buffer.concat(stretches.flat());
}

test.each([0, 1, 30])('zlib unpacks what is packed, and the other way round (%i)', (seed) => {
  const bytes = awkwardBytes(seed);
  const blockBytes = 50_001 + seed;
  const deflater = new Deflater(blockBytes);
  const blocks = [];
  for (let at = 0; at < bytes.length; at += blockBytes) {
    const block = new Uint8Array(bytes.subarray(at, at + blockBytes));
    blocks.push(Buffer.from(deflater.block(block, at + blockBytes >= bytes.length)));
  }
  expect(inflateSync(Buffer.concat(blocks)).equals(bytes)).toBe(true);

  for (const strategy of [constants.Z_DEFAULT_STRATEGY, constants.Z_RLE]) {
    const [out, told] = [new Uint8Array(bytes.length + SLACK_BYTES), Buffer.alloc(bytes.length)];
    const copyStretch = (start, end) => told.set(out.subarray(start, end), start);
    expect(inflateInto(out, deflateSync(bytes, { strategy }), copyStretch)).toBe(true);
    expect(Buffer.concat([bytes, Buffer.alloc(SLACK_BYTES)]).equals(out)).toBe(true);
    expect(bytes.equals(told)).toBe(true);
  }
});

test('a stream that is cut short, or of another length, is given up', () => {
  const bytes = awkwardBytes(2);
  const packed = deflateSync(bytes);
  const fills = (length, stream) => inflateInto(new Uint8Array(length + SLACK_BYTES), stream, () => {});
  expect(fills(bytes.length, packed.subarray(0, packed.length >> 1))).toBe(false);
  expect([-1, 0, 1].map((more) => fills(bytes.length + more, packed))).toEqual([false, true, false]);
});

test.each([
  [1, 1],
  [3, 5],
  [401, 333],
])('libpng reads a PNG of %i by %i as it was written', async (width, height) => {
  const rgba = Buffer.alloc(4 * width * height, awkwardBytes(30).subarray(width));
  const pixels = new Int32Array(new Uint8Array(rgba).buffer);
  const read = (withAlpha: boolean) =>
    sharp(writePng(pixels, { width, height }, withAlpha))
      .raw()
      .toBuffer();
  expect((await read(true)).equals(rgba)).toBe(true);
  expect((await read(false)).equals(rgba.filter((_, i) => i % 4 < 3))).toBe(true);
});

test.each([
  [0, 0],
  [201, 130],
  [530, 440],
])('a cel with ink at %i, %i gives that ink under every filter', async (left, top) => {
  const stride = 1 + 4 * CEL.width;
  const pixels = Buffer.alloc(stride * CEL.height);
  const random = new Random(left);
  for (let y = top; y < top + 60; y++) {
    const row = Uint8Array.from({ length: 4 * (70 - (y % 7)) }, () => Math.floor(random.fraction() * 40));
    if (y !== top + 30) pixels.set(row, y * stride + 1 + 4 * (left + (y % 7)));
  }
  const rows = Buffer.from(pixels);
  for (let y = 0; y < CEL.height; y++) {
    rows[y * stride] = y % 5;
    for (let x = 1; x < stride && y >= top && y <= top + 60; x++) {
      const at = (dx: number, dy: number) =>
        x + dx < 1 || y + dy < 0 ? 0 : pixels[(y + dy) * stride + x + dx]!;
      const near = [at(-4, 0), at(0, -1), at(-4, -1)] as const;
      const guess = near[0] + near[1] - near[2];
      const paeth = near.toSorted((a, b) => Math.abs(a - guess) - Math.abs(b - guess))[0]!;
      rows[y * stride + x]! -= [0, near[0], near[1], (near[0] + near[1]) >> 1, paeth][y % 5]!;
    }
  }
  const png = makePng({ ...CEL, rows });
  const { x, y, width, height, data } = readCel(chunksOf(png)!, CEL)!;
  expect([y, x <= left, x + width >= left + 70, width < 110, height <= 61]).toEqual([
    top,
    true,
    true,
    true,
    true,
  ]);
  expect(
    (await sharp(png).extract({ left: x, top: y, width, height }).raw().toBuffer()).equals(Buffer.from(data)),
  ).toBe(true);
});

test('unfiltered cels give just their ink, and nothing of the one before', () => {
  const stride = 1 + 4 * CEL.width;
  const random = new Random(1);
  const boxes = [
    { x: 100, y: 40, width: 300, height: 200 },
    { x: 150, y: 90, width: 70, height: 60 },
    { x: 0, y: 0, width: 70, height: 60 },
    { x: 530, y: 440, width: 70, height: 60 },
  ];
  for (const box of boxes) {
    const rows = Buffer.alloc(stride * CEL.height);
    const ink = Buffer.alloc(4 * box.width * box.height);
    for (let y = 0; y < box.height; y++) {
      const row = ink.subarray(4 * box.width * y, 4 * box.width * (y + 1));
      for (const at of [3, 40 + y, 90, row.length - 4]) row[at] = 1 + Math.floor(random.fraction() * 255);
      rows.set(row, (box.y + y) * stride + 1 + 4 * box.x);
    }
    const { data, ...rect } = readCel(chunksOf(makePng({ ...CEL, rows }))!, CEL)!;
    expect(rect).toEqual(box);
    expect(ink.equals(Buffer.from(data))).toBe(true);
  }
});

test('a picture that is mostly ink is left to the usual decoder, and leaves nothing behind', () => {
  const stride = 1 + 4 * CEL.width;
  const withDots = (...places) => {
    const rows = Buffer.alloc(stride * CEL.height);
    for (const [x, y] of places) rows[y * stride + 4 * x + 4] = 255;
    return readCel(chunksOf(makePng({ ...CEL, rows }))!, CEL);
  };
  expect(withDots([20, 10], [101, 50], [580, 490])).toBeUndefined();
  const { data, ...rect } = withDots([100, 50], [102, 50])!;
  expect([rect, [...data]]).toEqual([
    { x: 100, y: 50, width: 3, height: 1 },
    [0, 0, 0, 255, 0, 0, 0, 0, 0, 0, 0, 255],
  ]);
});
