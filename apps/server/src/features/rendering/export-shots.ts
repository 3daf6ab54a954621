import { FormatError, type Loss, type ShotDocument } from '@pegbar/formats';
import type { FilmFacts } from '@pegbar/formats/shot-folder';
import { EXPORT_ENDINGS, type ExportFormat, type ExportRequest } from '@pegbar/model';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Ffmpeg } from '../../platform/ffmpeg.ts';
import { cutsOf } from './cuts.ts';
import { trimCache } from './encode-cache.ts';
import { exportFlaw } from './export-flaw.ts';
import type { ExportJob, Writer } from './export-job.ts';
import { Painters } from './painting/painters.ts';
import { withStagedOutput } from './staged-output.ts';

/** Each is loaded when it is wanted, since some bring large libraries. */
const WRITERS: Record<ExportFormat, () => Promise<Writer>> = {
  mp4: async () => (await import('./writers/movie.ts')).movieWriter('mp4'),
  mov: async () => (await import('./writers/movie.ts')).movieWriter('mov'),
  gif: async () => (await import('./writers/gif.ts')).writeGif,
  png: async () => (await import('./writers/pngs.ts')).writeFirstFrame,
  pngs: async () => (await import('./writers/pngs.ts')).writeNumberedPngs,
  psd: async () => (await import('./writers/layered.ts')).layeredWriter('psd'),
  ora: async () => (await import('./writers/layered.ts')).layeredWriter('ora'),
  compositing: async () => (await import('./writers/compositing.ts')).writeForCompositing,
  editing: async () => (await import('./writers/editing.ts')).writeForEditing,
  pegbar: async () => (await import('./writers/pegbar.ts')).writePegbar,
};

/** These hold drawings, and not frames. */
const WITHOUT_BURN_IN: readonly ExportFormat[] = ['psd', 'ora', 'compositing', 'pegbar'];

export interface ExportOptions {
  /** A file, or a folder for a format with no ending. Missing folders are made, and a file of that name is replaced. */
  readonly outPath: string;
  readonly ffmpeg: Ffmpeg;
  readonly signal: AbortSignal;
  readonly onProgress?: ((done: number, total: number) => void) | undefined;
  /** Given when the documents are a film. */
  readonly film?: FilmFacts | undefined;
  /** Where each shot's encode is kept for the next export. Only for documents whose keys never name other pixels. */
  readonly cacheDir?: string | undefined;
  /** Threads that the caller has started early, and will close. */
  readonly painters?: Painters | undefined;
}

/**
 * Writes shots in any format, and gives what that format could not keep. If it fails or is stopped, nothing is left.
 * What the user can put right is thrown as a `FormatError`, and a stop as the signal's reason.
 */
export async function exportShots(
  documents: readonly ShotDocument[],
  request: ExportRequest,
  options: ExportOptions,
): Promise<Loss[]> {
  const { ffmpeg, onProgress, film, cacheDir } = options;
  const flaw = exportFlaw(documents, request);
  if (flaw) throw new FormatError(flaw);
  const losses: Loss[] = [];
  if (request.burnIn && WITHOUT_BURN_IN.includes(request.format)) {
    losses.push({ where: 'Burn-in', message: 'This format keeps drawings as they are, so it is left out.' });
  }
  const painters = options.painters ?? new Painters({ fonts: request.burnIn });
  // A failure in one part of the work must stop the parts that run beside it.
  const ending = new AbortController();
  const signal = AbortSignal.any([options.signal, ending.signal]);

  const jobIn = (scratch: string): ExportJob => ({
    documents,
    request,
    film,
    scratch,
    cacheDir,
    painters,
    signal,
    cuts: cutsOf(documents, request.frames),
    async ffmpeg(args, input) {
      await buffer(ffmpeg(args.flat(), signal, { input, cwd: scratch }));
    },
    track(total) {
      let done = 0;
      onProgress?.(done, total);
      return (more) => onProgress?.((done += more), total);
    },
    lose: (loss) => void losses.push(loss),
  });

  try {
    const write = await WRITERS[request.format]();
    const isFolder = EXPORT_ENDINGS[request.format] === undefined;
    await withStagedOutput(resolve(options.outPath), isFolder, async (scratch, path) => {
      await write(jobIn(scratch), path).finally(() => ending.abort());
      options.signal.throwIfAborted();
    });
    return losses;
  } catch (error) {
    throw options.signal.aborted ? options.signal.reason : error;
  } finally {
    if (!options.painters) await painters.close();
    if (cacheDir) await trimCache(cacheDir);
  }
}
