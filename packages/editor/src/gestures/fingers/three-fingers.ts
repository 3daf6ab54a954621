import { distanceBetween } from '@pegbar/render';
import type { Gesture } from '../gesture.ts';
import { HOLD_MS, PINCH_SPREAD_CHANGE, SWIPE_PT } from '../thresholds.ts';
import type { FingerContext, FingerGesture } from './finger-gesture.ts';
import { type FingerTransform, startFingerTransform } from './finger-transform.ts';
import { startHoldTimer } from './hold-timer.ts';

/** A swipe, a pinch or a hold, whichever comes first, or else a tap. */
export function threeFingers({ hand, clock, emit }: FingerContext, landedMs: number): FingerGesture {
  const start = hand.pose();
  const stopHoldTimer = startHoldTimer(clock, hold);
  let isDecided = false;
  let pinch: FingerTransform | undefined;

  function decide(gesture: Gesture) {
    isDecided = true;
    emit(gesture);
  }

  function hold() {
    if (!isDecided && !hand.hasStrayed) decide({ type: 'clipboardMenu', at: hand.pose().centre });
  }

  return {
    hear({ phase, latest }) {
      // Events that arrive late, in a burst, can span a hold before its timer has run.
      if (phase !== 'cancel' && latest.timeMs - landedMs >= HOLD_MS) hold();
    },
    follow() {
      const pose = hand.pose();
      // Fingers that land close together change their spread by a large share in the wobble of a tap.
      if (!isDecided && hand.hasStrayed) {
        if (distanceBetween(start.centre, pose.centre) >= SWIPE_PT) decide({ type: 'resetView' });
        else if (Math.abs(pose.spreadPt / start.spreadPt - 1) >= PINCH_SPREAD_CHANGE) {
          isDecided = true;
          pinch = startFingerTransform('threeFingers', start, emit);
        }
      }
      pinch?.follow(pose);
    },
    release(phase) {
      stopHoldTimer();
      pinch?.end();
      // The system may claim three fingers for its own gestures, so a cancelled tap counts.
      return isDecided || phase === 'lost' ? undefined : 'redo';
    },
    abandon(revert) {
      stopHoldTimer();
      if (revert) pinch?.revert();
      else pinch?.end();
    },
  };
}
