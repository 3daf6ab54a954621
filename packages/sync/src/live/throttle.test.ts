import { expect, test } from 'vitest';
import { throttle } from './throttle.ts';

/** Its timers never fire, as on a page that is busy drawing. */
function onBusyPage(burst: number) {
  const page = { nowMs: 0, runs: 0 };
  const clock = { now: () => page.nowMs, setTimeout: () => 1, clearTimeout: () => undefined };
  const throttled = throttle(clock, 8, () => page.runs++, burst);
  return (nowMs: number, requests: number) => {
    Object.assign(page, { nowMs, runs: 0 });
    for (let i = 0; i < requests; i++) throttled.request();
    return page.runs;
  };
}

test('a request does not wait for a timer that is late', () => {
  const runsAt = onBusyPage(1);
  expect([runsAt(0, 2), runsAt(7, 1), runsAt(100, 2)]).toEqual([1, 0, 1]);
});

test('a burst goes at once, and after it the gap holds', () => {
  const runsAt = onBusyPage(4);
  expect([runsAt(0, 10), runsAt(16, 10), runsAt(1000, 10)]).toEqual([4, 2, 4]);
});
