import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { newTeam } from '../../testing/new-team.ts';
import { isStored } from '../../testing/stored-keys.ts';
import { COLLECT_FILES } from '../media/collector.ts';
import { leaveAllFilms } from './leave.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function listenTo(...topics: string[]): string[] {
  const heard: string[] = [];
  for (const topic of topics) server.services.bus.subscribe(topic, () => heard.push(topic));
  return heard;
}

test('an artist may leave, but not change or remove anyone', async () => {
  const team = await newTeam(server);
  const [artist, other] = [await team.member('artist'), await team.member('artist')];
  expect((await artist.problem('PATCH', team.memberPath(artist), { role: 'admin' })).status).toBe(403);
  expect((await artist.problem('DELETE', team.memberPath(other))).status).toBe(403);
  expect((await artist.send('DELETE', team.memberPath(artist))).status).toBe(204);
  expect((await team.admin.problem('GET', team.memberPath(artist))).status).toBe(404);
  expect(await team.admin.json('PATCH', team.memberPath(other), { role: 'admin' })).toMatchObject({
    role: 'admin',
  });
  expect(await other.json('GET', `/films/${team.filmId}`)).toMatchObject({ role: 'admin', memberCount: 2 });
});

test.each([
  ['step down', 'PATCH', { role: 'artist' }, 'self'],
  ['leave', 'DELETE', undefined, 'self'],
  ['demote each other', 'PATCH', { role: 'artist' }, 'other'],
  ['remove each other', 'DELETE', undefined, 'other'],
])('one admin is left when two %s at once', async (_what, method, body, whom) => {
  const team = await newTeam(server);
  const [admins, artist] = [[team.admin, await team.member('admin')], await team.member('artist')];
  const answers = await Promise.all(
    admins.map((admin, index) =>
      admin.send(method, team.memberPath(whom === 'self' ? admin : admins[1 - index]!), body),
    ),
  );
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
  expect((await team.members(artist)).filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test("removal ends a member's access and frees their lock at once", async () => {
  const team = await newTeam(server);
  const artist = await team.member('artist');
  const shot = await newShot(team.admin, team.filmId);
  const { bitmapKey } = await shot.upload(1);
  await artist.json('POST', `/shots/${shot.id}/lock`);
  expect((await shot.refusal({ ops: [shot.hold(3)] })).status).toBe(423);

  const heard = listenTo(`user:${artist.user.id}`);
  await team.admin.send('DELETE', team.memberPath(artist));
  expect(heard).toHaveLength(1);
  for (const path of [`/films/${team.filmId}`, `/shots/${shot.id}/content`, `/media/${bitmapKey}`]) {
    expect((await artist.problem('GET', path)).status).toBe(404);
  }
  expect((await shot.send({ ops: [shot.hold(3)] })).shot.frameCount).toBe(3);
});

test('deleting a film removes its records, files and links, and tells everyone in it', async () => {
  const team = await newTeam(server);
  const artist = await team.member('artist');
  const { token } = await team.invite();
  const [shot, other] = [await newShot(team.admin, team.filmId), await newShot(team.admin)];
  for (const each of [shot, other]) await each.send({ ops: [each.paint(await each.upload(1))] });
  const folderOf = ({ filmId }: typeof shot) => `films/${filmId}`;
  expect(await isStored(server, folderOf(shot))).toBe(true);

  const topics = [`shot:${shot.id}`, `user:${artist.user.id}`, `user:${team.admin.user.id}`];
  const heard = listenTo(...topics);
  expect((await team.admin.send('DELETE', `/films/${team.filmId}`)).status).toBe(204);
  expect(heard.toSorted()).toEqual(topics.toSorted());
  expect(await artist.json('GET', '/films')).toEqual([]);
  expect((await team.lookUp(token)).status).toBe(404);

  await server.services.chores.run(COLLECT_FILES);
  expect([await isStored(server, folderOf(shot)), await isStored(server, folderOf(other))]).toEqual([
    false,
    true,
  ]);
  const layers = await server.services.database.read((db) =>
    db.selectFrom('layers').select('shotId').where('shotId', 'in', [shot.id, other.id]).execute(),
  );
  expect(layers).toEqual([{ shotId: other.id }]);
});

test('leaving all films is refused whole while one needs an admin, and takes along those with nobody else', async () => {
  const team = await newTeam(server, 'Shared');
  const heir = await team.member('artist');
  await team.admin.json('POST', '/films', { title: 'Solo' });
  const leave = () =>
    server.services.database.write((db) => leaveAllFilms(db, server.services, team.admin.user.id));

  await expect(leave()).rejects.toThrow('You are the last admin of “Shared”.');
  expect(await team.admin.json('GET', '/films')).toHaveLength(2);
  await team.admin.json('PATCH', team.memberPath(heir), { role: 'admin' });
  await leave();
  expect(await team.admin.json('GET', '/films')).toEqual([]);
  expect(await team.members(heir)).toMatchObject([{ userId: heir.user.id }]);
});
