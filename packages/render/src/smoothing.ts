import type { Transform } from '@pegbar/model';
import type { Rect, Size } from './geometry.ts';

/** The least that a transform enlarges any length, to within a factor of √2. */
function leastScaleOf([a, b, c, d]: Transform): number {
  return Math.abs(a * d - b * c) / Math.max(Math.hypot(a, b), Math.hypot(c, d));
}

/** A bitmap's rectangle with room for smoothing, which spreads its edge. None if it is squashed flat. */
export function smoothedRect({ width, height }: Size, toScreen: Transform): Rect | undefined {
  const scale = leastScaleOf(toScreen);
  if (!(scale > 0)) return undefined;
  // Enlarging spreads an edge by half of the bitmap's pixel, and reducing by about one of the screen's.
  const margin = Math.ceil(Math.max(1, 2 / scale));
  return { x: -margin, y: -margin, width: width + 2 * margin, height: height + 2 * margin };
}
