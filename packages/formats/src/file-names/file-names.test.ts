import { expect, test } from 'vitest';
import { byNaturalOrder, safeFileName, uniqueNamer } from './index.ts';

test.each([
  ['Bird 2', 'Bird 2'],
  ['背景 🎬', '背景 🎬'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\shots\\a', 'C__shots_a'],
  ['-i evil', 'i evil'],
  ['100%04d', '100_04d'],
  ['NUL', '_NUL'],
  ['com1.take', '_com1.take'],
  ['a\u202egnp.exe', 'a_gnp.exe'],
  ['The end. ', 'The end'],
  ['..', 'Untitled'],
])('the name %j makes the file %j', (typed, name) => {
  expect(safeFileName(typed)).toBe(name);
});

test('a long name is cut between characters, with room for an ending', () => {
  expect(safeFileName('🎬'.repeat(80))).toBe('🎬'.repeat(40));
});

test('names that a disk would take for one are told apart', () => {
  const names = ['Bird', 'bird', 'Bird 2', 'a/b', 'a:b', '\u00e9', 'e\u0301'].map(uniqueNamer());
  expect(names).toEqual(['Bird', 'bird 2', 'Bird 2 2', 'a_b', 'a_b 2', '\u00e9', '\u00e9 2']);
});

test('2 comes before 10', () => {
  expect(['f10', 'F2', 'f001', 'f2a'].sort(byNaturalOrder)).toEqual(['f001', 'F2', 'f2a', 'f10']);
});
