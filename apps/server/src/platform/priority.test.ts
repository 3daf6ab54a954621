import { expect, onTestFinished, test, vi } from 'vitest';
import { watchForStarving } from './priority.ts';

/** Plays one second for each spare share of the cores, and gives the first in which work was found to starve. */
function starvesInSecond(shares: number[]) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [time, onStarving] = [{ spareMs: 9e9, allMs: 1e10 }, vi.fn<() => void>()];
  onTestFinished(watchForStarving(onStarving, () => ({ ...time })));
  const index = shares.findIndex((share) => {
    time.spareMs += 4_000 * share;
    time.allMs += 4_000;
    vi.advanceTimersByTime(1_000);
    return onStarving.mock.calls.length > 0;
  });
  return index < 0 ? undefined : index + 1;
}

test.each([
  { machine: 'has no core to spare', shares: [0.01, 0.01], second: 1 },
  { machine: 'has a little to spare', shares: Array(60).fill(0.15), second: undefined },
  { machine: 'has a rush after a calm', shares: [1, 1, ...Array(10).fill(0), 1], second: undefined },
  { machine: 'stays busy after a calm', shares: [0.95, ...Array(20).fill(0)], second: 10 },
])('work that gives way, on a machine that $machine, starves in second $second', ({ shares, second }) => {
  expect(starvesInSecond(shares)).toBe(second);
});
