import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';

/** Call it once the file is durable: a row is the promise that ops may name its key. */
export async function recordFile(db: Queries, file: Tables['files']): Promise<void> {
  await db
    .insertInto('files')
    .values(file)
    // Sending a file again shows that a device still needs it.
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ uploadedAt: file.uploadedAt }))
    .execute();
}

export async function missingAmong(db: Queries, keys: readonly string[]): Promise<string[]> {
  const missing = new Set(keys);
  for (const chunk of inChunks(keys)) {
    const rows = await db.selectFrom('files').select('key').where('key', 'in', chunk).execute();
    for (const { key } of rows) missing.delete(key);
  }
  return [...missing];
}
