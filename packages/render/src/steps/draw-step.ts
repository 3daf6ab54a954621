import type { BlendMode, Transform } from '@pegbar/model';

// A picture as plain data. Lists run bottom first, and hold nothing that is hidden or empty.

export interface Blending {
  readonly blend: BlendMode;
  readonly opacity: number;
}

export interface BitmapStep extends Blending {
  readonly type: 'bitmap';
  readonly key: string;
  readonly transform: Transform;
}

/** A layer whose pixels the caller draws. */
export interface LiveStep extends Blending {
  readonly type: 'live';
  readonly layerId: string;
  /** Where its sequence has been moved to. The caller draws as if it had not. */
  readonly transform?: Transform;
}

/** Steps that are drawn on nothing, and then blended as one picture. */
export interface FlattenStep extends Blending {
  readonly type: 'flatten';
  readonly steps: readonly DrawStep[];
  /** Its alpha reveals. */
  readonly mask?: DrawStep;
}

/** Steps that blend with what lies below, and whose effect on it is faded as a whole. */
export interface FadeStep {
  readonly type: 'fade';
  readonly steps: readonly DrawStep[];
  readonly opacity: number;
  readonly mask?: DrawStep;
}

/** Steps that recolour a base and leave its alpha alone. The result is blended as one picture. */
export interface ClipStep extends Blending {
  readonly type: 'clip';
  readonly base: readonly DrawStep[];
  readonly steps: readonly DrawStep[];
}

export type DrawStep = BitmapStep | LiveStep | FlattenStep | FadeStep | ClipStep;

/** Whether a step only covers what lies below it, and so needs no sight of it. */
export function isPlainCover(step: DrawStep): step is Exclude<DrawStep, FadeStep> {
  return step.type !== 'fade' && step.blend === 'normal';
}

function keysOf(step: DrawStep): string[] {
  if (step.type === 'bitmap') return [step.key];
  if (step.type === 'live') return [];
  const shape = step.type === 'clip' ? step.base : step.mask ? [step.mask] : [];
  return [...shape, ...step.steps].flatMap(keysOf);
}

/** Each file that the steps need, once. */
export function bitmapKeysIn(steps: readonly DrawStep[]): string[] {
  return [...new Set(steps.flatMap(keysOf))];
}

/** Equal fingerprints are the same picture, apart from what the caller draws for live layers. */
export function stepsFingerprint(steps: readonly DrawStep[]): string {
  return JSON.stringify(steps);
}
