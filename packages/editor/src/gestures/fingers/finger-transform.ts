import { IDENTITY } from '@pegbar/model';
import { compose, distanceBetween, invert } from '@pegbar/render';
import type { EmitGesture } from '../gesture.ts';
import { similarity } from '../similarity.ts';
import { ROTATION_START_DEG } from '../thresholds.ts';
import { type Pose, turnDegBetween } from './pose.ts';

export interface FingerTransform {
  follow(pose: Pose): void;
  end(): void;
  /** Puts everything back and ends, for fingers that turned out to mean something else. */
  revert(): void;
}

/** Keeps the picture under the fingers. Two may also turn it; three only zoom and carry it. */
export function startFingerTransform(
  source: 'twoFingers' | 'threeFingers',
  start: Pose,
  emit: EmitGesture,
): FingerTransform {
  let last = start;
  let total = IDENTITY;
  let isTurning = false;

  function turnDegTo(pose: Pose): number {
    if (isTurning) return turnDegBetween(last, pose);
    const sinceStart = turnDegBetween(start, pose);
    isTurning = source === 'twoFingers' && Math.abs(sinceStart) >= ROTATION_START_DEG;
    // The first degrees are never applied, so turning starts without a jump.
    return isTurning ? sinceStart - Math.sign(sinceStart) * ROTATION_START_DEG : 0;
  }

  emit({ type: 'transformStart', source });
  return {
    follow(pose) {
      const [scale, turnDeg] = [pose.spreadPt / last.spreadPt, turnDegTo(pose)];
      const change = similarity(last.centre, pose.centre, scale, turnDeg);
      const isStill = scale === 1 && turnDeg === 0 && distanceBetween(last.centre, pose.centre) === 0;
      last = pose;
      if (isStill) return;
      total = compose(change, total);
      emit({ type: 'transformChange', change });
    },
    end: () => emit({ type: 'transformEnd' }),
    revert() {
      emit({ type: 'transformChange', change: invert(total) });
      emit({ type: 'transformEnd' });
    },
  };
}
