import { expect, test } from 'vitest';
import type { ShotContent } from '../content.ts';
import { placeAfter } from '../order.ts';
import {
  applied,
  drawing,
  id,
  layer,
  names,
  picture,
  refusalOf,
  sequence,
  shot,
} from '../testing/examples.ts';
import type { Op } from './op.ts';

const start = shot(
  sequence('A', [drawing('1'), drawing('2', [layer('ink', picture(1))]), drawing('3')]),
  sequence('B'),
);
const rows = ({ sequences }: ShotContent) => sequences.map(({ drawings }) => names(drawings).join(' '));

test('a drawing is added after the one named', () => {
  const add: Op = {
    type: 'addDrawing',
    sequenceId: id('A'),
    place: { after: id('1') },
    drawing: drawing('new'),
  };
  expect(rows(applied(start, add))).toEqual(['1 new 2 3', '']);
});

test('a drawing whose neighbour is gone keeps the place that it had on the device', () => {
  const place = placeAfter(start.sequences[0]!.drawings, id('1'));
  const content = applied(
    start,
    { type: 'deleteDrawing', drawingId: id('1'), saw: {} },
    { type: 'addDrawing', sequenceId: id('A'), place, drawing: drawing('new') },
  );
  expect(rows(content)).toEqual(['new 2 3', '']);
});

test('a new drawing is refused if its layers make no tree', () => {
  const stray = drawing('new', [layer('lost', { parentGroupId: id('elsewhere') })]);
  expect(
    refusalOf(start, { type: 'addDrawing', sequenceId: id('B'), place: { after: null }, drawing: stray }),
  ).toMatch(/^invalid: A layer must lie in a group/);
});

test('holding and hiding change one drawing, and share its layers', () => {
  const content = applied(
    start,
    { type: 'setHold', drawingId: id('2'), holdFrames: 12 },
    { type: 'updateDrawing', drawingId: id('2'), set: { hidden: true } },
  );
  const { drawings } = content.sequences[0]!;
  expect(drawings.map(({ holdFrames, hidden }) => [holdFrames, hidden])).toEqual([
    [1, false],
    [12, true],
    [1, false],
  ]);
  expect(drawings[1]!.layers).toBe(start.sequences[0]!.drawings[1]!.layers);
});

test('a drawing moves within its sequence or to another, but not after itself', () => {
  const move = (to: string, after: string | null): Op => ({
    type: 'moveDrawing',
    drawingId: id('1'),
    sequenceId: id(to),
    place: { after },
  });
  expect(rows(applied(start, move('A', id('3'))))).toEqual(['2 3 1', '']);
  expect(rows(applied(start, move('B', null)))).toEqual(['2 3', '1']);
  expect(refusalOf(start, move('A', id('1')))).toBe('invalid: A drawing cannot follow itself.');
  expect(refusalOf(start, move('gone', null))).toMatch(/^missing/);
});

test('a drawing is not deleted if its picture was painted or moved unseen', () => {
  const remove = (saw = {}): Op => ({ type: 'deleteDrawing', drawingId: id('2'), saw });
  expect(rows(applied(start, remove({ [id('ink')]: picture(1) })))).toEqual(['1 3', '']);
  expect(refusalOf(start, remove())).toMatch(/^repainted/);
  expect(refusalOf(start, remove({ [id('ink')]: picture(1, 40) }))).toMatch(/^repainted/);
});
