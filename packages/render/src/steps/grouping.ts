import { isPlainCover, type Blending, type DrawStep } from './draw-step.ts';

// Each group costs a buffer on every frame, so these give the cheapest steps that make the same picture.

export const UNCHANGED: Blending = { blend: 'normal', opacity: 1 };

export function flattened(steps: DrawStep[], { blend, opacity }: Blending, mask?: DrawStep): DrawStep[] {
  const [first] = steps;
  if (!first) return [];
  if (mask) return [{ type: 'flatten', steps, blend, opacity, mask }];
  // On nothing, every blend mode gives the source.
  if (steps.length === 1 && first.type !== 'fade') {
    return [{ ...first, blend, opacity: first.opacity * opacity }];
  }
  if (blend === 'normal' && opacity === 1 && steps.every(isPlainCover)) return steps;
  return [{ type: 'flatten', steps, blend, opacity }];
}

export function passedThrough(steps: DrawStep[], opacity: number, mask?: DrawStep): DrawStep[] {
  if (opacity === 1 && !mask) return steps;
  if (steps.every(isPlainCover)) return flattened(steps, { blend: 'normal', opacity }, mask);
  return [{ type: 'fade', steps, opacity, ...(mask && { mask }) }];
}

export function clippedTo(base: DrawStep[], steps: DrawStep[], { blend, opacity }: Blending): DrawStep[] {
  if (base.length === 0 || steps.length === 0) return flattened(base, { blend, opacity });
  return [{ type: 'clip', base, steps, blend, opacity }];
}
