import type { Size } from '@pegbar/render/compositor';
import { crc32 } from 'node:zlib';
import { PNG_SIGNATURE } from '../../media/png-chunks.ts';
import { Deflater } from './deflate.ts';

/** Small enough to stay in the processor's cache between the passes over it. */
const BAND_BYTES = 384 * 1024;
const SUB_FILTER = 1;
const COLOR_TYPE = { rgb: 2, rgba: 6 };
const PERCEPTUAL = 0;

function chunk(type: string, data: Uint8Array): Buffer {
  const bytes = Buffer.allocUnsafe(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

/** Each byte less the one of the pixel before, four at a time. Without alpha, the next pixel overwrites it. */
function filterRow(row: Int32Array, channels: number, out: DataView, start: number): void {
  out.setUint8(start, SUB_FILTER);
  for (let x = 0, at = start + 1, left = 0; x < row.length; x++, at += channels) {
    const pixel = row[x]!;
    const difference = ((pixel | 0x80808080) - (left & 0x7f7f7f7f)) ^ ((pixel ^ ~left) & 0x80808080);
    out.setInt32(at, difference, true);
    left = pixel;
  }
}

/** An sRGB PNG of straight-alpha pixels. */
export function writePng(pixels: Int32Array, { width, height }: Size, withAlpha: boolean): Buffer {
  const header = Buffer.from([
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    8,
    withAlpha ? COLOR_TYPE.rgba : COLOR_TYPE.rgb,
    0,
    0,
    0,
  ]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const parts = [PNG_SIGNATURE, chunk('IHDR', header), chunk('sRGB', Uint8Array.of(PERCEPTUAL))];

  const channels = withAlpha ? 4 : 3;
  const rowBytes = 1 + width * channels;
  const bandRows = Math.min(height, Math.ceil(BAND_BYTES / rowBytes));
  const band = new DataView(new ArrayBuffer(bandRows * rowBytes + 1));
  const deflater = new Deflater(band.byteLength);
  for (let top = 0; top < height; top += bandRows) {
    const bottom = Math.min(top + bandRows, height);
    for (let y = top; y < bottom; y++) {
      filterRow(pixels.subarray(y * width, (y + 1) * width), channels, band, (y - top) * rowBytes);
    }
    const filtered = new Uint8Array(band.buffer, 0, (bottom - top) * rowBytes);
    parts.push(chunk('IDAT', deflater.block(filtered, bottom === height)));
  }
  return Buffer.concat([...parts, chunk('IEND', new Uint8Array())]);
}
