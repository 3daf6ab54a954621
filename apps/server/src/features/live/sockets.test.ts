import { newLayer, SOCKET_CLOSED, SOCKET_MESSAGE_BYTES, type Op, type StrokeMessage } from '@pegbar/model';
import { decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { newShot } from '../../testing/new-shot.ts';
import { openSocket } from '../../testing/socket-client.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { CATCH_UP, SOCKET_SWEEP } from './routes.ts';
import { shotTopic } from './topics.ts';

let shared: TestServer;
beforeAll(async () => {
  shared = await startTestServer();
});
afterAll(() => shared.close());

const SAMPLES: StrokeMessage = { type: 'strokeSamples', strokeId: 0, from: 0, samples: [1, 2, 1, 0, 0, 0] };

/** A shot whose film has an admin and an artist. */
async function studio(server = shared) {
  const admin = await signedIn(server, `ana@${randomUUID()}.example`);
  const artist = await signedIn(server, `ben@${randomUUID()}.example`);
  const shot = await newShot(admin);
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  const paths = { shot: `/ws/shots/${shot.id}`, film: `/ws/films/${shot.filmId}` };
  async function join(of: keyof typeof paths, { token }: { token: string }) {
    const socket = await openSocket(server, paths[of], token);
    return { ...socket, welcome: await socket.next('welcome') };
  }
  return { admin, artist, shot, paths, join };
}

async function sweep(times: number, meanwhile?: () => Promise<unknown>): Promise<void> {
  for (let i = 0; i < times; i++) {
    await shared.services.chores.run(SOCKET_SWEEP);
    await meanwhile?.();
  }
}

describe.each(['film', 'shot'] as const)("a %s's socket", (of) => {
  test('says nothing to an outsider, a false token, or a device that sends no hello', async () => {
    const { admin, shot, paths } = await studio();
    const outsider = await openSocket(shared, paths[of], (await shared.signIn('out@example.com')).token);
    const forger = await openSocket(shared, paths[of], `${admin.token}x`);
    const rude = await openSocket(shared, paths[of]);
    const silent = await openSocket(shared, paths[of]);
    rude.send({ type: 'ping' });
    await shot.send({ ops: [shot.hold(5)] });
    const refusals = await Promise.all([outsider.closed, forger.closed, rude.closed]);
    await sweep(2);

    expect(refusals).toEqual([SOCKET_CLOSED.gone, SOCKET_CLOSED.signedOut, SOCKET_CLOSED.signedOut]);
    expect(await silent.closed).toBe(SOCKET_CLOSED.noHello);
    expect([outsider, forger, rude, silent].flatMap(({ messages }) => messages)).toEqual([]);
    expect(shared.log.join()).not.toContain(admin.token);
  });

  test('closes when its member is removed or signs out, and when the film is deleted', async () => {
    const { admin, artist, shot, join } = await studio();
    const otherSignIn = await signedIn(shared, admin.user.email);
    const [removed, leaving, last] = [
      await join(of, artist),
      await join(of, otherSignIn),
      await join(of, admin),
    ];

    await admin.send('DELETE', `/films/${shot.filmId}/members/${artist.user.id}`);
    expect(await removed.closed).toBe(SOCKET_CLOSED.gone);
    await otherSignIn.send('POST', '/auth/sign-out');
    expect(await leaving.closed).toBe(SOCKET_CLOSED.signedOut);
    await last.settle();
    await admin.send('DELETE', `/films/${shot.filmId}`);
    expect(await last.closed).toBe(SOCKET_CLOSED.gone);
  });
});

test('everyone sees who is where, as the server names them', async () => {
  const { admin, artist, shot, join } = await studio();
  const [ana, film] = [await join('shot', admin), await join('film', admin)];
  ana.send({ type: 'presence', frame: 12, layerId: shot.layerId, userId: artist.user.id, name: 'Mallory' });
  await ana.settle();

  const ben = await join('shot', artist);
  expect(await ben.next('presence', { frame: 12 })).toMatchObject({
    userId: admin.user.id,
    name: admin.user.displayName,
    layerId: shot.layerId,
  });
  const { peerId } = await ana.next('presence', { userId: artist.user.id, frame: 1 });
  await film.next('presence', { peerId, shotId: shot.id });

  await artist.json('PATCH', '/me', { displayName: 'Benedict' });
  await ana.next('presence', { peerId, name: 'Benedict' });
  ben.socket.close();
  await Promise.all([ana.next('left', { peerId }), film.next('left', { peerId })]);
});

test('a save reaches the shot as its changes and `layerSaved`, and one that is too large as a revision', async () => {
  const { admin, artist, shot, join } = await studio();
  const viewer = await join('shot', artist);
  const painted = await shot.send({ ops: [shot.paint(await shot.upload(7))] });
  expect(await viewer.next('update')).toMatchObject({ shot: painted.shot, changes: painted.changes });
  expect(await viewer.next('layerSaved')).toEqual({ type: 'layerSaved', layerId: shot.layerId, revision: 7 });

  await shot.send({
    ops: [{ type: 'updateLayer', drawingId: shot.drawingId, layerId: shot.layerId, set: { name: 'Line' } }],
  });
  const addLayer = (): Op => ({
    type: 'addLayer',
    drawingId: shot.drawingId,
    place: { after: null },
    layer: newLayer({ id: randomUUID(), name: 'Layer' }),
  });
  const large = await shot.send({ ops: Array.from({ length: 250 }, addLayer) });
  expect(await viewer.next('revised')).toMatchObject({ revision: large.shot.revision });
  expect(viewer.all('layerSaved')).toHaveLength(1);

  await admin.send('DELETE', `/shots/${shot.id}`);
  expect(await viewer.closed).toBe(SOCKET_CLOSED.gone);
});

test("the film hears of a new shot and of a shot's new record", async () => {
  const { admin, artist, shot, join } = await studio();
  const film = await join('film', artist);
  await newShot(admin, shot.filmId);
  await film.next('changed', { part: 'shots' });
  await admin.json('PATCH', `/shots/${shot.id}`, { name: 'Dawn' });
  await expect.poll(() => film.all('shot').at(-1)?.shot).toMatchObject({ id: shot.id, name: 'Dawn' });
});

test('strokes pass only from those who may write, and never back to their sender', async () => {
  const { admin, artist, shot, join } = await studio();
  await admin.json('POST', `/shots/${shot.id}/lock`);
  const [ana, ben] = [await join('shot', admin), await join('shot', artist)];
  expect(ben.welcome).toMatchObject({ lock: { userId: admin.user.id } });
  ben.send({ ...SAMPLES, strokeId: 1 });
  await ben.settle();

  await admin.json('PATCH', `/shots/${shot.id}/lock`, { together: true });
  await ben.next('lock');
  const { peerId } = await ben.next('presence', { userId: artist.user.id });
  ben.send({ ...SAMPLES, strokeId: 2, peerId: 'someone else' });
  expect(await ana.next('strokeSamples')).toEqual({ ...SAMPLES, strokeId: 2, peerId });
  ana.send({ ...SAMPLES, strokeId: 3 });
  expect(await ben.next('strokeSamples')).toMatchObject({ strokeId: 3 });
});

test('a script need not wait for the welcome', async () => {
  const { admin, paths } = await studio();
  const eager = await openSocket(shared, paths.shot, admin.token);
  eager.send({ type: 'presence', frame: 9 });
  expect(await eager.next('presence', { frame: 9 })).toMatchObject({ userId: admin.user.id });
});

test.each([
  ['is not JSON', ['{'], SOCKET_CLOSED.badMessage],
  ['only the server may send', [JSON.stringify({ type: 'lock', lock: null })], SOCKET_CLOSED.badMessage],
  ['has half a sample', [JSON.stringify({ ...SAMPLES, samples: [1, 2] })], SOCKET_CLOSED.badMessage],
  [
    'has an endless coordinate',
    [JSON.stringify({ ...SAMPLES, samples: [1e308, 2, 1, 0, 0, 0] })],
    SOCKET_CLOSED.badMessage,
  ],
  ['is over 64 KB', [' '.repeat(SOCKET_MESSAGE_BYTES + 1)], 1009],
  ['comes in a flood', Array<string>(10_000).fill('{"type":"presence","frame":1}'), SOCKET_CLOSED.tooFast],
])('a message that %s closes that socket alone', async (_, texts, code) => {
  const { admin, artist, join } = await studio();
  const [ana, ben] = [await join('shot', admin), await join('shot', artist)];
  const { peerId } = await ana.next('presence', { userId: artist.user.id });
  for (const text of texts) ben.socket.send(text);
  expect(await ben.closed).toBe(code);
  await ana.next('left', { peerId });
});

test('a device that answers no pings is dropped, and so are the people of a process that has died', async () => {
  const { admin, artist, shot, paths, join } = await studio();
  const ana = await join('shot', admin);
  await openSocket(shared, paths.shot, artist.token, { autoPong: false });
  const dead = await ana.next('presence', { userId: artist.user.id });
  const elsewhere = { type: 'presence', peerId: 'far', userId: randomUUID(), name: 'Cho', frame: 3 };
  shared.services.bus.publish(shotTopic(shot.id), JSON.stringify(elsewhere));
  await ana.next('presence', { name: 'Cho' });

  await sweep(5, () => ana.settle());
  await Promise.all([ana.next('left', { peerId: 'far' }), ana.next('left', { peerId: dead.peerId })]);
  expect(ana.all('left')).toHaveLength(2);
});

test('a viewer that reads nothing holds up nobody, is sent little, and is told where to catch up', async () => {
  const { admin, artist, shot, join } = await studio();
  await admin.json('POST', `/shots/${shot.id}/lock`);
  const [editor, reader, stuck] = [
    await join('shot', admin),
    await join('shot', artist),
    await join('shot', artist),
  ];
  stuck.socket.pause();

  // Straight onto the bus, as from artists in other processes: far more than the system's own buffers take.
  const flood = async (message: object, rounds: number) => {
    const text = JSON.stringify({ ...message, padding: 'x'.repeat(60_000) });
    for (let round = 0; round < rounds; round++) {
      const before = reader.messages.length;
      for (let i = 0; i < 4; i++) shared.services.bus.publish(shotTopic(shot.id), text);
      while (reader.messages.length < before + 4) await once(reader.socket, 'message');
    }
  };
  await flood({ ...SAMPLES, peerId: 'far' }, 60);
  const first = await shot.send({ ops: [shot.hold(5)] });
  await reader.next('update');
  await flood({ type: 'layerSaved', layerId: shot.layerId, revision: 1 }, 20);
  const second = await shot.send({ ops: [shot.hold(6)] });
  await Promise.all([editor.settle(), reader.next('update')]);
  expect(await admin.json('GET', `/shots/${shot.id}/lock`)).toMatchObject({ userId: admin.user.id });

  stuck.socket.resume();
  expect(await stuck.next('welcome')).toMatchObject({ revision: second.shot.revision });
  expect(stuck.all('update').map((update) => update.shot.revision)).toEqual([first.shot.revision]);
  expect(stuck.all('strokeSamples').length).toBeLessThan(reader.all('strokeSamples').length);
  expect(stuck.all('layerSaved').length).toBeLessThan(20);
});

test('a save that nobody announced is told all the same, and one that was is not told twice', async () => {
  const { admin, shot, join } = await studio();
  const viewer = await join('shot', admin);
  async function catchUp(): Promise<number[]> {
    for (let i = 0; i < 2; i++) await shared.services.chores.run(CATCH_UP);
    await viewer.settle();
    return viewer.all('revised').map(({ revision }) => revision);
  }
  await shot.send({ ops: [shot.hold(5)] });
  expect(await catchUp()).toEqual([]);
  await shared.services.database.write((db) =>
    db.updateTable('shots').set({ revision: 99 }).where('id', '=', shot.id).execute(),
  );
  expect(await catchUp()).toEqual([99]);
});

test('a request that offers another upgrade still reaches its route', async () => {
  const asking = request(`${shared.address}/health`, {
    headers: { connection: 'upgrade', upgrade: 'h2c' },
  }).end();
  const [answer] = (await once(asking, 'response')) as [IncomingMessage];
  expect(answer.resume().statusCode).toBe(200);
});

test('a socket closes when its token expires, and the server stops with others open and stuck', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { admin, paths, join } = await studio(server);
  server.advanceClock(decodeJwt(admin.token).exp! * 1000 - Date.now() - 200);
  const expiring = await openSocket(server, paths.shot, admin.token);
  expect(await expiring.closed).toBe(SOCKET_CLOSED.signedOut);

  const again = await server.signIn(admin.user.email);
  const [open, stuck] = [await join('shot', again), await join('film', again)];
  stuck.socket.pause();
  await server.stop();
  expect([1001, 1006]).toContain(await open.closed);
});
