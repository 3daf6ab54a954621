import type { StrokeSample } from '@pegbar/paint';
import { distanceBetween } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';

export interface RestWatch {
  follow(sample: StrokeSample): void;
  /** How long the pen had rested at `timeMs`, by the samples' own time. */
  restedMs(timeMs: number): number;
  hasLeft(sample: StrokeSample): boolean;
  stop(): void;
}

/** Calls `onRest` each time that the pen has stayed within `slopPx` of one place for `afterMs`. */
export function watchForRest(
  clock: Clock,
  first: StrokeSample,
  { afterMs, slopPx }: { afterMs: number; slopPx: number },
  onRest: () => void,
): RestWatch {
  let anchor = first;
  let timer: unknown;
  const hasLeft = (sample: StrokeSample) => distanceBetween(anchor, sample) > slopPx;
  return {
    follow(sample) {
      if (!hasLeft(sample)) return;
      anchor = sample;
      clock.clearTimeout(timer);
      timer = clock.setTimeout(onRest, afterMs);
    },
    restedMs: (timeMs) => timeMs - anchor.timeMs,
    hasLeft,
    stop: () => clock.clearTimeout(timer),
  };
}
