import type { z } from 'zod';
import { celOf } from './cels.ts';
import type { DrawingNode } from './content.ts';
import { picturesSeenIn } from './ops/checks.ts';
import type { NewDrawing, NewSequence, StepOf } from './ops/op.ts';
import { NO_PICTURE } from './picture.ts';
import {
  drawingFieldsSchema,
  layerFieldsSchema,
  sequenceFieldsSchema,
  type LayerFields,
} from './records/shot.ts';

/** Animation is usually drawn "on twos". */
const FIRST_HOLD_FRAMES = 2;

export function newLayer(fields: z.input<typeof layerFieldsSchema>): LayerFields {
  return layerFieldsSchema.parse(fields);
}

export function newDrawing(
  fields: z.input<typeof drawingFieldsSchema>,
  layers: NewDrawing['layers'] = [],
): NewDrawing {
  return { ...drawingFieldsSchema.parse(fields), layers };
}

export function newSequence(
  fields: z.input<typeof sequenceFieldsSchema>,
  drawings: NewSequence['drawings'] = [],
): NewSequence {
  return { ...sequenceFieldsSchema.parse(fields), drawings };
}

export function blankDrawing(newId: () => string): NewDrawing {
  return newDrawing({ id: newId(), holdFrames: FIRST_HOLD_FRAMES }, [
    newLayer({ id: newId(), name: 'Layer 1' }),
  ]);
}

/** One drawing with one layer, ready to draw on. */
export function blankSequence(name: string, newId: () => string): NewSequence {
  return newSequence({ id: newId(), name }, [blankDrawing(newId)]);
}

/** Copies layers under new ids. Links between them follow; the files are shared. */
export function copyOfLayers<T extends LayerFields>(layers: readonly T[], newId: () => string): T[] {
  const ids = new Map(layers.map(({ id }) => [id, newId()]));
  const follow = (id: string | null) => (id === null ? null : (ids.get(id) ?? id));
  return layers.map((layer) => ({
    ...layer,
    id: ids.get(layer.id)!,
    parentGroupId: follow(layer.parentGroupId),
    maskOf: follow(layer.maskOf),
    conflictOf: null,
  }));
}

/** It is linked with nothing. */
export function copyOfDrawing({ celId: _, ...drawing }: DrawingNode, newId: () => string): NewDrawing {
  return { ...drawing, id: newId(), layers: copyOfLayers(drawing.layers, newId) };
}

/** As an op adds a drawing whose cel is in the shot already. */
export function asRepeat<Drawing extends NewDrawing>(drawing: Drawing): Drawing {
  return { ...drawing, layers: [], isRepeat: true };
}

/** A new drawing that is linked with `source`. */
export function repeatOf(source: NewDrawing, fields: z.input<typeof drawingFieldsSchema>): NewDrawing {
  return asRepeat(newDrawing({ ...fields, celId: celOf(source) }));
}

/** Copies drawings in the order in which they will be added. Copies are linked with each other as their originals are. */
export function drawingCopier(newId: () => string): (drawing: DrawingNode) => NewDrawing {
  const copiedCels = new Map<string, string>();
  return (drawing) => {
    const celId = copiedCels.get(celOf(drawing));
    if (celId) return asRepeat({ ...drawing, id: newId(), celId });
    const copy = copyOfDrawing(drawing, newId);
    copiedCels.set(celOf(drawing), copy.id);
    return copy;
  };
}

/** Readies drawings to be put back, in turn, among those that show the cels `present`. Each cel is brought once. */
export function drawingReturner(present: Iterable<string>) {
  const celIds = new Set(present);
  return <Drawing extends NewDrawing>(drawing: Drawing): Drawing => {
    if (celIds.has(celOf(drawing))) return asRepeat(drawing);
    celIds.add(celOf(drawing));
    return drawing;
  };
}

/** Gives a drawing layers of its own, which look the same. */
export function unlinkStep(drawing: DrawingNode, newId: () => string): StepOf<'setCel'> {
  const layers = copyOfLayers(drawing.layers, newId);
  return {
    type: 'setCel',
    drawingId: drawing.id,
    celId: newId(),
    layers,
    saw: picturesSeenIn(drawing.layers),
  };
}

/** The drawing that follows another: the same hold and layers, with nothing on them. */
export function emptyDrawingLike(drawing: DrawingNode, newId: () => string): NewDrawing {
  const structure = drawing.layers.filter(({ conflictOf }) => conflictOf === null);
  // An empty mask would hide all that is drawn under it, and an empty layer with its alpha locked takes no paint.
  const layers = copyOfLayers(structure, newId)
    .filter(({ maskOf }) => maskOf === null)
    .map(
      (layer) =>
        ({
          ...layer,
          ...NO_PICTURE,
          paintedBy: null,
          alphaLocked: false,
          kind: layer.kind === 'image' ? 'paint' : layer.kind,
        }) as const,
    );
  return newDrawing({ id: newId(), holdFrames: drawing.holdFrames }, layers);
}
