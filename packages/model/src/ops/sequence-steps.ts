import { celOf, drawingsIn } from '../cels.ts';
import { withSequence, type ShotContent } from '../content.ts';
import { LIMITS } from '../limits.ts';
import { drawingReturner } from '../new-records.ts';
import { hasDistinctOrders, orderAt, placeOf, withInserted, withOrders } from '../order.ts';
import {
  layersLeavingWith,
  picturesLeavingWith,
  requireSeen,
  requireSequence,
  requireWithin,
  updated,
  type Outcome,
} from './checks.ts';
import { admitDrawings } from './drawing-steps.ts';
import type { StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

export function addSequence(content: ShotContent, step: StepOf<'addSequence'>): Outcome {
  // One "Recovered" is not counted.
  const counted =
    content.sequences.length +
    1 -
    Number([...content.sequences, step.sequence].some(({ recovered }) => recovered));
  requireWithin(LIMITS.sequencesInShot, counted, 'shot', 'sequences');
  const drawings = admitDrawings(content, step.sequence, withOrders(step.sequence.drawings), [
    step.sequence.id,
  ]);
  if (!hasDistinctOrders(drawings)) throw new Refusal('invalid', 'Two drawings have the same order key.');
  const sequence = { ...step.sequence, drawings, order: orderAt(content.sequences, step.place) };
  return {
    content: { ...content, sequences: withInserted(content.sequences, sequence) },
    inverse: { type: 'deleteSequence', sequenceId: sequence.id, saw: picturesLeavingWith(content, drawings) },
  };
}

export function updateSequence(content: ShotContent, step: StepOf<'updateSequence'>): Outcome {
  const { node, previous } = updated(requireSequence(content, step.sequenceId), step.set);
  return { content: withSequence(content, node), inverse: { ...step, set: previous } };
}

export function moveSequence(content: ShotContent, step: StepOf<'moveSequence'>): Outcome {
  const sequence = requireSequence(content, step.sequenceId);
  if (step.place.after === sequence.id) throw new Refusal('invalid', 'A sequence cannot follow itself.');
  const others = content.sequences.filter((each) => each !== sequence);
  const moved = { ...sequence, order: orderAt(others, step.place) };
  return {
    content: { ...content, sequences: withInserted(others, moved) },
    inverse: { ...step, place: placeOf(content.sequences, sequence) },
  };
}

export function deleteSequence(content: ShotContent, step: StepOf<'deleteSequence'>): Outcome {
  const sequence = requireSequence(content, step.sequenceId);
  requireSeen(layersLeavingWith(content, sequence.drawings), step.saw);
  const sequences = content.sequences.filter((each) => each !== sequence);
  const drawings = sequence.drawings.map(drawingReturner(drawingsIn(sequences).map(celOf)));
  return {
    content: { ...content, sequences },
    inverse: {
      type: 'addSequence',
      place: placeOf(content.sequences, sequence),
      sequence: { ...sequence, drawings },
    },
  };
}
