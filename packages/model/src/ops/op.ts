import { z } from 'zod';
import { idSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { orderSchema, placeSchema } from '../order.ts';
import { pictureSchema } from '../picture.ts';
import { keyFrameSchema, keySchema, keySettingsSchema, motionSettingsSchema } from '../records/motion.ts';
import {
  drawingFieldsSchema,
  drawingSettingsSchema,
  holdFramesSchema,
  layerFieldsSchema,
  layerSettingsSchema,
  painterSchema,
  sequenceFieldsSchema,
  sequenceSettingsSchema,
} from '../records/shot.ts';
import { soundClipFieldsSchema, soundClipSettingsSchema, soundtrackUseSchema } from '../records/sound.ts';

// A new record may bring its children. Without order keys, they take the order of their list.
const order = orderSchema.optional();
const celShape = {
  layers: z.array(layerFieldsSchema.extend({ order })).readonly().default([]),
  /** It brings no layers, and shows those of a cel that the shot has already. */
  isRepeat: z.boolean().optional(),
};
const newDrawingSchema = drawingFieldsSchema.extend(celShape);
const newSequenceSchema = sequenceFieldsSchema.extend({
  drawings: z.array(newDrawingSchema.extend({ order })).readonly().default([]),
});
export type NewDrawing = z.infer<typeof newDrawingSchema>;
export type NewSequence = z.infer<typeof newSequenceSchema>;

/** The pictures that the author saw in what is being deleted, by layer id. Empty layers are left out. */
const saw = z.record(idSchema, pictureSchema);
export type SeenPictures = z.infer<typeof saw>;

/** Enough of a layer to rebuild it in "Recovered", should it be gone when its pixels arrive. */
const layerNoteSchema = layerSettingsSchema
  .pick({ name: true, opacity: true, blendMode: true })
  .extend({ order });
export type LayerNote = z.infer<typeof layerNoteSchema>;

/** Settling a conflict makes its copy an ordinary layer. */
const layerUpdateSchema = layerSettingsSchema.extend({ conflictOf: idSchema.nullable() });

const step = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

const [sequenceId, drawingId, layerId, place] = [idSchema, idSchema, idSchema, placeSchema];

/** Null names the camera. */
const track = { sequenceId: idSchema.nullable() };

const steps = [
  step('addSequence', { place, sequence: newSequenceSchema }),
  step('updateSequence', { sequenceId, set: sequenceSettingsSchema.partial().strict() }),
  step('moveSequence', { sequenceId, place }),
  step('deleteSequence', { sequenceId, saw }),

  step('setKey', { ...track, key: keySchema }),
  step('updateKey', { ...track, frame: keyFrameSchema, set: keySettingsSchema.partial().strict() }),
  step('deleteKey', { ...track, frame: keyFrameSchema }),
  step('updateMotion', { sequenceId, set: motionSettingsSchema.partial().strict() }),

  step('addDrawing', { sequenceId, place, drawing: newDrawingSchema }),
  step('setHold', { drawingId, holdFrames: holdFramesSchema }),
  step('updateDrawing', { drawingId, set: drawingSettingsSchema.partial().strict() }),
  /** Links a drawing with others, or gives it a new cel of its own. */
  step('setCel', { drawingId, celId: idSchema, ...celShape, saw }),
  step('moveDrawing', { drawingId, sequenceId, place }),
  step('deleteDrawing', { drawingId, saw }),

  step('addLayer', { drawingId, place, layer: layerFieldsSchema }),
  step('updateLayer', { drawingId, layerId, set: layerUpdateSchema.partial().strict() }),
  step('moveLayer', { drawingId, layerId, parentGroupId: idSchema.nullable(), place, maskOrder: order }),
  step('deleteLayer', { drawingId, layerId, saw }),
  step('setBitmap', {
    drawingId,
    layerId,
    saw: pictureSchema,
    picture: pictureSchema,
    paintedBy: painterSchema.nullable().optional(),
    note: layerNoteSchema.optional(),
  }),

  step('addSoundClip', { place, clip: soundClipFieldsSchema }),
  step('updateSoundClip', { clipId: idSchema, set: soundClipSettingsSchema.partial().strict() }),
  step('deleteSoundClip', { clipId: idSchema }),
  step('updateSoundtrackUse', { set: soundtrackUseSchema.partial().strict() }),
] as const;

const stepSchema = z.discriminatedUnion('type', steps);

export const opSchema = z.discriminatedUnion('type', [
  ...steps,
  step('together', { steps: z.array(stepSchema).max(LIMITS.stepsInBatch).readonly() }),
]);

/** An op that does one thing. */
export type Step = z.infer<typeof stepSchema>;
export type StepOf<Type extends Step['type']> = Extract<Step, { type: Type }>;

/** The only way to change a shot's content: one step, or several that apply together or not at all. */
export type Op = z.infer<typeof opSchema>;

export function stepsOf(op: Op): readonly Step[] {
  return op.type === 'together' ? op.steps : [op];
}

export function together(ops: readonly Op[]): Op {
  const all = ops.flatMap(stepsOf);
  return all.length === 1 ? all[0]! : { type: 'together', steps: all };
}
