import { z } from 'zod';
import { sequenceNodeSchema, soundClipNodeSchema } from '../content.ts';
import { idSchema, nameSchema, positionSchema, sideSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { productionSchema } from '../records/production.ts';
import { keysSchema } from '../records/motion.ts';
import { cutFramesSchema, shotSchema } from '../records/shot.ts';
import { soundtrackUseSchema } from '../records/sound.ts';

/** `POST /films/{id}/shots` */
export const shotInputSchema = z.object({ name: nameSchema });

/** `PATCH /shots/{id}`. With a `revision`, it is refused if the shot has changed since. */
export const shotPatchSchema = shotInputSchema
  .extend({
    ...productionSchema.shape,
    cutFrames: cutFramesSchema.nullable(),
    position: positionSchema,
    /** Moves it behind that shot, or to the front for null, whatever else has moved meanwhile. */
    afterShotId: idSchema.nullable(),
    revision: z.int().min(0),
  })
  .partial()
  .refine(({ position, afterShotId }) => position === undefined || afterShotId === undefined, {
    path: ['position'],
    error: 'Send position or afterShotId, not both.',
  });
export type ShotPatch = z.infer<typeof shotPatchSchema>;

/** `POST /films/{id}/shots/reorder` */
export const shotOrderSchema = z.object({
  ids: z
    .array(idSchema)
    .max(LIMITS.shotsInFilm, `A film holds at most ${LIMITS.shotsInFilm} shots.`)
    .refine((ids) => new Set(ids).size === ids.length, 'List each shot once.'),
});

/** `POST /films/{id}/shots/from-content` */
export const shotFromContentSchema = shotInputSchema.extend({
  /** The device chooses it, so that a resend makes no second shot. */
  id: idSchema,
  /** Without one, or if that shot is gone, the new one comes last. */
  afterShotId: idSchema.optional(),
  width: sideSchema,
  height: sideSchema,
  cutFrames: cutFramesSchema.nullable(),
  sequences: z.array(sequenceNodeSchema).readonly(),
  camera: keysSchema.optional(),
  soundClips: z
    .array(soundClipNodeSchema)
    .max(LIMITS.soundClipsInShot, `A shot holds at most ${LIMITS.soundClipsInShot} sounds.`)
    .readonly(),
  soundtrackUse: soundtrackUseSchema,
});
export type ShotFromContent = z.infer<typeof shotFromContentSchema>;

/** `GET /me/shots` */
export const assignedShotSchema = shotSchema.extend({ filmTitle: nameSchema });
export type AssignedShot = z.infer<typeof assignedShotSchema>;
