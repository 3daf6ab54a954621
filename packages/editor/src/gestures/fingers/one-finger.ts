import type { Contact } from '../contact.ts';
import { startDrag } from '../drag.ts';
import type { DragPurpose } from '../gesture.ts';
import type { FingerContext, FingerGesture } from './finger-gesture.ts';

/** A drag, begun at once so that ink never waits to see whether more fingers follow. */
export function oneFinger({ hand, emit }: FingerContext, down: Contact, purpose: DragPurpose): FingerGesture {
  const drag = startDrag(down, purpose, emit);
  return {
    hear: (contact) => drag.follow(contact),
    release(phase) {
      // A cancelled touch that went nowhere is a palm that the system spotted. One that travelled is work.
      if (phase === 'up' || hand.hasStrayed) drag.end();
      else drag.cancel();
      return undefined;
    },
    abandon: () => drag.cancel(),
  };
}
