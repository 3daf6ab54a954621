import { IDENTITY, type Transform } from '@pegbar/model';
import {
  about,
  compose,
  distanceBetween,
  invert,
  rotation,
  transformPoint,
  translation,
  type Point,
  type Rect,
} from '@pegbar/render';
import type { Box } from './movable.ts';

// In the screen's points. The frame stands off from the artwork, so that its handles leave the line's ends free.
const STAND_OFF = 12;
const KNOB_DISTANCE = 30;
const SIDE_HANDLES_FROM = 64;
/** The tool's own bar lies over the top of the room. */
const BAR_DEPTH = 44;
const KNOB_DEPTH = 60;
const TURN_STEP = Math.PI / 12;
/** Squashed flat, a picture could never be pulled open again. */
const LEAST_SCALE = 0.02;

/** How near a handle a pointer must land, in points. */
export const REACH = { touch: 22, pen: 12, mouse: 10 };

/** A place in a box: -1 is its left or top edge, 0 its middle, and 1 its right or bottom edge. */
interface Side {
  readonly u: number;
  readonly v: number;
}

export type Handle = { readonly at: Point } & (
  { readonly role: 'move' | 'turn' } | ({ readonly role: 'scale' } & Side)
);

const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;
const SIDES = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
] as const;

function placeIn({ rect }: Box, { u, v }: Side): Point {
  return { x: rect.x + (rect.width * (u + 1)) / 2, y: rect.y + (rect.height * (v + 1)) / 2 };
}

export function centreOf(box: Box): Point {
  return transformPoint(box.transform, placeIn(box, { u: 0, v: 0 }));
}

/** Standing off never takes a point further out of the room than the artwork itself goes. */
function keptIn(room: Rect, stoodOff: Point, onArtwork: Point): Point {
  const kept = (axis: 'x' | 'y', length: number) =>
    Math.max(
      Math.min(room[axis], onArtwork[axis]),
      Math.min(stoodOff[axis], Math.max(room[axis] + length, onArtwork[axis])),
    );
  return { x: kept('x', room.width), y: kept('y', room.height) };
}

function isClearIn(room: Rect, { x, y }: Point): boolean {
  return x >= room.x && x <= room.x + room.width && y >= room.y + BAR_DEPTH && y <= room.y + room.height;
}

/** The frame's corners and the handles, in the drawing area's points. Given a `room`, they keep within reach. */
export function handlesOf(box: Box, view: Transform, room?: Rect): { corners: Point[]; handles: Handle[] } {
  const toArea = compose(view, box.transform);
  const [a, b, c, d] = toArea;
  const [across, down] = [Math.hypot(a, b), Math.hypot(c, d)];
  const offBy = (u: number, v: number, distance: number): Point => {
    const { x, y } = placeIn(box, { u, v });
    return transformPoint(toArea, { x: x + (u * distance) / across, y: y + (v * distance) / down });
  };
  const pointAt = (u: number, v: number) =>
    room ? keptIn(room, offBy(u, v, STAND_OFF), offBy(u, v, 0)) : offBy(u, v, STAND_OFF);
  /** Above or below the frame, else inside it, else beside it. */
  const knobAt = (v: number): Point => {
    const outside = [offBy(0, v, STAND_OFF + KNOB_DISTANCE), offBy(-v, 0, STAND_OFF + KNOB_DISTANCE)];
    const inside = box.rect.height * down > 3 * KNOB_DEPTH ? [offBy(0, v, -KNOB_DEPTH)] : [];
    return [outside[0]!, ...inside, outside[1]!].find((at) => room && isClearIn(room, at)) ?? outside[0]!;
  };
  const scaler = ([u, v]: readonly [number, number]): Handle => ({ role: 'scale', u, v, at: pointAt(u, v) });
  const hasRoom = ([u]: readonly [number, number]) =>
    Math.min(box.rect.width * across, box.rect.height * down) > 1 &&
    (u === 0 ? box.rect.width * across : box.rect.height * down) >= SIDE_HANDLES_FROM;
  return {
    corners: CORNERS.map(([u, v]) => pointAt(u, v)),
    handles: [
      ...CORNERS.map(scaler),
      ...SIDES.filter(hasRoom).map(scaler),
      { role: 'turn', at: knobAt(-1) },
      { role: 'move', at: knobAt(1) },
    ],
  };
}

export function nearestHandle(handles: readonly Handle[], to: Point, reach: number): Handle | undefined {
  const near = handles.filter(({ at }) => distanceBetween(at, to) <= reach);
  return near.sort((one, other) => distanceBetween(one.at, to) - distanceBetween(other.at, to))[0];
}

/** By whole pixels, so that artwork which is only moved stays sharp. */
export function shift(from: Point, to: Point, constrained: boolean): Transform {
  const [x, y] = [Math.round(to.x - from.x), Math.round(to.y - from.y)];
  if (!constrained) return translation(x, y);
  return Math.abs(x) >= Math.abs(y) ? translation(x, 0) : translation(0, y);
}

export function turn(centre: Point, from: Point, to: Point, constrained: boolean): Transform {
  const angleOf = ({ x, y }: Point) => Math.atan2(y - centre.y, x - centre.x);
  const angle = angleOf(to) - angleOf(from);
  return about(centre, rotation(constrained ? Math.round(angle / TURN_STEP) * TURN_STEP : angle));
}

/** A corner scales evenly, and a side stretches. The opposite one stays, and pulling past it flips. */
function scale(box: Box, side: Side, from: Point, to: Point): Transform {
  const toBox = invert(box.transform);
  const [start, end] = [transformPoint(toBox, from), transformPoint(toBox, to)];
  const [fixed, held] = [placeIn(box, { u: -side.u, v: -side.v }), placeIn(box, side)];
  const arm = { x: held.x - fixed.x, y: held.y - fixed.y };
  const pulled = 1 + ((end.x - start.x) * arm.x + (end.y - start.y) * arm.y) / (arm.x ** 2 + arm.y ** 2);
  if (!Number.isFinite(pulled)) return IDENTITY;
  const factor = Math.abs(pulled) < LEAST_SCALE ? LEAST_SCALE : pulled;
  const inBox = about(fixed, [side.u === 0 ? 1 : factor, 0, 0, side.v === 0 ? 1 : factor, 0, 0]);
  return compose(box.transform, compose(inBox, toBox));
}

/** What dragging a handle, or with none the artwork itself, does. `constrained` is Shift. All in canvas pixels. */
export function changeByDrag(
  box: Box,
  handle: Handle | undefined,
  from: Point,
  to: Point,
  constrained: boolean,
): Transform {
  if (handle?.role === 'scale') return scale(box, handle, from, to);
  return handle?.role === 'turn' ? turn(centreOf(box), from, to, constrained) : shift(from, to, constrained);
}
