import type { Clock } from '@pegbar/sync';
import { type Contact, isRelease } from './contact.ts';
import { PALM_AFTER_PEN_MS } from './thresholds.ts';

/**
 * Keeps back touches that land while a pen is down, or just after it lifts. Later stages ignore a touch whose
 * landing they never saw, so a palm stays harmless for as long as it rests.
 */
export function rejectPalms(clock: Clock, next: (contact: Contact) => void) {
  let penIsDown = false;
  // The events' time and the clock's need not share an origin, so the lift is noted in both.
  let lift: { eventMs: number; clockMs: number } | undefined;

  function isPalm({ kind, phase, latest }: Contact): boolean {
    if (kind !== 'touch' || phase !== 'down') return false;
    return penIsDown || (lift !== undefined && latest.timeMs - lift.eventMs < PALM_AFTER_PEN_MS);
  }

  return {
    take(contact: Contact) {
      if (contact.kind === 'pen') {
        penIsDown = !isRelease(contact);
        if (!penIsDown) lift = { eventMs: contact.latest.timeMs, clockMs: clock.now() };
      }
      if (!isPalm(contact)) next(contact);
    },
    ignoresTouch: () => penIsDown || (lift !== undefined && clock.now() - lift.clockMs < PALM_AFTER_PEN_MS),
    reset() {
      penIsDown = false;
      lift = undefined;
    },
  };
}
