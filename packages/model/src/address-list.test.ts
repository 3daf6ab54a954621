import { expect, test } from 'vitest';
import { readAddressList } from './address-list.ts';

const BOTH = ['ada@example.com', 'bo@studio.test'];

test.each([
  ['commas', 'ada@example.com,bo@studio.test'],
  ['semicolons, with one at the end', 'ada@example.com; bo@studio.test;'],
  ['spaces, capitals and a repeat', ' Ada@Example.com  bo@studio.test ADA@example.com'],
  ['lines from Windows', '\uFEFFada@example.com\r\n\r\nbo@studio.test\r\n'],
  ['rows of a spreadsheet', 'Ada\tRiver\tada@example.com\tKey\nBo\t\tbo@studio.test\tColour'],
  ['quoted cells', '"River, Ada","ada@example.com"\n="Bo";="bo@studio.test"'],
  ['a To line', 'To: Ada River <ada@example.com>, "Lake, Bo (colour)" <bo@studio.test>'],
  ["Outlook's To line", "River, Ada <ada@example.com<mailto:ada@example.com>>; 'bo@studio.test'"],
  ['a name that looks like an address', '"old@example.com" <ada@example.com>, Bö Ö<bo@studio.test>'],
  ['links', 'MAILTO:ada%40example.com?subject=Hi&cc=x@y.org, [Bo](mailto:bo@studio.test)'],
  ['one link for both', 'mailto:ada@example.com,bo@studio.test'],
  ['a list in a chat', '- **ada@example.com**\n2. `bo@studio.test`'],
  ['a sentence', 'Please add ada@example.com and “bo@studio.test”.'],
  ['invisible marks', '\u202Aada@example.com\u202C\u00A0bo@\u200Bstudio.test'],
  ['a Japanese keyboard', 'ａｄａ＠example.com、bo@studio.test。'],
])('reads %s', (_form, text) => {
  expect(readAddressList(text)).toEqual({ addresses: BOTH, mistyped: [], skipped: [] });
});

test('keeps the rarer characters of an address', () => {
  expect(readAddressList('o’neil+film@mail.example.co.uk, _a-b@xn--bcher-kva.example').addresses).toEqual([
    "o'neil+film@mail.example.co.uk",
    '_a-b@xn--bcher-kva.example',
  ]);
});

test.each([
  'josé.ada@example.com',
  'ada@example',
  'ada@@example.com',
  'ada.example.com',
  'a@x.org/b@y.org',
  '@ada',
])('never makes an address of a part of %s', (word) => {
  expect(readAddressList(`${word}, bo@studio.test`)).toEqual({
    addresses: ['bo@studio.test'],
    mistyped: [word],
    skipped: [],
  });
});

test('names the lines that hold no address', () => {
  expect(readAddressList('Name\tEmail\nAda\tada@example.com\nBo\t\n\t\n---').skipped).toEqual([
    'Name\tEmail',
    'Bo',
  ]);
});

test.each(['"', 'a.', '-', 'mailto:', '@', '"a" '])('gets through a long run of %s', (piece) => {
  expect(readAddressList(`${piece.repeat(100_000)}\nada@example.com`).addresses).toEqual(['ada@example.com']);
});
