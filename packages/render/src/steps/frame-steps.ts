import {
  cameraAt,
  exposureAt,
  placementAt,
  shotLength,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
import type { Size } from '../geometry.ts';
import type { DrawStep } from './draw-step.ts';
import { flattened, passedThrough } from './grouping.ts';
import { layerSteps, type StepOptions } from './layer-steps.ts';
import { placedSteps } from './placed-steps.ts';

function faded(steps: DrawStep[], { opacity }: SequenceNode): DrawStep[] {
  return opacity === 0 ? [] : passedThrough(steps, opacity);
}

/** What one sequence shows at a frame, where it was drawn. A loop repeats until `shotFrames`. */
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

/** What the camera sees, before its own fade. */
export function unfadedSteps(content: ShotContent, frame: number, size: Size): DrawStep[] {
  const shotFrames = shotLength(content);
  return content.sequences.flatMap((sequence) =>
    placedSteps(sequenceSteps(sequence, frame, shotFrames), placementAt(content, sequence, frame, size)),
  );
}

/** All the sequences at a frame, as the camera sees them, without the paper. */
export function frameSteps(content: ShotContent, frame: number, size: Size): DrawStep[] {
  const { opacity } = cameraAt(content, frame, size);
  if (opacity === 0) return [];
  const steps = unfadedSteps(content, frame, size);
  return opacity === 1 ? steps : flattened(steps, { blend: 'normal', opacity });
}
