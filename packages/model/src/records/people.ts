import { z } from 'zod';
import { idSchema, nameSchema, sideSchema, timestampSchema } from '../fields.ts';

export const roleSchema = z.enum(['admin', 'artist']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  displayName: nameSchema,
  email: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const filmSchema = z.object({
  id: idSchema,
  title: nameSchema,
  ownerId: z.string(),
  /** The size of its shots. */
  width: sideSchema,
  height: sideSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Film = z.infer<typeof filmSchema>;

export const memberSchema = z.object({
  filmId: idSchema,
  userId: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  filmId: idSchema,
  email: z.string(),
  role: roleSchema.default('artist'),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  invitedBy: z.string(),
  createdAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
