import type { StrokeSample } from '@pegbar/paint';
import type { PointerKind } from '../gestures/index.ts';

/** One pointer's drag, from landing to lifting. Samples are in canvas pixels. */
export interface Drag {
  move(samples: readonly StrokeSample[]): void;
  /** `timeMs` is when the pointer lifted, by the samples' own time. */
  end(timeMs: number): void;
  /** It turned out to be a gesture, so it must leave no trace. */
  cancel(): void;
}

export interface DragStart extends StrokeSample {
  readonly kind: PointerKind;
  readonly shift: boolean;
}

export interface Tool {
  begin(first: DragStart): Drag;
}

/** A drag that does nothing and says why, unless it turns out to be a gesture. */
export function refusedDrag(sayWhy: () => void): Drag {
  return { move: () => undefined, end: sayWhy, cancel: () => undefined };
}
