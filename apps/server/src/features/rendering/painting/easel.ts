import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Size } from '@pegbar/render/compositor';
import { addPaper, drawWithCanvas } from '../../frames/draw-with-canvas.ts';
import { releaseCanvas, releasePixels } from '../../frames/release.ts';
import { writePng } from '../png/write-png.ts';
import { drawBurnIn } from './burn-in.ts';
import { DamagedFile, LayerFile } from './layer-file.ts';
import type { PaintJob, PaintOutcome, Picture } from './picture.ts';
import { yuv420Of, yuva444Of } from './video-planes.ts';

// Runs on a drawing thread, one job at a time.

const held = new Map<string, LayerFile>();
/** Fresh memory costs more than drawing on it does, so the last frame's canvases are used again. */
const spares = {};

function placed(shot: Canvas, { within }: Picture): Canvas {
  if (!within) return shot;
  const canvas = createCanvas(within.size.width, within.size.height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(shot, within.place.x, within.place.y, within.place.width, within.place.height);
  return canvas;
}

function encoded(
  data: Uint8Array | Uint8ClampedArray,
  size: Size,
  { encoding, transparent }: Picture,
): Uint8Array {
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  switch (encoding) {
    case 'png':
      return writePng(pixels, size, transparent);
    case 'rgba':
      return new Uint8Array(data);
    case 'yuv420p':
      return yuv420Of(pixels, size);
    case 'yuva444p10le':
      return yuva444Of(pixels);
  }
}

function finished(shot: Canvas, picture: Picture): Uint8Array {
  const canvas = placed(shot, picture);
  const { width, height } = canvas;
  if (!picture.transparent) addPaper(canvas);
  if (picture.burnIn) drawBurnIn(canvas, picture.burnIn);
  // On paper every pixel is opaque, so the canvas's own premultiplied ones need no converting.
  const data = picture.transparent
    ? canvas.getContext('2d').getImageData(0, 0, width, height).data
    : canvas.data();
  if (canvas !== shot) releaseCanvas(canvas);
  const bytes = encoded(data, { width, height }, picture);
  releasePixels(data);
  return bytes;
}

export async function paint({ picture, files, keep }: PaintJob): Promise<PaintOutcome> {
  let lastKey: string | undefined;
  // A layer has been drawn by the time that the next is asked for.
  function next(key: string): LayerFile {
    if (lastKey !== undefined && !keep.has(lastKey)) held.get(lastKey)!.release();
    lastKey = key;
    return held.get(key)!;
  }

  try {
    for (const [key, bytes] of files) if (!held.has(key)) held.set(key, new LayerFile(key, bytes));
    const shot = await drawWithCanvas(picture.steps, picture.size, {
      sizeOf: (key) => held.get(key)!.size,
      decode: (key) => next(key).image(),
      decodeInk: (key) => next(key).ink(),
      spares,
    });
    return { bytes: finished(shot, picture) };
  } catch (error) {
    return error instanceof DamagedFile ? { damagedKey: error.key } : { error: error as Error };
  } finally {
    for (const [key, file] of held) {
      if (keep.has(key)) continue;
      file.release();
      held.delete(key);
    }
  }
}
