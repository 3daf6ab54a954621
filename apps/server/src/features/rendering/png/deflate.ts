import { codesOf, END_OF_BLOCK, HEADER_ORDER, LENGTHS, LONGEST_MATCH } from './deflate-codes.ts';
import { huffmanLengths } from './huffman-lengths.ts';

// Packs as zlib's `Z_RLE` does, with Huffman codes and runs of zeros, in a third of its time. With zlib, packing
// takes longer than all the rest of an export of PNGs.

const FIRST_RUN_SYMBOL = END_OF_BLOCK + 1;
const SYMBOLS = FIRST_RUN_SYMBOL + LENGTHS.bases.length;
const RANGE_OF_RUN = Uint8Array.from({ length: LONGEST_MATCH + 1 }, (_, run) =>
  LENGTHS.bases.findLastIndex((base) => base <= run),
);
/** Two codes, and the 7 bits that may be waiting, then fit in an integer. */
const CODE_BITS = 12;
const HEADER_BYTES = 200;
const ADLER_BASE = 65_521;
/** The most bytes whose sums stay within 31 bits. */
const ADLER_SPAN = 3_800;
/** Code lengths are all written in four bits, so each is its own code. */
const HEADER_CODES = codesOf(new Uint8Array(16).fill(4));

/** Counts the symbols, and gives the start and end of each run: zeros that follow a zero. */
function findRuns(bytes: Uint8Array, counts: Uint32Array): number[] {
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const runs: number[] = [];
  for (let i = 0; i < words.length;) {
    const word = words[i++]!;
    counts[word & 255]!++;
    counts[(word >> 8) & 255]!++;
    counts[(word >> 16) & 255]!++;
    counts[word >>> 24]!++;
    if (word !== 0) continue;
    const start = i;
    while (i < words.length && words[i] === 0) i++;
    for (let at = 4 * start; at < 4 * i;) {
      // The last of a row of runs must not be shorter than the shortest match.
      const left = 4 * i - at;
      const run = left <= LONGEST_MATCH ? left : Math.min(LONGEST_MATCH, left - 3);
      counts[FIRST_RUN_SYMBOL + RANGE_OF_RUN[run]!]!++;
      runs.push(at, (at += run));
    }
  }
  for (const byte of bytes.subarray(4 * words.length)) counts[byte]!++;
  counts[END_OF_BLOCK]!++;
  return runs;
}

/** One zlib stream, made a block at a time. */
export class Deflater {
  readonly #out: DataView<ArrayBuffer>;
  #at = 0;
  /** Fewer than 8 bits, which wait for the rest of their byte. */
  #pending = 0;
  #pendingBits = 0;
  #sum = 1;
  #sumOfSums = 0;

  constructor(mostBlockBytes: number) {
    this.#out = new DataView(new ArrayBuffer(Math.ceil((mostBlockBytes * CODE_BITS) / 8) + HEADER_BYTES));
    this.#put(0x0178, 16);
  }

  /** The stream's next bytes, which the next call overwrites. `bytes` starts at a multiple of 4, and is not empty. */
  block(bytes: Uint8Array, isLast: boolean): Uint8Array {
    const counts = new Uint32Array(SYMBOLS);
    const runs = findRuns(bytes, counts);
    const lengths = huffmanLengths(counts, CODE_BITS);
    const codes = codesOf(lengths);
    this.#putHeader(lengths, isLast);
    for (let i = 0; i < runs.length; i += 2) {
      this.#putBytes(bytes, i === 0 ? 0 : runs[i - 1]!, runs[i]!, codes, lengths);
      this.#putRun(runs[i + 1]! - runs[i]!, codes, lengths);
    }
    this.#putBytes(bytes, runs.at(-1) ?? 0, bytes.length, codes, lengths);
    this.#put(codes[END_OF_BLOCK]!, lengths[END_OF_BLOCK]!);
    if (isLast) this.#putChecksum();
    const packed = new Uint8Array(this.#out.buffer, 0, this.#at);
    this.#at = 0;
    return packed;
  }

  #put(value: number, bits: number): void {
    const all = this.#pending | (value << this.#pendingBits);
    const count = this.#pendingBits + bits;
    this.#out.setInt32(this.#at, all, true);
    this.#at += count >> 3;
    this.#pending = all >> (count & ~7);
    this.#pendingBits = count & 7;
  }

  #putHeader(lengths: Uint8Array, isLast: boolean): void {
    const distanceLengths = [1, 1];
    this.#put(isLast ? 0b101 : 0b100, 3);
    this.#put(SYMBOLS - FIRST_RUN_SYMBOL, 5);
    this.#put(distanceLengths.length - 1, 5);
    this.#put(HEADER_ORDER.length - 4, 4);
    for (const symbol of HEADER_ORDER) this.#put(symbol < 16 ? 4 : 0, 3);
    for (const length of [...lengths, ...distanceLengths]) this.#put(HEADER_CODES[length]!, 4);
  }

  /** Two at a time, with the state in registers, since nearly all the time is spent here. */
  #putBytes(bytes: Uint8Array, start: number, end: number, codes: Uint16Array, lengths: Uint8Array): void {
    const out = this.#out;
    let at = this.#at;
    let pending = this.#pending;
    let bits = this.#pendingBits;
    for (let i = start; i < end;) {
      let sum = this.#sum;
      let sumOfSums = this.#sumOfSums;
      for (const stop = Math.min(i + ADLER_SPAN, end); i < stop; i += 2) {
        const a = bytes[i]!;
        let code = codes[a]!;
        let length = lengths[a]!;
        sum = (sum + a) | 0;
        sumOfSums = (sumOfSums + sum) | 0;
        if (i + 1 < stop) {
          const b = bytes[i + 1]!;
          code |= codes[b]! << length;
          length += lengths[b]!;
          sum = (sum + b) | 0;
          sumOfSums = (sumOfSums + sum) | 0;
        }
        pending |= code << bits;
        bits += length;
        out.setInt32(at, pending, true);
        at += bits >> 3;
        pending >>= bits & ~7;
        bits &= 7;
      }
      this.#sum = sum % ADLER_BASE;
      this.#sumOfSums = sumOfSums % ADLER_BASE;
    }
    this.#at = at;
    this.#pending = pending;
    this.#pendingBits = bits;
  }

  #putRun(run: number, codes: Uint16Array, lengths: Uint8Array): void {
    const range = RANGE_OF_RUN[run]!;
    this.#put(codes[FIRST_RUN_SYMBOL + range]!, lengths[FIRST_RUN_SYMBOL + range]!);
    // The last bit, a 0, is the code for "from the byte before".
    this.#put(run - LENGTHS.bases[range]!, LENGTHS.extraBits[range]! + 1);
    this.#sumOfSums = (this.#sumOfSums + run * this.#sum) % ADLER_BASE;
  }

  #putChecksum(): void {
    this.#put(0, -this.#pendingBits & 7);
    this.#out.setUint16(this.#at, this.#sumOfSums);
    this.#out.setUint16(this.#at + 2, this.#sum);
    this.#at += 4;
  }
}
