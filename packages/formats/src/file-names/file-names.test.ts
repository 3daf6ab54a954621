import { expect, test } from 'vitest';
import { byNaturalOrder, uniqueNamer } from './index.ts';

test('names that a disk would take for one are told apart', () => {
  const names = ['Bird', 'bird', 'Bird 2', 'a/b', 'a:b', '\u00e9', 'e\u0301'].map(uniqueNamer());
  expect(names).toEqual(['Bird', 'bird 2', 'Bird 2 2', 'a_b', 'a_b 2', '\u00e9', '\u00e9 2']);
});

test('2 comes before 10', () => {
  expect(['f10', 'F2', 'f001', 'f2a'].sort(byNaturalOrder)).toEqual(['f001', 'F2', 'f2a', 'f10']);
});
