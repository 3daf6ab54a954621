import { LIMITS } from '@pegbar/model';
import type { Rect } from '@pegbar/render';
import { clamp, type PathPoint, type PathStage, type StrokeSample } from './sample.ts';

/** How far the ink trails the pen at full smoothing. */
const LONGEST_LAG_MS = 80;
/** Stands in where a coarse clock gives two samples the same time. */
const USUAL_INTERVAL_MS = 4;
/** Samples are held this near to the area, so that a wild one cannot ask for millions of dabs. */
const OVERRUN_PX = LIMITS.bitmapSidePx;

/** Makes the ink trail the pen by a fixed time, which irons out tremor alike at any sample rate. */
export class Smoother {
  private readonly lagMs: number;
  private readonly area: Rect;
  private readonly next: PathStage;
  private last: { pen: PathPoint; ink: PathPoint; timeMs: number } | undefined;

  constructor(smoothing: number, area: Rect, next: PathStage) {
    this.lagMs = smoothing * LONGEST_LAG_MS;
    this.area = area;
    this.next = next;
  }

  add(sample: StrokeSample): void {
    const pen = this.pointOf(sample);
    if (!pen) return;
    let ink = pen;
    if (this.last && this.lagMs > 0) {
      const elapsedMs = sample.timeMs - this.last.timeMs;
      const lags = (elapsedMs > 0 ? elapsedMs : USUAL_INTERVAL_MS) / this.lagMs;
      ink = trail(this.last.ink, this.last.pen, pen, lags);
    }
    this.last = { pen, ink, timeMs: sample.timeMs };
    this.next.add(ink);
  }

  end(): void {
    if (this.last && this.last.ink !== this.last.pen) this.next.add(this.last.pen);
    this.next.end();
  }

  private pointOf({ x, y, pressure, tiltX, tiltY }: StrokeSample): PathPoint | undefined {
    if (!Number.isFinite(x + y + pressure + tiltX + tiltY)) return undefined;
    const { area } = this;
    return {
      x: clamp(x, area.x - OVERRUN_PX, area.x + area.width + OVERRUN_PX),
      y: clamp(y, area.y - OVERRUN_PX, area.y + area.height + OVERRUN_PX),
      pressure: clamp(pressure, 0, 1),
      lean: Math.min(90, Math.sqrt(tiltX * tiltX + tiltY * tiltY)),
    };
  }
}

/** Solves ink' = (pen - ink) / lag exactly, for a pen that moves evenly from `from` to `to` in `lags` lags. */
function trail(ink: PathPoint, from: PathPoint, to: PathPoint, lags: number): PathPoint {
  const oldGapLeft = Math.exp(-lags);
  const newGapLeft = -Math.expm1(-lags) / lags;
  const follow = (key: keyof PathPoint) =>
    to[key] + (ink[key] - from[key]) * oldGapLeft - (to[key] - from[key]) * newGapLeft;
  return { x: follow('x'), y: follow('y'), pressure: follow('pressure'), lean: follow('lean') };
}
