import type { OnionSettings } from '@pegbar/model';
import { expect, test } from 'vitest';
import { INK, testStudio, until } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import { neighboursAt } from './neighbours.ts';

const { openShot } = testStudio();
type Shot = Awaited<ReturnType<typeof openShot>>;

const PAPER = [255, 255, 255, 255];
/** Drawing n has an upright line here. */
const xOf = (n: number) => 100 * n;

function goTo({ editor, drawings }: Shot, n: number) {
  editor.cursor.showDrawing(drawings()[n - 1]!.id);
}

/** Each of `drawn` gets its line, and the cursor ends on `at`. */
async function shotWith(
  drawings: number,
  at: number,
  drawn = Array.from({ length: drawings }, (_, i) => i + 1),
) {
  const shot = await openShot({ drawings });
  shot.editor.settings.setWidth('brush', 20);
  for (const n of drawn) {
    goTo(shot, n);
    shot.pen.stroke([xOf(n), 100], [xOf(n), 200]);
    await shot.idle();
  }
  goTo(shot, at);
  return { ...shot, ...shot.editor.lightTable };
}

/** As [offset, the drawing's number]. */
function skinsOf({ editor, drawings }: Shot) {
  const { skins } = editor.lightTable.skins.getState();
  return skins.map(({ offset, drawingId }) => [
    offset,
    1 + drawings().findIndex(({ id }) => id === drawingId),
  ]);
}

/** What the screen shows once there has been time to trace. */
function lit(shot: Shot, x: number, y = 150) {
  shot.wait(100);
  return shot.onScreen(x, y);
}

function expectNear(color: number[], expected: number[]) {
  expect(color.map((value, i) => (Math.abs(value - expected[i]!) <= 2 ? expected[i] : value))).toEqual(
    expected,
  );
}

function updateSequence(shot: Shot, set: { loop?: boolean; hidden?: boolean }) {
  shot.editor.history.commit({
    type: 'updateSequence',
    sequenceId: shot.editor.cursor.current.sequence!.id,
    set,
  });
}

test('skins start off, a count turns them on and stops at six, and black line takes each skin’s colour', async () => {
  const shot = await shotWith(3, 2, []);
  shot.editor.settings.setColor({ hex: '#000000', alpha: 1 });
  for (const n of [1, 3, 2]) {
    goTo(shot, n);
    shot.pen.stroke([xOf(n), 100], [xOf(n), 200]);
  }
  expect(lit(shot, xOf(1))).toEqual(PAPER);

  shot.onion.setCount('after', 7);
  expect(shot.onion.state.getState()).toMatchObject({ enabled: true, before: 1, after: 6 });
  shot.onion.setLook([-1], { colorHex: '#FF0000', opacity: 1 });
  shot.onion.setLook([1], { colorHex: '#0000FF', opacity: 0.4 });
  expectNear(lit(shot, xOf(1)), [255, 0, 0, 255]);
  expectNear(lit(shot, xOf(3)), [153, 153, 255, 255]);
  expect(lit(shot, xOf(2))).toEqual([0, 0, 0, 255]);

  shot.editor.playback.play('forward');
  expect(shot.onScreen(xOf(1), 150)).toEqual(PAPER);
  shot.editor.playback.pause();
  expectNear(lit(shot, xOf(1)), [255, 0, 0, 255]);
});

test('skins count drawings, skip hidden and empty ones, wrap on a loop, and show the last ones past the end', async () => {
  const shot = await shotWith(6, 5, [1, 2, 4, 5, 6]);
  shot.editor.history.commit({
    type: 'updateDrawing',
    drawingId: shot.drawings()[3]!.id,
    set: { hidden: true },
  });
  goTo(shot, 5);
  shot.onion.setCount('before', 1);
  shot.onion.setCount('after', 2);
  expect(skinsOf(shot)).toEqual([
    [-1, 2],
    [1, 6],
  ]);

  updateSequence(shot, { loop: true });
  expect(skinsOf(shot)).toEqual([
    [-1, 2],
    [1, 6],
    [2, 1],
  ]);
  shot.onion.setCount('before', 6);
  shot.onion.setCount('after', 6);
  expect(skinsOf(shot)).toEqual([
    [-1, 2],
    [1, 6],
    [-2, 1],
  ]);

  updateSequence(shot, { loop: false });
  shot.editor.cursor.seek(40);
  expect(skinsOf(shot)).toEqual([
    [-1, 6],
    [-2, 5],
    [-3, 2],
    [-4, 1],
  ]);
  updateSequence(shot, { hidden: true });
  expect(skinsOf(shot)).toEqual([]);
});

