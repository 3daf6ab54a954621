import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { entriesSync, Header } from 'tar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openStorage } from '../../platform/storage.ts';
import { clientOf, signedIn } from '../../testing/client.ts';
import {
  problemsIn,
  smallStudio,
  studioForThisTest,
  tamper,
  type SmallStudio,
} from '../../testing/small-studio.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { writeArchive } from './archive-writer.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

type Entry = readonly [path: string, bytes: Uint8Array];

let studio: SmallStudio;
let good: string;
let whole: Buffer;
let entries: Entry[];

beforeAll(async () => {
  studio = await smallStudio();
  good = join(studio.server.dataDir, 'backup.tar');
  await writeBackup(studio.server.dataDir, good);
  whole = await readFile(good);
  entries = Array.from(entriesSync(whole), (entry) => [entry.path, entry.bytes()]);
});
afterAll(() => studio.server.close());

async function packed(list: readonly Entry[]): Promise<Buffer> {
  const file = join(await tempFolder(), 'packed');
  await writeArchive(file, async (add) => {
    for (const [path, bytes] of list) await add(path, bytes.length, [bytes]);
  });
  return readFile(file);
}

const flipped = (index: number) =>
  packed(entries.map(([path, bytes], i) => [path, i === index ? bytes.with(40, bytes[40]! ^ 1) : bytes]));

const manifestWith = (fields: object): Entry => [
  entries[0]![0],
  Buffer.from(JSON.stringify({ ...JSON.parse(Buffer.from(entries[0]![1]).toString()), ...fields })),
];

