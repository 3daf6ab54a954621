import { runsInThisProcess, type DeviceStore, type StoredValue, type StoreWrite } from '@pegbar/sync';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value BLOB NOT NULL);`;

const IN_RANGE = 'FROM entries WHERE key >= ? AND key < ? ORDER BY key';
const rangeOf = (prefix: string) => [prefix, `${prefix}\uffff`];

interface Row {
  key: string;
  value: StoredValue;
}

async function open(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(`${name}.db`);
  await database.execAsync(SET_UP);
  return database;
}

async function valueAt(database: SQLiteDatabase, key: string): Promise<StoredValue | undefined> {
  return (await database.getFirstAsync<Row>('SELECT value FROM entries WHERE key = ?', [key]))?.value;
}

async function commit(database: SQLiteDatabase, { put = [], remove = [], unless, onlyIf }: StoreWrite) {
  if (unless !== undefined && (await valueAt(database, unless)) !== undefined) return false;
  if (onlyIf && (await valueAt(database, onlyIf[0])) !== onlyIf[1]) return false;
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    for (const key of remove) await database.runAsync('DELETE FROM entries WHERE key = ?', [key]);
    for (const entry of put) await database.runAsync('REPLACE INTO entries VALUES (?, ?)', [...entry]);
    await database.execAsync('COMMIT');
    return true;
  } catch (error) {
    // On a full disk SQLite may have rolled back already, and a second rollback would hide the reason.
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}

/** `name` must be fit for a file name. Open each name once: the order of calls holds within one store. */
export function openDeviceStore(name: string): DeviceStore {
  let database: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () => work((database ??= await open(name))));
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    runs: runsInThisProcess(),
    get: (key) => inTurn((db) => valueAt(db, key)),
    keys: (prefix) =>
      inTurn(async (db) =>
        (await db.getAllAsync<Row>(`SELECT key ${IN_RANGE}`, rangeOf(prefix))).map((row) => row.key),
      ),
    entries: (prefix) =>
      inTurn(async (db) => {
        const rows = await db.getAllAsync<Row>(`SELECT key, value ${IN_RANGE}`, rangeOf(prefix));
        return rows.map((row) => [row.key, row.value]);
      }),
    write: (write) => inTurn((db) => commit(db, write)),
  };
}
