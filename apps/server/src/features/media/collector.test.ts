import { NO_PICTURE, soundClipFieldsSchema, type Picture, type Shot, type Sound } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { signedIn, type Person } from '../../testing/client.ts';
import { makeWav, startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { isStored, whichStored } from '../../testing/stored-keys.ts';
import { COLLECT_FILES, FIND_STRAY_FILES } from './collector.ts';
import { discardFilm } from './discard.ts';
import { missingAmong } from './file-rows.ts';
import { keysOfSound } from './references.ts';
import { holdEveryFile } from './removals.ts';

let server: TestServer;
let admin: Person;
let shot: Awaited<ReturnType<typeof newShot>>;
beforeEach(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
  shot = await newShot(admin);
});
afterEach(() => server.close());

const write = <Result>(work: (db: Queries) => Promise<Result>) => server.services.database.write(work);
const keyOf = ({ bitmapKey }: Picture) => bitmapKey!;

async function collectAfter(ms: number): Promise<void> {
  server.advanceClock(ms);
  await server.services.chores.run(COLLECT_FILES);
}

/** Which of these are kept. A row and its file must agree. */
async function kept(...keys: string[]): Promise<boolean[]> {
  const missing = await write((db) => missingAmong(db, keys));
  expect(await whichStored(server, keys)).toEqual(keys.map((key) => !missing.includes(key)));
  return whichStored(server, keys);
}

async function paint(revision: number, saw = NO_PICTURE): Promise<Picture> {
  const picture = await shot.upload(revision);
  await shot.send({ ops: [shot.paint(picture, saw)] });
  return picture;
}

test('a file painted over within minutes stays an hour, any other 30 days, and a named one for ever', async () => {
  const unused = await shot.upload(9);
  const settled = await shot.upload(1);
  server.advanceClock(11 * MINUTE_MS);
  await shot.send({ ops: [shot.paint(settled)] });
  const passing = await paint(2, settled);
  const present = await paint(3, passing);
  const keys = [unused, settled, passing, present].map(keyOf);

  await collectAfter(59 * MINUTE_MS);
  expect(await kept(...keys)).toEqual([true, true, true, true]);
  await collectAfter(2 * MINUTE_MS);
  expect(await kept(...keys)).toEqual([true, true, false, true]);
  await collectAfter(29 * DAY_MS);
  expect(await kept(...keys)).toEqual([true, true, false, true]);
  await collectAfter(DAY_MS);
  expect(await kept(...keys)).toEqual([false, false, false, true]);
});

test('an undo keeps the file that it goes back to, and one that is gone is asked for and taken again', async () => {
  const first = await paint(1);
  const second = await paint(2, first);
  await shot.send({ ops: [shot.paint(first, second)] });
  await collectAfter(DAY_MS);
  expect(await kept(keyOf(first), keyOf(second))).toEqual([true, false]);

  expect((await shot.refusal({ ops: [shot.paint(second, first)] })).missingFiles).toEqual([keyOf(second)]);
  await paint(2, first);
  await collectAfter(2 * DAY_MS);
  expect(await kept(keyOf(second))).toEqual([true]);
});

test("deleting a shot at once removes what nothing else names, and the last one its layers' folders", async () => {
  const old = await paint(1);
  const shared = await paint(2, old);
  const copy = await admin.json<Shot>('POST', `/shots/${shot.id}/duplicate`);
  const own = await paint(3, shared);

  await admin.send('DELETE', `/shots/${shot.id}`);
  await collectAfter(0);
  expect(await kept(...[old, shared, own].map(keyOf))).toEqual([false, true, false]);
  await collectAfter(31 * DAY_MS);
  expect(await kept(keyOf(shared))).toEqual([true]);
  await admin.send('DELETE', `/shots/${copy.id}`);
  await collectAfter(0);
  expect(await isStored(server, `films/${shot.filmId}`)).toBe(false);
});

test('a sound stays whole while a clip or the soundtrack names it', async () => {
  const wav = makeWav({ seconds: 6, sampleRate: 8_000, valueAt: () => 0 });
  const sound = await admin.json<Sound>('POST', `/films/${shot.filmId}/sounds`, wav);
  const clip = soundClipFieldsSchema.parse({ id: randomUUID(), name: 'Voice', sound, outFrame: 24 });
  await shot.send({ ops: [{ type: 'addSoundClip', place: { after: null }, clip }] });
  await collectAfter(31 * DAY_MS);
  await admin.json('PUT', `/films/${shot.filmId}/soundtrack`, { name: 'Voice', sound });
  await admin.send('DELETE', `/shots/${shot.id}`);
  await collectAfter(0);
  expect(await kept(...keysOfSound(sound))).toEqual([true, true, true]);
  await admin.send('DELETE', `/films/${shot.filmId}/soundtrack`);
  await collectAfter(31 * DAY_MS);
  expect(await kept(...keysOfSound(sound))).toEqual([false, false, false]);
});

