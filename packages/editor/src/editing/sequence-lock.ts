import {
  celOf,
  drawingOfCel,
  findDrawing,
  findSequence,
  Refusal,
  stepsOf,
  type DrawingNode,
  type Op,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';

export function reasonLocked({ name }: SequenceNode): string {
  return `The sequence “${name}” is locked. Unlock it to change it.`;
}

/** A drawing's layers are also those of the drawings that it is linked with, which may be in other sequences. */
export function lockedSequenceShowing(
  { sequences }: ShotContent,
  drawing: DrawingNode,
): SequenceNode | undefined {
  return sequences.find((each) => each.locked && drawingOfCel([each], celOf(drawing)));
}

function sequencesChangedBy(content: ShotContent, step: Step): (SequenceNode | undefined)[] {
  if (step.type === 'updateSequence' || step.type === 'moveSequence') return [];
  const found = 'drawingId' in step ? findDrawing(content, step.drawingId) : undefined;
  if (found && ('layerId' in step || step.type === 'addLayer'))
    return [lockedSequenceShowing(content, found.drawing)];
  return [
    'sequenceId' in step && step.sequenceId !== null ? findSequence(content, step.sequenceId) : undefined,
    found?.sequence,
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
