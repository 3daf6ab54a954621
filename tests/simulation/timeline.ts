import type { Clock } from '@pegbar/sync';
import { setImmediate as nextTurn } from 'node:timers/promises';

interface Happening {
  readonly atMs: number;
  readonly run: () => unknown;
}

/** Simulated time. One thing happens at a time, and all that it sets off runs out before the next: so a seed repeats. */
export class Timeline {
  nowMs = 0;

  /** The next one last. */
  readonly #coming: Happening[] = [];

  /** Time stands still while a promise that `run` returns is pending, so that must not wait for simulated time. */
  after(delayMs: number, run: () => unknown): Happening {
    const happening = { atMs: this.nowMs + Math.max(0, delayMs), run };
    const later = this.#coming.findLastIndex(({ atMs }) => atMs > happening.atMs);
    this.#coming.splice(later + 1, 0, happening);
    return happening;
  }

  /** A clock whose timers stop when its owner dies. */
  clock(isAlive: () => boolean): Clock {
    return {
      now: () => this.nowMs,
      setTimeout: (run, delayMs) =>
        this.after(delayMs, () => {
          if (isAlive()) run();
        }),
      clearTimeout: (timer) => {
        const index = this.#coming.indexOf(timer as Happening);
        if (index >= 0) this.#coming.splice(index, 1);
      },
    };
  }

  /** False if the time ran out first. */
  async run(mostMs: number, isDone: () => boolean = () => false): Promise<boolean> {
    const endMs = this.nowMs + mostMs;
    for (await nextTurn(); !isDone(); await nextTurn()) {
      const next = this.#coming.at(-1);
      if (!next || next.atMs > endMs) {
        this.nowMs = endMs;
        return false;
      }
      this.#coming.pop();
      this.nowMs = next.atMs;
      await next.run();
    }
    return true;
  }

  /** Lets time pass until the work is done. */
  async wait<Result>(work: Promise<Result>, mostMs = 120_000): Promise<Result> {
    let isDone = false;
    const finish = () => (isDone = true);
    work.then(finish, finish);
    if (!(await this.run(mostMs, () => isDone))) throw new Error('A device hangs.');
    return work;
  }
}
