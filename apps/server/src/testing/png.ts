import { crc32, deflateSync } from 'node:zlib';

function chunk(type: string, data: Buffer): Buffer {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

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
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows ?? Buffer.alloc(row.length * height, row))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
