import type { PointerKind } from '@pegbar/editor';
import { PointerType } from 'react-native-gesture-handler';

/** A touch this soon after, and this near to, a hovering pen is that pen. */
const HOVER_TO_LANDING_MS = 100;
const HOVER_TO_LANDING_PT = 20;

export interface Sighting {
  readonly x: number;
  readonly y: number;
  readonly timeMs: number;
}

/**
 * What has landed. gesture-handler gives one type for all of a gesture's touches: on Android the first touch's,
 * and on iOS any one touch's. So a palm beside a pen is called a stylus, and a pen beside a palm a finger.
 */
export function kindOfLanding(
  landing: Sighting,
  pointerType: PointerType,
  { penIsDown, penHover }: { penIsDown: boolean; penHover: Sighting | undefined },
): PointerKind {
  if (penIsDown) return 'touch';
  if (pointerType === PointerType.STYLUS || (penHover && follows(landing, penHover))) return 'pen';
  return pointerType === PointerType.MOUSE ? 'mouse' : 'touch';
}

function follows(landing: Sighting, hover: Sighting): boolean {
  const distancePt = Math.hypot(landing.x - hover.x, landing.y - hover.y);
  return landing.timeMs - hover.timeMs <= HOVER_TO_LANDING_MS && distancePt <= HOVER_TO_LANDING_PT;
}
