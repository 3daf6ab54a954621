import { graphics, pixelAt, TRANSPARENT } from '@pegbar/render/testing';
import { backUp } from '@pegbar/server/testing';
import { memoryStore } from '@pegbar/sync/testing';
import { expect, test } from 'vitest';
import { drive, INK, OFFLINE, testStudio, until } from '../testing/index.ts';
import { drawingFiles } from './drawing-files.ts';

const { openShot, server } = testStudio();
const strandedOn = (device) => device.workspace.shots.stranded.getState();
const flush = (shot) => shot.editor.replica.flush();
const shotNames = async ({ api, content }) =>
  (await api.json('GET', `/films/${content().filmId}/shots`)).map(({ name }) => name);
const open = (device, { id }) => drive(server(), device.api.token(), id, { watch: true });
const isUpload = (request) => request.startsWith('PUT /media');
const isOps = (request) => request.endsWith('/ops');

/** Mary has drawn offline, and the admin has had the shot since. */
async function lockedOut() {
  const admin = await openShot({ watch: true });
  const mary = await admin.openAs('mary@example.com');
  mary.pen.stroke([100, 100]);
  await admin.editor.replica.lock.takeOver();
  await flush(mary);
  return { admin, mary };
}

test('Reload discards the outbox, the journal and undo, and shows what others have saved', async () => {
  const shot = await openShot();
  const other = await shot.openElsewhere();
  other.pen.stroke([300, 100]);
  await other.save();
  shot.pen.stroke([100, 100]);
  shot.timeline.addDrawing();
  await shot.editor.replica.reload();
  expect([shot.content(), shot.saveState().status]).toEqual([other.content(), 'saved']);
  expect(shot.editor.history.state.getState().canUndo).toBe(false);
  expect((await shot.store.keys('')).filter((key) => /^(outbox|journal|patch|unsent)\//.test(key))).toEqual(
    [],
  );
  expect(shot.requests.filter(isOps)).toEqual([]);
});

test('offline, Reload returns to the last confirmed copy, and later work is still taken', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  await shot.save();
  shot.network.intercept = OFFLINE;
  shot.pen.stroke([200, 100]);
  await flush(shot);
  await expect(shot.editor.replica.reload()).rejects.toThrow('cannot be reached');
  expect([await shot.pixel(100, 100), await shot.pixel(200, 100)]).toEqual([INK, TRANSPARENT]);
  shot.network.intercept = undefined;
  shot.pen.stroke([300, 100]);
  await shot.save();
  expect((await shot.openElsewhere()).content()).toEqual(shot.content());
  expect(await shot.pixel(300, 100)).toEqual(INK);
});

test('Reload does not discard what another tab has added to the work that it counted', async () => {
  const shot = await openShot();
  shot.network.intercept = OFFLINE;
  shot.pen.stroke([100, 100]);
  await flush(shot);
  const tab = await shot.openElsewhere({ store: shot.store, network: OFFLINE });
  await tab.pixel(100, 100);
  tab.pen.stroke([200, 100]);
  await flush(tab);
  await expect(shot.editor.replica.reload()).rejects.toThrow('nothing was discarded');
  expect([shot.saveState().pendingOps, await shot.pixel(200, 100)]).toEqual([2, INK]);
});

test('Reload works on a full device, and while a file is on its way', async () => {
  const store = memoryStore();
  const disk = { full: false };
  const write = (change) =>
    disk.full && change.put?.length ? Promise.reject(new Error('quota')) : store.write(change);
  const shot = await openShot({ store: { ...store, write } });
  const upload = Promise.withResolvers();
  shot.network.intercept = async (request, send) => (isUpload(request) && (await upload.promise), send());
  shot.pen.stroke([100, 100]);
  shot.editor.replica.saveNow();
  await until(() => shot.requests.some(isUpload));
  disk.full = true;
  shot.pen.stroke([200, 100]);
  const reloaded = shot.editor.replica.reload();
  await until(() => shot.saveState().status === 'saved');
  upload.resolve();
  await reloaded;

  disk.full = false;
  shot.pen.stroke([300, 100]);
  await shot.save();
  const other = await shot.openElsewhere();
  const pixels = [await other.pixel(100, 100), await other.pixel(200, 100), await other.pixel(300, 100)];
  expect(pixels).toEqual([TRANSPARENT, TRANSPARENT, INK]);
});

