import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { DrawStep, Size } from '@pegbar/render';
import { DamagedFile } from '../rendering/painting/layer-file.ts';
import { LayerShelf } from '../rendering/painting/layer-shelf.ts';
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

/** The reel asks for a shot's pictures in a row, and they share their background. */
const shelf = new LayerShelf();

async function fileOf(job: FrameJob): Promise<Uint8Array> {
  shelf.stock(job, job.files);
  const frame = await drawWithCanvas(job.steps, job.size, shelf);
  const canvas = reduced(frame, job.widthPx);
  if (!job.transparent) addPaper(canvas);
  const file = await (job.format === 'png'
    ? canvas.encode('png', QUICK_PNG)
    : canvas.encode('jpeg', JPEG_QUALITY));
  for (const each of new Set([frame, canvas])) releaseCanvas(each);
  return file;
}

export default async function renderFrame(job: FrameJob): Promise<FrameOutcome> {
  try {
    return { file: await fileOf(job) };
  } catch (error) {
    if (!(error instanceof DamagedFile)) throw error;
    shelf.keepOnly(new Set());
    return { damagedKey: error.key };
  }
}
