import { exposureAt, shotLength, type SequenceNode, type ShotContent } from '@pegbar/model';
import { bitmapKeysIn, layerSteps } from '@pegbar/render';
import { frameAfter, type Direction, type FrameRange } from '../timeline/playback.ts';

const DRAWINGS_AHEAD = 4;

/** What will be shown soon, nearest first: further on while playing, and one drawing each way while paused. */
export function keysAhead(
  content: ShotContent,
  from: number,
  playing: Direction | undefined,
  loop: FrameRange,
): string[] {
  const shotFrames = shotLength(content);

  /** The bitmaps of a sequence's next drawings, one list a drawing. */
  function upcoming(sequence: SequenceNode, direction: Direction, count: number): string[][] {
    let frame = from;
    return Array.from({ length: count }, () => {
      const here = exposureAt(sequence, frame, shotFrames);
      const [first, last] = here
        ? [here.firstFrame, here.firstFrame + here.drawing.holdFrames - 1]
        : [frame, Infinity];
      const edge = direction === 'forward' ? Math.min(last, loop.last) : Math.max(first, loop.first);
      frame = frameAfter(edge, 1, direction, loop);
      const drawing = exposureAt(sequence, frame, shotFrames)?.drawing;
      return drawing && !drawing.hidden ? bitmapKeysIn(layerSteps(drawing.layers)) : [];
    });
  }

  const runs = content.sequences
    .filter(({ hidden }) => !hidden)
    .flatMap((sequence) =>
      playing
        ? [upcoming(sequence, playing, DRAWINGS_AHEAD)]
        : [upcoming(sequence, 'forward', 1), upcoming(sequence, 'backward', 1)],
    );
  return Array.from({ length: DRAWINGS_AHEAD }, (_, i) => runs.flatMap((lists) => lists[i] ?? [])).flat();
}
