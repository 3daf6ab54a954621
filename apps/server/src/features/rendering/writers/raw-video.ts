import type { Size } from '@pegbar/render';
import type { ExportJob } from '../export-job.ts';
import type { Hold } from '../holds.ts';
import { paintInOrder } from '../painting/paint-in-order.ts';
import type { Encoding } from '../painting/picture.ts';

/** How ffmpeg reads what `rawFrames` gives. */
export function rawVideoInput(encoding: Encoding, { width, height }: Size, fps: number): string[] {
  return [
    ['-f', 'rawvideo', '-pixel_format', encoding, '-video_size', `${width}x${height}`],
    ['-framerate', String(fps), '-i', 'pipe:0'],
  ].flat();
}

export async function* rawFrames(
  job: ExportJob,
  holds: AsyncIterable<Hold>,
  count: (frames: number) => void,
) {
  for await (const { bytes, frames } of paintInOrder(holds, job)) {
    for (let i = 0; i < frames; i++) {
      yield bytes;
      count(1);
    }
  }
}
