import { FormatError } from '@pegbar/formats';
import { quoted } from '@pegbar/formats/archive';
import { LIMITS } from '@pegbar/model';
import { isPlainSrgb, readImageHeader, shrunkToFit, type Size } from '@pegbar/render';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sharp, { type Sharp } from 'sharp';
import { HttpProblem } from '../../platform/http/problem.ts';
import { createJobs, type Jobs } from '../../platform/jobs.ts';
import { convertImage } from '../images/convert-image.ts';
import { isAnimatedPng } from './file-kinds.ts';
import type { ReadOptions } from './read-options.ts';

/** Straight-alpha RGBA rows, in sRGB. */
export interface Pixels extends Size {
  readonly data: Buffer;
}

const MOST_PIXELS = LIMITS.importedImageMegapixels * 1e6;

/** For the command line. It starts a thread only for an image that needs one, and holds no process open. */
let ownJobs: Jobs | undefined;

async function pixelsOf(image: Sharp): Promise<Pixels> {
  const rgba = image.toColourspace('srgb').ensureAlpha().raw({ depth: 'uchar' });
  const { data, info } = await rgba.toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** libvips reads neither BMP nor TGA, in which painted cels often come. */
function convertWithFfmpeg(file: Buffer, codec: string, { ffmpeg, signal }: ReadOptions): Promise<Buffer> {
  const args = [
    ['-max_pixels', String(MOST_PIXELS), '-protocol_whitelist', 'pipe'],
    ['-f', 'image2pipe', '-frame_size', String(file.length), '-c:v', codec, '-i', 'pipe:0'],
    [
      '-frames:v',
      '1',
      '-pix_fmt',
      'rgba',
      '-c:v',
      'png',
      '-compression_level',
      '1',
      '-f',
      'image2pipe',
      'pipe:1',
    ],
  ].flat();
  return buffer(ffmpeg(args, signal, { input: Readable.from([file]) }));
}

async function decode(file: Buffer, name: string, within: Size, options: ReadOptions): Promise<Pixels> {
  const header = readImageHeader(file);
  if (typeof header === 'string' && !/\.tga$/i.test(name)) {
    throw new FormatError(`${quoted(name)} cannot be imported. ${header}`);
  }
  if (typeof header === 'string' || header.format === 'bmp') {
    const png = await convertWithFfmpeg(file, typeof header === 'string' ? 'targa' : 'bmp', options);
    return decode(png, `${name}.png`, within, options);
  }
  if (!isPlainSrgb(header.format, file)) {
    const jobs = options.jobs ?? (ownJobs ??= createJobs());
    return pixelsOf(sharp(await convertImage(jobs, header.format, file, within)));
  }
  // With no colours to convert, no PNG is needed on the way.
  const image = sharp(file, {
    limitInputPixels: MOST_PIXELS,
    failOn: 'error',
    autoOrient: true,
    ignoreIcc: true,
  });
  const { autoOrient: size } = await image.metadata();
  return pixelsOf(image.resize({ ...shrunkToFit(size, within), fit: 'fill' }));
}

/** An image file's picture: upright, in sRGB, and shrunk to fit if it is larger. */
export function decodeImage(file: Buffer, name: string, within: Size, options: ReadOptions): Promise<Pixels> {
  return decode(file, name, within, options).catch((cause: unknown) => {
    options.signal.throwIfAborted();
    if (cause instanceof FormatError || cause instanceof HttpProblem) throw cause;
    throw new FormatError(`${quoted(name)} is damaged, or of a kind that Pegbar cannot read.`, { cause });
  });
}

/** An animation, or a TIFF of many pages. */
export async function hasMorePictures(file: Buffer): Promise<boolean> {
  if (!/^(GIF8|RIFF|II|MM)/.test(file.toString('latin1', 0, 4))) return isAnimatedPng(file);
  const { pages = 1 } = await sharp(file, { limitInputPixels: MOST_PIXELS }).metadata();
  return pages > 1;
}

export function pngOf({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } }).png({
    compressionLevel: 3,
    adaptiveFiltering: true,
  });
}
