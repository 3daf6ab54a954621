import {
  findSequence,
  layersIn,
  motionOf,
  motionSchema,
  newSequence,
  picturesSeenIn,
  sequenceSchema,
  sequenceSettingsSchema,
  stepsToKeys,
  withMotion,
  type Op,
  type Sequence,
  type SequenceNode,
} from '@pegbar/model';
import type { z } from 'zod';
import { placeAt, placing, type RecordKind } from './record-kind.ts';

const inputSchema = sequenceSettingsSchema.extend(motionSchema.shape).partial().extend(placing);
type Input = z.infer<typeof inputSchema>;

function recordOf(shotId: string, node: SequenceNode, position: number): Sequence {
  const { drawings: _drawings, order: _order, ...fields } = node;
  return { ...fields, ...motionOf(node), shotId, position };
}

export const SEQUENCES: RecordKind<SequenceNode, Input, Input> = {
  noun: 'sequence',
  parent: 'shot',
  listOrder: 'the bottom one first',
  recordSchema: sequenceSchema,
  inputSchema,
  patchSchema: inputSchema,

  find: findSequence,
  show: ({ id, content }, sequence) => recordOf(id, sequence, content.sequences.indexOf(sequence)),
  list: ({ id, content }) => content.sequences.map((sequence, position) => recordOf(id, sequence, position)),

  create: (
    { sequences },
    _shotId,
    id,
    { position, name = `Sequence ${sequences.length + 1}`, ...fields },
  ) => ({
    type: 'addSequence',
    place: placeAt(sequences, position),
    sequence: withMotion(newSequence({ ...fields, id, name }), {}),
  }),

  update({ sequences }, sequence, { position, revision: _revision, keys, parallax, pivot, ...set }) {
    const sequenceId = sequence.id;
    const others = sequences.filter((each) => each !== sequence);
    const updates: Op[] = [
      { type: 'updateSequence', sequenceId, set },
      { type: 'updateMotion', sequenceId, set: { parallax, pivot } },
      ...(keys ? stepsToKeys(motionOf(sequence).keys, keys, sequenceId) : []),
    ];
    if (position === undefined) return updates;
    const place = { ...placeAt(others, position), order: sequence.order };
    return [...updates, { type: 'moveSequence', sequenceId, place }];
  },

  remove: (sequence) => ({
    type: 'deleteSequence',
    sequenceId: sequence.id,
    saw: picturesSeenIn(layersIn([sequence])),
  }),
};
