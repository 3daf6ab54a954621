import { layersIn } from '@pegbar/model';
import { TRANSPARENT } from '@pegbar/render/testing';
import { memoryStore } from '@pegbar/sync/testing';
import { expect, test } from 'vitest';
import { openEditor } from './open-editor.ts';
import { INK, OFFLINE, testStudio, until } from './testing/index.ts';

// The outbox, the journal and the save machine, driven through the editor against the real server.

const { openShot, server } = testStudio();
const uploads = (shot) => shot.requests.filter((request) => request.startsWith('PUT /media'));
const isOps = (request) => request.endsWith('/ops');
const problem = (status, detail) => Response.json({ status, title: 'Error', detail }, { status });

/** What a crash at this moment would leave. */
async function copyOf(store) {
  const copy = memoryStore();
  await copy.write({ put: await store.entries('') });
  return copy;
}

test('a change is sent by itself within two seconds, and is not called saved before the server answers', async () => {
  const shot = await openShot();
  const answer = Promise.withResolvers();
  shot.network.intercept = async (request, send) => (isOps(request) && (await answer.promise), send());
  shot.pen.stroke([100, 100]);
  shot.wait(2_000);
  await until(() => shot.requests.some(isOps));
  expect(shot.saveState().status).toBe('saving');
  answer.resolve();
  await until(() => shot.saveState().status === 'saved');
  expect(await (await shot.openElsewhere()).pixel(100, 100)).toEqual(INK);
});

test('someone who draws without a pause has each stroke sent within two seconds', async () => {
  const shot = await openShot();
  for (const y of [100, 200]) {
    const sent = shot.requests.filter(isOps).length;
    const startMs = shot.clock.now();
    for (let x = 100; shot.clock.now() - startMs < 1_800; x += 20) {
      shot.pen.stroke([x, y]);
      shot.wait(100);
    }
    // The clock stands still here, so the pen has not rested for longer than between any two strokes.
    await until(() => shot.requests.filter(isOps).length > sent);
    await shot.editor.replica.refresh();
    expect(await (await shot.openElsewhere({ watch: true })).pixel(100, y)).toEqual(INK);
  }
});

test('quick strokes on one layer are uploaded as one file', async () => {
  const shot = await openShot();
  for (let i = 0; i < 10; i++) shot.pen.stroke([100 + 20 * i, 100]);
  await shot.save();
  expect(uploads(shot)).toHaveLength(1);
  const other = await shot.openElsewhere();
  expect([await other.pixel(100, 100), await other.pixel(280, 100)]).toEqual([INK, INK]);
});

test('strokes survive a crash that comes before their PNG exists', async () => {
  const shot = await openShot();
  shot.pen.stroke([300, 300], [500, 300]);
  await shot.save();
  shot.pen.stroke([100, 100], [200, 100]);
  shot.editor.toolMode.choose('eraser');
  shot.pen.stroke([500, 250], [500, 350]);
  const store = await copyOf(shot.store);
  expect(await store.keys('journal/')).toHaveLength(2);

  const relaunched = await shot.openElsewhere({ store, network: OFFLINE });
  const pixels = async (on) => [await on.pixel(150, 100), await on.pixel(400, 300), await on.pixel(495, 300)];
  expect(await pixels(relaunched)).toEqual([INK, INK, TRANSPARENT]);
  relaunched.network.intercept = undefined;
  await relaunched.save();
  expect(await pixels(await shot.openElsewhere())).toEqual([INK, INK, TRANSPARENT]);
});

test('with the server stopped the icon fails at once, and it recovers by itself', async () => {
  const shot = await openShot();
  await server().stop();
  shot.pen.stroke([100, 100]);
  shot.wait(400);
  await until(() => shot.saveState().status === 'failed');
  shot.pen.stroke([200, 100]);
  expect(shot.saveState()).toEqual({
    status: 'failed',
    pendingOps: 2,
    reason: 'The server cannot be reached.',
  });

  await server().start();
  await until(
    () => shot.saveState().status === 'saved',
    () => shot.wait(100),
  );
  const other = await shot.openElsewhere();
  expect([await other.pixel(100, 100), await other.pixel(200, 100)]).toEqual([INK, INK]);
});

