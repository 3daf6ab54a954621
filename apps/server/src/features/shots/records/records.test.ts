import { IDENTITY, type Drawing, type Layer, type Sequence } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../../testing/client.ts';
import { startTestServer, type TestServer } from '../../../testing/index.ts';
import { newShot } from '../../../testing/new-shot.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

type Listed = { id: string; position: number; revision: number };

const KINDS = [
  { noun: 'sequence', parent: 'shot', parentId: 'id', change: { loop: true } },
  { noun: 'drawing', parent: 'sequence', parentId: 'sequenceId', change: { holdFrames: 12, hidden: true } },
  { noun: 'layer', parent: 'drawing', parentId: 'drawingId', change: { opacity: 0.5, name: 'Line' } },
] as const;

test.for(KINDS)(
  'a $noun is added, read, changed, moved and deleted',
  async ({ noun, parent, parentId, change }) => {
    const shot = await newShot(admin);
    const listPath = `/${parent}s/${shot[parentId]}/${noun}s`;
    const ids = async () => (await admin.json<Listed[]>('GET', listPath)).map(({ id }) => id);
    const [first] = await ids();
    const last = await admin.json<Listed>('POST', listPath, {});
    const added = await admin.json<Listed>('POST', listPath, { position: 0 });
    const path = `/${noun}s/${added.id}`;
    expect(await ids()).toEqual([added.id, first, last.id]);
    expect(await admin.json('GET', path)).toEqual(added);

    // Sending back what was fetched changes nothing.
    expect(await admin.json('PATCH', path, added)).toEqual(added);
    const changed = await admin.json('PATCH', path, { ...change, position: 1, revision: added.revision });
    expect(changed).toEqual({ ...added, ...change, position: 1, revision: added.revision + 1 });
    expect(await ids()).toEqual([first, added.id, last.id]);

    const stale = { status: 409, current: changed };
    expect(await admin.problem('PATCH', path, { position: 0, revision: added.revision })).toMatchObject(
      stale,
    );
    expect(await admin.problem('DELETE', `${path}?revision=${added.revision}`)).toMatchObject(stale);
    expect((await admin.send('DELETE', path)).status).toBe(204);
    expect((await admin.problem('GET', path)).status).toBe(404);
    expect(await ids()).toEqual([first, last.id]);
  },
);

test("someone else's lock refuses every change, and no reading", async () => {
  const shot = await newShot(admin);
  const artist = await signedIn(server, 'artist@example.com');
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  await artist.json('POST', `/shots/${shot.id}/lock`, {});
  for (const { noun, parent, parentId, change } of KINDS) {
    const [listPath, path] = [`/${parent}s/${shot[parentId]}/${noun}s`, `/${noun}s/${shot[`${noun}Id`]}`];
    const answers = [
      admin.send('POST', listPath, {}),
      admin.send('PATCH', path, change),
      admin.send('DELETE', path),
      admin.send('GET', path),
    ];
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([423, 423, 423, 200]);
  }
  expect(await artist.json('PATCH', `/drawings/${shot.drawingId}`, { holdFrames: 3 })).toMatchObject({
    holdFrames: 3,
  });
});

test('a layer takes pixels of its film that are uploaded, and a painted one is deleted with its parents', async () => {
  const shot = await newShot(admin);
  const path = `/layers/${shot.layerId}`;
  const { bitmapKey } = shot.picture(7);
  expect(await admin.problem('PATCH', path, { bitmapKey })).toMatchObject({
    status: 409,
    missingFiles: [bitmapKey],
  });
  expect(await admin.problem('PATCH', path, await (await newShot(admin)).upload(1))).toMatchObject({
    status: 400,
    errors: [{ field: 'body' }],
  });
  await shot.upload(7);
  const transform = [1, 0, 0, 1, 5, 6];
  await admin.json('PATCH', path, { bitmapKey });
  expect(await admin.json('PATCH', path, { transform })).toMatchObject({
    bitmapKey,
    bitmapRevision: 7,
    transform,
  });
  expect(await admin.json('PATCH', path, { bitmapKey })).toMatchObject({ transform: IDENTITY });
  expect((await admin.send('DELETE', `/sequences/${shot.sequenceId}`)).status).toBe(204);
  expect((await admin.problem('GET', path)).status).toBe(404);
});

test('layers move between groups with their masks, and drawings between sequences of their own shot', async () => {
  const shot = await newShot(admin);
  const layersPath = `/drawings/${shot.drawingId}/layers`;
  await admin.json('POST', layersPath, { name: 'Mask', maskOf: shot.layerId });
  const group = await admin.json<Layer>('POST', layersPath, { name: 'Group', kind: 'group' });
  await admin.json('PATCH', `/layers/${shot.layerId}`, { parentGroupId: group.id });
  expect(
    (await admin.json<Layer[]>('GET', layersPath)).map(({ name, position }) => `${name} ${position}`),
  ).toEqual(['Group 0', 'Layer 1 0', 'Mask 1']);

  const { id: sequenceId } = await admin.json<Sequence>('POST', `/shots/${shot.id}/sequences`, {});
  const path = `/drawings/${shot.drawingId}`;
  const foreign = await newShot(admin);
  expect((await admin.problem('PATCH', path, { sequenceId: foreign.sequenceId, hidden: true })).status).toBe(
    409,
  );
  expect(await admin.json<Drawing>('PATCH', path, { sequenceId })).toMatchObject({
    sequenceId,
    hidden: false,
  });
  expect(await admin.json('GET', `/sequences/${shot.sequenceId}/drawings`)).toEqual([]);
});

test('the keys of a sequence and of the camera are replaced whole, and go with a duplicate', async () => {
  const shot = await newShot(admin);
  const [path, cameraPath] = [`/sequences/${shot.sequenceId}`, `/shots/${shot.id}/camera`];
  const key = { frame: 9, x: 2.5, y: 0, scale: 1, rotation: 0, opacity: 1, easing: 'linear' };
  await admin.json('PATCH', path, { keys: [{ frame: 1 }, { frame: 9 }], parallax: 0.5 });
  expect(await admin.json('PATCH', path, { keys: [{ frame: 9, x: 2.5 }] })).toMatchObject({
    keys: [key],
    parallax: 0.5,
  });

  const camera = await admin.json<Listed>('PUT', cameraPath, { keys: [key] });
  expect(await admin.json('GET', cameraPath)).toEqual({ keys: [key], revision: camera.revision });
  expect(await admin.problem('PUT', cameraPath, { keys: [], revision: 0 })).toMatchObject({
    status: 409,
    current: camera,
  });
  expect((await admin.problem('PUT', cameraPath, { keys: [key, key] })).status).toBe(400);

  const copy = await admin.json<Listed>('POST', `/shots/${shot.id}/duplicate`);
  await admin.json('PUT', cameraPath, { keys: [] });
  expect(await shot.snapshot()).not.toHaveProperty('camera');
  expect(await admin.json('GET', `/shots/${copy.id}/content`)).toMatchObject({
    camera: [key],
    sequences: [{ keys: [key], parallax: 0.5 }],
  });
});
