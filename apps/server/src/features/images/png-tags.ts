import type { FilePart } from '@pegbar/render';
import { crc32, deflateSync } from 'node:zlib';

/** The signature, and the header chunk that must follow it. */
const HEAD_BYTES = 33;

export function pngChunk(name: string, data: Uint8Array): Buffer {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

export function profileChunk(icc: Uint8Array): FilePart {
  return { name: 'iCCP', data: Buffer.concat([Buffer.from('icc\0\0'), deflateSync(icc)]) };
}

/** By their code in ITU-T H.273: the x and y of white, red, green and blue, in hundred thousandths. */
const WIDE_PRIMARIES = new Map([
  [9, [31_270, 32_900, 70_800, 29_200, 17_000, 79_700, 13_100, 4_600]], // Rec. 2020
  [12, [31_270, 32_900, 68_000, 32_000, 26_500, 69_000, 15_000, 6_000]], // Display P3
]);

/** A HEIC or AVIF file without a profile names its primaries by a code. Its curve is taken to be sRGB's. */
export function heifPrimariesChunks(file: Buffer): FilePart[] {
  const at = file.indexOf('colrnclx');
  const primaries = at < 0 ? undefined : WIDE_PRIMARIES.get(file[at + 9]!);
  if (!primaries) return [];
  const data = Buffer.alloc(4 * primaries.length);
  for (const [i, value] of primaries.entries()) data.writeUInt32BE(value, 4 * i);
  return [{ name: 'cHRM', data }];
}

/** Adds chunks that say what a PNG's numbers mean, and leaves the numbers as they are. */
export function withChunks(png: Buffer, chunks: readonly FilePart[]): Buffer {
  const added = chunks.map(({ name, data }) => pngChunk(name, data));
  return Buffer.concat([png.subarray(0, HEAD_BYTES), ...added, png.subarray(HEAD_BYTES)]);
}
