const EDGE_PT = 40;
const PT_PER_SECOND_AT_EDGE = 400;
/** Further out it is faster still, up to this many times. */
const MOST_BOOST = 6;

/** How fast a list scrolls while something is dragged to `positionPt` of its visible length. Back is negative. */
export function edgeScrollSpeed(positionPt: number, lengthPt: number): number {
  const edgePt = Math.min(EDGE_PT, lengthPt / 4);
  const push = (intoEdgePt: number) => Math.max(0, Math.min(intoEdgePt / EDGE_PT, MOST_BOOST));
  return PT_PER_SECOND_AT_EDGE * (push(positionPt - (lengthPt - edgePt)) - push(edgePt - positionPt));
}
