import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import { requestRemoval, withdrawRemoval } from './removals.ts';
import type { StoredFile } from './store-once.ts';

/** An undo, or a device that is offline, may still name a file that nothing here does. */
export const UNNAMED_KEPT_MS = 30 * DAY_MS;
/** Each save of a layer that is being painted leaves a file, which would soon be most of a film. */
const IN_PASSING = { withinMs: 10 * MINUTE_MS, keptMs: 60 * MINUTE_MS };

const shifted = (at: string, byMs: number) => timestamp(Date.parse(at) + byMs);

/** Call it once the file is durable. Sending a file again shows that a device still needs it. */
export async function recordFile(db: Queries, file: StoredFile, filmId: string, at: string): Promise<void> {
  const times = { uploadedAt: at, collectAt: shifted(at, UNNAMED_KEPT_MS), releasedBy: null };
  await db
    .insertInto('files')
    .values({ ...file, filmId, ...times })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(times))
    .execute();
  await withdrawRemoval(db, file.key, at);
}

export async function missingAmong(db: Queries, keys: readonly string[]): Promise<string[]> {
  const missing = new Set(keys);
  for (const chunk of inChunks(keys)) {
    const rows = await db.selectFrom('files').select('key').where('key', 'in', chunk).execute();
    for (const { key } of rows) missing.delete(key);
  }
  return [...missing];
}

/** Starts these files' time. Whether something else names one is asked only once it is up. */
export async function releaseFiles(
  db: Queries,
  keys: readonly string[],
  { scopeId, at, paintedOver }: { scopeId: string; at: string; paintedOver: boolean },
): Promise<void> {
  for (const chunk of inChunks(keys)) {
    const these = db.updateTable('files').where('key', 'in', chunk);
    await these.set({ collectAt: shifted(at, UNNAMED_KEPT_MS), releasedBy: scopeId }).execute();
    if (!paintedOver) continue;
    await these
      .where('uploadedAt', '>', shifted(at, -IN_PASSING.withinMs))
      .set({ collectAt: shifted(at, IN_PASSING.keptMs) })
      .execute();
  }
}

/** Of these files, those that nothing names lose their rows now, so no later op can, and are queued for removal. */
export async function discardUnnamed(db: Queries, keys: readonly string[], at: string): Promise<void> {
  for (const chunk of inChunks(keys)) {
    const gone = await db
      .deleteFrom('files')
      .where('key', 'in', chunk)
      .where((file) =>
        file.not(
          file.exists(
            file.selectFrom('fileReferences as r').select('r.key').whereRef('r.key', '=', 'files.key'),
          ),
        ),
      )
      .returning('key')
      .execute();
    await requestRemoval(
      db,
      gone.map(({ key }) => key),
      at,
    );
  }
}

/** Deals with some of the files whose time is up. Says whether there were any. */
export async function collectSomeFiles(db: Queries, at: string): Promise<boolean> {
  const due = await db.selectFrom('files').select('key').where('collectAt', '<=', at).limit(500).execute();
  if (due.length === 0) return false;
  const keys = due.map(({ key }) => key);
  await discardUnnamed(db, keys, at);
  await db.updateTable('files').set({ collectAt: null, releasedBy: null }).where('key', 'in', keys).execute();
  return true;
}