test('a busy server gets three retries before the icon fails', async () => {
  const shot = await openShot();
  const statusAtEachTry = [];
  shot.network.intercept = async (request) => {
    if (isOps(request)) statusAtEachTry.push(shot.saveState().status);
    return problem(503, 'Busy.');
  };
  shot.timeline.addDrawing();
  await until(
    () => statusAtEachTry.length === 5,
    () => shot.wait(100),
  );
  expect(statusAtEachTry).toEqual(['saving', 'saving', 'saving', 'saving', 'failed']);
});

test.each([401, 426, 507])(
  'a refusal with %i fails at once, says why, and keeps the outbox',
  async (status) => {
    const shot = await openShot();
    shot.network.intercept = async () => problem(status, 'The reason.');
    shot.pen.stroke([100, 100]);
    shot.wait(400);
    await until(() => shot.saveState().status === 'failed');
    expect(shot.saveState().reason).toBe('The reason.');
    await shot.workspace.shots.close();
    const later = await shot.openElsewhere({ store: shot.store });
    expect([await later.save(), await (await shot.openElsewhere()).pixel(100, 100)]).toEqual(['saved', INK]);
  },
);

test('ops whose answer was lost are applied once, even after a crash', async () => {
  const shot = await openShot();
  shot.network.intercept = async (request, send) => (isOps(request) ? send().then(OFFLINE) : send());
  shot.timeline.addDrawing();
  shot.pen.stroke([100, 100]);
  expect(await shot.save()).toBe('failed');
  const relaunched = await shot.openElsewhere({ store: await copyOf(shot.store) });
  shot.network.intercept = undefined;
  for (const device of [shot, relaunched]) {
    expect(await device.save()).toBe('saved');
    expect(layersIn(device.content().sequences)).toHaveLength(2);
    expect(device.messages).toEqual([]);
  }
});

test('a device that was restored from a backup has its new work taken, and not passed over as seen', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  await shot.save();
  const backup = await copyOf(shot.store);
  shot.pen.stroke([200, 100]);
  await shot.save();

  const restored = await shot.openElsewhere({ store: backup });
  restored.pen.stroke([300, 100]);
  expect(await restored.save()).toBe('saved');
  const other = await shot.openElsewhere();
  for (const x of [100, 200, 300]) expect(await other.pixel(x, 100)).toEqual(INK);
});

test('waiting work is sent after a relaunch without its shot being opened', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  const relaunched = await (await openShot()).openElsewhere({ store: await copyOf(shot.store) });
  await relaunched.workspace.shots.resume();
  await until(() => !relaunched.workspace.shots.hasWaitingWork);
  expect(await (await shot.openElsewhere()).pixel(100, 100)).toEqual(INK);
});

test('more than a batch of offline work arrives whole', async () => {
  const shot = await openShot();
  for (let i = 0; i < 620; i++) shot.timeline.addDrawing();
  await shot.save();
  expect(shot.requests.filter(isOps)).toHaveLength(2);
  expect((await shot.openElsewhere()).content()).toEqual(shot.content());
});

test('a shot that was saved many times opens with no connection, as it was left', async () => {
  const shot = await openShot();
  for (let i = 0; i < 105; i++) {
    shot.timeline.addDrawing();
    await shot.save();
  }
  const relaunched = await shot.openElsewhere({ store: await copyOf(shot.store), network: OFFLINE });
  expect(relaunched.content()).toEqual(shot.content());
  expect((await shot.store.keys('shot/')).length).toBeLessThan(10);
});

test('when two devices paint one layer, the later pixels go to one hidden copy', async () => {
  const shot = await openShot();
  const stale = await shot.openElsewhere();
  shot.pen.stroke([100, 100]);
  await shot.save();
  stale.network.intercept = OFFLINE;
  for (const x of [200, 300]) {
    stale.pen.stroke([x, 100]);
    await stale.save();
  }
  stale.network.intercept = undefined;
  await stale.save();

  // The open shot's banner says it.
  expect(stale.messages).toEqual([]);
  const [theirs, mine, ...more] = stale.layers();
  expect([theirs.visible, mine.visible, mine.conflictOf, more]).toEqual([true, false, theirs.id, []]);
  stale.editor.replica.submit({
    type: 'updateLayer',
    drawingId: stale.drawings()[0].id,
    layerId: mine.id,
    set: { visible: true },
  });
  await stale.save();
  const other = await shot.openElsewhere();
  for (const x of [100, 200, 300]) expect(await other.pixel(x, 100)).toEqual(INK);
});

