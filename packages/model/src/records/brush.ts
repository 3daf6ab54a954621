import { z } from 'zod';
import { fractionSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';

/** The settings that shape a stroke. Every default leaves the plain stamped tip as it is. */
export const brushSchema = z.object({
  tipKey: z.string().min(1).max(200),
  width: z.int().min(1).max(LIMITS.brushWidthPx),
  /** The distance between dabs, as a fraction of the width. */
  spacing: z.number().min(0.01).max(2),
  rotation: z.number().min(0).max(360),
  squash: z.number().min(0.05).max(1),
  /** Caps the whole stroke, however often it crosses itself. */
  opacity: fractionSchema,
  /** How much each dab lays down. Dabs build up, as far as the opacity. */
  flow: z.number().min(0.01).max(1).default(1),
  /** The share of the width that the lightest touch loses. */
  pressureSize: fractionSchema.default(0),
  /** The share of the cover that the lightest touch loses. */
  pressureOpacity: fractionSchema.default(0),
  /** Below 0 a light hand goes further; above 0 the pen must be pressed harder. */
  pressureCurve: z.number().min(-1).max(1).default(0),
  /** How much a leaning pen broadens and lightens the mark, as the side of a pencil does. */
  tilt: fractionSchema.default(0),
  /** Adds the direction of travel to the rotation. */
  followsStroke: z.boolean().default(false),
  smoothing: fractionSchema.default(0),
  /** How far a dab may stray from the path, as a fraction of the width. */
  scatter: fractionSchema.default(0),
  /** The share of its size that a dab may lose at random. */
  sizeJitter: fractionSchema.default(0),
  /** How far a dab may turn at random, as a fraction of a full turn. */
  rotationJitter: fractionSchema.default(0),
  /** How much the paper's tooth shows through. */
  grain: fractionSchema.default(0),
  /** The size of that tooth, in canvas pixels. */
  grainSize: z.number().min(1).max(4).default(1),
});
export type Brush = z.infer<typeof brushSchema>;
