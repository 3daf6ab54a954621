import {
  applyOp,
  blankDrawing,
  emptyContent,
  LIMITS,
  newSequence,
  opSchema,
  Refusal,
  startFrames,
  together,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { brokenInvariants, Random } from '@pegbar/model/testing';
import { expect, test } from 'vitest';
import { deleteSteps, holdSteps, insertSteps, moveSteps, reverseSteps, splitSteps } from './drawing-ops.ts';
import { nearestHold } from './keep-timing.ts';

const SEEDS = Array.from({ length: 200 }, (_, i) => i + 1);

function applied(content: ShotContent, steps: readonly Step[]) {
  const outcome = applyOp(content, opSchema.parse(together(steps)));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Two sequences, of which the edits are made in the first. */
function scene(seed: number, count?: number) {
  const random = new Random(seed);
  const drawing = (least: number, most: number) => ({
    ...blankDrawing(() => random.id()),
    holdFrames: random.integer(least, most),
  });
  const add = (name: string): Step => ({
    type: 'addSequence',
    place: { after: null },
    sequence: newSequence(
      { id: random.id(), name },
      random.list(count ?? 3, count ?? 12, () => drawing(1, 14)),
    ),
  });
  const { content } = applied(emptyContent(random.id()), [add('B'), add('A')]);
  const [sequence, other] = content.sequences as [SequenceNode, SequenceNode];
  const ids = new Set(
    [...sequence.drawings.filter(() => random.chance(0.25)), random.pick(sequence.drawings)!].map(
      ({ id }) => id,
    ),
  );

  /** Also checks that the edit leaves a sound shot, and that its inverse restores it exactly. */
  function after(steps: readonly Step[]): readonly SequenceNode[] {
    const outcome = applied(content, steps);
    expect(brokenInvariants(outcome.content), `seed ${seed}`).toEqual([]);
    expect(applyOp(outcome.content, outcome.inverse), `seed ${seed}`).toHaveProperty('content', content);
    return outcome.content.sequences;
  }
  return { random, sequence, other, ids, chosen: { sequence, ids }, drawing, after };
}

const idsIn = ({ drawings }: SequenceNode) => drawings.map(({ id }) => id);
const startOf = (sequence: SequenceNode, id: string) => startFrames(sequence)[idsIn(sequence).indexOf(id)];

function expectUnmoved(
  before: SequenceNode,
  after: SequenceNode,
  ids: readonly string[],
  seed: number,
): void {
  expect(
    ids.map((id) => startOf(after, id)),
    `seed ${seed}`,
  ).toEqual(ids.map((id) => startOf(before, id)));
}

/** Runs a check for each seed. Keep timing may refuse an edit, but not most of them. */
function forSeeds(check: (seed: number) => void): void {
  const refused = SEEDS.filter((seed) => {
    try {
      check(seed);
      return false;
    } catch (error) {
      if (error instanceof Refusal && error.message.startsWith('Keep timing is on')) return true;
      throw error;
    }
  });
  expect(refused.length).toBeLessThan(SEEDS.length / 2);
}

test('an in-between moves no other drawing', () =>
  forSeeds((seed) => {
    const { random, sequence, drawing, after } = scene(seed);
    const split = random.pick(sequence.drawings.filter(({ holdFrames }) => holdFrames > 1))!;
    const [index, added] = [sequence.drawings.indexOf(split) + 1, drawing(1, 9)];
    const into = random.integer(0, split.holdFrames - 1);
    const [result] = after(splitSteps({ sequence, index }, added, into));
    expectUnmoved(sequence, result!, idsIn(sequence), seed);
    expect(startOf(result!, added.id)).toBe(
      startOf(sequence, split.id)! + (into || Math.ceil(split.holdFrames / 2)),
    );
    expect(startFrames(result!).at(-1)).toBe(startFrames(sequence).at(-1));
  }));

test('with Keep timing, a retimed run moves only itself and the drawing after it', () =>
  forSeeds((seed) => {
    const { random, sequence, ids, chosen, after } = scene(seed);
    const frames = random.integer(1, 6);
    const [result] = after(holdSteps(chosen, frames, true));
    const all = idsIn(sequence);
    expectUnmoved(
      sequence,
      result!,
      all.filter((_, i) => !ids.has(all[i - 1]!)),
      seed,
    );
    expect(result!.drawings.filter(({ id }) => ids.has(id)).map(({ holdFrames }) => holdFrames)).toEqual(
      [...ids].map(() => frames),
    );
  }));

test('with Keep timing, deleting moves no drawing but one that becomes the first', () =>
  forSeeds((seed) => {
    const { sequence, ids, chosen, after } = scene(seed);
    const [result] = after(deleteSteps({ ...emptyContent(''), sequences: [sequence] }, chosen, true));
    expect(idsIn(result!)).toEqual(idsIn(sequence).filter((id) => !ids.has(id)));
    expectUnmoved(sequence, result!, idsIn(result!).slice(1), seed);
  }));

test('with Keep timing, inserting moves no drawing', () =>
  forSeeds((seed) => {
    const { random, sequence, drawing, after } = scene(seed);
    const index = random.integer(1, sequence.drawings.length);
    const added = random.list(1, 3, () => drawing(1, 2));
    const [result] = after(insertSteps({ sequence, index }, added, true));
    expectUnmoved(sequence, result!, idsIn(sequence), seed);
    expect(idsIn(result!)).toEqual(idsIn(sequence).toSpliced(index, 0, ...added.map(({ id }) => id)));
  }));

test('moved drawings gather, in their order, at the gap in their own or another sequence', () =>
  forSeeds((seed) => {
    const { random, sequence, other, ids, chosen, after } = scene(seed);
    const target = random.pick([sequence, other]);
    const index = random.integer(0, target.drawings.length);
    const staying = (list: string[]) => list.filter((id) => !ids.has(id));
    const result = after(moveSteps(chosen, { sequence: target, index }, false));
    expect(idsIn(result.find(({ id }) => id === target.id)!)).toEqual([
      ...staying(idsIn(target).slice(0, index)),
      ...idsIn(sequence).filter((id) => ids.has(id)),
      ...staying(idsIn(target).slice(index)),
    ]);
  }));

test('reversed drawings swap places, and the others keep theirs', () =>
  forSeeds((seed) => {
    const { sequence, ids, chosen, after } = scene(seed);
    const remaining = idsIn(sequence).filter((id) => ids.has(id));
    expect(idsIn(after(reverseSteps(chosen))[0]!)).toEqual(
      idsIn(sequence).map((id) => (ids.has(id) ? remaining.pop() : id)),
    );
  }));

test('dropping drawings where they are makes no step', () => {
  const { sequence } = scene(1, 5);
  const chosen = { sequence, ids: new Set(idsIn(sequence).slice(1, 3)) };
  expect([0, 1, 2, 3, 4].map((index) => moveSteps(chosen, { sequence, index }, false).length)).toEqual([
    2, 0, 0, 0, 2,
  ]);
});

test('reversing 700 drawings leaves their order keys short', () => {
  const { sequence, after } = scene(1, 700);
  const [result] = after(reverseSteps({ sequence, ids: new Set(idsIn(sequence)) }));
  expect(Math.max(...result!.drawings.map(({ order }) => order.length))).toBeLessThan(8);
});

test('a dragged edge stops where a hold would leave its limits', () => {
  const drawings = [4, 3, LIMITS.holdFrames - 1].map((holdFrames) => ({
    ...scene(1).sequence.drawings[0]!,
    holdFrames,
  }));
  expect([-5, 5.4, 999].map((frames) => nearestHold(drawings, 0, frames, false))).toEqual([1, 5, 240]);
  expect([-5, 5.4, 999].map((frames) => nearestHold(drawings, 0, frames, true))).toEqual([1, 5, 6]);
  expect(nearestHold(drawings, 1, 1, true)).toBe(2);
});
