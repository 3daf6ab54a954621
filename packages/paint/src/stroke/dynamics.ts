import { LIMITS, type Brush } from '@pegbar/model';
import { clamp } from './sample.ts';

/** A pen is held up to this far from upright for ordinary drawing, and is fully on its side at the second. */
const UPRIGHT_DEGREES = 35;
const ON_ITS_SIDE_DEGREES = 65;
/** What a pen on its side does at full tilt. */
const SIDE_WIDTH_GAIN = 3;
const SIDE_COVER_LOSS = 0.5;

/** What the brush does for one pressure and lean. */
export interface Touch {
  readonly sizePx: number;
  /** The distance to the next dab. */
  readonly stepPx: number;
  /** For a dab among its neighbours. */
  readonly dabAlpha: number;
  /** For a dab that stands alone. */
  readonly dotAlpha: number;
}

export function touchOf(brush: Brush, pressure: number, lean: number): Touch {
  const slack = 1 - clamp(pressure, 0, 1) ** (3 ** brush.pressureCurve);
  const side = brush.tilt * clamp((lean - UPRIGHT_DEGREES) / (ON_ITS_SIDE_DEGREES - UPRIGHT_DEGREES), 0, 1);
  const widthPx = brush.width * (1 - brush.pressureSize * slack) * (1 + SIDE_WIDTH_GAIN * side);
  const sizePx = clamp(widthPx, 1, LIMITS.brushWidthPx);
  const stepPx = stepOf(sizePx, brush.spacing);
  // A line cannot be thinner than a pixel, so from there on it fades.
  const cover = (1 - brush.pressureOpacity * slack) * (1 - SIDE_COVER_LOSS * side) * Math.min(1, widthPx);
  return {
    sizePx,
    stepPx,
    dabAlpha: dabAlphaFor(cover, brush.flow, Math.max(1, sizePx / stepPx)),
    dotAlpha: cover * brush.flow,
  };
}

/** Dabs closer than half a pixel (a quarter, on a hairline) add time and nothing to see. */
export function stepOf(sizePx: number, spacing: number): number {
  return Math.max(sizePx * spacing, Math.min(0.5, sizePx / 4));
}

/**
 * The alpha at which `overlap` dabs on top of each other come to `cover` of what the flow alone would give.
 * Scaling each dab instead would leave a closely spaced stroke solid at all but the lightest touch.
 */
function dabAlphaFor(cover: number, flow: number, overlap: number): number {
  if (cover >= 1) return flow;
  return 1 - (1 - cover * (1 - (1 - flow) ** overlap)) ** (1 / overlap);
}
