import {
  IMPORT_LINES_TYPE,
  layersIn,
  peaksKey,
  type ImportedContent,
  type ImportedShots,
  type MemberFilm,
  type ShotContent,
} from '@pegbar/model';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { problemIn, type Person } from '../../testing/client.ts';
import { sendFiles, type FormFiles } from '../../testing/import-form.ts';
import { newShot } from '../../testing/new-shot.ts';
import { newTeam } from '../../testing/new-team.ts';
import { makePng } from '../../testing/png.ts';
import { makeWav } from '../../testing/sound-files.ts';
import { keysStoredIn } from '../../testing/stored-keys.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { readApart } from './read-apart.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const grey = (shade: number) =>
  makePng({
    width: 8,
    height: 8,
    colorType: 0,
    rows: Buffer.alloc(72, Buffer.alloc(9, shade).fill(0, 0, 1)),
  });
const scratchLeft = () => readdir(join(server.dataDir, '.incoming'));
const filesOf = (filmId: string) => keysStoredIn(server, `films/${filmId}`);
const holdsIn = ({ sequences }: Pick<ShotContent, 'sequences'>) =>
  sequences[0]!.drawings.map(({ holdFrames }) => holdFrames);

function contentOf(shotId: string): Promise<ShotContent> {
  const { database, contents } = server.services;
  return database.read(async (db) => contents.load(db, await requireShot(db, shotId)));
}

async function imported<Answer = ImportedShots>(
  person: Person,
  path: string,
  files: FormFiles,
): Promise<Answer> {
  const response = await sendFiles(server, person, path, files);
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

const shotJson = (fields: object = {}) =>
  JSON.stringify({
    width: 64,
    height: 48,
    sequences: [{ name: 'Bird', drawings: [{ holdFrames: 3, layers: [{ name: 'Line', file: 'a.png' }] }] }],
    ...fields,
  });

const filmFolder = () => ({
  'Pilot/film.json': JSON.stringify({
    title: 'Brought',
    width: 64,
    height: 48,
    shots: ['shot.json'],
    palette: [{ name: 'Sky', hex: '#3A7BD5', alpha: 1 }],
    soundtrack: { name: 'Score', sound: { folder: 'score', samples: 4_800 } },
  }),
  'Pilot/shot.json': shotJson({ soundtrackUse: { offsetFrames: 1, muted: false, level: 1 } }),
  'Pilot/a.png': grey(9),
  'Pilot/score/0.wav': makeWav({ seconds: 0.1, valueAt: () => 0.5 }),
});

test('numbered images become a shot of the film’s size, and progress comes in lines', async () => {
  const { admin, filmId } = await newTeam(server);
  const files = { 'walk10.png': grey(200), 'walk2.png': grey(50), 'walk1.png': grey(50) };
  const response = await sendFiles(server, admin, `/films/${filmId}/shots/import`, files, {
    accept: IMPORT_LINES_TYPE,
  });
  const lines = (await response.text())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines[0]).toHaveProperty('progress');
  const { shots } = lines.at(-1).result as ImportedShots;
  expect(shots).toMatchObject([{ name: 'walk', width: 1280, height: 720, frameCount: 3 }]);
  expect(holdsIn(await contentOf(shots[0]!.id))).toEqual([2, 1]);

  const frame = await (await admin.send('GET', `/shots/${shots[0]!.id}/frames/3.png`)).bytes();
  const pixels = await sharp(frame).extractChannel(0).raw().toBuffer();
  expect([pixels[360 * 1280 + 640], pixels[360 * 1280 + 100]]).toEqual([200, 255]);
  expect(await scratchLeft()).toEqual([]);
});

