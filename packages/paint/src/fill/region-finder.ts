import { intersectionOf, rectOfSize, type Pixels, type Point, type Rect } from '@pegbar/render';
import { BitGrid, lowestBit, without, type Mask } from './bit-grid.ts';
import { contoursOf, hillBelow, hilltopOf } from './close-gaps.ts';
import { Likeness } from './likeness.ts';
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

/** A search starts this far around its pixel, and looks further only if the region does not fit. */
const FIRST_REACH_PX = 128;
const REACH_GAIN = 3;
/** Past this share of the picture, searching all of it costs less than risking another try. */
const LARGEST_PART = 0.3;
/** Open ground this high is another region. Anything narrower that is shut in is grain within the line. */
const NEIGHBOUR_HEIGHT = 2;

export function toleranceLevelsOf({ tolerance }: FillRules): number {
  return Math.round(255 * tolerance);
}

function widened({ x, y, width, height }: Rect, byPx: number): Rect {
  return { x: x - byPx, y: y - byPx, width: width + 2 * byPx, height: height + 2 * byPx };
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
    let known: Rect = { ...pixel, width: 1, height: 1 };
    for (let reachPx = FIRST_REACH_PX; ; reachPx *= REACH_GAIN) {
      const found = this.searchOn(new BitGrid(this.windowAround(known, reachPx)), pixel);
      if ('runs' in found) return found;
      known = found;
    }
  }

  private windowAround(rect: Rect, reachPx: number): Rect {
    const { whole } = this;
    const { x, y, width, height } = widened(rect, reachPx);
    const [left, right] = [32 * Math.floor(x / 32), 32 * Math.ceil((x + width) / 32)];
    const window = intersectionOf(whole, { x: left, y, width: right - left, height })!;
    return window.width * window.height > LARGEST_PART * whole.width * whole.height ? whole : window;
  }

  /** The region, or if it may go on beyond the grid, the bounds of what was found. */
  private searchOn(grid: BitGrid, pixel: Point): Region | Rect {
    const gapHeight = Math.ceil(this.rules.gapPx / 2);
    const open = this.likeness.maskOn(grid);
    const contours = contoursOf(grid, open, Math.max(gapHeight + 1, NEIGHBOUR_HEIGHT) + 1);
    const top = hilltopOf(grid, contours, pixel, gapHeight);
    const topBounds = grid.boundsOf(top.mask);
    if (!this.showsAllAround(grid, topBounds)) return topBounds;
    const ours = hillBelow(grid, contours, top);
    const bounds = grid.boundsOf(ours);
    if (!this.showsAllAround(grid, bounds)) return bounds;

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

  /** Whether the grid also shows what lies beyond a region's gaps and lines. */
  private showsAllAround(grid: BitGrid, bounds: Rect): boolean {
    const margin = this.rules.gapPx + 2 * this.rules.growthPx + 2 * NEIGHBOUR_HEIGHT + 2;
    const around = widened(bounds, margin);
    const needed = intersectionOf(this.whole, around)!;
    const seen = intersectionOf(grid.rect, around)!;
    return seen.width === needed.width && seen.height === needed.height;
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
