import {
  drawingSchema,
  drawingSettingsSchema,
  findDrawing,
  findSequence,
  holdFramesSchema,
  idSchema,
  isLinked,
  newDrawing,
  picturesSeenIn,
  repeatOf,
  unlinkStep,
  type Drawing,
  type DrawingLocation,
  type DrawingNode,
  type Op,
  type ShotContent,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fieldProblem } from '../../../platform/http/problem.ts';
import { placeAt, placing, type RecordKind } from './record-kind.ts';

const fieldsSchema = drawingSettingsSchema.extend({ holdFrames: holdFramesSchema }).partial().extend(placing);
const inputSchema = fieldsSchema.extend({
  repeatOf: idSchema
    .optional()
    .describe('Links it with this drawing of the same shot, whose layers it then shares.'),
});
const patchSchema = fieldsSchema.extend({
  unlink: z.literal(true).optional().describe('Gives a linked drawing layers of its own.'),
  sequenceId: idSchema.optional().describe('Moves it to another sequence of the same shot.'),
});

function recordOf(sequenceId: string, node: DrawingNode, position: number): Drawing {
  const { layers: _layers, order: _order, ...fields } = node;
  return { ...fields, sequenceId, position };
}

const drawingsOf = (content: ShotContent, sequenceId: string) =>
  findSequence(content, sequenceId)?.drawings ?? [];

export const DRAWINGS: RecordKind<
  DrawingLocation,
  z.infer<typeof inputSchema>,
  z.infer<typeof patchSchema>
> = {
  noun: 'drawing',
  parent: 'sequence',
  listOrder: 'in the order that they play',
  recordSchema: drawingSchema,
  inputSchema,
  patchSchema,

  find: findDrawing,
  show: (_shot, { sequence, drawing }) => recordOf(sequence.id, drawing, sequence.drawings.indexOf(drawing)),
  list: ({ content }, sequenceId) =>
    drawingsOf(content, sequenceId).map((drawing, position) => recordOf(sequenceId, drawing, position)),

  create(content, sequenceId, id, { position, repeatOf: sourceId, ...fields }) {
    const source = sourceId === undefined ? undefined : findDrawing(content, sourceId)?.drawing;
    if (sourceId && !source) throw fieldProblem(422, 'repeatOf', 'That drawing is not in the shot.');
    return {
      type: 'addDrawing',
      sequenceId,
      place: placeAt(drawingsOf(content, sequenceId), position),
      drawing: source ? repeatOf(source, { ...fields, id }) : newDrawing({ ...fields, id }),
    };
  },

  update(content, { sequence, drawing }, patch) {
    const { position, sequenceId = sequence.id, holdFrames, unlink, revision: _revision, ...set } = patch;
    const drawingId = drawing.id;
    const ops: Op[] = [{ type: 'updateDrawing', drawingId, set }];
    if (holdFrames !== undefined) ops.push({ type: 'setHold', drawingId, holdFrames });
    if (unlink && isLinked(content.sequences, drawing)) ops.push(unlinkStep(drawing, randomUUID));
    if (position !== undefined || sequenceId !== sequence.id) {
      const others = drawingsOf(content, sequenceId).filter((each) => each !== drawing);
      const place = { ...placeAt(others, position), order: drawing.order };
      ops.push({ type: 'moveDrawing', drawingId, sequenceId, place });
    }
    return ops;
  },

  remove: ({ drawing }) => ({
    type: 'deleteDrawing',
    drawingId: drawing.id,
    saw: picturesSeenIn(drawing.layers),
  }),
};
