import { shotLength, type SequenceNode } from '@pegbar/model';
import { sequenceSteps, type Point, type Rect } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { boundsOfSteps } from '../editing/flatten.ts';

type Parts = Pick<Editing, 'images' | 'previews' | 'canvasSize'>;

/** Around what a sequence shows at a frame, in its own pixels. */
export function inkBoxOf(parts: Parts, sequence: SequenceNode, frame: number): Rect | undefined {
  return boundsOfSteps(parts, sequenceSteps(sequence, frame, shotLength(parts.previews.content)));
}

/** From the middle of the frame, as a pivot is. */
export function inkMiddleOf(parts: Parts, sequence: SequenceNode, frame: number): Point | undefined {
  const [ink, { width, height }] = [inkBoxOf(parts, sequence, frame), parts.canvasSize];
  return (
    ink && {
      x: Math.round(ink.x + (ink.width - width) / 2) + 0,
      y: Math.round(ink.y + (ink.height - height) / 2) + 0,
    }
  );
}
