import { LIMITS } from '@pegbar/model';
import { createInflate } from 'node:zlib';
import { chunksOf, PNG_SIGNATURE, type Chunk } from './png-chunks.ts';

const PALETTED = 3;
const MOST_COLORS = 256;
const LAST_FILTER = 4;
const LARGEST_PIECE_BYTES = 2 ** 21;

const COLOR_TYPES: Partial<Record<number, { channels: number; depths: number[] }>> = {
  0: { channels: 1, depths: [1, 2, 4, 8, 16] },
  2: { channels: 3, depths: [8, 16] },
  [PALETTED]: { channels: 1, depths: [1, 2, 4, 8] },
  4: { channels: 2, depths: [8, 16] },
  6: { channels: 4, depths: [8, 16] },
};

type Pass = readonly [left: number, top: number, stepX: number, stepY: number];

/** By interlace method: the pixels that each pass holds. */
const PASSES: readonly (readonly Pass[])[] = [
  [[0, 0, 1, 1]],
  [
    [0, 0, 8, 8],
    [4, 0, 8, 8],
    [0, 4, 4, 8],
    [2, 0, 4, 4],
    [0, 2, 2, 4],
    [1, 0, 2, 2],
    [0, 1, 1, 2],
  ],
];

/** The unpacked length of each row, with its filter byte. Nothing if the header is not valid. */
function rowLengths(header: Buffer, width: number, height: number): number[] | undefined {
  const [depth, colorType, compression, filtering, interlace] = header.subarray(8);
  const color = COLOR_TYPES[colorType!];
  if (!color?.depths.includes(depth!) || compression !== 0 || filtering !== 0) return undefined;
  return PASSES[interlace!]?.flatMap(([left, top, stepX, stepY]) => {
    const [columns, rows] = [Math.ceil((width - left) / stepX), Math.ceil((height - top) / stepY)];
    const length = 1 + Math.ceil((columns * color.channels * depth!) / 8);
    return columns > 0 && rows > 0 ? Array<number>(rows).fill(length) : [];
  });
}

/** Unpacks on Node's thread pool, keeps nothing, and stops at the first byte too many. */
async function unpacksToRows(packed: Buffer, rows: readonly number[]): Promise<boolean> {
  // Each piece is a trip to the pool and back, so most layers come in one.
  const length = rows.reduce((sum, row) => sum + row, 64);
  const inflate = createInflate({ chunkSize: Math.min(length, LARGEST_PIECE_BYTES) });
  inflate.end(packed);
  let row = 0;
  // Where the next row starts, counted from the start of the piece in hand.
  let next = 0;
  try {
    for await (const piece of inflate as AsyncIterable<Buffer>) {
      for (; next < piece.length; next += rows[row++]!) {
        if (row === rows.length || piece[next]! > LAST_FILTER) return false;
      }
      next -= piece.length;
    }
  } catch {
    return false;
  }
  return row === rows.length && next === 0;
}

/** Decoders give up on a name that is not four letters, and on a vital chunk that they do not expect where it is. */
function areInOrder(chunks: readonly Chunk[], isPaletted: boolean): boolean {
  const kinds = chunks.map(({ type, data: { length } }) => {
    if (type === 'PLTE') return length > 0 && length <= 3 * MOST_COLORS && length % 3 === 0 ? 'P' : '!';
    if (type === 'IDAT') return 'D';
    return /^[a-z][A-Za-z]{3}$/.test(type) ? '-' : '!';
  });
  return (isPaletted ? /^-*P-*D+-*$/ : /^-*(P-*)?D+-*$/).test(kinds.join(''));
}

const LAYER_BITMAP = { name: "A layer's bitmap", sidePx: LIMITS.bitmapSidePx };

/** Says why a file cannot be stored. A key is written once, so a broken file could never be mended. */
export async function pngFlaw(
  png: Buffer,
  { name, sidePx }: { name: string; sidePx: number } = LAYER_BITMAP,
): Promise<string | undefined> {
  const damaged = 'That PNG is damaged or cut short.';
  if (!png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) return 'That file is not a PNG.';
  const [header, ...chunks] = chunksOf(png) ?? [];
  if (header?.type !== 'IHDR' || header.data.length !== 13) return damaged;

  const [width, height] = [header.data.readUInt32BE(0), header.data.readUInt32BE(4)];
  if (Math.min(width, height) < 1 || Math.max(width, height) > sidePx) {
    return `${name} is 1 to ${sidePx} px a side.`;
  }
  const rows = rowLengths(header.data, width, height);
  if (!rows || !areInOrder(chunks, header.data[9] === PALETTED)) return damaged;
  const packed = Buffer.concat(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
  return (await unpacksToRows(packed, rows)) ? undefined : damaged;
}
