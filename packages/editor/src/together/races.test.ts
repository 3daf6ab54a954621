import { expect, test } from 'vitest';
import { INK, OFFLINE, testStudio, until } from '../testing/index.ts';
import { drawTogether, heldBy, names } from './testing/draw-together.ts';

const studio = testStudio();

test('I stay on my layer when someone adds one above it', async () => {
  const { artist, mary, settle } = await drawTogether(studio);
  artist.pen.stroke([100, 100]);
  mary.editor.layers.add();
  await settle();
  expect([artist, mary].map(({ editor }) => editor.cursor.current.layer.name)).toEqual([
    'Layer 1',
    'Layer 2',
  ]);
});

test.each([
  ['eraser', ['Layer 1'], 'so it cannot be changed'],
  ['brush', ['Layer 1', 'Layer 2'], 'so this went on a new layer'],
])('the %s spoils no other drawing when its own is deleted under the pen', async (tool, layers, outcome) => {
  const { artist, mary, settle, rest } = await drawTogether(studio, 2);
  artist.timeline.seek(3);
  artist.pen.stroke([100, 100], [300, 100]);
  await rest();
  const { bitmapKey } = artist.layers()[0];
  // Without the socket, nothing holds the layer.
  mary.sockets.cut();
  mary.editor.toolMode.choose(tool);
  mary.pen.down([200, 50]);
  mary.pen.moveTo([200, 150]);
  artist.timeline.deleteDrawing(artist.drawings()[0].id);
  await artist.save();
  await mary.editor.replica.refresh();
  mary.pen.up();
  await settle();
  expect([names(mary), mary.layers()[0].bitmapKey]).toEqual([layers, bitmapKey]);
  expect(mary.messages).toEqual([`“Layer 1” has been deleted, ${outcome}.`]);
});

test('a shape is kept as a shape when the switch goes off under the pen', async () => {
  const { artist, mary } = await drawTogether(studio);
  mary.editor.toolMode.choose('shape');
  mary.pen.down([100, 100]);
  mary.pen.moveTo([300, 108]);
  mary.pen.moveTo([500, 100]);
  await artist.editor.replica.lock.setTogether(false);
  await until(() => mary.editor.replica.reasonReadOnly !== undefined);
  mary.pen.up();
  await mary.idle();
  expect([mary.messages, await mary.pixel(300, 100)]).toEqual([[], INK]);
});

test('layers are still held while the lock passes from a holder who has left', async () => {
  const { artist, mary } = await drawTogether(studio);
  // Mary's device does not get to take the lock yet.
  mary.network.intercept = OFFLINE;
  await artist.api.json('DELETE', `/shots/${artist.id}/lock`);
  artist.network.intercept = OFFLINE;
  mary.pen.down([100, 100]);
  await until(() => mary.editor.claims.isDecided(mary.layers()[0].id));
  expect(mary.sockets.received.findLast((text) => text.includes('"claims"'))).toContain('"name":"Mary"');
});

test('a layer is held while it is being moved', async () => {
  const { artist, mary, settle, rest } = await drawTogether(studio);
  mary.pen.stroke([100, 100], [300, 300]);
  await rest();
  await mary.idle();
  mary.editor.toolMode.choose('move');
  mary.pen.down([200, 200]);
  mary.pen.moveTo([500, 200]);
  await until(() => heldBy(artist).includes('Mary'));
  artist.pen.stroke([100, 500]);
  mary.pen.up();
  await settle();
  expect([await artist.pixel(500, 200), artist.messages]).toEqual([
    INK,
    [expect.stringContaining('Mary is painting')],
  ]);
});
