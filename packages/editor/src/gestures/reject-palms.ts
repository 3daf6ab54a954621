import type { Clock } from '@pegbar/sync';
import { type Contact, isRelease } from './contact.ts';
import { PALM_AFTER_PEN_MS, SILENT_POINTER_MS } from './thresholds.ts';

/**
 * Keeps back touches that land while a pen is down, or just after it lifts. Later stages ignore a touch whose
 * landing they never saw, so a palm stays harmless for as long as it rests.
 */
export function rejectPalms(clock: Clock, next: (contact: Contact) => void) {
  // The events' time and the clock's need not share an origin, so the deadline is kept in both.
  let untilEventMs = -Infinity;
  let untilClockMs = -Infinity;

  return {
    take(contact: Contact) {
      const { kind, phase, latest } = contact;
      if (kind === 'pen') {
        const forMs = isRelease(contact) ? PALM_AFTER_PEN_MS : SILENT_POINTER_MS;
        untilEventMs = latest.timeMs + forMs;
        untilClockMs = clock.now() + forMs;
      }
      const isPalm = kind === 'touch' && phase === 'down' && latest.timeMs < untilEventMs;
      if (!isPalm) next(contact);
    },
    ignoresTouch: () => clock.now() < untilClockMs,
    reset() {
      untilEventMs = untilClockMs = -Infinity;
    },
  };
}
