import { UnreachableError } from '@pegbar/sync';
import { memoryStore } from '@pegbar/sync/testing';
import { expect, test } from 'vitest';
import { openEditor } from './open-editor.ts';
import { countingSound, soundLoaded } from './sound/testing/sounding-shot.ts';
import { INK, OFFLINE, testStudio, until } from './testing/index.ts';
import { testDevice } from './testing/test-device.ts';

// Keeping shots on a device, and the cache under a real editor.

const { openShot, server } = testStudio();
const recordOf = (shot) => shot.editor.replica.state.getState().shot;
const downloads = (device) => device.requests.filter((request) => request.startsWith('GET /media'));
const filesIn = async (store) =>
  (await store.keys('')).filter((key) => /^(png|sound|thumbnail|journal|patch|unsent)\//.test(key));

/** A shot with a stroke on each of its drawings, and a device of the same person that has never seen it. */
async function drawnShot(drawings = 1, options = {}) {
  const shot = await openShot({ drawings });
  for (let i = 0; i < drawings; i++) {
    shot.timeline.seek(1 + 2 * i);
    shot.pen.stroke([100, 100]);
  }
  await shot.save();
  const tablet = await testDevice(server(), shot.api.token(), options);
  return { shot, tablet, ...tablet.workspace, filmId: recordOf(shot).filmId };
}

test('a kept shot opens offline with its pictures and sound, and follows what others change', async () => {
  const { shot, tablet, offline, cache, filmId } = await drawnShot(2);
  await shot.editor.sound.importClip(countingSound(1));
  await shot.save();
  expect(await offline.hasWhole(filmId, [shot.id])).toBe(false);
  await offline.keepShot(recordOf(shot));
  await offline.update();
  expect(await offline.hasWhole(filmId, [shot.id])).toBe(true);
  expect(tablet.requests.filter((request) => request.includes('/lock'))).toEqual([]);

  shot.pen.stroke([500, 500]);
  await shot.save();
  const before = downloads(tablet).length;
  await offline.update();
  await offline.update();
  expect(downloads(tablet)).toHaveLength(before + 1);

  await cache.freeUp();
  expect(await tablet.store.keys('thumbnail/')).toHaveLength(1);
  const away = await shot.openElsewhere({ store: tablet.store, network: OFFLINE });
  expect([await away.pixel(100, 100, 1), await away.pixel(500, 500, 3)]).toEqual([INK, INK]);
  await soundLoaded(away);
  expect(downloads(away)).toEqual([]);
});

test('a kept film takes in new shots and a new soundtrack, and gives its room back when let go', async () => {
  const { shot, tablet, offline, cache, filmId } = await drawnShot();
  await offline.keepFilm(filmId);
  await offline.update();
  const added = await shot.api.json('POST', `/films/${filmId}/shots`, { name: '020' });
  const sound = await shot.api.uploadSound(filmId, await countingSound(1).read());
  await shot.api.json('PUT', `/films/${filmId}/soundtrack`, { name: 'Score', sound });
  await offline.update();
  expect(await cache.freeUp()).toMatchObject({ cachedBytes: 0, workBytes: 0 });
  expect(await offline.hasWhole(filmId, [shot.id, added.id])).toBe(true);
  expect(await tablet.store.keys('sound/')).toHaveLength(2);

  await offline.stopKeeping(filmId);
  await cache.freeUp();
  expect(await filesIn(tablet.store)).toEqual([]);
  expect(await offline.hasWhole(filmId, [shot.id])).toBe(false);
});

test('a download shows its progress, stops when cancelled, and goes on from there after a lost connection', async () => {
  const { shot, tablet, offline, filmId } = await drawnShot(5);
  const answer = Promise.withResolvers();
  tablet.network.intercept = async (request, send) => (
    request.includes('/media') && (await answer.promise),
    send()
  );
  await offline.keepShot(recordOf(shot));
  const updated = offline.update();
  await until(() => downloads(tablet).length > 0);
  expect(offline.state.getState().progress).toEqual({ [shot.id]: 0, [filmId]: 0 });
  await offline.stopKeeping(shot.id);
  answer.resolve();
  await updated;
  expect(downloads(tablet)).toHaveLength(3);

  tablet.network.intercept = OFFLINE;
  await offline.keepShot(recordOf(shot));
  await offline.update();
  expect(offline.state.getState().failures[filmId]).toBeInstanceOf(UnreachableError);
  tablet.network.intercept = undefined;
  await offline.update();
  expect(offline.state.getState()).toMatchObject({ progress: {}, failures: {} });
  expect(downloads(tablet)).toHaveLength(5);
});

test('a shot that the server fails on does not keep the rest of its film from the device', async () => {
  const { shot, tablet, offline, filmId } = await drawnShot();
  const added = await shot.api.json('POST', `/films/${filmId}/shots`, { name: '020' });
  tablet.network.intercept = async (request, send) =>
    request.includes(`${shot.id}/frames`) ? new Response('', { status: 503 }) : send();
  await offline.keepFilm(filmId);
  await offline.update();
  expect(await offline.hasWhole(filmId, [shot.id, added.id])).toBe(true);
  expect(offline.state.getState().failures[filmId]).toMatchObject({ problem: { status: 503 } });
});

test("another tab's clean-up spares unsent strokes, their base and the undo history", async () => {
  const shot = await openShot();
  const { workspace: other } = await testDevice(server(), shot.api.token(), { store: shot.store });
  for (const x of [100, 200]) {
    shot.pen.stroke([x, 100]);
    await shot.save();
  }
  shot.network.intercept = OFFLINE;
  const first = (await shot.store.keys('png/')).map((key) => key.slice('png/'.length));
  shot.pen.stroke([300, 100]);
  const before = await filesIn(shot.store);
  await other.cache.freeUp();
  expect(await filesIn(shot.store)).toEqual(before);

  for (const key of first) shot.workspace.images.forget(key);
  shot.editor.history.undo();
  shot.editor.history.undo();
  expect(await shot.pixel(100, 100)).toEqual(INK);
});

test('what a crashed run left of its undone strokes is removed', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  shot.editor.history.undo();
  await shot.save();
  const store = memoryStore();
  await store.write({ put: await shot.store.entries('') });
  expect(await filesIn(store)).not.toEqual([]);
  await (await testDevice(server(), shot.api.token(), { store })).workspace.cache.tidy();
  expect([await filesIn(store), await store.keys('held/')]).toEqual([[], []]);
});