test('held uploads send no op, even from a save that was under way', async () => {
  const shot = await openShot();
  const upload = Promise.withResolvers();
  shot.network.intercept = async (request, send) => (isUpload(request) && (await upload.promise), send());
  shot.pen.stroke([100, 100]);
  shot.editor.replica.saveNow();
  await until(() => shot.requests.some(isUpload));
  const letGo = shot.editor.replica.holdUploads();
  upload.resolve();
  await shot.editor.replica.refresh();
  shot.wait(5_000);
  await shot.editor.replica.refresh();
  expect([shot.requests.filter(isOps), shot.saveState().pendingOps]).toEqual([[], 1]);
  letGo();
  expect(await shot.save()).toBe('saved');
});

test('a retry that a hold calls off leaves the failure, and its way out, on show', async () => {
  const { mary } = await lockedOut();
  const { replica } = mary.editor;
  replica.saveNow();
  const letGo = replica.holdUploads();
  await replica.refresh();
  expect([mary.saveState().obstacle, strandedOn(mary).length]).toEqual(['locked', 1]);
  letGo();
});

test('an artist saves locked-out work as a new shot, once though the answer is lost', async () => {
  const { admin, mary } = await lockedOut();
  const [work] = strandedOn(mary);
  mary.network.intercept = (request, send) =>
    request.endsWith('from-content') ? send().then(OFFLINE) : send();
  await expect(work.saveAsNewShot()).rejects.toThrow('cannot be reached');
  expect(mary.saveState().pendingOps).toBe(1);
  mary.network.intercept = undefined;
  const rescued = await work.saveAsNewShot();
  expect(await shotNames(admin)).toEqual(['010', '010 (rescued)']);
  expect(await (await open(admin, rescued)).pixel(100, 100)).toEqual(INK);
  expect([mary.saveState().status, strandedOn(mary), await mary.pixel(100, 100)]).toEqual([
    'saved',
    [],
    TRANSPARENT,
  ]);
});

test('work that was saved as a new shot is not also merged, though a second tab took the outbox meanwhile', async () => {
  const { mary } = await lockedOut();
  mary.network.intercept = async (request, send) => {
    if (request.endsWith('from-content')) await mary.openElsewhere({ store: mary.store, watch: true });
    return send();
  };
  await strandedOn(mary)[0].saveAsNewShot();
  expect([strandedOn(mary), await mary.store.keys('outbox/')]).toEqual([[], []]);
});

test('work on a deleted shot becomes a new shot, with the pixels that the server dropped', async () => {
  const shot = await openShot({ drawings: 2 });
  shot.pen.stroke([100, 100]);
  await shot.save();
  await shot.api.json('DELETE', `/shots/${shot.id}`);
  shot.timeline.seek(3);
  shot.pen.stroke([200, 100]);
  expect(await flush(shot)).toMatchObject({ status: 'failed', obstacle: 'gone' });
  const rescued = await open(shot, await strandedOn(shot)[0].saveAsNewShot());
  expect([await rescued.pixel(100, 100, 1), await rescued.pixel(200, 100, 3)]).toEqual([INK, INK]);
});

test('a removed member gets the drawings that they painted as files, and no others', async () => {
  const admin = await openShot({ drawings: 2, watch: true });
  const mary = await admin.openAs('mary@example.com');
  mary.pen.stroke([100, 100]);
  mary.timeline.updateSequence(mary.content().sequences[0].id, { name: '../a:b.' });
  await mary.save();
  await admin.api.json(
    'DELETE',
    `/films/${admin.content().filmId}/members/${mary.editor.replica.painter.userId}`,
  );
  mary.timeline.seek(3);
  mary.pen.stroke([200, 100]);
  await flush(mary);
  const { files, missing } = await drawingFiles(mary.workspace, strandedOn(mary)[0]);
  expect([Object.keys(files), missing]).toEqual([['01 .._a_b/frame 0003/01 Layer 1.png'], 0]);
  const image = await graphics.decodeImage(Object.values(files)[0]);
  expect([image.width(), pixelAt(image, 200, 100)]).toEqual([1280, INK]);
  image.dispose();
});

