import { z } from 'zod';
import { nameSchema } from '../fields.ts';
import { soundSchema } from '../sound-files.ts';

/** `PUT /films/{id}/soundtrack` */
export const soundtrackSchema = z.object({ name: nameSchema, sound: soundSchema });
export type Soundtrack = z.infer<typeof soundtrackSchema>;

/** `GET /shots/{id}/soundtrack` */
export const shotSoundtrackSchema = z.object({
  soundtrack: soundtrackSchema.nullable(),
  /** The length of the shots before this one: the offset that lines it up with its place in the film. */
  placeFrames: z.int().min(0),
  /** Whether the caller may set, replace and remove the soundtrack. */
  mayChange: z.boolean(),
});
export type ShotSoundtrack = z.infer<typeof shotSoundtrackSchema>;

/** `GET /films/{id}/soundtrack` */
export const filmSoundtrackSchema = shotSoundtrackSchema.pick({ soundtrack: true });
