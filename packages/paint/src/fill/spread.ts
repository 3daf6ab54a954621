import type { BitGrid, Mask } from './bit-grid.ts';

/**
 * Adds `seeds` to `mask`, along with all of `within` that is joined to them by pixels not yet in `mask`.
 * It does not spread diagonally, so a line one pixel thin holds.
 */
export function flood({ stride }: BitGrid, within: Mask, mask: Mask, seeds: Mask): void {
  const waiting: number[] = [];
  const reach = (word: number, bits: number) => {
    const open = within[word]!;
    let reached = bits;
    for (let before = 0; reached !== before && reached !== open;) {
      before = reached;
      reached = open === -1 ? open : open & (reached | (reached << 1) | (reached >>> 1));
    }
    mask[word]! |= reached;
    waiting.push(word);
  };
  for (let word = 0, count = seeds.length; word < count; word++) {
    if (seeds[word] !== 0) reach(word, seeds[word]!);
  }
  while (waiting.length > 0) {
    const word = waiting.pop()!;
    const bits = mask[word]!;
    const above = bits & within[word - stride]! & ~mask[word - stride]!;
    if (above !== 0) reach(word - stride, above);
    const below = bits & within[word + stride]! & ~mask[word + stride]!;
    if (below !== 0) reach(word + stride, below);
    const left = (bits << 31) & within[word - 1]! & ~mask[word - 1]!;
    if (left !== 0) reach(word - 1, left);
    const right = (bits >>> 31) & within[word + 1]! & ~mask[word + 1]!;
    if (right !== 0) reach(word + 1, right);
  }
}

interface RaceOptions {
  readonly mostSteps?: number;
  /** Takes diagonals every other step, and so goes about equally far in all directions. */
  readonly isRound?: boolean;
  /** Told what `ours` gains, nearest first. */
  readonly onGain?: (word: number, bits: number) => void;
}

/** Grows two masks into `within`, a pixel a step, so that they meet halfway. A tie goes to `ours`. */
export function race(
  { stride }: BitGrid,
  within: Mask,
  ours: Mask,
  theirs: Mask,
  { mostSteps = Infinity, isRound = false, onGain }: RaceOptions = {},
): void {
  const free = new Int32Array(within.length);
  const listedForStep = new Int32Array(within.length);
  let front: number[] = [];
  for (let word = 0, count = within.length; word < count; word++) {
    if ((free[word] = within[word]! & ~(ours[word]! | theirs[word]!)) !== 0) front.push(word);
  }
  const straightBeside = (mask: Mask, word: number) =>
    (mask[word]! << 1) |
    (mask[word]! >>> 1) |
    (mask[word - 1]! >>> 31) |
    (mask[word + 1]! << 31) |
    mask[word - stride]! |
    mask[word + stride]!;
  const column = (mask: Mask, word: number) => mask[word - stride]! | mask[word]! | mask[word + stride]!;
  const anyBeside = (mask: Mask, word: number) => {
    const bits = column(mask, word);
    return (
      bits | (bits << 1) | (bits >>> 1) | (column(mask, word - 1) >>> 31) | (column(mask, word + 1) << 31)
    );
  };

  for (let step = 1; step <= mostSteps && front.length > 0; step++) {
    const beside = isRound && step % 2 === 0 ? anyBeside : straightBeside;
    // All gains are found before any is made, or a front would run on within one step.
    const gains: number[] = [];
    for (let n = 0; n < front.length; n++) {
      const word = front[n]!;
      const open = free[word]!;
      if (open === 0) continue;
      const ourGain = open & beside(ours, word);
      const theirGain = open & ~ourGain & beside(theirs, word);
      if ((ourGain | theirGain) !== 0) gains.push(word, ourGain, theirGain);
    }
    const next: number[] = [];
    const list = (word: number) => {
      if (listedForStep[word] !== step) next.push(word);
      listedForStep[word] = step;
    };
    const listColumn = (word: number) => {
      for (let each = word - stride; each <= word + stride; each += stride) if (free[each] !== 0) list(each);
    };
    for (let n = 0; n < gains.length; n += 3) {
      const word = gains[n]!;
      const ourGain = gains[n + 1]!;
      const gain = ourGain | gains[n + 2]!;
      ours[word]! |= ourGain;
      theirs[word]! |= gains[n + 2]!;
      if (ourGain !== 0) onGain?.(word, ourGain);
      if ((free[word]! &= ~gain) !== 0) list(word);
      const near = gain | (gain << 1) | (gain >>> 1);
      if (near & free[word - stride]!) list(word - stride);
      if (near & free[word + stride]!) list(word + stride);
      if (gain & 1) listColumn(word - 1);
      if (gain < 0) listColumn(word + 1);
    }
    front = next;
  }
}
