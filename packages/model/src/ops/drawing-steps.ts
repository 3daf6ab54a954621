import {
  withDrawing,
  withSequence,
  type DrawingLocation,
  type DrawingNode,
  type ShotContent,
} from '../content.ts';
import { LIMITS } from '../limits.ts';
import { orderAt, placeOf, withInserted, withOrders, type Ordered } from '../order.ts';
import {
  picturesSeenIn,
  requireDrawing,
  requireNewIds,
  requireRoomFor,
  requireSeen,
  requireSequence,
  requireSoundTree,
  requireWithin,
  updated,
  type Outcome,
} from './checks.ts';
import type { NewDrawing, StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

/** Checks drawings that are about to join the shot, along with the other new ids of their op. */
export function admitDrawings(
  content: ShotContent,
  into: { readonly recovered: boolean },
  drawings: readonly (NewDrawing & Ordered)[],
  otherIds: readonly string[] = [],
): DrawingNode[] {
  const count = content.sequences
    .filter(({ recovered }) => !recovered)
    .reduce((sum, each) => sum + each.drawings.length, drawings.length);
  if (drawings.length > 0 && !into.recovered) requireWithin(LIMITS.drawingsInShot, count, 'shot', 'drawings');
  requireNewIds(content, [
    ...otherIds,
    ...drawings.flatMap(({ id, layers }) => [id, ...layers.map((layer) => layer.id)]),
  ]);
  return drawings.map((drawing) => {
    requireRoomFor(drawing.layers);
    const layers = withOrders(drawing.layers);
    requireSoundTree(layers);
    return { ...drawing, layers };
  });
}

function without(content: ShotContent, { sequence, drawing }: DrawingLocation): ShotContent {
  return withSequence(content, {
    ...sequence,
    drawings: sequence.drawings.filter((each) => each !== drawing),
  });
}

export function addDrawing(content: ShotContent, step: StepOf<'addDrawing'>): Outcome {
  const sequence = requireSequence(content, step.sequenceId);
  const drawing = admitDrawings(content, sequence, [
    { ...step.drawing, order: orderAt(sequence.drawings, step.place) },
  ])[0]!;
  return {
    content: withSequence(content, { ...sequence, drawings: withInserted(sequence.drawings, drawing) }),
    inverse: { type: 'deleteDrawing', drawingId: drawing.id, saw: picturesSeenIn(drawing.layers) },
  };
}

export function setHold(content: ShotContent, step: StepOf<'setHold'>): Outcome {
  const { sequence, drawing } = requireDrawing(content, step.drawingId);
  return {
    content: withDrawing(content, sequence, { ...drawing, holdFrames: step.holdFrames }),
    inverse: { ...step, holdFrames: drawing.holdFrames },
  };
}

export function updateDrawing(content: ShotContent, step: StepOf<'updateDrawing'>): Outcome {
  const { sequence, drawing } = requireDrawing(content, step.drawingId);
  const { node, previous } = updated(drawing, step.set);
  return { content: withDrawing(content, sequence, node), inverse: { ...step, set: previous } };
}

export function moveDrawing(content: ShotContent, step: StepOf<'moveDrawing'>): Outcome {
  const from = requireDrawing(content, step.drawingId);
  if (step.place.after === step.drawingId) throw new Refusal('invalid', 'A drawing cannot follow itself.');
  const rest = without(content, from);
  const target = requireSequence(rest, step.sequenceId);
  const moved = { ...from.drawing, order: orderAt(target.drawings, step.place) };
  return {
    content: withSequence(rest, { ...target, drawings: withInserted(target.drawings, moved) }),
    inverse: { ...step, sequenceId: from.sequence.id, place: placeOf(from.sequence.drawings, from.drawing) },
  };
}

export function deleteDrawing(content: ShotContent, step: StepOf<'deleteDrawing'>): Outcome {
  const { sequence, drawing } = requireDrawing(content, step.drawingId);
  requireSeen(drawing.layers, step.saw);
  return {
    content: without(content, { sequence, drawing }),
    inverse: {
      type: 'addDrawing',
      sequenceId: sequence.id,
      place: placeOf(sequence.drawings, drawing),
      drawing,
    },
  };
}
