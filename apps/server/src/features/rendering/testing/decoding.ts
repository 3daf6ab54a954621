import type { Size } from '@pegbar/render';
import { execFile } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { ffmpegAt } from '../../../platform/ffmpeg.ts';

const FFMPEG = process.env.PEGBAR_FFMPEG || 'ffmpeg';
export const ffmpeg = ffmpegAt(FFMPEG);

const decode = (path: string, ...args: string[]) =>
  buffer(ffmpeg(['-i', `file:${path}`, ...args, 'pipe:1'], new AbortController().signal));

export function inFrames(pixels: Buffer, { width, height }: Size): Buffer[] {
  const bytes = 4 * width * height;
  return Array.from({ length: Math.ceil(pixels.length / bytes) }, (_, i) =>
    pixels.subarray(i * bytes, (i + 1) * bytes),
  );
}

/** Each frame that the file holds, as RGBA, with its colours read as its tags say. */
export async function framesOf(path: string, size: Size): Promise<Buffer[]> {
  const exactly = ['-vsync', 'passthrough', '-sws_flags', 'neighbor+accurate_rnd+full_chroma_int'];
  return inFrames(await decode(path, ...exactly, '-pix_fmt', 'rgba', '-f', 'rawvideo'), size);
}

/** The left channel. */
export async function soundOf(path: string): Promise<Float32Array> {
  const bytes = await decode(path, '-af', 'pan=mono|c0=c0', '-f', 'f32le');
  return new Float32Array(new Uint8Array(bytes).buffer);
}

interface Probed {
  readonly streams: Record<string, string | number>[];
  readonly packets: { stream_index: number; pts_time: string }[];
}

export async function probe(path: string): Promise<Probed> {
  const args = [
    '-v',
    'error',
    '-show_streams',
    '-show_entries',
    'packet=stream_index,pts_time',
    '-of',
    'json',
  ];
  const ffprobe = FFMPEG.replace(/ffmpeg(?=(\.exe)?$)/, 'ffprobe');
  return JSON.parse(
    (await promisify(execFile)(ffprobe, [...args, `file:${path}`], { maxBuffer: 2 ** 26 })).stdout,
  );
}

export function onPaper(pixels: Buffer): Buffer {
  const flat = Buffer.alloc(pixels.length, 255);
  for (let i = 0; i < pixels.length; i += 4) {
    for (let c = i; c < i + 3; c++) flat[c] = Math.round(255 + ((pixels[c]! - 255) * pixels[i + 3]!) / 255);
  }
  return flat;
}

/** How far two pictures are apart in alpha, and in colour as far as that shows, from 0 to 255. */
export function differenceOf(a: Buffer, b: Buffer): { largest: number; mean: number } {
  if (a.length !== b.length) return { largest: Infinity, mean: Infinity };
  let [largest, sum] = [0, 0];
  for (let i = 0; i < a.length; i++) {
    const gap =
      (i & 3) === 3 ? Math.abs(a[i]! - b[i]!) : Math.abs(a[i]! * a[i | 3]! - b[i]! * b[i | 3]!) / 255;
    largest = Math.max(largest, gap);
    sum += gap;
  }
  return { largest, mean: sum / a.length };
}

/** The largest gap between a sound and what it should be. */
export function soundError(sound: Float32Array, valueAt: (sample: number) => number): number {
  return sound.reduce((most, value, i) => Math.max(most, Math.abs(value - valueAt(i))), 0);
}
