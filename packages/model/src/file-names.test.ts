import { expect, test } from 'vitest';
import { safeFileName } from './file-names.ts';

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
