import type { StrokeSample } from '@pegbar/paint';

/** One pointer's drag, from landing to lifting. Samples are in canvas pixels. */
export interface Drag {
  move(samples: readonly StrokeSample[]): void;
  end(): void;
  /** It turned out to be a gesture, so it must leave no trace. */
  cancel(): void;
}

export interface Tool {
  begin(first: StrokeSample): Drag;
}

/** A drag that does nothing and says why, unless it turns out to be a gesture. */
export function refusedDrag(sayWhy: () => void): Drag {
  return { move: () => undefined, end: sayWhy, cancel: () => undefined };
}
