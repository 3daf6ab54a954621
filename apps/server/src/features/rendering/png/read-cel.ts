import type { Rect, Size } from '@pegbar/render/compositor';
import { releasePixels } from '../../frames/release.ts';
import type { Chunk } from '../../media/png-chunks.ts';
import { inflateInto, SLACK_BYTES } from './inflate.ts';

// A cel is a PNG as large as the frame with a little ink on it, as other programs write them. Unpacking and
// blending all its empty pixels would be most of an export's work.

const LEAST_PIXELS = 512 * 512;
const MOST_PIXELS = 4_096 * 4_096;
/** The memory that a larger cel was unpacked in is not kept for the next. */
const MOST_KEPT_BYTES = 16 * 2 ** 20;
const LEAST_PACKING = 20;
/** The end of the header of an 8-bit RGBA picture that is not interlaced. */
const PLAIN_RGBA = Buffer.of(8, 6, 0, 0, 0);
/** With any of these, the decoder may convert the colours. */
const COLOR_CHUNKS = new Set(['iCCP', 'gAMA', 'cHRM', 'cICP']);
const FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

/** The part of a picture that is not empty, with straight alpha. Its data lasts until the next is read. */
export interface Ink extends Rect {
  readonly data: Uint8ClampedArray<ArrayBuffer>;
}

/** Rows, and bytes within them. */
interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** All zeros between calls. A page of it that no ink has touched takes no memory. */
let unpacked = new Uint8Array(0);
let taken = new Uint8ClampedArray(0);

function paeth(left: number, up: number, corner: number): number {
  const [toLeft, toUp, toCorner] = [
    Math.abs(up - corner),
    Math.abs(left - corner),
    Math.abs(left + up - 2 * corner),
  ];
  return toLeft <= toUp && toLeft <= toCorner ? left : toUp <= toCorner ? up : corner;
}

function unfilter(filter: number, row: Uint8Array, above: Uint8Array, start: number): void {
  for (let i = start; i < row.length; i++) {
    const left = i < 4 ? 0 : row[i - 4]!;
    if (filter === FILTER.sub) row[i]! += left;
    else if (filter === FILTER.up) row[i]! += above[i]!;
    else if (filter === FILTER.average) row[i]! += (left + above[i]!) >> 1;
    else row[i]! += paeth(left, above[i]!, i < 4 ? 0 : above[i - 4]!);
  }
}

/** Ink that fills its picture is no cel, and the usual decoder reads it sooner. */
const fillsMost = ({ left, right, top, bottom }: Box, { width, height }: Size) =>
  right > left && (right - left) * (bottom - top) > 2 * width * height;

/** Unfilters the rows where they are not blank, and gives that part. */
function unfilteredBox(rows: Uint8Array, { width, height }: Size): Box | undefined {
  const rowBytes = 4 * width;
  const zeros = Buffer.alloc(rowBytes);
  const startOf = (y: number) => y * (rowBytes + 1) + 1;
  let [left, right, top, bottom] = [rowBytes, 0, height, 0];
  let above: Uint8Array = zeros;
  for (let y = 0; y < height; y++) {
    const [filter, start] = [rows[startOf(y) - 1]!, startOf(y)];
    if (filter > FILTER.paeth) return undefined;
    const isBlank = (from: number, to: number) =>
      zeros.compare(rows, start + from, start + to, from, to) === 0;
    if ((filter <= FILTER.sub || above === zeros) && isBlank(0, rowBytes)) {
      above = zeros;
      continue;
    }
    const row = rows.subarray(start, start + rowBytes);
    // Where a row and all above it start with zeros, every filter leaves them so.
    while (left > 0 && !isBlank(0, left)) left = Math.max(0, left - 64);
    if (filter !== FILTER.none) unfilter(filter, row, above, left);
    while (right < rowBytes && !isBlank(right, rowBytes)) right = Math.min(rowBytes, right + 64);
    [top, bottom, above] = [Math.min(top, y), y + 1, row];
    if (fillsMost({ left, right, top, bottom }, { width, height })) return undefined;
  }
  return { left, right, top, bottom };
}

/** Grows around stretches of the unpacked data. A row's filter is its byte -1, and is no part of the box if zero. */
function boxAround(rows: Uint8Array, { width, height }: Size) {
  const stride = 4 * width + 1;
  const words = new DataView(rows.buffer, rows.byteOffset, rows.length);
  const box: Box = { left: stride, right: 0, top: height, bottom: 0 };
  function add(start: number, end: number): void {
    while (start + 4 <= end && words.getInt32(start) === 0) start += 4;
    while (start < end && rows[start] === 0) start++;
    if (start === end) return;
    while (end - 4 > start && words.getInt32(end - 4) === 0) end -= 4;
    while (rows[end - 1] === 0) end--;
    const first = Math.floor(start / stride);
    const last = Math.floor((end - 1) / stride);
    box.left = Math.min(box.left, first === last ? start - first * stride - 1 : -1);
    box.right = Math.max(box.right, end - last * stride - 1);
    box.top = Math.min(box.top, first);
    box.bottom = last + 1;
  }
  return { box, add };
}

/** Moves whole pixels out of the rows, and leaves zeros. */
function takeInk(rows: Uint8Array, { width }: Size, { top, bottom, ...bytes }: Box): Ink {
  const [left, right] = [bytes.left & ~3, (bytes.right + 3) & ~3];
  if (right <= left) return { x: 0, y: 0, width: 1, height: 1, data: new Uint8ClampedArray(4) };
  if (taken.length < rows.length) taken = new Uint8ClampedArray(rows.length);
  const data = taken.subarray(0, (right - left) * (bottom - top));
  for (let y = top; y < bottom; y++) {
    const start = y * (4 * width + 1) + 1;
    data.set(rows.subarray(start + left, start + right), (y - top) * (right - left));
    rows.fill(0, start + left, start + right);
  }
  return { x: left / 4, y: top, width: (right - left) / 4, height: bottom - top, data };
}

/** Nothing if the PNG is not a cel, or is of a kind that is left to the usual decoder. */
export function readCel(chunks: readonly Chunk[], size: Size): Ink | undefined {
  const pixels = size.width * size.height;
  const parts = chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data);
  const packedBytes = parts.reduce((sum, { length }) => sum + length, 0);
  if (pixels < LEAST_PIXELS || pixels > MOST_PIXELS || packedBytes * LEAST_PACKING > 4 * pixels)
    return undefined;
  if (!chunks[0]?.data.subarray(8).equals(PLAIN_RGBA)) return undefined;
  if (chunks.some(({ type }) => COLOR_CHUNKS.has(type))) return undefined;

  const unpackedBytes = 4 * pixels + size.height + SLACK_BYTES;
  if (unpacked.length < unpackedBytes) unpacked = new Uint8Array(unpackedBytes);
  const rows = unpacked.subarray(0, unpackedBytes);
  const { box, add } = boxAround(rows, size);
  const isWhole = inflateInto(rows, Buffer.concat(parts), add);
  const isPlain = isWhole && box.left >= 0;
  const inkBox = isPlain ? box : isWhole ? unfilteredBox(rows, size) : undefined;
  const ink = inkBox && !fillsMost(inkBox, size) ? takeInk(rows, size, inkBox) : undefined;
  // A buffer that has been released is empty.
  if (unpacked.length > MOST_KEPT_BYTES) releasePixels(unpacked);
  else if (!isPlain || !ink) rows.fill(0);
  return ink;
}
