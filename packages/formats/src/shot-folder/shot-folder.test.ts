import { brokenInvariants, layersIn, soundKey } from '@pegbar/model';
import { Random, randomContent } from '@pegbar/model/testing';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openFolder, openZip, writeZip, type OutputFile } from '../archive/index.ts';
import { FormatError, type ShotDocument } from '../shot-document.ts';
import { folderWith } from '../testing/folder-with.ts';
import { documentOf, essenceOf, markedPng } from '../testing/stored-shots.ts';
import { pegbarFiles, readShotFolder } from './index.ts';

const PNG = markedPng('bird');
const LINE = { name: 'Line', file: 'bird/1.png', opacity: 0.5, blendMode: 'multiply' };
const shotOf = (...layers: object[]) => ({
  sequences: [{ name: 'Bird', drawings: [{ holdFrames: 2, layers }] }],
});

async function read(json: object | string | Buffer, png = PNG) {
  const text = typeof json === 'string' || json instanceof Buffer ? json : JSON.stringify(json);
  return readShotFolder(
    await openFolder(await folderWith({ 'shot.json': text, 'bird/1.png': png })),
    'Folder',
  );
}

async function throughZip(files: readonly OutputFile[]) {
  const path = join(await folderWith(), 'a.pegbar');
  await writeZip(path, files);
  return readShotFolder(await openZip(path), 'File');
}

function randomShot(seed: number): ShotDocument {
  const random = new Random(seed);
  const content = randomContent(random, 40);
  const sequences = content.sequences.map((each) => ({ ...each, guide: random.chance(0.3) }));
  const cutFrames = random.pick([null, 17]);
  return documentOf(
    { ...content, sequences, cutFrames },
    { name: `Seed ${seed}`, width: random.integer(1, 4096) },
  );
}

test('a random shot comes back from a .pegbar with nothing lost', async () => {
  const shots = Array.from({ length: 20 }, (_, seed) => randomShot(seed));
  for (const shot of shots) {
    const { documents, losses, film } = await throughZip(pegbarFiles([shot]));
    expect([await essenceOf(documents[0]!), losses, film]).toEqual([await essenceOf(shot), [], undefined]);
    expect(brokenInvariants(documents[0]!.content)).toEqual([]);
  }
  // The seeds reach all that is easily lost.
  const all = JSON.stringify(shots);
  for (const part of [
    'maskOf":"',
    'conflictOf":"',
    'parentGroupId":"',
    'mark":"',
    'guide":true',
    'recovered":true',
    'inFrame',
  ]) {
    expect(all).toContain(part);
  }
});

test('a film comes back with its soundtrack and palette, and a shared file is stored once', async () => {
  const { content } = randomShot(3);
  const soundtrack = {
    name: 'Score',
    sound: { key: soundKey(content.filmId, crypto.randomUUID()), samples: 250_000 },
  };
  const shots = ['One', '../Two'].map((name) => documentOf(content, { name, soundtrack }));
  const film = {
    title: 'Film',
    width: 1280,
    height: 720,
    palette: [{ name: 'Sky', hex: '#3A7BD5', alpha: 0.5 }],
  };
  const files = pegbarFiles(shots, film);
  const keys = new Set(layersIn(content.sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []));
  expect(keys.size).toBeGreaterThan(0);
  expect(files.filter(({ path }) => path.endsWith('.png'))).toHaveLength(keys.size);

  const back = await throughZip(files);
  expect(back.film).toEqual(film);
  expect(await Promise.all(back.documents.map(essenceOf))).toEqual(await Promise.all(shots.map(essenceOf)));
  const [first, second] = back.documents.map((each) =>
    layersIn(each.content.sequences).map((l) => l.bitmapKey),
  );
  expect(second).toEqual(first);
});

test('what a shot.json leaves out takes its default, what is unknown is ignored, and a PNG is not touched', async () => {
  const { documents, losses } = await read({
    ...shotOf({ ...LINE, glow: 3 }, { name: null, opacity: null }),
    seed: 1,
  });
  const [shot] = documents;
  expect([shot, losses]).toMatchObject([{ name: 'Folder', width: 1280, height: 720, fps: 24 }, []]);
  const layers = layersIn(shot!.content.sequences);
  expect(layers).toMatchObject([
    { name: 'Line', opacity: 0.5, blendMode: 'multiply', visible: true, transform: [1, 0, 0, 1, 0, 0] },
    { name: 'Layer 2', bitmapKey: null },
  ]);
  expect(await shot!.readFile(layers[0]!.bitmapKey!)).toEqual(PNG);
});

