import type { Clock } from '@pegbar/sync';
import { type Contact, isRelease } from './contact.ts';
import { recogniseFingers } from './fingers/recognise-fingers.ts';
import type { EmitGesture } from './gesture.ts';
import { type Press, startPress } from './press.ts';

interface RouteOptions {
  readonly clock: Clock;
  readonly emit: EmitGesture;
  readonly penOnly: () => boolean;
  readonly panKeyHeld: () => boolean;
}

/** The last stage. One device has the canvas at a time: a pen before a mouse, and either before fingers. */
export function routeContacts({ clock, emit, penOnly, panKeyHeld }: RouteOptions) {
  const fingers = recogniseFingers(clock, emit, penOnly);
  let held: { down: Contact; press: Press } | undefined;

  function endPress() {
    const press = held?.press;
    held = undefined;
    press?.end();
  }

  function beginPress(down: Contact) {
    if (held?.down.kind === 'pen') return;
    endPress();
    fingers.giveWay(down);
    held = { down, press: startPress(down, panKeyHeld(), emit) };
  }

  return {
    take(contact: Contact) {
      if (contact.kind === 'touch') {
        if (!held) fingers.take(contact);
      } else if (contact.phase === 'down') beginPress(contact);
      else if (held?.down.key === contact.key) {
        held.press.follow(contact);
        if (isRelease(contact)) endPress();
      }
    },
    isBusy: () => held !== undefined || fingers.isBusy(),
    reset() {
      endPress();
      fingers.reset();
    },
  };
}
