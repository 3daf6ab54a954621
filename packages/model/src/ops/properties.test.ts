import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  applyOp,
  changesBetween,
  emptyContent,
  findDrawing,
  isLinked,
  isUnchanged,
  layersIn,
  mergeOp,
  newLayer,
  opSchema,
  pictureOf,
  picturesWrittenBy,
  Refusal,
  samePicture,
  sequenceNodeSchema,
  shotChangesSchema,
  soundClipNodeSchema,
  stepsOf,
  together,
  withChanges,
  type Op,
  type ShotContent,
} from '../index.ts';
import { brokenInvariants, Random, randomContent, randomOp } from '../testing/index.ts';
import { randomPicture } from '../testing/random-records.ts';
import { followingCels } from './follow-cels.ts';

const OPS_IN_RUN = 30;

/** Gives each run a random source. A failure prints the seed that repeats it. */
function forSeeds(check: (random: Random) => void) {
  const property = fc.property(fc.noShrink(fc.noBias(fc.integer())), (seed) => check(new Random(seed)));
  return fc.assert(property, { seed: 24, numRuns: 80 });
}

/** An op that changed what it was given would throw. */
function frozen<T>(value: T): T {
  if (typeof value === 'object' && !Object.isFrozen(value))
    Object.values(Object.freeze(value)).forEach(frozen);
  return value;
}

/** A run of ops. One in four was made for an earlier state, as a device that had been offline would send. */
function* history(random: Random) {
  const states = [frozen(randomContent(random))];
  for (let i = 0; i < OPS_IN_RUN; i++) {
    const before = states.at(-1)!;
    const sent = frozen(randomOp(random.chance(0.25) ? random.pick(states)! : before, random));
    const merged = frozen(mergeOp(before, sent));
    const op = followingCels(before, sent);
    states.push(merged.content);
    yield { before, op, after: merged.content, refusal: merged.refusal, rescued: merged.rescued };
  }
}

