import type { Clock } from '@pegbar/sync';
import type { Contact } from './contact.ts';
import type { PointerInput, PointerSample } from './input.ts';
import { SILENT_POINTER_MS } from './thresholds.ts';

/**
 * The first stage. Platforms lose releases and report strays, so this ignores input from pointers that never
 * landed, and releases those that must have left. Later stages can then trust what they are given.
 */
export function trackContacts(clock: Clock, next: (contact: Contact) => void) {
  const down = new Map<string, Contact>();
  let heardClockMs = clock.now();

  function releaseWhere(isLost: (contact: Contact) => boolean) {
    for (const contact of [...down.values()].filter(isLost)) {
      down.delete(contact.key);
      next({ ...contact, phase: 'lost', samples: [contact.latest] });
    }
  }

  return {
    take(input: PointerInput, latest: PointerSample) {
      const { phase, kind } = input;
      const key = `${kind} ${input.id}`;
      // There is only one pen and one mouse, whatever ids they are given.
      const isSame = (other: Contact) => (kind === 'touch' ? other.key === key : other.kind === kind);
      const isSilent = (other: Contact) => latest.timeMs - other.latest.timeMs >= SILENT_POINTER_MS;

      if (phase === 'leave') return;
      if (phase === 'hover') return releaseWhere((other) => other.key === key);
      if (phase === 'down') {
        releaseWhere((other) => isSame(other) || (kind === 'touch' && isSilent(other)));
      } else if (!down.has(key)) return;

      const contact: Contact = { ...input, phase, key, latest };
      heardClockMs = clock.now();
      if (phase === 'down' || phase === 'move') down.set(key, contact);
      else down.delete(key);
      next(contact);
    },
    /** For input that carries no time of its own. */
    releaseSilent: () => releaseWhere(() => clock.now() - heardClockMs >= SILENT_POINTER_MS),
    reset: () => down.clear(),
  };
}
