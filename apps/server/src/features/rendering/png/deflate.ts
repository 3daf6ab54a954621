import {
  codesOf,
  END_OF_BLOCK,
  HEADER_ORDER,
  LENGTHS,
  LONGEST_CODE_BITS,
  LONGEST_MATCH,
} from './deflate-codes.ts';

// Packs as zlib's `Z_RLE` does, with Huffman codes and runs of zeros, in a third of its time. With zlib, packing
// takes longer than all the rest of an export of PNGs.

const SYMBOLS = END_OF_BLOCK + 1 + LENGTHS.bases.length;
/** A token is a byte, `END_OF_BLOCK`, or that plus the length of a run. */
const TOKENS = END_OF_BLOCK + LONGEST_MATCH + 1;
const RANGE_OF_RUN = Uint8Array.from({ length: LONGEST_MATCH + 1 }, (_, run) =>
  LENGTHS.bases.findLastIndex((base) => base <= run),
);
const SHORTEST_RUN = 4;
const HEADER_BYTES = 200;
const ADLER_BASE = 65_521;
/** The most bytes whose sums stay within 31 bits. */
const ADLER_SPAN = 3_800;
/** Code lengths are all written in four bits, so each is its own code. */
const HEADER_CODES = codesOf(new Uint8Array(16).fill(4));

function symbolOf(token: number): number {
  return token <= END_OF_BLOCK ? token : END_OF_BLOCK + 1 + RANGE_OF_RUN[token - END_OF_BLOCK]!;
}

