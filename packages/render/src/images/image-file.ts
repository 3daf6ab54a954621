import { LIMITS } from '@pegbar/model';
import { imageSize } from 'image-size';
import type { Size } from '../geometry.ts';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'bmp' | 'tiff' | 'avif' | 'heic';

const FORMATS: Partial<Record<string, ImageFormat>> = {
  jpg: 'jpeg',
  png: 'png',
  webp: 'webp',
  gif: 'gif',
  bmp: 'bmp',
  tiff: 'tiff',
  avif: 'avif',
  // The brands of a HEIF file.
  heic: 'heic',
  heix: 'heic',
  hevc: 'heic',
  hevx: 'heic',
  mif1: 'heic',
  msf1: 'heic',
};

export interface ImageHeader {
  readonly format: ImageFormat;
  readonly megapixels: number;
}

function headerOf(bytes: Uint8Array): (Size & { format: ImageFormat }) | undefined {
  try {
    const { type = '', width, height } = imageSize(bytes);
    const format = FORMATS[type];
    return format && { format, width, height };
  } catch {
    return undefined;
  }
}

export function imageBytesFlaw(sizeBytes: number): string | undefined {
  const mostMb = LIMITS.importedImageBytes / 2 ** 20;
  return sizeBytes > LIMITS.importedImageBytes ? `An imported image is at most ${mostMb} MB.` : undefined;
}

/** What a file is, by its first bytes and not its name, or the reason why it cannot be imported. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | string {
  const header = headerOf(bytes);
  if (!header)
    return 'That file is not an image. Choose a PNG, JPEG, HEIC, WebP, AVIF, GIF, TIFF or BMP file.';
  const { format, width, height } = header;
  const [megapixels, most] = [(width * height) / 1e6, LIMITS.importedImageMegapixels];
  if (megapixels > most) {
    return `An imported image is at most ${most} megapixels, and that one is ${Math.ceil(megapixels)}.`;
  }
  if (Math.max(width, height) > LIMITS.importedImageSidePx)
    return `An imported image is at most ${LIMITS.importedImageSidePx} px a side.`;
  return imageBytesFlaw(bytes.length) ?? { format, megapixels };
}

/** The largest size of the same shape that fits. */
export function sizeToFit(size: Size, within: Size): Size {
  const scale = Math.min(within.width / size.width, within.height / size.height);
  const side = (px: number) => Math.max(1, Math.round(px * scale));
  return { width: side(size.width), height: side(size.height) };
}

export function shrunkToFit({ width, height }: Size, within: Size): Size {
  return width <= within.width && height <= within.height
    ? { width, height }
    : sizeToFit({ width, height }, within);
}
