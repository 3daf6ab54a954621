import type { Transform } from '@pegbar/model';
import { transformPoint, unionOf, type Point, type Rect } from '@pegbar/render';
import { axesOf } from './spread.ts';

export interface Ellipse {
  readonly kind: 'circle' | 'ellipse';
  readonly centre: Point;
  readonly radiusX: number;
  readonly radiusY: number;
  /** Of the X radius, in radians. */
  readonly angle: number;
}

export type Shape =
  | { readonly kind: 'line'; readonly from: Point; readonly to: Point }
  | Ellipse
  | { readonly kind: 'polygon'; readonly corners: readonly Point[] };

/** Radii this near to each other differ only by rounding. */
const SAME_RADIUS_SHARE = 1e-6;

export function transformShape(shape: Shape, by: Transform): Shape {
  const move = (point: Point) => transformPoint(by, point);
  if (shape.kind === 'line') return { kind: 'line', from: move(shape.from), to: move(shape.to) };
  if (shape.kind === 'polygon') return { kind: 'polygon', corners: shape.corners.map(move) };

  // A shear leaves the two radii askew, but together they still spread as the new ellipse does.
  const turn = (radius: Point) => transformPoint([by[0], by[1], by[2], by[3], 0, 0], radius);
  const [u, v] = radiiOf(shape);
  const [p, q] = [turn(u), turn(v)];
  const { angle, along, across } = axesOf({
    xx: p.x * p.x + q.x * q.x,
    xy: p.x * p.y + q.x * q.y,
    yy: p.y * p.y + q.y * q.y,
  });
  const [centre, radiusX, radiusY] = [move(shape.centre), Math.sqrt(along), Math.sqrt(across)];
  return radiusX - radiusY <= SAME_RADIUS_SHARE * radiusX
    ? { kind: 'circle', centre, radiusX, radiusY: radiusX, angle: 0 }
    : { kind: 'ellipse', centre, radiusX, radiusY, angle };
}

/** Of the path itself, without a brush's width. A level line has no height. */
export function shapeBounds(shape: Shape): Rect {
  if (shape.kind === 'line') return boundsOfPoints([shape.from, shape.to]);
  if (shape.kind === 'polygon') return boundsOfPoints(shape.corners);
  const [u, v] = radiiOf(shape);
  const [reachX, reachY] = [Math.hypot(u.x, v.x), Math.hypot(u.y, v.y)];
  return { x: shape.centre.x - reachX, y: shape.centre.y - reachY, width: 2 * reachX, height: 2 * reachY };
}

/** From the centre to the ends of the two axes. */
export function radiiOf({ radiusX, radiusY, angle }: Ellipse): [Point, Point] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [
    { x: radiusX * cos, y: radiusX * sin },
    { x: -radiusY * sin, y: radiusY * cos },
  ];
}

export function boundsOfPoints(points: readonly Point[]): Rect {
  return points.map(({ x, y }) => ({ x, y, width: 0, height: 0 })).reduce(unionOf);
}
