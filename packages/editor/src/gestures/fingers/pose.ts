import { distanceBetween, type Point } from '@pegbar/render';

/** Keeps the ratio of two spreads finite when fingers meet. */
const MIN_SPREAD_PT = 1;

/** Where some fingers are, as a whole. */
export interface Pose {
  readonly centre: Point;
  /** The fingers' mean distance from their centre. */
  readonly spreadPt: number;
  /** The direction from the centre to the first finger. */
  readonly angleDeg: number;
}

export function poseOf(fingers: readonly Point[]): Pose {
  const mean = (measure: (finger: Point) => number) =>
    fingers.reduce((sum, finger) => sum + measure(finger), 0) / fingers.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  const [first = centre] = fingers;
  const spreadPt = mean((finger) => distanceBetween(finger, centre));
  return {
    centre,
    spreadPt: Math.max(MIN_SPREAD_PT, spreadPt),
    angleDeg: (Math.atan2(first.y - centre.y, first.x - centre.x) * 180) / Math.PI,
  };
}

/** The shorter way round from one pose's direction to another's. */
export function turnDegBetween(from: Pose, to: Pose): number {
  return ((to.angleDeg - from.angleDeg + 540) % 360) - 180;
}
