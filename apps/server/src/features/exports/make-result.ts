import type { Loss } from '@pegbar/formats';
import { mkdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { JobQueue } from '../../platform/cluster/job-queue.ts';
import { storePieces } from '../../platform/file-pieces.ts';
import type { Services } from '../../services.ts';
import type { ClaimedExport } from './claims.ts';
import { sharedResultFolder } from './cluster/shared-results.ts';
import type { ShotJob } from './cluster/shot-job.ts';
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
/** The share of a movie's progress that its shots' jobs stand for. */
const SHOTS_SHARE = 0.9;

export type ResultNeeds = Pick<Services, 'database' | 'files' | 'ffmpeg' | 'settings'> & {
  /** Only in a cluster. */
  readonly queue: JobQueue<ShotJob> | undefined;
};

function hasFewFiles({ film, shots }: Sources): boolean {
  if (film.soundtrack || shots.size > FEW_FILES) return false;
  return [...shots.values()].flatMap(keysOfShot).length <= FEW_FILES;
}

/** Leaves a movie's shots in the cache, and gives the share of the work that this was. */
async function renderShotsApart(
  { files, queue }: ResultNeeds,
  job: ClaimedExport,
  sources: Sources,
  place: { cacheDir: string; scratch: string },
  { signal, onProgress }: Watcher,
): Promise<number> {
  if (!queue) return 0;
  const { shotJobsOf, spreadShots } = await import('./cluster/spread-shots.ts');
  const jobs = shotJobsOf(job, sources);
  const watcher = { signal, onProgress: (fraction: number) => onProgress(fraction * SHOTS_SHARE) };
  await spreadShots({ files, queue, claimId: job.claimId, ...place }, jobs, watcher);
  return jobs.length > 0 ? SHOTS_SHARE : 0;
}

/** Has the result written in the claim's folder: on this machine, or for a cluster in the file store. */
export async function makeResult(
  services: ResultNeeds,
  job: ClaimedExport,
  whole: Watcher,
): Promise<{ sizeBytes: number; losses: readonly Loss[] }> {
  const { work, cache } = exportFolders(services.settings);
  const [folder, cacheDir] = [join(work, job.claimId), join(cache, job.filmId)];
  for (const path of [folder, cacheDir]) await mkdir(path, { recursive: true });
  // Upkeep keeps the caches that were used last.
  await utimes(cacheDir, new Date(), new Date());

  const sources = await loadSources(services.database, job);
  const share = await renderShotsApart(services, job, sources, { cacheDir, scratch: folder }, whole);
  const watcher = {
    ...whole,
    onProgress: (fraction: number) => whole.onProgress(share + fraction * (1 - share)),
  };
  const order = {
    request: requestOf(job),
    isFilm: job.shotId === null,
    path: join(folder, resultName(job)),
    cacheDir,
  };
  const paints = order.request.format !== 'pegbar';
  const losses =
    paints || !hasFewFiles(sources)
      ? await writeApart(
          services.settings,
          { ...order, paintsMany: paints && job.frames > FEW_FRAMES },
          sources,
          watcher,
        )
      : await (await import('./write-result.ts')).writeResult(order, sources, services, watcher);
  if (services.settings.cluster) {
    const sizeBytes = await storePieces(
      services.files,
      sharedResultFolder(job.claimId),
      order.path,
      whole.signal,
    );
    await rm(folder, { recursive: true, force: true });
    return { sizeBytes, losses };
  }
  // Not flushed, which would hold up the flushes of saves. A download checks the size, in case the power was cut.
  return { sizeBytes: (await stat(order.path)).size, losses };
}
