import type { Transform } from '@pegbar/model';
import { transformPoint } from '@pegbar/render';
import { expect, test } from 'vitest';
import { brushWith } from '../built-in-brushes.ts';
import { AREA, painted, range, spreadOf } from '../testing/strokes.ts';
import { distanceToEllipse } from './fit-ellipse.ts';
import { distanceToPolygon } from './path.ts';
import { shapeSamples } from './shape-samples.ts';
import { boundsOfPoints, shapeBounds, transformShape, type Ellipse, type Shape } from './shape.ts';
import { ringOf } from './testing/hand.ts';

const CIRCLE: Ellipse = { kind: 'circle', centre: { x: 200, y: 150 }, radiusX: 100, radiusY: 100, angle: 0 };
const ELLIPSE: Ellipse = { ...CIRCLE, kind: 'ellipse', radiusY: 40, angle: 0.5 };
const HEXAGON = ringOf(6, 120).map(({ x, y }) => ({ x: x + 200, y: y + 150 }));

test('a sheared and flipped ellipse passes through the moved points of the old one', () => {
  const by: Transform = [-1.5, 0.3, 0.8, 0.9, 20, -7];
  const moved = transformShape(ELLIPSE, by) as Ellipse;
  for (const point of shapeSamples(ELLIPSE, 1)) {
    expect(distanceToEllipse(transformPoint(by, point), moved)).toBeCloseTo(0, 6);
  }
});

test('a circle stays one when turned and enlarged, and becomes an ellipse when stretched', () => {
  expect(transformShape(CIRCLE, [3, 4, -4, 3, 0, 0])).toMatchObject({ kind: 'circle', radiusY: 500 });
  expect(transformShape(CIRCLE, [2, 0, 0, 1, 0, 0])).toMatchObject({ kind: 'ellipse', radiusX: 200 });
});

test.each<Shape>([
  ELLIPSE,
  { kind: 'polygon', corners: HEXAGON },
  { kind: 'line', from: { x: 90, y: 5 }, to: { x: 10, y: 30 } },
])('the bounds of a moved $kind are tight round its outline', (shape) => {
  const by: Transform = [0.8, 0.6, -0.6, 0.8, 5, 5];
  const tight = boundsOfPoints(shapeSamples(shape, 1).map((point) => transformPoint(by, point)));
  const bounds = shapeBounds(transformShape(shape, by));
  for (const key of ['x', 'y', 'width', 'height'] as const) expect(bounds[key]).toBeCloseTo(tight[key], 1);
});

test.each<[Shape, (x: number, y: number) => number]>([
  [{ kind: 'polygon', corners: HEXAGON }, (x, y) => distanceToPolygon({ x, y }, HEXAGON)],
  [ELLIPSE, (x, y) => distanceToEllipse({ x, y }, ELLIPSE)],
])('the engine inks all of the outline, corners too, and nothing beside it', (shape, distanceAt) => {
  const sheet = painted(brushWith({ width: 4 }), shapeSamples(shape, 1));
  const wrong = range(0, AREA.width * AREA.height).filter((n) => {
    const [x, y] = [n % AREA.width, Math.floor(n / AREA.width)];
    const [distancePx, alpha] = [distanceAt(x + 0.5, y + 0.5), sheet.alpha(x, y)];
    return distancePx < 1.2 ? alpha < 240 : distancePx > 3 && alpha > 0;
  });
  expect(wrong).toEqual([]);
});

test('a thin wash shows no seam or blob where the outline closes', () => {
  const brush = brushWith({ width: 20, flow: 0.1 });
  const samples = shapeSamples(CIRCLE, 1);
  const sheet = painted(brush, samples);
  const alphas = samples.map(({ x, y }) => sheet.alpha(Math.floor(x), Math.floor(y)));
  expect(Math.min(...alphas)).toBeGreaterThan(200);
  expect(spreadOf(alphas)).toBeLessThan(10);
});
