import { layersIn, type BlendMode, type ShotContent } from '@pegbar/model';
import { layerSteps, type DrawStep } from '@pegbar/render';
import type { Layers } from './tree.ts';

// Two trees are compared by algebra, not by pixels: their steps are rewritten to one form, by rules that each
// keep the picture. So "the same" holds at every frame and off the canvas too, and a doubt counts as a change.

/** Layers in one of these modes can be blended with each other first, and with what lies below afterwards. */
const ASSOCIATIVE: readonly BlendMode[] = ['normal', 'multiply', 'screen', 'add'];

type BlendedStep = Exclude<DrawStep, { type: 'fade' }>;

/** On nothing, the first step has no backdrop to fade or blend with. */
function onNothing(steps: readonly DrawStep[]): [BlendedStep, ...DrawStep[]] {
  const [first, ...rest] = steps;
  const alone: BlendedStep =
    first?.type === 'fade' ? { ...first, type: 'flatten', blend: 'normal' } : { ...first!, blend: 'normal' };
  const isUnchanged = alone.type === 'flatten' && alone.opacity === 1 && !alone.mask;
  const lowest = isUnchanged ? onNothing(alone.steps) : rewritten(alone);
  return [...lowest, ...rest.flatMap(onBackdrop)];
}

function onBackdrop(step: DrawStep): DrawStep[] {
  return step.type === 'fade' ? [{ ...step, steps: step.steps.flatMap(onBackdrop) }] : rewritten(step);
}

function rewritten(step: BlendedStep): [BlendedStep, ...DrawStep[]] {
  const { blend, opacity } = step;
  if (step.type === 'flatten') {
    const [first, ...rest] = onNothing(step.steps);
    if (!step.mask && rest.length === 0) return [{ ...first, blend, opacity: first.opacity * opacity }];
    const isAlike = rest.every((each) => each.type !== 'fade' && each.blend === blend);
    if (!step.mask && opacity === 1 && isAlike && ASSOCIATIVE.includes(blend))
      return [{ ...first, blend }, ...rest];
    return [
      { type: 'flatten', steps: [first, ...rest], blend, opacity, ...(step.mask && { mask: step.mask }) },
    ];
  }
  if (step.type !== 'clip') return [step];

  const [first, ...rest] = onNothing(step.base);
  const steps = step.steps.flatMap(onBackdrop);
  if (rest.length > 0) return [{ ...step, base: [first, ...rest], steps }];
  // Clipping leaves alpha alone, so a base's opacity can come afterwards, and two rounds of clipping are one.
  const inner = first.type === 'clip' ? first : { base: [{ ...first, opacity: 1 }], steps: [] };
  return [{ ...step, base: inner.base, steps: [...inner.steps, ...steps], opacity: first.opacity * opacity }];
}

function formOf(layers: Layers, hasBackdrop: boolean): string {
  const steps = layerSteps(layers);
  const form = hasBackdrop || steps.length === 0 ? steps.flatMap(onBackdrop) : onNothing(steps);
  return JSON.stringify(form, (key, value: unknown) =>
    key === 'opacity' ? Number(value).toFixed(6) : value,
  );
}

export function lookTheSame(a: Layers, b: Layers, hasBackdrop: boolean): boolean {
  return formOf(a, hasBackdrop) === formOf(b, hasBackdrop);
}

/** Whether a lower sequence has artwork for a drawing's layers to blend with. The paper does not count. */
export function hasArtworkBelow({ sequences }: ShotContent, drawingId: string): boolean {
  const index = sequences.findIndex(({ drawings }) => drawings.some(({ id }) => id === drawingId));
  return layersIn(sequences.slice(0, index)).some(({ bitmapKey }) => bitmapKey !== null);
}
