import { exposureAt, shotLength, type SequenceNode, type ShotContent } from '@pegbar/model';
import { bitmapKeysIn, layerSteps } from '@pegbar/render';
import { frameAfter, type Direction } from '../timeline/playback.ts';

const DRAWINGS_AHEAD = 4;

/** The bitmaps of a sequence's next drawings, one list a drawing. */
function upcoming(
  sequence: SequenceNode,
  from: number,
  direction: Direction,
  count: number,
  shotFrames: number,
) {
  const lists: string[][] = [];
  let frame = from;
  for (let i = 0; i < count; i++) {
    const here = exposureAt(sequence, frame, shotFrames);
    if (direction === 'forward')
      frame = here ? Math.min(here.firstFrame + here.drawing.holdFrames - 1, shotFrames) : shotFrames;
    else frame = here?.firstFrame ?? frame;
    frame = frameAfter(frame, 1, direction, shotFrames);
    const drawing = exposureAt(sequence, frame, shotFrames)?.drawing;
    lists.push(drawing && !drawing.hidden ? bitmapKeysIn(layerSteps(drawing.layers)) : []);
  }
  return lists;
}

/** What will be shown soon, nearest first: further on while playing, and one drawing each way while paused. */
export function keysAhead(content: ShotContent, frame: number, playing: Direction | undefined): string[] {
  const shotFrames = shotLength(content);
  const runs = content.sequences
    .filter(({ hidden }) => !hidden)
    .flatMap((sequence) =>
      playing
        ? [upcoming(sequence, frame, playing, DRAWINGS_AHEAD, shotFrames)]
        : (['forward', 'backward'] as const).map((way) => upcoming(sequence, frame, way, 1, shotFrames)),
    );
  return Array.from({ length: DRAWINGS_AHEAD }, (_, i) => runs.flatMap((lists) => lists[i] ?? [])).flat();
}
