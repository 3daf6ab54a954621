import { unionOf, type Pixels, type Rect } from '@pegbar/render';
import { differenceOf, progressOf, rgbaOf, shifted, type Rgba } from './rgba.ts';

/** Levels by which a pixel may differ and still be the colour: rounding, and little more. */
const TOLERANCE_LEVELS = 8;
/** A pixel this near the way from the colour to a neighbour's is a mix of the two. */
const MIX_LEVELS = 12;

/**
 * Gives every pixel of one solid colour another, in place, and keeps its alpha. Where the colour mixes into a line
 * or another colour, only its share changes, so no fringe is left. Returns what changed.
 */
export function recolor(picture: Pixels, from: Rgba, to: Rgba): Rect | undefined {
  const { width, height } = picture;
  const pixels = rgbaOf(picture);
  const before = pixels.slice();
  const matches = new Uint8Array(pixels.length);
  let changed: Rect | undefined;

  // Drawings are mostly runs of one colour, so each run is judged once.
  for (let y = 0; y < height; y++) {
    for (let at = y * width, end = at + width; at < end;) {
      const [start, pixel] = [at, before[at]!];
      while (++at < end && before[at] === pixel);
      const cover = (pixel >>> 24) / 255;
      if (
        cover === 0 ||
        differenceOf(pixel, shifted(0, cover, 0, from)) > Math.max(1, TOLERANCE_LEVELS * cover)
      )
        continue;
      pixels.fill(shifted(pixel, cover, from, to), start, at);
      matches.fill(1, start, at);
      changed = unionOf(changed, { x: start - y * width, y, width: at - start, height: 1 });
    }
  }
  if (!changed) return undefined;

  const left = Math.max(0, changed.x - 1);
  const top = Math.max(0, changed.y - 1);
  const right = Math.min(width, changed.x + changed.width + 1);
  const bottom = Math.min(height, changed.y + changed.height + 1);
  for (let y = top; y < bottom; y++) {
    for (let x = left, at = y * width + x; x < right; x++, at++) {
      if (matches[at] === 1 || before[at] === 0) continue;
      const touchesColor =
        (x > 0 && matches[at - 1]) ||
        (x < width - 1 && matches[at + 1]) ||
        matches[at - width] ||
        matches[at + width];
      if (touchesColor)
        pixels[at] = shifted(before[at]!, shareAt({ width, height }, before, x, y, from), from, to);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** How much of a pixel is `color`, taking the rest to be the nearby pixel that is furthest along from it. */
function shareAt(
  { width, height }: Omit<Pixels, 'data'>,
  pixels: Int32Array,
  x: number,
  y: number,
  color: Rgba,
): number {
  const pixel = pixels[y * width + x]!;
  let share = 0;
  for (let row = Math.max(0, y - 2); row <= Math.min(height - 1, y + 2); row++) {
    for (let column = Math.max(0, x - 2); column <= Math.min(width - 1, x + 2); column++) {
      const other = pixels[row * width + column]!;
      if (other === pixel || other === color) continue;
      const along = progressOf(pixel, other, color);
      const isMix =
        along > share && along < 1 && differenceOf(pixel, shifted(other, along, other, color)) <= MIX_LEVELS;
      if (isMix) share = along;
    }
  }
  return share;
}
