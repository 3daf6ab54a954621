import type { StrokeSample } from '@pegbar/paint';
import type { Clock } from '@pegbar/sync';

const SILENCE_MS = 50;
const MOST_REPEATS = 8;

/**
 * Smoothed ink runs behind the pen, and a pen that rests may send nothing more. So its last sample is repeated,
 * and the ink catches up. Later samples are put off as far as it takes to keep time running forward.
 */
export function withCatchUp(clock: Clock, add: (samples: readonly StrokeSample[]) => void) {
  let timer: unknown;
  let latestMs = -Infinity;
  let delayMs = 0;

  function repeatLater(last: StrokeSample, repeats: number): void {
    timer = clock.setTimeout(() => {
      add([{ ...last, timeMs: (latestMs += SILENCE_MS) }]);
      if (repeats > 1) repeatLater(last, repeats - 1);
    }, SILENCE_MS);
  }

  return {
    add(samples: readonly StrokeSample[]): void {
      const last = samples.at(-1);
      if (!last) return;
      clock.clearTimeout(timer);
      delayMs = Math.max(delayMs, latestMs - samples[0]!.timeMs);
      add(samples.map((sample) => ({ ...sample, timeMs: sample.timeMs + delayMs })));
      latestMs = last.timeMs + delayMs;
      repeatLater(last, MOST_REPEATS);
    },
    stop: () => clock.clearTimeout(timer),
  };
}
