import type { SkiaApi } from '@pegbar/render';
import { chiselTip, speckledTip } from './drawn-tips.ts';
import { hardRoundTip, softRoundTip } from './round-tips.ts';
import type { Tip } from './tip.ts';

interface TipRecipe {
  readonly key: string;
  readonly name: string;
  readonly make: (skia: SkiaApi, key: string) => Tip;
}

export const ROUND_TIP: TipRecipe = { key: 'round', name: 'Round', make: hardRoundTip };

/** Saved brushes name these keys, so a key is never changed or removed. */
export const TIP_RECIPES: readonly TipRecipe[] = [
  ROUND_TIP,
  { key: 'soft', name: 'Soft', make: (skia, key) => softRoundTip(skia, key, (r) => 1 - r * r) },
  { key: 'mist', name: 'Mist', make: (skia, key) => softRoundTip(skia, key, (r) => (1 - r * r) ** 3) },
  { key: 'chisel', name: 'Chisel', make: chiselTip },
  {
    key: 'crumbs',
    name: 'Crumbs',
    make: (skia, key) => speckledTip(skia, key, { seed: 3, count: 34, radii: [0.08, 0.3], alphas: [0.5, 1] }),
  },
  {
    key: 'bristles',
    name: 'Bristles',
    make: (skia, key) =>
      speckledTip(skia, key, { seed: 5, count: 28, radii: [0.025, 0.09], alphas: [0.3, 1] }),
  },
  {
    key: 'spatter',
    name: 'Spatter',
    make: (skia, key) => speckledTip(skia, key, { seed: 8, count: 12, radii: [0.02, 0.11], alphas: [1, 1] }),
  },
];

export const BUILT_IN_TIPS: readonly { readonly key: string; readonly name: string }[] = TIP_RECIPES.map(
  ({ key, name }) => ({ key, name }),
);
