import {
  applyOp,
  emptyContent,
  mergeOp,
  newDrawing,
  newLayer,
  newSequence,
  opSchema,
  Refusal,
  stepsOf,
  type Op,
  type ShotContent,
} from '@pegbar/model';
import { Random, randomContent, randomOp } from '@pegbar/model/testing';
import { expect, test } from 'vitest';
import { restoreOp } from './restore-op.ts';

function applied(content: ShotContent, op: Op) {
  const outcome = applyOp(content, opSchema.parse(op));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** A moved record may get another key for the same place. */
function withoutOrderKeys(content: ShotContent): unknown {
  return JSON.parse(JSON.stringify(content, (key, value: unknown) => (key === 'order' ? undefined : value)));
}

test('it brings back any earlier state, with its ids, and its inverse leads back again', () => {
  for (let seed = 1; seed <= 100; seed++) {
    const random = new Random(seed);
    const earlier = randomContent(random, 25);
    let now = earlier;
    for (let i = random.integer(1, 30); i > 0; i--) now = mergeOp(now, randomOp(now, random)).content;

    const { content, inverse } = applied(now, restoreOp(now, earlier));
    const offsetFrames = earlier.soundtrackUse.offsetFrames ?? now.soundtrackUse.offsetFrames;
    const wanted = { ...earlier, soundtrackUse: { ...earlier.soundtrackUse, offsetFrames } };
    expect(withoutOrderKeys(content), `seed ${seed}`).toEqual(withoutOrderKeys(wanted));
    expect(withoutOrderKeys(applied(content, inverse).content), `seed ${seed}`).toEqual(
      withoutOrderKeys(now),
    );
    expect(stepsOf(restoreOp(content, earlier)), `seed ${seed}`).toEqual([]);
  }
});

test('a few changes take a few steps, and thousands still fit in one op', () => {
  const random = new Random(1);
  const drawings = random.list(6_000, 6_000, () =>
    newDrawing({ id: random.id() }, [newLayer({ id: random.id(), name: 'Line' })]),
  );
  const sequence = newSequence({ id: random.id(), name: 'Walk' }, drawings);
  const add: Op = { type: 'addSequence', place: { after: null }, sequence };
  const earlier = applied(emptyContent(random.id()), add).content;

  const held = applied(earlier, { type: 'setHold', drawingId: drawings[7]!.id, holdFrames: 3 });
  expect(restoreOp(held.content, earlier)).toEqual(held.inverse);

  const [walk] = earlier.sequences;
  const onTwos = { ...walk!, drawings: walk!.drawings.map((drawing) => ({ ...drawing, holdFrames: 2 })) };
  const steps = stepsOf(restoreOp({ ...earlier, sequences: [onTwos] }, earlier));
  expect(steps.map(({ type }) => type)).toEqual(['deleteSequence', 'addSequence']);
});
