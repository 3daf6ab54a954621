import { applyOp, Refusal, stepsOf, type Op, type ShotContent } from '@pegbar/model';

/**
 * The values that an op would overwrite or delete, which are what its inverse holds. Pictures are left out,
 * since an op names those that it saw, and so are neighbours, which others may add without harm.
 */
export function overwrittenBy(content: ShotContent, op: Op): unknown {
  if (stepsOf(op).every(({ type }) => type === 'setBitmap')) return undefined;
  const outcome = applyOp(content, op);
  if (outcome instanceof Refusal) return undefined;
  return stepsOf(outcome.inverse).map((step) =>
    'place' in step ? { ...step, place: step.place.order } : step,
  );
}
