import { FormatError, type Loss } from '@pegbar/formats';
import { writeZip } from '@pegbar/formats/archive';
import { EXPORT_ENDINGS } from '@pegbar/model';
import { mkdir, open, readdir, rm, utimes } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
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

async function zipFolder(folder: string, zipPath: string, { signal, onProgress }: Watcher): Promise<void> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  const files = paths
    .sort()
    .map((copyOf) => ({ path: relative(folder, copyOf).replaceAll(sep, '/'), content: { copyOf } }));
  await writeZip(zipPath, files, {
    signal,
    onProgress: (done, total) => onProgress(1 - ZIP_SHARE + (ZIP_SHARE * done) / total),
  });
  await rm(folder, { recursive: true });
}

async function flushedSize(path: string): Promise<number> {
  const file = await open(path, 'r+');
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

/** Writes the one file that is downloaded, in the claim's folder. */
export async function makeResult(
  { database, files, ffmpeg, settings }: ResultNeeds,
  job: ClaimedExport,
  watcher: Watcher,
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
    signal: watcher.signal,
    onProgress: (done, total) => watcher.onProgress(((isFolder ? 1 - ZIP_SHARE : 1) * done) / total),
  });
  if (isFolder) await zipFolder(outPath, result, watcher);
  return { sizeBytes: await flushedSize(result), losses };
}
