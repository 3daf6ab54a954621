/** Maps values to the fraction of a slider's travel, 0 to 1, and back. */
export interface SliderScale {
  toFraction(value: number): number;
  fromFraction(fraction: number): number;
}

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  readonly step?: number | undefined;
  /** Linear if left out. */
  readonly scale?: SliderScale | undefined;
}

/** Each doubling of the value takes the same length of the slider. */
export function logarithmicRange(min: number, max: number, step: number): SliderRange {
  const scale = {
    toFraction: (value: number) => Math.log(value / min) / Math.log(max / min),
    fromFraction: (fraction: number) => min * (max / min) ** fraction,
  };
  return { min, max, step, scale };
}

/** One key press moves this much of the travel, or one step if that is more. */
const KEY_FRACTION = 0.01;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

function snap(value: number, { min, max, step }: SliderRange): number {
  // Rounding drops the noise of fractional steps, such as 0.30000000000000004.
  const snapped = step ? Number((min + Math.round((value - min) / step) * step).toFixed(10)) : value;
  return clamp(snapped, min, max);
}

export function fractionOf(value: number, { min, max, scale }: SliderRange): number {
  return clamp(scale ? scale.toFraction(value) : (value - min) / (max - min), 0, 1);
}

export function valueAt(fraction: number, range: SliderRange): number {
  const { min, max, scale } = range;
  const within = clamp(fraction, 0, 1);
  return snap(scale ? scale.fromFraction(within) : min + within * (max - min), range);
}

export function nudged(value: number, presses: number, range: SliderRange): number {
  const moved = valueAt(fractionOf(value, range) + presses * KEY_FRACTION, range);
  return moved === value ? snap(value + Math.sign(presses) * (range.step ?? 0), range) : moved;
}
