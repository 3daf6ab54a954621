import { sql } from 'kysely';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../../../testing/temp-folder.ts';
import { migrate, MIGRATIONS } from '../migrate.ts';
import { openSqlite } from '../sqlite.ts';

const EARLIER_DATA = [
  `films (id, title, "ownerId", "createdAt", "updatedAt") values ('f', '', '', '', '')`,
  `shots values ('s', 'f', '', 0, 24, 1, 1, 0, 0, '', '', '', null)`,
  `layers values ('painted', 's', '{"bitmapKey":"a/1.png"}'), ('empty', 's', '{"bitmapKey":null}')`,
  `"soundClips" values ('clip', 's', '{"sound":{"key":"voice"}}')`,
  `soundtracks values ('f', '', 'music', 1)`,
  ...['a/1.png', 'voice/0.wav', 'music/0.wav'].map((key) => `files values ('${key}', 'f', 1, '', '')`),
];

test('what an earlier database names gets its references', async () => {
  const database = await openSqlite(join(await tempFolder(), 'pegbar.sqlite'));
  await migrate(database, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name < '0008')));
  for (const rows of EARLIER_DATA) await database.write((db) => sql.raw(`insert into ${rows}`).execute(db));
  await migrate(database);
  const references = await database.read((db) => db.selectFrom('fileReferences').selectAll().execute());
  await database.close();
  expect(references.map(({ scopeId, holderId, key }) => `${scopeId} ${holderId} ${key}`).sort()).toEqual([
    'f soundtrack music/0.wav',
    's clip voice/0.wav',
    's painted a/1.png',
  ]);
});
