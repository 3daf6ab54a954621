import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../fields.ts';
import { invitationSchema, memberSchema, roleSchema } from '../records/people.ts';

export const INVITATION_LINK_DAYS = 14;

export const teamMemberSchema = memberSchema.extend({ displayName: z.string(), email: z.string() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** `PATCH /films/{id}/members/{userId}` */
export const roleInputSchema = z.object({ role: roleSchema });

/** `POST /invitations`. Without a role, a new invitation is for an artist, and a pending one keeps its own. */
export const invitationInputSchema = z.object({
  filmId: idSchema,
  email: emailSchema,
  role: roleSchema.optional(),
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

/** `PATCH /invitations/{id}`. Only the invited person accepts or declines. */
export const invitationPatchSchema = z
  .object({ role: roleSchema, status: z.enum(['pending', 'revoked']) })
  .partial();

/** An invitation, with what the invited person needs to decide on it. It never holds its link. */
export const namedInvitationSchema = invitationSchema.extend({
  filmTitle: z.string(),
  /** Null once that account is deleted. */
  invitedByName: z.string().nullable(),
  sentAt: timestampSchema,
  linkExpiresAt: timestampSchema,
});
export type NamedInvitation = z.infer<typeof namedInvitationSchema>;

/** `GET /films/{id}/invitations` */
export const sentInvitationSchema = namedInvitationSchema.extend({
  /** `waiting`: the mail server has not taken its mail yet. `refused`: it never will. */
  mail: z.enum(['sent', 'waiting', 'refused']),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

/** `GET /invitations/{id}/link` */
export const invitationLinkSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type InvitationLink = z.infer<typeof invitationLinkSchema>;

/** The end of an invitation's link. */
export const invitationTokenSchema = z.object({ token: z.string().min(1).max(200) });
