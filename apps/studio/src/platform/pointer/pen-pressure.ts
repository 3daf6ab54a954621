/** Enough for a tap to leave a mark, and too little to start a stroke with a blob. */
const LIGHT_PRESSURE = 0.1;

/** A pen on the surface reports 0 when it has no reading, as it often has not when it lands or lifts. */
export function penPressure(reported: number, previous = LIGHT_PRESSURE): number {
  return reported > 0 ? Math.min(1, reported) : previous;
}
