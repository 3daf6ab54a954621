import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';
import type { DrawStep, Size } from '@pegbar/render';
import { pngFlaw } from '../media/png-check.ts';
import { addPaper, drawWithCanvas } from './draw-with-canvas.ts';
import { releaseCanvas } from './release.ts';

// Runs on a worker thread, and reaches nothing but its input.

export interface FramePicture {
  readonly steps: readonly DrawStep[];
  readonly size: Size;
  /** The width of the file, which is at most the frame's. */
  readonly widthPx: number;
  readonly transparent: boolean;
  readonly format: 'png' | 'jpeg';
}

export interface FrameJob extends FramePicture {
  readonly files: ReadonlyMap<string, Uint8Array>;
}

export type FrameOutcome = { readonly file: Uint8Array } | { readonly damagedKey: string };

/** Zlib's fastest level, on rows under PNG's Sub filter. */
const QUICK_PNG = { compressionLevel: 1, filters: 0x10 };
const JPEG_QUALITY = 88;

function reduced(frame: Canvas, width: number): Canvas {
  if (width === frame.width) return frame;
  const canvas = createCanvas(width, Math.max(1, Math.round((frame.height * width) / frame.width)));
  const context = canvas.getContext('2d');
  // The quality that uses mipmaps, so that thin lines fade and do not break up.
  context.imageSmoothingQuality = 'medium';
  context.drawImage(frame, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export default async function renderFrame(job: FrameJob): Promise<FrameOutcome> {
  const sizes = new Map<string, Size>();
  for (const [key, bytes] of job.files) {
    const png = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    // The decoder would quietly draw as much of a damaged file as it could read.
    if (await pngFlaw(png)) return { damagedKey: key };
    sizes.set(key, { width: png.readUInt32BE(16), height: png.readUInt32BE(20) });
  }
  const frame = await drawWithCanvas(job.steps, job.size, {
    sizeOf: (key) => sizes.get(key),
    decode: (key) => loadImage(job.files.get(key)!),
  });
  const canvas = reduced(frame, job.widthPx);
  if (!job.transparent) addPaper(canvas);
  const file = await (job.format === 'png'
    ? canvas.encode('png', QUICK_PNG)
    : canvas.encode('jpeg', JPEG_QUALITY));
  for (const each of new Set([frame, canvas])) releaseCanvas(each);
  return { file };
}
