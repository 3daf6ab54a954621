import { IDENTITY, type Placement, type Transform } from '@pegbar/model';
import { compose } from '../geometry.ts';
import type { DrawStep } from './draw-step.ts';
import { passedThrough } from './grouping.ts';

/** The move joins each bitmap's own transform, so that it is resampled once and needs no buffer. */
function moved(step: DrawStep, by: Transform): DrawStep {
  const all = (steps: readonly DrawStep[]) => steps.map((each) => moved(each, by));
  if (step.type === 'bitmap' || step.type === 'live') {
    return { ...step, transform: compose(by, step.transform ?? IDENTITY) };
  }
  if (step.type === 'clip') return { ...step, base: all(step.base), steps: all(step.steps) };
  return { ...step, steps: all(step.steps), ...(step.mask && { mask: moved(step.mask, by) }) };
}

export function placedSteps(steps: DrawStep[], { transform, opacity }: Placement): DrawStep[] {
  if (opacity === 0) return [];
  const isStill = transform.every((value, i) => value === IDENTITY[i]);
  return passedThrough(isStill ? steps : steps.map((step) => moved(step, transform)), opacity);
}
