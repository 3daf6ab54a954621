import { NUMBERS_IN_SAMPLE, type StrokeMessage } from '@pegbar/model';
import { strokeAreaAround, type Ink, type Stroke, type StrokeEngine } from '@pegbar/paint';
import { distanceBetween, type Point, type Rect, type SkiaApi } from '@pegbar/render';
import { shapePiece, type Piece } from '../move/pieces.ts';
import { inkInside } from '../selection/selection.ts';
import type { Snapped } from '../tools/shape-snap.ts';
import type { StrokeBegin } from './outgoing-stroke.ts';
import { sampleAt } from './sample-numbers.ts';
import { EFFORT_A_FRAME, effortOfShape, effortOfStep, MOST_EFFORT_AT_ONCE } from './stamping-effort.ts';

/** A long stroke that has just come into view is caught up with over a few frames. */
const SAMPLES_A_TURN = 400;

const areaOf = (rect: Rect | undefined) => (rect ? rect.width * rect.height : 0);

export interface StampingParts {
  readonly skia: SkiaApi;
  readonly strokes: StrokeEngine;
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
  /** The area of its ink's box, which bounds the memory that it takes. */
  inkedPx = 0;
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

  /** Gives the effort that it took. */
  stamp(parts: StampingParts): number {
    const { style, outline } = this.begin;
    const snapped = this.#snapped;
    const shapeEffort = snapped ? effortOfShape(style.brush, snapped) : Infinity;
    this.#piece?.dispose();
    this.#piece = undefined;
    this.#isBehind = false;
    const isShape = snapped && shapeEffort <= MOST_EFFORT_AT_ONCE;
    const { ink, effort } = isShape
      ? { ink: this.#stampShape(parts, snapped), effort: shapeEffort }
      : this.#stampOn(parts);
    this.ink = ink && inkInside(parts.skia, outline, ink);
    this.inkedPx = areaOf(this.#stroke?.bounds) + (isShape ? areaOf(ink?.bounds) : 0);
    return effort;
  }

  dispose(): void {
    this.#stroke?.dispose();
    this.#piece?.dispose();
  }

  get #count(): number {
    return this.#numbers.length / NUMBERS_IN_SAMPLE;
  }

  #stampShape({ strokes }: StampingParts, { shape, pressure }: Snapped): Ink {
    this.#piece = shapePiece(strokes, this.begin.style, shape, pressure);
    this.pen = this.#count > 0 ? sampleAt(this.#numbers, this.#count - 1) : undefined;
    return this.#piece.inkAt();
  }

  #stampOn({ strokes }: StampingParts): { ink: Ink | undefined; effort: number } {
    const { style } = this.begin;
    if (this.#count === 0) return { ink: undefined, effort: 0 };
    const stroke = (this.#stroke ??= strokes.begin(style, strokeAreaAround(sampleAt(this.#numbers, 0))));
    const until = Math.min(this.#count, this.#stamped + SAMPLES_A_TURN);
    let effort = 0;
    for (; this.#stamped < until && effort < EFFORT_A_FRAME; this.#stamped++) {
      const sample = sampleAt(this.#numbers, this.#stamped);
      const last = sampleAt(this.#numbers, Math.max(0, this.#stamped - 1));
      const step = effortOfStep(style.brush, distanceBetween(last, sample));
      if (step > MOST_EFFORT_AT_ONCE) return { ink: stroke, effort };
      effort += step;
      stroke.add([sample]);
      this.pen = sample;
    }
    this.#isBehind = this.#stamped < this.#count;
    if (this.#isLifted && !this.#isBehind) stroke.end();
    return { ink: stroke, effort };
  }
}
