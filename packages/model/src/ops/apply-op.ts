import type { ShotContent } from '../content.ts';
import { parseBitmapKey } from '../picture.ts';
import type { Outcome } from './checks.ts';
import { addDrawing, deleteDrawing, moveDrawing, setCel, setHold, updateDrawing } from './drawing-steps.ts';
import { deleteKey, setKey, updateKey, updateMotion } from './key-steps.ts';
import { addLayer, deleteLayer, moveLayer, setBitmap, updateLayer } from './layer-steps.ts';
import { stepsOf, together, type Op, type Step, type StepOf } from './op.ts';
import { Refusal } from './refusal.ts';
import { addSequence, deleteSequence, moveSequence, updateSequence } from './sequence-steps.ts';
import { addSoundClip, deleteSoundClip, updateSoundClip, updateSoundtrackUse } from './sound-steps.ts';
import { bitmapKeysNeededBy } from './written-pictures.ts';

const STEPS: { [Type in Step['type']]: (content: ShotContent, step: StepOf<Type>) => Outcome } = {
  addSequence,
  updateSequence,
  moveSequence,
  deleteSequence,
  setKey,
  updateKey,
  deleteKey,
  updateMotion,
  addDrawing,
  setHold,
  updateDrawing,
  setCel,
  moveDrawing,
  deleteDrawing,
  addLayer,
  updateLayer,
  moveLayer,
  deleteLayer,
  setBitmap,
  addSoundClip,
  updateSoundClip,
  deleteSoundClip,
  updateSoundtrackUse,
};

function applyStep<Type extends Step['type']>(content: ShotContent, type: Type, step: StepOf<Type>): Outcome {
  return STEPS[type](content, step);
}

export function namesOnlyOwnFiles({ filmId }: ShotContent, op: Op): boolean {
  return bitmapKeysNeededBy([op]).every((key) => parseBitmapKey(key)?.filmId === filmId);
}

/** The app and the server both change a shot through this function, and so agree on the result. */
export function applyOp(content: ShotContent, op: Op): Outcome | Refusal {
  if (!namesOnlyOwnFiles(content, op))
    return new Refusal('invalid', 'A layer can only show files of its own film.');
  const inverses: Op[] = [];
  let current = content;
  try {
    for (const step of stepsOf(op)) {
      const outcome = applyStep(current, step.type, step);
      current = outcome.content;
      inverses.push(outcome.inverse);
    }
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
  return { content: current, inverse: together(inverses.reverse()) };
}
