import type { Point } from '@pegbar/render';
import type { Shade } from './shade';

/** Lays out saturation and value. Points run from -1 to 1 across the field, with y downward. */
export interface FieldShape {
  /** A point outside the field gives the nearest colour on its edge. */
  hsvAt(point: Point): Shade['hsv'];
  pointOf(hsv: Shade['hsv']): Point;
}

const within = (value: number) => Math.max(-1, Math.min(value, 1));

export const SQUARE: FieldShape = {
  hsvAt: ({ x, y }) => ({ s: (1 + within(x)) / 2, v: (1 - within(y)) / 2 }),
  pointOf: ({ s, v }) => ({ x: 2 * s - 1, y: 1 - 2 * v }),
};

/** One coordinate of a point of the disc, taken back to the square. */
function unrounded(along: number, across: number): number {
  const root = (sign: number) =>
    Math.sqrt(Math.max(0, 2 + along ** 2 - across ** 2 + sign * 2 * Math.SQRT2 * along));
  return (root(1) - root(-1)) / 2;
}

/** The whole square, with its corners drawn in to the circle (the elliptical grid mapping). */
export const DISC: FieldShape = {
  hsvAt(point) {
    const reach = Math.max(1, Math.hypot(point.x, point.y));
    const [x, y] = [point.x / reach, point.y / reach];
    return SQUARE.hsvAt({ x: unrounded(x, y), y: unrounded(y, x) });
  },
  pointOf(hsv) {
    const { x, y } = SQUARE.pointOf(hsv);
    return { x: x * Math.sqrt(1 - y ** 2 / 2), y: y * Math.sqrt(1 - x ** 2 / 2) };
  },
};

/** Red is at the top of the ring, and hues run clockwise. */
export function hueAt({ x, y }: Point): number {
  return 180 - (Math.atan2(x, y) * 180) / Math.PI;
}

export function pointOfHue(hue: number): Point {
  const angle = (hue * Math.PI) / 180;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}
