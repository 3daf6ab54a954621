import { z } from 'zod';
import { nameSchema } from '../fields.ts';
import { cutFramesSchema } from '../records/shot.ts';

/** `POST /films/{id}/shots` */
export const shotInputSchema = z.object({ name: nameSchema });

/** `PATCH /shots/{id}`. With a `revision`, it is refused if the shot has changed since. */
export const shotPatchSchema = shotInputSchema
  .extend({ cutFrames: cutFramesSchema.nullable(), revision: z.int().min(0) })
  .partial();
