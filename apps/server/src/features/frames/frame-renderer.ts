import { bitmapKeysIn, stepsFingerprint } from '@pegbar/render';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { FileStore } from '../../platform/file-store.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Jobs } from '../../platform/jobs.ts';
import type { FrameJob, FrameOutcome, FramePicture } from './frame-job.ts';

const FRAME_JOB = new URL('./frame-job.ts', import.meta.url);
const CACHED_BYTES = 32 * 2 ** 20;
const CACHED_FRAMES = 4_000;
const FRAME_FILES_MB = 256;

function cacheKeyOf({ steps, ...options }: FramePicture): string {
  return hash('sha256', JSON.stringify(options) + stepsFingerprint(steps));
}

function unusableFile(key: string, state: 'missing' | 'damaged'): HttpProblem {
  return new HttpProblem(500, `The frame cannot be drawn, because the server's file ${key} is ${state}.`);
}

async function jobFor(picture: FramePicture, store: FileStore): Promise<FrameJob> {
  const files = new Map<string, Uint8Array>();
  let totalBytes = 0;
  for (const key of bitmapKeysIn(picture.steps)) {
    const png = await store.read(key);
    if (!png) throw unusableFile(key, 'missing');
    totalBytes += png.length;
    if (totalBytes > FRAME_FILES_MB * 2 ** 20) {
      throw new HttpProblem(422, `The server draws frames whose bitmaps total at most ${FRAME_FILES_MB} MB.`);
    }
    files.set(key, png);
  }
  return { ...picture, files };
}

/** Gives a picture's file. Equal pictures are drawn once, and since files never change, none is ever stale. */
export function createFrameRenderer(
  store: FileStore,
  jobs: Jobs,
): (picture: FramePicture) => Promise<Buffer> {
  const drawn = new LRUCache<string, Buffer>({
    max: CACHED_FRAMES,
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ length }) => length,
  });
  const underWay = new Map<string, Promise<Buffer>>();

  async function draw(key: string, picture: FramePicture): Promise<Buffer> {
    const outcome = await jobs.run<FrameJob, FrameOutcome>(FRAME_JOB, () => jobFor(picture, store));
    if ('damagedKey' in outcome) throw unusableFile(outcome.damagedKey, 'damaged');
    const file = Buffer.from(outcome.file);
    drawn.set(key, file);
    return file;
  }

  return async (picture) => {
    const key = cacheKeyOf(picture);
    const known = drawn.get(key) ?? underWay.get(key);
    if (known) return known;
    const drawing = draw(key, picture).finally(() => underWay.delete(key));
    underWay.set(key, drawing);
    return drawing;
  };
}
