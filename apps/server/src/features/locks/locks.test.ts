import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { startTestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';

let server, admin, mary, ub;
beforeAll(async () => {
  server = await startTestServer();
  [admin, mary, ub] = await Promise.all(
    ['admin', 'mary', 'ub'].map((name) => signedIn(server, `${name}@example.com`)),
  );
});
afterAll(() => server.close());

/** A shot whose lock Mary holds, on her tablet. */
async function lockedShot() {
  const shot = await newShot(admin);
  for (const { user } of [mary, ub]) await server.addMember(shot.filmId, user.id, 'artist');
  const path = `/shots/${shot.id}/lock`;
  await mary.json('POST', path, { deviceId: 'tablet' });
  return {
    ...shot,
    path,
    lock: () => admin.json('GET', path),
    write: async (as) => (await as.send('POST', `/shots/${shot.id}/ops`, { ops: [shot.hold(5)] })).status,
    /** Lets time pass, with a heartbeat from Mary every 50 s. */
    async idleFor(minutes, more = {}) {
      for (let s = 0; s < minutes * 60; s += 50) {
        server.advanceClock(50_000);
        await mary.send('POST', path, { deviceId: 'tablet', heartbeat: true, ...more });
      }
    },
  };
}

test('only the holder writes, and others are told who that is', async () => {
  const shot = await lockedShot();
  expect([await shot.write(mary), await shot.write(ub), await shot.write(admin)]).toEqual([200, 423, 423]);
  const refusal = { status: 423, detail: 'Mary is editing this shot.', lock: { userId: mary.user.id } };
  expect(await ub.problem('POST', shot.path)).toMatchObject(refusal);
  expect(await ub.problem('PATCH', `/layers/${shot.layerId}`, { name: 'Mine' })).toMatchObject(refusal);
  expect(await ub.problem('DELETE', `/drawings/${shot.drawingId}`)).toMatchObject(refusal);
});

test('a lock runs out 60 s after its last heartbeat, and anyone writes while nobody holds it', async () => {
  const shot = await lockedShot();
  await shot.idleFor(2);
  server.advanceClock(55_000);
  expect(await shot.write(ub)).toBe(423);
  server.advanceClock(5_000);
  expect([await shot.lock(), await shot.write(ub)]).toEqual([null, 200]);
  expect(await ub.json('POST', shot.path)).toMatchObject({ userId: ub.user.id, name: 'Ub' });
});

test('of those who take a free lock at once, one gets it', async () => {
  const shot = await lockedShot();
  await mary.send('DELETE', shot.path);
  const answers = await Promise.all([admin, mary, ub].map((each) => each.send('POST', shot.path)));
  expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 423, 423]);
});

test("a person's lock follows their devices, and neither a heartbeat nor a late release takes it back", async () => {
  const shot = await lockedShot();
  await mary.json('POST', shot.path, { deviceId: 'laptop' });
  await mary.json('POST', shot.path, { deviceId: 'tablet', heartbeat: true });
  await mary.send('DELETE', `${shot.path}?deviceId=tablet`);
  await ub.send('DELETE', shot.path);
  expect(await shot.lock()).toMatchObject({ deviceId: 'laptop' });
  await mary.send('DELETE', `${shot.path}?deviceId=laptop`);
  expect(await shot.lock()).toBeNull();
});

test('only an admin takes over', async () => {
  const shot = await lockedShot();
  expect(await ub.problem('POST', shot.path, { takeOver: true })).toMatchObject({ status: 403 });
  await admin.json('POST', shot.path, { takeOver: true });
  expect([await shot.write(admin), await shot.write(mary)]).toEqual([200, 423]);
});

test('the holder declines a request or hands over, and nobody else answers it', async () => {
  const shot = await lockedShot();
  const ask = (as) => as.send('POST', `${shot.path}/request`);
  const answer = (as, handOver) => as.send('POST', `${shot.path}/answer`, { handOver });
  await ask(ub);
  expect([(await ask(admin)).status, (await answer(ub, true)).status]).toEqual([409, 423]);
  expect(await (await answer(mary, false)).json()).toMatchObject({ name: 'Mary', asker: null });
  expect((await answer(mary, true)).status).toBe(409);
  await ask(ub);
  expect(await (await answer(mary, true)).json()).toMatchObject({ name: 'Ub', asker: null });
});

test('a holder who leaves hands over to whoever is still asking', async () => {
  const shot = await lockedShot();
  await admin.json('POST', `${shot.path}/request`);
  await admin.send('DELETE', shot.path);
  await ub.json('POST', `${shot.path}/request`);
  await mary.send('DELETE', shot.path);
  expect(await shot.lock()).toMatchObject({ name: 'Ub' });
});

test('a request is granted once the holder has been idle for five minutes with nothing unsent', async () => {
  const shot = await lockedShot();
  await shot.idleFor(6, { busy: true });
  expect(await ub.json('POST', `${shot.path}/request`)).toMatchObject({ name: 'Mary' });
  await shot.idleFor(4);
  expect(await shot.lock()).toMatchObject({ name: 'Mary', asker: { name: 'Ub' } });
  await shot.idleFor(1);
  expect(await shot.lock()).toMatchObject({ name: 'Ub' });

  const idle = await lockedShot();
  await idle.idleFor(5);
  expect(await ub.json('POST', `${idle.path}/request`)).toMatchObject({ name: 'Ub' });
});

test('Draw together lets every member write, outlasts its holder, and ends when all have gone', async () => {
  const shot = await lockedShot();
  expect(await ub.problem('PATCH', shot.path, { together: true })).toMatchObject({ status: 423 });
  await mary.json('PATCH', shot.path, { together: true });
  expect(await shot.write(ub)).toBe(200);
  await mary.send('DELETE', shot.path);
  expect(await ub.json('POST', shot.path, { heartbeat: true })).toMatchObject({ name: 'Ub', together: true });
  server.advanceClock(60_000);
  expect(await mary.json('POST', shot.path)).toMatchObject({ together: false });
});

test('removing a member frees their lock', async () => {
  const shot = await lockedShot();
  await admin.send('DELETE', `/films/${shot.filmId}/members/${mary.user.id}`);
  expect(await shot.lock()).toBeNull();
});
