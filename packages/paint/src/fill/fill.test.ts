import { distanceBetween, type Pixels, type Point } from '@pegbar/render';
import { describe, expect, test } from 'vitest';
import { brushWith, BUILT_IN_BRUSHES } from '../built-in-brushes.ts';
import type { Shape } from '../shapes/shape.ts';
import { range } from '../testing/strokes.ts';
import {
  CLEAR,
  colorAt,
  EVERY_PIXEL,
  filled,
  inked,
  largestDifference,
  MIDDLE,
  over,
  pictureOf,
  RED,
  ring,
} from './testing/line-work.ts';

const BLACK = [0, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const PENCIL = BUILT_IN_BRUSHES.find(({ name }) => name === 'Pencil')!.brush;
const DIVIDER: Shape = { kind: 'line', from: { x: 200, y: 50 }, to: { x: 200, y: 250 } };
const [LEFT, RIGHT] = [150, 250].map((x) => ({ x, y: 150 })) as [Point, Point];

const radiusOf = ({ x, y }: Point) => distanceBetween({ x: x + 0.5, y: y + 0.5 }, MIDDLE);
const coloursWhere = (picture: Pixels, isWanted: (pixel: Point) => boolean) =>
  new Set(EVERY_PIXEL.filter(isWanted).map((pixel) => String(colorAt(picture, pixel))));
const only = (color: number[]) => new Set([String(color)]);

describe('under a line', () => {
  test.each([
    ['a 6 px ring', brushWith({ width: 6 })],
    ['a 2 px ring', brushWith({ width: 2 })],
    ['a soft ring', brushWith({ width: 14, tipKey: 'soft', flow: 0.5 })],
    ['a pencil ring', PENCIL],
  ])('the colour is solid to the middle of %s, and none is outside', (_name, brush) => {
    const layer = filled({ source: inked([ring(100)], brush) });
    expect(coloursWhere(layer, (pixel) => radiusOf(pixel) < 99)).toEqual(only(RED));
    expect(coloursWhere(layer, (pixel) => radiusOf(pixel) > 101)).toEqual(only(CLEAR));
  });

  test('growth stops at its setting', () => {
    const source = pictureOf(({ x }) => (x >= 210 && x < 240 ? BLACK : CLEAR));
    const lastRed = (growthPx: number) => {
      const layer = filled({ source }, [MIDDLE], { growthPx });
      return range(0, 400).findLast((x) => colorAt(layer, { x, y: 150 })[3] === 255);
    };
    expect([0, 3, 32].map(lastRed)).toEqual([209, 212, 224]);
  });

  test('a second colour meets the first, and takes nothing from it', () => {
    const lines = inked([ring(100), DIVIDER]);
    const first = filled({ source: lines }, [LEFT]);
    const both = filled({ source: over(lines, first), layer: first }, [RIGHT], { hex: '#0000FF' });
    expect(coloursWhere(both, (pixel) => colorAt(first, pixel)[3] === 255)).toEqual(only(RED));
    expect(coloursWhere(both, (pixel) => radiusOf(pixel) < 98 && pixel.x > 200)).toEqual(only(BLUE));
  });

  test('growth does not cover a neighbouring colour on a lower layer', () => {
    const lines = inked([ring(100), DIVIDER], brushWith({ width: 2 }));
    const beneath = filled({ source: lines }, [LEFT], { hex: '#0000FF' });
    const layer = filled({ source: over(lines, beneath), beneath }, [RIGHT]);
    expect(coloursWhere(layer, ({ x }) => x < 200)).toEqual(only(CLEAR));
    expect(colorAt(layer, { x: 200, y: 150 })).toEqual(RED);
  });

  test('an area that is coloured on another layer does not spill over its line', () => {
    const lines = inked([ring(100)], brushWith({ width: 2 }));
    const layer = filled({ source: over(lines, filled({ source: lines })) });
    expect(coloursWhere(layer, (pixel) => radiusOf(pixel) > 101)).toEqual(only(CLEAR));
    expect(coloursWhere(layer, (pixel) => radiusOf(pixel) < 98.5)).toEqual(only(RED));
  });
});

describe.each([
  ['ink', brushWith({ width: 6 })],
  ['pencil', PENCIL],
])('%s looks as it does over a colour layer', (_name, brush) => {
  test('when it is on the layer that is filled', () => {
    const lines = inked([ring(100)], brush);
    const meant = over(lines, filled({ source: lines }));
    expect(largestDifference(filled({ source: lines, layer: lines }), meant)).toBeLessThanOrEqual(1);
  });

  test('when it is on a layer below', () => {
    const lines = inked([ring(100)], brush);
    const meant = over(lines, filled({ source: lines }));
    const shown = over(filled({ source: lines, beneath: lines }), lines);
    expect(largestDifference(shown, meant)).toBeLessThanOrEqual(10);
  });
});

describe('filling again', () => {
  test('leaves none of the old colour under a line on another layer', () => {
    const lines = inked([ring(100)]);
    const red = filled({ source: lines });
    const blue = filled({ source: over(lines, red), layer: red }, [MIDDLE], { hex: '#0000FF' });
    expect(largestDifference(blue, filled({ source: lines }, [MIDDLE], { hex: '#0000FF' }))).toBe(0);
  });

  test('keeps the soft edge of a line on the same layer, and a darker shade beyond it', () => {
    const lines = inked([ring(100), DIVIDER], brushWith({ width: 4 }));
    const fillIn = (layer: Pixels, point: Point, hex: string) =>
      filled({ source: layer, layer }, [point], { hex });
    const shaded = fillIn(lines, RIGHT, '#990000');
    const again = fillIn(fillIn(shaded, LEFT, '#FF0000'), LEFT, '#00C0FF');
    expect(largestDifference(again, fillIn(shaded, LEFT, '#00C0FF'))).toBeLessThanOrEqual(2);
  });

  test.each([false, true])(
    'recolours a shape with no line, soft edge and all (alpha lock: %s)',
    (isAlphaLocked) => {
      const blob = inked([ring(20)], brushWith({ width: 60 }));
      const layer = filled({ source: blob, layer: blob }, [MIDDLE], { isAlphaLocked });
      const meant = pictureOf((pixel) => RED.map((level) => (level * colorAt(blob, pixel)[3]!) / 255));
      expect(largestDifference(layer, meant)).toBeLessThanOrEqual(1);
    },
  );
});

test('with alpha lock, an empty area stays empty and its line stays as it is', () => {
  const lines = inked([ring(100)]);
  expect(
    largestDifference(filled({ source: lines, layer: lines }, [MIDDLE], { isAlphaLocked: true }), lines),
  ).toBe(0);
});

test('tolerance decides whether a faint line holds the fill', () => {
  const source = pictureOf(({ x }) => (x === 300 ? [0, 0, 0, 51] : CLEAR));
  const beyond = (tolerance: number) =>
    colorAt(filled({ source }, [MIDDLE], { tolerance }), { x: 350, y: 9 });
  expect([beyond(0.19), beyond(0.2)]).toEqual([CLEAR, RED]);
});

test('a translucent drag is even across the regions that it joins, and leaves the line', () => {
  const lines = inked([ring(100), DIVIDER], brushWith({ width: 5 }));
  const path = range(150, 250).map((x) => ({ x, y: 150 }));
  const color = { hex: '#FF0000', alpha: 0.6 };
  const under = filled({ source: lines }, path, { color });
  expect(coloursWhere(under, (pixel) => radiusOf(pixel) < 98)).toEqual(only([153, 0, 0, 153]));
  expect(colorAt(filled({ source: lines, layer: lines }, path, { color }), MIDDLE)).toEqual(BLACK);
});

test('points off the picture fill nothing', () => {
  const points = [-1, 400, NaN].map((x) => ({ x, y: 5 })).concat([-1, 300, NaN].map((y) => ({ x: 5, y })));
  expect(coloursWhere(filled({ source: pictureOf() }, points), () => true)).toEqual(only(CLEAR));
});

describe('gaps', () => {
  const wallWithGap = (widthPx: number, from = 100) =>
    pictureOf(({ x, y }) => (x === 300 && (y < from || y >= from + widthPx) ? BLACK : CLEAR));
  const leaks = (source: Pixels, gapPx: number, from = MIDDLE) =>
    colorAt(filled({ source }, [from], { gapPx }), { x: 390, y: 290 })[3] !== 0;

  test.each([0, 2, 8, 32])('are closed up to %i px when that is the setting, and no wider', (gapPx) => {
    expect([leaks(wallWithGap(gapPx), gapPx), leaks(wallWithGap(gapPx + 1), gapPx)]).toEqual([false, true]);
  });

  test('are closed against the edge of the canvas, and for a tap right beside them', () => {
    expect([leaks(wallWithGap(8, 0), 8), leaks(wallWithGap(8), 8, { x: 298, y: 101 })]).toEqual([
      false,
      false,
    ]);
  });

  test('are closed in any direction, with no bulge and no dent', () => {
    const whole = inked([ring(100)], brushWith({ width: 3 }));
    for (const angle of [0, 0.4, 0.8, 2, 3.5, 5.1]) {
      const gap = { x: 200 + 100 * Math.cos(angle), y: 150 + 100 * Math.sin(angle) };
      const source = pictureOf((pixel) =>
        distanceBetween(pixel, gap) < 3.8 ? CLEAR : colorAt(whole, pixel),
      );
      const layer = filled({ source });
      expect(coloursWhere(layer, (pixel) => Math.abs(radiusOf(pixel) - 94) < 3.5)).toEqual(only(RED));
      expect(coloursWhere(layer, (pixel) => Math.abs(radiusOf(pixel) - 107) < 4.5)).toEqual(only(CLEAR));
    }
  });

  test.each([
    ['closed', 0],
    ['open', 6],
  ])('cost a long, thin spike none of its tip when that is %s', (_name, openingPx) => {
    const tips = [-1, 1].map((side) => ({ x: 380, y: 150 + (side * openingPx) / 2 }));
    const corners = [tips[0]!, { x: 20, y: 120 }, { x: 20, y: 180 }, tips[1]!];
    const sides = range(0, 3).map((n): Shape => ({ kind: 'line', from: corners[n]!, to: corners[n + 1]! }));
    const lines = inked(sides, PENCIL);
    const shown = over(lines, filled({ source: lines }, [{ x: 60, y: 150 }], { gapPx: 16 }));
    const alphas = range(30, 345).map((x) => colorAt(shown, { x, y: 150 })[3]);
    expect(new Set(alphas)).toEqual(new Set([255]));
    expect(colorAt(shown, { x: 386, y: 150 })).toEqual(CLEAR);
  });

  test('a region narrower than the setting can be filled, and holds at a smaller gap of its own', () => {
    const isWall = ({ x, y }: Point) => (x === 196 || x === 205) && !(x === 205 && y >= 100 && y < 103);
    const source = pictureOf((pixel) => (isWall(pixel) ? BLACK : CLEAR));
    const inside = filled({ source }, [MIDDLE], { gapPx: 16 });
    expect(coloursWhere(inside, ({ x }) => x > 196 && x < 205)).toEqual(only(RED));
    expect(coloursWhere(inside, ({ x }) => x < 196 || x > 206)).toEqual(only(CLEAR));
    expect(colorAt(filled({ source }, [RIGHT], { gapPx: 16 }), MIDDLE)).toEqual(CLEAR);
  });
});
