import { SAMPLE_RATE } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { createHash } from 'node:crypto';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { framesIn, lengthOf, titleOf } from '../cuts.ts';
import { addToCache, takeFromCache } from '../encode-cache.ts';
import type { Cut, ExportJob, Writer } from '../export-job.ts';
import { frameSizeOf, holdsOf } from '../holds.ts';
import { hasSound, mixdown, MIXDOWN_INPUT, tracksHeardIn } from '../mixdown.ts';
import { MOVIE_CODECS, type MovieFormat } from './movie-codecs.ts';
import { rawFrames, rawVideoInput } from './raw-video.ts';

// Each shot's picture is encoded alone, and the sound of them all in one piece, so that it has no gap at a cut.
// The parts are then joined as they are. A part that the cache has is not encoded again.

/** Raise it whenever the same steps come to be drawn differently, so that cached encodes are passed over. */
const DRAWING_VERSION = 2;
/** Times count samples, which every usual frame rate divides. Without this they would be rounded to milliseconds. */
const EXACT_TIMES = ['-movie_timescale', String(SAMPLE_RATE)];
const INDEX_FIRST = ['-movflags', '+faststart+write_colr'];

export interface Movie {
  readonly format: MovieFormat;
  readonly cuts: readonly Cut[];
  readonly size: Size;
  readonly count: (frames: number) => void;
}

interface Part {
  /** In the job's scratch folder. */
  readonly name: string;
  readonly args: readonly string[];
  /** All that decides what `input` gives. */
  readonly facts: () => AsyncIterable<unknown> | Iterable<unknown>;
  readonly input: () => AsyncIterable<Uint8Array>;
  readonly onCached?: () => void;
}

function picturePart(job: ExportJob, { format, size, count }: Movie, cut: Cut, name: string): Part {
  const { encoding, hasAlpha, sizeOf, video } = MOVIE_CODECS[format];
  const holds = () => holdsOf(job, cut, { encoding, size, transparent: hasAlpha && job.request.transparent });
  return {
    name,
    args: [
      rawVideoInput(encoding, sizeOf(size), cut.document.fps),
      video(size),
      EXACT_TIMES,
      INDEX_FIRST,
      '-f',
      format,
    ].flat(),
    async *facts() {
      for await (const { picture, frames } of holds()) yield [picture, frames];
    },
    input: () => rawFrames(job, holds(), count),
    onCached: () => count(lengthOf(cut)),
  };
}

function soundPart({ format, cuts }: Movie, name: string): Part {
  return {
    name,
    args: [MIXDOWN_INPUT, MOVIE_CODECS[format].audio, EXACT_TIMES, '-f', format].flat(),
    facts: () => cuts.map((cut) => [cut.first, cut.last, cut.document.fps, tracksHeardIn(cut)]),
    input: () => mixdown(cuts),
  };
}

async function keyOf({ args, facts }: Part): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([DRAWING_VERSION, args]));
  for await (const fact of facts()) hash.update(JSON.stringify(fact));
  return hash.digest('hex');
}

async function encodeParts(job: ExportJob, parts: readonly Part[]): Promise<void> {
  const { cacheDir } = job;
  for (const part of parts) {
    job.signal.throwIfAborted();
    const path = join(job.scratch, part.name);
    const key = cacheDir && (await keyOf(part));
    if (key && (await takeFromCache(cacheDir, key, path))) {
      part.onCached?.();
      continue;
    }
    await job.ffmpeg([part.args, part.name], part.input());
    if (key) await addToCache(cacheDir, key, path);
  }
}

/** Each length is given, as the difference of two rounded times, so that no error adds up along the film. */
function concatList(cuts: readonly Cut[], pictures: readonly Part[]): string {
  const microsecondsOf = (frames: number) => Math.round((frames * 1e6) / cuts[0]!.document.fps);
  let before = 0;
  const entries = cuts.map((cut, i) => {
    const start = microsecondsOf(before);
    before += lengthOf(cut);
    return `file ${basename(pictures[i]!.name)}\nduration ${microsecondsOf(before) - start}us\n`;
  });
  return entries.join('');
}

export async function writeMovie(job: ExportJob, movie: Movie, path: string): Promise<void> {
  const { format, cuts } = movie;
  const folder = basename(await mkdtemp(join(job.scratch, 'parts-')));
  const pictures = cuts.map((cut, i) => picturePart(job, movie, cut, `${folder}/${i}.${format}`));
  const sounds = cuts.some(hasSound) ? [soundPart(movie, `${folder}/sound.${format}`)] : [];
  await Promise.all([encodeParts(job, pictures), encodeParts(job, sounds)]);

  let whole = pictures[0]!.name;
  if (pictures.length + sounds.length > 1) {
    whole = `${folder}/whole`;
    await writeFile(join(job.scratch, folder, 'list'), concatList(cuts, pictures));
    await job.ffmpeg([
      ['-f', 'concat', '-i', `${folder}/list`],
      ...sounds.map(({ name }) => ['-i', name, '-map', '0:v', '-map', '1:a']),
      ['-c', 'copy', ...EXACT_TIMES, ...INDEX_FIRST, '-f', format, whole],
    ]);
  }
  await rename(join(job.scratch, whole), path);
  await rm(join(job.scratch, folder), { recursive: true });
}

/** Tells the user where the movie cannot be as they asked. */
export function noteLosses(job: ExportJob, where: string, format: MovieFormat, size: Size): void {
  const { hasAlpha, sizeOf } = MOVIE_CODECS[format];
  const { width, height } = sizeOf(size);
  if (width !== size.width || height !== size.height) {
    job.lose({
      where,
      message: `An MP4’s sides must be even, so it is ${width} × ${height}, with the last row or column repeated.`,
    });
  }
  if (job.request.transparent && !hasAlpha) {
    job.lose({ where, message: 'An MP4 cannot be transparent, so it is on white. Use ProRes or PNGs.' });
  }
}

export function movieWriter(format: MovieFormat): Writer {
  return (job, path) => {
    const size = frameSizeOf(job);
    noteLosses(job, titleOf(job), format, size);
    return writeMovie(job, { format, cuts: job.cuts, size, count: job.track(framesIn(job.cuts)) }, path);
  };
}
