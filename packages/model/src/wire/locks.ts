import { z } from 'zod';
import { shotLockSchema } from '../records/shot.ts';

/** A lock that is not renewed for this long is free. */
export const LOCK_LIFE_MS = 60_000;

/** A shot's lock while someone holds it. */
export const heldLockSchema = shotLockSchema.extend({
  name: z.string(),
  /** Which of the holder's devices or tabs last took it. */
  deviceId: z.string().nullable(),
  /** Draw together: the holder has opened the shot to every member. */
  together: z.boolean(),
  /** Whoever has asked to edit, until the holder answers. */
  asker: z.object({ userId: z.string(), name: z.string() }).nullable(),
});
export type HeldLock = z.infer<typeof heldLockSchema>;

/** It is stored as it is, and PostgreSQL's text cannot hold every control character. */
export const deviceIdSchema = z
  .string()
  .regex(/^\P{Cc}{1,64}$/u, 'Use 1 to 64 characters that can be printed.');

/** `POST /shots/{id}/lock` */
export const lockInputSchema = z
  .object({
    deviceId: deviceIdSchema,
    heartbeat: z
      .boolean()
      .describe('Leaves the lock with another of your devices, and does not count as work.'),
    busy: z.boolean().describe('With a heartbeat: you have been working, or have unsent work.'),
    takeOver: z.boolean().describe('For admins: takes it from whoever holds it.'),
  })
  .partial();
export type LockInput = z.infer<typeof lockInputSchema>;

/** `PATCH /shots/{id}/lock` */
export const lockPatchSchema = z.object({ together: z.boolean() });

/** `POST /shots/{id}/lock/answer` */
export const lockAnswerSchema = z.object({ handOver: z.boolean() });
