import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator, type Migration } from 'kysely/migration';
import { OperatorError } from '../errors.ts';
import type { Database, Queries } from './database.ts';
import * as first from './migrations/0001-films-and-shots.ts';
import * as second from './migrations/0002-palettes-and-brushes.ts';
import * as third from './migrations/0003-film-size-and-cut.ts';
import * as onionSettings from './migrations/0004-onion-settings.ts';
import * as fifth from './migrations/0005-sound.ts';
import * as accounts from './migrations/0006-accounts.ts';
import * as invitationsAndMail from './migrations/0007-invitations-and-mail.ts';
import * as fileReferences from './migrations/0008-file-references.ts';
import * as versions from './migrations/0009-versions.ts';
import * as locks from './migrations/0010-locks.ts';
import * as exportJobs from './migrations/0011-exports.ts';
import * as production from './migrations/0012-production.ts';
import * as notes from './migrations/0013-notes.ts';
import * as cameras from './migrations/0015-cameras.ts';
import * as modelSheets from './migrations/0016-model-sheets.ts';

/** They run in the order of their names. A released migration never changes: add another. */
export const MIGRATIONS: Readonly<Record<string, Migration>> = {
  '0001-films-and-shots': first,
  '0002-palettes-and-brushes': second,
  '0003-film-size-and-cut': third,
  '0004-onion-settings': onionSettings,
  '0005-sound': fifth,
  '0006-accounts': accounts,
  '0007-invitations-and-mail': invitationsAndMail,
  '0008-file-references': fileReferences,
  '0009-versions': versions,
  '0010-locks': locks,
  '0011-exports': exportJobs,
  '0012-production': production,
  '0013-notes': notes,
  '0015-cameras': cameras,
  '0016-model-sheets': modelSheets,
};

export async function namesAlreadyRun(db: Queries): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name);
}

/** Brings the schema up to date in one transaction, so a failed upgrade leaves the database as it was. */
export function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  async function upgrade(db: Queries): Promise<void> {
    if ((await namesAlreadyRun(db)).some((name) => !(name in migrations))) {
      throw new OperatorError(
        'This data was written by a newer version of Pegbar; upgrade Pegbar to open it.',
      );
    }
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw new Error('The database could not be upgraded, and is unchanged.', { cause: error });
  }
  return database.write(upgrade, { alone: true });
}
