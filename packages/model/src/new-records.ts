import type { z } from 'zod';
import type { DrawingNode } from './content.ts';
import type { NewDrawing, NewSequence } from './ops/op.ts';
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

export function copyOfDrawing(drawing: DrawingNode, newId: () => string): NewDrawing {
  return { ...drawing, id: newId(), layers: copyOfLayers(drawing.layers, newId) };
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
