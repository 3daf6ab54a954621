import { z } from 'zod';
import { idSchema, nameSchema, sideSchema } from '../fields.ts';
import { SHOT_DEFAULTS } from '../limits.ts';
import { filmSchema, roleSchema } from '../records/people.ts';

/** A film as one of its members sees it. */
export const memberFilmSchema = filmSchema.extend({
  role: roleSchema,
  shotCount: z.int().min(0),
  memberCount: z.int().min(1),
  /** The shot whose picture stands for the film: the first that has been drawn in, or else the first. */
  cover: z.object({ shotId: idSchema, revision: z.int() }).nullable(),
});
export type MemberFilm = z.infer<typeof memberFilmSchema>;

/** `PATCH /films/{id}` */
export const filmPatchSchema = z.object({ title: nameSchema });

/** `POST /films` */
export const filmInputSchema = filmPatchSchema.extend({
  width: sideSchema.default(SHOT_DEFAULTS.width),
  height: sideSchema.default(SHOT_DEFAULTS.height),
});
export type FilmInput = z.infer<typeof filmInputSchema>;