test('a full device makes room for a stroke, and never shows a failure', async () => {
  const { shot: seen, tablet, offline } = await drawnShot();
  await offline.keepShot(recordOf(seen));
  await offline.update();
  await offline.stopKeeping(seen.id);
  const [cached] = await tablet.store.keys('png/');
  const isFull = async ({ put = [] }) =>
    put.some(([key]) => key.startsWith('patch/')) && (await tablet.store.get(cached));
  const write = async (change) =>
    (await isFull(change))
      ? Promise.reject(new Error('database or disk is full'))
      : tablet.store.write(change);
  const shot = await openShot({ store: { ...tablet.store, write } });
  const statuses = new Set();
  shot.editor.replica.state.subscribe(({ save }) => statuses.add(save.status));
  shot.pen.stroke([100, 100]);
  await shot.save();
  expect([...statuses]).toEqual(['saving', 'saved']);
  expect(await tablet.store.get(cached)).toBeUndefined();
});

test('all of a deleted film leaves the device, unless work waits in it or a backup was restored', async () => {
  const store = memoryStore();
  const films = [];
  for (const kind of ['deleted', 'unsent', 'restored', 'living']) {
    const { shot, tablet, offline, filmId } = await drawnShot(1, { store });
    await offline.keepFilm(filmId);
    await offline.update();
    tablet.network.intercept = OFFLINE;
    if (kind === 'unsent') (await shot.openElsewhere({ store, network: OFFLINE })).timeline.addDrawing();
    if (kind === 'restored') {
      const [[key, copy]] = await store.entries(`shot/${shot.id}/`);
      await store.write({
        put: [[key, JSON.stringify({ ...JSON.parse(copy), epoch: 'before the restore' })]],
      });
    }
    films.push({ kind, shot, filmId });
  }
  for (const { shot, filmId } of films.slice(0, 3)) await shot.api.json('DELETE', `/films/${filmId}`);

  const { offline } = (await testDevice(server(), films[0].shot.api.token(), { store })).workspace;
  await offline.update();
  const whole = await Promise.all(films.map(({ shot, filmId }) => offline.hasWhole(filmId, [shot.id])));
  expect(whole).toEqual([false, true, true, true]);
  const { shot, filmId } = films[0];
  const left = (await store.keys('')).filter((key) => key.includes(shot.id) || key.includes(filmId));
  expect(left.filter((key) => !key.startsWith('lease/'))).toEqual([]);
});

test('a shot that the device has never seen fails to open offline, as out of reach', async () => {
  const { shot, tablet } = await drawnShot(1, { network: OFFLINE });
  await expect(openEditor(tablet.workspace, shot.id)).rejects.toBeInstanceOf(UnreachableError);
});
