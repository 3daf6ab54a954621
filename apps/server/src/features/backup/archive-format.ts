import { z } from 'zod';

// A backup is a tar file: the manifest, the database, and then each file that the database records, in its order.

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'pegbar-backup.json';
/** Not the name that a server opens, so that unpacking by hand cannot pass for a restore. */
export const DATABASE_ENTRY = 'database.sqlite';
/** An empty entry, in the place of a file that was damaged when the backup was made. */
export const leftOutEntry = (key: string) => `${key}.missing`;

export const BLOCK_BYTES = 512;
/** Two empty blocks end a tar file. */
export const ARCHIVE_END = Buffer.alloc(2 * BLOCK_BYTES);

/** All that every version of the format will keep. */
export const anyManifestSchema = z.looseObject({ pegbarBackup: z.int().min(1) });

export const manifestSchema = z.object({
  pegbarBackup: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  /** The database holds the size and the hash of every other file. */
  database: z.object({ sizeBytes: z.int().min(1), sha256: z.hash('sha256') }),
});
export type Manifest = z.infer<typeof manifestSchema>;
