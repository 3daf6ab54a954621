import {
  drawingSchema,
  drawingSettingsSchema,
  findDrawing,
  findSequence,
  holdFramesSchema,
  idSchema,
  newDrawing,
  picturesSeenIn,
  type Drawing,
  type DrawingLocation,
  type DrawingNode,
  type Op,
  type ShotContent,
} from '@pegbar/model';
import type { z } from 'zod';
import { placeAt, placing, type RecordKind } from './record-kind.ts';

const inputSchema = drawingSettingsSchema.extend({ holdFrames: holdFramesSchema }).partial().extend(placing);
const patchSchema = inputSchema.extend({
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

  create: (content, sequenceId, id, { position, ...fields }) => ({
    type: 'addDrawing',
    sequenceId,
    place: placeAt(drawingsOf(content, sequenceId), position),
    drawing: newDrawing({ ...fields, id }),
  }),

  update(content, { sequence, drawing }, patch) {
    const { position, sequenceId = sequence.id, holdFrames, revision: _revision, ...set } = patch;
    const drawingId = drawing.id;
    const ops: Op[] = [{ type: 'updateDrawing', drawingId, set }];
    if (holdFrames !== undefined) ops.push({ type: 'setHold', drawingId, holdFrames });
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
