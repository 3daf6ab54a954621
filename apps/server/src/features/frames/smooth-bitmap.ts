import { createCanvas, type Canvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import type { Transform } from '@pegbar/model';
import { compose, invert, smoothedRect, translation, type Size } from '@pegbar/render/compositor';
import { releaseCanvas } from './release.ts';

// The app draws a resampled bitmap with Skia's decal edges and mipmaps. Here a pattern has such edges but no
// mipmaps, and `drawImage` the reverse, so the mipmaps are made by hand, in the way that Skia makes them.

type Bitmap = Image | Canvas;

/** Each canvas that is made is added to `made`. */
function redrawn(bitmap: Bitmap, { width, height }: Size, transform: Transform, made: Canvas[]): Canvas {
  const canvas = createCanvas(width, height);
  made.push(canvas);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'low';
  context.transform(...transform);
  context.drawImage(bitmap, 0, 0);
  return canvas;
}

function halved(bitmap: Bitmap, made: Canvas[]): Canvas {
  // An odd side is first made even by averaging neighbours, which gives the weights 1, 2, 1 in the end.
  const [oddX = 0, oddY = 0] = [bitmap.width, bitmap.height].map((side) => (side > 1 ? side % 2 : 0));
  const size = { width: bitmap.width - oddX, height: bitmap.height - oddY };
  const even = oddX || oddY ? redrawn(bitmap, size, [1, 0, 0, 1, -oddX / 2, -oddY / 2], made) : bitmap;
  const [width, height] = [Math.ceil(size.width / 2), Math.ceil(size.height / 2)];
  return redrawn(even, { width, height }, [width / size.width, 0, 0, height / size.height, 0, 0], made);
}

/** How many times to halve a bitmap before drawing it. A fraction mixes two sizes. */
function mipmapLevel({ width, height }: Size, transform: Transform): number {
  const [a, b, c, d] = invert(transform);
  const level = Math.log2(Math.max(Math.hypot(a, b), Math.hypot(c, d))) - 0.5;
  return Math.max(0, Math.min(level, Math.floor(Math.log2(Math.max(width, height)))));
}

/** Draws a scaled, turned or finely shifted image on a context that is still empty there. */
export function drawSmoothly(context: SKRSContext2D, image: Image, transform: Transform): void {
  function add(bitmap: Bitmap, weight: number) {
    const placed = compose(transform, [image.width / bitmap.width, 0, 0, image.height / bitmap.height, 0, 0]);
    const rect = smoothedRect({ width: bitmap.width, height: bitmap.height }, placed);
    const pattern = context.createPattern(bitmap, 'no-repeat');
    if (!rect || !pattern) return;
    context.save();
    context.globalCompositeOperation = 'lighter';
    context.globalAlpha = weight;
    context.fillStyle = pattern;
    context.transform(...placed);
    context.fillRect(rect.x, rect.y, rect.width, rect.height);
    context.restore();
  }

  const made: Canvas[] = [];
  const level = mipmapLevel(image, transform);
  // A pattern of an `Image` is filtered in a way of its own once it is reduced; one of a canvas is not.
  let larger = level > 0 ? redrawn(image, image, translation(0, 0), made) : image;
  for (let i = 1; i <= level; i++) larger = halved(larger, made);
  add(larger, 1 - (level % 1));
  if (level % 1 > 0) add(halved(larger, made), level % 1);
  made.forEach(releaseCanvas);
}
