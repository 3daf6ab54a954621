import { LIMITS, type FilmColor, type PaletteColor } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { insertRow } from '../lists/list-rows.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test("a palette is one person's, and its positions stay without gaps", async () => {
  const [ada, ub] = [await signedIn(server, 'ada@example.com'), await signedIn(server, 'ub@example.com')];
  const add = (hex: string) => ada.json<PaletteColor>('POST', '/palette-colors', { hex });
  const order = async () =>
    (await ada.json<PaletteColor[]>('GET', '/palette-colors')).map(({ position, hex }) => position + hex);
  const [first, second, third] = [await add('#111111'), await add('#222222'), await add('#333333')];
  expect(second).toEqual({ id: second.id, userId: ada.user.id, hex: '#222222', alpha: 1, position: 1 });
  expect(await ub.json('GET', '/palette-colors')).toEqual([]);

  await ada.json('PATCH', `/palette-colors/${third.id}`, { position: 0 });
  expect(await order()).toEqual(['0#333333', '1#111111', '2#222222']);
  await ada.json('PATCH', `/palette-colors/${third.id}`, { position: 99 });
  await ada.send('DELETE', `/palette-colors/${first.id}`);
  expect(await order()).toEqual(['0#222222', '1#333333']);
  expect((await ada.problem('GET', `/palette-colors/${first.id}`)).status).toBe(404);
});

test("any member changes a film's colour, and keeps the fields that they do not name", async () => {
  const [admin, artist] = [await signedIn(server, 'a@example.com'), await signedIn(server, 'b@example.com')];
  const { filmId } = await newShot(admin);
  await server.addMember(filmId, artist.user.id, 'artist');
  const path = `/films/${filmId}/colors`;
  const { id } = await admin.json<FilmColor>('POST', path, { name: 'Skin', hex: '#F0C8A0', alpha: 0.5 });

  await artist.json('PATCH', `/film-colors/${id}`, { name: ' 肌 ', filmId: crypto.randomUUID() });
  expect(await admin.json('GET', path)).toEqual([
    { id, filmId, name: '肌', hex: '#F0C8A0', alpha: 0.5, position: 0 },
  ]);
  const { errors } = await artist.problem('PATCH', `/film-colors/${id}`, { hex: 'red', name: '' });
  expect(errors?.map(({ field }) => field)).toEqual(['hex', 'name']);
});

test('a full palette refuses another colour, and names the limit', async () => {
  const eve = await signedIn(server, 'eve@example.com');
  const row = { ownerId: eve.user.id, fields: '{"hex":"#000000","alpha":1}' };
  await server.services.database.write(async (db) => {
    for (let i = 1; i < LIMITS.colorsInPalette; i++) await insertRow(db, 'paletteColors', row);
  });
  await eve.json('POST', '/palette-colors', { hex: '#FFFFFF' });
  expect(await eve.problem('POST', '/palette-colors', { hex: '#FFFFFF' })).toMatchObject({
    status: 422,
    detail: 'A palette holds at most 1000 colours.',
  });
});
