import { openZip } from '@pegbar/formats/archive';
import { readShotFolder } from '@pegbar/formats/shot-folder';
import { layersIn, type ExportJob, type MemberFilm, type SignedLink } from '@pegbar/model';
import { existsSync } from 'node:fs';
import fs, { readdir, truncate, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import { storePieces } from '../../platform/file-pieces.ts';
import { clientOf, signedIn, type Client } from '../../testing/client.ts';
import { endOfExport, finishedExport } from '../../testing/finished-export.ts';
import { newShot } from '../../testing/new-shot.ts';
import { problemsIn, smallStudio, storedIn, type SmallStudio } from '../../testing/small-studio.ts';
import { isStored, keysStoredIn } from '../../testing/stored-keys.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { restoreBackup } from '../backup/restore-backup.ts';
import { writeBackup } from '../backup/write-backup.ts';
import { COLLECT_FILES } from '../media/collector.ts';
import { CLAIM_MS, claimNext } from './claims.ts';
import { claimsWithSharedResults, sharedResultFolder } from './cluster/shared-results.ts';
import { QUEUE_TOPIC } from './export-rows.ts';
import { CLEAR_EXPORTS } from './workers.ts';

const PEGBAR = { format: 'pegbar' } as const;
const PATIENTLY = { timeout: 20_000, interval: 10 };

let studio: SmallStudio;
let shotPath: string;
beforeEach(async () => {
  studio = await smallStudio();
  shotPath = `/shots/${studio.shot.id}`;
});
afterEach(() => studio.server.close());

const start = (as: Client = studio.admin, path = shotPath) =>
  as.json<ExportJob>('POST', `${path}/exports`, PEGBAR);
const linkTo = async ({ id }: ExportJob, as: Client = studio.admin) =>
  (await as.json<SignedLink>('POST', `/exports/${id}/link`)).path;
const follow = (link: string, headers = {}) => fetch(studio.server.address + link, { headers });
const workFolders = async () => [
  ...(await readdir(join(studio.server.dataDir, 'exports', 'work'))),
  ...(studio.server.services.settings.cluster
    ? await claimsWithSharedResults(studio.server.services.files)
    : []),
];
const rowsOf = (table: 'exports' | 'exportSources') =>
  studio.server.services.database.read((db) => db.selectFrom(table).selectAll().execute());

async function unzipped(job: ExportJob) {
  const path = join(await tempFolder(), 'download');
  await writeFile(path, await (await follow(await linkTo(job))).bytes());
  return openZip(path);
}

/** Stops small .pegbar exports, which the server's own process makes, at their first picture. */
function holdExports() {
  const { files } = studio.server.services;
  const read = files.read.bind(files);
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const spy = vi.spyOn(files, 'read').mockImplementation((key) => released.then(() => read(key)));
  return { release, reached: () => vi.waitUntil(() => spy.mock.calls.length > 0, PATIENTLY) };
}

async function tidy(): Promise<void> {
  for (const chore of ['make short exports', CLEAR_EXPORTS, COLLECT_FILES])
    await studio.server.services.chores.run(chore);
}

/** Makes a result large. */
async function inflate({ id }: ExportJob, sizeBytes: number): Promise<void> {
  const { claimId } = await studio.server.services.database.write((db) =>
    db
      .updateTable('exports')
      .set({ sizeBytes })
      .where('id', '=', id)
      .returning('claimId')
      .executeTakeFirstOrThrow(),
  );
  const { settings, files } = studio.server.services;
  if (!settings.cluster)
    return truncate(join(settings.dataDir, 'exports', 'work', claimId!, 'result.pegbar'), sizeBytes);
  const [path, folder] = [join(await tempFolder(), 'large'), sharedResultFolder(claimId!)];
  await writeFile(path, Buffer.alloc(sizeBytes));
  await files.removeFolder(folder);
  await storePieces(files, folder, path, new AbortController().signal);
}

async function newArtist() {
  const artist = await signedIn(studio.server, 'artist@example.com');
  await studio.server.addMember(studio.shot.filmId, artist.user.id, 'artist');
  return artist;
}

test('a folder downloads as a zip, under a harmless name, whole or by ranges', async () => {
  const { admin } = studio;
  const film = await admin.json<MemberFilm>('POST', '/films', { title: 'Small', width: 16, height: 16 });
  const shot = await newShot(admin, film.id);
  await shot.send({ ops: [shot.hold(4)] });
  await admin.json('PATCH', `/shots/${shot.id}`, { name: '../"動画"; $(x)' });

  const job = await finishedExport(admin, `/shots/${shot.id}`, {
    format: 'pngs',
    frames: { first: 2, last: 4 },
  });
  expect(job).toMatchObject({ status: 'done', progress: 1, revision: 3, losses: [] });
  expect(job).not.toHaveProperty('claimId');
  expect(job.fileName).toMatch(/^[^./"][^/"]*動画[^/"]* 2-4 PNGs\.zip$/);
  expect((await unzipped(job)).paths).toEqual([2, 3, 4].map((n) => expect.stringMatching(`0${n}.png$`)));

  const link = await linkTo(job);
  const [whole, part] = [await follow(link), await follow(link, { range: 'bytes=10-19' })];
  expect(whole.headers.get('content-disposition')).toMatch(/^attachment; .*filename\*=UTF-8''.*%E5%8B%95/);
  expect(whole.headers.get('cache-control')).toBe('no-store');
  const bytes = await whole.bytes();
  expect([bytes.length, part.status, await part.bytes()]).toEqual([
    job.sizeBytes,
    206,
    bytes.subarray(10, 20),
  ]);
  expect((await follow(link, { range: `bytes=${bytes.length}-` })).status).toBe(416);
});

test('what cannot be exported is refused at once, and leaves nothing', async () => {
  const { admin, server } = studio;
  const empty = await admin.json<MemberFilm>('POST', '/films', { title: 'Empty' });
  const tooLong = { format: 'mp4', frames: { first: 1, last: 6 } };
  expect((await admin.problem('POST', `${shotPath}/exports`, tooLong)).detail).toMatch(/ends at frame 5/);
  expect((await admin.problem('POST', `/films/${empty.id}/exports`, PEGBAR)).detail).toMatch(/no shots/);
  expect((await admin.problem('POST', `${shotPath}/exports`, { format: 'avi' })).status).toBe(400);
  await tidy();
  expect([await rowsOf('exports'), await rowsOf('exportSources'), await problemsIn(server)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('an export is of the film as it was, though its shot is deleted while it waits', async () => {
  const { admin, server, shot, key } = studio;
  const held = holdExports();
  const other = await newShot(admin);
  await other.send({ ops: [other.paint(await other.upload(1))] });
  await start(admin, `/shots/${other.id}`);
  await held.reached();
  const job = await start(admin, `/films/${shot.filmId}`);
  expect((await admin.problem('POST', `/exports/${job.id}/link`)).status).toBe(409);

  await shot.send({ ops: [shot.hold(9)] });
  await admin.send('DELETE', shotPath);
  await server.services.chores.run(COLLECT_FILES);
  expect(await problemsIn(server)).toEqual([]);
  held.release();

  const { documents, film } = await readShotFolder(await unzipped(await endOfExport(admin, job.id)), 'Film');
  const { sequences } = documents[0]!.content;
  expect([film?.title, sequences[0]!.drawings[0]!.holdFrames]).toEqual(['Pilot', 5]);
  expect((await documents[0]!.readFile(layersIn(sequences)[0]!.bitmapKey!)).length).toBeGreaterThan(0);
  await tidy();
  expect([await isStored(server, key), await problemsIn(server)]).toEqual([false, []]);
});

test('a shot that changes while its film is being copied is copied again', async () => {
  const { admin, server, shot } = studio;
  const { database } = server.services;
  const write = database.write.bind(database);
  // The row is added, the shots are copied, and then comes the last write.
  vi.spyOn(database, 'write')
    .mockImplementationOnce(write)
    .mockImplementationOnce(async (work) => {
      const result = await write(work);
      await shot.send({ ops: [shot.hold(7)] });
      await newShot(admin, shot.filmId);
      return result;
    });
  const job = await finishedExport(admin, `/films/${shot.filmId}`, PEGBAR);
  const { documents } = await readShotFolder(await unzipped(job), 'Film');
  expect([documents.length, documents[0]!.content.sequences[0]!.drawings[0]!.holdFrames]).toEqual([2, 7]);
});

test('a living shot keeps the pictures that an undo may need, after an export has let them go', async () => {
  const { server, shot, key } = studio;
  const [next, held] = [await shot.upload(3), holdExports()];
  await start();
  await shot.send({ ops: [shot.paint(next, shot.picture(2))] });
  held.release();
  await tidy();
  expect([await isStored(server, key), await rowsOf('exportSources')]).toEqual([true, []]);
});

test('cancelling stops the work and clears it away, and the queue is bounded', async () => {
  const { admin } = studio;
  const held = holdExports();
  const jobs = [];
  for (let i = 0; i < 8; i++) jobs.push(await start());
  expect((await admin.problem('POST', `${shotPath}/exports`, PEGBAR)).status).toBe(429);
  await held.reached();
  for (const { id } of jobs) await admin.send('DELETE', `/exports/${id}`);
  held.release();
  await tidy();
  expect([await admin.json('GET', '/exports'), await workFolders(), await rowsOf('exportSources')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(studio.server.log).toEqual([]);
});

test('cancelling ends the process that is drawing', async () => {
  const { admin } = studio;
  await admin.json('PATCH', shotPath, { cutFrames: 86_400 });
  const { id } = await admin.json<ExportJob>('POST', `${shotPath}/exports`, { format: 'pngs', burnIn: true });
  const work = join(studio.server.dataDir, 'exports');
  const hasFrame = async () =>
    (await readdir(work, { recursive: true }).catch(() => [])).some((name) => name.endsWith('.png'));
  await vi.waitUntil(hasFrame, PATIENTLY);
  await admin.send('DELETE', `/exports/${id}`);
  await studio.server.services.chores.run('make long exports');
  await tidy();
  expect([await workFolders(), studio.server.log]).toEqual([[], []]);
});

test('an export that a stop interrupts is made after the restart', async () => {
  const { admin, server } = studio;
  const held = holdExports();
  const { id } = await start();
  await held.reached();
  const stopped = server.stop();
  await vi.waitUntil(
    () =>
      fetch(`${server.address}/health`).then(
        () => false,
        () => true,
      ),
    PATIENTLY,
  );
  held.release();
  await stopped;
  await server.start();
  expect((await unzipped(await endOfExport(admin, id))).paths).toContain('shot.json');
});

test.each([
  [1, 'done'],
  [3, 'failed'],
])('after %i processes have died with its claim, an export ends as %s', async (deaths, status) => {
  const { admin, server } = studio;
  await server.services.chores.close();
  const { id } = await start();
  for (let i = 0; i < deaths; i++) {
    server.advanceClock(CLAIM_MS);
    const claim = () => server.services.database.write((db) => claimNext(db, true, server.services.clock()));
    expect([(await claim())?.id, await claim()]).toEqual([id, undefined]);
  }
  await server.stop();
  await server.start();
  server.advanceClock(CLAIM_MS);
  server.services.bus.publish(QUEUE_TOPIC, '');
  expect((await endOfExport(admin, id)).status).toBe(status);
});

test('a failure is told in a sentence, with no path of the server', async () => {
  await studio.server.services.files.remove(studio.key);
  const job = await finishedExport(studio.admin, shotPath, { format: 'png' });
  expect(job).toMatchObject({
    status: 'failed',
    failure: expect.stringMatching(/^A picture or a sound is missing/),
  });
  await tidy();
  expect(await workFolders()).toEqual([]);
});

test('exports leave the last of the disk to saves, and old results make room for new ones', async () => {
  const { admin, server } = studio;
  const [older, newer] = [
    await finishedExport(admin, shotPath, PEGBAR),
    await finishedExport(admin, shotPath, PEGBAR),
  ];
  await server.services.database.write((db) => db.updateTable('exports').set({ sizeBytes: 15e9 }).execute());
  await tidy();
  expect((await admin.send('GET', `/exports/${older.id}`)).status).toBe(404);
  // Its record no longer matches its file.
  expect((await admin.problem('POST', `/exports/${newer.id}/link`)).status).toBe(410);

  const nearlyFull = Object.assign(await fs.statfs(server.dataDir), { bavail: 1 });
  const statfs = vi.spyOn(fs, 'statfs').mockResolvedValue(nearlyFull);
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
  expect((await finishedExport(admin, shotPath, PEGBAR)).failure).toMatch(/disk has no room/);
});

test('a link is for one file and one sign-in, for ten minutes', async () => {
  const { admin, server } = studio;
  const [job, other] = [
    await finishedExport(admin, shotPath, PEGBAR),
    await finishedExport(admin, shotPath, PEGBAR),
  ];
  const link = await linkTo(job);
  const token = link.split('=')[1]!;
  const elsewhere = await signedIn(server, admin.user.email);
  const signedOutLink = await linkTo(job, elsewhere);
  await elsewhere.send('POST', '/auth/sign-out');
  for (const bad of [
    link.replace(job.id, other.id),
    link.replace(token, admin.token),
    `${link}x`,
    signedOutLink,
  ]) {
    expect((await follow(bad)).status).toBe(403);
  }
  expect((await clientOf(server, token).send('GET', '/me')).status).toBe(401);
  server.advanceClock(9 * MINUTE_MS);
  expect((await follow(link)).status).toBe(200);
  server.advanceClock(MINUTE_MS);
  expect((await follow(link)).status).toBe(403);
});

test('removing a member ends their exports, downloads and links for good', async () => {
  const { admin, server, shot } = studio;
  const artist = await newArtist();
  const job = await finishedExport(artist, shotPath, PEGBAR);
  await inflate(job, 100e6);
  const link = await linkTo(job, artist);
  const underWay = await follow(link);
  const held = holdExports();
  await start(artist);
  await held.reached();
  await admin.send('DELETE', `/films/${shot.filmId}/members/${artist.user.id}`);
  expect((await follow(link)).status).toBe(404);
  await expect(underWay.bytes()).rejects.toThrow('terminated');

  await newArtist();
  held.release();
  await tidy();
  expect([(await follow(link)).status, await artist.json('GET', '/exports')]).toEqual([404, []]);
  expect([await workFolders(), await problemsIn(server)]).toEqual([[], []]);
});

test('a result goes after a day, and a deleted film leaves nothing', async () => {
  const { admin, server, shot, tipKey } = studio;
  const { id } = await finishedExport(admin, shotPath, PEGBAR);
  server.advanceClock(DAY_MS);
  expect((await admin.problem('GET', `/exports/${id}`)).status).toBe(404);
  await finishedExport(admin, shotPath, PEGBAR);
  await tidy();
  expect(await workFolders()).toHaveLength(1);

  await admin.send('DELETE', `/films/${shot.filmId}`);
  await tidy();
  const inBucket = await Promise.all(
    ['films', 'users', 'exports'].map((folder) => keysStoredIn(server, folder)),
  );
  expect([...new Set([...Object.keys(await storedIn(server.dataDir)), ...inBucket.flat()])]).toEqual([
    tipKey,
  ]);
  expect(await readdir(join(server.dataDir, 'exports', 'cache'))).toEqual([]);
});

test('a backup made during an export restores to sound data, with no exports', async () => {
  const [folder, held] = [await tempFolder(), holdExports()];
  await start();
  await held.reached();
  await writeBackup(studio.server.services.settings.cluster ?? studio.server.dataDir, join(folder, 'backup'));
  held.release();
  await restoreBackup(join(folder, 'backup'), join(folder, 'data'));
  expect([await problemsIn(join(folder, 'data')), existsSync(join(folder, 'data', 'exports'))]).toEqual([
    [],
    false,
  ]);
});
