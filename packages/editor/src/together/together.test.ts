import { TRANSPARENT } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { delivered } from '../live/testing/watched-shot.ts';
import { INK, OFFLINE, testStudio, until } from '../testing/index.ts';
import { drawTogether, heldBy, names } from './testing/draw-together.ts';

const studio = testStudio();
const revisionOf = (shot) => shot.editor.replica.state.getState().shot.revision;

test('two people paint two layers of one drawing at once, and neither fetches the shot', async () => {
  const { artist, mary, settle } = await drawTogether(studio);
  mary.editor.layers.add();
  await settle();
  artist.editor.cursor.selectLayer(artist.layers()[0].id);
  const before = mary.requests.length;
  artist.pen.stroke([100, 100]);
  mary.pen.stroke([200, 100]);
  await settle();
  expect([names(mary), await mary.pixel(100, 100), await artist.pixel(200, 100)]).toEqual([
    ['Layer 1', 'Layer 2'],
    INK,
    INK,
  ]);
  expect([...artist.messages, ...mary.messages]).toEqual([]);
  expect(mary.requests.slice(before).filter((request) => request.includes('/content'))).toEqual([]);
});

test('saves of other layers wait for my pen to lift, but a change of timing does not', async () => {
  const { artist, mary, settle } = await drawTogether(studio, 2);
  mary.timeline.seek(3);
  mary.pen.down([200, 100]);
  const [before, asked] = [revisionOf(mary), mary.requests.length];
  async function saveAndDeliver(change) {
    change();
    await artist.save();
    await delivered(artist, mary);
  }
  for (const x of [100, 150]) await saveAndDeliver(() => artist.pen.stroke([x, 100]));
  expect(revisionOf(mary)).toBe(before);
  await saveAndDeliver(() => artist.timeline.setHold(artist.drawings()[1].id, 5));
  await until(() => revisionOf(mary) === before + 3);
  artist.timeline.seek(1);
  await saveAndDeliver(() => artist.pen.stroke([300, 100]));
  mary.pen.up();
  await until(() => revisionOf(mary) === before + 4);
  await settle();
  expect(mary.requests.slice(asked).filter((request) => request.includes('/content'))).toEqual([]);
  expect((await mary.openElsewhere({ store: mary.store, network: OFFLINE })).content()).toEqual(
    artist.content(),
  );
});

test('a layer is held from pen-down: others cannot paint, delete or merge it, and are told by whom', async () => {
  const { artist, mary, settle } = await drawTogether(studio, 2);
  artist.editor.layers.add();
  await settle();
  const [bottom, top] = artist.layers().map(({ id }) => id);
  mary.editor.cursor.selectLayer(top);
  mary.pen.down([100, 100]);
  await until(() => heldBy(artist).includes('Mary'));

  const before = artist.content();
  artist.pen.stroke([200, 100]);
  artist.editor.layers.delete([top]);
  artist.timeline.deleteDrawing(artist.drawings()[0].id);
  artist.editor.history.undo();
  artist.editor.layers.merge(() => {}, [bottom, top]);
  await until(() => artist.messages.length === 5);
  const reason = 'Mary is painting on “Layer 2”.';
  expect(artist.messages).toEqual([
    `${reason} Add a layer above it to paint here.`,
    ...Array(4).fill(reason),
  ]);
  expect(artist.content()).toBe(before);
  await expect(artist.api.json('DELETE', `/layers/${top}`)).rejects.toThrow(reason);
});

test('a layer is free once its painter has moved on or gone idle, and its paint is saved', async () => {
  const { artist, mary } = await drawTogether(studio, 2);
  const letGo = mary.editor.replica.holdUploads();
  mary.pen.stroke([100, 100]);
  await mary.idle();
  mary.timeline.seek(3);
  mary.pen.stroke([100, 100]);
  await until(() => heldBy(artist).length === 2);
  letGo();
  await mary.save();
  await until(() => heldBy(artist).length === 1);
  expect(await artist.pixel(100, 100, 1)).toEqual(INK);
  mary.wait(30_000);
  await until(() => heldBy(artist).length === 0);
});

