import Sqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { cp, open, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makePng } from '../../testing/png.ts';
import {
  problemsIn,
  smallStudio,
  studioForThisTest,
  tamper,
  type SmallStudio,
} from '../../testing/small-studio.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { discardFilm } from '../media/discard.ts';
import { checkData } from './check-data.ts';

let studio: SmallStudio;
beforeAll(async () => {
  studio = await smallStudio();
  await studio.server.stop();
});
afterAll(() => studio.server.close());

type Damage = (dataDir: string) => unknown;
const inDatabase = (statements: string) => (dataDir: string) =>
  tamper(join(dataDir, 'pegbar.sqlite'), statements);
const setField = (table: string, field: string, value: string) =>
  inDatabase(`update ${table} set record = json_set(record, '$.${field}', ${value})`);
const STRANGER = `'00000000-0000-4000-8000-000000000000'`;

async function copyOfData(): Promise<string> {
  const dataDir = await tempFolder();
  await cp(studio.server.dataDir, dataDir, { recursive: true });
  return dataDir;
}

async function wipePageOfLayers(dataDir: string): Promise<void> {
  const path = join(dataDir, 'pegbar.sqlite');
  const sqlite = new Sqlite(path);
  const page = sqlite.prepare(`select rootpage from sqlite_schema where name = 'layers'`).pluck().get();
  sqlite.close();
  const file = await open(path, 'r+');
  await file.write(Buffer.alloc(4096, 0xee), 0, 4096, (Number(page) - 1) * 4096);
  await file.close();
}

test('sound data has no problems, and a file with no record is none', async () => {
  const dataDir = await copyOfData();
  await writeFile(join(dataDir, 'films', studio.shot.filmId, 'left-by-a-crash.png'), 'half');
  expect(await checkData(dataDir, () => undefined)).toEqual({ problems: 0, shots: 1, files: 3 });
});

test.each<[string, Damage, RegExp]>([
  ['a missing file', (data) => rm(join(data, studio.key)), /^films\/.*\/2.png is missing\.$/],
  ["a version's missing file", (data) => rm(join(data, studio.earlierKey)), /\/1.png is missing/],
  ['a missing brush tip', (data) => rm(join(data, studio.tipKey)), /^users\/.*png is missing/],
  ['a file that is cut short', (data) => truncate(join(data, studio.key), 9), /has 9 bytes, but should have/],
  [
    'a changed byte',
    (data) => writeFile(join(data, studio.key), makePng().fill(0, 0, 1)),
    /2.png has changed/,
  ],
  ['a key that climbs out', inDatabase(`update brushTips set key = '../x.png'`), /is not a file's key/],
  ['a broken page', wipePageOfLayers, /^The database is damaged: /],
  [
    'a broken foreign key',
    inDatabase('delete from users'),
    /members belongs to a row of users that is missing/,
  ],
  ['a record that is not JSON', inDatabase(`update layers set record = '{'`), /in layers cannot be read/],
  ['a record with a bad field', setField('drawings', 'holdFrames', '0'), /in drawings cannot be read/],
  ['a drawing with no sequence', inDatabase('delete from sequences'), /the drawing \S+ is in no sequence/],
  ['a layer with no drawing', setField('layers', 'drawingId', STRANGER), /the layer \S+ is in no drawing/],
  [
    'a layer with no group',
    setField('layers', 'parentGroupId', STRANGER),
    /is not in a group of its drawing/,
  ],
  [
    'a wrong frame count',
    inDatabase('update shots set frameCount = 6'),
    /^Shot "Opening" .* 6 frames, but has 5/,
  ],
  [
    'a lost file record',
    inDatabase(`delete from files where key like '%/2.png'`),
    /2.png, which is not recorded/,
  ],
  [
    'a lost reference',
    inDatabase(`delete from fileReferences where key like '%/2.png'`),
    /2.png without a ref/,
  ],
  [
    "a version's lost reference",
    inDatabase(`delete from fileReferences where key like '%/1.png'`),
    /1.png without/,
  ],
  [
    'a stale reference',
    setField('layers', 'bitmapKey', 'null'),
    /reference to \S+2.png, but does not name it/,
  ],
  ['references of nothing', inDatabase(`update fileReferences set scopeId = 'x'`), /for x, which is neither/],
  [
    "a version's lost record",
    inDatabase(`delete from versionRecords where kind = 'drawings'`),
    /in version \d, it is/,
  ],
  ['a film with no admin', inDatabase(`update members set role = 'artist'`), /^Film "Pilot" .* no admin/],
  ['a gap among the shots', inDatabase('update shots set position = 1'), /positions have a gap/],
  [
    'a soundtrack with no files',
    inDatabase(`insert into soundtracks select id, 'Score', 'films/x/sounds/y', 1 from films`),
    /0.wav, which is not recorded as a file/,
  ],
])('it names %s', async (_, damage, problem) => {
  const dataDir = await copyOfData();
  await damage(dataDir);
  expect(await problemsIn(dataDir)).toContainEqual(expect.stringMatching(problem));
});

test('files that are deleted while it runs are no problem', async () => {
  const { server, key, earlierKey } = await studioForThisTest();
  const problems: string[] = [];
  function deleteTheRest() {
    inDatabase('delete from files')(server.dataDir);
    for (const each of [key, earlierKey]) rmSync(join(server.dataDir, each), { force: true });
  }
  const counts = await checkData(server.dataDir, (each) => problems.push(each), {
    onProgress: deleteTheRest,
  });
  expect([problems, counts.files]).toEqual([[], 3]);
});

test('a film that is half way through being deleted is no problem', async () => {
  const { server, shot } = await studioForThisTest();
  await server.services.database.write((db) => discardFilm(db, shot.filmId));
  expect(await problemsIn(server.dataDir)).toEqual([]);
});

test('a folder without data is an error, and is left as it was', async () => {
  const [empty, foreign] = [await tempFolder(), await tempFolder()];
  inDatabase('create table theirs (x)')(foreign);
  for (const dataDir of [empty, join(empty, 'absent'), foreign]) {
    await expect(problemsIn(dataDir)).rejects.toThrow(`There is no Pegbar data in ${dataDir};`);
  }
  expect([await readdir(empty), await readdir(foreign)]).toEqual([[], ['pegbar.sqlite']]);
});

test.each([
  [`insert into kysely_migration values ('9999-next', '')`, 'a newer version of Pegbar'],
  [`delete from kysely_migration where name like '0010%'`, 'start the server once'],
])('data of another version is not judged: %s', async (statement, advice) => {
  const dataDir = await copyOfData();
  inDatabase(statement)(dataDir);
  await expect(problemsIn(dataDir)).rejects.toThrow(advice);
});
