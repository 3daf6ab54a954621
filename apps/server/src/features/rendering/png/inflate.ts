import { codesOf, DISTANCES, END_OF_BLOCK, HEADER_ORDER, LENGTHS } from './deflate-codes.ts';

// Zlib repeats a run byte by byte, and a cel is nearly all runs. Skipping and moving whole runs is ten times faster.

/** Below this, a loop is quicker than a call. */
const SHORT_MATCH = 96;
/** Matches are copied four bytes at a time, so this many may be written past the end of the data. */
export const SLACK_BYTES = 4;
const WITH_OWN_CODES = 2;

/** Told of stretches of the data, in order. All that lies between them is zero. */
export type OnStretch = (start: number, end: number) => void;

// An entry of a table is a symbol's meaning, plus the length of its code in the lowest four bits. A meaning has a
// value in its upper half. For a range that is the base, and its second four bits count the extra bits.
const IS_BYTE = 0x100;
const IS_RANGE = 0x200;

const bytesTo = (count: number) => Array.from({ length: count }, (_, value) => (value << 16) | IS_BYTE);
const rangesOf = ({ bases, extraBits }: typeof LENGTHS) =>
  Array.from(bases, (base, i) => (base << 16) | (extraBits[i]! << 4) | IS_RANGE);

/** Each with the memory of its table, which is written again for every block. */
const alphabet = (meanings: number[]) => ({
  meanings: Int32Array.from(meanings),
  table: new Int32Array(1 << 15),
});
const ALPHABETS = {
  header: alphabet(bytesTo(HEADER_ORDER.length)),
  symbols: alphabet([...bytesTo(END_OF_BLOCK), 0, ...rangesOf(LENGTHS)]),
  distances: alphabet(rangesOf(DISTANCES)),
};

/** The entry for every pattern of as many bits as the longest code has, and zero where there is none. */
function tableOf(lengths: Uint8Array, { meanings, table }: ReturnType<typeof alphabet>): Int32Array {
  if (lengths.length > meanings.length) throw new RangeError('Too many symbols.');
  const size = 1 << lengths.reduce((most, length) => Math.max(most, length), 0);
  const codes = codesOf(lengths);
  table.fill(0, 0, size);
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    const length = lengths[symbol]!;
    if (length === 0) continue;
    const entry = meanings[symbol]! | length;
    for (let i = codes[symbol]!; i < size; i += 1 << length) table[i] = entry;
  }
  return table.subarray(0, size);
}

/** At least 25 bits. Throws a `RangeError` past the end of the data. */
const peek = (view: DataView, atBit: number) => view.getInt32(atBit >> 3, true) >> (atBit & 7);

class BitReader {
  readonly view: DataView;
  /** It starts after zlib's header. */
  atBit = 16;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  bits(count: number): number {
    const value = peek(this.view, this.atBit) & ((1 << count) - 1);
    this.atBit += count;
    return value;
  }

  symbol(table: Int32Array): number {
    const entry = table[peek(this.view, this.atBit) & (table.length - 1)]!;
    if (entry === 0) throw new RangeError('No such code.');
    this.atBit += entry & 15;
    return entry >> 16;
  }
}

function readTables(reader: BitReader): [symbols: Int32Array, distances: Int32Array] {
  const [symbols, distances, listed] = [reader.bits(5) + 257, reader.bits(5) + 1, reader.bits(4) + 4];
  const headerLengths = new Uint8Array(HEADER_ORDER.length);
  for (const symbol of HEADER_ORDER.slice(0, listed)) headerLengths[symbol] = reader.bits(3);
  const header = tableOf(headerLengths, ALPHABETS.header);
  const lengths = new Uint8Array(symbols + distances);
  for (let at = 0; at < lengths.length;) {
    const symbol = reader.symbol(header);
    if (symbol < 16) lengths[at++] = symbol;
    else if (symbol === 16) lengths.fill(lengths[at - 1]!, at, (at += 3 + reader.bits(2)));
    else at += symbol === 17 ? 3 + reader.bits(3) : 11 + reader.bits(7);
  }
  return [
    tableOf(lengths.subarray(0, symbols), ALPHABETS.symbols),
    tableOf(lengths.subarray(symbols), ALPHABETS.distances),
  ];
}

