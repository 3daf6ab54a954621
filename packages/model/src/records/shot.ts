import { z } from 'zod';
import {
  fractionSchema,
  idSchema,
  nameSchema,
  positionSchema,
  sideSchema,
  timestampSchema,
} from '../fields.ts';
import { LIMITS, SHOT_DEFAULTS } from '../limits.ts';
import { bitmapKeySchema, IDENTITY, transformSchema } from '../picture.ts';
import { motionSchema } from './motion.ts';
import { productionSchema } from './production.ts';

const CUT_RANGE = `Use 1 to ${LIMITS.cutFrames} frames.`;
export const cutFramesSchema = z.int(CUT_RANGE).min(1, CUT_RANGE).max(LIMITS.cutFrames, CUT_RANGE);

export const shotSchema = z.object({
  id: idSchema,
  filmId: idSchema,
  name: nameSchema,
  position: positionSchema,
  fps: z.int().min(1).default(SHOT_DEFAULTS.fps),
  width: sideSchema.default(SHOT_DEFAULTS.width),
  height: sideSchema.default(SHOT_DEFAULTS.height),
  frameCount: z.int().min(0),
  /** A length that an admin has fixed. Without one, the shot is as long as its longest sequence. */
  cutFrames: cutFramesSchema.nullable(),
  ...productionSchema.shape,
  revision: z.int().min(0),
  updatedAt: timestampSchema,
  updatedBy: z.string(),
});
export type Shot = z.infer<typeof shotSchema>;

export const shotLockSchema = z.object({ shotId: idSchema, userId: z.string(), acquiredAt: timestampSchema });
export type ShotLock = z.infer<typeof shotLockSchema>;

export const BLEND_MODES = ['normal', 'multiply', 'screen', 'overlay', 'add', 'darken', 'lighten'] as const;
export type BlendMode = (typeof BLEND_MODES)[number];

const HOLD_RANGE = `Hold a drawing for 1 to ${LIMITS.holdFrames} frames.`;
export const holdFramesSchema = z.int(HOLD_RANGE).min(1, HOLD_RANGE).max(LIMITS.holdFrames, HOLD_RANGE);

// "Settings" are the fields that an update op may set. They carry no defaults, so that a partial update stays partial.

export const sequenceSettingsSchema = z.object({
  name: nameSchema,
  hidden: z.boolean(),
  loop: z.boolean(),
  opacity: fractionSchema,
  /** The app leaves its drawings and their timing alone. */
  locked: z.boolean(),
  /** It is shown while working, and left out of what is delivered. */
  guide: z.boolean(),
});

export const drawingSettingsSchema = z.object({
  hidden: z.boolean(),
  mark: z.enum(['key', 'breakdown']).nullable(),
});

export const layerSettingsSchema = z.object({
  name: nameSchema,
  opacity: fractionSchema,
  blendMode: z.enum(BLEND_MODES),
  /** For a group: its layers blend with what lies below the group, and `blendMode` is unused. */
  passThrough: z.boolean(),
  visible: z.boolean(),
  clipped: z.boolean(),
  alphaLocked: z.boolean(),
  maskOf: idSchema.nullable(),
});

// "Fields" are all that a record holds, apart from its parent and its place among its siblings.

const sequence = sequenceSettingsSchema.shape;
export const sequenceFieldsSchema = z.object({
  id: idSchema,
  name: sequence.name,
  hidden: sequence.hidden.default(false),
  loop: sequence.loop.default(false),
  opacity: sequence.opacity.default(1),
  locked: sequence.locked.default(false),
  guide: sequence.guide.default(false),
  /** Holds late work whose place was deleted. It does not count towards the shot's length. */
  recovered: z.boolean().default(false),
  ...motionSchema.partial().shape,
});
export type SequenceFields = z.infer<typeof sequenceFieldsSchema>;

export const drawingFieldsSchema = z.object({
  id: idSchema,
  holdFrames: holdFramesSchema.default(1),
  hidden: drawingSettingsSchema.shape.hidden.default(false),
  mark: drawingSettingsSchema.shape.mark.default(null),
  celId: idSchema
    .optional()
    .describe('Drawings of one cel are linked, and share their layers. Without it, the cel has this id.'),
});
export type DrawingFields = z.infer<typeof drawingFieldsSchema>;

/** Who made a picture, and on which device, as that device says. It only tells "mine" from "theirs". */
export const painterSchema = z.object({ userId: z.string().max(64), deviceId: z.string().max(64) });
export type Painter = z.infer<typeof painterSchema>;

const layer = layerSettingsSchema.shape;
export const layerFieldsSchema = z.object({
  id: idSchema,
  parentGroupId: idSchema.nullable().default(null),
  kind: z.enum(['paint', 'group', 'image']).default('paint'),
  name: layer.name,
  opacity: layer.opacity.default(1),
  blendMode: layer.blendMode.default('normal'),
  passThrough: layer.passThrough.default(true),
  visible: layer.visible.default(true),
  clipped: layer.clipped.default(false),
  alphaLocked: layer.alphaLocked.default(false),
  maskOf: layer.maskOf.default(null),
  /** For a conflict copy: the layer that these pixels were meant for. */
  conflictOf: idSchema.nullable().default(null),
  paintedBy: painterSchema.nullable().default(null),
  bitmapKey: bitmapKeySchema.nullable().default(null),
  transform: transformSchema.default(IDENTITY),
});
export type LayerFields = z.infer<typeof layerFieldsSchema>;

// The records as the REST API shows them.

export const sequenceSchema = sequenceFieldsSchema.extend({ shotId: idSchema, position: positionSchema });
export type Sequence = z.infer<typeof sequenceSchema>;

export const drawingSchema = drawingFieldsSchema.extend({ sequenceId: idSchema, position: positionSchema });
export type Drawing = z.infer<typeof drawingSchema>;

export const layerSchema = layerFieldsSchema.extend({
  drawingId: idSchema,
  position: positionSchema,
  bitmapRevision: z.int().min(0),
});
export type Layer = z.infer<typeof layerSchema>;
