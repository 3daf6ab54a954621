import {
  drawingIndexAt,
  sequenceLength,
  shotLength,
  startFrames,
  type FrameRange,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { ROW_HEIGHT, RULER_HEIGHT, type Viewport } from './viewport.ts';

/** How far from an edge it can be taken, in points. A range's ends reach outwards, to leave room to scrub. */
const MOUSE_REACH = 5;
const FINGER_REACH = 16;
const RANGE_REACH = { inside: 7, outside: 18 };

export type Hit =
  | { readonly on: 'nothing' }
  | { readonly on: 'ruler'; readonly frame: number; readonly rangeEnd: keyof FrameRange | undefined }
  | { readonly on: 'name'; readonly sequence: SequenceNode }
  | { readonly on: 'append'; readonly sequence: SequenceNode; readonly edgeOf: number | undefined }
  | {
      readonly on: 'track';
      readonly sequence: SequenceNode;
      readonly frame: number;
      /** Of the block there, and of the one whose end is within reach. */
      readonly index: number | undefined;
      readonly edgeOf: number | undefined;
    };

export interface Scene {
  readonly viewport: Viewport;
  readonly content: ShotContent;
  readonly range: FrameRange | undefined;
  readonly currentDrawingId: string | undefined;
}

export function sequenceInRow({ sequences }: ShotContent, row: number): SequenceNode | undefined {
  return sequences[sequences.length - 1 - row];
}

/** Where a loop repeats, the repeats take the place of the button that appends a drawing. */
export function repeatedFrames(sequence: SequenceNode, shotFrames: number): number {
  const length = sequenceLength(sequence);
  return sequence.loop && length > 0 ? Math.max(0, shotFrames - length) : 0;
}

/** The gap between drawings that is nearest to a time, given in frames since the start. */
export function nearestGap(sequence: SequenceNode, frames: number): number {
  if (sequence.drawings.length === 0) return 0;
  const [starts, index] = [startFrames(sequence), drawingIndexAt(sequence, Math.floor(frames) + 1)];
  return frames + 1 < (starts[index]! + starts[index + 1]!) / 2 ? index : index + 1;
}

function rangeEndAt({ range, viewport }: Scene, frames: number): keyof FrameRange | undefined {
  if (!range) return undefined;
  const { frameWidth } = viewport.current;
  const isNear = (outsidePt: number) => outsidePt >= -RANGE_REACH.inside && outsidePt <= RANGE_REACH.outside;
  if (isNear((frames - range.last) * frameWidth)) return 'last';
  return isNear((range.first - 1 - frames) * frameWidth) ? 'first' : undefined;
}

/** A finger can take only the current drawing's edge: on any other it means to scroll. */
function edgeAt(scene: Scene, sequence: SequenceNode, frames: number, isMouse: boolean): number | undefined {
  const { frameWidth } = scene.viewport.current;
  const nearest = nearestGap(sequence, frames) - 1;
  const drawing = sequence.drawings[nearest];
  if (!drawing || (!isMouse && drawing.id !== scene.currentDrawingId)) return undefined;
  const reach = isMouse ? Math.min(MOUSE_REACH, (drawing.holdFrames * frameWidth) / 4) : FINGER_REACH;
  const distance = Math.abs(frames + 1 - startFrames(sequence)[nearest + 1]!) * frameWidth;
  return distance <= reach ? nearest : undefined;
}

/** What lies at a point of the timeline, whose origin is the corner above the names and left of the ruler. */
export function hitTest(scene: Scene, { x, y }: Point, isMouse: boolean): Hit {
  const { viewport, content } = scene;
  const { namesWidth, frameWidth } = viewport.current;
  const frames = viewport.framesAt(x);
  const frame = Math.max(1, Math.floor(frames) + 1);
  if (y < RULER_HEIGHT) {
    const rangeEnd = rangeEndAt(scene, frames);
    return x < namesWidth && !rangeEnd ? { on: 'nothing' } : { on: 'ruler', frame, rangeEnd };
  }
  const sequence = sequenceInRow(content, Math.floor(viewport.rowsAt(y)));
  if (!sequence) return { on: 'nothing' };
  if (x < namesWidth) return { on: 'name', sequence };

  const edgeOf = edgeAt(scene, sequence, frames, isMouse);
  const pastEndPt = (frames - sequenceLength(sequence)) * frameWidth;
  if (pastEndPt < 0) return { on: 'track', sequence, frame, index: drawingIndexAt(sequence, frame), edgeOf };
  const isOnButton = pastEndPt < ROW_HEIGHT && repeatedFrames(sequence, shotLength(content)) === 0;
  return isOnButton
    ? { on: 'append', sequence, edgeOf }
    : { on: 'track', sequence, frame, index: undefined, edgeOf };
}
