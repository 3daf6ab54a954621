import { basename } from 'node:path';
import { framesIn, titleOf } from '../cuts.ts';
import type { ExportJob } from '../export-job.ts';
import { frameSizeOf, holdsOfAll, type Hold } from '../holds.ts';
import { clearEveryFrame } from './gif-disposal.ts';
import { rawFrames, rawVideoInput } from './raw-video.ts';

/** A GIF counts hundredths of a second, and browsers slow down any frame of fewer than two. */
const FASTEST_FPS = 50;
/** Dither would crawl over what stands still. */
const USE_PALETTE = 'paletteuse=dither=none';

async function* eachOnce(holds: AsyncIterable<Hold>, count: (frames: number) => void): AsyncGenerator<Hold> {
  for await (const hold of holds) {
    count(hold.frames - 1);
    yield { ...hold, frames: 1 };
  }
}

/**
 * A shot has one palette, so that its background keeps its colours from frame to frame. That takes a first pass over
 * its pictures, since ffmpeg would otherwise hold them all in memory. Several shots have a palette for each frame.
 */
export async function writeGif(job: ExportJob, path: string): Promise<void> {
  const { cuts, request } = job;
  const [size, frames, { fps }] = [frameSizeOf(job), framesIn(cuts), cuts[0]!.document];
  const holds = () => holdsOfAll(job, cuts, { encoding: 'rgba', size, transparent: request.transparent });
  const input = rawVideoInput('rgba', size, fps);
  const isOneShot = cuts.length === 1;
  const count = job.track(isOneShot ? 2 * frames : frames);
  if (fps > FASTEST_FPS) {
    job.lose({
      where: titleOf(job),
      message: `Browsers play a GIF of over ${FASTEST_FPS} frames a second too slowly.`,
    });
  }

  if (isOneShot) {
    const palette = ['-vf', 'palettegen', '-update', '1', 'palette.png'];
    await job.ffmpeg([input, palette], rawFrames(job, eachOnce(holds(), count), count));
  }
  // With the palette as a second input, ffmpeg would read eight frames ahead.
  const colors = isOneShot
    ? ['-lavfi', `movie=palette.png[p];[0:v][p]${USE_PALETTE}`]
    : ['-lavfi', `split[a][b];[a]palettegen=stats_mode=single[p];[b][p]${USE_PALETTE}:new=1`];
  // On paper, a frame holds only what differs from the one before.
  const wholeFrames = request.transparent ? ['-gifflags', '0'] : [];
  const hundredthsOf = (shown: number) => Math.round((shown * 100) / fps);
  const lastDelay = hundredthsOf(frames) - hundredthsOf(frames - 1);
  await job.ffmpeg(
    [
      input,
      colors,
      wholeFrames,
      ['-loop', '0', '-final_delay', String(lastDelay), '-f', 'gif', basename(path)],
    ],
    rawFrames(job, holds(), count),
  );
  if (request.transparent) await clearEveryFrame(path);
}
