import { NUMBERS_IN_SAMPLE } from '@pegbar/model';
import type { StrokeSample } from '@pegbar/paint';

/** Finer than a preview can show, and a third as long in JSON. */
export const rounded = (value: number, steps = 100) => Math.round(value * steps) / steps || 0;

export function numbersOf({ x, y, pressure, tiltX, tiltY, timeMs }: StrokeSample, startMs: number): number[] {
  const time = rounded(timeMs - startMs, 10);
  return [rounded(x), rounded(y), rounded(pressure, 1000), rounded(tiltX, 1), rounded(tiltY, 1), time];
}

export function sampleAt(numbers: readonly number[], index: number): StrokeSample {
  const at = (offset: number) => numbers[index * NUMBERS_IN_SAMPLE + offset]!;
  return { x: at(0), y: at(1), pressure: at(2), tiltX: at(3), tiltY: at(4), timeMs: at(5) };
}
