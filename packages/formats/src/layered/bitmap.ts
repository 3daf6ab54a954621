import { intersectionOf, type Rect } from '@pegbar/render';
import sharp from 'sharp';

/** Straight-alpha RGBA, at its place on the canvas. */
export interface Bitmap extends Rect {
  readonly data: Uint8Array;
}

export const ONE_PIXEL: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function bytesOf({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function blankBitmap({ x, y, width, height }: Rect): Bitmap {
  return { x, y, width, height, data: new Uint8Array(width * height * 4) };
}

export function filledBitmap(rect: Rect, rgba: readonly number[]): Bitmap {
  const bitmap = blankBitmap(rect);
  Buffer.from(bitmap.data.buffer).fill(Uint8Array.from(rgba));
  return bitmap;
}

/** Overwrites `target` where the two overlap. */
export function copyInto(target: Bitmap, source: Bitmap | undefined): Bitmap {
  const shared = source && intersectionOf(target, source);
  if (!shared) return target;
  const startOf = (bitmap: Bitmap, y: number) => ((y - bitmap.y) * bitmap.width + shared.x - bitmap.x) * 4;
  for (let y = shared.y; y < shared.y + shared.height; y++) {
    const start = startOf(source, y);
    target.data.set(source.data.subarray(start, start + shared.width * 4), startOf(target, y));
  }
  return target;
}

/** Nothing, if it has no ink. */
export function croppedToInk(bitmap: Bitmap): Bitmap | undefined {
  const { width, height, data } = bitmap;
  let [left, right, top, bottom] = [width, -1, -1, -1];
  for (let y = 0; y < height; y++) {
    const alphas = y * width * 4 + 3;
    let [first, last] = [0, width - 1];
    while (first < width && data[alphas + first * 4] === 0) first++;
    if (first === width) continue;
    while (last > right && data[alphas + last * 4] === 0) last--;
    [left, right, bottom] = [Math.min(left, first), Math.max(right, last), y];
    if (top < 0) top = y;
  }
  if (top < 0) return undefined;
  const ink = { x: bitmap.x + left, y: bitmap.y + top, width: right - left + 1, height: bottom - top + 1 };
  return ink.width === width && ink.height === height ? bitmap : copyInto(blankBitmap(ink), bitmap);
}

/** Changes the bitmap itself. */
export function mapAlpha(bitmap: Bitmap, change: (alpha: number) => number): Bitmap {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, alpha) => change(alpha));
  const { data } = bitmap;
  for (let i = 3; i < data.length; i += 4) data[i] = table[data[i]!]!;
  return bitmap;
}

export function imageOf({ width, height, data }: Bitmap) {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export function encodeBitmap(bitmap: Bitmap): Promise<Buffer> {
  return imageOf(bitmap).png({ compressionLevel: 3, adaptiveFiltering: true }).toBuffer();
}

/** The file's stored numbers, whatever its profile says. */
export async function decodeBitmap(file: Uint8Array, x: number, y: number): Promise<Bitmap> {
  const image = sharp(file, { ignoreIcc: true }).toColourspace('srgb').ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { x, y, width: info.width, height: info.height, data };
}
