import type { Brush } from '@pegbar/model';
import type { InkMode } from '../ink.ts';

export interface InkColor {
  readonly hex: string;
  readonly alpha: number;
}

/** With its samples, all that decides a stroke's pixels. */
export interface StrokeStyle {
  readonly brush: Brush;
  readonly color: InkColor;
  readonly mode: InkMode;
  /** An integer that fixes the brush's jitter. */
  readonly seed: number;
}
