import {
  intersectionOf,
  rectOfSize,
  unionOf,
  type DrawStep,
  type Rect,
  type Size,
} from '@pegbar/render/compositor';
import { inkBoundsOf, type CanvasSource } from '../../frames/draw-with-canvas.ts';

// From one picture to the next, most of a frame is a background that stays as it is.

/** Beyond these, one area around them all is drawn sooner than they are sorted out. */
const MOST_AREAS = 64;

/** One of a picture's outermost steps, and where it can show. */
export interface Trace {
  readonly fingerprint: string;
  readonly bounds: Rect | undefined;
}

function boundsOf(step: DrawStep, source: CanvasSource): Rect | undefined {
  if (step.type === 'bitmap') return inkBoundsOf(step, source);
  if (step.type === 'live') return undefined;
  const parts = (step.type === 'clip' ? step.base : step.steps).flatMap(
    (part) => boundsOf(part, source) ?? [],
  );
  return parts.reduce<Rect | undefined>(unionOf, undefined);
}

export function tracesOf(steps: readonly DrawStep[], source: CanvasSource): Trace[] {
  return steps.map((step) => ({ fingerprint: JSON.stringify(step), bounds: boundsOf(step, source) }));
}

/** Where two pictures can differ. Everywhere else, both show the same steps in the same order. */
export function differencesOf(before: readonly Trace[], after: readonly Trace[]): Rect[] {
  const places = new Map(before.map(({ fingerprint }, place) => [fingerprint, place]));
  const changed: Trace[][] = [];
  let next = 0;
  for (const trace of after) {
    const place = before[next]?.fingerprint === trace.fingerprint ? next : places.get(trace.fingerprint);
    if (place === undefined || place < next) {
      changed.push([trace]);
      continue;
    }
    changed.push(before.slice(next, place));
    next = place + 1;
  }
  return [...changed.flat(), ...before.slice(next)].flatMap(({ bounds }) => bounds ?? []);
}

/** Video keeps colour for each two by two pixels, so no area may split them. */
function onEvenPixels({ x, y, width, height }: Rect): Rect {
  const [left, top] = [2 * Math.floor(x / 2), 2 * Math.floor(y / 2)];
  const [right, bottom] = [2 * Math.ceil((x + width) / 2), 2 * Math.ceil((y + height) / 2)];
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function withArea(areas: readonly Rect[], area: Rect): Rect[] {
  const met = areas.filter((each) => intersectionOf(each, area));
  if (met.length === 0) return [...areas, area];
  const apart = areas.filter((each) => !met.includes(each));
  return withArea(apart, met.reduce(unionOf, area));
}

export function bandsOf(area: Rect, mostPixels: number): Rect[] {
  const count = Math.ceil((area.width * area.height) / mostPixels);
  const rows = 2 * Math.ceil(area.height / count / 2);
  return Array.from({ length: count }, (_, i) => ({ ...area, y: area.y + i * rows, height: rows })).flatMap(
    (band) => intersectionOf(band, area) ?? [],
  );
}

/** Parts of the frame that do not overlap, and that cover all the rectangles. */
export function areasCovering(rects: readonly Rect[], frame: Size): Rect[] {
  const within = rects.flatMap((rect) => intersectionOf(onEvenPixels(rect), rectOfSize(frame)) ?? []);
  return within.length > MOST_AREAS ? [within.reduce(unionOf)] : within.reduce<Rect[]>(withArea, []);
}
