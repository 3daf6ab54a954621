import { FormatError, type Loss } from '@pegbar/formats';
import { requireRoomForDrawings, type Hold } from '@pegbar/formats/holds';
import type { Reading } from '@pegbar/formats/shot-folder';
import { LIMITS, safeFileName, SHOT_DEFAULTS, shotLength } from '@pegbar/model';
import { mkdtemp } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import type { Pixels } from './decode-image.ts';
import { inPairs } from './in-pairs.ts';
import { looksTheSame } from './looks-the-same.ts';
import { pictureStore } from './picture-store.ts';
import type { ReadOptions } from './read-options.ts';
import { withSound } from './read-sound.ts';
import { damagedVideo, extractSound, videoFacts, videoFrames } from './video-file.ts';

const FPS = SHOT_DEFAULTS.fps;
/** Browsers show a GIF's frame for a tenth of a second if it asks for next to nothing. */
const GIF_DELAY_MS = { ignored: 10, instead: 100 };

function requireShortEnough(frames: number): void {
  if (frames > LIMITS.cutFrames) {
    throw new FormatError(`An imported video lasts at most ${LIMITS.cutFrames / FPS / 60} minutes.`);
  }
}

/** For each picture of a GIF, the frames that it takes. Its start is rounded, so that no error adds up. */
function gifHolds(delaysMs: readonly number[]): number[] {
  let elapsedMs = 0;
  const frameNow = () => Math.round((elapsedMs * FPS) / 1000);
  return delaysMs.map((delay) => {
    const start = frameNow();
    elapsedMs += delay <= GIF_DELAY_MS.ignored ? GIF_DELAY_MS.instead : delay;
    return frameNow() - start;
  });
}

async function holdsOf(
  frames: AsyncIterable<Pixels>,
  timing: { total: number | undefined; holds: readonly number[] | undefined; isNoisy: boolean },
  store: (pixels: Pixels) => Promise<Hold['layers']>,
  options: ReadOptions,
): Promise<Hold[]> {
  // Each frame is compared with the first of its hold, so that a slow fade still gets through.
  let held: { pixels: Pixels; layers: Promise<Hold['layers']> } | undefined;
  let [index, drawings] = [0, 0];
  return inPairs(frames, timing.total, options, async (pixels) => {
    const length = timing.holds?.[index] ?? 1;
    requireShortEnough(++index);
    if (length === 0) return { layers: undefined, frames: 0 };
    if (
      !held ||
      !(timing.isNoisy ? looksTheSame(held.pixels, pixels) : held.pixels.data.equals(pixels.data))
    ) {
      requireRoomForDrawings(++drawings);
      held = { pixels, layers: store(pixels) };
    }
    return { layers: await held.layers, frames: length };
  });
}

/** A video with its sound, or an animated GIF or PNG, as one sequence at 24 frames a second. */
export async function readMovie(
  path: string,
  name: string,
  gifDelaysMs: readonly number[] | undefined,
  options: ReadOptions,
): Promise<Reading> {
  const { seconds, fps, soundTracks, isHdr, isNoisy } = await videoFacts(path, options);
  const timing = gifDelaysMs && gifHolds(gifDelaysMs);
  const statedFrames = timing?.reduce((sum, each) => sum + each) ?? (seconds && Math.round(seconds * FPS));
  requireShortEnough(statedFrames ?? 0);

  const store = pictureStore(options);
  const frames = videoFrames(path, { within: store.within, fps: timing ? undefined : FPS, isHdr }, options);
  const total = timing?.length ?? statedFrames;
  const holds = await holdsOf(
    frames,
    { total, holds: timing, isNoisy },
    (each) => store.add(each, name),
    options,
  );
  if (holds.length === 0 || (timing && holds.length !== timing.length)) throw damagedVideo(path);
  const shown = holds.filter((hold) => hold.frames > 0);
  let shot = store.shot(name, [{ name, holds: shown }]);

  const messages = [];
  // A little over is a recorder's uneven clock.
  if (timing ? shown.length < holds.length : fps > FPS + 0.5) {
    messages.push(`It runs faster than ${FPS} frames a second, so some of its frames are left out.`);
  }
  if (isHdr) messages.push('Its HDR colours are brought within sRGB.');
  if (soundTracks > 1) messages.push('Only its first sound track is kept.');
  if (soundTracks > 0) {
    const soundPath = join(await mkdtemp(join(options.scratch, 'sound-')), `${safeFileName(name)}.flac`);
    if (await extractSound(path, soundPath, options)) shot = await withSound(shot, soundPath, options);
    else messages.push('Its sound cannot be read, and is left out.');
  }
  const reached = Math.max(shotLength(shot.content), shot.content.soundClips[0]?.outFrame ?? 0);
  if (reached + FPS / 4 < (statedFrames ?? 0))
    messages.push('It ends earlier than it says, and may be cut short.');
  return { documents: [shot], losses: messages.map((message): Loss => ({ where: basename(path), message })) };
}

/** How long each picture of a GIF shows. Nothing, for another kind of file. */
export async function gifDelays(path: string): Promise<number[] | undefined> {
  const { format, delay = [0] } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch((cause: unknown) => Promise.reject(damagedVideo(path, cause)));
  return format === 'gif' ? delay : undefined;
}
