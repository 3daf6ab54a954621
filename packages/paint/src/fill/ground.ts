import type { Pixels } from '@pegbar/render';
import type { Region } from './region-finder.ts';
import { darknessOf, differenceOf, progressOf, rgbaOf, shifted, type Rgba } from './rgba.ts';

/** How far from a soft pixel the line's own colour is looked for. */
const LINE_SEARCH_PX = 2;
/** A blend of two colours may be off by this much, from rounding. */
const BLEND_ERROR_LEVELS = 6;
/** With less of the ground than this, a pixel counts as solid line. */
export const LEAST_SHARE = 0.04;

/** The colour that a picture has where it was touched, and how much of that shows through the lines around. */
export class Ground {
  readonly color: Rgba;
  readonly isClear: boolean;

  private readonly pixels: Int32Array;
  private readonly width: number;
  private readonly toleranceLevels: number;

  constructor(picture: Pixels, touched: number, toleranceLevels: number) {
    this.pixels = rgbaOf(picture);
    this.width = picture.width;
    this.toleranceLevels = toleranceLevels;
    this.isClear = this.pixels[touched]! >>> 24 <= toleranceLevels;
    this.color = this.isClear ? 0 : this.pixels[touched]!;
  }

  /** The ground's share, from 0 to 1, of each pixel of the rim and then of the growth. */
  sharesAround({ rim, growth }: Region): number[] {
    const { pixels, width } = this;
    if (this.isClear) return rim.concat(growth).map((at) => 1 - (pixels[at]! >>> 24) / 255);

    const darkest = this.darkestOf(growth);
    const shares = new Map<number, number>();
    for (const at of rim) shares.set(at, this.shareOfBlend(at, darkest) ?? 1);
    const around = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
    const isReached = (at: number) => around.some((step) => (shares.get(at + step) ?? 0) > LEAST_SHARE);
    for (const at of growth) {
      const isLike = this.isLike(pixels[at]!);
      // A darker shade of the ground is no blend if it lies flat, or past the solid middle of a line.
      const mayBeBlend = isLike || (!this.isFlat(at) && isReached(at));
      shares.set(at, mayBeBlend ? (this.shareOfBlend(at, darkest) ?? Number(isLike)) : 0);
    }
    return [...shares.values()];
  }

  /** The pixel as it would be had the ground been `paint`. */
  repainted(at: number, share: number, paint: Rgba): Rgba {
    return shifted(this.pixels[at]!, share, this.color, paint);
  }

  /** The best guess at the colour of a line that is nowhere solid, as a pencil's is. */
  private darkestOf(edge: readonly number[]): Rgba {
    let darkest = this.color;
    for (const at of edge) {
      const pixel = this.pixels[at]!;
      if (pixel !== darkest && darknessOf(pixel) > darknessOf(darkest)) darkest = pixel;
    }
    return darkest;
  }

  private isFlat(at: number): boolean {
    const { pixels, width } = this;
    const pixel = pixels[at];
    return (
      (pixels[at - 1] === pixel || pixels[at + 1] === pixel) &&
      (pixels[at - width] === pixel || pixels[at + width] === pixel)
    );
  }

  private isLike(pixel: Rgba): boolean {
    return differenceOf(pixel, this.color) <= this.toleranceLevels;
  }

  /** Undefined unless the pixel is the ground blended with nothing, with `likelyLine` or with a colour nearby. */
  private shareOfBlend(at: number, likelyLine: Rgba): number | undefined {
    const { pixels, color, width } = this;
    const pixel = pixels[at]!;
    if (pixel === color) return 1;
    let least: number | undefined;
    let tried = pixel;
    const tryLine = (line: Rgba) => {
      if (line === tried || line === pixel || this.isLike(line)) return;
      tried = line;
      const progress = progressOf(pixel, color, line);
      if (progress < 0 || progress >= (least ?? 1)) return;
      if (differenceOf(pixel, shifted(color, progress, color, line)) <= BLEND_ERROR_LEVELS) least = progress;
    };
    if (pixel >>> 24 < color >>> 24) tryLine(0);
    tryLine(likelyLine);
    const x = at % width;
    const [left, right] = [Math.min(x, LINE_SEARCH_PX), Math.min(width - 1 - x, LINE_SEARCH_PX)];
    for (let row = at - LINE_SEARCH_PX * width; row <= at + LINE_SEARCH_PX * width; row += width) {
      if (row < 0 || row >= pixels.length) continue;
      for (let near = row - left; near <= row + right; near++) tryLine(pixels[near]!);
    }
    return least === undefined ? undefined : 1 - least;
  }
}
