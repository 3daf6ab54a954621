import type { DeviceStore, StoreWrite } from '../device-store.ts';

/** Each try frees this share of what can be freed, so that a nearly full device does not lose its whole cache. */
const SHARES_TO_FREE = [0, 0.25, 0.5, 1];

/** As browsers and SQLite put it. Another failure is no reason to empty the cache. */
const isFull = (error: unknown) => /quota|full|no.?space/i.test(String(error));

const keysOf = ({ put = [], remove = [] }: StoreWrite) => [...remove, ...put.map(([key]) => key)];

/**
 * A store that makes room for a write that did not fit, and tries it again. Every call still starts at once, and
 * seems to take effect in order: answers come in order, a read that a retry passed is repeated, and a write is not
 * retried over a later one to the same key.
 */
export function retryWhenFull(
  store: DeviceStore,
  makeRoom: (share: number) => Promise<boolean>,
): DeviceStore {
  const underWay = new Set<StoreWrite[]>();
  let allWritten: Promise<unknown> = Promise.resolve();
  let retries = 0;

  async function retry(write: StoreWrite, later: readonly StoreWrite[], failure: unknown): Promise<boolean> {
    const keys = new Set(keysOf(write));
    for (const share of SHARES_TO_FREE) {
      // The first try frees nothing, since an earlier write may have made room.
      if (!isFull(failure) || (share > 0 && !(await makeRoom(share).catch(() => false)))) break;
      if (later.some((other) => keysOf(other).some((key) => keys.has(key)))) break;
      try {
        retries++;
        return await store.write(write);
      } catch (error) {
        failure = error;
      }
    }
    throw failure;
  }

  async function inOrder<Value>(read: () => Promise<Value>): Promise<Value> {
    const [earlier, retriesBefore] = [allWritten, retries];
    const value = await read();
    await earlier;
    return retries === retriesBefore ? value : read();
  }

  return {
    runs: store.runs,
    get: (key) => inOrder(() => store.get(key)),
    keys: (prefix) => inOrder(() => store.keys(prefix)),
    entries: (prefix) => inOrder(() => store.entries(prefix)),
    write(write) {
      const [earlier, later] = [allWritten, [] as StoreWrite[]];
      for (const list of underWay) list.push(write);
      underWay.add(later);
      const written = store
        .write(write)
        .catch((failure: unknown) => earlier.then(() => retry(write, later, failure)))
        .finally(() => {
          underWay.delete(later);
          return earlier;
        });
      allWritten = written.catch(() => undefined);
      return written;
    },
  };
}
