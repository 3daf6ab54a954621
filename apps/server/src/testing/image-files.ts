import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { withChunks } from '../features/images/png-tags.ts';
import { makePng } from './png.ts';

/** Top left, top right, bottom left and bottom right. None is grey or pure, so a wrong profile shows in each. */
export const QUARTERS = [
  [200, 60, 50],
  [70, 170, 80],
  [58, 123, 213],
  [230, 200, 60],
] as const;

/** A picture whose quarters have those colours, in sRGB. */
export function quartered(width: number, height: number): Sharp {
  return sharp(Buffer.from(QUARTERS.flat()), { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    {
      fit: 'fill',
      kernel: 'nearest',
    },
  );
}

/** As a phone that is held upright stores it: on its side, with EXIF orientation 6. */
export async function sidewaysPhoto(storedWidth: number, storedHeight: number): Promise<Buffer> {
  const turned = await quartered(2, 2).rotate(-90).png().toBuffer();
  return sharp(turned)
    .resize(storedWidth, storedHeight, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Opaque, with every value 128 in linear light, which is 188 in sRGB. */
export function linearGreyPng(): Buffer {
  const png = makePng({ width: 1, height: 1, colorType: 2, rows: Buffer.of(0, 128, 128, 128) });
  return withChunks(png, [{ name: 'gAMA', data: Buffer.of(0, 1, 0x86, 0xa0) }]);
}

/** `quartered(128, 64)` in Display P3, from libheif's `heif-enc`. It names that by a profile, or by codes. */
export function p3Heic(kind: 'profile' | 'codes'): Buffer {
  const heic = readFileSync(new URL('./quartered-p3.heic', import.meta.url));
  if (kind === 'codes') heic.write('colrnclx\0\x0c\0\x0d\0\x06\x80', heic.indexOf('colrprof'), 'latin1');
  return heic;
}

/** A PNG whose header claims a size that its rows do not have. */
export function pngClaiming(width: number, height: number): Buffer {
  return makePng({ width, height, rows: Buffer.alloc(8) });
}