/** Reads the bits itself, so that its place stays in a register. */
function inflateBlock(reader: BitReader, out: Uint8Array, start: number, onStretch: OnStretch): number {
  const [symbols, distances] = readTables(reader);
  const { view } = reader;
  const words = new DataView(out.buffer, out.byteOffset, out.length);
  const symbolMask = (symbols.length - 1) | 0;
  const distanceMask = (distances.length - 1) | 0;
  const limit = (out.length - SLACK_BYTES) | 0;
  let at = start | 0;
  let stretch = at;
  let atBit = reader.atBit | 0;
  for (;;) {
    const firstBit = atBit;
    const bits = view.getInt32(atBit >> 3, true) >> (atBit & 7);
    const entry = symbols[bits & symbolMask]!;
    atBit = (atBit + (entry & 15)) | 0;
    if (entry & IS_BYTE) {
      out[at] = entry >> 16;
      at = (at + 1) | 0;
      continue;
    }
    if (!(entry & IS_RANGE)) {
      if (entry === 0 || at > limit) throw new RangeError('No such code, or a byte outside the picture.');
      reader.atBit = atBit;
      onStretch(stretch, at);
      return at;
    }
    const length = ((entry >> 16) + ((bits >> (entry & 15)) & ((1 << ((entry >> 4) & 15)) - 1))) | 0;
    atBit = (atBit + ((entry >> 4) & 15)) | 0;
    const far = distances[(view.getInt32(atBit >> 3, true) >> (atBit & 7)) & distanceMask]!;
    atBit = (atBit + (far & 15)) | 0;
    const farBits = (far >> 4) & 15;
    const extra = (view.getInt32(atBit >> 3, true) >> (atBit & 7)) & ((1 << farBits) - 1);
    const distance = ((far >> 16) + extra) | 0;
    atBit = (atBit + farBits) | 0;

    let end = (at + length) | 0;
    if (far === 0 || distance > at || end > limit) throw new RangeError('A match lies outside the picture.');
    if (distance === 1 && out[at - 1] === 0) {
      onStretch(stretch, at);
      // A long run of zeros is the same few bits again and again.
      const width = (atBit - firstBit) | 0;
      const mask = (1 << width) - 1;
      while (
        width <= 24 &&
        end < limit &&
        (((view.getInt32(atBit >> 3, true) >> (atBit & 7)) ^ bits) & mask) === 0
      ) {
        atBit = (atBit + width) | 0;
        end = (end + length) | 0;
      }
      stretch = end;
    } else if (length >= SHORT_MATCH && distance >= length) {
      out.copyWithin(at, at - distance, end - distance);
    } else if (distance >= 4) {
      for (; at < end; at = (at + 4) | 0) words.setInt32(at, words.getInt32((at - distance) | 0, true), true);
      words.setInt32(end, 0, true);
    } else {
      for (; at < end; at++) out[at] = out[at - distance]!;
    }
    at = end;
  }
}

/**
 * Whether a zlib stream filled `out` exactly, up to its slack. It must be all zeros before. This gives up on a broken
 * stream, and on the two kinds of block that encoders keep for very little data, or data that does not pack.
 */
export function inflateInto(out: Uint8Array, packed: Uint8Array, onStretch: OnStretch): boolean {
  const reader = new BitReader(packed);
  let at = 0;
  try {
    for (let isLast = false; !isLast;) {
      isLast = reader.bits(1) === 1;
      if (reader.bits(2) !== WITH_OWN_CODES) return false;
      at = inflateBlock(reader, out, at, onStretch);
    }
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
  return at === out.length - SLACK_BYTES;
}
