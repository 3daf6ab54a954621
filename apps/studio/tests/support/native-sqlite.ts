import { afterAll } from '@jest/globals';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';

// expo-sqlite's native module, over real SQLite files. Jest's own loader does not know this built-in.
const sqlite = process.getBuiltinModule('node:sqlite');

export const defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'pegbar-device-'));

/** Every connection that the app opened, oldest first. */
export const connections: DatabaseSync[] = [];

afterAll(() => {
  for (const connection of connections) connection.close();
  rmSync(defaultDatabaseDirectory, { recursive: true });
});

export async function ensureDatabasePathExistsAsync(): Promise<void> {}

export class NativeDatabase {
  readonly #connection: DatabaseSync;

  constructor(path: string) {
    this.#connection = new sqlite.DatabaseSync(path);
  }

  async initAsync() {
    connections.push(this.#connection);
  }

  async isInTransactionAsync() {
    return this.#connection.isTransaction;
  }

  async execAsync(source: string) {
    this.#connection.exec(source);
  }

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.prepared = this.#connection.prepare(source);
  }
}

type Positions = Record<number, SQLInputValue>;

export class NativeStatement {
  prepared!: StatementSync;
  #laterRows: unknown[][] = [];

  async runAsync(_database: NativeDatabase, primitives: Positions, blobs: Positions) {
    const rows = this.prepared.all(...Object.values({ ...primitives, ...blobs }));
    const [firstRowValues = [], ...laterRows] = rows.map((row) => Object.values(row));
    this.#laterRows = laterRows;
    return { firstRowValues };
  }

  async stepAsync() {
    return this.#laterRows.shift();
  }

  async getAllAsync() {
    return this.#laterRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.prepared.columns().map((column) => column.name);
  }

  async finalizeAsync() {
    this.#laterRows = [];
  }
}
