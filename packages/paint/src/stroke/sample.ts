/** One reading of the pen, in canvas pixels. */
export interface StrokeSample {
  readonly x: number;
  readonly y: number;
  /** From 0 to 1. */
  readonly pressure: number;
  /** Degrees from upright. */
  readonly tiltX: number;
  readonly tiltY: number;
  readonly timeMs: number;
}

/** A point of the stroke's path. */
export interface PathPoint {
  readonly x: number;
  readonly y: number;
  readonly pressure: number;
  /** Degrees from upright, in any direction. */
  readonly lean: number;
}

/** A stage that a stroke's points pass through. Each takes one point at a time, so batching cannot matter. */
export interface PathStage {
  add(point: PathPoint): void;
  end(): void;
}

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}
