/** Huffman's code lengths for symbols with these counts. The rarest are counted up until no code is too long. */
export function huffmanLengths(counts: Uint32Array, mostBits: number): Uint8Array {
  const total = counts.reduce((sum, count) => sum + count, 0);
  for (let least = total / 2 ** mostBits; ; least *= 1.5) {
    const leaves = Array.from(counts, (count, symbol) => ({
      count: count && Math.max(count, least),
      symbols: [symbol],
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => a.count - b.count);
    const joined: typeof leaves = [];
    const rarest = () =>
      ((leaves[0]?.count ?? Infinity) <= (joined[0]?.count ?? Infinity) ? leaves : joined).shift()!;
    const lengths = new Uint8Array(counts.length);
    while (leaves.length + joined.length > 1) {
      const [a, b] = [rarest(), rarest()];
      const symbols = a.symbols.concat(b.symbols);
      for (const symbol of symbols) lengths[symbol]!++;
      joined.push({ count: a.count + b.count, symbols });
    }
    if (lengths.every((length) => length <= mostBits)) return lengths;
  }
}
