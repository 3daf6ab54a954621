import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../fields.ts';
import { STAGE_NAMES, STAGES } from '../records/production.ts';

export const INBOX_ENTRIES_SHOWN = 200;

export const inboxEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['assigned', 'inReview', 'retake', 'approved', 'mention', 'reply']),
  filmId: idSchema,
  filmTitle: nameSchema,
  shotId: idSchema,
  shotName: nameSchema,
  /** The shot's, at the time. */
  stage: z.enum(STAGES),
  /** Who did it. Null once their account is deleted. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  /** Where to open the shot. A note follows its drawing, so its place goes before the frame. */
  noteId: idSchema.nullable(),
  frame: z.int().min(1),
  /** The start of the note, or of the brief. */
  excerpt: z.string(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** `GET /me/inbox`: the newest entries, and how many of all are unread. */
export const inboxSchema = z.object({ unread: z.int().min(0), entries: z.array(inboxEntrySchema) });
export type Inbox = z.infer<typeof inboxSchema>;

/** `POST /me/inbox/read`: these entries, or all that were made up to a time. */
export const inboxReadSchema = z.union([
  z.object({ ids: z.array(idSchema).min(1).max(INBOX_ENTRIES_SHOWN) }),
  z.object({ through: timestampSchema }),
]);
export type InboxRead = z.infer<typeof inboxReadSchema>;

/** `GET` and `PUT /me/inbox/settings` */
export const inboxSettingsSchema = z.object({ email: z.boolean() });
export type InboxSettings = z.infer<typeof inboxSettingsSchema>;

/** The same words serve the inbox and its mail. */
export function describeEntry({ kind, actorName, shotName, stage }: InboxEntry): string {
  const [who, shot] = [actorName ?? 'Someone', `“${shotName}”`];
  return {
    assigned: `${who} assigned you ${shot} for ${STAGE_NAMES[stage]}`,
    inReview: `${who} asked for a review of ${shot}`,
    retake: `${who} asked for a retake of ${shot}`,
    approved: `${who} approved ${STAGE_NAMES[stage]} of ${shot}`,
    mention: `${who} mentioned you on ${shot}`,
    reply: `${who} replied to a note on ${shot}`,
  }[kind];
}

/** On `/ws/users/{id}`. After any but a pong, fetch the inbox again. */
export interface FromInbox {
  readonly type: 'welcome' | 'inbox' | 'pong';
}

/** The app's page for an entry. It opens without taking the shot's lock. */
export function entryAddress({ shotId, frame, noteId }: InboxEntry) {
  return `/shot/${shotId}?watch=1&frame=${frame}${noteId ? `&note=${noteId}` : ''}` as const;
}
