import { expect, test } from 'vitest';
import type { ShotContent } from './content.ts';
import type { NewSequence } from './ops/op.ts';
import { applied, drawing, id, names, sequence, shot } from './testing/examples.ts';
import {
  drawingIndexAt,
  durationLabel,
  exposureAt,
  frameLabel,
  sequenceLength,
  shotLength,
  startFrames,
} from './timing.ts';

/** A sequence of drawings, given as their names and holds. */
function row(name: string, holds: Record<string, number>, fields: Partial<NewSequence> = {}) {
  return sequence(
    name,
    Object.entries(holds).map(([each, holdFrames]) => drawing(each, [], { holdFrames })),
    fields,
  );
}

/** What the bottom sequence holds from frame 0 to one past the shot's end, with "." for nothing. */
function sheet(content: ShotContent): string {
  const length = shotLength(content);
  const exposures = Array.from({ length: length + 2 }, (_, frame) =>
    exposureAt(content.sequences[0]!, frame, length),
  );
  return exposures.map((exposure) => (exposure ? names([exposure.drawing])[0] : '.')).join('');
}

test('holds of 12 and 24 make a shot of 36 frames', () => {
  const content = shot(row('Ball', { a: 12, b: 24 }));
  expect(shotLength(content)).toBe(36);
  expect([...startFrames(content.sequences[0]!)]).toEqual([1, 13, 37]);
});

test('the length follows a change of hold, and the earlier state keeps its own', () => {
  const before = shot(row('Ball', { a: 2, b: 2 }));
  expect(shotLength(before)).toBe(4);
  expect(shotLength(applied(before, { type: 'setHold', drawingId: id('a'), holdFrames: 5 }))).toBe(7);
  expect(shotLength(before)).toBe(4);
});

test('a shot is as long as its longest sequence, hidden or not, leaving out recovered work', () => {
  expect(
    shotLength(
      shot(
        row('Ball', { a: 3 }),
        row('Sky', { b: 5 }, { hidden: true }),
        row('Recovered', { c: 9 }, { recovered: true }),
      ),
    ),
  ).toBe(5);
  expect(shotLength(shot())).toBe(0);
});

test('a hidden drawing keeps its frames', () => {
  const content = applied(shot(row('Ball', { a: 1, b: 2, c: 1 })), {
    type: 'updateDrawing',
    drawingId: id('b'),
    set: { hidden: true },
  });
  expect(sheet(content)).toBe('.abbc.');
  expect(exposureAt(content.sequences[0]!, 3, 4)).toMatchObject({
    drawing: { hidden: true },
    index: 1,
    firstFrame: 2,
  });
});

test('a short sequence ends, and a looped one repeats until the shot does', () => {
  const long = row('Sky', { z: 8 });
  expect(sheet(shot(row('Ball', { a: 2, b: 1 }), long))).toBe('.aab......');
  expect(sheet(shot(row('Ball', { a: 2, b: 1 }, { loop: true }), long))).toBe('.aabaabaa.');
  expect(sheet(shot(row('Ball', { a: 2, b: 1 }, { loop: true })))).toBe('.aab.');
});

test('an exposure on a loop’s repeat starts where that repeat shows it', () => {
  const looped = shot(row('Ball', { a: 2, b: 3 }, { loop: true })).sequences[0]!;
  expect(exposureAt(looped, 14, 20)).toMatchObject({ index: 1, firstFrame: 13 });
});

test('an empty sequence holds nothing, even on a loop', () => {
  const content = shot(row('Empty', {}, { loop: true }), row('Sky', { z: 2 }));
  expect(sequenceLength(content.sequences[0]!)).toBe(0);
  expect(sheet(content)).toBe('....');
});

test('frames past the end belong to the last drawing', () => {
  const ball = shot(row('Ball', { a: 2, b: 1, c: 2 })).sequences[0]!;
  expect([1, 2, 3, 4, 5, 99].map((frame) => drawingIndexAt(ball, frame))).toEqual([0, 0, 1, 2, 2, 2]);
});

test('the second on display turns at frame 24', () => {
  expect([1, 23, 24, 30, 48].map((frame) => frameLabel(frame, 24))).toEqual([
    'frame 1 · 0s',
    'frame 23 · 0s',
    'frame 24 · 1s',
    'frame 30 · 1s',
    'frame 48 · 2s',
  ]);
});

test('a length is written in seconds and frames, without a part that is zero', () => {
  expect([0, 12, 24, 44, 96].map((frames) => durationLabel(frames, 24))).toEqual([
    '0f',
    '12f',
    '1s',
    '1s 20f',
    '4s',
  ]);
});
