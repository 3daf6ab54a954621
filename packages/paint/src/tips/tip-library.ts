import type { Graphics } from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import { ROUND_TIP, TIP_RECIPES } from './built-in-tips.ts';
import { imageTip } from './image-tip.ts';
import type { Tip } from './tip.ts';

/** The tips that were added, and the built-in ones, each made when it is first used. */
export class TipLibrary {
  private readonly graphics: Graphics;
  private readonly tips = new Map<string, Tip>();

  constructor(graphics: Graphics) {
    this.graphics = graphics;
  }

  has(key: string): boolean {
    return this.tips.has(key) || TIP_RECIPES.some((recipe) => recipe.key === key);
  }

  add(key: string, image: SkImage): void {
    if (!this.has(key)) this.tips.set(key, imageTip(this.graphics, key, image));
  }

  get(key: string): Tip {
    const made = this.tips.get(key);
    if (made) return made;
    const recipe = TIP_RECIPES.find((candidate) => candidate.key === key);
    if (!recipe) return this.get(ROUND_TIP.key);
    const tip = recipe.make(this.graphics.skia, key);
    this.tips.set(key, tip);
    return tip;
  }

  dispose(): void {
    for (const tip of this.tips.values()) tip.dispose();
    this.tips.clear();
  }
}
