import { exposureAt, shotLength, type SequenceNode, type ShotContent } from '@pegbar/model';
import type { DrawStep } from './draw-step.ts';
import { passedThrough } from './grouping.ts';
import { layerSteps, type StepOptions } from './layer-steps.ts';

function faded(steps: DrawStep[], { opacity }: SequenceNode): DrawStep[] {
  return opacity === 0 ? [] : passedThrough(steps, opacity);
}

/** What one sequence shows at a frame. A loop repeats until `shotFrames`. */
export function sequenceSteps(
  sequence: SequenceNode,
  frame: number,
  shotFrames: number,
  options?: StepOptions,
): DrawStep[] {
  const drawing = sequence.hidden ? undefined : exposureAt(sequence, frame, shotFrames)?.drawing;
  return drawing && !drawing.hidden ? faded(layerSteps(drawing.layers, options), sequence) : [];
}

/** The shot as it is delivered. Its length stays the same. */
export function withoutGuides(content: ShotContent): ShotContent {
  return {
    ...content,
    sequences: content.sequences.map((each) => (each.guide ? { ...each, hidden: true } : each)),
  };
}

/** All the sequences at a frame, without the paper. */
export function frameSteps(content: ShotContent, frame: number, options?: StepOptions): DrawStep[] {
  const shotFrames = shotLength(content);
  return content.sequences.flatMap((sequence) => sequenceSteps(sequence, frame, shotFrames, options));
}
