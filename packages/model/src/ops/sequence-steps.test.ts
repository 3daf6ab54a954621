import { expect, test } from 'vitest';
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

const abc = shot(sequence('A'), sequence('B'), sequence('C'));

test('a sequence is added at the bottom, or after the one named', () => {
  const add = (after: string | null): Op => ({
    type: 'addSequence',
    place: { after },
    sequence: sequence('New'),
  });
  expect(names(applied(abc, add(null)).sequences)).toEqual(['New', 'A', 'B', 'C']);
  expect(names(applied(abc, add(id('B'))).sequences)).toEqual(['A', 'B', 'New', 'C']);
});

test('a new sequence keeps its drawings in the order of their list', () => {
  const { sequences } = shot(sequence('A', [drawing('3'), drawing('1'), drawing('2')]));
  expect(names(sequences[0]!.drawings)).toEqual(['3', '1', '2']);
});

test('a new sequence may not repeat an id or an order key', () => {
  const add = (added: ReturnType<typeof sequence>) =>
    refusalOf(abc, { type: 'addSequence', place: { after: null }, sequence: added });
  const sameKey = [drawing('1'), drawing('2')].map((each) => ({ ...each, order: 'a0' }));
  expect(add(sequence('B'))).toBe('invalid: That id is already in use.');
  expect(add(sequence('New', [drawing('1'), drawing('1')]))).toBe('invalid: That id is already in use.');
  expect(add(sequence('New', sameKey))).toBe('invalid: Two drawings have the same order key.');
});

test('an update sets only the fields that it names, and shares the other sequences', () => {
  const { sequences } = applied(abc, {
    type: 'updateSequence',
    sequenceId: id('B'),
    set: { loop: true, name: undefined },
  });
  expect(sequences[1]).toEqual({ ...abc.sequences[1], loop: true });
  expect(sequences[0]).toBe(abc.sequences[0]);
});

test('a sequence moves after another, but not after itself', () => {
  const move = (after: string): Op => ({
    type: 'moveSequence',
    sequenceId: id('A'),
    place: { after: id(after) },
  });
  expect(names(applied(abc, move('B')).sequences)).toEqual(['B', 'A', 'C']);
  expect(refusalOf(abc, move('A'))).toBe('invalid: A sequence cannot follow itself.');
});

test('a sequence is deleted only by someone who saw all its pictures', () => {
  const painted = shot(
    sequence('A', [drawing('1', [layer('ink', picture(2)), layer('empty')])]),
    sequence('B'),
  );
  const remove = (revision: number): Op => ({
    type: 'deleteSequence',
    sequenceId: id('A'),
    saw: { [id('ink')]: picture(revision) },
  });
  expect(names(applied(painted, remove(2)).sequences)).toEqual(['B']);
  expect(refusalOf(painted, remove(1))).toMatch(/^repainted/);
});

test('an op on a sequence that is gone is refused as missing', () => {
  expect(refusalOf(abc, { type: 'deleteSequence', sequenceId: id('gone'), saw: {} })).toMatch(/^missing/);
});
