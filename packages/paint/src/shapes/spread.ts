import type { Point } from '@pegbar/render';

/** A covariance. */
interface Spread {
  readonly xx: number;
  readonly xy: number;
  readonly yy: number;
}

/** The direction in which a spread is widest, and the variances along and across it. */
export interface Axes {
  readonly angle: number;
  readonly along: number;
  readonly across: number;
}

export function axesOf({ xx, xy, yy }: Spread): Axes {
  const [mean, difference] = [(xx + yy) / 2, Math.hypot((xx - yy) / 2, xy)];
  return {
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    along: mean + difference,
    across: Math.max(0, mean - difference),
  };
}

/** Gathers points one at a time. Their first axis, through their centre, is the line that fits them best. */
export class Scatter {
  private count = 0;
  private readonly sums = { x: 0, y: 0, xx: 0, xy: 0, yy: 0 };

  add({ x, y }: Point): void {
    const { sums } = this;
    this.count++;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
  }

  centre(): Point {
    return { x: this.sums.x / this.count, y: this.sums.y / this.count };
  }

  axes(): Axes {
    const { count, sums } = this;
    const { x, y } = this.centre();
    return axesOf({ xx: sums.xx / count - x * x, xy: sums.xy / count - x * y, yy: sums.yy / count - y * y });
  }
}
