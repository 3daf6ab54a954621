import { crc32 } from 'node:zlib';

export const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
/** Length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;
/** Far more than an encoder writes, and few enough to walk without holding up other requests. */
const MOST_CHUNKS = 100_000;

export interface Chunk {
  readonly type: string;
  readonly data: Buffer;
}

/** The chunks up to the end mark. Nothing if one is damaged, or if the file does not end there. */
export function chunksOf(png: Buffer): Chunk[] | undefined {
  const chunks: Chunk[] = [];
  let start = PNG_SIGNATURE.length;
  while (start + CHUNK_FRAME_BYTES <= png.length && chunks.length < MOST_CHUNKS) {
    const end = start + CHUNK_FRAME_BYTES + png.readUInt32BE(start);
    if (end > png.length || crc32(png.subarray(start + 4, end - 4)) !== png.readUInt32BE(end - 4)) break;
    const type = png.toString('latin1', start + 4, start + 8);
    if (type === 'IEND') return end === png.length ? chunks : undefined;
    chunks.push({ type, data: png.subarray(start + 8, end - 4) });
    start = end;
  }
  return undefined;
}
