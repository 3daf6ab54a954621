import { layersIn, type ImportedShots, type MemberFilm, type ShotContent } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { findSoundtrack } from '../sound/soundtracks.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the sample film opens whole, as the caller’s own, with all that it is meant to show', async () => {
  const person = await signedIn(server, 'new@example.com');
  const { filmId, shots, losses } = await person.json<ImportedShots>('POST', '/films/sample');
  expect(losses).toEqual([]);
  expect(await person.json<MemberFilm[]>('GET', '/films')).toMatchObject([{ id: filmId, role: 'admin' }]);
  expect(shots.map(({ frameCount }) => frameCount)).toEqual([72, 72, 120]);

  const { database, contents } = server.services;
  const contentOf = (id: string) => database.read(async (db) => contents.load(db, await requireShot(db, id)));
  const [first, chase] = (await Promise.all(shots.map(({ id }) => contentOf(id)))) as [
    ShotContent,
    ShotContent,
  ];
  const frog = first.sequences.at(-1)!;
  expect(layersIn([frog]).slice(0, 4)).toMatchObject([
    { name: 'Rough', visible: false },
    { name: 'Colour' },
    { name: 'Shade', clipped: true },
    { name: 'Line' },
  ]);
  expect(frog.drawings[2]!.celId ?? frog.drawings[2]!.id).toBe(
    frog.drawings[0]!.celId ?? frog.drawings[0]!.id,
  );
  expect(chase.sequences.at(-1)).toMatchObject({ name: 'Frog', loop: true });
  expect(chase.camera).toMatchObject([{ x: 0 }, { x: 1280 }]);
  expect(await database.read((db) => findSoundtrack(db, filmId))).toMatchObject({
    sound: { samples: 264 * 2_000 },
  });
  expect(chase.soundtrackUse.offsetFrames).toBe(72);
  expect(await person.json('GET', `/shots/${shots[0]!.id}/notes`)).toMatchObject([
    { author: { userId: null, name: 'Sample note' }, drawOver: { key: expect.stringContaining(filmId) } },
  ]);
});
