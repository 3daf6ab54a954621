import { exposureAt, shotLength, type SequenceNode, type ShotContent } from '@pegbar/model';
import type { DrawStep } from './draw-step.ts';
import { layerSteps, type StepOptions } from './layer-steps.ts';

/** What one sequence shows at a frame. A loop repeats until `shotFrames`. */
export function sequenceSteps(
  sequence: SequenceNode,
  frame: number,
  shotFrames: number,
  options?: StepOptions,
): DrawStep[] {
  const drawing = sequence.hidden ? undefined : exposureAt(sequence, frame, shotFrames)?.drawing;
  return drawing && !drawing.hidden ? layerSteps(drawing.layers, options) : [];
}

/** All the sequences at a frame, without the paper. */
export function frameSteps(content: ShotContent, frame: number, options?: StepOptions): DrawStep[] {
  const shotFrames = shotLength(content);
  return content.sequences.flatMap((sequence) => sequenceSteps(sequence, frame, shotFrames, options));
}
