import { TRANSPARENT } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { INK, OFFLINE, testStudio, until } from './testing/index.ts';

const { openShot, server } = testStudio();
const lockOf = (shot) => shot.editor.replica.lock;
const standingOf = (shot) => lockOf(shot).state.getState().standing;
const holderOf = async (shot) => (await shot.api.json('GET', `/shots/${shot.id}/lock`))?.name;

test('the second person can only watch, and is told who is editing', async () => {
  const shot = await openShot();
  const viewer = await shot.openAs('mary@example.com');
  viewer.pen.stroke([100, 100]);
  viewer.timeline.addDrawing();
  expect(viewer.messages).toEqual(Array(2).fill('Artist is editing this shot, so you can only watch.'));
  expect([viewer.saveState().status, viewer.content()]).toEqual(['saved', shot.content()]);
});

test('watching takes no lock, until the watcher chooses to edit', async () => {
  const shot = await openShot({ watch: true });
  shot.pen.stroke([100, 100]);
  expect([await holderOf(shot), await shot.pixel(100, 100)]).toEqual([undefined, TRANSPARENT]);
  await lockOf(shot).edit();
  shot.pen.stroke([100, 100]);
  expect([await holderOf(shot), await shot.pixel(100, 100)]).toEqual(['Artist', INK]);
});

test('heartbeats keep the lock without a socket', async () => {
  const shot = await openShot();
  const viewer = await shot.openAs('mary@example.com');
  for (let beat = 0; beat < 3; beat++) {
    server().advanceClock(40_000);
    const answered = Promise.withResolvers();
    shot.network.intercept = (_, send) => send().finally(answered.resolve);
    const before = shot.requests.length;
    await until(
      () => shot.requests.length > before,
      () => shot.wait(1_000),
    );
    await answered.promise;
  }
  expect(await holderOf(viewer)).toBe('Artist');
});

test('leaving frees the lock only once the outbox is sent, and whoever waited gets it', async () => {
  const shot = await openShot();
  const viewer = await shot.openAs('mary@example.com');
  const answer = Promise.withResolvers();
  shot.network.intercept = async (request, send) => (
    request.endsWith('/ops') && (await answer.promise),
    send()
  );
  shot.pen.stroke([100, 100]);
  shot.editor.close();
  await until(() => shot.requests.some((request) => request.endsWith('/ops')));
  expect(await holderOf(viewer)).toBe('Artist');
  answer.resolve();
  await until(
    () => standingOf(viewer) === 'editing',
    () => viewer.wait(100),
  );
  expect(await holderOf(viewer)).toBe('Mary');
});

test('watching a shot that is still saving frees its lock once the work is sent', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100]);
  shot.editor.close();
  const { replica } = await shot.workspace.shots.hold(shot.id, { watch: true });
  await replica.flush();
  await lockOf(shot).check();
  expect(standingOf(shot)).toBe('watching');
  await replica.lock.check();
  expect(await holderOf(shot)).toBeUndefined();
});

test('a viewer who leaves while their heartbeat takes the freed lock gives it back', async () => {
  const shot = await openShot();
  const viewer = await shot.openAs('mary@example.com');
  await lockOf(shot).release();
  await Promise.all([lockOf(viewer).check(), lockOf(viewer).release()]);
  expect(await holderOf(shot)).toBeUndefined();
});

test('the lock follows the device that its holder draws on', async () => {
  const tablet = await openShot();
  const laptop = await tablet.openElsewhere();
  await lockOf(tablet).check();
  expect([standingOf(tablet), standingOf(laptop)]).toEqual(['elsewhere', 'editing']);
  tablet.pen.stroke([100, 100]);
  await until(() => standingOf(tablet) === 'editing');
  await lockOf(laptop).check();
  expect([standingOf(laptop), await tablet.save()]).toEqual(['elsewhere', 'saved']);
});

test('a viewer hears no, then yes, and the former editor only watches', async () => {
  const shot = await openShot();
  const viewer = await shot.openAs('mary@example.com');
  for (const handOver of [false, true]) {
    await lockOf(viewer).ask();
    await lockOf(shot).answer(handOver);
    await lockOf(viewer).check();
    expect(lockOf(viewer).state.getState().wasDeclined).toBe(!handOver);
  }
  expect([standingOf(shot), standingOf(viewer)]).toEqual(['watching', 'editing']);
});

test('a stroke under way when an admin takes over is kept, waits on the device, and merges when they leave', async () => {
  const admin = await openShot({ watch: true });
  const mary = await admin.openAs('mary@example.com');
  mary.pen.down([100, 100]);
  await lockOf(admin).takeOver();
  await lockOf(mary).check();
  mary.pen.up();
  expect(await mary.editor.replica.flush()).toMatchObject({
    status: 'failed',
    reason: 'Artist is editing this shot.',
  });

  await lockOf(admin).release();
  await lockOf(mary).check();
  await until(() => mary.saveState().status === 'saved');
  await admin.editor.replica.refresh();
  expect(await admin.pixel(100, 100)).toEqual(INK);
});

test('a viewer whose server has gone can draw once the lock must have run out', async () => {
  const viewer = await (await openShot()).openAs('mary@example.com');
  viewer.network.intercept = OFFLINE;
  await lockOf(viewer).check();
  expect(standingOf(viewer)).toBe('locked');
  viewer.wait(61_000);
  await lockOf(viewer).check();
  expect(standingOf(viewer)).toBe('editing');
});
