import {
  cameraAt,
  findSequence,
  keysOf,
  LIMITS,
  placementAt,
  poseAt,
  type Key,
  type Pose,
  type Transform,
} from '@pegbar/model';
import { compose, invert, rectOfSize, scaleOf, transformPoint, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Box } from '../move/movable.ts';
import type { View } from '../screen/view.ts';
import { inkBoxOf } from './ink-box.ts';
import type { KeyCommands } from './key-commands.ts';
import { within, type KeyChange } from './key-edits.ts';

/** The camera or a sequence at the playhead, as the hand meets it. */
export interface Rig {
  readonly keys: readonly Key[];
  readonly pose: Pose;
  /** From the pixels that its keys count in, to the area's points. */
  readonly toArea: Transform;
  /** Where its pivot is in those pixels, at rest. */
  readonly origin: Point;
  /** The sequence's ink or the camera's frame, in the area's points. */
  readonly box: Box;
  /** Through the lens the frame cannot move, so the hand moves the picture instead. */
  readonly handMoves: 'sequence' | 'camera' | 'picture';
}

export interface RigParts extends Pick<Editing, 'images' | 'previews' | 'canvasSize'> {
  readonly view: View;
  readonly commands: KeyCommands;
}

export function rigAtPlayhead(parts: RigParts): Rig {
  const { previews, canvasSize: size, view, commands } = parts;
  const [{ content }, place] = [previews, commands.here()];
  const { track, frame } = place;
  const [keys, pivot] = [keysOf(content, track), commands.pivotOf(content, place)];
  const common = {
    keys,
    pose: poseAt(keys, frame),
    origin: { x: size.width / 2 + pivot.x, y: size.height / 2 + pivot.y },
  };
  const inArea = ({ transform }: { transform: Transform }) => compose(view.frameTransform, transform);
  const sequence = track === null ? undefined : findSequence(content, track);
  if (!sequence) {
    const box = { rect: rectOfSize(size), transform: view.frameTransform };
    const handMoves = view.showsStage ? 'camera' : 'picture';
    return { ...common, toArea: inArea(cameraAt(content, frame, size)), box, handMoves };
  }
  return {
    ...common,
    toArea: inArea(placementAt(content, { ...sequence, keys: [] }, frame, size)),
    box: {
      rect: inkBoxOf(parts, sequence, frame) ?? rectOfSize(size),
      transform: inArea(placementAt(content, sequence, frame, size)),
    },
    handMoves: 'sequence',
  };
}

export function pivotInArea({ toArea, origin }: Rig, { x, y }: Point): Point {
  return transformPoint(toArea, { x: origin.x + x, y: origin.y + y });
}

const rounded = (value: number, perUnit: number) => Math.round(value * perUnit) / perUnit + 0;

/**
 * Follows one gesture: each call takes all that the hand has done so far, in the area's points, and gives the
 * fields that this changes. A turn is counted on from the last call, so that it can wind round more than once.
 */
export function poseFollower({ pose, toArea, origin, handMoves }: Rig): (byHand: Transform) => KeyChange {
  let degrees = 0;
  return (byHand) => {
    const inPixels = compose(invert(toArea), compose(byHand, toArea));
    const change = handMoves === 'picture' ? invert(inPixels) : inPixels;
    const turn = (Math.atan2(change[1], change[0]) * 180) / Math.PI;
    degrees = turn + 360 * Math.round((degrees - turn) / 360);
    const from = { x: origin.x + pose.x, y: origin.y + pose.y };
    const to = transformPoint(change, from);
    // By whole pixels, so that what comes to rest is sharp.
    const [dx, dy] = [Math.round(to.x - from.x), Math.round(to.y - from.y)];
    // A larger frame sees more, which is less zoom.
    const factor = rounded(handMoves === 'sequence' ? scaleOf(change) : 1 / scaleOf(change), 1000);
    const scale = within(rounded(pose.scale * factor, 1000), LIMITS.keyScale, 1 / LIMITS.keyScale);
    return {
      ...(dx !== 0 && { x: within(Math.round(pose.x) + dx, LIMITS.keyOffsetPx) }),
      ...(dy !== 0 && { y: within(Math.round(pose.y) + dy, LIMITS.keyOffsetPx) }),
      ...(factor !== 1 && { scale }),
      ...(rounded(degrees, 10) !== 0 && {
        rotation: within(rounded(pose.rotation + degrees, 10), LIMITS.keyDegrees),
      }),
    };
  };
}