function outcomeOf(content: ShotContent, op: Op) {
  const outcome = applyOp(content, op);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

test('the generators reach every op, refusal and kind of layer, and most of their ops apply', async () => {
  const recoveredIn = ({ sequences }: ShotContent) => sequences.filter(({ recovered }) => recovered);
  const counts = new Map<string, number>();
  const count = (what: string) => counts.set(what, (counts.get(what) ?? 0) + 1);
  await forSeeds((random) => {
    for (const { before, op, after, refusal, rescued } of history(random)) {
      count('op');
      count(refusal?.reason ?? op.type);
      if (!refusal) count('applied');
      if (refusal && op.type === 'together') count('refused together');
      if (rescued)
        count(
          layersIn(recoveredIn(after)).length > layersIn(recoveredIn(before)).length
            ? 'recovered'
            : 'conflict copy',
        );
      if (refusal || !('layerId' in op)) continue;
      const layers = layersIn(before.sequences);
      const layer = layers.find(({ id }) => id === op.layerId)!;
      if (layers.some(({ parentGroupId }) => parentGroupId === layer.id)) count(`${op.type} of a group`);
      if (layers.some(({ maskOf }) => maskOf === layer.id)) count(`${op.type} of a masked layer`);
      if (isLinked(before.sequences, findDrawing(before, op.drawingId)?.drawing ?? layer))
        count(`${op.type} when linked`);
      if (layer.maskOf) count(`${op.type} of a mask`);
      if (op.type === 'moveLayer' && op.parentGroupId) count('move into a group');
      if (op.type === 'updateLayer' && op.set.maskOf) count('new mask');
    }
  });
  const wanted = [
    ...opSchema.options.map(({ shape }) => shape.type.value),
    'missing',
    'repainted',
    'invalid',
    'refused together',
    'conflict copy',
    'recovered',
    'moveLayer of a group',
    'deleteLayer of a group',
    'move into a group',
    'new mask',
    'moveLayer of a masked layer',
    'deleteLayer of a masked layer',
    'deleteLayer of a mask',
    'setBitmap when linked',
    'moveLayer when linked',
    'deleteLayer when linked',
  ];
  expect(wanted.filter((what) => (counts.get(what) ?? 0) < 5)).toEqual([]);
  expect(counts.get('applied')! / counts.get('op')!).toBeGreaterThan(0.7);
});

test('an op followed by its inverse changes nothing, and the inverse of that does the op again', async () => {
  await forSeeds((random) => {
    for (const { before, op, after, refusal } of history(random)) {
      if (refusal) continue;
      const undone = outcomeOf(after, outcomeOf(before, op).inverse);
      expect(undone.content).toStrictEqual(before);
      expect(outcomeOf(undone.content, undone.inverse).content).toStrictEqual(after);
    }
  });
});

test('ops and their inverses do the same after JSON and the schema', async () => {
  await forSeeds((random) => {
    for (const { before, op, after, refusal } of history(random)) {
      expect(mergeOp(before, opSchema.parse(overTheWire(op))).content).toStrictEqual(after);
      if (refusal) continue;
      const inverse = opSchema.parse(overTheWire(outcomeOf(before, op).inverse));
      expect(outcomeOf(after, inverse).content).toStrictEqual(before);
    }
  });
});

test('no run of ops, fresh or late, breaks an invariant or makes a record that its schema refuses', async () => {
  const sequencesSchema = z.array(sequenceNodeSchema);
  await forSeeds((random) => {
    for (const { after } of history(random)) {
      expect(brokenInvariants(after)).toEqual([]);
      expect(sequencesSchema.parse(overTheWire(after.sequences))).toStrictEqual(after.sequences);
      expect(soundClipNodeSchema.array().parse(overTheWire(after.soundClips))).toStrictEqual(
        after.soundClips,
      );
    }
  });
});

test('inverses that come late and out of turn break no invariant', async () => {
  await forSeeds((random) => {
    const run = [...history(random)];
    const inverses = run
      .filter(({ refusal }) => !refusal)
      .map(({ before, op }) => outcomeOf(before, op).inverse);
    let content = run.at(-1)!.after;
    for (let i = 0; i < OPS_IN_RUN; i++) {
      content = mergeOp(content, random.pick(inverses)!).content;
      expect(brokenInvariants(content)).toEqual([]);
    }
  });
});

test('the changes between two states lead from either to the other', async () => {
  await forSeeds((random) => {
    const run = [...history(random)];
    for (const { before, after } of run) {
      const distant = random.pick(run)!.after;
      const empty = emptyContent(before.filmId);
      for (const [a, b] of [
        [before, after],
        [after, distant],
        [empty, after],
      ] as const) {
        const changes = shotChangesSchema.parse(overTheWire(changesBetween(a, b)));
        expect(withChanges(a, changes)).toStrictEqual(b);
      }
      expect(isUnchanged(changesBetween(after, overTheWire(after) as ShotContent))).toBe(true);
    }
  });
});

test('steps that go together are all refused if one is, and leave the shot as it was', async () => {
  await forSeeds((random) => {
    for (const { before, op, refusal } of history(random)) {
      if (refusal) continue;
      const layer = newLayer({ id: random.id(), name: 'Homeless' });
      const doomed = together([
        op,
        { type: 'addLayer', drawingId: random.id(), place: { after: null }, layer },
      ]);
      expect(applyOp(before, doomed)).toMatchObject({ reason: 'missing' });
      // All that a merge may touch is rescued pixels.
      const { sequences, drawings, layers } = changesBetween(before, mergeOp(before, doomed).content);
      const recovered = before.sequences.filter((each) => each.recovered);
      const rescuedIds = [
        ...recovered.flatMap((sequence) => [sequence, ...sequence.drawings]),
        ...layersIn(before.sequences).filter(({ conflictOf }) => conflictOf !== null),
      ].map(({ id }) => id);
      expect(rescuedIds).toEqual(
        expect.arrayContaining([...sequences.deleted, ...drawings.deleted, ...layers.deleted]),
      );
      expect(sequences.put.filter(({ recovered }) => !recovered)).toEqual([]);
      expect(layers.put.filter(({ conflictOf }) => conflictOf === null)).toEqual([]);
    }
  });
});

test('a refused op loses neither its own pictures nor those that it did not see', async () => {
  await forSeeds((random) => {
    for (const { before, op, after, refusal } of history(random)) {
      const written = picturesWrittenBy(op);
      const isForeign = written.some(({ picture }) => picture.bitmapKey?.includes(before.filmId) === false);
      if (!refusal || isForeign) continue;
      const paintedOver = stepsOf(op).flatMap((step) => {
        if (step.type === 'setBitmap') return [step.saw];
        return 'saw' in step ? Object.values(step.saw) : [];
      });
      const lost = [...layersIn(before.sequences), ...written.map(({ picture }) => picture)]
        .filter(
          (picture) => picture.bitmapKey !== null && !paintedOver.some((saw) => samePicture(saw, picture)),
        )
        .filter((picture) => !layersIn(after.sequences).some((layer) => samePicture(layer, picture)));
      expect(lost).toEqual([]);
    }
  });
});

test('a run of late saves makes one copy at most, which holds the last, whatever happened meanwhile', async () => {
  let copies = 0;
  await forSeeds((random) => {
    const run = [...history(random)];
    for (const { id: drawingId, layers } of run[0]!.before.sequences.flatMap(({ drawings }) => drawings)) {
      for (const layer of layers.filter(({ kind }) => kind !== 'group')) {
        const start = run.at(-1)!.after;
        let [content, saw] = [start, pictureOf(layer)];
        for (let saves = random.integer(2, 5); saves > 0; saves--) {
          const picture = randomPicture(random, start.filmId, layer.id, saw);
          content = mergeOp(content, {
            type: 'setBitmap',
            drawingId,
            layerId: layer.id,
            saw,
            picture,
          }).content;
          saw = picture;
        }
        const { put, deleted } = changesBetween(start, content).layers;
        expect(put).toMatchObject([saw]);
        expect(deleted).toEqual([]);
        if (put[0]!.id !== layer.id) copies++;
      }
    }
  });
  expect(copies).toBeGreaterThan(50);
});
