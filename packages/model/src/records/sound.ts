import { z } from 'zod';
import { idSchema, nameSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { soundSchema } from '../sound-files.ts';

const OFFSET_RANGE = `Use a whole number of frames, up to ${LIMITS.soundOffsetFrames}.`;
/** Frame N of the shot plays frame N + `offsetFrames` of the sound. */
export const offsetFramesSchema = z
  .int(OFFSET_RANGE)
  .min(-LIMITS.soundOffsetFrames, OFFSET_RANGE)
  .max(LIMITS.soundOffsetFrames, OFFSET_RANGE);

const soundFrame = z.int().min(1).max(LIMITS.soundOffsetFrames);
/** Multiplies the samples: 1 is as recorded. */
const level = z.number().min(0).max(LIMITS.soundLevel);

/** A move, and a trim of either end, each set one field, so that late ones merge. */
export const soundClipSettingsSchema = z.object({
  name: nameSchema,
  offsetFrames: offsetFramesSchema,
  /** The first and the last of the sound's own frames that play. */
  inFrame: soundFrame,
  outFrame: soundFrame,
  muted: z.boolean(),
  level,
});

export const soundClipFieldsSchema = soundClipSettingsSchema.extend({
  id: idSchema,
  sound: soundSchema,
  offsetFrames: offsetFramesSchema.default(0),
  inFrame: soundFrame.default(1),
  muted: z.boolean().default(false),
  level: level.default(1),
});
export type SoundClipFields = z.infer<typeof soundClipFieldsSchema>;

/** How a shot plays its film's soundtrack. It has no offset until the film first has one. */
export const soundtrackUseSchema = z.object({
  offsetFrames: offsetFramesSchema.nullable(),
  muted: z.boolean(),
  level,
});
export type SoundtrackUse = z.infer<typeof soundtrackUseSchema>;
