import { zipSync } from 'fflate';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { folderWith } from '../testing/folder-with.ts';
import { readPalette } from './index.ts';

const TEST_FILES = process.env.PEGBAR_TEST_FILES;

const read = async (content: string | Uint8Array) =>
  readPalette(join(await folderWith({ swatches: content }), 'swatches'));
const listed = async (content: string | Uint8Array) =>
  (await read(content)).swatches.map(({ hex, alpha, name }) =>
    [hex, alpha < 1 && alpha.toFixed(1), name].filter(Boolean).join(' '),
  );

const words = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer).swap16();
const wide = (text: string) => Buffer.from(`${text}\0`, 'utf16le').swap16();

function aseColor(name: string, model: string, values: number[]): Buffer {
  const floats = Buffer.from(Float32Array.from(values).buffer).swap32();
  const body = Buffer.concat([words(name.length + 1), wide(name), Buffer.from(model), floats, words(2)]);
  return Buffer.concat([words(1, 0, body.length), body]);
}

const GPL = 'GIMP Palette\nName: Sky\nColumns: 2\n# Day\n 58 123 213\tnoon sky\n0 0 0 Untitled\n';

test.each([
  ['as it is', GPL],
  ['with a byte order mark and blank lines', `\ufeff\n${GPL.replaceAll('\n', ' \r\n\r\n')}`],
  ['with old Mac line ends, in lower case', GPL.replaceAll('\n', '\r').toLowerCase()],
  ['in UTF-16', Buffer.from(`\ufeff${GPL}`, 'utf16le')],
])('a GIMP palette reads the same %s', async (_, content) => {
  expect(await listed(content)).toEqual(['#3A7BD5 noon sky', '#000000']);
});

test.each([
  ['GIMP Palette\nChannels: RGBA\n255 0 0 128 Glass', ['#FF0000 0.5 Glass']],
  ['3a7bd5\n#ABC\n# A remark\n0x102030', ['#3A7BD5', '#AABBCC', '#102030']],
  ['#3a7bd5, #ff000080', ['#3A7BD5', '#FF0000 0.5']],
  ['3a7bd5 Flower bed', ['#3A7BD5 Flower bed']],
  ['; Paint.NET\n80FF0000\nFF3A7BD5', ['#FF0000 0.5', '#3A7BD5']],
])('the text %j is read', async (text, colors) => {
  expect(await listed(text)).toEqual(colors);
});

test('an ASE gives its colours of every model, tells of CMYK, and is refused if it is cut short', async () => {
  const ase = Buffer.concat([
    Buffer.from('ASEF'),
    words(1, 0, 0, 4),
    aseColor('Red', 'RGB ', [1, 0, 0]),
    aseColor('Ink', 'CMYK', [1, 0, 0, 0.5]),
    aseColor('Lab', 'LAB ', [0.5429, 80.8, 69.89]),
    aseColor('Grey', 'Gray', [0.2]),
  ]);
  expect(await listed(ase)).toEqual(['#FF0000 Red', '#008080 Ink', '#FF0000 Lab', '#333333 Grey']);
  expect((await read(ase)).losses).toMatchObject([{ message: expect.stringContaining('CMYK') }]);
  await expect(read(ase.subarray(0, -28))).rejects.toThrow('“swatches” is damaged or cut short.');
});

test('an ACO gives the names of its second list, and tells of a colour that it cannot give', async () => {
  const colors = [
    words(0, 0xffff, 0, 0, 0),
    words(1, 0x5555, 0xffff, 0xffff, 0),
    words(8, 10_000, 0, 0, 0),
    words(3, 0, 0, 0, 0),
  ];
  const names = ['Red', 'Green', 'Black', 'Pantone'];
  const first = Buffer.concat([words(1, 4), ...colors]);
  const both = Buffer.concat([
    first,
    words(2, 4),
    ...names.flatMap((name, i) => [colors[i]!, words(0, name.length + 1), wide(name)]),
  ]);
  expect(await listed(first)).toEqual(['#FF0000', '#00FF00', '#000000']);
  expect(await listed(both)).toEqual(['#FF0000 Red', '#00FF00 Green', '#000000 Black']);
  expect((await read(both)).losses).toMatchObject([{ where: 'Pantone' }]);
  await expect(read(both.subarray(0, -3))).rejects.toThrow('damaged or cut short');
});

test('Procreate’s swatches skip their empty slots', async () => {
  const swatches = [null, { hue: 0.5, saturation: 1, brightness: 1, alpha: 0.5 }];
  expect(await listed(zipSync({ 'Swatches.json': Buffer.from(JSON.stringify({ swatches })) }))).toEqual([
    '#00FFFF 0.5',
  ]);
});

test.each([
  [
    'GIMP Palette\n\n0 0 256 Blue',
    'Line 3 of “swatches”, “0 0 256 Blue”, is not three numbers from 0 to 255.',
  ],
  ['3a7bd5\n3a7bd', 'Line 2 of “swatches”, “3a7bd”, is not a colour such as #3A7BD5.'],
  ['255 128 100', 'is not a colour'],
  ['', 'has no colours'],
  ['\x89PNG\0\0', 'is not a GPL, ASE, ACO or Procreate palette'],
  ['000000\n'.repeat(1_001), 'at most 1000 colours, and “swatches” has 1001.'],
])('bad palette %# is refused with its cause', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test.skipIf(!TEST_FILES).each([
  ['Ascend.swatches', 24, '#32327C'],
  ['MyPaint_Default.gpl', 77, '#000000'],
  ['Paint_NET.txt', 27, '#000000'],
  ['Retro_Vintage.swatches', 30, '#FED295'],
  ['Tango_Palette.gpl', 27, '#FCE94F'],
  ['Zeldman-v1.aco', 6, '#553300'],
  ['arne-v20-16.aco', 16, '#000000'],
  ['davis-colors-concrete-pigments.aco', 59, '#685C47'],
  ['from-photoshop.ase', 341, '#FFCCCC'],
  ['mypalette.swatches', 2, '#AC9046'],
  ['palette_complex.ase', 21, '#000000'],
  ['pear36-sep-rn.gpl', 36, '#5E315B'],
  ['pear36.hex', 36, '#5E315B'],
  ['wisteric-17.ase', 17, '#C9DAB8'],
])('%s, from PEGBAR_TEST_FILES, has %d colours', async (name, count, first) => {
  const { swatches } = await readPalette(join(TEST_FILES!, 'palettes', name));
  expect([swatches.length, swatches[0]!.hex]).toEqual([count, first]);
});
