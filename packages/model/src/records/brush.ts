import { z } from 'zod';
import { fractionSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';

/** The settings that shape a stroke. */
export const brushSchema = z.object({
  tipKey: z.string().min(1).max(200),
  width: z.int().min(1).max(LIMITS.brushWidthPx),
  /** The distance between dabs, as a fraction of the width. */
  spacing: z.number().min(0.01).max(2),
  rotation: z.number().min(0).max(360),
  squash: z.number().min(0.05).max(1),
  /** Caps the whole stroke, however often it crosses itself. */
  opacity: fractionSchema,
});
export type Brush = z.infer<typeof brushSchema>;
