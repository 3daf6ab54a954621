import type { Clock } from '../clock.ts';

export interface Throttle {
  /** Runs at once after a quiet spell, and otherwise once, at the end of the gap. */
  request(): void;
  cancel(): void;
}

/** With a `burst`, that many may come close together, and the gap only has to hold on average. */
export function throttle(clock: Clock, gapMs: number, run: () => void, burst = 1): Throttle {
  let dueAtMs = -Infinity;
  let timer: unknown;

  function cancel(): void {
    clock.clearTimeout(timer);
    timer = undefined;
  }

  function runNow(): void {
    cancel();
    dueAtMs = Math.max(dueAtMs, clock.now() - (burst - 1) * gapMs) + gapMs;
    run();
  }

  return {
    request() {
      const waitMs = dueAtMs - clock.now();
      // On a busy page a timer is late, so it is not waited for once its time has come.
      if (waitMs <= 0) runNow();
      else timer ??= clock.setTimeout(runNow, waitMs);
    },
    cancel,
  };
}
