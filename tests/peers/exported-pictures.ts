import { exportRequestSchema, type ExportFormat } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { exportShots } from '../../apps/server/src/features/rendering/export-shots.ts';
import { evenSize } from '../../apps/server/src/features/rendering/painting/video-planes.ts';
import {
  differenceOf,
  ffmpeg,
  framesOf,
  inFrames,
  onPaper,
} from '../../apps/server/src/features/rendering/testing/decoding.ts';
import { sampleFrame, sampleShot } from '../../apps/server/src/features/rendering/testing/sample-shot.ts';

const SIZES = [
  [1, 1],
  [2, 3],
  [333, 77],
  [4_096, 17],
  [9, 4_096],
  [1_281, 721],
] as const;

interface Case {
  readonly format: ExportFormat;
  readonly transparent: boolean;
  /** Of 255. An MP4 keeps colour for each two by two pixels, and a GIF has 256 colours, so theirs are means. */
  readonly limit: { readonly largest?: number; readonly mean?: number };
}

const CASES: readonly Case[] = [
  { format: 'pngs', transparent: true, limit: { largest: 1 } },
  { format: 'pngs', transparent: false, limit: { largest: 1 } },
  { format: 'mov', transparent: true, limit: { largest: 3 } },
  { format: 'mp4', transparent: false, limit: { mean: 1.5 } },
  { format: 'gif', transparent: false, limit: { mean: 1 } },
  { format: 'gif', transparent: true, limit: { largest: 3 } },
];

const byImageMagick = (size: Size, ...args: string[]) =>
  inFrames(execFileSync('convert', [...args, '-depth', '8', 'rgba:-'], { maxBuffer: 2 ** 30 }), size);

async function decoded(format: ExportFormat, path: string, size: Size): Promise<Buffer[]> {
  if (format === 'gif') return byImageMagick(size, `gif:${path}`, '-coalesce');
  if (format === 'pngs')
    return byImageMagick(size, ...(await readdir(path)).sort().map((name) => join(path, name)));
  if (format === 'mov') return framesOf(path, size);
  const stride = 4 * evenSize(size).width;
  const rowsOf = (frame: Buffer) =>
    Array.from({ length: size.height }, (_, y) => frame.subarray(y * stride, y * stride + 4 * size.width));
  return (await framesOf(path, evenSize(size))).map((frame) => Buffer.concat(rowsOf(frame)));
}

function expected({ format, transparent }: Case, size: Size, frame: number): Buffer {
  const pixels = sampleFrame(size, frame);
  if (!transparent) return onPaper(pixels);
  return format === 'gif'
    ? Buffer.from(pixels.map((value, i) => (i % 4 < 3 ? value : value < 128 ? 0 : 255)))
    : pixels;
}

/** Every format that has frames, at awkward sizes, as ImageMagick and ffmpeg read it. Gives the worst differences. */
export async function provePictures(seed: number, folder: string) {
  const worst: Record<string, number> = {};
  const findings = [];
  for (const [i, [width, height]] of SIZES.entries()) {
    const size = { width, height };
    const document = await sampleShot(size);
    const frames = { first: 1 + ((seed + i) % 7), last: 9 + (i % 3) };
    for (const each of CASES) {
      const name = `${each.format}${each.transparent ? ', transparent' : ''}`;
      const outPath = join(folder, `${width}x${height} ${name}`);
      const request = exportRequestSchema.parse({ ...each, frames });
      await exportShots([document], request, { outPath, ffmpeg, signal: new AbortController().signal });
      const pictures = await decoded(each.format, outPath, size);
      if (pictures.length !== frames.last - frames.first + 1)
        findings.push(`${outPath} has ${pictures.length} frames.`);
      // Under 32 pixels wide, the one edge between colours is much of an MP4's picture.
      if (each.format === 'mp4' && width > 1 && width < 32) continue;
      const measure = each.limit.largest === undefined ? 'mean' : 'largest';
      const differences = pictures.map(
        (picture, n) => differenceOf(picture, expected(each, size, frames.first + n))[measure],
      );
      const difference = Math.max(...differences);
      if (difference > each.limit[measure]!)
        findings.push(`${outPath} differs by ${difference}/255 (${measure}).`);
      worst[`${name}, ${measure}`] = Math.max(
        worst[`${name}, ${measure}`] ?? 0,
        Number(difference.toFixed(2)),
      );
    }
  }
  if (findings.length > 0) throw new Error(findings.join('\n'));
  return worst;
}
