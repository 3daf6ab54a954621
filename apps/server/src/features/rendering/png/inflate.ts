import { codesOf, DISTANCES, END_OF_BLOCK, HEADER_ORDER, LENGTHS } from './deflate-codes.ts';

// Zlib repeats a run byte by byte, and a cel is nearly all runs. Skipping and moving whole runs is ten times faster.

/** Below this, a loop is quicker than a call. */
const SHORT_MATCH = 24;
const WITH_OWN_CODES = 2;

/** For every pattern of as many bits as the longest code has: the symbol times 16, plus its code's length. */
function tableOf(lengths: Uint8Array): Uint16Array {
  const table = new Uint16Array(1 << Math.max(...lengths));
  const codes = codesOf(lengths);
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    const length = lengths[symbol]!;
    if (length === 0) continue;
    for (let i = codes[symbol]!; i < table.length; i += 1 << length) table[i] = (symbol << 4) | length;
  }
  return table;
}

/** At least 25 bits. Throws a `RangeError` past the end of the data. */
const peek = (view: DataView, atBit: number) => view.getInt32(atBit >> 3, true) >> (atBit & 7);

function entryOf(table: Uint16Array, bits: number): number {
  const entry = table[bits & (table.length - 1)]!;
  if (entry === 0) throw new RangeError('No such code.');
  return entry;
}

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

  symbol(table: Uint16Array): number {
    const entry = entryOf(table, peek(this.view, this.atBit));
    this.atBit += entry & 15;
    return entry >> 4;
  }
}

function readTables(reader: BitReader): [symbols: Uint16Array, distances: Uint16Array] {
  const [symbols, distances, listed] = [reader.bits(5) + 257, reader.bits(5) + 1, reader.bits(4) + 4];
  const headerLengths = new Uint8Array(HEADER_ORDER.length);
  for (const symbol of HEADER_ORDER.slice(0, listed)) headerLengths[symbol] = reader.bits(3);
  const header = tableOf(headerLengths);
  const lengths = new Uint8Array(symbols + distances);
  for (let at = 0; at < lengths.length;) {
    const symbol = reader.symbol(header);
    if (symbol < 16) lengths[at++] = symbol;
    else if (symbol === 16) lengths.fill(lengths[at - 1]!, at, (at += 3 + reader.bits(2)));
    else at += symbol === 17 ? 3 + reader.bits(3) : 11 + reader.bits(7);
  }
  return [tableOf(lengths.subarray(0, symbols)), tableOf(lengths.subarray(symbols))];
}

/** Reads the bits itself, so that its place stays in a register. */
function inflateBlock(reader: BitReader, out: Uint8Array, start: number): number {
  const [symbols, distances] = readTables(reader);
  const { view } = reader;
  const words = new DataView(out.buffer, out.byteOffset, out.length);
  const { bases: lengthBases, extraBits: lengthBits } = LENGTHS;
  const { bases: distanceBases, extraBits: distanceBits } = DISTANCES;
  for (let at = start, atBit = reader.atBit; ;) {
    const bits = peek(view, atBit);
    const entry = entryOf(symbols, bits);
    const symbol = entry >> 4;
    atBit += entry & 15;
    if (symbol < END_OF_BLOCK) {
      out[at++] = symbol;
      continue;
    }
    if (symbol === END_OF_BLOCK) {
      reader.atBit = atBit;
      return at;
    }
    const range = symbol - END_OF_BLOCK - 1;
    const length = lengthBases[range]! + ((bits >> (entry & 15)) & ((1 << lengthBits[range]!) - 1));
    atBit += lengthBits[range]!;
    const far = entryOf(distances, peek(view, atBit));
    const farBits = distanceBits[far >> 4]!;
    const distance = distanceBases[far >> 4]! + (peek(view, (atBit += far & 15)) & ((1 << farBits) - 1));
    atBit += farBits;

    const end = at + length;
    if (!(distance <= at && end <= out.length)) throw new RangeError('A match lies outside the picture.');
    if (distance === 1 && out[at - 1] === 0) at = end;
    else if (length >= SHORT_MATCH && distance >= length) out.copyWithin(at, at - distance, end - distance);
    else {
      if (distance >= 4)
        for (; at + 4 <= end; at += 4) words.setInt32(at, words.getInt32(at - distance, true), true);
      for (; at < end; at++) out[at] = out[at - distance]!;
    }
    at = end;
  }
}

/**
 * Whether a zlib stream filled `out` exactly. It gives up on a broken stream, and on the two kinds of block that
 * encoders keep for very little data, or data that does not pack.
 */
export function inflateInto(out: Uint8Array, packed: Uint8Array): boolean {
  const reader = new BitReader(packed);
  let at = 0;
  out.fill(0);
  try {
    for (let isLast = false; !isLast;) {
      isLast = reader.bits(1) === 1;
      if (reader.bits(2) !== WITH_OWN_CODES) return false;
      at = inflateBlock(reader, out, at);
    }
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
  return at === out.length;
}