test('a shot.json reads the same with a BOM, other line ends, other letter case and blank lines', async () => {
  const text = JSON.stringify(shotOf(LINE), null, 1);
  const upper = text.toUpperCase().replace('"BIRD"', '"Bird"').replace('"LINE"', '"Line"');
  const variants = [
    `\ufeff${text}`,
    text.replaceAll('\n', '\r\n\r\n'),
    upper,
    Buffer.from(`\ufeff${text}`, 'utf16le'),
  ];
  const plain = await essenceOf((await read(text)).documents[0]!);
  for (const variant of variants) expect(await essenceOf((await read(variant)).documents[0]!)).toEqual(plain);
});

test('keys and a camera are read in any order and any case, and take their defaults', async () => {
  const { documents, losses } = await read({
    camera: [
      { frame: 9, X: 2.5, easing: 'Hold' },
      { frame: 1, scale: 2, easing: 'ease-in-out' },
    ],
    sequences: [
      { keys: [{ frame: 3, opacity: 0 }], parallax: 0.5 },
      { keys: [], parallax: 1 },
    ],
  });
  const { camera, sequences } = documents[0]!.content;
  const rest = { x: 0, y: 0, scale: 1, rotation: 0, opacity: 1 };
  expect(camera).toEqual([
    { ...rest, frame: 1, scale: 2, easing: 'eased' },
    { ...rest, frame: 9, x: 2.5, easing: 'hold' },
  ]);
  expect(sequences[0]).toMatchObject({
    keys: [{ ...rest, frame: 3, opacity: 0, easing: 'linear' }],
    parallax: 0.5,
  });
  expect(Object.keys(sequences[1]!)).not.toContain('keys');
  expect(losses).toEqual([]);
});

test.each([
  ['not valid JSON, at line 2', '{\n"width" 3}'],
  ['at camera: List keys in order, one to a frame.', { camera: [{ frame: 2 }, { frame: 2 }], sequences: [] }],
  ['at sequences[0].keys[0].scale: Use 0.01 to 100.', { sequences: [{ keys: [{ frame: 1, scale: 0 }] }] }],
  ['a newer Pegbar', { version: 2 }],
  ['at width: Use 1 to 4096 pixels.', { width: 5000, sequences: [] }],
  ['at sequences[0].drawings[0].layers[0].blendMode', shotOf({ blendMode: 'burn' })],
  ['“bird/2.png”, which is missing', shotOf({ file: 'bird/2.png' })],
  ['points outside', shotOf({ file: '../bird/1.png' })],
  ['must lie in a group', shotOf({ id: 1, kind: 'group', parentGroupId: 1 })],
  ['the same id', shotOf({ id: 1 }, { id: 1 })],
  ['at most 256 layers', shotOf(...Array<object>(257).fill({}))],
  ['at most 250000 drawings and layers', `{"sequences":[${'{},'.repeat(500_000)}{}]}`],
  ['at sequences: List the sequences', {}],
  ['at most 64 sequences', { sequences: Array<object>(65).fill({}) }],
])('a shot.json is refused with “%s”', async (reason, json) => {
  const error = await read(json).catch((thrown: unknown) => thrown);
  expect(error).toBeInstanceOf(FormatError);
  expect(String(error)).toContain(reason);
});

test('a PNG that is cut short is named when it is read', async () => {
  const [shot] = (await read(shotOf(LINE), PNG.subarray(0, -6))).documents;
  const key = layersIn(shot!.content.sequences)[0]!.bitmapKey!;
  await expect(shot!.readFile(key)).rejects.toThrow('“bird/1.png” is damaged or cut short.');
});

test('drawings with one `cel` are linked, and may leave out their layers but not list others', async () => {
  const withRepeat = (layers: object[]) => ({
    sequences: [{ drawings: [{ cel: 'A', layers: [LINE] }, { layers: [LINE] }, { cel: 'A', layers }] }],
  });
  const { content } = (await read(withRepeat([]))).documents[0]!;
  const [first, , repeat] = content.sequences[0]!.drawings;
  expect([repeat!.celId, repeat!.layers, brokenInvariants(content)]).toEqual([first!.id, first!.layers, []]);
  await expect(read(withRepeat([{ name: 'Other' }]))).rejects.toThrow(/Drawing 3 .* other layers/);
});
