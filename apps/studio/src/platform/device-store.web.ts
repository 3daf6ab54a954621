import type { DeviceStore, StoredValue, StoreWrite } from '@pegbar/sync';
import { openDB, unwrap, type IDBPDatabase } from 'idb';

const ENTRIES = 'entries';
type Database = IDBPDatabase<{ entries: { key: string; value: StoredValue } }>;

const rangeOf = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** Storing a view would store the whole of its buffer, which may be Skia's heap. */
function compact(value: StoredValue): StoredValue {
  return typeof value === 'string' || value.byteLength === value.buffer.byteLength ? value : value.slice();
}

/** Without `onlyIf` it waits for nothing before `commit()`, so the write survives a crash in the page's next task. */
function commit(database: Database, { put = [], remove = [], unless, onlyIf }: StoreWrite): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const transaction = unwrap(database).transaction(ENTRIES, 'readwrite', { durability: 'strict' });
    const entries = transaction.objectStore(ENTRIES);
    let guard: IDBRequest | undefined;
    let isWritten = false;
    transaction.addEventListener('complete', () => resolve(isWritten));
    transaction.addEventListener('abort', () => {
      if (guard?.error?.name === 'ConstraintError') resolve(false);
      else reject(transaction.error ?? new Error('The browser did not store the change.'));
    });
    function change(): void {
      try {
        if (unless !== undefined) {
          // Adding a key that exists aborts the transaction, with no read to wait for.
          guard = entries.add('', unless);
          entries.delete(unless);
        }
        for (const key of remove) entries.delete(key);
        for (const [key, value] of put) entries.put(compact(value), key);
        transaction.commit();
        isWritten = true;
      } catch (error) {
        transaction.abort();
        reject(error);
      }
    }
    if (!onlyIf) return change();
    const read = entries.get(onlyIf[0]);
    read.addEventListener('success', () => read.result === onlyIf[1] && change());
  });
}

/** The browser lets go of a tab's locks when it closes or crashes. Only secure pages have them. */
const tabs: DeviceStore['runs'] = {
  join(runId) {
    let leave!: () => void;
    const left = new Promise<void>((resolve) => (leave = resolve));
    navigator.locks.request(runId, () => left).catch(() => undefined);
    return leave;
  },
  async living() {
    const { held = [], pending = [] } = await navigator.locks.query();
    return [...held, ...pending].flatMap(({ name }) => name ?? []);
  },
};

export function openDeviceStore(name: string): DeviceStore {
  let database: Database | undefined;
  const waiting: { start: (database: Database) => void; fail: (error: unknown) => void }[] = [];

  /** Browsers close connections of their own accord. The next call opens another. */
  function forget() {
    database?.close();
    database = undefined;
  }

  async function open() {
    try {
      const opened: Database = await openDB(name, 1, {
        upgrade: (fresh) => void fresh.createObjectStore(ENTRIES),
        blocking: forget,
        terminated: forget,
      });
      database = opened;
      for (const call of waiting.splice(0)) call.start(opened);
    } catch (error) {
      for (const call of waiting.splice(0)) call.fail(error);
    }
  }

  /** IndexedDB runs transactions in the order in which they start, so each starts as soon as it can. */
  function inTurn<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
    if (database) return work(database);
    return new Promise((resolve, reject) => {
      waiting.push({ start: (opened) => resolve(work(opened)), fail: reject });
      if (waiting.length === 1) void open();
    });
  }

  // Safari may otherwise clear the storage after a week. A page on plain HTTP cannot ask, nor can every WebKit.
  if ('storage' in navigator) navigator.storage.persist().catch(() => false);

  return {
    runs: 'locks' in navigator ? tabs : undefined,
    get: (key) => inTurn(async (db) => db.get(ENTRIES, key)),
    keys: (prefix) => inTurn(async (db) => db.getAllKeys(ENTRIES, rangeOf(prefix))),
    entries: (prefix) =>
      inTurn(async (db) => {
        const { store, done } = db.transaction(ENTRIES);
        const range = rangeOf(prefix);
        const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done]);
        return keys.map((key, index) => [key, values[index]!]);
      }),
    write: (write) => inTurn((db) => commit(db, write)),
  };
}
