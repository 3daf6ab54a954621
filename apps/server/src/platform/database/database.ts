import type { Transaction } from 'kysely';
import type { Tables } from './tables.ts';

/** Queries always run in a transaction. Keep them portable: no booleans, and no SQL of one engine alone. */
export type Queries = Transaction<Tables>;

/** Work holds the connection, so it awaits its own queries and nothing else: no files, no network, no `Database`. */
export type Work<Result> = (db: Queries) => Promise<Result>;

export interface Database {
  /** The work sees one consistent state. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Writes run one after another. Resolves once the work is durable; if it throws, it has changed nothing. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

const ROWS_IN_STATEMENT = 1_000;

/** Splits a long list, since an engine takes only so many parameters in one statement. */
export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_IN_STATEMENT) {
    yield items.slice(start, start + ROWS_IN_STATEMENT);
  }
}
