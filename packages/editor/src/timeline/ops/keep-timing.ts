import { LIMITS, Refusal, type DrawingNode, type Step } from '@pegbar/model';

// With Keep timing on, an edit trades frames with one neighbour, so the drawings beyond it stay on their sound.
// At the end of a sequence nothing lies beyond, and the sequence grows or shrinks.

function tradedHold({ id, holdFrames }: DrawingNode, gainedFrames: number): Step {
  const frames = holdFrames + gainedFrames;
  if (frames < 1) {
    throw new Refusal('limit', 'Keep timing is on, and the neighbouring drawing has too few frames to give.');
  }
  if (frames > LIMITS.holdFrames) {
    throw new Refusal(
      'limit',
      `Keep timing is on, and the neighbouring drawing cannot be held for over ${LIMITS.holdFrames} frames.`,
    );
  }
  return { type: 'setHold', drawingId: id, holdFrames: frames };
}

/** The drawing after each retimed run pays for it. */
export function payForHolds(
  drawings: readonly DrawingNode[],
  ids: ReadonlySet<string>,
  frames: number,
): Step[] {
  const steps: Step[] = [];
  let owed = 0;
  for (const drawing of drawings) {
    if (ids.has(drawing.id)) owed += frames - drawing.holdFrames;
    else if (owed !== 0) {
      steps.push(tradedHold(drawing, -owed));
      owed = 0;
    }
  }
  return steps;
}

/** The drawing before each run that leaves is held through it; at the start, the one after it. */
export function giveFramesBack(drawings: readonly DrawingNode[], leaving: ReadonlySet<string>): Step[] {
  const gains = new Map<DrawingNode, number>();
  let previous: DrawingNode | undefined;
  let freed = 0;
  for (const drawing of drawings) {
    if (leaving.has(drawing.id)) {
      freed += drawing.holdFrames;
      continue;
    }
    const heir = previous ?? drawing;
    if (freed > 0) gains.set(heir, (gains.get(heir) ?? 0) + freed);
    [previous, freed] = [drawing, 0];
  }
  return [...gains].map(([heir, frames]) => tradedHold(heir, frames));
}

/** The drawing before the gap at `index` makes the room; at the start, the one after it. */
export function makeRoom(
  drawings: readonly DrawingNode[],
  index: number,
  arriving: readonly Pick<DrawingNode, 'holdFrames'>[],
): Step[] {
  const next = drawings[index];
  const frames = arriving.reduce((sum, { holdFrames }) => sum + holdFrames, 0);
  return next ? [tradedHold(drawings[index - 1] ?? next, -frames)] : [];
}

/** The hold nearest to `frames` that the drawing at `index` can have. */
export function nearestHold(
  drawings: readonly DrawingNode[],
  index: number,
  frames: number,
  keepTiming: boolean,
): number {
  const next = keepTiming ? drawings[index + 1] : undefined;
  const shared = next && drawings[index]!.holdFrames + next.holdFrames;
  const traded = shared ? Math.max(shared - LIMITS.holdFrames, Math.min(frames, shared - 1)) : frames;
  return Math.max(1, Math.min(Math.round(traded), LIMITS.holdFrames));
}