test.each([false, true])(
  'a duplicate includes unsent work (someone else has the lock: %s)',
  async (isLocked) => {
    const shot = await openShot();
    shot.pen.stroke([100, 100]);
    if (isLocked) {
      await shot.editor.replica.lock.release();
      await shot.openAs('mary@example.com');
    }
    const copy = await shot.workspace.shots.duplicate(shot.id);
    expect([copy.name, await (await open(shot, copy)).pixel(100, 100)]).toEqual(['010 copy', INK]);
    expect(shot.saveState().pendingOps).toBe(isLocked ? 1 : 0);
  },
);

test('after a restore the device keeps each shot that differs or is missing, open or not', async () => {
  const shot = await openShot();
  const { shots } = shot.workspace;
  const addShot = async (name) => {
    const made = await shot.api.json('POST', `/films/${shot.content().filmId}/shots`, { name });
    await shots.visit(made.id, async () => {});
  };
  await addShot('Same');
  const restore = await backUp(server());
  await addShot('Younger');
  shot.pen.stroke([100, 100]);
  await shot.save();
  await restore();

  await shot.editor.replica.refresh();
  await shots.checkEpoch();
  expect(await shot.pixel(100, 100)).toEqual(TRANSPARENT);
  const relaunched = await shot.openElsewhere({ store: shot.store });
  await relaunched.workspace.shots.resume();
  const kept = strandedOn(relaunched).toSorted((a, b) => a.shot.name.localeCompare(b.shot.name));
  expect(kept.map(({ shot, cause }) => [shot.name, cause])).toEqual([
    ['010', 'restored'],
    ['Younger', 'restored'],
  ]);
  expect(await (await open(shot, await kept[0].saveAsNewShot())).pixel(100, 100)).toEqual(INK);
  await kept[1].discard();
  expect(strandedOn(relaunched)).toEqual([]);
});

test('Reload, after a relaunch, leaves the files of a copy that a restore set aside', async () => {
  const shot = await openShot();
  const restore = await backUp(server());
  shot.pen.stroke([100, 100]);
  await shot.save();
  shot.pen.stroke([200, 100]);
  await restore();
  await shot.editor.replica.refresh();
  await shot.workspace.shots.close();

  const relaunched = await shot.openElsewhere({ store: shot.store });
  await relaunched.editor.replica.reload();
  await relaunched.workspace.shots.checkEpoch();
  const rescued = await open(shot, await strandedOn(relaunched)[0].saveAsNewShot());
  expect([await rescued.pixel(100, 100), await rescued.pixel(200, 100)]).toEqual([INK, INK]);
});

test('where a restore lost the film, the files hold its saved drawings as well as those that were waiting', async () => {
  const restore = await backUp(server());
  const shot = await openShot({ drawings: 2 });
  shot.pen.stroke([100, 100]);
  await shot.save();
  shot.timeline.seek(3);
  shot.pen.stroke([200, 100]);
  await restore();
  await flush(shot);
  await shot.workspace.shots.checkEpoch();
  const [work, ...more] = strandedOn(shot);
  const { files } = await drawingFiles(shot.workspace, work);
  expect([work.cause, more, Object.keys(files).length]).toEqual(['restored', [], 2]);
});

test('unsent work that meets a restored server is merged, and nothing is set aside if nothing was lost', async () => {
  const shot = await openShot();
  const restore = await backUp(server());
  shot.pen.stroke([100, 100]);
  await restore();
  expect(await shot.save()).toBe('saved');
  await shot.workspace.shots.checkEpoch();
  expect([strandedOn(shot), await (await shot.openElsewhere()).pixel(100, 100)]).toEqual([[], INK]);
});
