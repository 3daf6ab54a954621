import type { Point } from '@pegbar/render';
import { pairsAround } from './path.ts';
import type { Ellipse } from './shape.ts';
import { axesOf } from './spread.ts';

/** The ellipse that spreads as the area inside the loop does. Wobble mostly cancels out of an area. */
export function fitEllipse(loop: readonly Point[]): Ellipse | undefined {
  let [area, sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0, 0];
  // Each step of the loop makes a triangle with the origin, and their signed moments add up to the whole.
  for (const [p, q] of pairsAround(loop)) {
    const triangle = (p.x * q.y - q.x * p.y) / 2;
    area += triangle;
    sumX += (triangle * (p.x + q.x)) / 3;
    sumY += (triangle * (p.y + q.y)) / 3;
    xx += (triangle * (p.x * p.x + p.x * q.x + q.x * q.x)) / 6;
    xy += (triangle * (2 * p.x * p.y + p.x * q.y + q.x * p.y + 2 * q.x * q.y)) / 12;
    yy += (triangle * (p.y * p.y + p.y * q.y + q.y * q.y)) / 6;
  }
  const [x, y] = [sumX / area, sumY / area];
  const { angle, along, across } = axesOf({
    xx: xx / area - x * x,
    xy: xy / area - x * y,
    yy: yy / area - y * y,
  });
  if (!(across > 0)) return undefined;
  const [radiusX, radiusY] = [2 * Math.sqrt(along), 2 * Math.sqrt(across)];
  return { kind: 'ellipse', centre: { x, y }, radiusX, radiusY, angle };
}

/** Close to the true distance for a point near the outline, which is where it matters. */
export function distanceToEllipse(point: Point, { centre, radiusX, radiusY, angle }: Ellipse): number {
  const [dx, dy] = [point.x - centre.x, point.y - centre.y];
  const u = (dx * Math.cos(angle) + dy * Math.sin(angle)) / radiusX;
  const v = (dy * Math.cos(angle) - dx * Math.sin(angle)) / radiusY;
  const radii = Math.hypot(u, v);
  return radii === 0 ? radiusY : (Math.abs(radii - 1) * radii) / Math.hypot(u / radiusX, v / radiusY);
}
