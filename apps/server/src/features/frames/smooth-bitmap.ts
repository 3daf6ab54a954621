import { createCanvas, Image, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Transform } from '@pegbar/model';
import { compose, invert, smoothedRect, translation, type Size } from '@pegbar/render/compositor';
import { noteGarbage, releaseCanvas } from './release.ts';

// The app draws a resampled bitmap with Skia's decal edges and mipmaps. Here a pattern has such edges but no
// mipmaps, and `drawImage` the reverse, so the mipmaps are made by hand, in the way that Skia makes them.
// `drawImage` also places a bitmap only to a sixteenth of a pixel, which would make a slow pan step.

export type Bitmap = Image | Canvas;

/** What is made to draw a bitmap smoothly. A camera move asks for the same on every frame. */
interface Smoothing {
  /** Each is half as large as the one before, and the first half as large as the bitmap. */
  readonly mipmaps: Canvas[];
  /** A pattern of an `Image` is filtered in a way of its own once it is reduced; one of a canvas is not. */
  copy?: Canvas;
  readonly patterns: Map<Bitmap, ReturnType<SKRSContext2D['createPattern']>>;
}

const smoothings = new WeakMap<Bitmap, Smoothing>();

export const bytesOf = ({ width, height }: Size) => 4 * width * height;

function redrawn(bitmap: Bitmap, { width, height }: Size, transform: Transform): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'low';
  context.transform(...transform);
  context.drawImage(bitmap, 0, 0);
  return canvas;
}

function halved(bitmap: Bitmap): Canvas {
  // An odd side is first made even by averaging neighbours, which gives the weights 1, 2, 1 in the end.
  const [oddX = 0, oddY = 0] = [bitmap.width, bitmap.height].map((side) => (side > 1 ? side % 2 : 0));
  const size = { width: bitmap.width - oddX, height: bitmap.height - oddY };
  const even = oddX || oddY ? redrawn(bitmap, size, [1, 0, 0, 1, -oddX / 2, -oddY / 2]) : undefined;
  const [width, height] = [Math.ceil(size.width / 2), Math.ceil(size.height / 2)];
  const half = redrawn(even ?? bitmap, { width, height }, [
    width / size.width,
    0,
    0,
    height / size.height,
    0,
    0,
  ]);
  if (even) releaseCanvas(even);
  return half;
}

/** How many times to halve a bitmap before drawing it. A fraction mixes two sizes. */
export function mipmapLevel({ width, height }: Size, transform: Transform): number {
  const [a, b, c, d] = invert(transform);
  const level = Math.log2(Math.max(Math.hypot(a, b), Math.hypot(c, d))) - 0.5;
  return Math.max(0, Math.min(level, Math.floor(Math.log2(Math.max(width, height)))));
}

/** Draws one of a bitmap's sizes, scaled, turned or finely shifted, with the context's operator and alpha. */
export function drawMipmap(
  context: SKRSContext2D,
  bitmap: Bitmap,
  level: number,
  transform: Transform,
): void {
  const smoothing: Smoothing = smoothings.get(bitmap) ?? { mipmaps: [], patterns: new Map() };
  smoothings.set(bitmap, smoothing);
  const { mipmaps, patterns } = smoothing;
  while (mipmaps.length < level) mipmaps.push(halved(mipmaps.at(-1) ?? bitmap));
  if (level === 0 && mipmapLevel(bitmap, transform) > 0) {
    smoothing.copy ??= redrawn(bitmap, bitmap, translation(0, 0));
  }
  const sized = mipmaps[level - 1] ?? smoothing.copy ?? bitmap;
  const placed = compose(transform, [bitmap.width / sized.width, 0, 0, bitmap.height / sized.height, 0, 0]);
  const rect = smoothedRect({ width: sized.width, height: sized.height }, placed);
  const pattern = patterns.get(sized) ?? context.createPattern(sized, 'no-repeat');
  if (!rect || !pattern) return;
  patterns.set(sized, pattern);
  context.save();
  context.fillStyle = pattern;
  context.transform(...placed);
  context.fillRect(rect.x, rect.y, rect.width, rect.height);
  context.restore();
}

/** Frees its pixels, and all that was made from them. */
export function releaseBitmap(bitmap: Bitmap): void {
  const smoothing = smoothings.get(bitmap);
  smoothings.delete(bitmap);
  const patternBytes = [...(smoothing?.patterns.keys() ?? [])].reduce((sum, each) => sum + bytesOf(each), 0);
  smoothing?.patterns.clear();
  smoothing?.mipmaps.forEach(releaseCanvas);
  if (smoothing?.copy) releaseCanvas(smoothing.copy);
  if (bitmap instanceof Image) bitmap.src = '';
  else releaseCanvas(bitmap);
  noteGarbage(patternBytes);
}
