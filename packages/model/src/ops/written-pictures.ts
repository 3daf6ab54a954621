import type { Picture } from '../picture.ts';
import type { Painter } from '../records/shot.ts';
import { stepsOf, type LayerNote, type NewDrawing, type Op, type Step } from './op.ts';

/** A picture that an op puts on a layer. */
export interface WrittenPicture {
  readonly drawingId: string;
  readonly layerId: string;
  readonly picture: Picture;
  /** What it replaces; nothing for a new layer. */
  readonly saw?: Picture | undefined;
  readonly paintedBy?: Painter | null | undefined;
  readonly note?: LayerNote | undefined;
}

function onNewLayer(drawingId: string, layer: NewDrawing['layers'][number]): WrittenPicture {
  return { drawingId, layerId: layer.id, picture: layer, paintedBy: layer.paintedBy, note: layer };
}

function inDrawing({ id, layers }: Pick<NewDrawing, 'id' | 'layers'>): WrittenPicture[] {
  return layers.map((layer) => onNewLayer(id, layer));
}

function inStep(step: Step): WrittenPicture[] {
  if (step.type === 'setBitmap') return [step];
  if (step.type === 'addLayer')
    return [onNewLayer(step.drawingId, { ...step.layer, order: step.place.order })];
  if (step.type === 'addDrawing') return inDrawing(step.drawing);
  if (step.type === 'setCel') return inDrawing({ id: step.drawingId, layers: step.layers });
  return step.type === 'addSequence' ? step.sequence.drawings.flatMap(inDrawing) : [];
}

export function picturesWrittenBy(op: Op): WrittenPicture[] {
  return stepsOf(op).flatMap(inStep);
}

/** The files that must exist before these ops apply, each once. */
export function bitmapKeysNeededBy(ops: readonly Op[]): string[] {
  return [...new Set(ops.flatMap(picturesWrittenBy).flatMap(({ picture }) => picture.bitmapKey ?? []))];
}
