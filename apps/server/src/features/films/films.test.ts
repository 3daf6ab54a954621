import { LIMITS, type MemberFilm, type Shot } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { appendEmptyShot } from '../shots/shot-rows.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

test("a film's creator is its admin, and nobody else sees it", async () => {
  const [mary, ub] = [await signedIn(server, 'mary@example.com'), await signedIn(server, 'ub@example.com')];
  const film = await mary.json<MemberFilm>('POST', '/films', { title: ' <b>Pilot</b> ' });
  expect(film).toMatchObject({
    title: '<b>Pilot</b>',
    ownerId: mary.user.id,
    role: 'admin',
    shotCount: 0,
    cover: null,
  });
  expect(await mary.json('GET', '/films')).toEqual([film]);
  expect(await ub.json('GET', '/films')).toEqual([]);

  server.advanceClock(MINUTE_MS);
  await server.addMember(film.id, ub.user.id, 'artist');
  expect(await ub.json('GET', `/films/${film.id}`)).toEqual({ ...film, role: 'artist', memberCount: 2 });
  expect(await ub.json('GET', `/films/${film.id}/members`)).toMatchObject([
    { userId: mary.user.id, role: 'admin', displayName: 'Mary', email: 'mary@example.com' },
    { userId: ub.user.id, role: 'artist' },
  ]);
});

test("a film's cover is its first shot that has been drawn in", async () => {
  const { filmId } = await newShot(admin);
  const [second, third] = [await newShot(admin, filmId), await newShot(admin, filmId)];
  for (const shot of [third, second]) {
    await shot.send({ ops: [shot.paint(await shot.upload(1))] });
    expect(await admin.json('GET', `/films/${filmId}`)).toMatchObject({ cover: { shotId: shot.id } });
  }
});

test('drawing in a film brings it to the top of the list, with its first shot as its cover', async () => {
  const person = await signedIn(server, 'busy@example.com');
  const first = await newShot(person);
  await newShot(person, first.filmId);
  server.advanceClock(MINUTE_MS);
  const other = await newShot(person);
  server.advanceClock(MINUTE_MS);
  const { shot } = await first.send({ ops: [first.hold(5)] });
  expect(await person.json('GET', '/films')).toMatchObject([
    { id: first.filmId, shotCount: 2, updatedAt: shot.updatedAt, cover: { shotId: first.id, revision: 2 } },
    { id: other.filmId, shotCount: 1 },
  ]);
});

test('a title of 80 characters is kept, and a bad one changes nothing', async () => {
  const path = `/films/${(await newShot(admin)).filmId}`;
  await admin.json('PATCH', path, { title: '🎬'.repeat(80) });
  for (const title of ['', '  ', 'x'.repeat(81), 'a\u0000b', 7, undefined]) {
    expect(await admin.problem('PATCH', path, { title })).toMatchObject({
      status: 400,
      errors: [{ field: 'title' }],
    });
  }
  expect(await admin.json('GET', path)).toMatchObject({ title: '🎬'.repeat(80) });
});

test('a new shot is ready to draw on', async () => {
  const { shot, sequences } = await (await newShot(admin)).snapshot();
  expect(shot).toMatchObject({ fps: 24, width: 1280, height: 720, frameCount: 2, updatedBy: admin.user.id });
  expect(await admin.json('GET', `/shots/${shot.id}`)).toEqual(shot);
  expect(sequences).toMatchObject([{ name: 'Sequence 1', drawings: [{ layers: [{ name: 'Layer 1' }] }] }]);
});

test('a rename with a stale revision gets the current record', async () => {
  const path = `/shots/${(await newShot(admin)).id}`;
  const renamed = await admin.json<Shot>('PATCH', path, { name: 'Chase', revision: 1 });
  expect(renamed).toMatchObject({ name: 'Chase', revision: 2 });
  expect(await admin.problem('PATCH', path, { name: 'Late', revision: 1 })).toMatchObject({
    status: 409,
    current: renamed,
  });
  expect(await admin.json('PATCH', path, { name: 'Chase' })).toEqual(renamed);
});

test('racing requests fill a film to its limit and no further, with a position each', async () => {
  const { filmId } = await newShot(admin);
  await server.services.database.write(async (db) => {
    const edit = { userId: admin.user.id, at: timestamp(0) };
    for (let i = 1; i < LIMITS.shotsInFilm - 2; i++) await appendEmptyShot(db, filmId, 'Filler', edit);
  });
  const path = `/films/${filmId}/shots`;
  const answers = await Promise.all(['A', 'B', 'C', 'D'].map((name) => admin.send('POST', path, { name })));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422]);
  expect((await admin.problem('POST', path, { name: 'E' })).detail).toBe('A film holds at most 2000 shots.');
  const shots = await admin.json<Shot[]>('GET', path);
  expect(shots.map(({ position }) => position)).toEqual([...Array(LIMITS.shotsInFilm).keys()]);
});

test("a film's shots take the size that it was created with", async () => {
  const film = await admin.json<MemberFilm>('POST', '/films', { title: 'Tall', width: 1080, height: 1920 });
  expect((await (await newShot(admin, film.id)).snapshot()).shot).toMatchObject({
    width: 1080,
    height: 1920,
  });
  const refused = await admin.problem('POST', '/films', { title: 'Wide', width: LIMITS.shotSidePx + 1 });
  expect(refused.errors).toEqual([{ field: 'width', message: 'Use 1 to 4096 pixels.' }]);
});

test('a cut length fixes the length of a shot until it is taken away', async () => {
  const shot = await newShot(admin);
  const cut = (cutFrames: number | null) => admin.json<Shot>('PATCH', `/shots/${shot.id}`, { cutFrames });
  expect(await cut(48)).toMatchObject({ name: 'Opening', frameCount: 48 });
  expect((await shot.send({ ops: [shot.hold(100)] })).shot.frameCount).toBe(48);
  expect((await admin.problem('GET', `/shots/${shot.id}/frames/49.png`)).status).toBe(404);
  expect(await cut(null)).toMatchObject({ cutFrames: null, frameCount: 100 });
});
