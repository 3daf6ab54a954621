import { blankSequence, withOrders, type ImportedContent } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { INK, testStudio } from '../testing/index.ts';

const { openShot } = testStudio();

function sequencesNamed(...names: string[]): ImportedContent['sequences'] {
  const sequences = names.map((name) => blankSequence(name, randomUUID));
  return withOrders(
    sequences.map((sequence) => ({
      ...sequence,
      drawings: withOrders(
        sequence.drawings.map((drawing) => ({ ...drawing, layers: withOrders(drawing.layers) })),
      ),
    })),
  );
}

test('one imported picture comes after the current drawing, with its hold', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  await shot.save();
  const { sequences } = shot.content();
  shot.timeline.setHold(shot.drawings()[0]!.id, 5);

  expect(await shot.timeline.addImported({ sequences, soundClips: [] })).toBe(true);
  expect(shot.drawings().map(({ holdFrames }) => holdFrames)).toEqual([5, 5]);
  expect(shot.editor.cursor.current.frame).toBe(6);
  expect(await shot.pixel(100, 100)).toEqual(INK);
});

test('imported sequences and sounds are one undo step, and too many change nothing', async () => {
  const shot = await openShot();
  const before = shot.content();
  const sound = { key: `films/${before.filmId}/sounds/${randomUUID()}`, samples: 2_000 };
  const soundClips = withOrders([
    {
      id: randomUUID(),
      name: 'Voice',
      sound,
      offsetFrames: 0,
      inFrame: 1,
      outFrame: 1,
      muted: false,
      level: 1,
    },
  ]);
  await shot.timeline.addImported({ sequences: sequencesNamed('A', 'B'), soundClips });
  expect(shot.content().sequences.map(({ name }) => name)).toEqual(['Sequence 1', 'A', 'B']);
  expect(shot.content().soundClips).toMatchObject([{ name: 'Voice' }]);
  shot.editor.history.undo();
  expect(shot.content()).toEqual(before);

  const tooMany = sequencesNamed(...Array<string>(64).fill('Crowd'));
  expect(await shot.timeline.addImported({ sequences: tooMany, soundClips })).toBe(false);
  expect(shot.content()).toEqual(before);
});
