import { TRANSPARENT } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { INK, testStudio } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import { mySide } from './find-conflicts.ts';
import { conflictsIn, layersAfter, settleConflict, wordsFor, type Choice } from './index.ts';

const { openShot } = testStudio();
type Shot = Awaited<ReturnType<typeof openShot>>;

const [EARLIER, LATER] = [100, 300];

function rivalIn(shot: Shot) {
  const [conflict, ...more] = conflictsIn(shot.content());
  if (conflict?.kind !== 'rival' || more.length > 0) throw new Error('There is not just one rival.');
  return conflict;
}

const sideOf = (shot: Shot) => mySide(rivalIn(shot), shot.editor.replica.painter);
const dotsOn = (shot: Shot) => Promise.all([EARLIER, LATER].map((x) => shot.pixel(x, 100)));

async function collide(early: Shot, late: Shot): Promise<void> {
  early.pen.stroke([EARLIER, 100]);
  await early.save();
  late.pen.stroke([LATER, 100]);
  await late.save();
  await early.editor.replica.refresh();
}

test('with one account on two devices, each calls its own version mine, also after a relaunch', async () => {
  const early = await openShot();
  const late = await early.openElsewhere();
  await collide(early, late);
  const relaunched = await late.openElsewhere({ store: late.store });
  const third = await late.openElsewhere();
  expect([early, late, relaunched, third].map(sideOf)).toEqual(['layer', 'copy', 'copy', undefined]);
});

test('between two people, mine follows the person to another device, and a third has no side', async () => {
  const early = await openShot();
  await early.editor.replica.lock.setTogether(true);
  const late = await early.openAs('late@example.com');
  await collide(early, late);
  const others = [
    await early.openElsewhere(),
    await late.openElsewhere(),
    await early.openAs('third@example.com'),
  ];
  expect([early, late, ...others].map(sideOf)).toEqual(['layer', 'copy', 'layer', 'copy', undefined]);

  const members = [
    { userId: early.editor.replica.painter.userId, displayName: 'Ana' },
    { userId: late.editor.replica.painter.userId, displayName: 'Ben' },
  ];
  const buttonsOf = (shot: Shot, known = members) =>
    wordsFor(rivalIn(shot), shot.editor.replica.painter, known).options.map(
      ({ label, choice }) => `${label}: ${choice}`,
    );
  expect(buttonsOf(early)).toEqual(['Keep mine: layer', 'Keep theirs: copy', 'Keep both: both']);
  expect(buttonsOf(late)).toEqual(['Keep mine: copy', 'Keep theirs: layer', 'Keep both: both']);
  expect(buttonsOf(others[2]!)).toEqual(['Keep Ana’s: layer', 'Keep Ben’s: copy', 'Keep both: both']);
  expect(buttonsOf(others[2]!, [])).toEqual(['Keep current: layer', 'Keep copy: copy', 'Keep both: both']);
});

test.each<[Choice, number[][], number]>([
  ['layer', [INK, TRANSPARENT], 1],
  ['copy', [TRANSPARENT, INK], 1],
  ['both', [INK, INK], 2],
])('keeping %s settles it for everyone, and one undo brings it back', async (choice, dots, layerCount) => {
  const early = await openShot({ drawings: 2 });
  const late = await early.openElsewhere();
  await collide(early, late);
  const before = late.content();
  const foreseen = layersAfter(before, rivalIn(late), choice);
  late.timeline.seek(3);
  settleConflict(late.editor, rivalIn(late), choice);
  expect(await dotsOn(late)).toEqual(dots);
  expect(late.layers()).toHaveLength(layerCount);
  expect(late.layers()).toEqual(foreseen);
  await late.save();
  await early.editor.replica.refresh();
  expect(conflictsIn(early.content())).toEqual([]);

  late.editor.history.undo();
  expect(late.content()).toEqual(before);
});

test('keeping both leaves a clipped layer on its base', async () => {
  const early = await openShot();
  const { id: drawingId, layers } = early.drawings()[0]!;
  early.editor.layers.add();
  early.editor.replica.submit({
    type: 'updateLayer',
    drawingId,
    layerId: early.layers()[1]!.id,
    set: { clipped: true },
  });
  early.editor.layers.add();
  await early.save();
  const late = await early.openElsewhere();
  for (const each of [early, late]) each.editor.cursor.selectLayer(layers[0]!.id);
  await collide(early, late);
  settleConflict(late.editor, rivalIn(late), 'both');
  expect(late.layers().map(({ name, clipped }) => [name, clipped])).toEqual([
    ['Layer 1', false],
    ['Layer 2', true],
    ['Layer 1 copy', false],
    ['Layer 3', false],
  ]);
});

test('a stroke that was undone offline collides with nobody', async () => {
  const early = await openShot();
  const late = await early.openElsewhere();
  late.network.intercept = OFFLINE;
  late.pen.stroke([LATER, 100]);
  late.editor.history.undo();
  early.pen.stroke([EARLIER, 100]);
  await early.save();
  late.network.intercept = undefined;
  await late.save();
  await late.editor.replica.refresh();
  expect([conflictsIn(late.content()), late.messages]).toEqual([[], []]);
});

test('"Recovered" is one notice, which ends when it is shown or left hidden', async () => {
  const early = await openShot({ drawings: 2 });
  const late = await early.openElsewhere();
  early.timeline.deleteDrawing(early.drawings()[0]!.id);
  await early.save();
  late.pen.stroke([EARLIER, 100]);
  late.editor.layers.add();
  late.pen.stroke([LATER, 100]);
  await late.save();
  const [conflict, ...more] = conflictsIn(late.content());
  expect([conflict, more]).toMatchObject([{ kind: 'recovered', layerCount: 2 }, []]);

  settleConflict(late.editor, conflict!, 'layer');
  expect([conflictsIn(late.content()), await dotsOn(late)]).toEqual([[], [TRANSPARENT, TRANSPARENT]]);
  late.editor.history.undo();
  settleConflict(late.editor, conflict!, 'both');
  expect([conflictsIn(late.content()), await dotsOn(late)]).toEqual([[], [INK, INK]]);
  expect(late.layers().map(({ name }) => name)).toEqual(['Layer 1', 'Layer 2']);
});