/** Huffman's code lengths. Where one would be too long, the counts are evened out until none is. */
function codeLengths(counts: Uint32Array): Uint8Array {
  const lengths = new Uint8Array(counts.length);
  const leaves = Array.from(counts, (count, symbol) => ({ count, symbols: [symbol] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count);
  const joined: typeof leaves = [];
  const rarest = () =>
    ((leaves[0]?.count ?? Infinity) <= (joined[0]?.count ?? Infinity) ? leaves : joined).shift()!;
  while (leaves.length + joined.length > 1) {
    const [a, b] = [rarest(), rarest()];
    const symbols = a.symbols.concat(b.symbols);
    for (const symbol of symbols) lengths[symbol]!++;
    joined.push({ count: a.count + b.count, symbols });
  }
  const fits = lengths.every((length) => length <= LONGEST_CODE_BITS);
  return fits ? lengths : codeLengths(counts.map((count) => count && (count >> 2) + 4));
}

function tokenize(bytes: Uint8Array, tokens: Uint16Array, counts: Uint32Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const lastWord = bytes.length - SHORTEST_RUN;
  let count = 0;
  for (let at = 0; at < bytes.length;) {
    let token = bytes[at]!;
    if (at <= lastWord && view.getInt32(at) === 0 && at > 0 && bytes[at - 1] === 0) {
      const [start, limit] = [at, Math.min(at + LONGEST_MATCH, bytes.length)];
      while (at + 4 <= limit && view.getInt32(at) === 0) at += 4;
      while (at < limit && bytes[at] === 0) at++;
      token = END_OF_BLOCK + at - start;
    } else at++;
    tokens[count++] = token;
    counts[token]!++;
  }
  tokens[count++] = END_OF_BLOCK;
  counts[END_OF_BLOCK]!++;
  return count;
}

/** One zlib stream, made a block at a time. */
export class Deflater {
  readonly #tokens: Uint16Array;
  readonly #out: DataView<ArrayBuffer>;
  #at = 0;
  /** Fewer than 8 bits, which wait for the rest of their byte. */
  #pending = 0;
  #pendingBits = 0;
  #sum = 1;
  #sumOfSums = 0;

  constructor(mostBlockBytes: number) {
    this.#tokens = new Uint16Array(mostBlockBytes + 1);
    this.#out = new DataView(new ArrayBuffer(2 * mostBlockBytes + HEADER_BYTES));
    this.#put(0x0178, 16);
  }

  /** The stream's next bytes, which the next call overwrites. A block is never empty. */
  block(bytes: Uint8Array, isLast: boolean): Uint8Array {
    const tokenCounts = new Uint32Array(TOKENS);
    const count = tokenize(bytes, this.#tokens, tokenCounts);
    const counts = new Uint32Array(SYMBOLS);
    tokenCounts.forEach((times, token) => (counts[symbolOf(token)]! += times));
    const lengths = codeLengths(counts);
    this.#putHeader(lengths, isLast);
    this.#putTokens(count, lengths);
    this.#addToChecksum(bytes);
    if (isLast) this.#putChecksum();
    const packed = new Uint8Array(this.#out.buffer, 0, this.#at);
    this.#at = 0;
    return packed;
  }

  #put(value: number, bits: number): void {
    const [all, count] = [this.#pending | (value << this.#pendingBits), this.#pendingBits + bits];
    this.#out.setInt32(this.#at, all, true);
    this.#at += count >> 3;
    [this.#pending, this.#pendingBits] = [all >>> (count & ~7), count & 7];
  }

  #putHeader(lengths: Uint8Array, isLast: boolean): void {
    const distanceLengths = [1, 1];
    this.#put(isLast ? 0b101 : 0b100, 3);
    this.#put(SYMBOLS - 257, 5);
    this.#put(distanceLengths.length - 1, 5);
    this.#put(HEADER_ORDER.length - 4, 4);
    for (const symbol of HEADER_ORDER) this.#put(symbol < 16 ? 4 : 0, 3);
    for (const length of [...lengths, ...distanceLengths]) this.#put(HEADER_CODES[length]!, 4);
  }

  #putTokens(count: number, lengths: Uint8Array): void {
    const codes = codesOf(lengths);
    // Each token's bits times 32, plus how many they are. A run ends in a 0 for "from the byte before".
    const table = Int32Array.from({ length: TOKENS }, (_, token) => {
      const [code, bits] = [codes[symbolOf(token)]!, lengths[symbolOf(token)]!];
      if (token <= END_OF_BLOCK) return (code << 5) | bits;
      const range = RANGE_OF_RUN[token - END_OF_BLOCK]!;
      const extra = token - END_OF_BLOCK - LENGTHS.bases[range]!;
      return ((code | (extra << bits)) << 5) | (bits + LENGTHS.extraBits[range]! + 1);
    });
    // As `#put`, with its state in registers.
    const [tokens, out] = [this.#tokens, this.#out];
    let [at, pending, bits] = [this.#at, this.#pending, this.#pendingBits];
    for (let i = 0; i < count; i++) {
      const entry = table[tokens[i]!]!;
      pending |= (entry >> 5) << bits;
      bits += entry & 31;
      out.setInt32(at, pending, true);
      at += bits >> 3;
      pending >>= bits & ~7;
      bits &= 7;
    }
    [this.#at, this.#pending, this.#pendingBits] = [at, pending, bits];
  }

  #addToChecksum(bytes: Uint8Array): void {
    let [sum, sumOfSums] = [this.#sum, this.#sumOfSums];
    for (let at = 0; at < bytes.length;) {
      for (const end = Math.min(at + ADLER_SPAN, bytes.length); at < end; at++) {
        sum = (sum + bytes[at]!) | 0;
        sumOfSums = (sumOfSums + sum) | 0;
      }
      sum %= ADLER_BASE;
      sumOfSums %= ADLER_BASE;
    }
    [this.#sum, this.#sumOfSums] = [sum, sumOfSums];
  }

  #putChecksum(): void {
    this.#put(0, -this.#pendingBits & 7);
    this.#out.setUint16(this.#at, this.#sumOfSums);
    this.#out.setUint16(this.#at + 2, this.#sum);
    this.#at += 4;
  }
}
