import {
  findSequence,
  keyAt,
  keysOf,
  LIMITS,
  motionOf,
  placementAt,
  poseAt,
  REST_POSE,
  type Key,
  type Motion,
  type SequenceNode,
  type ShotContent,
  type Step,
  type Track,
} from '@pegbar/model';
import type { Point } from '@pegbar/render';

export type KeyChange = Partial<Omit<Key, 'frame'>>;

export interface KeyPlace {
  readonly track: Track;
  readonly frame: number;
}

export const within = (value: number, most: number, least = -most) => Math.max(least, Math.min(value, most));

/** The key whose easing is in force at a frame. */
export function leadingKey(keys: readonly Key[], frame: number): Key | undefined {
  return keys.filter((key) => key.frame <= frame).at(-1) ?? keys[0];
}

/** The key there, or the one that would change nothing at that frame. */
export function keyOrPoseAt(content: ShotContent, { track, frame }: KeyPlace): Key {
  const keys = keysOf(content, track);
  return { ...poseAt(keys, frame), frame, easing: leadingKey(keys, frame)?.easing ?? 'linear' };
}

/** Names only the fields that differ, so that it merges with someone else's change to the same key. */
export function stepsToChange(content: ShotContent, place: KeyPlace, change: KeyChange): Step[] {
  const { track: sequenceId, frame } = place;
  const present = keyOrPoseAt(content, place);
  const differing = Object.entries(change).filter(([field, value]) => present[field as keyof Key] !== value);
  if (differing.length === 0) return [];
  if (keyAt(content, sequenceId, frame)) {
    return [{ type: 'updateKey', sequenceId, frame, set: Object.fromEntries(differing) }];
  }
  const key = { ...present, ...change };
  // A first key later on says where something ends up, so it starts from where it was drawn.
  const needsStart = frame > 1 && keysOf(content, sequenceId).length === 0;
  const keys = needsStart ? [{ ...key, ...REST_POSE, frame: 1 }, key] : [key];
  return keys.map((each) => ({ type: 'setKey', sequenceId, key: each }));
}

/** A sequence that is still takes the middle of its ink as its pivot, unless it has been given one. */
export function pivotOnceKeyed(sequence: SequenceNode, inkMiddle: Point | undefined): Motion['pivot'] {
  return sequence.keys || sequence.pivot ? motionOf(sequence).pivot : (inkMiddle ?? motionOf(sequence).pivot);
}

/** Each key is shifted to make up for the new pivot, so that only the frames between keys change. */
export function stepsToPivot(content: ShotContent, sequenceId: string, pivot: Point): Step[] {
  const { keys, pivot: old } = motionOf(findSequence(content, sequenceId) ?? {});
  const [dx, dy] = [pivot.x - old.x, pivot.y - old.y];
  if (dx === 0 && dy === 0) return [];
  const shifts = keys.flatMap((key): Step[] => {
    const [a, b, c, d] = placementAt({}, { keys: [key] }, key.frame, { width: 0, height: 0 }).transform;
    if (a === 1 && b === 0) return [];
    const x = within(key.x + a * dx + c * dy - dx, LIMITS.keyOffsetPx);
    const y = within(key.y + b * dx + d * dy - dy, LIMITS.keyOffsetPx);
    return [{ type: 'updateKey', sequenceId, frame: key.frame, set: { x, y } }];
  });
  return [{ type: 'updateMotion', sequenceId, set: { pivot } }, ...shifts];
}

/** The frame nearest to the wanted one that keeps a key between its neighbours. */
export function frameBetweenNeighbours(
  content: ShotContent,
  { track, frame }: KeyPlace,
  wanted: number,
): number {
  const keys = keysOf(content, track);
  const index = keys.findIndex((key) => key.frame === frame);
  const last = (keys[index + 1]?.frame ?? LIMITS.cutFrames + 1) - 1;
  return within(Math.round(wanted), last, (keys[index - 1]?.frame ?? 0) + 1);
}