test('a drawing whose colour multiplies its line still shows the line, and a soft blue rough shows too', async () => {
  const shot = await shotWith(2, 1, [1]);
  const { settings, layers, history, cursor } = shot.editor;
  settings.setColor({ hex: '#66AAFF', alpha: 0.4 });
  shot.pen.stroke([500, 100], [500, 200]);
  layers.add();
  const { drawing, layer } = cursor.current;
  history.commit({
    type: 'updateLayer',
    drawingId: drawing!.id,
    layerId: layer!.id,
    set: { blendMode: 'multiply' },
  });
  settings.setColor({ hex: '#FFDDAA', alpha: 1 });
  shot.pen.stroke([50, 150], [300, 150]);
  goTo(shot, 2);
  shot.onion.setEnabled(true);
  shot.onion.setLook([-1], { colorHex: '#FF0000', opacity: 1 });

  const [line, fill, rough] = [xOf(1), 200, 500].map((x) => lit(shot, x)[1]);
  expect(line).toBeLessThan(40);
  expect(fill).toBeCloseTo(225, -1);
  expect(rough).toBeCloseTo(217, -1);
});

test('a blend mode, the eyedropper and the fill do not see a skin', async () => {
  const shot = await shotWith(2, 2, [1]);
  const { settings, toolMode, history, cursor } = shot.editor;
  shot.onion.setEnabled(true);
  expect(lit(shot, xOf(1))).not.toEqual(PAPER);
  toolMode.choose('eyedropper');
  shot.pen.stroke([xOf(1), 150]);
  await shot.idle();
  expect(settings.state.getState().color.hex).toBe('#FFFFFF');

  settings.setColor({ hex: '#3A7BD5', alpha: 1 });
  toolMode.choose('fill');
  shot.pen.stroke([600, 600]);
  expect(await shot.pixel(xOf(1), 150)).toEqual([58, 123, 213, 255]);
  const { drawing, layer } = cursor.current;
  history.commit({
    type: 'updateLayer',
    drawingId: drawing!.id,
    layerId: layer!.id,
    set: { blendMode: 'screen' },
  });
  expect(lit(shot, xOf(1))).toEqual([58, 123, 213, 255]);
});

test('after a jump the drawing shows first and its skins follow, and after a step they are ready', async () => {
  const shot = await shotWith(9, 1);
  shot.onion.setCount('before', 2);
  shot.onion.setCount('after', 2);
  lit(shot, 0);
  goTo(shot, 6);
  expect(shot.onScreen(xOf(6), 150)).toEqual(INK);
  expect(shot.onScreen(xOf(8), 150)).toEqual(PAPER);
  const furthest = lit(shot, xOf(8));
  expect(furthest).not.toEqual(PAPER);
  goTo(shot, 7);
  expect(shot.onScreen(xOf(9), 150)).toEqual(furthest);
});

test('a flip shows a neighbour and springs back, while a stroke goes on landing on its own drawing', async () => {
  const shot = await shotWith(4, 3);
  const { flipper } = shot;
  const inked = () => [1, 2, 3, 4].filter((n) => String(shot.onScreen(xOf(n), 150)) !== String(PAPER));
  shot.onion.setEnabled(true);
  lit(shot, 0);
  expect(inked()).toEqual([2, 3]);

  shot.pen.down([600, 400]);
  flipper.hold('back', -1);
  shot.pen.moveTo([700, 400]);
  expect(inked()).toEqual([2]);
  expect(shot.onScreen(650, 400)).toEqual(PAPER);
  flipper.hold('forward', 1);
  flipper.release('back');
  expect(inked()).toEqual([4]);
  flipper.release('forward');
  flipper.hold('thumb', -3);
  expect(inked()).toEqual([1]);
  shot.pen.up();
  flipper.release('thumb');
  expect(inked()).toEqual([2, 3]);
  expect(await shot.pixel(650, 400)).toEqual(INK);

  shot.editor.history.undo();
  expect(await shot.pixel(650, 400)).toEqual([0, 0, 0, 0]);
  expect(shot.editor.cursor.current.drawing).toBe(shot.drawings()[2]);
});

