import { sql, type Kysely } from 'kysely';
import { hash } from 'node:crypto';
import type { Queries } from './database.ts';

// Between SQLite and PostgreSQL, either way. Both hold the same schema, so no table needs to be known by name.

type Row = Record<string, unknown>;
const untyped = (db: Queries) => db as unknown as Kysely<Record<string, Row>>;

/** Either engine takes 32,000 parameters in a statement. */
const ROWS_IN_STATEMENT = 500;

async function* pagesOf(db: Queries, table: string): AsyncGenerator<Row[]> {
  const page: Row[] = [];
  for await (const row of untyped(db).selectFrom(table).selectAll().stream(ROWS_IN_STATEMENT)) {
    if (page.push(row) === ROWS_IN_STATEMENT) yield page.splice(0);
  }
  if (page.length > 0) yield page;
}

/** Ask SQLite, whose database holds nothing else. */
export async function tablesIn(sqlite: Queries): Promise<string[]> {
  return (await sqlite.introspection.getTables()).map(({ name }) => name);
}

/** Replaces the rows of `to`. Its foreign keys must be deferred. Gives the number of rows. */
export async function copyRecords(
  from: Queries,
  to: Queries,
  tables: readonly string[],
  signal?: AbortSignal,
): Promise<number> {
  let rows = 0;
  for (const table of tables) await untyped(to).deleteFrom(table).execute();
  for (const table of tables) {
    for await (const page of pagesOf(from, table)) {
      signal?.throwIfAborted();
      await untyped(to).insertInto(table).values(page).execute();
      rows += page.length;
    }
  }
  return rows;
}

/** A sum of the rows' hashes, so their order does not matter. */
async function digestOf(db: Queries, table: string): Promise<bigint> {
  let sum = 0n;
  for await (const page of pagesOf(db, table)) {
    for (const row of page)
      sum += BigInt(`0x${hash('sha256', JSON.stringify(row, Object.keys(row).sort()))}`);
  }
  return sum;
}

export async function tablesThatDiffer(one: Queries, other: Queries, tables: readonly string[]) {
  const differing: string[] = [];
  for (const table of tables) {
    if ((await digestOf(one, table)) !== (await digestOf(other, table))) differing.push(table);
  }
  return differing;
}

/** Until the transaction commits. */
export async function deferSqliteKeys(db: Queries): Promise<void> {
  await sql`pragma defer_foreign_keys = on`.execute(db);
}

/** PostgreSQL's keys are checked once `work` has ended, and are left as they were. */
export async function deferringPostgresKeys<Result>(
  db: Queries,
  work: () => Promise<Result>,
): Promise<Result> {
  const { rows: keys } = await sql<{ owner: string; name: string }>`
    select relname as owner, conname as name from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  async function makeAll(mode: string): Promise<void> {
    for (const { owner, name } of keys) {
      await sql`alter table ${sql.id(owner)} alter constraint ${sql.id(name)} ${sql.raw(mode)}`.execute(db);
    }
  }
  await makeAll('deferrable initially deferred');
  const result = await work();
  await sql`set constraints all immediate`.execute(db);
  await makeAll('not deferrable');
  return result;
}
