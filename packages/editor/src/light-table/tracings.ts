import type { Bitmap } from '@pegbar/paint';
import { bitmapKeysIn } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import type { Artwork } from './neighbours.ts';
import { bytesOf, reducedSheet, traceSheets } from './trace-sheets.ts';

export const TRACING_BUDGET_BYTES = 48 * 1024 * 1024;
/** A step lacks at most this many: the drawing that was left, and one that has come within reach. */
const MISSING_AFTER_A_STEP = 2;
/** After a jump the playhead must rest this long, so that scrubbing spends nothing on skins. */
const REST_MS = 80;

interface TracingParts extends Pick<Editing, 'graphics' | 'images'> {
  readonly clock: Clock;
  readonly onTraced: (artwork: Artwork) => void;
  readonly budgetBytes?: number;
}

interface Tracing {
  readonly sheets: readonly Bitmap[];
  /** The share of the budget that it was reduced to, if it had to be. */
  readonly reducedToBytes: number | undefined;
}

export interface TracingWish {
  /** Most urgent first. */
  readonly artworks: readonly Artwork[];
  /** Stays if it is there, but is not made: the current drawing, which changes with every stroke. */
  readonly kept?: Artwork | undefined;
  /** How many tracings the budget is shared between. */
  readonly places: number;
}

/**
 * Flattened copies of the drawings that show as skins, within a budget of their own. Layers are held only while one
 * drawing is traced, since thirteen drawings' would push everything else out of the bitmap cache.
 */
export class Tracings {
  readonly #parts: TracingParts;
  readonly #claim: ImageClaim;
  readonly #made = new Map<string, Tracing>();
  #wanted: readonly Artwork[] = [];
  #shareBytes = 0;
  #timer: unknown;

  constructor(parts: TracingParts) {
    this.#parts = parts;
    // The lowest urgency: a skin never holds back a drawing.
    this.#claim = parts.images.claim('thumbnail', () => this.#schedule(0));
  }

  /** Valid until the next `want`. */
  sheetsOf({ fingerprint }: Artwork): readonly Bitmap[] | undefined {
    return this.#made.get(fingerprint)?.sheets;
  }

  want({ artworks, kept, places }: TracingWish): void {
    const share = (this.#shareBytes = (this.#parts.budgetBytes ?? TRACING_BUDGET_BYTES) / places);
    const inUse = new Set([kept, ...artworks].map((artwork) => artwork?.fingerprint));
    for (const [fingerprint, { sheets, reducedToBytes = share }] of this.#made) {
      if (inUse.has(fingerprint) && reducedToBytes === share && bytesOf(sheets) <= share) continue;
      for (const { image } of sheets) image.dispose();
      this.#made.delete(fingerprint);
    }
    this.#wanted = artworks;
    this.#claim.want([]);
    const missing = this.#missing().length;
    this.#parts.clock.clearTimeout(this.#timer);
    if (missing > 0) this.#schedule(missing > MISSING_AFTER_A_STEP ? REST_MS : 0);
  }

  dispose(): void {
    this.want({ artworks: [], places: 1 });
    this.#claim.release();
  }

  #missing(): Artwork[] {
    return this.#wanted.filter(({ fingerprint }) => !this.#made.has(fingerprint));
  }

  #schedule(delayMs: number): void {
    const { clock } = this.#parts;
    clock.clearTimeout(this.#timer);
    this.#timer = clock.setTimeout(() => this.#traceNext(), delayMs);
  }

  /** One drawing a turn, which leaves room for the pen and the screen in between. */
  #traceNext(): void {
    const { images, onTraced } = this.#parts;
    const needed: string[] = [];
    for (const artwork of this.#missing()) {
      const keys = bitmapKeysIn(artwork.steps);
      const status = images.statusOf(keys);
      if (status === 'loaded') {
        this.#made.set(artwork.fingerprint, this.#trace(artwork));
        onTraced(artwork);
        return this.#schedule(0);
      }
      // Layers that failed stay wanted, so that they are tried again.
      needed.push(...(status === 'loading' ? keys : keys.filter((key) => !images.rasterOf(key))));
      if (status === 'loading') break;
    }
    this.#claim.want(needed);
  }

  #trace({ steps }: Artwork): Tracing {
    const sheets = traceSheets(this.#parts, steps);
    const scale = Math.sqrt(this.#shareBytes / bytesOf(sheets));
    if (scale >= 1) return { sheets, reducedToBytes: undefined };
    return {
      sheets: sheets.map((sheet) => reducedSheet(this.#parts, sheet, scale)),
      reducedToBytes: this.#shareBytes,
    };
  }
}
