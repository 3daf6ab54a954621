import { z } from 'zod';
import { shotSchema } from '../records/shot.ts';
import { shotSnapshotSchema } from './shot-sync.ts';

/** A hash of all that goes into a rendered picture, so a name never comes to mean other pixels. */
export const pictureNameSchema = z.string().regex(/^[0-9a-f]{32}$/, 'Use a name from the shot’s reel.');

/** `GET /shots/{id}/reel` and `GET /shots/{id}/versions/{versionId}/reel`: all that it takes to play one. */
export const shotReelSchema = z.object({
  ...shotSchema.pick({ width: true, height: true }).shape,
  ...shotSnapshotSchema.pick({ soundClips: true, soundtrackUse: true }).shape,
  /** Its pictures in order, each with the first frame that shows it. There is at least one. */
  holds: z.array(z.object({ picture: pictureNameSchema, firstFrame: z.int().min(1) })).readonly(),
});
export type ShotReel = z.infer<typeof shotReelSchema>;
