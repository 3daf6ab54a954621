import { formatBitmapKey } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { makePng } from '../../testing/png.ts';
import {
  problemsIn,
  smallStudio,
  storedIn,
  studioForThisTest,
  type SmallStudio,
} from '../../testing/small-studio.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { COLLECT_FILES } from '../media/collector.ts';
import { holdingFiles } from './hold-files.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

/** For the tests that change nothing in it. */
let shared: SmallStudio;
beforeAll(async () => {
  shared = await smallStudio();
});
afterAll(() => shared.server.close());

async function setUp(studio = shared) {
  const folder = await tempFolder();
  return { ...studio, data: studio.server.dataDir, folder, file: join(folder, 'backup.tar') };
}

test('a backup of a running server is one private file, which restores to the same files', async () => {
  const { data, folder, file } = await setUp();
  const { files, sizeBytes } = await writeBackup(data, file);
  expect([files, await readdir(folder)]).toEqual([3, ['backup.tar']]);
  const { size, mode } = await stat(file);
  expect([size, process.platform === 'win32' || mode & 0o777]).toEqual([
    sizeBytes,
    expect.toBeOneOf([true, 0o600]),
  ]);

  const restored = join(folder, 'new/data');
  await restoreBackup(file, restored);
  expect(await storedIn(restored)).toEqual(await storedIn(data));
  expect(await problemsIn(restored)).toEqual([]);
});

test('model sheets and camera keys come through a backup', async () => {
  const { admin, shot, data, folder, file } = await setUp(await studioForThisTest());
  const bitmapKey = formatBitmapKey({ filmId: shot.filmId, layerId: randomUUID(), revision: 1 });
  await admin.json('PUT', `/media/${bitmapKey}`, makePng({ shade: 9 }));
  await admin.json('POST', `/films/${shot.filmId}/model-sheets`, { name: 'Fox', bitmapKey });
  await admin.json('PUT', `/shots/${shot.id}/camera`, { keys: [{ frame: 1, x: 40 }] });
  expect((await writeBackup(data, file)).files).toBe(4);

  const restored = join(folder, 'restored');
  await restoreBackup(file, restored);
  const rowsIn = (dataDir: string) =>
    withSqlite(join(dataDir, 'pegbar.sqlite'), (database) =>
      database.read(async (db) => [
        ...(await db.selectFrom('modelSheets').selectAll().execute()),
        ...(await db.selectFrom('cameras').selectAll().execute()),
      ]),
    );
  expect(await rowsIn(restored)).toMatchObject([
    { name: 'Fox', bitmapKey },
    { record: expect.stringContaining('"x":40') },
  ]);
  expect([await storedIn(restored), await problemsIn(restored)]).toEqual([await storedIn(data), []]);
});

test('files stay while they are held, whatever is deleted, and go afterwards', async () => {
  const { server, admin, shot, tipKey, data } = await setUp(await studioForThisTest());
  const before = await storedIn(data);
  await holdingFiles(server.services.database, async () => {
    for (const path of [`/shots/${shot.id}`, `/films/${shot.filmId}`, `/media/${tipKey}`]) {
      expect((await admin.send('DELETE', path)).status).toBe(204);
    }
    await server.services.chores.run(COLLECT_FILES);
    expect(await storedIn(data)).toEqual(before);
  });
  await server.services.chores.run(COLLECT_FILES);
  expect(await storedIn(data)).toEqual({});
});

test('a backup holds its files from before it copies the database, and a restore does not', async () => {
  const { data, folder, file } = await setUp();
  await writeBackup(data, file);
  await restoreBackup(file, join(folder, 'restored'));
  await extract({ file, cwd: folder }, ['database.sqlite']);
  const holdsIn = (path: string) =>
    withSqlite(join(folder, path), (database) =>
      database.read((db) =>
        db
          .selectFrom('fileReferences')
          .selectAll()
          .where('key', '=', '*')
          .where('expiresAt', '>', timestamp(Date.now()))
          .execute(),
      ),
    );
  expect(await holdsIn('database.sqlite')).toHaveLength(1);
  expect(await holdsIn('restored/pegbar.sqlite')).toEqual([]);
});

