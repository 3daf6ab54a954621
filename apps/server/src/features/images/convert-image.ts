import { LIMITS } from '@pegbar/model';
import {
  isPlainSrgb,
  pngChunks,
  shrunkToFit,
  type FilePart,
  type ImageFormat,
  type Size,
} from '@pegbar/render';
import sharp, { type Sharp } from 'sharp';
import type { Jobs } from '../../platform/jobs.ts';
import type { HeicPixels } from './heic-job.ts';
import { heifPrimariesChunks, profileChunk, withChunks } from './png-tags.ts';

const HEIC_JOB = new URL('./heic-job.ts', import.meta.url);
const SRGB_JOB = new URL('./srgb-job.ts', import.meta.url);
const STEP_LIMIT_SECONDS = 45;
const INPUT = { limitInputPixels: LIMITS.importedImageMegapixels * 1e6, failOn: 'error' } as const;

// No file is read twice, so a cache would only hold memory.
sharp.cache(false);

const QUICK_PNG = { compressionLevel: 3, adaptiveFiltering: true };

/** libvips works on its own threads, and streams most formats, so a huge file is never whole in memory. */
function fitted(image: Sharp, size: Size, within: Size): Sharp {
  return image.resize({ ...shrunkToFit(size, within), fit: 'fill' }).timeout({ seconds: STEP_LIMIT_SECONDS });
}

function fittedPng(image: Sharp, size: Size, within: Size): Promise<Buffer> {
  return fitted(image, size, within).png(QUICK_PNG).toBuffer();
}

async function convertWithSkia(jobs: Jobs, file: Buffer): Promise<Buffer> {
  const prepare = () => Promise.resolve(file);
  return Buffer.from(await jobs.run<Uint8Array, Uint8Array>(SRGB_JOB, prepare, STEP_LIMIT_SECONDS * 1000));
}

/** For colours that libvips leaves unconverted. `tags` are the PNG chunks that describe them. */
async function inSrgb(jobs: Jobs, png: Buffer, tags: readonly FilePart[]): Promise<Buffer> {
  return tags.length === 0 ? png : convertWithSkia(jobs, withChunks(png, tags));
}

async function convertHeic(jobs: Jobs, file: Buffer, within: Size): Promise<Buffer> {
  // libvips reads a HEIC's header, but is built without its decoder.
  const { icc } = await sharp(file, INPUT).metadata();
  const { data, width, height } = await jobs.run<Uint8Array, HeicPixels>(
    HEIC_JOB,
    () => Promise.resolve(file),
    STEP_LIMIT_SECONDS * 1000,
  );
  const image = sharp(data, { ...INPUT, raw: { width, height, channels: 4 } });
  const png = await fittedPng(image, { width, height }, within);
  return inSrgb(jobs, png, icc ? [profileChunk(icc)] : heifPrimariesChunks(file));
}

function tagsWithoutProfile(format: ImageFormat, file: Buffer): FilePart[] {
  if (format === 'avif') return heifPrimariesChunks(file);
  if (format !== 'png' || isPlainSrgb(format, file)) return [];
  return [...pngChunks(file)].filter(({ name }) => ['gAMA', 'cHRM'].includes(name));
}

/** Gives an upright, 8-bit sRGB PNG that fits within a size. */
export async function convertImage(
  jobs: Jobs,
  format: ImageFormat,
  file: Buffer,
  within: Size,
): Promise<Buffer> {
  if (format === 'heic') return convertHeic(jobs, file, within);
  const image = sharp(file, { ...INPUT, autoOrient: true });
  const { autoOrient: size, icc, space } = await image.metadata();
  // Unless sRGB is named, a 16-bit image with a profile comes out in P3.
  if (icc) return fittedPng(image.withIccProfile('srgb', { attach: false }), size, within);
  if (space === 'cmyk') {
    // With no profile libvips would assume a printing press, and a device does not.
    const inks = fitted(image.pipelineColourspace('cmyk').toColourspace('cmyk'), size, within);
    return convertWithSkia(jobs, await inks.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer());
  }
  return inSrgb(jobs, await fittedPng(image, size, within), tagsWithoutProfile(format, file));
}
