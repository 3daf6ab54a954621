import { LIMITS, type Brush } from '@pegbar/model';
import type { StrokeSample } from '@pegbar/paint';
import { unionOf, type Point, type Rect } from '@pegbar/render';

/** A leaning pen widens a dab, and a curve swings out beyond its samples. */
const WIDEST_DAB = 4;
const SWING_PX = 128;

export const STOPPED_AT_LIMIT = `A layer is at most ${LIMITS.bitmapSidePx.toLocaleString('en')} px a side, so the stroke ends there.`;

const spotAt = ({ x, y }: Point): Rect => ({ x, y, width: 0, height: 0 });

/** Ends a stroke where it would outgrow a layer, so that all the ink that was shown can be kept. */
export function strokeReach(first: Point, { width, scatter }: Brush) {
  const dabPx = Math.min(LIMITS.brushWidthPx, WIDEST_DAB * width);
  const mostPx = LIMITS.bitmapSidePx - 2 * (dabPx * (1 + scatter) + SWING_PX);
  let covered = spotAt(first);
  const reach = {
    hasStopped: false,
    /** The longer side of the box around its samples. */
    spanPx: () => Math.max(covered.width, covered.height),
    within: (samples: readonly StrokeSample[]) =>
      samples.filter((sample) => {
        const wider = unionOf(covered, spotAt(sample));
        reach.hasStopped ||= Math.max(wider.width, wider.height) > mostPx;
        if (!reach.hasStopped && Number.isFinite(sample.x + sample.y)) covered = wider;
        return !reach.hasStopped;
      }),
  };
  return reach;
}
