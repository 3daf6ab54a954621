import Sqlite from 'better-sqlite3';
import { DEFAULT_MIGRATION_TABLE } from 'kysely/migration';
import { codeOf } from '../errors.ts';

// What backups and checks need of SQLite itself. None of it changes the database.

function withFile<Result>(path: string, use: (sqlite: Sqlite.Database) => Result): Result {
  // Not read-only, since such a connection leaves its side files behind.
  const sqlite = new Sqlite(path, { fileMustExist: true });
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}

export const isDamagedDatabase = (error: unknown) => /^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error) ?? '');

/** The migrations that have run; none in a database that is not Pegbar's. */
export function migrationsIn(path: string): string[] {
  return withFile(path, (sqlite) => {
    const tables = sqlite.prepare('select name from sqlite_schema').pluck().all();
    if (!tables.includes('installation') || !tables.includes(DEFAULT_MIGRATION_TABLE)) return [];
    return sqlite.prepare<[], string>(`select name from ${DEFAULT_MIGRATION_TABLE}`).pluck().all();
  });
}

/** Copies one committed state, without holding up writers, and without the free pages where deleted rows linger. */
export function copyDatabase(path: string, copyPath: string): void {
  withFile(path, (sqlite) => sqlite.prepare('vacuum into ?').run(copyPath));
}

/** What is wrong with the file's pages and indexes. */
export function brokenPages(path: string): string[] {
  try {
    const findings = withFile(path, (sqlite) =>
      sqlite.prepare<[], string>('pragma integrity_check').pluck().all(),
    );
    return findings.flatMap((text) => text.split('\n')).filter((line) => !/^(ok$|\*\*\*)/.test(line));
  } catch (error) {
    if (isDamagedDatabase(error)) return [(error as Error).message];
    throw error;
  }
}

export function brokenForeignKeys(path: string): { table: string; rowid: number; parent: string }[] {
  return withFile(path, (sqlite) =>
    sqlite.prepare<[], { table: string; rowid: number; parent: string }>('pragma foreign_key_check').all(),
  );
}