test('pixels for a deleted drawing go to "Recovered", and someone who has left the shot hears of it, even if the answer is lost', async () => {
  const shot = await openShot({ drawings: 2 });
  const stale = await shot.openElsewhere();
  shot.timeline.deleteDrawing(shot.drawings()[0].id);
  await shot.save();
  stale.network.intercept = async (request, send) => (isOps(request) ? send().then(OFFLINE) : send());
  stale.pen.stroke([100, 100]);
  await stale.save();
  stale.editor.close();
  stale.network.intercept = undefined;
  await stale.save();
  expect(stale.messages).toEqual([expect.stringMatching(/^In “010”.*the hidden sequence “Recovered”/)]);
  await shot.editor.replica.refresh();
  shot.timeline.updateSequence(shot.content().sequences[1].id, { hidden: false });
  expect(await shot.pixel(100, 100, 1)).toEqual(INK);
});

test('two tabs that both draw with no connection lose nothing', async () => {
  const tab = await openShot({ drawings: 3 });
  const secondTab = await tab.openElsewhere({ store: tab.store });
  for (const [index, each] of [tab, secondTab, tab].entries()) {
    each.network.intercept = OFFLINE;
    each.timeline.seek(1 + 2 * index);
    each.pen.stroke([100, 100]);
    await each.save();
  }
  const relaunched = await tab.openElsewhere({ store: await copyOf(tab.store) });
  await relaunched.save();
  const other = await tab.openElsewhere();
  for (const frame of [1, 3, 5]) expect(await other.pixel(100, 100, frame)).toEqual(INK);
  expect(layersIn(other.content().sequences)).toHaveLength(3);
});

test('two tabs that reconnect together do not take the outbox from each other for ever', async () => {
  const tab = await openShot();
  tab.pen.stroke([100, 100]);
  const secondTab = await tab.openElsewhere({ store: tab.store });
  const held = [];
  // A slow link: an answer comes only after the other tab's next request, if it makes one.
  const slowLink = async (request, send) => {
    if (request.includes('/shots/')) {
      held.at(-1)?.();
      await new Promise((letGo) => (held.push(letGo), setTimeout(letGo, 300)));
    }
    return send();
  };
  for (const each of [tab, secondTab]) each.network.intercept = slowLink;
  secondTab.editor.replica.saveNow();
  await until(() => held.length === 1);
  tab.editor.replica.saveNow();
  await until(() => held.length > 10 || [tab, secondTab].some((each) => each.saveState().status === 'saved'));
  for (const each of [tab, secondTab]) each.network.intercept = undefined;
  expect(held.length).toBeLessThan(10);
  for (const each of [tab, secondTab]) expect(await each.save()).toBe('saved');
});

test('a tab stores a stroke at once, though another took the outbox while its request hangs', async () => {
  const tab = await openShot({ drawings: 2 });
  const answer = Promise.withResolvers();
  tab.network.intercept = async (request, send) => (isOps(request) && (await answer.promise), send());
  tab.pen.stroke([100, 100]);
  tab.editor.replica.saveNow();
  await until(() => tab.requests.some(isOps));
  await tab.openElsewhere({ store: tab.store, network: OFFLINE });
  tab.pen.stroke([200, 100]);
  try {
    await expect.poll(() => tab.store.keys('outbox/'), { timeout: 5_000 }).toHaveLength(2);
  } finally {
    answer.resolve();
  }
  tab.network.intercept = undefined;
  expect(await tab.save()).toBe('saved');
  const other = await tab.openElsewhere();
  expect([await other.pixel(100, 100), await other.pixel(200, 100)]).toEqual([INK, INK]);
  expect(other.layers()).toHaveLength(1);
});

