import { z } from 'zod';
import { celOf, drawingsIn, oneOfEachCel } from './cels.ts';
import { orderSchema } from './order.ts';
import type { Key } from './records/motion.ts';
import {
  drawingFieldsSchema,
  layerFieldsSchema,
  sequenceFieldsSchema,
  type DrawingFields,
  type LayerFields,
  type SequenceFields,
} from './records/shot.ts';
import { soundClipFieldsSchema, type SoundClipFields, type SoundtrackUse } from './records/sound.ts';

// A shot's content is an immutable tree. An op copies only the path to what it changes,
// so "is this the same object?" answers "did this change?". Every list is sorted by `order`.

export interface LayerNode extends Readonly<LayerFields> {
  readonly order: string;
}

export interface DrawingNode extends Readonly<DrawingFields> {
  readonly order: string;
  /** All of its layers, whatever their group. `childrenOf` gives one level, bottom first. */
  readonly layers: readonly LayerNode[];
}

export interface SequenceNode extends Readonly<SequenceFields> {
  readonly order: string;
  readonly drawings: readonly DrawingNode[];
}

export interface SoundClipNode extends Readonly<SoundClipFields> {
  readonly order: string;
}

export interface ShotContent {
  readonly filmId: string;
  /** The shot's own, here because timing needs it. No op changes it. */
  readonly cutFrames?: number | null;
  /** Bottom first. */
  readonly sequences: readonly SequenceNode[];
  /** The camera's keys. Left out while there are none. */
  readonly camera?: readonly Key[];
  readonly soundClips: readonly SoundClipNode[];
  readonly soundtrackUse: Readonly<SoundtrackUse>;
}

export function emptyContent(filmId: string): ShotContent {
  return {
    filmId,
    sequences: [],
    soundClips: [],
    soundtrackUse: { offsetFrames: null, muted: false, level: 1 },
  };
}

const layerNodeSchema = layerFieldsSchema.extend({ order: orderSchema });
const drawingNodeSchema = drawingFieldsSchema.extend({
  order: orderSchema,
  layers: z.array(layerNodeSchema).readonly(),
});
export const sequenceNodeSchema = sequenceFieldsSchema.extend({
  order: orderSchema,
  drawings: z.array(drawingNodeSchema).readonly(),
});

export const soundClipNodeSchema = soundClipFieldsSchema.extend({ order: orderSchema });

export interface DrawingLocation {
  readonly sequence: SequenceNode;
  readonly drawing: DrawingNode;
}

export function findSequence(content: ShotContent, sequenceId: string): SequenceNode | undefined {
  return content.sequences.find(({ id }) => id === sequenceId);
}

export function findDrawing(content: ShotContent, drawingId: string): DrawingLocation | undefined {
  for (const sequence of content.sequences) {
    const drawing = sequence.drawings.find(({ id }) => id === drawingId);
    if (drawing) return { sequence, drawing };
  }
  return undefined;
}

export function findLayer(drawing: DrawingNode, layerId: string): LayerNode | undefined {
  return drawing.layers.find(({ id }) => id === layerId);
}

/** Each once, however many drawings show it. */
export function layersIn(sequences: readonly SequenceNode[]): LayerNode[] {
  return oneOfEachCel(drawingsIn(sequences)).flatMap(({ layers }) => layers);
}

export function withSequence(content: ShotContent, sequence: SequenceNode): ShotContent {
  return { ...content, sequences: replaced(content.sequences, sequence) };
}

export function withCamera(
  { camera: _camera, ...content }: ShotContent,
  keys: readonly Key[] = [],
): ShotContent {
  return keys.length > 0 ? { ...content, camera: keys } : content;
}

export function withDrawing(content: ShotContent, sequence: SequenceNode, drawing: DrawingNode): ShotContent {
  return withSequence(content, { ...sequence, drawings: replaced(sequence.drawings, drawing) });
}

/** Gives these layers to a drawing, and to all that are linked with it. */
export function withLayersOf(
  content: ShotContent,
  drawing: DrawingNode,
  layers: DrawingNode['layers'],
): ShotContent {
  const celId = celOf(drawing);
  const showsIt = (each: DrawingNode) => celOf(each) === celId;
  const sequences = content.sequences.map((sequence) =>
    sequence.drawings.some(showsIt)
      ? {
          ...sequence,
          drawings: sequence.drawings.map((each) => (showsIt(each) ? { ...each, layers } : each)),
        }
      : sequence,
  );
  return { ...content, sequences };
}

export function replaced<T extends { readonly id: string }>(list: readonly T[], item: T): T[] {
  return list.map((each) => (each.id === item.id ? item : each));
}
