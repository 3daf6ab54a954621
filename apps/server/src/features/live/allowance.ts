import type { Clock } from '../../platform/clock.ts';

/** About twice what drawing and scrubbing at once can send. */
const MESSAGES_A_SECOND = 200;
/** A link that stood still delivers this many seconds' worth at once. */
const BURST_SECONDS = 5;
/** A long message counts as one more for each of these. */
const BYTES_A_MESSAGE = 2_048;

/** One socket's rate limit. The function takes a message's size, and says whether it is within it. */
export function messageAllowance(clock: Clock): (bytes: number) => boolean {
  const most = MESSAGES_A_SECOND * BURST_SECONDS;
  let left = most;
  let lastMs = clock();
  return (bytes) => {
    const nowMs = clock();
    left = Math.min(most, left + (Math.max(0, nowMs - lastMs) * MESSAGES_A_SECOND) / 1000);
    lastMs = nowMs;
    left -= 1 + Math.floor(bytes / BYTES_A_MESSAGE);
    return left >= 0;
  };
}
