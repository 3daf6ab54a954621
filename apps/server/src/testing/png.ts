import { deflateSync } from 'node:zlib';
import { pngChunk } from '../features/images/png-tags.ts';

interface PngParts {
  width?: number;
  height?: number;
  /** The value of every channel. */
  shade?: number;
  depth?: number;
  colorType?: number;
  interlace?: number;
  /** The unpacked rows, each after its filter byte, in place of well-formed RGBA ones. */
  rows?: Buffer;
}

/** Written by hand, so that a test can get any part of it wrong. */
export function makePng({
  width = 2,
  height = 2,
  shade = 255,
  depth = 8,
  colorType = 6,
  interlace = 0,
  rows,
}: PngParts = {}): Buffer {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, depth, colorType, 0, 0, interlace]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const row = Buffer.alloc(1 + width * 4, shade).fill(0, 0, 1);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(rows ?? Buffer.alloc(row.length * height, row))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}
