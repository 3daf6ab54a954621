import { distanceBetween } from '@pegbar/render';
import { TAP_MS } from '../thresholds.ts';
import type { FingerContext, FingerGesture } from './finger-gesture.ts';
import { type FingerTransform, startFingerTransform } from './finger-transform.ts';

/** A free transform, which waits until the fingers can no longer be a tap. */
export function twoFingers({ hand, emit }: FingerContext): FingerGesture {
  const start = hand.pose();
  let transform: FingerTransform | undefined;
  return {
    follow(timeMs) {
      const pose = hand.pose();
      const mayBeTap = !hand.hasStrayed && timeMs - hand.landedMs < TAP_MS;
      const hasMoved =
        distanceBetween(start.centre, pose.centre) > 0 ||
        start.spreadPt !== pose.spreadPt ||
        start.angleDeg !== pose.angleDeg;
      if (hasMoved && !mayBeTap) transform ??= startFingerTransform('twoFingers', start, emit);
      transform?.follow(pose);
    },
    release(phase) {
      transform?.end();
      return !transform && phase === 'up' ? 'undo' : undefined;
    },
    abandon: (revert) => (revert ? transform?.revert() : transform?.end()),
  };
}
