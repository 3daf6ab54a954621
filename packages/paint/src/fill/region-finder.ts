import { intersectionOf, widened, rectOfSize, type Pixels, type Point, type Rect } from '@pegbar/render';
import { BitGrid, lowestBit, without, type Mask } from './bit-grid.ts';
import { contoursOf, hillBelow, hilltopOf } from './close-gaps.ts';
import { Likeness } from './likeness.ts';
import { windowAround, windowToFit } from './search-window.ts';
import { flood, race } from './spread.ts';

export interface FillRules {
  /** How far a colour may be from the one that was touched, from 0 to 1. */
  readonly tolerance: number;
  /** The widest gap in a line that still holds the fill. */
  readonly gapPx: number;
  /** How far the fill goes on under a line. It never passes the line's middle. */
  readonly growthPx: number;
}

/** Pixels are numbered row by row through the picture. */
export interface Region {
  readonly bounds: Rect;
  /** The first pixel of each run and the one after its last, for all but the rim. */
  readonly runs: readonly number[];
  /** The region's outermost pixels, which may hold a trace of the line. */
  readonly rim: readonly number[];
  /** The pixels under the line, nearest first. */
  readonly growth: readonly number[];
}

/** Open ground this high is another region. Anything narrower that is shut in is grain within the line. */
const NEIGHBOUR_HEIGHT = 2;

export function toleranceLevelsOf({ tolerance }: FillRules): number {
  return Math.round(255 * tolerance);
}

/** Finds the regions of a picture that have the colour of the pixel `like`. It uses no Skia. */
export class RegionFinder {
  private readonly whole: Rect;
  private readonly rules: FillRules;
  private readonly likeness: Likeness;

  constructor(picture: Pixels, like: Point, rules: FillRules) {
    this.whole = rectOfSize(picture);
    this.rules = rules;
    this.likeness = new Likeness(picture, like, toleranceLevelsOf(rules));
  }

  /** Undefined where the pixel has another colour, as on a line. */
  regionAt(pixel: Point): Region | undefined {
    if (!this.likeness.has(pixel)) return undefined;
    let window = windowAround(pixel, this.whole);
    for (;;) {
      const found = this.searchOn(new BitGrid(window), pixel);
      if ('runs' in found) return found;
      window = found;
    }
  }

  /** The region, or if it may go on beyond the grid, the window to try next. */
  private searchOn(grid: BitGrid, pixel: Point): Region | Rect {
    const gapHeight = Math.ceil(this.rules.gapPx / 2);
    const open = this.likeness.maskOn(grid);
    const contours = contoursOf(grid, open, Math.max(gapHeight + 1, NEIGHBOUR_HEIGHT) + 1);
    const top = hilltopOf(grid, contours, pixel, gapHeight);
    const toFitTop = this.widerWindow(grid, grid.boundsOf(top.mask));
    if (toFitTop) return toFitTop;
    const ours = hillBelow(grid, contours, top);
    const bounds = grid.boundsOf(ours);
    const toFitHill = this.widerWindow(grid, bounds);
    if (toFitHill) return toFitHill;

    const rim = without(ours, contours[1]!);
    const parts = {
      runs: this.runsOf(grid, without(ours, rim)),
      rim: [] as number[],
      growth: [] as number[],
    };
    for (let word = 0, count = rim.length; word < count; word++) {
      if (rim[word] !== 0) this.addPixels(parts.rim, grid, word, rim[word]!);
    }
    const neighbours = grid.newMask();
    flood(grid, without(open, ours), neighbours, without(contours[NEIGHBOUR_HEIGHT]!, ours));
    race(grid, grid.fullMask(), ours, neighbours, {
      mostSteps: this.rules.growthPx,
      isRound: true,
      onGain: (word, bits) => this.addPixels(parts.growth, grid, word, bits),
    });
    return { ...parts, bounds: intersectionOf(this.whole, widened(bounds, this.rules.growthPx))! };
  }

  /** Undefined if the grid shows enough of what lies beyond a region's gaps and lines. */
  private widerWindow(grid: BitGrid, bounds: Rect): Rect | undefined {
    const marginPx = this.rules.gapPx + 2 * this.rules.growthPx + 2 * NEIGHBOUR_HEIGHT + 2;
    return windowToFit(widened(bounds, marginPx), grid.rect, this.whole);
  }

  private runsOf(grid: BitGrid, mask: Mask): number[] {
    const ends: number[] = [];
    // The mask never reaches the grid's edge, so every run ends within its row.
    for (let word = 1, count = mask.length; word < count; word++) {
      const bits = mask[word]!;
      const changes = bits ^ ((bits << 1) | (mask[word - 1]! >>> 31));
      if (changes !== 0) this.addPixels(ends, grid, word, changes);
    }
    return ends;
  }

  private addPixels(pixels: number[], grid: BitGrid, word: number, bits: number): void {
    const { x, y } = grid.startOf(word);
    const start = y * this.whole.width + x;
    for (let left = bits; left !== 0; left &= left - 1) pixels.push(start + lowestBit(left));
  }
}
