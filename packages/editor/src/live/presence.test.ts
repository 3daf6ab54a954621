import { newLayer } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { INK, testStudio, until } from '../testing/index.ts';
import { delivered, othersIn, watch } from './testing/watched-shot.ts';

const { openShot, server } = testStudio();

async function longShot() {
  const artist = await openShot({ live: true });
  artist.timeline.setHold(artist.drawings()[0].id, 48);
  await artist.save();
  return { artist, viewer: await watch(artist) };
}

test("a follower keeps to the leader's frame and playback, until it moves by itself", async () => {
  const { artist, viewer } = await longShot();
  const { cursor, playback, live } = viewer.editor;
  artist.editor.cursor.seek(20);
  await delivered(artist, viewer);
  expect([othersIn(viewer)[0].frame, cursor.current.frame]).toEqual([20, 1]);
  live.following.start(othersIn(viewer)[0].userId);
  expect(cursor.current.frame).toBe(20);

  artist.editor.playback.setRange({ first: 10, last: 30 });
  artist.editor.playback.play('backward');
  await delivered(artist, viewer);
  viewer.clock.advance(500);
  viewer.drawFrame();
  expect([playback.direction, cursor.current.frame]).toEqual(['backward', 29]);

  artist.editor.playback.pause();
  artist.editor.cursor.seek(7);
  await delivered(artist, viewer);
  expect([playback.state.getState(), cursor.current.frame]).toEqual([
    { direction: undefined, range: undefined },
    7,
  ]);

  cursor.seek(3);
  artist.editor.cursor.seek(40);
  await delivered(artist, viewer);
  expect([live.following.state.getState().userId, cursor.current.frame]).toEqual([undefined, 3]);
});

test('with the socket down presence hides and saving goes on, and coming back catches up', async () => {
  const { artist, viewer } = await longShot();
  for (const shot of [artist, viewer]) shot.sockets.cut();
  await until(() => othersIn(viewer).length + othersIn(artist).length === 0);
  artist.pen.stroke([100, 100], [400, 100]);
  artist.editor.cursor.seek(5);
  expect(await artist.save()).toBe('saved');

  for (const shot of [artist, viewer]) shot.sockets.mend();
  await until(() => othersIn(viewer)[0]?.frame === 5 && viewer.layers()[0].bitmapKey !== null);
  expect(await viewer.pixel(200, 100)).toEqual(INK);
});

test('a change that is too large for a message is fetched', async () => {
  const { artist, viewer } = await longShot();
  const drawingId = artist.drawings()[0].id;
  const ops = Array.from({ length: 250 }, () => ({
    type: 'addLayer',
    drawingId,
    place: { after: null },
    layer: newLayer({ id: randomUUID(), name: 'Layer' }),
  }));
  await artist.api.json('POST', `/shots/${artist.id}/ops`, { ops });
  await until(() => viewer.layers().length === 251);
  expect(viewer.sockets.received.filter((text) => text.includes('"revised"'))).toHaveLength(1);
});

test('after a restart of the server, devices find each other again by themselves', async () => {
  const { artist, viewer } = await longShot();
  await server().stop();
  await until(() => othersIn(viewer).length + othersIn(artist).length === 0);
  await server().start();
  for (const { clock } of [artist, viewer]) clock.advance(500);
  await until(() => othersIn(viewer).length === 1);
  expect(othersIn(viewer)[0].name).toMatch(/artist/i);
});

test("a follower goes on following when the leader's retiming moves its drawing", async () => {
  const { artist, viewer } = await longShot();
  artist.timeline.addDrawing();
  await artist.save();
  await until(() => viewer.drawings().length === 2);
  await delivered(artist, viewer);
  viewer.editor.live.following.start(othersIn(viewer)[0].userId);
  expect(viewer.editor.cursor.current.frame).toBe(49);

  artist.timeline.setHold(artist.drawings()[0].id, 100);
  artist.editor.cursor.seek(49);
  await artist.save();
  await until(() => viewer.holds()[0] === 100);
  expect(viewer.editor.cursor.current.frame).toBe(49);
  artist.editor.cursor.seek(5);
  await delivered(artist, viewer);
  expect(viewer.editor.cursor.current.frame).toBe(5);
});

test('following can start before the leader has been heard of', async () => {
  const artist = await openShot({ drawings: 3, live: true });
  artist.timeline.seek(5);
  const viewer = await watch(artist);
  await delivered(artist, viewer);
  viewer.sockets.cut();
  await until(() => othersIn(viewer).length === 0);
  viewer.editor.live.following.start(artist.editor.replica.painter.userId);
  viewer.sockets.mend();
  await until(() => othersIn(viewer).length === 1);
  expect(viewer.editor.cursor.current.frame).toBe(5);
});
