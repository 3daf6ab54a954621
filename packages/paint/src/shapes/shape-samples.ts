import type { Point } from '@pegbar/render';
import type { StrokeSample } from '../stroke/sample.ts';
import { pointBetween } from './path.ts';
import { radiiOf, type Ellipse, type Shape } from './shape.ts';

/** The furthest that an ellipse's chords lie from it. */
const FLATNESS_PX = 0.02;
const LEAST_CHORDS = 24;

/** The shape's outline for the stroke engine. The brush's smoothing must be 0, or it would cut the corners. */
export function shapeSamples(shape: Shape, pressure: number): StrokeSample[] {
  return outlineOf(shape).map(({ x, y }, n) => ({ x, y, pressure, tiltX: 0, tiltY: 0, timeMs: n }));
}

function outlineOf(shape: Shape): Point[] {
  if (shape.kind === 'line') return [shape.from, shape.to];
  if (shape.kind !== 'polygon') return ellipseOutline(shape);
  // Within a side the two ends of the stroke add up to an even line, whichever way the tip is turned.
  const start = pointBetween(shape.corners.at(-1)!, shape.corners[0]!, 0.5);
  // The engine curves through samples, but not through one where the pen rests.
  return [start, ...shape.corners.flatMap((corner) => [corner, corner]), start];
}

function ellipseOutline(ellipse: Ellipse): Point[] {
  const [u, v] = radiiOf(ellipse);
  const longestPx = Math.max(ellipse.radiusX, ellipse.radiusY);
  const chords = Math.max(LEAST_CHORDS, Math.ceil(Math.PI * Math.sqrt(longestPx / (2 * FLATNESS_PX))));
  return Array.from({ length: chords + 1 }, (_, n) => {
    const turn = (2 * Math.PI * (n % chords)) / chords;
    const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
    return { x: ellipse.centre.x + v.x * cos + u.x * sin, y: ellipse.centre.y + v.y * cos + u.y * sin };
  });
}
