import { z } from 'zod';
import { shotLockSchema } from '../records/shot.ts';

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
