import type { Clock } from '@pegbar/sync';
import { type Contact, isRelease } from '../contact.ts';
import type { EmitGesture } from '../gesture.ts';
import { LAND_TOGETHER_MS, TAP_MS } from '../thresholds.ts';
import type { FingerGesture } from './finger-gesture.ts';
import { Hand } from './hand.ts';
import { oneFinger } from './one-finger.ts';
import { threeFingers } from './three-fingers.ts';
import { twoFingers } from './two-fingers.ts';

interface Touching {
  readonly hand: Hand;
  /** Absent once a finger has lifted, so that those left behind do nothing. */
  gesture: FingerGesture | undefined;
  /** What to do if the rest lift in time. */
  tap?: 'undo' | 'redo' | undefined;
}

/** Gathers the fingers that land together into one hand, and gives it the gesture for their number. */
export function recogniseFingers(clock: Clock, emit: EmitGesture, penOnly: () => boolean) {
  let touching: Touching | undefined;

  function begin(down: Contact) {
    const hand = new Hand(down);
    const purpose = down.alt || penOnly() ? 'sample' : 'tool';
    touching = { hand, gesture: oneFinger({ hand, clock, emit }, down, purpose) };
  }

  function join(current: Touching, down: Contact) {
    const { hand, gesture } = current;
    const { timeMs } = down.latest;
    const isInTime = gesture !== undefined && timeMs - hand.landedMs <= LAND_TOGETHER_MS;
    // One finger of a pinch may lift and land again to carry on.
    const regrips = gesture === undefined && hand.size === 1 && hand.hasStrayed;
    if (!isInTime && !regrips) return;

    gesture?.abandon(true);
    hand.add(down);
    current.tap = undefined;
    if (hand.size === 2) current.gesture = twoFingers({ hand, clock, emit });
    else if (hand.size === 3) current.gesture = threeFingers({ hand, clock, emit }, timeMs);
    else current.gesture = undefined;
  }

  function move({ hand, gesture }: Touching, contact: Contact) {
    // Fingers are reported one by one. Judged halfway through a scan, a quick pan would look like a twist or
    // a pinch. A finger at rest reports nothing, so a scan also counts as whole when the next one begins.
    if (hand.beginsNewScan(contact) && !hand.isScanComplete()) gesture?.follow?.(contact.latest.timeMs);
    hand.move(contact);
    if (hand.isScanComplete()) gesture?.follow?.(contact.latest.timeMs);
  }

  function release(current: Touching, contact: Contact) {
    const { hand, gesture } = current;
    const { timeMs } = contact.latest;
    gesture?.follow?.(timeMs);
    if (contact.phase === 'up') hand.move(contact);
    if (gesture) current.tap = gesture.release(contact.phase);
    current.gesture = undefined;
    hand.remove(contact);
    if (hand.size > 0) return;

    touching = undefined;
    const isTap = !hand.hasStrayed && contact.phase !== 'lost' && timeMs - hand.landedMs < TAP_MS;
    if (current.tap && isTap) emit({ type: current.tap });
  }

  return {
    take(contact: Contact) {
      if (contact.phase === 'down') return touching ? join(touching, contact) : begin(contact);
      if (!touching?.hand.has(contact)) return;
      touching.gesture?.hear?.(contact);
      if (isRelease(contact)) release(touching, contact);
      else move(touching, contact);
    },
    /** A pen or mouse has landed. Fingers that came just before it were its palm, and leave no trace. */
    giveWay({ latest }: Contact) {
      touching?.gesture?.abandon(latest.timeMs - touching.hand.landedMs < TAP_MS);
      touching = undefined;
    },
    reset() {
      touching?.gesture?.release('lost');
      touching = undefined;
    },
    isBusy: () => touching !== undefined,
  };
}
