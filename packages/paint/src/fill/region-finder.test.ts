import { Random } from '@pegbar/model/testing';
import { expect, test } from 'vitest';
import { range } from '../testing/strokes.ts';
import { RegionFinder } from './region-finder.ts';

test('with no gap closing or growth, a region is what a pixel-by-pixel flood finds, at any size', () => {
  for (let seed = 0; seed < 60; seed++) {
    const random = new Random(seed);
    const [width, height] = [random.pick([1, 31, 32, 33, 96, 450]), random.pick([1, 7, 40, 330])];
    const wallShare = 0.45 * random.fraction();
    const pixels = Int32Array.from({ length: width * height }, () => (random.chance(wallShare) ? -1 : 0));
    const start = { x: random.integer(0, width - 1), y: random.integer(0, height - 1) };
    pixels[start.y * width + start.x] = 0;

    const meant = new Set([start.y * width + start.x]);
    for (const at of meant) {
      const x = at % width;
      const neighbours = [at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at];
      for (const next of neighbours) if (pixels[next] === 0) meant.add(next);
    }

    const picture = { width, height, data: new Uint8Array(pixels.buffer) };
    const finder = new RegionFinder(picture, start, { tolerance: 0, gapPx: 0, growthPx: 0 });
    const { runs, rim } = finder.regionAt(start)!;
    const found = runs.flatMap((from, n) => (n % 2 === 0 ? range(from, runs[n + 1]!) : [])).concat(rim);
    const extra = found.filter((at) => !meant.delete(at));
    expect({ seed, extra, missing: [...meant] }).toEqual({ seed, extra: [], missing: [] });
  }
});

test('a long, winding region on a large picture is followed to its end, and no further', () => {
  const [width, height] = [2000, 1500];
  const pixels = new Int32Array(width * height).fill(-1);
  const legs = [
    { x: 900, y: 700, width: 400, height: 20 },
    { x: 1280, y: 300, width: 20, height: 400 },
    { x: 700, y: 280, width: 600, height: 20 },
  ];
  for (const leg of legs) {
    for (const y of range(leg.y, leg.y + leg.height))
      pixels.fill(0, y * width + leg.x, y * width + leg.x + leg.width);
  }
  const start = { x: 910, y: 710 };
  const picture = { width, height, data: new Uint8Array(pixels.buffer) };
  const { runs, rim } = new RegionFinder(picture, start, { tolerance: 0, gapPx: 8, growthPx: 0 }).regionAt(
    start,
  )!;
  const inRuns = runs.reduce((sum, at, n) => sum + (n % 2 === 0 ? -at : at), 0);
  expect(inRuns + rim.length).toBe(20 * (400 + 400 + 600));
});
