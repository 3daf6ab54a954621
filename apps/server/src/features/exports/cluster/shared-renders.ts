import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { DAY_MS, timestamp } from '../../../platform/clock.ts';
import { MissingPiece, readPieces, storePieces } from '../../../platform/file-pieces.ts';
import type { FileStore } from '../../../platform/file-store.ts';
import type { Services } from '../../../services.ts';
import { requestRemoval } from '../../media/removals.ts';
import { addToCache } from '../../rendering/encode-cache.ts';

// Entries of the encode cache, on their way from one machine to another. They lie in their film's folder, so they go
// with it. Nothing depends on them: what an export does not find in its cache, it encodes itself.

const KEPT_MS = 3 * DAY_MS;

export interface RenderName {
  readonly filmId: string;
  readonly renderKey: string;
}

/** It is written last, so it lists only what is whole. */
const listSchema = z.array(z.object({ cacheKey: z.hex(), folder: z.string(), sizeBytes: z.int() }));
const listKeyOf = ({ filmId, renderKey }: RenderName) => `films/${filmId}/renders/${renderKey}.json`;

export async function findRender(files: FileStore, name: RenderName) {
  const list = await files.read(listKeyOf(name));
  return list && listSchema.parse(JSON.parse(list.toString()));
}

export async function shareRender(
  { database, files, clock }: Pick<Services, 'database' | 'files' | 'clock'>,
  name: RenderName,
  cachePaths: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const own = `films/${name.filmId}/renders/${randomUUID()}`;
  // The removal is asked for first, so a crash leaves nothing for good.
  await database.write((db) => requestRemoval(db, [own, listKeyOf(name)], timestamp(clock() + KEPT_MS)));
  const list: z.infer<typeof listSchema> = [];
  for (const path of cachePaths) {
    const folder = `${own}/${list.length}`;
    list.push({
      cacheKey: basename(path),
      folder,
      sizeBytes: await storePieces(files, folder, path, signal),
    });
  }
  await files.putOnce(listKeyOf(name), Buffer.from(JSON.stringify(list)));
}

/** Says whether there was one to fetch. `scratch` is a folder on the cache's disk. */
export async function fetchRender(
  files: FileStore,
  name: RenderName,
  { cacheDir, scratch, signal }: { cacheDir: string; scratch: string; signal: AbortSignal },
): Promise<boolean> {
  const list = await findRender(files, name);
  for (const { cacheKey, folder, sizeBytes } of list ?? []) {
    if (existsSync(join(cacheDir, cacheKey))) continue;
    const path = join(scratch, randomUUID());
    try {
      await writeFile(path, readPieces(files, folder, { start: 0, end: sizeBytes - 1 }), { signal });
      await addToCache(cacheDir, cacheKey, path);
    } catch (error) {
      if (!(error instanceof MissingPiece)) throw error;
      await files.remove(listKeyOf(name));
      return false;
    } finally {
      await rm(path, { force: true });
    }
  }
  return list !== undefined;
}
