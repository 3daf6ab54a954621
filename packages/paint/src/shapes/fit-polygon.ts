import { distanceBetween, type Point } from '@pegbar/render';
import { distanceToPolygon, lengthOf, pairsAround } from './path.ts';
import { Scatter } from './spread.ts';

/** A corner must take this much off the mean squared error, in squares of the shape's size. */
const PRICE_OF_CORNER = 0.0055 ** 2;
/** A gentler turn is a bowed side. About 26°. */
const LEAST_TURN = 0.45;
/** The share at each end of a side that may belong to a rounded corner. */
const ROUNDED_SHARE = 0.15;
/** A side shorter than this share of both its neighbours may be only a rounded corner. */
const CHAMFER_SHARE = 0.35;
/** How far a corner may lie from the stroke, as a share of the shape's size. */
const CORNER_REACH = 0.1;

/** A stretch of the loop, and the line that fits its middle. */
interface Side {
  readonly points: readonly Point[];
  readonly through: Point;
  readonly angle: number;
}

/** Corners are where the sides' lines meet, so they are sharp however the hand rounded them. */
export function fitPolygon(loop: readonly Point[], sizePx: number): Point[] | undefined {
  const price = PRICE_OF_CORNER * sizePx ** 2 * loop.length;
  // The loop may start in the middle of a side. A first split finds a true corner to start from.
  const start = splitIntoStraights(loop, price)[0]!.length;
  let sides = splitIntoStraights([...loop.slice(start), ...loop.slice(0, start)], price).map(sideOf);

  const nearMeeting = (a: Side, b: Side) => {
    const corner = meetingOf(a, b);
    const between = [...a.points.slice(-1), ...b.points.slice(0, 1)];
    const reachPx = CORNER_REACH * sizePx + lengthOf(between);
    return between.every((end) => distanceBetween(end, corner) <= reachPx) ? corner : undefined;
  };
  const isChamfer = (side: Side, before: Side, after: Side) =>
    side.points.length < CHAMFER_SHARE * Math.min(before.points.length, after.points.length) &&
    distanceToPolygon(meetingOf(before, after), side.points) <= CORNER_REACH * sizePx;

  while (sides.length > 3) {
    const turns = pairsAround(sides).map(([a, b]) => turnBetween(a, b));
    const gentlest = turns.indexOf(Math.min(...turns));
    const chamfer = sides.findIndex((side, n, all) =>
      isChamfer(side, all.at(n - 1)!, all[(n + 1) % all.length]!),
    );
    if (turns[gentlest]! < LEAST_TURN) {
      const [a, b, ...rest] = [...sides.slice(gentlest), ...sides.slice(0, gentlest)];
      sides = [sideOf([...a!.points, ...b!.points]), ...rest];
    } else if (chamfer >= 0) sides.splice(chamfer, 1);
    else break;
  }
  if (sides.length < 3) return undefined;
  return pairsAround(sides).map(([a, b]) => nearMeeting(a, b) ?? b.points[0]!);
}

/** The split of a path with the least squared error from straight lines, each of which costs `price`. */
function splitIntoStraights(path: readonly Point[], price: number): Point[][] {
  const best = [{ cost: 0, from: 0 }];
  for (let end = 1; end <= path.length; end++) {
    const scatter = new Scatter();
    let choice = { cost: Infinity, from: 0 };
    for (let from = end - 1; from >= 0; from--) {
      scatter.add(path[from]!);
      const cost = best[from]!.cost + price + scatter.axes().across * (end - from);
      if (end - from >= 2 && cost < choice.cost) choice = { cost, from };
    }
    best.push(choice);
  }
  const straights: Point[][] = [];
  for (let end = path.length; end > 0; end = best[end]!.from) {
    straights.unshift(path.slice(best[end]!.from, end));
  }
  return straights;
}

function sideOf(points: readonly Point[]): Side {
  const rounded = Math.floor(points.length * ROUNDED_SHARE);
  const scatter = new Scatter();
  for (const point of points.slice(rounded, points.length - rounded)) scatter.add(point);
  const { angle } = scatter.axes();
  const [first, last] = [points[0]!, points.at(-1)!];
  const isForwards = (last.x - first.x) * Math.cos(angle) + (last.y - first.y) * Math.sin(angle) >= 0;
  return { points, through: scatter.centre(), angle: isForwards ? angle : angle + Math.PI };
}

function turnBetween(a: Side, b: Side): number {
  return Math.acos(Math.cos(a.angle - b.angle));
}

/** Not finite for parallel sides. */
function meetingOf(a: Side, b: Side): Point {
  const [dx, dy] = [b.through.x - a.through.x, b.through.y - a.through.y];
  const alongA = (dx * Math.sin(b.angle) - dy * Math.cos(b.angle)) / Math.sin(b.angle - a.angle);
  return { x: a.through.x + alongA * Math.cos(a.angle), y: a.through.y + alongA * Math.sin(a.angle) };
}
