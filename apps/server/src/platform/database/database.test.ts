import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../testing/temp-folder.ts';
import type { Database, Queries } from './database.ts';
import { migrate, MIGRATIONS } from './migrate.ts';
import { openSqlite } from './sqlite.ts';

async function newDatabase() {
  const path = join(await tempFolder(), 'test.sqlite');
  const database = await openSqlite(path);
  onTestFinished(() => database.close());
  await migrate(database);
  return { database, path };
}

const tableNames = async (database: Database) =>
  (await database.read((db) => db.introspection.getTables())).map(({ name }) => name).sort();
const note = (db: Queries, email: string) =>
  db.insertInto('wrongCodes').values({ email, triedAt: '' }).execute();

/** As another process would see them, so only what is committed. */
function committedNotes(path: string): unknown[] {
  const other = new Sqlite(path, { readonly: true });
  const notes = other.prepare('select email from wrongCodes').pluck().all();
  other.close();
  return notes;
}

test('the database flushes every commit, and enforces its foreign keys', async () => {
  const { database } = await newDatabase();
  const pragmas = sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`;
  expect((await database.read((db) => pragmas.execute(db))).rows).toEqual([
    { journal_mode: 'wal', synchronous: 2, foreign_keys: 1 },
  ]);
});

test.skipIf(process.platform === 'win32')('only its owner can read the database', async () => {
  const { path } = await newDatabase();
  expect([path, `${path}-wal`].map((file) => statSync(file).mode & 0o777)).toEqual([0o600, 0o600]);
});

describe('migrations', () => {
  const extra = {
    up: (db: Kysely<unknown>) => db.schema.createTable('extra').addColumn('id', 'text').execute(),
  };

  test('they create the tables, and running them again keeps their rows', async () => {
    const { database, path } = await newDatabase();
    expect((await tableNames(database)).join(' ')).toBe(
      'allowances appleGrants brushPresets brushTips cameras deletedNotes discardedFilms drawings exportSources exports fileReferences fileRemovals files filmColors films identities inboxEntries inboxMailOptOuts installation invitations layerClaims layers members modelSheets noteReplies notes onionSettings outboxes paletteColors queuedMails sequences sessions shotLocks shotWork shots signInMails soundClips soundtrackUses soundtracks tickets toolSettings users versionRecords versions wrongCodes',
    );
    await database.write((db) => note(db, 'kept'));
    await migrate(database);
    expect(committedNotes(path)).toEqual(['kept']);
  });

  test('one that fails undoes the whole upgrade', async () => {
    const { database } = await newDatabase();
    const before = await tableNames(database);
    await expect(migrate(database, { ...MIGRATIONS, '9998': extra, '9999': extra })).rejects.toThrow(
      'is unchanged',
    );
    expect(await tableNames(database)).toEqual(before);
  });

  test('a database from a newer version is refused', async () => {
    const { database } = await newDatabase();
    await migrate(database, { ...MIGRATIONS, '9999': extra });
    await expect(migrate(database)).rejects.toThrow('newer version of Pegbar');
  });
});

describe('writes that arrive together', () => {
  test('share a commit, and none resolves before it', async () => {
    const { database, path } = await newDatabase();
    const seen = await Promise.all([
      database.write((db) => note(db, 'a')).then(() => committedNotes(path)),
      database.write((db) => note(db, 'b').then(() => committedNotes(path))),
    ]);
    expect(seen).toEqual([['a', 'b'], []]);
  });

  test('fail one by one, leaving the others', async () => {
    const { database, path } = await newDatabase();
    const outcomes = await Promise.allSettled([
      database.write((db) => note(db, 'a')),
      database.write((db) => note(db, 'b').then(() => Promise.reject(new Error('Refused')))),
      database.write((db) => note(db, 'c')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(committedNotes(path)).toEqual(['a', 'c']);
  });

  test('all fail if their commit does, and later ones succeed', async () => {
    const { database, path } = await newDatabase();
    const outcomes = await Promise.allSettled([
      database.write((db) => note(db, 'a')),
      database.write(async (db) => {
        await sql`pragma defer_foreign_keys = on`.execute(db);
        await db.insertInto('layers').values({ id: 'x', shotId: 'none', record: '{}' }).execute();
      }),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    await database.write((db) => note(db, 'b'));
    expect(committedNotes(path)).toEqual(['b']);
  });
});

test('a failure that ends the whole transaction, as a full disk can, is reported as itself', async () => {
  const { database } = await newDatabase();
  const insert = sql`insert or rollback into wrongCodes values (null, null)`;
  await expect(database.write((db) => insert.execute(db))).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });
});
