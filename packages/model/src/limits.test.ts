import { expect, test } from 'vitest';
import { opSchema, type Op } from './ops/op.ts';
import { shotSchema } from './records/shot.ts';
import {
  applied,
  at,
  drawing,
  id,
  layer,
  refusalOf,
  sequence,
  shot,
  shotOfLayers,
} from './testing/examples.ts';

const many = <T>(count: number, make: (name: string) => T) =>
  Array.from({ length: count }, (_, i) => make(`${i}`));
const place = { after: null };

test('a shot takes its 64th sequence and refuses the 65th', () => {
  const full = shot(...many(64, sequence));
  expect(refusalOf(full, { type: 'addSequence', place, sequence: sequence('more') })).toBe(
    'limit: A shot holds at most 64 sequences.',
  );
});

test('a shot takes its 10,000th drawing and refuses the next, in whichever sequence', () => {
  const add = (name: string): Op => ({
    type: 'addDrawing',
    sequenceId: id('B'),
    place,
    drawing: drawing(name),
  });
  const full = applied(shot(sequence('A', many(9_999, drawing)), sequence('B')), add('last'));
  const refusal = 'limit: A shot holds at most 10000 drawings.';
  expect(refusalOf(full, add('more'))).toBe(refusal);
  expect(refusalOf(full, { type: 'addSequence', place, sequence: sequence('C', [drawing('more')]) })).toBe(
    refusal,
  );
  expect(refusalOf(full, { type: 'addSequence', place, sequence: sequence('C') })).toBeUndefined();
});

test('a drawing takes its 256th layer and refuses the next, added or brought along', () => {
  const add = (name: string): Op => ({
    type: 'addLayer',
    drawingId: id('drawing'),
    place,
    layer: layer(name),
  });
  const refusal = 'A drawing holds at most 256 layers.';
  expect(refusalOf(applied(shotOfLayers(...many(255, layer)), add('last')), add('more'))).toBe(
    `limit: ${refusal}`,
  );
  expect(() => shotOfLayers(...many(256, layer))).not.toThrow();
  expect(() => shotOfLayers(...many(257, layer))).toThrow(refusal);
});

test('groups nest 16 deep, with layers in the deepest, and no deeper', () => {
  const groups = many(16, (name) =>
    layer(name, { kind: 'group', parentGroupId: name === '0' ? null : id(`${Number(name) - 1}`) }),
  );
  const content = shotOfLayers(...groups, layer('paint'), layer('group', { kind: 'group' }));
  const move = (name: string, into: string): Op => ({
    type: 'moveLayer',
    ...at(name),
    parentGroupId: id(into),
    place,
  });
  expect(refusalOf(content, move('paint', '15'))).toBeUndefined();
  expect(refusalOf(content, move('group', '14'))).toBeUndefined();
  expect(refusalOf(content, move('group', '15'))).toMatch('Groups nest at most 16 deep.');
  expect(refusalOf(content, move('0', 'group'))).toMatch('Groups nest at most 16 deep.');
});

test('a hold is a whole number of frames from 1 to 240', () => {
  const accepts = (holdFrames: number) =>
    opSchema.safeParse({ type: 'setHold', drawingId: id('drawing'), holdFrames }).success;
  expect([0, 1, 1.5, 240, 241, NaN].filter(accepts)).toEqual([1, 240]);
});

test('opacity runs from 0 to 1, and an update cannot set a field that is not a setting', () => {
  const accepts = (set: object) => opSchema.safeParse({ type: 'updateLayer', ...at('ink'), set }).success;
  expect([-0.01, 0, 1, 1.01].filter((opacity) => accepts({ opacity }))).toEqual([0, 1]);
  expect(accepts({ kind: 'group' })).toBe(false);
});

test('a shot is 1 to 4,096 pixels a side', () => {
  const { width, height } = shotSchema.shape;
  for (const side of [width, height])
    expect([0, 1, 4_096, 4_097].filter((px) => side.safeParse(px).success)).toEqual([1, 4_096]);
});

test('up to 5,000 steps go together, and they do not nest', () => {
  const step = { type: 'setHold', drawingId: id('drawing'), holdFrames: 1 };
  const accepts = (steps: object[]) => opSchema.safeParse({ type: 'together', steps }).success;
  expect([5_000, 5_001].filter((count) => accepts(many(count, () => step)))).toEqual([5_000]);
  expect(accepts([{ type: 'together', steps: [step] }])).toBe(false);
});
