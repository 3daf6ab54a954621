import { expect, test } from 'vitest';
import { formatBitmapKey, IDENTITY, NO_PICTURE } from '../picture.ts';
import {
  applied,
  at,
  id,
  layer,
  layerIn,
  outline,
  picture,
  refusalOf,
  shotOfLayers,
} from '../testing/examples.ts';
import type { Op } from './op.ts';

const start = shotOfLayers(
  layer('back', picture(1)),
  layer('mask', { maskOf: id('back') }),
  layer('bird', { kind: 'group' }),
  layer('wing', { kind: 'group', parentGroupId: id('bird') }),
  layer('tip', { parentGroupId: id('wing'), ...picture(2) }),
  layer('top'),
);
const idOrNull = (name: string | null) => (name === null ? null : id(name));

const add = (group: string | null, after: string | null): Op => ({
  type: 'addLayer',
  drawingId: id('drawing'),
  place: { after: idOrNull(after) },
  layer: layer('new', { parentGroupId: idOrNull(group) }),
});
const move = (name: string, group: string | null, after: string | null): Op => ({
  type: 'moveLayer',
  ...at(name),
  parentGroupId: idOrNull(group),
  place: { after: idOrNull(after) },
});
const mask = (name: string, target: string | null): Op => ({
  type: 'updateLayer',
  ...at(name),
  set: { maskOf: idOrNull(target) },
});

test('a layer is added to a group, and only to a group', () => {
  expect(outline(applied(start, add('bird', null)))).toBe('back, mask, bird(new, wing(tip)), top');
  expect(refusalOf(start, add('top', null))).toMatch(/^invalid/);
});

test('nothing comes between a layer and its mask', () => {
  expect(outline(applied(start, add(null, 'back')))).toBe('back, mask, new, bird(wing(tip)), top');
  expect(outline(applied(start, move('top', null, 'back')))).toBe('back, mask, top, bird(wing(tip))');
});

test('an update sets only the fields that it names', () => {
  const content = applied(start, {
    type: 'updateLayer',
    ...at('back'),
    set: { opacity: 0, blendMode: 'multiply' },
  });
  expect(layerIn(content, 'back')).toEqual({ ...layerIn(start, 'back'), opacity: 0, blendMode: 'multiply' });
});

test('a mask lies directly above its layer or group, and is neither a group nor masked', () => {
  expect(layerIn(applied(start, mask('top', 'bird')), 'top')?.maskOf).toBe(id('bird'));
  expect(layerIn(applied(start, mask('mask', null)), 'mask')?.maskOf).toBeNull();
  expect(refusalOf(start, mask('top', 'back'))).toMatch(/must lie directly above/);
  expect(refusalOf(start, mask('bird', 'mask'))).toBe('invalid: A group cannot be a mask.');
  expect(refusalOf(applied(start, add(null, 'mask')), mask('new', 'mask'))).toBe(
    'invalid: A mask cannot be masked.',
  );
});

test('a layer moves with its mask, and a group with its contents', () => {
  expect(outline(applied(start, move('back', 'wing', 'tip')))).toBe('bird(wing(tip, back, mask)), top');
  expect(outline(applied(start, move('wing', null, 'top')))).toBe('back, mask, bird(), top, wing(tip)');
});

test('a mask does not move alone, a layer does not follow itself, and a group does not go inside itself', () => {
  expect(refusalOf(start, move('mask', null, 'top'))).toBe(
    'invalid: A mask moves with the layer that it masks.',
  );
  expect(refusalOf(start, move('back', null, 'mask'))).toBe('invalid: A layer cannot follow itself.');
  expect(refusalOf(start, move('bird', 'bird', null))).toMatch(/outside itself/);
  expect(refusalOf(start, move('bird', 'wing', null))).toMatch(/outside itself/);
});

test('deleting takes a mask or a group’s contents along, if their pictures were seen', () => {
  const remove = (name: string, saw = {}): Op => ({ type: 'deleteLayer', ...at(name), saw });
  expect(outline(applied(start, remove('back', { [id('back')]: picture(1) })))).toBe('bird(wing(tip)), top');
  expect(outline(applied(start, remove('bird', { [id('tip')]: picture(2) })))).toBe('back, mask, top');
  expect(outline(applied(start, remove('mask')))).toBe('back, bird(wing(tip)), top');
  expect(refusalOf(start, remove('bird'))).toMatch(/^repainted/);
});

test('a picture replaces only the one that its author saw', () => {
  const paint = (saw = picture(1)): Op => ({
    type: 'setBitmap',
    ...at('back'),
    saw,
    picture: picture(3, 40),
  });
  expect(layerIn(applied(start, paint()), 'back')).toMatchObject(picture(3, 40));
  expect(refusalOf(start, paint(NO_PICTURE))).toMatch(/^repainted/);
  expect(refusalOf(start, paint(picture(1, 5)))).toMatch(/^repainted/);
});

test('a group takes no picture, and no layer takes another film’s', () => {
  const bitmapKey = formatBitmapKey({ filmId: id('other film'), layerId: id('top'), revision: 1 });
  const paint = (name: string, next = picture(3)): Op => ({
    type: 'setBitmap',
    ...at(name),
    saw: NO_PICTURE,
    picture: next,
  });
  expect(refusalOf(start, paint('bird'))).toBe('invalid: A group has no pixels of its own.');
  expect(refusalOf(start, paint('top', { bitmapKey, transform: IDENTITY }))).toMatch(
    /only show files of its own film/,
  );
});
