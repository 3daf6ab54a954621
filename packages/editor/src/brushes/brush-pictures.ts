import { LIMITS, type Brush } from '@pegbar/model';
import { brushPreview, tipPreview, type StrokeEngine } from '@pegbar/paint';
import type { Size } from '@pegbar/render';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../platform.ts';
import type { CustomTips } from './custom-tips.ts';

const BUDGET_BYTES = 4 * 1024 * 1024;
/** Pictures have this many pixels to a point, to be sharp on a tablet. */
const DENSITY = 2;

/** A stroke of a brush, or one dab of a tip. Its size is in points. */
export type BrushSubject = Size & { readonly hex: string } & (
    { readonly brush: Brush } | { readonly tipKey: string }
  );

const tipKeyOf = (subject: BrushSubject) => ('brush' in subject ? subject.brush : subject).tipKey;

/** Pictures of brushes and tips, as data URIs. One is made at each turn of the event loop, so nothing stalls. */
export class BrushPictures {
  readonly #platform: Pick<Platform, 'graphics' | 'clock'>;
  readonly #strokes: StrokeEngine;
  readonly #tips: CustomTips;
  readonly #waiting = new Set<() => void>();
  readonly #made = new LRUCache<string, string>({
    maxSize: BUDGET_BYTES,
    sizeCalculation: (uri) => uri.length,
  });
  #timer: unknown;
  #isDisposed = false;

  constructor(platform: Pick<Platform, 'graphics' | 'clock'>, strokes: StrokeEngine, tips: CustomTips) {
    this.#platform = platform;
    this.#strokes = strokes;
    this.#tips = tips;
  }

  peek(subject: BrushSubject): string | undefined {
    return this.#made.get(this.#keyOf(subject));
  }

  /** Calls `listener` once the picture exists, unless the returned function is called first. */
  request(subject: BrushSubject, listener: (uri: string) => void): () => void {
    let isWanted = true;
    const deliver = () => {
      if (isWanted) listener(this.peek(subject) ?? this.#make(subject));
    };
    void this.#tips.load(tipKeyOf(subject)).then(() => {
      this.#waiting.add(deliver);
      this.#schedule();
    });
    return () => void (isWanted = false);
  }

  dispose(): void {
    this.#isDisposed = true;
    this.#platform.clock.clearTimeout(this.#timer);
  }

  /** A picture that was made without its tip is made again once that arrives. */
  #keyOf(subject: BrushSubject): string {
    return JSON.stringify([subject, this.#strokes.hasTip(tipKeyOf(subject))]);
  }

  #schedule(): void {
    const [next] = this.#waiting;
    if (!next || this.#isDisposed) return;
    this.#timer ??= this.#platform.clock.setTimeout(() => {
      this.#timer = undefined;
      this.#waiting.delete(next);
      this.#schedule();
      next();
    }, 0);
  }

  #make(subject: BrushSubject): string {
    const { graphics } = this.#platform;
    const size = { width: DENSITY * subject.width, height: DENSITY * subject.height };
    const options = { size, color: { hex: subject.hex, alpha: 1 } };
    const enlarged = (brush: Brush) => ({
      ...brush,
      width: Math.min(DENSITY * brush.width, LIMITS.brushWidthPx),
    });
    const image =
      'brush' in subject
        ? brushPreview(graphics, this.#strokes, enlarged(subject.brush), options)
        : tipPreview(graphics, this.#strokes, subject.tipKey, options);
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    this.#made.set(this.#keyOf(subject), uri);
    return uri;
  }
}
