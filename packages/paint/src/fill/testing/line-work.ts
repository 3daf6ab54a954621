import type { Brush } from '@pegbar/model';
import type { Pixels, Point } from '@pegbar/render';
import { brushWith } from '../../built-in-brushes.ts';
import { shapeSamples } from '../../shapes/shape-samples.ts';
import type { Shape } from '../../shapes/shape.ts';
import { AREA, newEngine, range, Sheet, strokeOf } from '../../testing/strokes.ts';
import { Fill, type FillPictures, type FillStyle } from '../fill.ts';

export const RED = [255, 0, 0, 255];
export const CLEAR = [0, 0, 0, 0];
export const MIDDLE = { x: 200, y: 150 };
export const EVERY_PIXEL = range(0, AREA.width * AREA.height).map((n) => ({
  x: n % AREA.width,
  y: Math.floor(n / AREA.width),
}));

export function ring(radius: number): Shape {
  return { kind: 'circle', centre: MIDDLE, radiusX: radius, radiusY: radius, angle: 0 };
}

/** Black lines, from the real engine. */
export function inked(shapes: readonly Shape[], brush: Brush = brushWith({ width: 6 })): Pixels {
  const engine = newEngine();
  const strokes = shapes.map((shape) =>
    strokeOf({ ...brush, smoothing: 0 }, shapeSamples(shape, 1), { engine }),
  );
  const { data } = new Sheet((canvas) => strokes.forEach((stroke) => stroke.drawSparsely(canvas)));
  return { width: AREA.width, height: AREA.height, data: new Uint8Array(data) };
}

export function pictureOf(colorAt: (pixel: Point) => readonly number[] = () => CLEAR): Pixels {
  const data = new Uint8Array(4 * EVERY_PIXEL.length);
  EVERY_PIXEL.forEach((pixel, n) => data.set(colorAt(pixel), 4 * n));
  return { width: AREA.width, height: AREA.height, data };
}

export function colorAt({ data }: Pixels, { x, y }: Point): number[] {
  const at = 4 * (y * AREA.width + x);
  return [data[at]!, data[at + 1]!, data[at + 2]!, data[at + 3]!];
}

/** By the source-over formula. */
export function over(top: Pixels, bottom: Pixels): Pixels {
  const data = top.data.map((level, n) => Math.round(level + bottom.data[n]! * (1 - top.data[n | 3]! / 255)));
  return { ...top, data };
}

export function largestDifference(a: Pixels, b: Pixels): number {
  return a.data.reduce((most, level, n) => Math.max(most, Math.abs(level - b.data[n]!)), 0);
}

/** The layer after a drag through some points. Unless told otherwise it is empty, and the colour is red. */
export function filled(
  pictures: Pick<FillPictures, 'source'> & Partial<FillPictures>,
  points: readonly Point[] = [MIDDLE],
  { hex = '#FF0000', ...style }: Partial<FillStyle> & { hex?: string } = {},
): Pixels {
  const usual = { tolerance: 0.1, gapPx: 8, growthPx: 8, isAlphaLocked: false, isBlended: false };
  const layer = pictures.layer ?? { ...pictures.source, data: new Uint8Array(pictures.source.data.length) };
  const fill = new Fill({ ...pictures, layer }, { ...usual, color: { hex, alpha: 1 }, ...style });
  for (const point of points) fill.add(point);
  return fill.pixelsIn({ ...layer, x: 0, y: 0 });
}
