// The tables of the deflate format (RFC 1951).

export const END_OF_BLOCK = 256;
export const LONGEST_MATCH = 258;
const LONGEST_CODE_BITS = 15;
/** A block's header lists the code that its other code lengths are written in, in this order. */
export const HEADER_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];

/** Each symbol stands for a range of values: its base, plus the number in the extra bits that follow it. */
function ranges(count: number, firstValue: number, symbolsInStep: number) {
  const extraBits = Uint8Array.from({ length: count }, (_, i) =>
    Math.max(0, Math.floor(i / symbolsInStep) - 1),
  );
  const bases = new Uint16Array(count).fill(firstValue);
  for (let i = 1; i < count; i++) bases[i] = bases[i - 1]! + (1 << extraBits[i - 1]!);
  return { bases, extraBits };
}

export const DISTANCES = ranges(30, 1, 2);
/** Counted from the symbol after `END_OF_BLOCK`. */
export const LENGTHS = ranges(29, 3, 4);
LENGTHS.bases[28] = LONGEST_MATCH;
LENGTHS.extraBits[28] = 0;

/** The canonical Huffman codes of these lengths, with their bits in the order in which they are stored. */
export function codesOf(lengths: Uint8Array): Uint16Array {
  const next = new Uint32Array(LONGEST_CODE_BITS + 2);
  for (const length of lengths) if (length > 0) next[length + 1]! += 2;
  for (let length = 2; length <= LONGEST_CODE_BITS; length++) next[length]! += next[length - 1]! * 2;
  const codes = new Uint16Array(lengths.length);
  for (let symbol = 0; symbol < lengths.length; symbol++) {
    const length = lengths[symbol]!;
    const code = next[length]!++;
    for (let bit = 0; bit < length; bit++) codes[symbol]! |= ((code >> bit) & 1) << (length - 1 - bit);
  }
  return codes;
}