test.each(['still down', 'lifted'])(
  'of two who start at the same instant, one gets a new layer (pens %s)',
  async (pens) => {
    const { artist, mary, settle } = await drawTogether(studio);
    artist.pen.down([100, 100]);
    mary.pen.down([200, 100]);
    expect([artist.onScreen(100, 100), mary.onScreen(200, 100)]).toEqual([INK, INK]);
    if (pens === 'still down') await until(() => heldBy(artist).length + heldBy(mary).length === 1);
    for (const { pen } of [artist, mary]) pen.up();
    await settle();
    expect(artist.layers().map(({ name, visible, conflictOf }) => [name, visible, conflictOf])).toEqual([
      ['Layer 1', true, null],
      ['Layer 2', true, null],
    ]);
    expect([await mary.pixel(100, 100), await artist.pixel(200, 100)]).toEqual([INK, INK]);
  },
);

test('a delete that crosses with a claim is skipped by the server', async () => {
  const { artist, mary, settle } = await drawTogether(studio, 2);
  artist.timeline.deleteDrawing(artist.drawings()[0].id);
  mary.pen.down([100, 100]);
  await until(() => heldBy(artist).includes('Mary'));
  await artist.save();
  mary.pen.up();
  await settle();
  expect([artist.holds(), await artist.pixel(100, 100, 1)]).toEqual([[2, 2], INK]);
  expect(artist.messages).toEqual(['A change was skipped. Mary is painting on “Layer 1”.']);
});

test('a painter who drops offline frees the layer, and their later paint follows the rules for late work', async () => {
  const { artist, mary, settle } = await drawTogether(studio);
  mary.pen.down([100, 100]);
  await until(() => heldBy(artist).length === 1);
  mary.sockets.cut();
  mary.network.intercept = OFFLINE;
  mary.pen.up();
  await until(() => heldBy(artist).length === 0);
  artist.pen.stroke([200, 100]);
  await artist.save();
  mary.network.intercept = undefined;
  await settle();
  expect(names(artist)).toEqual(['Layer 1', 'Layer 1 (conflict copy)']);
});

test('everyone stays on their drawing when someone retimes or reorders', async () => {
  const { artist, mary, settle } = await drawTogether(studio, 3);
  const [first, second] = artist.drawings().map(({ id }) => id);
  const place = () => [mary.editor.cursor.current.drawing.id, mary.editor.cursor.current.frame];
  mary.timeline.seek(4);
  artist.timeline.setHold(first, 10);
  await settle();
  expect(place()).toEqual([second, 12]);
  artist.editor.replica.submit({
    type: 'moveDrawing',
    drawingId: second,
    sequenceId: artist.content().sequences[0].id,
    place: { after: null },
  });
  await settle();
  expect(place()).toEqual([second, 2]);
});

test("undo takes back only one's own work", async () => {
  const { artist, mary, settle } = await drawTogether(studio, 2);
  artist.pen.stroke([100, 100]);
  mary.timeline.seek(3);
  mary.pen.stroke([200, 100]);
  await settle();
  artist.editor.history.undo();
  await settle();
  expect([await mary.pixel(100, 100, 1), await artist.pixel(200, 100, 3)]).toEqual([TRANSPARENT, INK]);
});

test.each([
  ['a stroke', (shot) => shot.pen.stroke([100, 100]), (shot) => shot.pen.stroke([200, 100])],
  [
    'a hold',
    (shot) => shot.timeline.setHold(shot.drawings()[0].id, 5),
    (shot) => shot.timeline.setHold(shot.drawings()[0].id, 9),
  ],
  [
    'a new drawing',
    (shot) => shot.timeline.addDrawing(),
    (shot) => (shot.timeline.seek(3), shot.editor.layers.add()),
  ],
])('undo declines where someone has built on %s', async (_, make, buildOn) => {
  const { artist, mary, rest } = await drawTogether(studio);
  make(artist);
  await rest();
  buildOn(mary);
  await rest();
  const before = artist.content();
  artist.editor.history.undo();
  expect(artist.content()).toBe(before);
  expect(artist.messages).toEqual([expect.stringMatching(/^That step cannot be undone\. .*since/)]);
});

test("undo goes ahead beside someone else's new drawing", async () => {
  const { artist, mary, settle } = await drawTogether(studio);
  artist.timeline.addDrawing();
  await settle();
  mary.timeline.addDrawing();
  await settle();
  artist.editor.history.undo();
  await settle();
  expect([mary.holds(), artist.messages]).toEqual([[2, 2], []]);
});
