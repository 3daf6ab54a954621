import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { codeOf } from '../../platform/errors.ts';
import type { Services } from '../../services.ts';
import { claimsWithSharedResults, sharedResultFolder } from './cluster/shared-results.ts';
import { deleteExport } from './export-rows.ts';
import { exportFolders } from './folders.ts';
import { dropSource, spentSources } from './sources.ts';

const MOST_ENDED = { ofUser: 20, bytesInAll: 20e9 };
const CACHES = { most: 3, keptMs: 7 * DAY_MS };

type Needs = Pick<Services, 'database' | 'files' | 'settings' | 'clock'>;

/** Those whose time is up, and the oldest results for which there is no room. The newest stays, whatever its size. */
async function exportsToDrop(db: Queries, at: string): Promise<string[]> {
  const rows = await db
    .selectFrom('exports')
    .select(['id', 'userId', 'status', 'sizeBytes', 'expiresAt'])
    .orderBy('expiresAt', 'desc')
    .execute();
  const counts = new Map<string, number>();
  let bytes = 0;
  return rows.flatMap(({ id, userId, status, sizeBytes, expiresAt }) => {
    if (expiresAt <= at) return id;
    if (status !== 'done' && status !== 'failed') return [];
    const count = (counts.get(userId) ?? 0) + 1;
    if (count > MOST_ENDED.ofUser || (bytes > 0 && bytes + (sizeBytes ?? 0) > MOST_ENDED.bytesInAll))
      return id;
    counts.set(userId, count);
    bytes += sizeBytes ?? 0;
    return [];
  });
}

const namesIn = (folder: string) =>
  readdir(folder).catch((error: unknown) => (codeOf(error) === 'ENOENT' ? [] : Promise.reject(error)));
const removeFolder = (path: string) => rm(path, { recursive: true, force: true, maxRetries: 3 });

async function removeUnclaimedWork({ database, files, settings }: Needs): Promise<void> {
  const { work } = exportFolders(settings);
  // A claim is made before its folder, so one that is listed first cannot be missed.
  const names = await namesIn(work);
  const shared = settings.cluster ? await claimsWithSharedResults(files) : [];
  const rows = await database.read((db) => db.selectFrom('exports').select('claimId').execute());
  const claimed = new Set(rows.map(({ claimId }) => claimId));
  for (const name of names) if (!claimed.has(name)) await removeFolder(join(work, name));
  for (const id of shared) if (!claimed.has(id)) await files.removeFolder(sharedResultFolder(id));
}

const hasTeam = (db: Queries, filmId: string) =>
  db.selectFrom('members').select('filmId').where('filmId', '=', filmId).executeTakeFirst();
const isBeingExported = (db: Queries, filmId: string) =>
  db
    .selectFrom('exports')
    .select('filmId')
    .where('filmId', '=', filmId)
    .where('status', '=', 'running')
    .executeTakeFirst();

/** A deleted film's pictures go with it. */
async function removeOldCaches({ database, settings }: Needs): Promise<void> {
  const { cache } = exportFolders(settings);
  const usedMs = async (filmId: string) =>
    (await stat(join(cache, filmId)).catch(() => undefined))?.mtimeMs ?? 0;
  const caches = await Promise.all(
    (await namesIn(cache)).map(async (id) => ({ id, usedMs: await usedMs(id) })),
  );
  for (const [rank, { id, usedMs: lastMs }] of caches.sort((a, b) => b.usedMs - a.usedMs).entries()) {
    const isRecent = rank < CACHES.most && lastMs > Date.now() - CACHES.keptMs;
    if (!(await database.read((db) => (isRecent ? hasTeam : isBeingExported)(db, id))))
      await removeFolder(join(cache, id));
  }
}

/** Each step is a short write of its own, and only where a read has found something to do. */
export async function clearAwayExports(services: Needs, stopping: AbortSignal): Promise<void> {
  const { database, clock } = services;
  for (const id of await database.read((db) => exportsToDrop(db, timestamp(clock())))) {
    await database.write((db) => deleteExport(db, id));
  }
  await removeUnclaimedWork(services);
  await removeOldCaches(services);
  for (const { exportId, sourceId } of await database.read((db) => spentSources(db).execute())) {
    if (stopping.aborted) return;
    await database.write((db) => dropSource(db, exportId, sourceId, timestamp(clock())));
  }
}
