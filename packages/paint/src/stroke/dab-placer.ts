import type { Brush } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { seededRandom } from '../seeded-random.ts';
import { touchOf, type Touch } from './dynamics.ts';
import type { PathPoint, PathStage } from './sample.ts';

/** Fainter dabs are mostly lost to 8-bit rounding, so their ink is saved up for a later one. */
const FAINTEST_LEVEL = 4;
/** From here rounding does not show, and a steady level saves a Skia call for each dab. */
const STRONG_LEVEL = 64;
/** Up to this spacing a stroke reads as one line, which should end exactly where the pen did. */
const CONTINUOUS_SPACING = 0.25;

export interface Dab extends Point {
  readonly sizePx: number;
  /** In turns, on top of the brush's own rotation. */
  readonly turn: number;
  /** Alpha, up to 255. */
  readonly level: number;
  readonly isAlone: boolean;
}

export interface DabTarget {
  stamp(dab: Dab): void;
  clear(): void;
}

/** Walks along the path and decides each dab's place, size, turn and strength. */
export class DabPlacer implements PathStage {
  private readonly brush: Brush;
  private readonly target: DabTarget;
  private readonly random: () => number;
  private at: PathPoint | undefined;
  /** The only dab, until the pen has moved far enough for a second. */
  private dot: PathPoint | undefined;
  private heading = 0;
  private sinceDabPx = 0;
  private owedLevels = 0;
  private touch: Touch;
  private touchPressure = 1;
  private touchLean = 0;

  constructor(brush: Brush, seed: number, target: DabTarget) {
    this.brush = brush;
    this.target = target;
    this.random = seededRandom(seed);
    this.touch = touchOf(brush, this.touchPressure, this.touchLean);
  }

  add(to: PathPoint): void {
    const from = this.at;
    this.at = to;
    if (!from) return this.placeDot(to);
    this.walk(from, to);
    // A pen lands lightly and then bears down, and a dot should show the weight that it came to.
    if (this.dot && to.pressure > this.dot.pressure) this.placeDot({ ...this.dot, pressure: to.pressure });
  }

  end(): void {
    if (!this.at || this.dot || this.sinceDabPx === 0 || this.brush.spacing > CONTINUOUS_SPACING) return;
    const shareOfStep = this.sinceDabPx / this.touch.stepPx;
    this.feel(this.at.pressure, this.at.lean);
    this.place(this.at.x, this.at.y, 1 - (1 - this.touch.dabAlpha) ** shareOfStep);
  }

  private walk(from: PathPoint, to: PathPoint): void {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const lengthPx = Math.sqrt(dx * dx + dy * dy);
    if (lengthPx === 0) return;
    if (this.brush.followsStroke) this.heading = Math.atan2(dy, dx) / (2 * Math.PI);
    let dabAtPx = -this.sinceDabPx;
    while (dabAtPx + this.touch.stepPx <= lengthPx) {
      dabAtPx += this.touch.stepPx;
      if (this.dot) this.turnDotIntoLine(this.dot);
      const t = Math.max(0, dabAtPx / lengthPx);
      this.feel(from.pressure + (to.pressure - from.pressure) * t, from.lean + (to.lean - from.lean) * t);
      this.place(from.x + dx * t, from.y + dy * t, this.touch.dabAlpha);
    }
    this.sinceDabPx = lengthPx - dabAtPx;
  }

  private placeDot(dot: PathPoint): void {
    this.dot = dot;
    this.startOver(dot);
    this.place(dot.x, dot.y, Math.max(this.touch.dotAlpha, FAINTEST_LEVEL / 255));
  }

  /** The first dab went down before it had neighbours, or a direction to follow. */
  private turnDotIntoLine(dot: PathPoint): void {
    this.dot = undefined;
    this.startOver(dot);
    this.place(dot.x, dot.y, this.touch.dabAlpha);
  }

  private startOver({ pressure, lean }: PathPoint): void {
    this.target.clear();
    this.owedLevels = 0;
    this.feel(pressure, lean);
  }

  private feel(pressure: number, lean: number): void {
    if (pressure === this.touchPressure && lean === this.touchLean) return;
    this.touchPressure = pressure;
    this.touchLean = lean;
    this.touch = touchOf(this.brush, pressure, lean);
  }

  private place(x: number, y: number, alpha: number): void {
    // Carrying what rounding leaves over keeps a slow change of pressure free of bands.
    this.owedLevels += alpha * 255;
    const level = Math.min(255, Math.round(this.owedLevels));
    if (level < FAINTEST_LEVEL) return;
    this.owedLevels = level < STRONG_LEVEL ? this.owedLevels - level : 0;

    const { scatter, sizeJitter, rotationJitter } = this.brush;
    const { sizePx } = this.touch;
    this.target.stamp({
      x: x + sizePx * this.wobble(scatter),
      y: y + sizePx * this.wobble(scatter),
      sizePx: sizeJitter > 0 ? Math.max(1, sizePx * (1 - sizeJitter * this.random())) : sizePx,
      turn: this.heading + this.wobble(rotationJitter / 2),
      level,
      isAlone: this.dot !== undefined,
    });
  }

  private wobble(most: number): number {
    return most > 0 ? most * (2 * this.random() - 1) : 0;
  }
}