test('a film comes whole as a new one, and in another film its shots keep their size and their sound', async () => {
  const { admin, filmId } = await newTeam(server);
  await newShot(admin, filmId);
  const [own, guest] = await Promise.all([
    imported(admin, '/films/import', filmFolder()),
    imported(admin, `/films/${filmId}/shots/import`, filmFolder()),
  ]);
  expect(await admin.json<MemberFilm>('GET', `/films/${own.filmId}`)).toMatchObject({
    title: 'Brought',
    width: 64,
    role: 'admin',
    shotCount: 1,
  });
  expect(await admin.json('GET', `/shots/${own.shots[0]!.id}/soundtrack`)).toMatchObject({
    soundtrack: { name: 'Score' },
  });
  expect(own.losses).toEqual([]);
  for (const id of [own.filmId, filmId])
    expect(await admin.json('GET', `/films/${id}/colors`)).toMatchObject([{ name: 'Sky' }]);

  expect(guest.shots).toMatchObject([{ position: 1, width: 64, height: 48 }]);
  const { soundClips } = await contentOf(guest.shots[0]!.id);
  expect(soundClips).toMatchObject([{ name: 'Score', offsetFrames: 1, outFrame: 3 }]);
  expect((await admin.send('GET', `/media/${peaksKey(soundClips[0]!.sound.key)}`)).status).toBe(200);
  expect(guest.losses).toMatchObject([{ message: 'Its film’s soundtrack comes as a sound clip.' }]);
});

test('an artist has files read for an open shot, at its size and rate, and the shot stays as it was', async () => {
  const team = await newTeam(server);
  const [artist, shot] = await Promise.all([team.member('artist'), newShot(team.admin, team.filmId)]);
  const before = await contentOf(shot.id);
  const files = { 'shot.json': shotJson({ fps: 12 }), 'a.png': grey(9) };
  const content = await imported<ImportedContent>(artist, `/shots/${shot.id}/prepare-import`, files);
  expect(holdsIn(content)).toEqual([6]);
  const [layer] = layersIn(content.sequences);
  expect(layer!.transform).toEqual([15, 0, 0, 15, 160, 0]);
  expect((await artist.send('GET', `/media/${layer!.bitmapKey}`)).status).toBe(200);
  expect(await contentOf(shot.id)).toEqual(before);
});

test('a damaged picture is named, and a write that fails takes its files with it', async () => {
  const { admin, filmId } = await newTeam(server);
  const colors = Array.from({ length: 1_000 }, (_, i) => String(100_000 + i)).join('\n');
  await imported(admin, `/films/${filmId}/colors/import`, { 'full.hex': colors });
  const damaged = makePng({ rows: Buffer.of(0, 1) });
  const refusals = await Promise.all(
    [{ 'shot.json': shotJson({ version: 1 }), 'a.png': damaged }, filmFolder()].map(async (files) =>
      problemIn(await sendFiles(server, admin, `/films/${filmId}/shots/import`, files)),
    ),
  );
  expect(refusals).toMatchObject([
    { status: 422, detail: expect.stringMatching(/“Line”.*damaged/) },
    { status: 422, detail: 'A palette holds at most 1000 colours, and that would make 1001.' },
  ]);
  expect(await admin.json('GET', `/films/${filmId}/shots`)).toEqual([]);
  expect([await filesOf(filmId), await scratchLeft()]).toEqual([[], []]);
});

test.each([
  [{ '../a.png': 'x' }, 422, 'points outside its own folder'],
  [{ a: 'x', 'a/b': 'x' }, 422, 'Two files are named'],
  [{ ['n'.repeat(300)]: 'x' }, 422, 'is too long'],
  [{ '.DS_Store': 'x' }, 400, 'Send at least one file.'],
  [{ 'big.hex': Buffer.alloc(5 * 2 ** 20) }, 413, 'at most 4 MB, and “big.hex” is larger'],
])('bad upload %# is refused before it is read', async (files: FormFiles, status, words) => {
  const { admin } = await newTeam(server);
  const problem = await problemIn(await sendFiles(server, admin, '/palette-colors/import', files));
  expect(problem).toMatchObject({ status, detail: expect.stringContaining(words) });
  expect(await scratchLeft()).toEqual([]);
});

test('uploads that stall hold up only their sender, and leave nothing when they break off', async () => {
  const { admin, person } = await newTeam(server);
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const stalled = [1, 2, 3].map(() =>
    request(`${server.address}/films/import`, { method: 'POST', headers }).on('error', () => {}),
  );
  for (const each of stalled)
    each.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.psd"\r\n\r\n8BPS');
  await vi.waitFor(async () => expect(await scratchLeft()).toHaveLength(3), 10_000);

  const palette = { 'a.hex': '3a7bd5' };
  expect((await sendFiles(server, admin, '/palette-colors/import', palette)).status).toBe(429);
  expect(await imported(await person(), '/palette-colors/import', palette)).toMatchObject({ added: 1 });
  for (const each of stalled) each.destroy();
  await vi.waitFor(async () => expect(await scratchLeft()).toEqual([]), 10_000);
});

