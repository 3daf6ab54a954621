import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields.ts';
import { exportRequestSchema } from './exports.ts';

/** An export that a server makes for one person. */
export const exportJobSchema = z.object({
  id: idSchema,
  filmId: idSchema,
  shotId: idSchema.nullable().describe('Null for a whole film.'),
  revision: z.int().nullable().describe('The shot’s, when the export was asked for.'),
  request: exportRequestSchema,
  fileName: z.string().describe('A folder is a zip.'),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  progress: z.number().describe('From 0 to 1.'),
  sizeBytes: z.int().nullable(),
  losses: z
    .array(z.object({ where: z.string(), message: z.string() }))
    .describe('What the format could not keep.'),
  failure: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export const isUnfinished = ({ status }: Pick<ExportJob, 'status'>) =>
  status === 'queued' || status === 'running';

/** For what cannot send a header. */
export const signedLinkSchema = z.object({
  path: z.string().describe('Follows the server’s address.'),
  expiresAt: timestampSchema,
});
export type SignedLink = z.infer<typeof signedLinkSchema>;
