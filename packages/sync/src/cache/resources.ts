import { NEW_PRODUCTION } from '@pegbar/model';
import { parseStored, type DeviceStore } from '../device-store.ts';
import { ProblemError, type ServerApi } from '../server-api.ts';
import { resourceKey } from './store-keys.ts';

export const isGone = (error: unknown) => error instanceof ProblemError && error.problem.status === 404;

/** The server's last answer to a GET, if this device has it. */
export async function storedResource<Value>(store: DeviceStore, path: string): Promise<Value | undefined> {
  const stored = await store.get(resourceKey(path));
  if (stored === undefined) return undefined;
  if (!path.endsWith('/shots')) return parseStored<Value>(stored);
  // An older app stored its shots without these fields.
  return parseStored<object[]>(stored).map((shot) => ({ ...NEW_PRODUCTION, ...shot })) as Value;
}

/** The copy is a convenience: a full or slow device must not hold up the server's answer. */
export function storeResource(store: DeviceStore, path: string, value: unknown): void {
  store.write({ put: [[resourceKey(path), JSON.stringify(value)]] }).catch(() => false);
}

/** A GET whose answer the device keeps, until the server says that there is no such thing for this person. */
export async function fetchResource<Value>(
  { store, api }: { readonly store: DeviceStore; readonly api: ServerApi },
  path: string,
): Promise<Value> {
  try {
    const value = await api.json<Value>('GET', path);
    storeResource(store, path, value);
    return value;
  } catch (error) {
    if (isGone(error)) store.write({ remove: [resourceKey(path)] }).catch(() => false);
    throw error;
  }
}