test('a deleted film is cleared away after a restart, and no other is touched', async () => {
  await paint(1);
  const other = await (await newShot(admin)).upload(1);
  await write((db) => discardFilm(db, shot.filmId));
  await server.stop().then(() => server.start());
  expect((await admin.problem('GET', `/shots/${shot.id}`)).status).toBe(404);

  await collectAfter(0);
  expect([await isStored(server, `films/${shot.filmId}`), await kept(keyOf(other))]).toEqual([false, [true]]);
  expect(await write((db) => db.selectFrom('films').select('id').execute())).toHaveLength(1);
  expect(await write((db) => db.selectFrom('fileReferences').selectAll().execute())).toEqual([]);
});

test('while a backup runs no file leaves the disk, and one that is uploaded again meanwhile stays', async () => {
  const first = await paint(1);
  const second = await paint(2, first);
  await write((db) => holdEveryFile(db, 'backup', timestamp(server.services.clock() + 10 * MINUTE_MS)));
  await admin.send('DELETE', `/shots/${shot.id}`);
  await shot.upload(2);
  await collectAfter(MINUTE_MS);
  expect(await isStored(server, keyOf(first))).toBe(true);
  await collectAfter(10 * MINUTE_MS);
  expect(await kept(keyOf(first), keyOf(second))).toEqual([false, true]);
});

test('an upload that finds the old file, which is then removed, writes it again', async () => {
  const key = keyOf(await shot.upload(1));
  const { files } = server.services;
  const putOnce = files.putOnce.bind(files);
  vi.spyOn(files, 'putOnce').mockImplementationOnce(async (...given) => {
    const outcome = await putOnce(...given);
    await collectAfter(31 * DAY_MS);
    expect(await isStored(server, key)).toBe(false);
    return outcome;
  });
  await shot.upload(1);
  expect(await kept(key)).toEqual([true]);
});

test('a removal that stops halfway holds off uploads of its key, and is finished later', async () => {
  const [again, forgotten] = [await shot.upload(1), await shot.upload(2)];
  const remove = vi.spyOn(server.services.files, 'remove').mockRejectedValue(new Error('The power failed.'));
  await collectAfter(31 * DAY_MS);
  remove.mockRestore();
  expect((await shot.refusal({ ops: [shot.paint(again)] })).status).toBe(409);
  expect((await admin.problem('PUT', `/media/${keyOf(again)}`, makePng())).status).toBe(503);

  server.advanceClock(2 * MINUTE_MS);
  await paint(1);
  await collectAfter(0);
  expect(await kept(keyOf(again), keyOf(forgotten))).toEqual([true, false]);
});

test('a file that will not go does not keep the others', async () => {
  const keys = [await shot.upload(1), await shot.upload(2), await shot.upload(3)].map(keyOf);
  vi.spyOn(server.services.files, 'remove').mockRejectedValueOnce(new Error('Not allowed.'));
  await collectAfter(31 * DAY_MS);
  expect((await whichStored(server, keys)).filter(Boolean)).toHaveLength(1);
});

test('a file with no row goes after 30 days, unless its upload is repeated', async () => {
  const named = keyOf(await paint(1));
  const tip = `users/${admin.user.id}/tips/${randomUUID()}.png`;
  await admin.json('PUT', `/media/${tip}`, makePng());
  const strays = [shot.picture(2), shot.picture(3)].map(keyOf);
  for (const key of strays) await server.services.files.putOnce(key, makePng());
  await server.services.chores.run(FIND_STRAY_FILES);
  await collectAfter(29 * DAY_MS);
  expect(await whichStored(server, strays)).toEqual([true, true]);
  await shot.upload(3);
  await collectAfter(2 * DAY_MS);
  expect([await kept(named, ...strays), await isStored(server, tip)]).toEqual([[true, false, true], true]);
});

test('all files are listed once a day, however many processes start', async () => {
  async function listsAfterStart(): Promise<boolean> {
    await server.stop().then(() => server.start());
    const listing = vi.spyOn(server.services.files, 'keysIn');
    await server.services.chores.run(FIND_STRAY_FILES);
    return listing.mock.calls.length > 0;
  }
  expect([await listsAfterStart(), await listsAfterStart()]).toEqual([true, false]);
  server.advanceClock(DAY_MS);
  expect(await listsAfterStart()).toBe(true);
});

test('uploads and removals in one folder do not trip over its coming and going', async () => {
  const { files } = server.services;
  const png = makePng();
  await Promise.all(
    [1, 2, 3, 4].map(async (revision) => {
      const key = keyOf(shot.picture(revision));
      for (let round = 0; round < 10; round++) {
        await files.putOnce(key, png);
        expect(await files.read(key)).toEqual(png);
        await files.remove(key);
      }
    }),
  );
});
