import { NUMBERS_IN_SAMPLE, type StrokeMessage } from '@pegbar/model';
import type { Ink, Stroke, StrokeEngine } from '@pegbar/paint';
import type { Point, Rect, SkiaApi } from '@pegbar/render';
import { shapePiece, type Piece } from '../move/pieces.ts';
import { inkInside } from '../selection/selection.ts';
import type { Snapped } from '../tools/shape-snap.ts';
import type { StrokeBegin } from './outgoing-stroke.ts';
import { sampleAt } from './sample-numbers.ts';

/** A long stroke that has just come into view is caught up with over a few frames. */
const SAMPLES_A_TURN = 400;

export interface StampingParts {
  readonly skia: SkiaApi;
  readonly strokes: StrokeEngine;
  readonly area: Rect;
}

/** Someone else's stroke. It only gathers numbers until `stamp` is called, so one that is out of sight costs nothing. */
export class GuestStroke {
  readonly peerId: string;
  readonly begin: StrokeBegin;
  /** Once it has landed: the files that make it needless. */
  readonly savedIn = new Set<string | null>();
  /** Its layer has one of those, so it stays only until that is on screen. */
  isSaved = false;
  expiresAtMs = Infinity;
  /** The number of its last turn at stamping. */
  turn = 0;
  ink: Ink | undefined;
  pen: Point | undefined;

  readonly #numbers: number[] = [];
  #stamped = 0;
  #isLifted = false;
  #snapped: Snapped | undefined;
  #isBehind = false;
  #stroke: Stroke | undefined;
  #piece: Piece | undefined;

  constructor(peerId: string, begin: StrokeBegin) {
    this.peerId = peerId;
    this.begin = begin;
  }

  get hasLanded(): boolean {
    return this.savedIn.size > 0;
  }

  /** Whether there is something to stamp. */
  get isBehind(): boolean {
    return this.#isBehind;
  }

  add({ from, samples, isLast }: Extract<StrokeMessage, { type: 'strokeSamples' }>): void {
    const known = this.#numbers.length - from * NUMBERS_IN_SAMPLE;
    // Some were dropped on the way. Joining up would draw a line that the artist never drew.
    if (known < 0) return;
    for (let i = known; i < samples.length; i++) this.#numbers.push(samples[i]!);
    this.#isLifted ||= isLast === true;
    this.#isBehind = true;
  }

  snap(snapped: Snapped | undefined): void {
    this.#snapped = snapped;
    this.#isBehind = true;
  }

  stamp({ skia, strokes, area }: StampingParts): void {
    const { style, outline } = this.begin;
    const count = this.#numbers.length / NUMBERS_IN_SAMPLE;
    this.#piece?.dispose();
    this.#piece = undefined;
    this.#isBehind = false;
    if (this.#snapped) {
      const beginExact = () => strokes.begin({ ...style, brush: { ...style.brush, smoothing: 0 } }, area);
      this.#piece = shapePiece(this.#snapped.shape, this.#snapped.pressure, beginExact);
      this.pen = count > 0 ? sampleAt(this.#numbers, count - 1) : undefined;
      this.ink = inkInside(skia, outline, this.#piece.inkAt());
      return;
    }
    const stroke = (this.#stroke ??= strokes.begin(style, area));
    const length = Math.min(count - this.#stamped, SAMPLES_A_TURN);
    const samples = Array.from({ length }, () => sampleAt(this.#numbers, this.#stamped++));
    stroke.add(samples);
    this.#isBehind = this.#stamped < count;
    if (this.#isLifted && !this.#isBehind) stroke.end();
    this.pen = samples.at(-1) ?? this.pen;
    this.ink = inkInside(skia, outline, stroke);
  }

  dispose(): void {
    this.#stroke?.dispose();
    this.#piece?.dispose();
  }
}
