import type { SkImage } from '@shopify/react-native-skia';

const BUDGET_BYTES = 24 * 1024 * 1024;
/** Roughly what an image costs apart from its pixels, which is most of what a tiny one costs. */
const OVERHEAD_BYTES = 600;

/** A tip rendered at one size, turn and sub-pixel position. The box is measured from its centre's pixel. */
export interface CachedDab {
  readonly image: SkImage;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** The dabs of one tip, squash, rotation and spacing. */
export interface DabSet {
  readonly name: string;
  readonly dabs: Map<number, CachedDab>;
}

/** Dabs have no colour, so strokes of every colour share them. Over budget, the oldest go first. */
export class DabCache {
  private readonly sets = new Map<string, DabSet>();
  private readonly oldestFirst = new Set<{ set: DabSet; key: number; dab: CachedDab }>();
  private bytes = 0;

  setNamed(name: string): DabSet {
    return this.sets.get(name) ?? { name, dabs: new Map() };
  }

  keep(set: DabSet, key: number, dab: CachedDab): void {
    this.shrinkTo(BUDGET_BYTES - bytesOf(dab));
    this.sets.set(set.name, set);
    set.dabs.set(key, dab);
    this.oldestFirst.add({ set, key, dab });
    this.bytes += bytesOf(dab);
  }

  dispose(): void {
    this.shrinkTo(0);
  }

  private shrinkTo(bytes: number): void {
    for (const entry of this.oldestFirst) {
      if (this.bytes <= bytes) return;
      const { set, key, dab } = entry;
      this.oldestFirst.delete(entry);
      set.dabs.delete(key);
      if (set.dabs.size === 0) this.sets.delete(set.name);
      this.bytes -= bytesOf(dab);
      dab.image.dispose();
    }
  }
}

function bytesOf({ left, top, right, bottom }: CachedDab): number {
  return (right - left) * (bottom - top) * 4 + OVERHEAD_BYTES;
}
