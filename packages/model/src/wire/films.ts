import { z } from 'zod';
import { idSchema, nameSchema } from '../fields.ts';
import { filmSchema, memberSchema, roleSchema } from '../records/people.ts';

/** A film as one of its members sees it. */
export const memberFilmSchema = filmSchema.extend({
  role: roleSchema,
  shotCount: z.int().min(0),
  /** Its first shot, whose picture stands for the film. */
  cover: z.object({ shotId: idSchema, revision: z.int() }).nullable(),
});
export type MemberFilm = z.infer<typeof memberFilmSchema>;

export const teamMemberSchema = memberSchema.extend({ displayName: z.string(), email: z.string() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** `POST /films` and `PATCH /films/{id}` */
export const filmInputSchema = z.object({ title: nameSchema });

/** `POST /films/{id}/shots` */
export const shotInputSchema = z.object({ name: nameSchema });

/** `PATCH /shots/{id}`. With a `revision`, it is refused if the shot has changed since. */
export const shotPatchSchema = shotInputSchema.extend({ revision: z.int().min(0).optional() });
