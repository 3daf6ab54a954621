import {
  findDrawing,
  findSequence,
  Refusal,
  stepsOf,
  type Op,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';

export function reasonLocked({ name }: SequenceNode): string {
  return `The sequence “${name}” is locked. Unlock it to change it.`;
}

function sequencesChangedBy(content: ShotContent, step: Step): (SequenceNode | undefined)[] {
  if (step.type === 'updateSequence' || step.type === 'moveSequence') return [];
  return [
    'sequenceId' in step && step.sequenceId !== null ? findSequence(content, step.sequenceId) : undefined,
    'drawingId' in step ? findDrawing(content, step.drawingId)?.sequence : undefined,
  ];
}

/** A lock guards against slips of the hand, so it is the editor's rule: late work and undo still apply. */
export function lockedAgainst(content: ShotContent, op: Op): Refusal | undefined {
  if (!content.sequences.some(({ locked }) => locked)) return undefined;
  const locked = stepsOf(op)
    .flatMap((step) => sequencesChangedBy(content, step))
    .find((sequence) => sequence?.locked);
  return locked && new Refusal('invalid', reasonLocked(locked));
}
