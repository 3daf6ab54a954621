import { z } from 'zod';
import { sequenceNodeSchema, soundClipNodeSchema } from '../content.ts';
import { idSchema } from '../fields.ts';
import { shotSchema } from '../records/shot.ts';
import type { Problem } from './problem.ts';

/** What a file had and Pegbar could not keep. `where` is the name of a layer, a brush or a file. */
const lossSchema = z.object({ where: z.string(), message: z.string() });
export type ImportLoss = z.infer<typeof lossSchema>;

const losses = z.array(lossSchema).readonly();

/** `POST /films/import` and `POST /films/{id}/shots/import` */
export const importedShotsSchema = z.object({ filmId: idSchema, shots: z.array(shotSchema), losses });
export type ImportedShots = z.infer<typeof importedShotsSchema>;

/** `POST /shots/{id}/prepare-import`: records whose files the film now has, for ops to add. */
export const importedContentSchema = z.object({
  sequences: z.array(sequenceNodeSchema).readonly(),
  soundClips: z.array(soundClipNodeSchema).readonly(),
  losses,
});
export type ImportedContent = z.infer<typeof importedContentSchema>;

/** The answer to an import of colours or brushes. */
export const importedEntriesSchema = z.object({ added: z.int(), losses });
export type ImportedEntries = z.infer<typeof importedEntriesSchema>;

export interface ImportProgress {
  readonly stage: 'waiting' | 'reading' | 'storing';
  readonly done: number;
  readonly total?: number | undefined;
}

/** A request that accepts this type is answered with lines of JSON. The last is a result or a problem. */
export const IMPORT_LINES_TYPE = 'application/x-ndjson';
export type ImportLine<Result> = { progress: ImportProgress } | { result: Result } | { problem: Problem };
