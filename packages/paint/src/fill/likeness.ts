import type { Pixels, Point } from '@pegbar/render';
import type { BitGrid, Mask } from './bit-grid.ts';
import { differenceOf, rgbaOf, type Rgba } from './rgba.ts';

/** Which pixels of a picture are near enough to one colour. Each is looked at once, when first asked for. */
export class Likeness {
  private readonly pixels: Int32Array;
  private readonly width: number;
  private readonly color: Rgba;
  private readonly toleranceLevels: number;
  private readonly wordsAcross: number;
  private readonly words: Int32Array;
  private readonly isKnown: Uint8Array;

  constructor(picture: Pixels, like: Point, toleranceLevels: number) {
    this.pixels = rgbaOf(picture);
    this.width = picture.width;
    this.color = this.pixels[like.y * picture.width + like.x]!;
    this.toleranceLevels = toleranceLevels;
    this.wordsAcross = Math.ceil(picture.width / 32);
    this.words = new Int32Array(this.wordsAcross * picture.height);
    this.isKnown = new Uint8Array(this.words.length);
  }

  has({ x, y }: Point): boolean {
    return differenceOf(this.pixels[y * this.width + x]!, this.color) <= this.toleranceLevels;
  }

  /** The grid must end at a whole word, or at the picture's edge. */
  maskOn(grid: BitGrid): Mask {
    const { words, isKnown } = this;
    const { x: left, y: top, width, height } = grid.rect;
    const mask = grid.newMask();
    for (let y = top; y < top + height; y++) {
      let to = grid.wordAt(left, y);
      for (let x = left, from = y * this.wordsAcross + (x >> 5); x < left + width; x += 32, from++) {
        if (isKnown[from] === 0) words[from] = this.compare(x, y);
        isKnown[from] = 1;
        mask[to++] = words[from]!;
      }
    }
    return mask;
  }

  private compare(x: number, y: number): number {
    const { pixels, color, toleranceLevels, width } = this;
    const start = y * width + x;
    const count = Math.min(32, width - x);
    let bits = -1 >>> (32 - count);
    // Drawings are mostly runs of one colour, so nearly every pixel costs one comparison.
    for (let at = start, end = start + count, unlike = color; at < end; at++) {
      const pixel = pixels[at]!;
      if (pixel === color) continue;
      if (pixel !== unlike && differenceOf(pixel, color) <= toleranceLevels) continue;
      unlike = pixel;
      bits &= ~(1 << (at - start));
    }
    return bits;
  }
}
