import type { Point } from '@pegbar/render';
import { without, type BitGrid, type Mask } from './bit-grid.ts';
import { flood, race } from './spread.ts';

// Think of the open pixels as land that rises with its distance from the lines. A region is a hill, and a gap
// is a pass between two hills. The hills are told apart above the height of the widest gap, and then all grow
// downhill together, a contour at a time. So they meet where a gap is narrowest, and a tip that only one of
// them can reach is all its own, however narrow.

/** Bounds the search for higher ground in a picture that is all noise. */
const MOST_PIXELS_A_CLIMB = 20_000;

/** `count` masks: the open pixels, and then each with one more pixel taken from its edges. */
export function contoursOf(grid: BitGrid, open: Mask, count: number): Mask[] {
  const contours = [open];
  // Taking diagonals every other time wears the edge back about equally in all directions.
  while (contours.length < count) contours.push(grid.eroded(contours.at(-1)!, contours.length % 2 === 0));
  return contours;
}

export interface Hilltop {
  readonly height: number;
  readonly mask: Mask;
}

/** The top of the hill that an open pixel is on, or all of it that is at least `mostHeight` high. */
export function hilltopOf(
  grid: BitGrid,
  contours: readonly Mask[],
  from: Point,
  mostHeight: number,
): Hilltop {
  let [at, height] = [from, 0];
  for (; height < mostHeight; height++) {
    const higher = nearestIn(grid, contours[height + 1]!, contours[height]!, at);
    if (!higher) break;
    at = higher;
  }
  const mask = grid.newMask();
  flood(grid, contours[height]!, mask, grid.maskOf(at));
  return { height, mask };
}

function nearestIn(grid: BitGrid, goal: Mask, within: Mask, from: Point): Point | undefined {
  const seen = grid.maskOf(from);
  const found = [from];
  const visit = (x: number, y: number) => {
    if (!grid.has(within, x, y) || grid.has(seen, x, y)) return;
    seen[grid.wordAt(x, y)]! |= 1 << x;
    found.push({ x, y });
  };
  for (let n = 0; n < found.length && n < MOST_PIXELS_A_CLIMB; n++) {
    const { x, y } = found[n]!;
    if (grid.has(goal, x, y)) return found[n];
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return undefined;
}

/** The whole of a hill, down to the lines. Needs the contours up to one above the top's. */
export function hillBelow(grid: BitGrid, contours: readonly Mask[], top: Hilltop): Mask {
  const ours = top.mask.slice();
  const theirs = grid.newMask();
  for (let height = top.height; height > 0; height--) {
    // Another hill must stand two contours above its pass. A lower one is only the roughness of the line,
    // and would keep the end of a tapering tip for itself.
    const summits = without(contours[height + 1]!, ours, theirs);
    flood(grid, contours[height]!, theirs, summits);
    race(grid, contours[height - 1]!, ours, theirs);
  }
  return ours;
}
