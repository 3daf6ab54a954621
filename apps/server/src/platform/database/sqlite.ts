import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { closeSync, existsSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { localBus } from '../bus.ts';
import { codeOf } from '../errors.ts';
import type { Database } from './database.ts';
import { groupCommits } from './group-commit.ts';
import type { Tables } from './tables.ts';

const KEPT_SQL_CHARACTERS = 200_000;

class LockingDriver extends SqliteDriver {
  /** A writer takes its lock first. One that asked only after reading would fail if another process had written. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const statement = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
}

/** SQLite can roll back schema changes, though kysely assumes that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite plans a join or a limit anew for each value of a plain `?`, at five times the query's cost, but not for `+?`. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return '+?';
  }
}

/** Compiling a short query costs more than running it. A pragma acts as it is compiled, so it is never kept. */
function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const compiled = new LRUCache<string, Sqlite.Statement>({
    maxSize: KEPT_SQL_CHARACTERS,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  return {
    prepare: (text) => (/^\s*pragma/i.test(text) ? sqlite.prepare(text) : compiled.memo(text)),
    close: () => sqlite.close(),
    // Kysely reads this to learn that a failure has ended the transaction.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

/** This one statement does not wait for a lock, so it fails if two processes create the database at once. */
async function switchToWal(sqlite: Sqlite.Database, triesLeft = 100): Promise<void> {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (codeOf(error) !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(20);
    await switchToWal(sqlite, triesLeft - 1);
  }
}

export async function openSqlite(path: string, bus = localBus()): Promise<Database> {
  // The file holds the signing secret. SQLite gives its side files the same mode.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const sqlite = new Sqlite(path);
  try {
    await switchToWal(sqlite);
    sqlite.pragma('synchronous = FULL');
    // Without this, macOS leaves a flushed write in the drive's cache.
    sqlite.pragma('fullfsync = ON');
    sqlite.pragma('foreign_keys = ON');
  } catch (error) {
    sqlite.close();
    throw error;
  }

  const database = keepingStatements(sqlite);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new LockingDriver({ database });
  dialect.createAdapter = () => new TransactionalAdapter();
  dialect.createQueryCompiler = () => new PlanOnceCompiler();
  const kysely = new Kysely<Tables>({ dialect });
  return {
    read: (work) => kysely.transaction().setAccessMode('read only').execute(work),
    write: groupCommits(kysely, bus),
    ping: () => kysely.executeQuery(CompiledQuery.raw('pragma schema_version')).then(() => undefined),
    // Kysely closes only a database that it has queried.
    close: () => kysely.destroy().then(() => void sqlite.close()),
  };
}

export async function withSqlite<Result>(
  path: string,
  use: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openSqlite(path);
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}
