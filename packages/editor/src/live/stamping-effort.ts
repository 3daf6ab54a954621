import { LIMITS, type Brush } from '@pegbar/model';
import { shapeSamples } from '@pegbar/paint';
import { distanceBetween, type Point } from '@pegbar/render';
import type { Snapped } from '../tools/shape-snap.ts';

// Effort is counted in pixels stamped, and errs on the high side. It is known before any stamping is done.

/** What one frame spends on other people's strokes: some milliseconds. */
export const EFFORT_A_FRAME = 2e7;
/** One step of a pen, or one shape, cannot be spread over frames. Past this, it shows only once it is saved. */
export const MOST_EFFORT_AT_ONCE = 5 * EFFORT_A_FRAME;

const EFFORT_OF_ANY_DAB = 1_000;
const WIDEST_TILT_GAIN = 3;
const LEAST_STEP_PX = 0.25;

/** For a pen that has moved this far, at whichever pressure and tilt costs the most. */
export function effortOfStep({ width, spacing, tilt, pressureSize }: Brush, lengthPx: number): number {
  const effortAt = (sizePx: number) =>
    (EFFORT_OF_ANY_DAB + sizePx ** 2) * (1 + lengthPx / Math.max(LEAST_STEP_PX, sizePx * spacing));
  const widestPx = Math.min(LIMITS.brushWidthPx, width * (1 + WIDEST_TILT_GAIN * tilt));
  return Math.max(effortAt(widestPx), effortAt(width * (1 - pressureSize)));
}

export function effortOfShape(brush: Brush, { shape, pressure }: Snapped): number {
  const path: readonly Point[] = shapeSamples(shape, pressure);
  const lengthPx = path.reduce((sum, point, i) => sum + distanceBetween(path[i - 1] ?? point, point), 0);
  return effortOfStep(brush, lengthPx);
}
