import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../fields.ts';
import { opSchema } from '../ops/op.ts';
import { shotSchema } from '../records/shot.ts';
import { shotSnapshotSchema } from './shot-sync.ts';

/** A shot as it was at one moment. */
export const versionSchema = z.object({
  id: idSchema,
  shotId: idSchema,
  /** Counts a shot's versions from 1. Thinning leaves gaps. */
  number: z.int().min(1),
  /** One with a name is never thinned out. */
  name: nameSchema.nullable(),
  /** What it was last kept for. `restore` and `merge` are the shot just before one. */
  reason: z.enum(['created', 'left', 'timed', 'restore', 'merge', 'named', 'note']),
  /** Who changed the shot since the version before. A deleted account has no name. */
  authors: z.array(z.object({ userId: z.string(), name: z.string().nullable() })),
  /** When the first and the last of those changes were made. */
  startedAt: timestampSchema,
  changedAt: timestampSchema,
  keptAt: timestampSchema,
  /** A frame that shows the last of that work. */
  posterFrame: z.int().min(1),
  ...shotSchema.pick({ revision: true, frameCount: true, cutFrames: true }).shape,
});
export type Version = z.infer<typeof versionSchema>;

/** `POST /shots/{id}/versions` */
export const versionInputSchema = z.object({ name: nameSchema });

/** `PATCH /shots/{id}/versions/{versionId}` */
export const versionPatchSchema = versionSchema.pick({ name: true });

/** `GET /shots/{id}/versions/{versionId}/content` */
export const versionContentSchema = shotSnapshotSchema
  .pick({ sequences: true, camera: true, soundClips: true, soundtrackUse: true })
  .extend({ version: versionSchema });
export type VersionContent = z.infer<typeof versionContentSchema>;

/** `POST /shots/{id}/versions/{versionId}/restore` */
export const restoreAnswerSchema = z.object({
  shot: shotSchema,
  /** The two ways back: the version that was kept first, and an op. Null if the shot was like that already. */
  undo: z.object({ versionId: idSchema, op: opSchema }).nullable(),
});
export type RestoreAnswer = z.infer<typeof restoreAnswerSchema>;