test('a hold that is no longer renewed lapses', async () => {
  const { server, admin, shot, key, data } = await setUp(await studioForThisTest());
  await holdingFiles(server.services.database, async () => {
    await admin.send('DELETE', `/shots/${shot.id}`);
    expect(existsSync(join(data, key))).toBe(true);
    server.advanceClock(16 * MINUTE_MS);
    await server.services.chores.run(COLLECT_FILES);
    expect(existsSync(join(data, key))).toBe(false);
  });
});

test('a disk too full for the hold can still be backed up', async () => {
  const full = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  const { server } = await setUp();
  const database = { ...server.services.database, write: () => Promise.reject(full) };
  expect(await holdingFiles(database, () => Promise.resolve('written'))).toBe('written');
});

test('nothing is overwritten but an earlier backup, and that only when asked', async () => {
  const { data, folder, file } = await setUp();
  await writeBackup(data, file);
  const first = await readFile(file);
  await expect(writeBackup(data, file)).rejects.toThrow('already exists');
  await expect(writeBackup(data, folder, { replace: true })).rejects.toThrow('is not a plain file');
  await expect(writeBackup(data, join(data, 'pegbar.sqlite'), { replace: true })).rejects.toThrow(
    'not replaced',
  );
  expect(first.equals(await readFile(file))).toBe(true);
  await writeBackup(data, file, { replace: true });
  expect(first.equals(await readFile(file))).toBe(false);

  const late = join(folder, 'late');
  const onProgress = () => writeFileSync(late, 'theirs');
  await expect(writeBackup(data, late, { onProgress })).rejects.toThrow('already exists');
  expect(readFileSync(late, 'utf8')).toBe('theirs');
});

test('a backup that fails or is stopped leaves nothing', async () => {
  const { data, folder, file, key } = await setUp(await studioForThisTest());
  const stopping = new AbortController();
  const stopped = { signal: stopping.signal, onProgress: () => stopping.abort(new Error('Stopped.')) };
  await expect(writeBackup(data, file, stopped)).rejects.toThrow('Stopped.');
  await expect(writeBackup(join(folder, 'absent'), file)).rejects.toThrow('There is no Pegbar data');
  await expect(writeBackup(data, join(folder, 'absent/backup.tar'))).rejects.toThrow('There is no folder');
  await rm(join(data, key));
  await expect(writeBackup(data, file)).rejects.toThrow(`${key} is missing; run "pegbar check"`);
  expect(await readdir(folder)).toEqual([]);
});

test('damaged files can be left out, and a restore names them', async () => {
  const { data, folder, file, key } = await setUp(await studioForThisTest());
  await writeFile(join(data, key), 'rotten');
  const said: string[] = [];
  await writeBackup(data, file, { onDamaged: (problem) => said.push(problem) });
  const restored = join(folder, 'restored');
  const { files } = await restoreBackup(file, restored, { onLeftOut: (each) => said.push(each) });
  expect([files, said]).toEqual([2, [expect.stringContaining(`${key} has 6 bytes`), key]]);
  expect(await problemsIn(restored)).toEqual([`${key} is missing.`]);
});

test('the draft of a backup that was killed a day ago is cleared away', async () => {
  const { data, folder, file } = await setUp();
  for (const name of ['old', 'running']) {
    await mkdir(join(folder, `.pegbar-backup-draft-${name}`));
    await writeFile(join(folder, `.pegbar-backup-draft-${name}/archive`), 'half');
  }
  await utimes(join(folder, '.pegbar-backup-draft-old/archive'), 0, 0);
  await writeBackup(data, file);
  expect(await readdir(folder)).toEqual(['.pegbar-backup-draft-running', 'backup.tar']);
});

test('a database that was opened and never queried is closed all the same', async () => {
  const folder = await tempFolder();
  const path = join(folder, 'pegbar.sqlite');
  await withSqlite(path, (database) =>
    database.write((db) => db.schema.createTable('t').addColumn('x', 'text').execute()),
  );
  await withSqlite(path, () => Promise.resolve());
  expect(await readdir(folder)).toEqual(['pegbar.sqlite']);
});
