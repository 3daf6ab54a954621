import { formatBitmapKey, LIMITS, type ImportedShots, type ModelSheet } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import type { Client } from '../../testing/client.ts';
import { finishedExport } from '../../testing/finished-export.ts';
import { sendFiles } from '../../testing/import-form.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { newTeam } from '../../testing/new-team.ts';
import { makePng } from '../../testing/png.ts';
import { openSocket } from '../../testing/socket-client.ts';
import { filmProblems } from '../backup/check-film.ts';
import { collectSomeFiles } from '../media/file-rows.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newKey = (filmId: string) => formatBitmapKey({ filmId, layerId: randomUUID(), revision: 1 });
const sheetsOf = (client: Client, filmId: string) =>
  client.json<ModelSheet[]>('GET', `/films/${filmId}/model-sheets`);
const problemsOf = (filmId: string) => server.services.database.read((db) => filmProblems(db, filmId));

async function addSheet(client: Client, filmId: string, name: string, png = makePng()) {
  const bitmapKey = newKey(filmId);
  await client.json('PUT', `/media/${bitmapKey}`, png);
  return client.json<ModelSheet>('POST', `/films/${filmId}/model-sheets`, { name, bitmapKey });
}

test('any member adds, names and removes sheets, the film is told of each, and only a named file stays', async () => {
  const { admin, filmId, member } = await newTeam(server);
  const artist = await member('artist');
  const socket = await openSocket(server, `/ws/films/${filmId}`, admin.token);
  await socket.next('welcome');
  const [front, side] = [await addSheet(artist, filmId, 'Front'), await addSheet(admin, filmId, 'Side')];
  expect(await artist.json('POST', `/films/${filmId}/model-sheets`, front)).toEqual(front);
  await artist.json('PATCH', `/model-sheets/${side.id}`, { name: ' 横顔 ' });
  expect(await sheetsOf(admin, filmId)).toEqual([front, { ...side, name: '横顔' }]);
  await artist.send('DELETE', `/model-sheets/${front.id}`);
  await vi.waitUntil(() => socket.all('changed').filter(({ part }) => part === 'film').length === 4, 20_000);
  expect(await problemsOf(filmId)).toEqual([]);

  const { database } = server.services;
  await database.write((db) => collectSomeFiles(db, '9999-01-01T00:00:00.000Z'));
  const files = await database.read((db) =>
    db.selectFrom('files').select('key').where('filmId', '=', filmId).execute(),
  );
  expect(files).toEqual([{ key: side.bitmapKey }]);
  await database.write((db) => db.deleteFrom('fileReferences').where('holderId', '=', side.id).execute());
  expect(await problemsOf(filmId)).toEqual([expect.stringContaining('without a reference')]);
});

test('a sheet needs a file of its own film, and a film has room for only so many', async () => {
  const [{ admin, filmId }, other] = [await newTeam(server), await newTeam(server)];
  const refusal = (bitmapKey: string) =>
    admin.problem('POST', `/films/${filmId}/model-sheets`, { name: 'A', bitmapKey });
  const absent = newKey(filmId);
  expect(await refusal(absent)).toMatchObject({ status: 409, missingFiles: [absent] });
  expect((await refusal((await addSheet(other.admin, other.filmId, 'Theirs')).bitmapKey)).status).toBe(400);

  const rows = Array.from({ length: LIMITS.modelSheetsInFilm }, (_, number) => ({
    id: randomUUID(),
    filmId,
    number,
    name: 'A',
    bitmapKey: newKey(filmId),
  }));
  await server.services.database.write((db) => db.insertInto('modelSheets').values(rows).execute());
  await expect(addSheet(admin, filmId, 'One more')).rejects.toThrow('at most 200 model sheets');
});

test("a film's .pegbar carries its sheets, which come in once however often it is imported", async () => {
  const { admin, filmId } = await newTeam(server);
  await newShot(admin, filmId);
  const png = makePng({ width: 3, height: 2 });
  await addSheet(admin, filmId, 'Front', png);
  await addSheet(admin, filmId, 'Side');
  const { id } = await finishedExport(admin, `/films/${filmId}`, { format: 'pegbar' });
  const { path } = await admin.json<{ path: string }>('POST', `/exports/${id}/link`);
  const files = { 'Pilot.pegbar': await (await fetch(server.address + path)).bytes() };

  const copy = (await (await sendFiles(server, admin, '/films/import', files)).json()) as ImportedShots;
  const again = await sendFiles(server, admin, `/films/${copy.filmId}/shots/import`, files);
  expect([copy, await again.json()]).toMatchObject([{ losses: [] }, { losses: [] }]);
  const sheets = await sheetsOf(admin, copy.filmId);
  expect(sheets.map(({ name }) => name)).toEqual(['Front', 'Side']);
  expect(Buffer.from(await (await admin.send('GET', `/media/${sheets[0]!.bitmapKey}`)).bytes())).toEqual(png);
  expect(await problemsOf(copy.filmId)).toEqual([]);
});
