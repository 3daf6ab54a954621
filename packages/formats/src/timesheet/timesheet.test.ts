import {
  brokenInvariants,
  celOf,
  descendantsOf,
  exposureAt,
  newLayer,
  shotLength,
  type LayerFields,
} from '@pegbar/model';
import { Random, randomContent } from '@pegbar/model/testing';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { heldContent } from '../holds/index.ts';
import { documentOf } from '../testing/stored-shots.ts';
import {
  celFiles,
  heldTrack,
  readTimesheet,
  timesheetOf,
  withCelsInLayers,
  type Timesheet,
} from './index.ts';

const TEST_FILES = process.env.PEGBAR_TEST_FILES;

/** Each track is its name and its changes: "A 1@0 2@3". */
function xdts(duration: number, ...tracks: string[]): string {
  const changeOf = (change: string) => ({
    frame: Number(change.split('@')[1]),
    data: [{ id: 0, values: [change.split('@')[0]] }],
  });
  const table = {
    duration,
    timeTableHeaders: [{ fieldId: 0, names: tracks.map((track) => track.split(' ')[0]) }],
    fields: [
      {
        fieldId: 0,
        tracks: tracks.map((track, trackNo) => ({
          trackNo,
          frames: track.split(' ').slice(1).map(changeOf),
        })),
      },
    ],
  };
  return `exchangeDigitalTimeSheet Save Data\n${JSON.stringify({ version: 5, timeTables: [table] }, null, 1)}`;
}

const read = (text: string) => readTimesheet(Buffer.from(text), 'a.xdts');
const outline = ({ tracks }: Timesheet) =>
  tracks.map(({ name, exposures }) =>
    [name, ...exposures.map(({ cel = '-', frames }) => `${cel}×${frames}`)].join(' '),
  );

test('for any range of a random shot, the sheet names the drawing that each frame shows, and each is drawn once', () => {
  for (let seed = 0; seed < 30; seed++) {
    const random = new Random(seed);
    const content = randomContent(random, 30);
    const shown = content.sequences.filter(({ hidden }) => !hidden);
    const length = shotLength(content);
    if (length === 0 || shown.length === 0) continue;
    const firstFrame = random.integer(1, length);
    const lastFrame = random.integer(firstFrame, length);
    const { text, cels } = timesheetOf(documentOf(content), { firstFrame, lastFrame, withGuides: true });

    const sheet = read(text);
    const { byTrack, losses } = celFiles(
      sheet,
      cels.map(({ path }) => path),
    );
    const drawingAt = new Map(cels.map(({ path, drawing }) => [path, celOf(drawing)]));
    const onSheet = sheet.tracks.map(({ exposures }, i) =>
      exposures.flatMap(({ cel = '', frames }) => Array(frames).fill(drawingAt.get(byTrack[i]!.get(cel)!))),
    );
    const inShot = shown.map((sequence) =>
      Array.from({ length: lastFrame - firstFrame + 1 }, (_, i) => {
        const drawing = exposureAt(sequence, firstFrame + i, length)?.drawing;
        return !drawing || drawing.hidden ? undefined : celOf(drawing);
      }),
    );
    expect([onSheet, losses], `seed ${seed}`).toEqual([inShot, []]);
    expect(new Set(cels.map(({ sequence, drawing }) => sequence.id + celOf(drawing))).size).toBe(cels.length);
    expect(new Set(sheet.tracks.map(({ name }) => name)).size).toBe(shown.length);
  }
});

test('a sheet lists only changes, from frame 0, and has a guide only if asked', () => {
  const content = heldContent(
    crypto.randomUUID(),
    ['A', 'Guide'].map((name) => ({ name, holds: [{ layers: [], frames: 3 }] })),
  );
  const sequences = content.sequences.map((each) => ({ ...each, guide: each.name === 'Guide' }));
  const { text, cels } = timesheetOf(documentOf({ ...content, sequences }), {
    firstFrame: 2,
    lastFrame: 5,
    withGuides: false,
  });
  const [heading, json] = text.split('\n');
  expect([heading, cels.map(({ path }) => path)]).toEqual([
    'exchangeDigitalTimeSheet Save Data',
    ['A/0001.png'],
  ]);
  expect(JSON.parse(json!)).toMatchObject(
    JSON.parse(xdts(4, 'A 1@0 SYMBOL_NULL_CELL@2').replace(heading!, '')),
  );
});

test('a cel that a sheet uses twice comes in as linked drawings, and goes out as one cel', () => {
  const { tracks } = read(xdts(10, 'A 1@0 2@2 1@4 SYMBOL_NULL_CELL@6 2@8'));
  const content = heldContent(crypto.randomUUID(), [heldTrack(tracks[0]!, () => undefined)]);
  const celIds = content.sequences[0]!.drawings.map(celOf);
  expect(celIds.map((id) => celIds.indexOf(id))).toEqual([0, 1, 0, 3, 1]);
  expect(brokenInvariants(content)).toEqual([]);

  const { text, cels } = timesheetOf(documentOf(content), {
    firstFrame: 1,
    lastFrame: 10,
    withGuides: false,
  });
  expect(read(text).tracks[0]!.exposures.map(({ cel }) => cel)).toEqual(['1', '2', '1', '4', '2']);
  expect(cels.map(({ path }) => path)).toEqual(['A/0001.png', 'A/0002.png', 'A/0004.png']);
});