test('a roll runs through the neighbours in order, and moving the playhead lets go of it', async () => {
  const shot = await shotWith(4, 3);
  shot.flipper.roll();
  const offsets = Array.from({ length: 6 }, () => {
    const { offset } = shot.flipper.state.getState();
    shot.wait(125);
    return offset;
  });
  expect(offsets).toEqual([-2, -1, 0, 1, -2, -1]);
  goTo(shot, 1);
  shot.wait(500);
  expect(shot.flipper.state.getState().offset).toBeUndefined();
});

test('a skin is shifted and turned, stays so while it is traced, and its drawing never changes', async () => {
  const shot = await shotWith(2, 2, [1]);
  const content = shot.content();
  shot.shifter.toggle();
  const tint = lit(shot, xOf(1));
  shot.pen.stroke([600, 400], [900, 600]);
  expect([lit(shot, xOf(1)), lit(shot, 400, 350)]).toEqual([PAPER, tint]);

  // The knob stands 42 points above the line's top, and goes a quarter of the way round.
  shot.mouse.stroke([400, 248], [500, 350]);
  expect([lit(shot, 400, 310), lit(shot, 440, 350)]).toEqual([PAPER, tint]);
  shot.fingers.drag(
    [
      [600, 600],
      [700, 600],
    ],
    [
      [600, 400],
      [700, 400],
    ],
  );
  expect(lit(shot, 440, 150)).toEqual(tint);
  expect(shot.editor.view.state.getState().fitted).toBe(true);
  expect(shot.content()).toBe(content);

  shot.shifter.toggle();
  shot.pen.stroke([360, 150], [380, 150]);
  expect([lit(shot, 370), lit(shot, 440)]).toEqual([INK, tint]);
  shot.editor.history.undo();
  expect([lit(shot, 370), lit(shot, 440)]).toEqual([tint, tint]);
  shot.shifter.reset();
  expect([lit(shot, xOf(1)), lit(shot, 440)]).toEqual([tint, PAPER]);
});

test('with no skin to shift it says so, and the pen still draws', async () => {
  const shot = await shotWith(1, 1, []);
  shot.shifter.toggle();
  shot.pen.stroke([100, 100], [200, 100]);
  expect(shot.messages).toEqual(['No onion skin shows here, so there is nothing to shift.']);
  expect(await shot.pixel(150, 100)).toEqual(INK);
});

test('settings changed offline outlast a restart, are sent once the server is back, and reach another device', async () => {
  const shot = await openShot();
  await shot.save();
  const settingsOn = ({ editor }: Shot) => editor.lightTable.onion.state.getState();
  shot.network.intercept = OFFLINE;
  for (const count of [2, 3, 4]) shot.editor.lightTable.onion.setCount('after', count);
  let stored: unknown;
  await until(
    () => String(stored).includes('"after":4'),
    () => {
      shot.wait(100);
      void shot.store.get(`onion/${shot.id}`).then((value) => (stored = value));
    },
  );

  const restarted = await shot.openElsewhere({ store: shot.store, network: OFFLINE });
  const puts = () => restarted.requests.filter((each) => each === `PUT /shots/${shot.id}/onion-settings`);
  await until(() => puts().length === 1);
  expect(settingsOn(restarted)).toMatchObject({ enabled: true, after: 4 });
  let answer: OnionSettings | undefined;
  restarted.network.intercept = async (request, send) => {
    const response = await send();
    if (request === puts()[0]) answer = (await response.clone().json()) as OnionSettings;
    return response;
  };
  await until(
    () => answer !== undefined,
    () => restarted.wait(100),
  );

  const other = await shot.openElsewhere();
  await until(() => settingsOn(other).enabled);
  expect(settingsOn(other)).toEqual(settingsOn(shot));
});

test('a run of empty drawings is looked through once, however many steps are taken in it', async () => {
  const shot = await shotWith(4, 1, [1, 4]);
  const [first, empty, , last] = shot.drawings();
  let looks = 0;
  const watched = Object.defineProperty({ ...empty! }, 'hidden', { get: () => (looks++, false) });
  const drawings = [first!, ...Array.from({ length: 500 }, () => watched), last!];
  const sequence = { ...shot.content().sequences[0]!, drawings, loop: true };
  const content = { ...shot.content(), sequences: [sequence] };
  const around = (index: number) =>
    ([-1, 1] as const).map((side) =>
      neighboursAt(content, sequence, 1 + 2 * index, side, 6).map((each) => each.index),
    );

  for (let index = 1; index <= 500; index++) {
    expect(around(index)).toEqual([
      [0, 501],
      [501, 0],
    ]);
  }
  expect(around(0)).toEqual([[501], [501]]);
  expect(looks).toBeLessThanOrEqual(2 * 500);
});