test.each(['cancels', 'is removed'])(
  'nothing is kept if the sender %s while the files are read',
  async (event) => {
    const team = await newTeam(server);
    const [sender, leaving] = [await team.member('admin'), new AbortController()];
    // Holds the import at its first file, so that the event is sure to come before the end.
    const { files } = server.services;
    const [putOnce, held] = [files.putOnce.bind(files), Promise.withResolvers<void>()];
    const spy = vi
      .spyOn(files, 'putOnce')
      .mockImplementation((...both) => held.promise.then(() => putOnce(...both)));
    onTestFinished(() => spy.mockRestore());
    const path = `/films/${team.filmId}/shots/import`;
    await sendFiles(server, sender, path, filmFolder(), {
      accept: IMPORT_LINES_TYPE,
      signal: leaving.signal,
    });
    if (event === 'cancels') leaving.abort();
    else await team.admin.send('DELETE', team.memberPath(sender)).then(() => held.resolve());
    await vi.waitFor(async () => expect(await scratchLeft()).toEqual([]), 20_000);
    expect([await team.admin.json('GET', `/films/${team.filmId}/shots`), await filesOf(team.filmId)]).toEqual(
      [[], []],
    );
  },
);

test.each([
  [{ mostBytes: 2 ** 20, mostMinutes: 1 }, 'needs more than 1 MB of memory'],
  [{ mostBytes: 2 ** 31, mostMinutes: 0 }, 'took too long'],
])('a reader that passes its bounds %j is stopped', async (bounds, words) => {
  const scratch = await tempFolder();
  // An ffmpeg that never answers.
  const [ffmpeg, movie] = [join(scratch, 'ffmpeg'), join(scratch, 'a.mp4')];
  await writeFile(ffmpeg, '#!/bin/sh\nexec sleep 60', { mode: 0o700 });
  await writeFile(movie, 'movie');
  const watcher = { signal: new AbortController().signal, onProgress() {} };
  await expect(readApart({ paths: [movie], scratch, ffmpeg, filmId: '' }, watcher, bounds)).rejects.toThrow(
    words,
  );
});

test('palettes are added whole or not at all, and never twice', async () => {
  const { admin, filmId } = await newTeam(server);
  const sky = { 'sky.gpl': 'GIMP Palette\n58 123 213 Noon\n58 123 213 Sea\n0 0 0' };
  expect((await sendFiles(server, admin, '/palette-colors/import', { ...sky, 'z.hex': 'blue' })).status).toBe(
    422,
  );
  expect(await imported(admin, '/palette-colors/import', sky)).toEqual({ added: 2, losses: [] });
  expect(await imported(admin, '/palette-colors/import', sky)).toMatchObject({ added: 0 });
  await imported(admin, `/films/${filmId}/colors/import`, sky);
  expect(await admin.json('GET', `/films/${filmId}/colors`)).toMatchObject([
    { name: 'Noon', position: 0 },
    { name: 'Sea' },
    { name: '#000000', position: 2 },
  ]);
});

test('a brush comes with its tip and its spacing, and a second import shares the tip', async () => {
  const { admin } = await newTeam(server);
  const header = Buffer.from(Uint32Array.of(28, 2, 2, 1, 1, 0x47494d50, 35).buffer).swap32();
  const files = { 'Leaf.gbr': Buffer.concat([header, Buffer.of(0, 200)]) };
  for (const query of ['', '', '?tool=eraser']) await imported(admin, `/brush-presets/import${query}`, files);
  const tips = await admin.json<{ key: string }[]>('GET', '/brush-tips');
  expect(tips).toHaveLength(1);
  const brush = { name: 'Leaf', spacing: 0.35, tipKey: tips[0]!.key };
  expect(await admin.json('GET', '/brush-presets')).toMatchObject([
    { ...brush, tool: 'brush' },
    { ...brush, tool: 'eraser' },
  ]);
  expect((await admin.send('GET', `/media/${brush.tipKey}`)).status).toBe(200);
});
