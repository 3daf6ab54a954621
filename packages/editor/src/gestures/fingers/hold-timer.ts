import type { Clock } from '@pegbar/sync';
import { HOLD_MS } from '../thresholds.ts';

/** A timer later than this was kept waiting by a busy thread. */
const LATE_MS = 50;

/** Calls `onHold` once a hold's time has passed. Returns the function that stops it. */
export function startHoldTimer(clock: Clock, onHold: () => void): () => void {
  const dueMs = clock.now() + HOLD_MS;
  let timer = clock.setTimeout(() => {
    // After a busy spell the lifts of a tap may be waiting behind this timer, so let them in first.
    if (clock.now() - dueMs > LATE_MS) timer = clock.setTimeout(onHold, LATE_MS);
    else onHold();
  }, HOLD_MS);
  return () => clock.clearTimeout(timer);
}
