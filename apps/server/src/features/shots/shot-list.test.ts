import {
  LIMITS,
  newLayer,
  withOrders,
  type Shot,
  type ShotFromContent,
  type ShotSnapshot,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { filmTopic, shotTopic } from '../live/topics.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

async function filmWith<const Names extends readonly string[]>(...names: Names) {
  const { id } = await admin.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  const path = `/films/${id}/shots`;
  const ids: string[] = [];
  for (const name of names) ids.push((await admin.json<Shot>('POST', path, { name })).id);
  async function order() {
    const shots = await admin.json<Shot[]>('GET', path);
    expect(shots.map(({ position }) => position)).toEqual([...shots.keys()]);
    return shots.map(({ name }) => name).join();
  }
  return { id, path, ids: ids as { [Index in keyof Names]: string }, order };
}

const contentOf = (id: string) => admin.json<ShotSnapshot>('GET', `/shots/${id}/content`);
const withoutIds = ({ sequences }: Pick<ShotSnapshot, 'sequences'>) =>
  JSON.stringify(sequences, (key, value: unknown) => (key === 'id' ? undefined : value));

test('shots are reordered, moved, duplicated and deleted, and their positions keep no gaps', async () => {
  const { path, ids, order } = await filmWith('A', 'B', 'C');
  const [a, b, c] = ids;
  await admin.json('POST', `${path}/reorder`, { ids: [c, a, b] });
  await admin.json('POST', `/shots/${a}/duplicate`);
  expect(await order()).toBe('C,A,A copy,B');
  await admin.json('PATCH', `/shots/${c}`, { afterShotId: a });
  expect(await order()).toBe('A,C,A copy,B');
  await admin.json('PATCH', `/shots/${b}`, { afterShotId: null });
  expect(await order()).toBe('B,A,C,A copy');
  expect(await admin.json('PATCH', `/shots/${b}`, { position: 99 })).toMatchObject({
    position: 3,
    revision: 1,
  });
  expect((await admin.send('DELETE', `/shots/${c}`)).status).toBe(204);
  expect(await order()).toBe('A,A copy,B');
});

test("an order that is not exactly the film's shots changes nothing", async () => {
  const { path, ids, order } = await filmWith('A', 'B');
  const [a, b] = ids;
  const [foreign] = (await filmWith('X')).ids;
  for (const given of [[b], [b, foreign], [b, a, foreign]]) {
    const problem = await admin.problem('POST', `${path}/reorder`, { ids: given });
    expect(problem).toMatchObject({ status: 409, current: [{ id: a }, { id: b }] });
  }
  expect((await admin.problem('POST', `${path}/reorder`, { ids: [b, b] })).status).toBe(400);
  expect((await admin.problem('PATCH', `/shots/${a}`, { afterShotId: foreign })).status).toBe(409);
  expect(await order()).toBe('A,B');
});

test('a duplicate has records of its own, with their links, and outlives its source', async () => {
  const shot = await newShot(admin);
  await shot.send({ ops: [shot.paint(await shot.upload(1))] });
  await admin.json('POST', `/drawings/${shot.drawingId}/layers`, { maskOf: shot.layerId });
  await admin.json('PATCH', `/shots/${shot.id}`, { name: 'x'.repeat(80), cutFrames: 30 });

  const copy = await admin.json<Shot>('POST', `/shots/${shot.id}/duplicate`);
  expect(copy).toMatchObject({ name: `${'x'.repeat(75)} copy`, cutFrames: 30, frameCount: 30 });
  await admin.send('DELETE', `/shots/${shot.id}`);
  await server.stop().then(() => server.start());

  const [layer, mask] = (await contentOf(copy.id)).sequences[0]!.drawings[0]!.layers;
  expect(layer!.id).not.toBe(shot.layerId);
  expect([layer!.bitmapKey, mask!.maskOf]).toEqual([shot.picture(1).bitmapKey, layer!.id]);
  expect((await admin.send('GET', `/shots/${copy.id}/frames/1.png?width=8`)).status).toBe(200);
});

test('every change is announced', async () => {
  const { id, path, ids } = await filmWith('A', 'B');
  const [a, b] = ids;
  const heard: string[] = [];
  for (const [room, topic] of Object.entries({ film: filmTopic(id), shot: shotTopic(a) })) {
    server.services.bus.subscribe(topic, (text) =>
      heard.push(`${room} ${(JSON.parse(text) as { type: string }).type}`),
    );
  }
  const after = (method: string, route: string, body?: object) =>
    admin.send(method, route, body).then(() => heard.splice(0));
  expect(await after('PATCH', `/shots/${a}`, { name: 'Z' })).toEqual(['film shot', 'shot update']);
  expect(await after('POST', `${path}/reorder`, { ids: [b, a] })).toEqual(['film changed']);
  expect(await after('PATCH', `/shots/${a}`, { position: 0 })).toEqual(['film changed']);
  expect(await after('POST', `/shots/${a}/duplicate`)).toContain('film changed');
  expect(await after('DELETE', `/shots/${a}`)).toEqual(['film changed', 'shot deleted']);
});

async function heldByDevice() {
  const shot = await newShot(admin);
  const { sequences, soundClips, soundtrackUse } = await shot.snapshot();
  const [sequence] = sequences;
  const body = (layers: Parameters<typeof newLayer>[0][]): ShotFromContent => ({
    id: randomUUID(),
    name: 'Rescued',
    afterShotId: shot.id,
    width: 640,
    height: 480,
    cutFrames: null,
    sequences: [
      { ...sequence!, drawings: [{ ...sequence!.drawings[0]!, layers: withOrders(layers.map(newLayer)) }] },
    ],
    soundClips,
    soundtrackUse,
  });
  return { shot, body, route: `/films/${shot.filmId}/shots/from-content` };
}

test('an artist saves what the device holds as one new shot, past the limits, after its source is gone', async () => {
  const { shot, body, route } = await heldByDevice();
  const artist = await signedIn(server, 'artist@example.com');
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  await admin.send('DELETE', `/shots/${shot.id}`);
  const layer = () => ({ id: randomUUID(), name: 'Line', ...shot.picture(1) });
  const sent = body(Array.from({ length: LIMITS.layersInDrawing + 1 }, layer));

  expect(await artist.problem('POST', route, sent)).toMatchObject({
    status: 409,
    missingFiles: [shot.picture(1).bitmapKey],
  });
  await shot.upload(1);
  expect([
    (await artist.send('POST', route, sent)).status,
    (await artist.send('POST', route, sent)).status,
  ]).toEqual([201, 200]);
  expect(await admin.json('GET', `/films/${shot.filmId}/shots`)).toMatchObject([
    { id: sent.id, width: 640, frameCount: 2 },
  ]);
  expect(withoutIds(await contentOf(sent.id))).toBe(withoutIds(sent));
});

test('a sent shot that is not sound, or that reaches into another film, is refused', async () => {
  const { shot, body, route } = await heldByDevice();
  const other = await newShot(admin);
  const [id, name] = [randomUUID(), 'Line'];
  const refusals: [ShotFromContent, number, RegExp][] = [
    [body([{ id, name, ...(await other.upload(1)) }]), 400, /its own film/],
    [
      body([
        { id, name },
        { id, name },
      ]),
      422,
      /used twice/,
    ],
    [body([{ id, name, kind: 'group', parentGroupId: id }]), 422, /outside itself/],
    [body([{ id, name, maskOf: other.layerId }]), 422, /directly above/],
    [{ ...body([]), id: other.id }, 422, /already in use/],
  ];
  for (const [sent, status, reason] of refusals) {
    const problem = await admin.problem('POST', route, sent);
    expect([problem.status, problem.detail]).toEqual([status, expect.stringMatching(reason)]);
  }
  expect(await admin.json('GET', `/films/${shot.filmId}/shots`)).toHaveLength(1);
});
