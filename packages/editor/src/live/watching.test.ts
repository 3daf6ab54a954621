import { graphics, TRANSPARENT } from '@pegbar/render/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { INK, testStudio, until } from '../testing/index.ts';
import { delivered, othersIn, watch } from './testing/watched-shot.ts';

const { openShot } = testStudio();
const PAPER = [255, 255, 255, 255];
const RED = [255, 0, 0, 255];

async function watchedShot(options = {}) {
  const artist = await openShot({ live: true, ...options });
  artist.editor.settings.adjust('brush', { smoothing: 0, width: 20 });
  const viewer = await watch(artist);
  const revision = (shot) => shot.editor.replica.state.getState().shot.revision;
  const isPreviewing = () => viewer.editor.live.pens.getState().size > 0;
  return {
    artist,
    viewer,
    /** What the viewer's screen shows once it has heard all that the artist did. */
    async seen(...spots) {
      await delivered(artist, viewer);
      return spots.map(([x, y]) => viewer.onScreen(x, y));
    },
    /** Saves, and gives each colour that a spot had on any frame until no preview was left. */
    async saveWatching(x, y) {
      const colours = new Set();
      let isSaved = false;
      const saving = artist.save().then(() => (isSaved = true));
      const look = () => colours.add(String(viewer.onScreen(x, y)));
      await until(() => isSaved && revision(viewer) === revision(artist) && !isPreviewing(), look);
      await saving;
      look();
      return [...colours];
    },
  };
}

test('a viewer has ink and a pen before the pen lifts, but only on its screen', async () => {
  const { artist, viewer, seen } = await watchedShot();
  artist.pen.down([100, 100]);
  artist.pen.moveTo([400, 100]);
  expect(await seen([200, 100], [500, 100])).toEqual([INK, PAPER]);
  expect([...viewer.editor.live.pens.getState()]).toMatchObject([
    [othersIn(viewer)[0].peerId, { x: 400, y: 100 }],
  ]);

  viewer.mouse.down([200, 100], { alt: true });
  viewer.mouse.up();
  expect(viewer.editor.settings.state.getState().color.hex).toBe('#FFFFFF');
  expect(await viewer.pixel(200, 100)).toEqual(TRANSPARENT);
  expect(viewer.editor.history.state.getState().canUndo).toBe(false);
});

test('translucent strokes neither vanish nor double while their file replaces them', async () => {
  const { artist, viewer, seen, saveWatching } = await watchedShot();
  artist.editor.settings.setColor({ hex: '#000000', alpha: 0.4 });
  for (const y of [100, 200]) {
    // Two strokes to a save, on an empty layer and then on one with a file.
    artist.pen.stroke([100, y], [400, y]);
    artist.pen.stroke([100, y + 40], [400, y + 40]);
    expect(await seen([200, y], [200, y + 40], [200, 100])).toEqual(Array(3).fill([153, 153, 153, 255]));
    expect(await saveWatching(200, y)).toEqual(['153,153,153,255']);
    expect((await viewer.pixel(200, y + 40))[3]).toBe(102);
  }
});

test('the eraser, alpha lock and a selection act on a moved layer as they do for the artist', async () => {
  const { artist, seen, saveWatching } = await watchedShot();
  const { toolMode, settings, layers, selection } = artist.editor;
  artist.pen.stroke([100, 100], [700, 100]);
  toolMode.choose('move');
  artist.pen.stroke([250, 100], [250, 300]);
  toolMode.choose('brush');
  layers.update(artist.layers()[0].id, { alphaLocked: true });
  await saveWatching(0, 0);

  toolMode.choose('eraser');
  artist.pen.stroke([200, 250], [200, 350]);
  toolMode.choose('brush');
  settings.setColor({ hex: '#FF0000' });
  artist.pen.stroke([300, 250], [300, 350]);
  const outline = [
    { x: 400, y: 0 },
    { x: 500, y: 0 },
    { x: 500, y: 720 },
    { x: 400, y: 720 },
  ];
  selection.setState({ outline });
  artist.pen.down([420, 300]);
  artist.pen.moveTo([650, 300]);
  const spots = [
    [200, 300],
    [300, 300],
    [300, 260],
    [450, 300],
    [600, 300],
  ];
  expect(await seen(...spots)).toEqual([PAPER, RED, PAPER, RED, INK]);
  expect(spots.map(([x, y]) => artist.onScreen(x, y))).toEqual([PAPER, RED, PAPER, RED, INK]);
});