test('a tab can undo to a file that another tab made and never sent', async () => {
  const tab = await openShot();
  tab.pen.stroke([100, 100]);
  const secondTab = await tab.openElsewhere({ store: tab.store });
  secondTab.pen.stroke([200, 100]);
  await secondTab.save();
  await tab.save();
  tab.editor.close();
  await tab.editor.replica.close();

  secondTab.editor.history.undo();
  await secondTab.save();
  expect(secondTab.messages).toEqual([]);
  const other = await tab.openElsewhere();
  expect([await other.pixel(100, 100), await other.pixel(200, 100)]).toEqual([INK, TRANSPARENT]);
});

test('work that ends after its shot was closed is refused aloud, and not dropped in silence', async () => {
  const shot = await openShot();
  shot.editor.close();
  const reopened = await openEditor(shot.workspace, shot.id);
  shot.timeline.addDrawing();
  expect(shot.messages).toEqual(['The shot was closed before that was finished.']);
  expect(shot.content()).toEqual(reopened.previews.content);
});

test('a full device says so, and saves everything once there is room', async () => {
  const store = memoryStore();
  const disk = { full: false };
  const write = (change) =>
    disk.full && change.put?.length ? Promise.reject(new Error('quota')) : store.write(change);
  const shot = await openShot({ store: { ...store, write } });
  disk.full = true;
  shot.pen.stroke([100, 100]);
  shot.pen.stroke([200, 100]);
  await until(() => shot.saveState().status === 'failed');
  expect(shot.saveState().reason).toContain('storage may be full');
  shot.workspace.images.forget(shot.layers()[0].bitmapKey);

  disk.full = false;
  expect(await shot.save()).toBe('saved');
  const other = await shot.openElsewhere();
  expect([await other.pixel(100, 100), await other.pixel(200, 100)]).toEqual([INK, INK]);
});

test('a device that picked a key which another has used picks again', async () => {
  const shot = await openShot({ random: () => 0.5 });
  const twin = await shot.openElsewhere({ random: () => 0.5 });
  shot.pen.stroke([100, 100]);
  twin.pen.stroke([200, 100], [300, 100]);
  expect(twin.layers()[0].bitmapKey).toBe(shot.layers()[0].bitmapKey);
  await shot.save();
  await twin.save();
  expect(new Set(twin.layers().map(({ bitmapKey }) => bitmapKey)).size).toBe(2);
  expect([await twin.pixel(100, 100), await twin.pixel(250, 100)]).toEqual([INK, TRANSPARENT]);
});

test('a file that exists nowhere does not jam the work behind it', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  shot.timeline.addDrawing();
  const store = await copyOf(shot.store);
  await store.write({ remove: await store.keys('journal/') });
  const relaunched = await shot.openElsewhere({ store });
  expect(await relaunched.save()).toBe('saved');
  expect(relaunched.holds()).toEqual([2, 2]);
  expect(relaunched.messages).toEqual([
    'A change was left out, because neither this device nor the server has its file.',
  ]);
});

test('nor does a move of the layer that showed that file', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  const [{ id: layerId, bitmapKey, transform }] = shot.layers();
  shot.timeline.addDrawing();
  shot.editor.replica.submit({
    type: 'setBitmap',
    drawingId: shot.drawings()[0].id,
    layerId,
    saw: { bitmapKey, transform },
    picture: { bitmapKey, transform: [1, 0, 0, 1, 300, 300] },
  });
  const store = await copyOf(shot.store);
  await store.write({ remove: await store.keys('journal/') });
  const relaunched = await shot.openElsewhere({ store });
  expect(await relaunched.save()).toBe('saved');
  expect((await shot.openElsewhere()).holds()).toEqual([2, 2]);
});

test('once a shot is closed and saved, the device keeps only the files that it shows', async () => {
  const shot = await openShot();
  for (let i = 0; i < 6; i++) {
    shot.pen.stroke([100 + 20 * i, 100]);
    if (i % 2 === 1) await shot.save();
  }
  const { bitmapKey } = shot.layers()[0];
  shot.editor.close();
  const files = async () =>
    (await shot.store.keys('')).filter((key) => /^(png|journal|patch|unsent)\//.test(key));
  await expect.poll(files).toEqual([`png/${bitmapKey}`]);
});
