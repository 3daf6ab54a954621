import { z } from 'zod';
import { shotChangesSchema } from '../changes.ts';
import { sequenceNodeSchema, soundClipNodeSchema } from '../content.ts';
import { idSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { opSchema, stepsOf } from '../ops/op.ts';
import { keysSchema } from '../records/motion.ts';
import { shotSchema } from '../records/shot.ts';
import { soundtrackUseSchema } from '../records/sound.ts';

const syncState = {
  shot: shotSchema,
  /** Changes when the server's data is restored from a backup, which makes its revisions mean something else. */
  epoch: z.string(),
  /** The number of the last op that the server took from the caller's outbox; 0 for none. */
  applied: z.int().min(0),
};

/** `GET /shots/{id}/content?outboxId=` */
export const shotSnapshotSchema = z.object({
  ...syncState,
  sequences: z.array(sequenceNodeSchema).readonly(),
  camera: keysSchema.optional(),
  soundClips: z.array(soundClipNodeSchema).readonly(),
  soundtrackUse: soundtrackUseSchema,
});
export type ShotSnapshot = z.infer<typeof shotSnapshotSchema>;

/**
 * `POST /shots/{id}/ops`. Ops from an outbox are numbered from `firstNumber`: those already taken are passed over,
 * and late ones are merged. Without an outbox, one refusal fails the whole batch.
 */
export const opBatchSchema = z.object({
  outbox: z
    .object({
      id: idSchema,
      firstNumber: z.int().min(1),
      /** The revision on which the device made the first of these ops. */
      baseRevision: z.int().min(0).optional(),
    })
    .optional(),
  ops: z
    .array(opSchema)
    .max(LIMITS.opsInBatch, `Send at most ${LIMITS.opsInBatch} ops in a batch.`)
    .refine(
      (ops) => ops.reduce((sum, op) => sum + stepsOf(op).length, 0) <= LIMITS.stepsInBatch,
      `Send at most ${LIMITS.stepsInBatch} steps in a batch.`,
    ),
});
export type OpBatch = z.infer<typeof opBatchSchema>;

export const opBatchAnswerSchema = z.object({
  ...syncState,
  /** The revision that `changes` lead on from. */
  baseRevision: z.int().min(0),
  changes: shotChangesSchema,
  /** The ops that did not apply as written, by their index in the batch. */
  notices: z.array(z.object({ index: z.int(), message: z.string(), rescued: z.boolean() })),
});
export type OpBatchAnswer = z.infer<typeof opBatchAnswerSchema>;

/** One revision of a shot, as the server tells everyone in it. */
export const shotUpdateSchema = opBatchAnswerSchema
  .pick({ shot: true, baseRevision: true, changes: true })
  .extend({
    /** The outbox that it came from, so that its device can drop those ops as it applies the changes. */
    outbox: z.object({ id: idSchema, applied: z.int() }).optional(),
  });
export type ShotUpdate = z.infer<typeof shotUpdateSchema>;
