import type { DrawingNode, SequenceNode, ShotContent } from './content.ts';

// Frames are counted from 1.

/** Both ends are included. */
export interface FrameRange {
  readonly first: number;
  readonly last: number;
}

const startsByList = new WeakMap<readonly DrawingNode[], Int32Array>();

/** The first frame of each drawing, and then the frame after the last one. */
export function startFrames({ drawings }: SequenceNode): Int32Array {
  let starts = startsByList.get(drawings);
  if (!starts) {
    starts = new Int32Array(drawings.length + 1).fill(1);
    for (let i = 0; i < drawings.length; i++) starts[i + 1] = starts[i]! + drawings[i]!.holdFrames;
    startsByList.set(drawings, starts);
  }
  return starts;
}

/** Frames in one pass. Hidden drawings keep theirs. */
export function sequenceLength(sequence: SequenceNode): number {
  return startFrames(sequence)[sequence.drawings.length]! - 1;
}

export function shotLength({ sequences, cutFrames }: Pick<ShotContent, 'sequences' | 'cutFrames'>): number {
  if (cutFrames) return cutFrames;
  return sequences.reduce((most, each) => (each.recovered ? most : Math.max(most, sequenceLength(each))), 0);
}

/** One showing of a drawing. On a loop's repeat, `firstFrame` is that of the repeat. */
export interface Exposure {
  readonly drawing: DrawingNode;
  readonly index: number;
  readonly firstFrame: number;
}

/** The index of the drawing that holds `frame` in the first pass; the last one for any later frame. */
export function drawingIndexAt(sequence: SequenceNode, frame: number): number {
  const starts = startFrames(sequence);
  let [low, high] = [0, sequence.drawings.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle]! <= frame) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** What a sequence holds at a frame, hidden or not. A loop repeats until `shotFrames`. */
export function exposureAt(sequence: SequenceNode, frame: number, shotFrames: number): Exposure | undefined {
  const length = sequenceLength(sequence);
  const lastFrame = sequence.loop ? Math.max(length, shotFrames) : length;
  if (length === 0 || frame < 1 || frame > lastFrame) return undefined;
  const passStart = Math.floor((frame - 1) / length) * length;
  const index = drawingIndexAt(sequence, frame - passStart);
  return { drawing: sequence.drawings[index]!, index, firstFrame: passStart + startFrames(sequence)[index]! };
}

/** "frame 30 · 1s" */
export function frameLabel(frame: number, fps: number): string {
  return `frame ${frame} · ${Math.floor(frame / fps)}s`;
}

/** A length as animators write it: "1s 20f", "4s" or "12f". */
export function durationLabel(frames: number, fps: number): string {
  const [seconds, rest] = [Math.floor(frames / fps), frames % fps];
  if (seconds === 0) return `${rest}f`;
  return rest === 0 ? `${seconds}s` : `${seconds}s ${rest}f`;
}
