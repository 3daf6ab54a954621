import {
  celOf,
  exposureAt,
  isLinked,
  LIMITS,
  picturesLeavingWith,
  repeatOf,
  shotLength,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { insertSteps, splitSteps } from './drawing-ops.ts';
import { appendAtSteps } from './reach.ts';

interface Repeat {
  readonly sequence: SequenceNode;
  readonly source: DrawingNode;
  readonly frame: number;
  /** It is held until the next drawing or the shot's end, and past the shot's end for this long. */
  readonly holdFrames: number;
}

export const isPainted = ({ layers }: DrawingNode) => layers.some(({ bitmapKey }) => bitmapKey !== null);

/**
 * Shows `source` from a frame on, and moves no later drawing. Where it takes the place of artwork that is shown
 * nowhere else, that is `displaced` to the end of the sequence.
 */
export function repeatSteps(
  content: ShotContent,
  { sequence, source, frame, holdFrames }: Repeat,
  newId: () => string,
): { steps: Step[]; displaced?: DrawingNode } {
  const toShotEnd = Math.min(shotLength(content) - frame + 1, LIMITS.holdFrames);
  const repeat = repeatOf(source, { id: newId(), holdFrames: toShotEnd > 0 ? toShotEnd : holdFrames });
  const exposure = exposureAt(sequence, frame, shotLength(content));
  if (!exposure) return { steps: appendAtSteps(sequence, frame, repeat, newId) };
  const { drawing, index, firstFrame } = exposure;
  if (celOf(drawing) === celOf(source) && !drawing.hidden) return { steps: [] };
  if (frame > firstFrame)
    return { steps: splitSteps({ sequence, index: index + 1 }, repeat, frame - firstFrame) };

  const drawingId = drawing.id;
  if (isPainted(drawing) && celOf(drawing) !== celOf(source) && !isLinked(content.sequences, drawing)) {
    const steps = insertSteps({ sequence, index }, [{ ...repeat, holdFrames: drawing.holdFrames }], false);
    const after = sequence.drawings.at(-1)!.id;
    if (after !== drawingId)
      steps.push({ type: 'moveDrawing', drawingId, sequenceId: sequence.id, place: { after } });
    return { steps, displaced: drawing };
  }
  const steps: Step[] = drawing.hidden ? [{ type: 'updateDrawing', drawingId, set: { hidden: false } }] : [];
  if (celOf(drawing) === celOf(source)) return { steps };
  const saw = picturesLeavingWith(content, [drawing]);
  return {
    steps: [...steps, { type: 'setCel', drawingId, celId: celOf(source), layers: [], isRepeat: true, saw }],
  };
}
