import type { Clock } from '@pegbar/sync';
import type { EmitGesture } from './gesture.ts';
import type { PointerInput, WheelInput } from './input.ts';
import { rejectPalms } from './reject-palms.ts';
import { routeContacts } from './route-contacts.ts';
import { trackContacts } from './track-contacts.ts';
import { wheelChange } from './wheel.ts';

export interface GestureRecogniserOptions {
  /** Only for what has no event of its own. Durations are judged by the samples' times. */
  readonly clock: Clock;
  readonly emit: EmitGesture;
  readonly penOnly: () => boolean;
}

export interface GestureRecogniser {
  readonly pointer: (input: PointerInput) => void;
  readonly wheel: (input: WheelInput) => void;
  /** While the key is held, a pen or mouse that lands pans the view. */
  readonly setPanKeyHeld: (held: boolean) => void;
  /** Whether a touch now would be a palm. Controls that a palm may rest on ask this. */
  readonly ignoresTouch: () => boolean;
  /** Ends whatever is under way, keeping its ink, and forgets every pointer and key. */
  readonly reset: () => void;
}

/** Turns pointers into gestures, through three stages: track contacts, reject palms, route to a device. */
export function createGestureRecogniser({
  clock,
  emit,
  penOnly,
}: GestureRecogniserOptions): GestureRecogniser {
  let panKeyHeld = false;
  const router = routeContacts({ clock, emit, penOnly, panKeyHeld: () => panKeyHeld });
  const palms = rejectPalms(clock, (contact) => router.take(contact));
  const contacts = trackContacts(clock, (contact) => palms.take(contact));

  return {
    pointer(input) {
      const latest = input.samples.at(-1);
      if (!latest) return;
      contacts.take(input, latest);
      if (input.kind === 'touch') return;
      if (input.phase === 'hover') emit({ type: 'hover', at: { x: latest.x, y: latest.y } });
      if (input.phase === 'leave') emit({ type: 'hover', at: undefined });
    },
    wheel(input) {
      contacts.releaseSilent();
      if (router.isBusy()) return;
      emit({ type: 'transformStart', source: 'mouse' });
      emit({ type: 'transformChange', change: wheelChange(input) });
      emit({ type: 'transformEnd' });
    },
    setPanKeyHeld(held) {
      panKeyHeld = held;
    },
    ignoresTouch: palms.ignoresTouch,
    reset() {
      panKeyHeld = false;
      contacts.reset();
      palms.reset();
      router.reset();
    },
  };
}
