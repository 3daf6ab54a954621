import type { Clock } from '../clock.ts';

export interface Throttle {
  /** Runs at once after a quiet spell, and otherwise once, at the end of the gap. */
  request(): void;
  cancel(): void;
}

export function throttle(clock: Clock, gapMs: number, run: () => void): Throttle {
  let ranAtMs = -Infinity;
  let timer: unknown;

  function runNow(): void {
    timer = undefined;
    ranAtMs = clock.now();
    run();
  }

  return {
    request() {
      if (timer !== undefined) return;
      const waitMs = ranAtMs + gapMs - clock.now();
      if (waitMs > 0) timer = clock.setTimeout(runNow, waitMs);
      else runNow();
    },
    cancel() {
      clock.clearTimeout(timer);
      timer = undefined;
    },
  };
}
