import { expect, test } from 'vitest';
import { emailSchema, idSchema, nameSchema, nameWithSuffix } from './fields.ts';

const problemWith = (name: string) => nameSchema.safeParse(name).error?.issues[0]?.message;

test.each(['a', '絵', 'ظ', '🎬'])('a name has 1 to 80 characters such as %s', (character) => {
  expect(problemWith(character)).toBeUndefined();
  expect(problemWith(character.repeat(80))).toBeUndefined();
  expect(problemWith(character.repeat(81))).toBe('Use 1 to 80 characters.');
});

test('a name is trimmed, and otherwise stays as it was typed', () => {
  expect(nameSchema.parse('  <b>"Pilot"</b> 👩‍🎨 ')).toBe('<b>"Pilot"</b> 👩‍🎨');
  expect(problemWith('   ')).toBe('Use 1 to 80 characters.');
});

test.each(['two\nlines', 'nul\0', 'half \ud83c'])('the name %j is refused', (name) => {
  expect(problemWith(name)).toBe('Use one line of text, without control characters.');
});

test('a suffix shortens a long name by whole characters', () => {
  expect(nameWithSuffix('A', 'copy')).toBe('A copy');
  expect(nameWithSuffix('🎬'.repeat(80), 'copy')).toBe(`${'🎬'.repeat(75)} copy`);
});

test('an address is trimmed and put in lower case', () => {
  expect(emailSchema.parse(' Ada@Example.COM ')).toBe('ada@example.com');
  expect(
    ['ada', 'ada@', 'a b@example.com', 'ada@example.com\nBcc: x'].filter(
      (text) => emailSchema.safeParse(text).success,
    ),
  ).toEqual([]);
});

test('an id is a UUID in lower case, and nothing more', () => {
  const id = '0b9f6a52-7c1d-4e3a-9f10-5d2c8e7b6a41';
  expect(
    [id, id.toUpperCase(), `${id}\n`, `../${id}`].filter((text) => idSchema.safeParse(text).success),
  ).toEqual([id]);
});
