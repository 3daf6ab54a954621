import { z } from 'zod';
import { heldLockSchema } from './locks.ts';

/** The body of every error answer (RFC 9457). */
export const problemSchema = z.object({
  status: z.int(),
  title: z.string(),
  /** One sentence for a person. */
  detail: z.string(),
  /** For bad input: each field as a path, such as `ops.0.holdFrames`. */
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** For ops that name files which the server lacks: upload these, and send the ops again. */
  missingFiles: z.array(z.string()).optional(),
  /** For an update whose `revision` is stale: the record as it is now. */
  current: z.unknown().optional(),
  /** For a shot that someone else is editing. */
  lock: heldLockSchema.optional(),
});
export type Problem = z.infer<typeof problemSchema>;
