import {
  bitmapKeySchema,
  bitmapRevisionOf,
  childrenOf,
  descendantsOf,
  findDrawing,
  findLayer,
  IDENTITY,
  idSchema,
  layerSchema,
  layerSettingsSchema,
  newLayer,
  pictureOf,
  picturesSeenIn,
  transformSchema,
  withDependents,
  type DrawingNode,
  type Layer,
  type LayerNode,
  type Op,
  type ShotContent,
} from '@pegbar/model';
import type { z } from 'zod';
import { placeAt, placing, type RecordKind } from './record-kind.ts';

const patchSchema = layerSettingsSchema
  .extend({
    parentGroupId: idSchema.nullable(),
    bitmapKey: bitmapKeySchema.nullable().describe('A file that is uploaded already, or null for no pixels.'),
    transform: transformSchema.describe(
      'Where the bitmap lies. With a bitmapKey, it defaults to the identity.',
    ),
  })
  .partial()
  .extend(placing);
const inputSchema = patchSchema.extend({ kind: layerSchema.shape.kind });
type Patch = z.infer<typeof patchSchema>;

interface Found {
  readonly drawing: DrawingNode;
  readonly layer: LayerNode;
}

function recordOf({ drawing, layer }: Found): Layer {
  const { order: _order, ...fields } = layer;
  const position = childrenOf(drawing.layers, layer.parentGroupId).indexOf(layer);
  return { ...fields, drawingId: drawing.id, position, bitmapRevision: bitmapRevisionOf(layer) };
}

function find({ sequences }: ShotContent, layerId: string): Found | undefined {
  for (const drawing of sequences.flatMap(({ drawings }) => drawings)) {
    const layer = findLayer(drawing, layerId);
    if (layer) return { drawing, layer };
  }
  return undefined;
}

function update(_content: ShotContent, found: Found, patch: Patch): Op[] {
  const { drawing, layer } = found;
  const {
    position,
    parentGroupId = layer.parentGroupId,
    bitmapKey,
    transform,
    revision: _revision,
    ...set
  } = patch;
  const target = { drawingId: drawing.id, layerId: layer.id };
  const ops: Op[] = [];

  if (
    parentGroupId !== layer.parentGroupId ||
    (position !== undefined && position !== recordOf(found).position)
  ) {
    const others = childrenOf(drawing.layers, parentGroupId).filter(
      (each) => each !== layer && each.maskOf !== layer.id,
    );
    // A mask cannot move by itself, so it stops being one first, or becomes one afterwards.
    if (set.maskOf !== undefined) ops.push({ type: 'updateLayer', ...target, set: { maskOf: null } });
    ops.push({ type: 'moveLayer', ...target, parentGroupId, place: placeAt(others, position) });
  }
  ops.push({ type: 'updateLayer', ...target, set });

  if (bitmapKey !== undefined || transform !== undefined) {
    const picture = {
      bitmapKey: bitmapKey === undefined ? layer.bitmapKey : bitmapKey,
      transform: transform ?? IDENTITY,
    };
    ops.push({ type: 'setBitmap', ...target, saw: pictureOf(layer), picture });
  }
  return ops;
}

export const LAYERS: RecordKind<Found, z.infer<typeof inputSchema>, Patch> = {
  noun: 'layer',
  parent: 'drawing',
  listOrder: 'the bottom one first, and each group before its own layers',
  recordSchema: layerSchema,
  inputSchema,
  patchSchema,

  find,
  show: (_shot, found) => recordOf(found),
  list({ content }, drawingId) {
    const drawing = findDrawing(content, drawingId)?.drawing;
    return drawing ? descendantsOf(drawing.layers, null).map((layer) => recordOf({ drawing, layer })) : [];
  },

  create(content, drawingId, id, { position, name, ...fields }) {
    const layers = findDrawing(content, drawingId)?.drawing.layers ?? [];
    const layer = newLayer({ ...fields, id, name: name ?? `Layer ${layers.length + 1}` });
    return {
      type: 'addLayer',
      drawingId,
      place: placeAt(childrenOf(layers, layer.parentGroupId), position),
      layer,
    };
  },

  update,

  remove: ({ drawing, layer }) => ({
    type: 'deleteLayer',
    drawingId: drawing.id,
    layerId: layer.id,
    saw: picturesSeenIn(withDependents(drawing.layers, layer)),
  }),
};
