import { expect, test } from 'vitest';
import { cameraAt, placementAt, poseAt } from './placement.ts';
import { IDENTITY } from './picture.ts';
import { keysSchema } from './records/motion.ts';

const SIZE = { width: 200, height: 100 };
const keys = (...fields: object[]) => keysSchema.parse(fields);
const at = ({ transform: [a, b, c, d, e, f] }: ReturnType<typeof placementAt>, x: number, y: number) => [
  a * x + c * y + e,
  b * x + d * y + f,
];

test.each([
  ['hold', [0, 0, 0, 0, 64]],
  ['linear', [0, 16, 32, 48, 64]],
  ['eased', [0, 10, 32, 54, 64]],
  ['easeIn', [0, 4, 16, 36, 64]],
  ['easeOut', [0, 28, 48, 60, 64]],
])('%s leads to the next key, and the end keys stand for all beyond them', (easing, xs) => {
  const track = keys({ frame: 3, easing }, { frame: 7, x: 64, easing: 'eased' });
  expect([1, 3, 4, 5, 6, 7, 900].map((frame) => poseAt(track, frame).x)).toEqual([0, ...xs, 64]);
});

test('without keys nothing is moved, whatever its parallax and pivot', () => {
  const placement = placementAt({}, { parallax: 0.5, pivot: { x: 9, y: 9 } }, 5, SIZE);
  expect(placement).toEqual({ transform: IDENTITY, opacity: 1 });
});

test('a sequence scales and turns clockwise about its pivot, and is then offset', () => {
  const sequence = {
    keys: keys({ frame: 1, x: 5, scale: 2, rotation: 90, opacity: 0.5 }),
    pivot: { x: -50, y: 0 },
  };
  const placement = placementAt({}, sequence, 1, SIZE);
  expect([at(placement, 50, 50), at(placement, 60, 50), placement.opacity]).toEqual([
    [55, 50],
    [55, 70],
    0.5,
  ]);
});

test('the camera puts what it aims at in the middle, zooms in, and turns the picture the other way', () => {
  const camera = cameraAt(
    { camera: keys({ frame: 1, x: 30, scale: 2, rotation: 90, opacity: 0.25 }) },
    1,
    SIZE,
  );
  expect([at(camera, 130, 50), at(camera, 140, 50), camera.opacity]).toEqual([[100, 50], [100, 30], 0.25]);
});

test('parallax takes a share of the pan and the zoom, and at 0 pins a sequence to the frame', () => {
  const panned = (parallax: number) =>
    placementAt({ camera: keys({ frame: 1, x: 40 }) }, { parallax }, 1, SIZE);
  expect([0.25, 1, 2].map((parallax) => panned(parallax).transform[4])).toEqual([-10, -40, -80]);
  expect(placementAt({ camera: keys({ frame: 1, scale: 4 }) }, { parallax: 0.5 }, 1, SIZE).transform[0]).toBe(
    2,
  );
  const wild = keys({ frame: 1, x: 40, scale: 4, rotation: 30 });
  expect(placementAt({ camera: wild }, { parallax: 0 }, 1, SIZE).transform).toEqual(IDENTITY);
});

test('a pan by whole pixels lands on them exactly, and a slow one between them', () => {
  const xs = (x: number) => {
    const camera = keys({ frame: 1 }, { frame: 25, x });
    return Array.from({ length: 25 }, (_, i) => 0 - cameraAt({ camera }, i + 1, SIZE).transform[4]);
  };
  expect(xs(24 * 7)).toEqual(Array.from({ length: 25 }, (_, i) => 7 * i));
  expect(xs(3)).toEqual(Array.from({ length: 25 }, (_, i) => i / 8));
});

test('parallax zooms no further than a key can, so that nothing shrinks to a point', () => {
  const scaleAt = (scale: number) => {
    const track = keys({ frame: 1, scale });
    return placementAt({ camera: track }, { keys: track, parallax: 4 }, 1, SIZE).transform[0];
  };
  expect([scaleAt(0.01), scaleAt(100)]).toEqual([0.0001, 10_000]);
});
