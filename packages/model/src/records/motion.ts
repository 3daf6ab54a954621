import { z } from 'zod';
import { fractionSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';

function between(least: number, most: number, unit = '') {
  const message = `Use ${least} to ${most}${unit}.`;
  return z.number(message).min(least, message).max(most, message);
}

const offset = between(-LIMITS.keyOffsetPx, LIMITS.keyOffsetPx, ' pixels');

const FRAME_RANGE = `Use a frame from 1 to ${LIMITS.cutFrames}.`;
export const keyFrameSchema = z.int(FRAME_RANGE).min(1, FRAME_RANGE).max(LIMITS.cutFrames, FRAME_RANGE);

export const EASINGS = ['hold', 'linear', 'eased', 'easeIn', 'easeOut'] as const;
export type Easing = (typeof EASINGS)[number];

/** No defaults, so that a partial update stays partial. */
export const keySettingsSchema = z.object({
  /** Counted in the shot, so a loop's repeats move on. */
  frame: keyFrameSchema,
  /** Pixels to the right, and down. */
  x: offset,
  y: offset,
  /** For the camera: how far it is zoomed in. */
  scale: between(1 / LIMITS.keyScale, LIMITS.keyScale),
  /** Degrees clockwise. It may wind past a full turn. */
  rotation: between(-LIMITS.keyDegrees, LIMITS.keyDegrees, ' degrees'),
  opacity: fractionSchema,
  /** Leads to the next key. */
  easing: z.enum(EASINGS),
});
export type Key = Readonly<z.infer<typeof keySettingsSchema>>;
export type Pose = Omit<Key, 'frame' | 'easing'>;

export const REST_POSE: Pose = { x: 0, y: 0, scale: 1, rotation: 0, opacity: 1 };

const key = keySettingsSchema.shape;
export const keySchema = keySettingsSchema.extend({
  x: key.x.default(REST_POSE.x),
  y: key.y.default(REST_POSE.y),
  scale: key.scale.default(REST_POSE.scale),
  rotation: key.rotation.default(REST_POSE.rotation),
  opacity: key.opacity.default(REST_POSE.opacity),
  easing: key.easing.default('linear'),
});

/** A key is known by its frame. */
export const keysSchema = z
  .array(keySchema)
  .max(LIMITS.keysInTrack, `A sequence or the camera holds at most ${LIMITS.keysInTrack} keys.`)
  .refine(
    (keys) => keys.every(({ frame }, i) => i === 0 || keys[i - 1]!.frame < frame),
    'List keys in order, one to a frame.',
  )
  .readonly();

export const motionSettingsSchema = z.object({
  /** The share of the camera's move that it shows: 0 stays in the frame, and more than 1 lies in front. */
  parallax: between(0, LIMITS.parallax),
  /** What it scales and turns about, from the middle of the frame. */
  pivot: z.object({ x: offset, y: offset }),
});

export const motionSchema = motionSettingsSchema.extend({ keys: keysSchema });
export type Motion = Readonly<z.infer<typeof motionSchema>>;

export const NO_MOTION: Motion = { keys: [], parallax: 1, pivot: { x: 0, y: 0 } };

/** A sequence's record leaves out what is at its default, so a still one is stored as it always was. */
export function motionOf({ keys, parallax, pivot }: Partial<Motion>): Motion {
  return {
    keys: keys ?? NO_MOTION.keys,
    parallax: parallax ?? NO_MOTION.parallax,
    pivot: pivot ?? NO_MOTION.pivot,
  };
}

export function withMotion<Holder extends Partial<Motion>>(holder: Holder, change: Partial<Motion>): Holder {
  const { keys: _keys, parallax: _parallax, pivot: _pivot, ...rest } = holder;
  const { keys, parallax, pivot } = motionOf({ ...holder, ...change });
  return {
    ...rest,
    ...(keys.length > 0 && { keys }),
    ...(parallax !== NO_MOTION.parallax && { parallax }),
    ...((pivot.x !== 0 || pivot.y !== 0) && { pivot }),
  } as Holder;
}
