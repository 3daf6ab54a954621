import type { Transaction } from 'kysely';
import type { Tables } from './tables.ts';

/** Queries always run in a transaction. Keep them portable: no booleans, and no SQL of one engine alone. */
export type Queries = Transaction<Tables>;

/** Work holds the connection, so it awaits its own queries and nothing else: no files, no network, no `Database`. */
export type Work<Result> = (db: Queries) => Promise<Result>;

export interface Database {
  /** The work sees one consistent state. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /**
   * Writes act as if they ran one after another. Resolves once the work is durable. If it throws, it has changed
   * nothing, unless the error is `EngineUnavailable`. Work that collides with another's is undone and runs again, so
   * it must change nothing outside `db`. Work that is `alone` runs once, and holds up all other writes.
   */
  write<Result>(work: Work<Result>, options?: { readonly alone?: boolean }): Promise<Result>;
  /** Rejects unless it answers. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

const ROWS_IN_STATEMENT = 1_000;

/** Splits a long list, since an engine takes only so many parameters in one statement. */
export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_IN_STATEMENT) {
    yield items.slice(start, start + ROWS_IN_STATEMENT);
  }
}