test('negative frames, frames past the end, marks and changes out of order are read as a sheet means them', () => {
  const text = xdts(
    10,
    'A 9@-5 1@-2 SYMBOL_TICK_1@2 3@8 2@4 SYMBOL_HYPHEN@5 4@10',
    'A 1@3 SYMBOL_NULL_CELL@6',
  );
  expect(outline(read(text))).toEqual(['A 1×4 2×4 3×2', 'A -×3 1×3 -×4']);
  for (const variant of [`\ufeff${text}`, `\n${text}`.replaceAll('\n', '\r\n\r\n'), text.toUpperCase()]) {
    expect(read(variant)).toEqual(read(text));
  }
});

test.each([
  ['is not an XDTS timesheet', '{}'],
  ['cut short', xdts(3, 'A 1@0').slice(0, -9)],
  ['at timeTables[0].duration', xdts(1e9, 'A 1@0')],
  ['no track of cels', xdts(3)],
])('a sheet is refused with “%s”', (reason, text) => {
  expect(() => read(text)).toThrow(reason);
});

test('cels are found under the names that programs give them, and what does not pair up is reported', () => {
  const sheet = read(xdts(4, 'A 1@0 2@1 2a@2 3@3', 'B 1@0', '1 12@0', 'C 1@0', 'C 1@0'));
  const paths = [
    'cut/a/A0001.tga',
    'cut/a/c12_002.png',
    'cut/a/2a.png',
    'cut/a/9.png',
    'B_0001.png',
    'BG1.png',
  ];
  const { byTrack, losses } = celFiles(sheet, [...paths, '1/2.png', '1/12.png', 'x/C/1.png', 'y/C/1.png']);
  expect(byTrack.map((cels) => [...cels.values()])).toEqual([
    paths.slice(0, 3),
    ['B_0001.png'],
    ['1/12.png'],
    ['x/C/1.png'],
    ['y/C/1.png'],
  ]);
  expect(losses.map(({ where, message }) => `${where}: ${message.split(': ')[1]}`)).toEqual([
    'A: 3.',
    'A: 9.png.',
    '1: 2.png.',
  ]);
});

test("a picture's folders become tracks, inside the folders that fade them, and the rest is held", () => {
  const layers: LayerFields[] = [];
  function add(name: string, parentGroupId: string | null, fields: Partial<LayerFields> = {}): string {
    layers.push(newLayer({ id: crypto.randomUUID(), name, parentGroupId, ...fields }));
    return layers.at(-1)!.id;
  }
  add('Paper', null);
  const track = add('A', add('Faded', null, { kind: 'group', opacity: 0.5 }), { kind: 'group' });
  add('Line', add('1', track, { kind: 'group' }));
  add('2', track, { visible: false });
  add('Notes', null);
  const picture = documentOf(
    heldContent(crypto.randomUUID(), [{ name: 'All', holds: [{ layers, frames: 1 }] }]),
  );

  const { shot, losses } = withCelsInLayers(read(xdts(300, 'A 1@0 2@2 1@4', 'B 1@0')), picture)!;
  const drawings = shot.content.sequences.map((sequence) =>
    sequence.drawings.map((drawing) => {
      const names = descendantsOf(drawing.layers, null).flatMap(({ name, visible }) =>
        visible ? [name] : [],
      );
      return `${names.join('/')}×${drawing.holdFrames}`;
    }),
  );
  expect(drawings).toEqual([
    ['Paper×240', 'Paper×60'],
    ['Faded/1/Line×2', 'Faded/2×2', 'Faded/1/Line×240', 'Faded/1/Line×56'],
    ['Notes×240', 'Notes×60'],
  ]);
  expect([losses.map(({ where }) => where), brokenInvariants(shot.content)]).toEqual([['B'], []]);
});

test.skipIf(!TEST_FILES).each([
  ['c001', ['A 1×3 -×3', 'B -×3 1×3', 'A 1×3 -×3'], 0],
  ['synthetic_v5', ['A 1×6 2×12 3×12 4×12 5×6', 'B -×12 1×12 2×12 -×12', 'C -×48'], 2],
])('%s.xdts, from PEGBAR_TEST_FILES, has its timing', (name, tracks, lossCount) => {
  const sheet = readTimesheet(readFileSync(`${TEST_FILES}/timesheets/${name}.xdts`), name);
  expect([outline(sheet), sheet.losses.length]).toEqual([tracks, lossCount]);
});
