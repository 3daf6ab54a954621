import { cameraAt, placementAt, type SequenceNode, type Transform } from '@pegbar/model';
import {
  compose,
  intersectionOf,
  invert,
  isShift,
  rectOfSize,
  transformedBounds,
  translation,
  unfadedSteps,
  unionOf,
  widened,
  type Rect,
} from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { boundsOfSteps } from '../editing/flatten.ts';

/** Room to paint in around the whole stage, as a share of its height. */
const MARGIN = 0.2;

/** From one placement's pixels to another's. Rounding keeps it exact between two that move together. */
export function between(from: Transform, to: Transform): Transform {
  const [a, b, c, d, e, f] = compose(invert(to), from);
  const exact = (value: number) => Math.round(value * 1e5) / 1e5 + 0;
  return [exact(a), exact(b), exact(c), exact(d), exact(e), exact(f)];
}

/** A plain shift is rounded to whole pixels, so that artwork which is placed by it stays sharp. */
export function sharply(transform: Transform): Transform {
  return isShift(transform) ? translation(Math.round(transform[4]), Math.round(transform[5])) : transform;
}

/** From a sequence's pixels to the frame's at the playhead. Without a sequence, from those that a new one would have. */
export function placementOf(
  { previews, cursor, canvasSize }: Pick<Editing, 'previews' | 'cursor' | 'canvasSize'>,
  sequence: SequenceNode | undefined = cursor.current.sequence,
): Transform {
  return placementAt(previews.content, sequence ?? {}, cursor.current.frame, canvasSize).transform;
}

/** Whether none of a rectangle of the current sequence shows in the frame. */
export function liesOutsideFrame(
  editing: Pick<Editing, 'previews' | 'cursor' | 'canvasSize'>,
  rect: Rect,
): boolean {
  return !intersectionOf(transformedBounds(placementOf(editing), rect), rectOfSize(editing.canvasSize));
}

/** On the stage: around the artwork at the playhead, and everywhere that the camera goes. */
export function stageBounds(parts: Pick<Editing, 'previews' | 'cursor' | 'canvasSize' | 'images'>): Rect {
  const { previews, cursor, canvasSize } = parts;
  const { content } = previews;
  const { frame } = cursor.current;
  const onStage = (at: number, rect: Rect) =>
    transformedBounds(invert(cameraAt(content, at, canvasSize).transform), rect);
  const wholeFrame = rectOfSize(canvasSize);
  const now = onStage(
    frame,
    unionOf(boundsOfSteps(parts, unfadedSteps(content, frame, canvasSize)), wholeFrame),
  );
  const all = (content.camera ?? []).map((key) => onStage(key.frame, wholeFrame)).reduce<Rect>(unionOf, now);
  return widened(all, Math.round(MARGIN * Math.min(all.width, all.height)));
}