/** With a manifest that vouches for the changed database. */
async function withDatabase(statements: string, files = entries.slice(2)): Promise<Buffer> {
  const path = join(await tempFolder(), 'database');
  await writeFile(path, entries[1]![1]);
  tamper(path, statements);
  const bytes = await readFile(path);
  const database = { sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
  return packed([manifestWith({ database }), [entries[1]![0], bytes], ...files]);
}

const lastRenamed = (path: string): Entry[] => [...entries.slice(0, -1), [path, entries.at(-1)![1]]];

async function endingInLink(): Promise<Buffer> {
  const link = new Header({
    path: entries.at(-1)![0],
    type: 'SymbolicLink',
    linkpath: '../elsewhere',
    size: 0,
  });
  link.encode();
  return Buffer.concat([
    (await packed(entries.slice(0, -1))).subarray(0, -1024),
    link.block!,
    Buffer.alloc(1024),
  ]);
}

test.each<[string, () => Uint8Array | Promise<Uint8Array>, string]>([
  ['an empty file', () => Buffer.alloc(0), 'is not a Pegbar backup'],
  ['a text file', () => Buffer.from('Dear diary. '.repeat(200)), 'is not a Pegbar backup'],
  ["another program's tar file", () => packed(entries.slice(1)), 'is not a Pegbar backup'],
  ['a newer format', () => packed([manifestWith({ pegbarBackup: 2 })]), 'a newer version of Pegbar'],
  [
    'a newer database',
    () => withDatabase(`insert into kysely_migration values ('9999', '')`),
    'a newer version',
  ],
  [
    "another program's database",
    () => withDatabase('drop table installation'),
    'its database cannot be read',
  ],
  ['half a backup', () => whole.subarray(0, whole.length >> 1), 'cut short'],
  ['a backup without its last byte', () => whole.subarray(0, -1), 'cut short'],
  ['a backup without its last block', () => whole.subarray(0, -512), 'cut short'],
  ['half a compressed backup', () => gzipSync(whole.subarray(0, whole.length >> 1)), 'cut short'],
  ['a backup without its last file', () => packed(entries.slice(0, -1)), 'cut short'],
  ['a backup without one file', () => packed(entries.toSpliced(2, 1)), '1.png" belongs'],
  ['a changed bit in the database', () => flipped(1), 'database.sqlite has changed'],
  ['a changed bit in the last file', () => flipped(entries.length - 1), '.png has changed'],
  ['an extra file', () => packed([...entries, ['films/extra.png', Buffer.of(1)]]), 'no part of a backup'],
  ['an entry that climbs out', () => packed(lastRenamed('../../out.png')), 'it holds "../../out.png"'],
  ['a link', endingInLink, 'has changed'],
  [
    'a record that climbs out',
    () => withDatabase(`update brushTips set key = '../../out.png'`, lastRenamed('../../out.png').slice(2)),
    "is not a file's key",
  ],
])('it refuses %s, and leaves nothing', async (_, make, reason) => {
  const folder = await tempFolder();
  await writeFile(join(folder, 'backup'), await make());
  await expect(restoreBackup(join(folder, 'backup'), join(folder, 'new/data'))).rejects.toThrow(reason);
  expect(await readdir(folder)).toEqual(['backup']);
});

test('it takes a backup that was compressed with gzip, into a new volume', async () => {
  const [folder, volume] = [await tempFolder(), await tempFolder()];
  await mkdir(join(volume, 'lost+found'));
  await writeFile(join(folder, 'backup.gz'), gzipSync(whole));
  await restoreBackup(join(folder, 'backup.gz'), volume);
  expect(await readdir(volume)).toEqual(['films', 'lost+found', 'pegbar.sqlite', 'users']);
  expect(await problemsIn(volume)).toEqual([]);
});

test('it refuses a folder that is not empty, and a backup that is not there', async () => {
  const folder = await tempFolder();
  await writeFile(join(folder, '.notes'), 'mine');
  await expect(restoreBackup(good, folder)).rejects.toThrow(`${folder} is not empty`);
  await expect(restoreBackup(good, studio.server.dataDir)).rejects.toThrow('is not empty');
  await expect(restoreBackup(join(folder, 'absent'), join(folder, 'new'))).rejects.toThrow(
    'There is no file',
  );
  await expect(restoreBackup(folder, join(folder, 'new'))).rejects.toThrow('Cannot read');
  expect(await readdir(folder)).toEqual(['.notes']);
});

test('nothing opens a folder that is being restored into, and a stopped restore leaves it empty', async () => {
  const folder = await tempFolder();
  const stopping = new AbortController();
  let attempts: Promise<PromiseSettledResult<unknown>[]> | undefined;
  function onProgress() {
    attempts = Promise.allSettled([openStorage({ dataDir: folder, cluster: undefined }), problemsIn(folder)]);
    stopping.abort(new Error('Stopped.'));
  }
  await expect(restoreBackup(good, folder, { signal: stopping.signal, onProgress })).rejects.toThrow(
    'Stopped.',
  );
  const refused = { reason: { message: expect.stringContaining('has not finished') } };
  expect(await attempts).toMatchObject([refused, refused]);
  expect(await readdir(folder)).toEqual([]);
});

/** Backs up a studio with a lock, an unused sign-in code and an invitation, and serves the restored data. */
async function restoredInPlace(keepSignIns: boolean) {
  const { server, admin, shot } = await studioForThisTest();
  const file = join(await tempFolder(), 'backup.tar');
  await admin.json('POST', `/shots/${shot.id}/lock`, {});
  await admin.json('POST', '/auth/email', { email: 'late@example.com' });
  const code = /Code: (\d{6})/.exec(server.mail.at(-1)!)![1];
  await admin.json('POST', '/invitations', { filmId: shot.filmId, email: 'guest@example.com' });
  const link = /\/invite\/([\w-]+)/.exec(server.mail.at(-1)!)![1];
  const before = await shot.snapshot();

  await writeBackup(server.dataDir, file);
  await shot.send({ ops: [shot.hold(9)] });
  await server.stop();
  await rm(server.dataDir, { recursive: true });
  await restoreBackup(file, server.dataDir, { keepSignIns });
  await server.start();

  const statusOf = async (answer: Promise<Response>) => (await answer).status;
  const anyone = clientOf(server);
  const statuses = {
    token: await statusOf(admin.send('GET', '/me')),
    code: await statusOf(anyone.send('POST', '/auth/email/verify', { email: 'late@example.com', code })),
    link: await statusOf(anyone.send('POST', '/invitations/look-up', { token: link })),
  };
  return { server, shot, before, statuses };
}

test('a restore has a new epoch, and brings back no sign-in, code, link or lock', async () => {
  const { server, shot, before, statuses } = await restoredInPlace(false);
  expect(statuses).toEqual({ token: 401, code: 400, link: 404 });
  const after = await shot.snapshot('', await signedIn(server, 'admin@example.com'));
  expect([after.shot, after.sequences]).toEqual([before.shot, before.sequences]);
  expect(after.epoch).not.toBe(before.epoch);
  expect(
    await server.services.database.read((db) => db.selectFrom('shotLocks').selectAll().execute()),
  ).toEqual([]);
  expect(await (await signedIn(server, 'guest@example.com')).json('GET', '/invitations')).toHaveLength(1);
});

test('for a move, sign-ins and invitation links can be kept; the epoch still changes', async () => {
  const { shot, before, statuses } = await restoredInPlace(true);
  expect(statuses).toEqual({ token: 200, code: 400, link: 200 });
  expect((await shot.snapshot()).epoch).not.toBe(before.epoch);
});
