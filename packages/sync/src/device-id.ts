import { writeTo } from './device-store.ts';
import type { SyncParts } from './sync-parts.ts';

const DEVICE_ID = 'device-id';

/** The same after a relaunch, and in every tab. */
export async function loadDeviceId({ store, newId }: SyncParts): Promise<string> {
  const known = await store.get(DEVICE_ID);
  if (known === undefined) await writeTo(store, { put: [[DEVICE_ID, newId()]], unless: DEVICE_ID });
  return (known ?? (await store.get(DEVICE_ID))) as string;
}
