import { FormatError, type Loss } from '@pegbar/formats';
import { packFolder } from '@pegbar/formats/archive';
import { EXPORT_ENDINGS } from '@pegbar/model';
import { mkdir, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../../services.ts';
import type { ClaimedExport } from './claims.ts';
import { requestOf } from './export-rows.ts';
import { exportFolders, resultName } from './folders.ts';
import { documentsOf, loadSources } from './sources.ts';

/** The share of a folder's progress that zipping it stands for. */
const ZIP_SHARE = 0.1;

export type ResultNeeds = Pick<Services, 'database' | 'files' | 'ffmpeg' | 'settings'>;

interface Watcher {
  readonly signal: AbortSignal;
  /** From 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

/** Writes the one file that is downloaded, in the claim's folder. */
export async function makeResult(
  { database, files, ffmpeg, settings }: ResultNeeds,
  job: ClaimedExport,
  { signal, onProgress }: Watcher,
): Promise<{ sizeBytes: number; losses: readonly Loss[] }> {
  const { work, cache } = exportFolders(settings);
  const [folder, cacheDir] = [join(work, job.claimId), join(cache, job.filmId)];
  for (const path of [folder, cacheDir]) await mkdir(path, { recursive: true });
  // Upkeep keeps the caches that were used last.
  await utimes(cacheDir, new Date(), new Date());

  const sources = await loadSources(database, job);
  const documents = documentsOf(sources, async (key) => {
    const bytes = await files.read(key);
    if (bytes) return bytes;
    throw new FormatError('A picture or a sound is missing from the server. “pegbar check” lists what is.');
  });
  const request = requestOf(job);
  const isFolder = EXPORT_ENDINGS[request.format] === undefined;
  const result = join(folder, resultName(job));
  const outPath = isFolder ? join(folder, 'files') : result;
  const { exportShots } = await import('../rendering/export-shots.ts');
  const losses = await exportShots(documents, request, {
    outPath,
    ffmpeg,
    cacheDir,
    background: true,
    ...(job.shotId === null && { film: sources.film.facts }),
    signal,
    onProgress: (done, total) => onProgress(((isFolder ? 1 - ZIP_SHARE : 1) * done) / total),
  });
  const onPacked = (done: number, total: number) => onProgress(1 - ZIP_SHARE + (ZIP_SHARE * done) / total);
  if (isFolder) await packFolder(outPath, result, { signal, onProgress: onPacked });
  // Not flushed, which would hold up the flushes of saves. A download checks the size, in case the power was cut.
  return { sizeBytes: (await stat(result)).size, losses };
}
