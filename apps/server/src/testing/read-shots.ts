import type { ShotDocument } from '@pegbar/formats';
import { writeFolder } from '@pegbar/formats/archive';
import { descendantsOf } from '@pegbar/model';
import sharp from 'sharp';
import { readInput } from '../features/reading/read-input.ts';
import type { ReadOptions } from '../features/reading/read-options.ts';
import { ffmpegAt } from '../platform/ffmpeg.ts';
import { tempFolder } from './temp-folder.ts';

export async function read(paths: string | readonly string[], options: Partial<ReadOptions> = {}) {
  const { signal } = new AbortController();
  return readInput([paths].flat(), {
    scratch: await tempFolder(),
    ffmpeg: ffmpegAt('ffmpeg'),
    signal,
    ...options,
  });
}

/** A new folder with these files, by their paths. */
export async function folderWith(files: Record<string, string | Uint8Array>): Promise<string> {
  const folder = await tempFolder();
  await writeFolder(
    folder,
    Object.entries(files).map(([path, content]) => ({ path, content })),
  );
  return folder;
}

/** For each drawing of a sequence: its first picture's size, place and pixels. */
export function picturesOf(shot: ShotDocument, sequenceIndex = 0) {
  return Promise.all(
    shot.content.sequences[sequenceIndex]!.drawings.map(async ({ layers, holdFrames }) => {
      const layer = descendantsOf(layers, null).find(({ bitmapKey }) => bitmapKey);
      if (!layer) return { holdFrames, pixelAt: () => [] };
      const png = sharp(await shot.readFile(layer.bitmapKey!));
      const { data, info } = await png.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
      const pixelAt = (x: number, y: number) => [...data.subarray(4 * (y * info.width + x)).subarray(0, 4)];
      return { holdFrames, pixelAt, size: [info.width, info.height], transform: layer.transform };
    }),
  );
}

/** Each sequence as its name and its drawings, by their first red value and hold: "Walk 10×2 -×1". */
export function timingOf(shot: ShotDocument): Promise<string[]> {
  return Promise.all(
    shot.content.sequences.map(async ({ name }, i) => {
      const drawings = await picturesOf(shot, i);
      return [
        name,
        ...drawings.map(({ pixelAt, holdFrames }) => `${pixelAt(0, 0)[0] ?? '-'}×${holdFrames}`),
      ].join(' ');
    }),
  );
}
