import type { DeviceStore } from '@pegbar/sync';
import { openDeviceStore } from '@/platform/device-store';
import type { Credentials } from './saved-sign-in';

const openStores = new Map<string, DeviceStore>();

/** One for each person on each server, so that nobody's shots or outbox are shown to, or sent as, another. */
export function storeFor({ address, user }: Credentials): DeviceStore {
  const escape = (character: string) => `_${character.charCodeAt(0).toString(16)}_`;
  const name = `pegbar-${`${user.id} ${address}`.replace(/[^a-z0-9.-]/g, escape)}`;
  const store = openStores.get(name) ?? openDeviceStore(name);
  openStores.set(name, store);
  return store;
}
