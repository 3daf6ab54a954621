import { runsInThisProcess } from '../cache/runs.ts';
import type { DeviceStore, StoredValue } from '../device-store.ts';

/** A device's storage for tests in Node. Two "tabs" share one by sharing the object. */
export function memoryStore(): DeviceStore {
  const values = new Map<string, StoredValue>();
  const keys = (prefix: string) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort();
  return {
    runs: runsInThisProcess(),
    get: async (key) => values.get(key),
    keys: async (prefix) => keys(prefix),
    entries: async (prefix) => keys(prefix).map((key) => [key, values.get(key)!]),
    async write({ put = [], remove = [], unless, onlyIf }) {
      if (onlyIf && values.get(onlyIf[0]) !== onlyIf[1]) return false;
      if (unless !== undefined && values.has(unless)) return false;
      for (const key of remove) values.delete(key);
      for (const [key, value] of put) values.set(key, value.slice());
      return true;
    },
  };
}
