import type { StrokeSample } from '@pegbar/paint';
import type { Platform } from '../platform.ts';

const SILENCE_MS = 50;
const MOST_REPEATS = 8;

/**
 * Smoothed ink runs behind the pen, and a pen that rests may send nothing more. So its last sample is repeated,
 * and the ink catches up. Later samples are put off as far as it takes to keep time running forward.
 */
export function withCatchUp(
  { clock, requestFrame }: Pick<Platform, 'clock' | 'requestFrame'>,
  add: (samples: readonly StrokeSample[]) => void,
) {
  let timer: unknown;
  let resting: StrokeSample | undefined;
  let latestMs = -Infinity;
  let delayMs = 0;

  function repeatLater(last: StrokeSample, repeats: number): void {
    const repeat = () => {
      if (resting !== last) return;
      add([{ ...last, timeMs: (latestMs += SILENCE_MS) }]);
      if (repeats > 1) repeatLater(last, repeats - 1);
    };
    // Samples come with the display's frames. On a slow device, silence between two frames is no rest,
    // and taking it for one would put a corner in the curve.
    timer = clock.setTimeout(() => requestFrame(() => requestFrame(repeat)), SILENCE_MS);
  }

  return {
    add(samples: readonly StrokeSample[]): void {
      const last = samples.at(-1);
      if (!last) return;
      clock.clearTimeout(timer);
      delayMs = Math.max(delayMs, latestMs - samples[0]!.timeMs);
      add(samples.map((sample) => ({ ...sample, timeMs: sample.timeMs + delayMs })));
      latestMs = last.timeMs + delayMs;
      resting = last;
      repeatLater(last, MOST_REPEATS);
    },
    stop(): void {
      resting = undefined;
      clock.clearTimeout(timer);
    },
  };
}
