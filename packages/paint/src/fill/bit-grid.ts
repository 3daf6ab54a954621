import type { Point, Rect } from '@pegbar/render';

/** One bit for each pixel of a grid, with the leftmost of a word's 32 in its lowest bit. */
export type Mask = Int32Array;

/**
 * The layout of masks over a rectangle whose left edge is a multiple of 32. Working a word at a time is what
 * makes a fill quick without a JIT. A border of words that stay empty saves every check for the edge.
 */
export class BitGrid {
  readonly rect: Rect;
  /** From a word to the one below it. */
  readonly stride: number;

  constructor(rect: Rect) {
    this.rect = rect;
    this.stride = Math.ceil(rect.width / 32) + 1;
  }

  newMask(): Mask {
    return new Int32Array(this.stride * (this.rect.height + 2) + 1);
  }

  wordAt(x: number, y: number): number {
    return (y - this.rect.y + 1) * this.stride + ((x - this.rect.x) >> 5) + 1;
  }

  /** A word's leftmost pixel. */
  startOf(word: number): Point {
    const { rect, stride } = this;
    return { x: rect.x + 32 * ((word % stride) - 1), y: rect.y + Math.floor(word / stride) - 1 };
  }

  /** Also right for a pixel just outside the rectangle. */
  has(mask: Mask, x: number, y: number): boolean {
    return (mask[this.wordAt(x, y)]! & (1 << x)) !== 0;
  }

  maskOf({ x, y }: Point): Mask {
    const mask = this.newMask();
    mask[this.wordAt(x, y)] = 1 << x;
    return mask;
  }

  /** Every pixel of the rectangle. */
  fullMask(): Mask {
    const { x, y, width, height } = this.rect;
    const mask = this.newMask();
    for (let row = y; row < y + height; row++) {
      const last = this.wordAt(x + width - 1, row);
      mask.fill(-1, this.wordAt(x, row), last);
      mask[last] = -1 >>> (-width & 31);
    }
    return mask;
  }

  /** Of a mask that is not empty, with its sides rounded out to whole words. */
  boundsOf(mask: Mask): Rect {
    const { rect, stride } = this;
    let [first, last, left, right] = [0, 0, stride, 0];
    for (let word = 0, count = mask.length; word < count; word++) {
      if (mask[word] === 0) continue;
      const column = word % stride;
      if (column < left) left = column;
      if (column > right) right = column;
      first ||= word;
      last = word;
    }
    const [x, y] = [rect.x + 32 * (left - 1), this.startOf(first).y];
    const width = rect.x + Math.min(32 * right, rect.width) - x;
    return { x, y, width, height: this.startOf(last).y - y + 1 };
  }

  /** Keeps the pixels whose four neighbours are all set, or with `diagonals` all eight. */
  eroded(mask: Mask, diagonals: boolean): Mask {
    const { stride } = this;
    const eroded = this.newMask();
    // Each word is read once, as `right`, and handed leftwards.
    let [left, middle, column] = [0, 0, 0];
    for (let word = stride, end = mask.length - stride - 1; word < end; word++) {
      const bits = mask[word + 1]!;
      const nextColumn = bits & mask[word + 1 - stride]! & mask[word + 1 + stride]!;
      const right = diagonals ? nextColumn : bits;
      eroded[word] = column & ((middle << 1) | (left >>> 31)) & ((middle >>> 1) | (right << 31));
      left = middle;
      middle = right;
      column = nextColumn;
    }
    return eroded;
  }
}

export function without(mask: Mask, taken: Mask, alsoTaken = taken): Mask {
  const rest = new Int32Array(mask.length);
  for (let word = 0, count = mask.length; word < count; word++) {
    rest[word] = mask[word]! & ~(taken[word]! | alsoTaken[word]!);
  }
  return rest;
}

/** The place of the lowest set bit. */
export function lowestBit(bits: number): number {
  return 31 - Math.clz32(bits & -bits);
}
