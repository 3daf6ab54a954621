import type { OnionSettings } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

const pathOf = ({ id }: { id: string }) => `/shots/${id}/onion-settings`;
const MINE = { before: 6, after: 2, entries: [{ offset: -3, opacity: 0.8, colorHex: '#3A7BD5' }] };

test('skins start switched off at 1 before and 0 after, and no offset starts below 15 %', async () => {
  const settings = await admin.json<OnionSettings>('GET', pathOf(await newShot(admin)));
  expect(settings).toMatchObject({ enabled: false, before: 1, after: 0 });
  expect(new Set(settings.entries.map(({ offset }) => offset)).size).toBe(12);
  expect(Math.min(...settings.entries.map(({ opacity }) => opacity))).toBe(0.15);
});

test('settings are kept for each person and shot, and leave the shot as it was', async () => {
  const shot = await newShot(admin);
  const other = await newShot(admin, shot.filmId);
  const artist = await signedIn(server, 'artist@example.com');
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  const before = await shot.snapshot();

  await admin.json('PUT', pathOf(shot), { ...MINE, after: 5 });
  await admin.json('PUT', pathOf(shot), MINE);
  expect(await admin.json('GET', pathOf(shot))).toEqual({ ...MINE, enabled: true });
  expect(await admin.json('GET', pathOf(other))).toMatchObject({ before: 1 });
  expect(await artist.json('GET', pathOf(shot))).toMatchObject({ before: 1 });
  expect(await shot.snapshot()).toEqual(before);
});

test('a seventh skin is refused, and nothing changes', async () => {
  const path = pathOf(await newShot(admin));
  await admin.json('PUT', path, MINE);
  expect(await admin.problem('PUT', path, { ...MINE, before: 7 })).toMatchObject({
    status: 400,
    errors: [{ field: 'before', message: 'Show 0 to 6 drawings.' }],
  });
  expect(await admin.json('GET', path)).toMatchObject(MINE);
});
