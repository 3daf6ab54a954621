import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema, UUID_PATTERN } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { IDENTITY, transformSchema } from '../picture.ts';

const TEXT_LENGTH = `Use up to ${LIMITS.noteCharacters} characters.`;
export const noteTextSchema = z
  .string()
  .trim()
  .max(LIMITS.noteCharacters, TEXT_LENGTH)
  .refine((text) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text), 'Use text without control characters.');

const DRAW_OVER_KEY = new RegExp(`^films/${UUID_PATTERN}/draw-overs/${UUID_PATTERN}\\.png$`);

export function formatDrawOverKey(filmId: string, fileId: string): string {
  return `films/${filmId}/draw-overs/${fileId}.png`;
}

/** An immutable file, and where it lies in the pixels of its note's sequence. */
export const drawOverSchema = z.object({
  key: z.string().regex(DRAW_OVER_KEY, 'Use the form films/{filmId}/draw-overs/{id}.png.'),
  transform: transformSchema.default(IDENTITY),
});
export type DrawOver = z.infer<typeof drawOverSchema>;

const FRAME_RANGE = `Use a whole frame from 1 to ${LIMITS.noteFrame}.`;
const countSchema = z.int().min(0).max(LIMITS.noteFrame);

/** What a note is fixed to. `noteFrame` gives the frame on which that now is. */
export const noteAnchorSchema = z.object({
  sequenceId: idSchema.nullable(),
  /** Null if its sequence had no drawing at that frame. */
  drawingId: idSchema.nullable(),
  /** How many frames into the drawing's hold, and how many repeats into a loop. */
  intoHold: countSchema,
  repeat: countSchema,
  /** Where it stays while it has no drawing. */
  frame: z.int(FRAME_RANGE).min(1, FRAME_RANGE).max(LIMITS.noteFrame, FRAME_RANGE),
});
export type NoteAnchor = z.infer<typeof noteAnchorSchema>;

/** A deleted account has no name, and an author from an imported file has no id. */
export const noteAuthorSchema = z.object({ userId: z.string().nullable(), name: nameSchema.nullable() });
export type NoteAuthor = z.infer<typeof noteAuthorSchema>;

export const replySchema = z.object({
  id: idSchema,
  author: noteAuthorSchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type Reply = z.infer<typeof replySchema>;

/** In the server's answers, `sequenceId` and `frame` are where the note is now. */
export const noteSchema = replySchema.extend({
  shotId: idSchema,
  ...noteAnchorSchema.shape,
  drawOver: drawOverSchema.nullable(),
  /** The shot as its author saw it. Null for a note from an imported file. */
  versionId: idSchema.nullable(),
  resolved: z.boolean(),
  replies: z.array(replySchema).readonly(),
});
export type Note = z.infer<typeof noteSchema>;

/** `POST /shots/{id}/notes` */
export const noteInputSchema = z
  .object({
    /** With one, sending the note again does no harm. */
    id: idSchema,
    /** Without one, the top sequence that shows something at that frame. */
    sequenceId: idSchema.nullable(),
    text: noteTextSchema,
    drawOver: drawOverSchema.nullable(),
    /** A device says which drawing it showed, since the shot may have been retimed before the note arrives. */
    ...noteAnchorSchema.pick({ drawingId: true, intoHold: true, repeat: true }).shape,
    /** The `updatedAt` of the shot that it showed, by which the note's version is found. */
    shotUpdatedAt: timestampSchema,
  })
  .partial()
  .extend({ frame: noteAnchorSchema.shape.frame })
  .refine(({ text, drawOver }) => Boolean(text) || Boolean(drawOver), {
    path: ['text'],
    error: 'A note needs text or a draw-over.',
  });
export type NoteInput = z.infer<typeof noteInputSchema>;

/** `PATCH /notes/{id}` */
export const notePatchSchema = z.object({ text: noteTextSchema, resolved: z.boolean() }).partial();
export type NotePatch = z.infer<typeof notePatchSchema>;

/** `POST /notes/{id}/replies` */
export const replyInputSchema = z.object({
  id: idSchema.optional(),
  text: noteTextSchema.min(1, 'A reply needs text.'),
});

/** `GET /films/{id}/note-counts`. Shots with no unresolved note are left out. */
export const noteCountSchema = z.object({ shotId: idSchema, unresolved: z.int() });
export type NoteCount = z.infer<typeof noteCountSchema>;
