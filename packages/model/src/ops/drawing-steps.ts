import { celOf, drawingsOfCels, isLinked } from '../cels.ts';
import {
  withDrawing,
  withSequence,
  type DrawingLocation,
  type DrawingNode,
  type LayerNode,
  type ShotContent,
} from '../content.ts';
import { LIMITS } from '../limits.ts';
import { asRepeat } from '../new-records.ts';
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
import type { NewDrawing, SeenPictures, StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

/** The layers of each cel that these drawings bring or repeat. */
function admitCels({ sequences }: ShotContent, drawings: readonly NewDrawing[]) {
  const cels = new Map<string, readonly LayerNode[]>();
  for (const [celId, { layers }] of drawingsOfCels(sequences, new Set(drawings.map(celOf))))
    cels.set(celId, layers);
  for (const drawing of drawings) {
    if (drawing.isRepeat) {
      if (drawing.layers.length > 0) throw new Refusal('invalid', 'A repeat brings no layers of its own.');
      continue;
    }
    if (cels.has(celOf(drawing))) throw new Refusal('invalid', 'That id is already in use.');
    requireRoomFor(drawing.layers);
    const layers = withOrders(drawing.layers);
    requireSoundTree(layers);
    cels.set(celOf(drawing), layers);
  }
  return cels;
}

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
  return withCels(content, drawings);
}

function withCels(content: ShotContent, drawings: readonly (NewDrawing & Ordered)[]): DrawingNode[] {
  const cels = admitCels(content, drawings);
  return drawings.map(({ isRepeat: _, celId: named, ...drawing }) => {
    const celId = named ?? drawing.id;
    const layers = cels.get(celId);
    if (!layers) throw new Refusal('missing', 'The drawing to repeat is not in the shot.');
    return { ...drawing, ...(celId !== drawing.id && { celId }), layers };
  });
}

/** Checks that a drawing may go, and gives it as the op that puts it back will need it. */
function release(content: ShotContent, drawing: DrawingNode, saw: SeenPictures): NewDrawing {
  if (isLinked(content.sequences, drawing)) return asRepeat(drawing);
  requireSeen(drawing.layers, saw);
  return drawing;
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
    inverse: {
      type: 'deleteDrawing',
      drawingId: drawing.id,
      saw: picturesSeenIn(step.drawing.isRepeat ? [] : drawing.layers),
    },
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

export function setCel(content: ShotContent, step: StepOf<'setCel'>): Outcome {
  const { celId, layers, isRepeat } = step;
  const { sequence, drawing } = requireDrawing(content, step.drawingId);
  const former = release(content, drawing, step.saw);
  const rest = without(content, { sequence, drawing });
  requireNewIds(rest, layers.map(({ id }) => id).concat(drawing.id));
  const changed = withCels(rest, [{ ...drawing, celId, layers, isRepeat }])[0]!;
  return {
    content: withDrawing(content, sequence, changed),
    inverse: {
      ...step,
      celId: celOf(drawing),
      layers: former.layers,
      isRepeat: former.isRepeat,
      saw: isRepeat ? {} : picturesSeenIn(changed.layers),
    },
  };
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
  return {
    content: without(content, { sequence, drawing }),
    inverse: {
      type: 'addDrawing',
      sequenceId: sequence.id,
      place: placeOf(sequence.drawings, drawing),
      drawing: release(content, drawing, step.saw),
    },
  };
}
