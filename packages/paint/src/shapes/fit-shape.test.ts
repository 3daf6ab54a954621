import type { Transform } from '@pegbar/model';
import { Random } from '@pegbar/model/testing';
import { cornersOf, distanceBetween, transformPoint, type Point } from '@pegbar/render';
import { describe, expect, test } from 'vitest';
import { fitShape } from './fit-shape.ts';
import { drawLoop, drawPath, ringOf } from './testing/hand.ts';

const CENTRE = { x: 640, y: 360 };

/** Ten hands at each of three sizes, each with the outline turned another way. */
function attempts(outline: readonly Point[]) {
  return [24, 100, 400].flatMap((radiusPx) =>
    Array.from({ length: 10 }, (_, n) => {
      const random = new Random(1000 * radiusPx + n);
      const angle = Math.PI * random.fraction();
      const [cos, sin] = [radiusPx * Math.cos(angle), radiusPx * Math.sin(angle)];
      const place: Transform = [cos, sin, -sin, cos, CENTRE.x, CENTRE.y];
      return { random, radiusPx, angle, meant: outline.map((point) => transformPoint(place, point)) };
    }),
  );
}

describe('a closed stroke', () => {
  test.each<[string, Point[]]>([
    ['triangle', ringOf(3, 1)],
    ['thin triangle', ringOf(3, 1, 0.4)],
    ['square', ringOf(4, 1)],
    ['rectangle', cornersOf({ x: -0.9, y: -0.5, width: 1.8, height: 1 })],
    ['thin rectangle', cornersOf({ x: -1, y: -0.2, width: 2, height: 0.4 })],
    ['pentagon', ringOf(5, 1)],
    ['hexagon', ringOf(6, 1)],
    ['star', ringOf(10, 1, 1, 0.45)],
    ['star that crosses itself', [0, 2, 4, 1, 3].map((n) => ringOf(5, 1)[n]!)],
  ])('round a %s gets its corners', (_name, outline) => {
    for (const { random, radiusPx, meant } of attempts(outline)) {
      const shape = fitShape(drawLoop(random, meant, radiusPx));
      const corners = shape?.kind === 'polygon' ? shape.corners : [];
      expect(corners).toHaveLength(meant.length);
      for (const corner of meant) {
        const missPx = Math.min(...corners.map((found) => distanceBetween(found, corner)));
        expect(missPx).toBeLessThan(0.25 * radiusPx);
      }
    }
  });

  test.each([
    ['circle', 1],
    ['circle', 0.97],
    ['ellipse', 0.8],
    ['ellipse', 0.5],
    ['ellipse', 0.25],
  ])('snaps to the kind “%s” when its aspect is %f', (kind, aspect) => {
    for (const { random, radiusPx, angle, meant } of attempts(ringOf(90, 1, aspect))) {
      const shape = fitShape(drawLoop(random, meant, radiusPx));
      expect(shape?.kind).toBe(kind);
      if (!shape || !('centre' in shape)) continue;
      expect(distanceBetween(shape.centre, CENTRE)).toBeLessThan(0.1 * radiusPx);
      expect(Math.abs(shape.radiusX / radiusPx - 1)).toBeLessThan(0.08);
      expect(Math.abs(shape.radiusY / radiusPx - aspect)).toBeLessThan(0.08);
      expect(shape.radiusY === shape.radiusX).toBe(kind === 'circle');
      const tiltError = kind === 'circle' ? shape.angle : Math.sin(shape.angle - angle);
      expect(Math.abs(tiltError)).toBeLessThan(0.25);
    }
  });

  test('is a circle only while its aspect is within 10 %', () => {
    const kindAt = (radiusY: number) => fitShape([...ringOf(90, 100, radiusY), { x: 100, y: 0 }])?.kind;
    expect([kindAt(91), kindAt(89)]).toEqual(['circle', 'ellipse']);
  });
});

describe('an open stroke', () => {
  test('that is nearly straight becomes a line between its ends', () => {
    for (const { random, radiusPx, meant } of attempts(ringOf(2, 1))) {
      const stroke = drawPath(random, meant, radiusPx);
      expect(fitShape(stroke)).toEqual({ kind: 'line', from: stroke[0], to: stroke.at(-1) });
    }
  });

  test.each<[string, Point[]]>([
    ['a quarter of a circle', ringOf(80, 1).slice(0, 21)],
    ['a C', ringOf(80, 1).slice(0, 61)],
    ['three sides of a square', ringOf(4, 1)],
    ['a line scrubbed over', [-1, 1, -1, 1].map((x) => ({ x, y: 0 }))],
  ])('is left alone when it is %s', (_name, path) => {
    for (const { random, radiusPx, meant } of attempts(path)) {
      expect(fitShape(drawPath(random, meant, radiusPx))).toBeUndefined();
    }
  });
});

test('nothing, a dot and a speck have no shape', () => {
  for (const points of [[], [CENTRE], [CENTRE, CENTRE], ringOf(20, 2)]) {
    expect(fitShape(points)).toBeUndefined();
  }
});