test('a snapped shape replaces the stroke, and a cancelled or undone stroke goes at once', async () => {
  const { artist, seen, saveWatching } = await watchedShot();
  artist.editor.settings.adjust('brush', { width: 6 });
  artist.pen.down([100, 100]);
  artist.pen.moveTo([400, 112], [700, 100]);
  expect(await seen([400, 112], [400, 100])).toEqual([INK, PAPER]);
  artist.wait(700);
  expect(await seen([400, 112], [400, 100])).toEqual([PAPER, INK]);
  artist.pen.up();

  artist.pen.stroke([100, 300], [400, 300]);
  expect(await seen([200, 300])).toEqual([INK]);
  artist.editor.history.undo();
  expect(await seen([200, 300], [400, 100])).toEqual([PAPER, INK]);

  artist.wait(200);
  const finger = artist.finger(0);
  finger.down([100, 500]);
  finger.moveTo([130, 500]);
  expect(await seen([110, 500])).toEqual([INK]);
  artist.finger(1).down([400, 500]);
  expect(await seen([110, 500])).toEqual([PAPER]);
  expect(await saveWatching(400, 100)).toEqual([String(INK)]);
});

test('a stroke that is saved only as part of a later fill still gives way to it', async () => {
  const { artist, viewer, seen, saveWatching } = await watchedShot();
  artist.pen.stroke([100, 100], [400, 100]);
  artist.editor.toolMode.choose('fill');
  artist.editor.settings.setColor({ hex: '#FF0000' });
  artist.pen.stroke([200, 100]);
  await seen([200, 100]);
  await saveWatching(200, 100);
  expect(viewer.onScreen(200, 100)).toEqual(RED);
});

test('a stroke past the end shows in the drawing that it is about to make', async () => {
  const { artist, viewer, seen, saveWatching } = await watchedShot();
  for (const shot of [artist, viewer]) shot.editor.cursor.seek(10);
  viewer.drawFrame();
  artist.pen.down([100, 100]);
  artist.pen.moveTo([400, 100]);
  expect(await seen([200, 100])).toEqual([INK]);
  expect(viewer.drawings()).toHaveLength(1);
  artist.pen.up();
  expect(await saveWatching(200, 100)).toEqual([String(INK)]);
  expect(viewer.holds()).toEqual(artist.holds());
});

test("someone who joins mid-stroke sees all of it, in a round tip if it is the artist's own", async () => {
  const { artist, viewer, seen } = await watchedShot();
  artist.editor.settings.adjust('brush', { tipKey: 'users/someone/tips/own.png', opacity: 0.4 });
  artist.editor.settings.setColor({ hex: '#000000' });
  artist.pen.down([100, 100]);
  artist.pen.moveTo([400, 100]);
  const late = await watch(artist, 'late@example.com');
  artist.pen.moveTo([600, 100]);
  await delivered(artist, late);
  const grey = [153, 153, 153, 255];
  expect([late.onScreen(110, 100), late.onScreen(550, 100)]).toEqual([grey, grey]);
  expect(await seen([110, 100], [550, 100])).toEqual([grey, grey]);
  expect(othersIn(viewer)).toHaveLength(2);
});

test('a stroke on another frame costs nothing until the viewer goes there', async () => {
  const { artist, viewer } = await watchedShot({ drawings: 2 });
  artist.timeline.nextDrawing();
  artist.pen.down([100, 100]);
  artist.pen.moveTo([400, 100]);
  const [begin, surfaces] = [vi.spyOn(viewer.workspace.strokes, 'begin'), vi.spyOn(graphics, 'makeSurface')];
  onTestFinished(() => surfaces.mockRestore());
  await delivered(artist, viewer);
  expect(viewer.onScreen(200, 100)).toEqual(PAPER);
  expect([begin.mock.calls, surfaces.mock.calls]).toEqual([[], []]);
  viewer.timeline.nextDrawing();
  expect(viewer.onScreen(200, 100)).toEqual(INK);
});

test('the strokes of an artist who vanishes go too', async () => {
  const { artist, viewer, seen } = await watchedShot();
  artist.pen.stroke([100, 100], [400, 100]);
  artist.pen.down([100, 200]);
  artist.pen.moveTo([400, 200]);
  expect(await seen([200, 100], [200, 200])).toEqual([INK, INK]);
  artist.sockets.cut();
  await until(() => othersIn(viewer).length === 0);
  expect([viewer.onScreen(200, 100), viewer.onScreen(200, 200)]).toEqual([INK, PAPER]);
  viewer.clock.advance(2_000);
  expect(viewer.onScreen(200, 100)).toEqual(PAPER);
});

test('while I draw, only two strokes of others are started, and the rest show when my pen lifts', async () => {
  const { artist, viewer, seen } = await watchedShot();
  artist.editor.layers.add();
  await artist.save();
  await artist.editor.replica.lock.setTogether(true);
  await viewer.editor.replica.lock.edit();
  await until(() => viewer.layers().length === 2);
  viewer.editor.cursor.selectLayer(viewer.layers()[0].id);
  viewer.pen.down([900, 600]);

  const spots = [100, 150, 200, 250, 300].map((y) => [150, y]);
  for (const [, y] of spots) artist.pen.stroke([100, y], [200, y]);
  await delivered(artist, viewer);
  for (let frame = 0; frame < 10; frame++) viewer.drawFrame();
  expect(await seen(...spots)).toEqual([PAPER, PAPER, PAPER, INK, INK]);
  viewer.pen.up();
  expect(await seen(...spots)).toEqual([INK, INK, INK, INK, INK]);
});
