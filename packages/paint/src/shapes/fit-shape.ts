import { distanceBetween, type Point } from '@pegbar/render';
import { distanceToEllipse, fitEllipse } from './fit-ellipse.ts';
import { fitPolygon } from './fit-polygon.ts';
import { distanceToPolygon, distanceToSegment, evenlySpaced, lengthOf, thinned } from './path.ts';
import { boundsOfPoints, type Ellipse, type Shape } from './shape.ts';
import { Scatter } from './spread.ts';

/** A shape's size is the diagonal of its bounds. The shares below are shares of that. */
const LEAST_SIZE_PX = 8;
const TREMOR_SHARE = 0.02;
const LINE_BOW_SHARE = 0.07;
/** A longer path has gone back over itself. */
const LINE_LENGTH_SHARE = 1.25;
const WIDEST_GAP_SHARE = 0.25;
/** A loop that keeps this near to one line is a line gone over twice. */
const FLAT_SHARE = 0.025;

const STEPS = 120;
/** How many steps at each end of the stroke may be a run-in or an overshoot. */
const LOOSE_STEPS = 30;
/** Cutting a pixel off the ends is worth it when that narrows the gap by this much. */
const PRICE_OF_CUT = 0.3;
/** Enough corners follow any curve, so a polygon has to fit this many times better than an ellipse. */
const POLYGON_HANDICAP = 1.5;
const CIRCLE_ASPECT = 0.9;

/** The shape that a freehand stroke was meant as, unless it is too small, or neither closed nor straight. */
export function fitShape(points: readonly Point[]): Shape | undefined {
  const stroke = points.filter(({ x, y }) => Number.isFinite(x + y));
  if (stroke.length < 2) return undefined;
  const { width, height } = boundsOfPoints(stroke);
  const sizePx = Math.hypot(width, height);
  if (sizePx < LEAST_SIZE_PX) return undefined;

  const path = evenlySpaced(thinned(stroke, TREMOR_SHARE * sizePx), STEPS);
  const [from, to] = [path[0]!, path.at(-1)!];
  const isStraight =
    lengthOf(path) <= LINE_LENGTH_SHARE * sizePx &&
    path.every((point) => distanceToSegment(point, from, to) <= LINE_BOW_SHARE * sizePx);
  if (isStraight) return { kind: 'line', from, to };

  const loop = loopOf(path, sizePx);
  return loop && !isFlat(loop, sizePx) ? fitLoop(loop, sizePx) : undefined;
}

/** Once round the shape, with an overshoot cut off or a gap bridged. */
function loopOf(path: readonly Point[], sizePx: number): Point[] | undefined {
  const stepPx = lengthOf(path) / STEPS;
  let best = { cost: Infinity, first: 0, last: STEPS };
  for (let first = 0; first <= LOOSE_STEPS; first++) {
    for (let last = STEPS - LOOSE_STEPS; last <= STEPS; last++) {
      const cutPx = (first + STEPS - last) * stepPx;
      const cost = distanceBetween(path[first]!, path[last]!) + PRICE_OF_CUT * cutPx;
      if (cost < best.cost) best = { cost, first, last };
    }
  }
  const [first, last] = [path[best.first]!, path[best.last]!];
  if (distanceBetween(first, last) > WIDEST_GAP_SHARE * sizePx) return undefined;
  return evenlySpaced([...path.slice(best.first, best.last + 1), first], STEPS).slice(0, -1);
}

function isFlat(loop: readonly Point[], sizePx: number): boolean {
  const scatter = new Scatter();
  for (const point of loop) scatter.add(point);
  return Math.sqrt(scatter.axes().across) < FLAT_SHARE * sizePx;
}

function fitLoop(loop: readonly Point[], sizePx: number): Shape | undefined {
  const errorOf = (distanceTo: (point: Point) => number) => Math.hypot(...loop.map(distanceTo));
  const ellipse = fitEllipse(loop);
  const corners = fitPolygon(loop, sizePx);
  const ellipseError = ellipse ? errorOf((point) => distanceToEllipse(point, ellipse)) : Infinity;
  if (corners && POLYGON_HANDICAP * errorOf((point) => distanceToPolygon(point, corners)) < ellipseError) {
    return { kind: 'polygon', corners };
  }
  return ellipse && roundedOff(ellipse);
}

function roundedOff(ellipse: Ellipse): Ellipse {
  if (ellipse.radiusY < CIRCLE_ASPECT * ellipse.radiusX) return ellipse;
  const radius = (ellipse.radiusX + ellipse.radiusY) / 2;
  return { kind: 'circle', centre: ellipse.centre, radiusX: radius, radiusY: radius, angle: 0 };
}
