import type { Picture } from '../picture.ts';
import { stepsOf, type NewDrawing, type Op, type Step } from './op.ts';

/** A picture that an op puts on a layer. */
export interface WrittenPicture {
  readonly drawingId: string;
  readonly layerId: string;
  readonly picture: Picture;
  /** What it replaces; nothing for a new layer. */
  readonly saw?: Picture;
}

function inDrawing({ id, layers }: NewDrawing): WrittenPicture[] {
  return layers.map((layer) => ({ drawingId: id, layerId: layer.id, picture: layer }));
}

function inStep(step: Step): WrittenPicture[] {
  if (step.type === 'setBitmap') return [step];
  if (step.type === 'addLayer')
    return [{ drawingId: step.drawingId, layerId: step.layer.id, picture: step.layer }];
  if (step.type === 'addDrawing') return inDrawing(step.drawing);
  return step.type === 'addSequence' ? step.sequence.drawings.flatMap(inDrawing) : [];
}

export function picturesWrittenBy(op: Op): WrittenPicture[] {
  return stepsOf(op).flatMap(inStep);
}

/** The files that must exist before these ops apply, each once. */
export function bitmapKeysNeededBy(ops: readonly Op[]): string[] {
  return [...new Set(ops.flatMap(picturesWrittenBy).flatMap(({ picture }) => picture.bitmapKey ?? []))];
}
