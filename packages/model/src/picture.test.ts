import { expect, test } from 'vitest';
import { bitmapRevisionOf, nextBitmapKey, NO_PICTURE, parseBitmapKey, type Picture } from './picture.ts';
import { id, picture } from './testing/examples.ts';

const [filmId, layerId] = [id('film'), id('layer')];

test('a bitmap key is read only in its one spelling', () => {
  const folder = `films/${filmId}/layers/${layerId}`;
  expect(parseBitmapKey(`${folder}/7.png`)).toEqual({ filmId, layerId, revision: 7 });
  const others = [
    `${folder}/07.png`,
    `${folder}/-1.png`,
    `${folder}/7.jpg`,
    `/${folder}/7.png`,
    `${folder}/../7.png`,
  ];
  expect(others.filter((key) => parseBitmapKey(key))).toEqual([]);
});

test('the next revision is 1 to 2^24 ahead, and wraps before it is too long for a key', () => {
  const next = (previous: Picture, random: number) =>
    parseBitmapKey(nextBitmapKey(filmId, layerId, previous, random))?.revision;
  expect(bitmapRevisionOf(NO_PICTURE)).toBe(0);
  expect(next(picture(10), 0)).toBe(11);
  expect(next(picture(10), 1 - Number.EPSILON)).toBe(10 + 2 ** 24);
  expect(next(picture(1e15 - 1), 0.5)).toBe(2 ** 23);
});
