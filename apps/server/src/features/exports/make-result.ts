import type { Loss } from '@pegbar/formats';
import { mkdir, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../../services.ts';
import type { ClaimedExport } from './claims.ts';
import type { Sources } from './documents.ts';
import { requestOf } from './export-rows.ts';
import { exportFolders, resultName } from './folders.ts';
import { keysOfShot, loadSources } from './sources.ts';
import { writeApart } from './write-apart.ts';
import type { Watcher } from './write-result.ts';

/** Packing this many files is less work than starting a process. */
const FEW_FILES = 16;
/** These do not need every thread. */
const FEW_FRAMES = 8;

export type ResultNeeds = Pick<Services, 'database' | 'files' | 'ffmpeg' | 'settings'>;

function hasFewFiles({ film, shots }: Sources): boolean {
  if (film.soundtrack || shots.size > FEW_FILES) return false;
  return [...shots.values()].flatMap(keysOfShot).length <= FEW_FILES;
}

/** Has the result written in the claim's folder. */
export async function makeResult(
  services: ResultNeeds,
  job: ClaimedExport,
  watcher: Watcher,
): Promise<{ sizeBytes: number; losses: readonly Loss[] }> {
  const { work, cache } = exportFolders(services.settings);
  const [folder, cacheDir] = [join(work, job.claimId), join(cache, job.filmId)];
  for (const path of [folder, cacheDir]) await mkdir(path, { recursive: true });
  // Upkeep keeps the caches that were used last.
  await utimes(cacheDir, new Date(), new Date());

  const sources = await loadSources(services.database, job);
  const order = {
    request: requestOf(job),
    isFilm: job.shotId === null,
    path: join(folder, resultName(job)),
    cacheDir,
  };
  const paints = order.request.format !== 'pegbar';
  const { dataDir, ffmpeg } = services.settings;
  const losses =
    paints || !hasFewFiles(sources)
      ? await writeApart(
          { ...order, dataDir, ffmpeg, paintsMany: paints && job.frames > FEW_FRAMES },
          sources,
          watcher,
        )
      : await (await import('./write-result.ts')).writeResult(order, sources, services, watcher);
  // Not flushed, which would hold up the flushes of saves. A download checks the size, in case the power was cut.
  return { sizeBytes: (await stat(order.path)).size, losses };
}
