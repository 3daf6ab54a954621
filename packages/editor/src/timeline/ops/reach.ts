import {
  blankDrawing,
  LIMITS,
  repeatOf,
  sequenceLength,
  type NewDrawing,
  type SequenceNode,
  type Step,
} from '@pegbar/model';

/** Holds the last drawing up to `frame`, by repeats of it if one hold cannot reach, and starts `drawing` there. */
export function appendAtSteps(
  sequence: SequenceNode,
  frame: number,
  drawing: NewDrawing,
  newId: () => string,
): Step[] {
  const last = sequence.drawings.at(-1);
  const steps: Step[] = [];
  let after = last?.id ?? null;
  const append = (added: NewDrawing) => {
    steps.push({ type: 'addDrawing', sequenceId: sequence.id, place: { after }, drawing: added });
    after = added.id;
  };
  let gap = frame - 1 - sequenceLength(sequence);
  if (last && gap > 0) {
    const holdFrames = Math.min(last.holdFrames + gap, LIMITS.holdFrames);
    steps.push({ type: 'setHold', drawingId: last.id, holdFrames });
    gap -= holdFrames - last.holdFrames;
  }
  for (; gap > 0; gap -= LIMITS.holdFrames) {
    const filler = last ? repeatOf(last, { id: newId(), hidden: last.hidden }) : blankDrawing(newId);
    append({ ...filler, holdFrames: Math.min(gap, LIMITS.holdFrames) });
  }
  append(drawing);
  return steps;
}
