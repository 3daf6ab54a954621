import { FormatError, type Loss } from '@pegbar/formats';
import { EXPORT_ENDINGS, type ExportRequest } from '@pegbar/model';
import { dirname, join } from 'node:path';
import type { FileStore } from '../../platform/file-store.ts';
import { exportShots, type ExportOptions } from '../rendering/export-shots.ts';
import { documentsOf, type Sources } from './documents.ts';

/** The share of a folder's progress that zipping it stands for. */
const ZIP_SHARE = 0.1;

export interface ResultOrder {
  readonly request: ExportRequest;
  readonly isFilm: boolean;
  readonly path: string;
  readonly cacheDir: string;
}

export interface Watcher {
  readonly signal: AbortSignal;
  /** From 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

type Tools = Pick<ExportOptions, 'ffmpeg' | 'painters'> & { readonly files: FileStore };

/** Writes the one file that is downloaded. */
export async function writeResult(
  { request, isFilm, path, cacheDir }: ResultOrder,
  sources: Sources,
  { files, ffmpeg, painters }: Tools,
  { signal, onProgress }: Watcher,
): Promise<Loss[]> {
  const documents = documentsOf(sources, async (key) => {
    const bytes = await files.read(key);
    if (bytes) return bytes;
    throw new FormatError('A picture or a sound is missing from the server. “pegbar check” lists what is.');
  });
  const isFolder = EXPORT_ENDINGS[request.format] === undefined;
  const outPath = isFolder ? join(dirname(path), 'files') : path;
  const losses = await exportShots(documents, request, {
    outPath,
    ffmpeg,
    painters,
    cacheDir,
    signal,
    film: isFilm ? sources.film.facts : undefined,
    onProgress: (done, total) => onProgress(((isFolder ? 1 - ZIP_SHARE : 1) * done) / total),
  });
  if (isFolder) {
    const { packFolder } = await import('@pegbar/formats/archive');
    const onPacked = (done: number, total: number) => onProgress(1 - ZIP_SHARE + (ZIP_SHARE * done) / total);
    await packFolder(outPath, path, { signal, onProgress: onPacked });
  }
  return losses;
}
