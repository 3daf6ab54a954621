import { copyPrefix } from './confirmed-copy.ts';
import type { StorePut } from './device-store.ts';
import { Outbox } from './outbox.ts';
import type { SyncParts } from './sync-parts.ts';

/**
 * Removes the device's copy of a shot, along with `put`, unless work waits in it. It takes the lease to do so,
 * and a tab that has the shot open then stores it again.
 */
export async function forgetShot(
  { store, newId }: Pick<SyncParts, 'store' | 'newId'>,
  shotId: string,
  put: readonly StorePut[] = [],
): Promise<boolean> {
  const outbox = await Outbox.open(store, shotId, newId);
  if (outbox.size > 0) return false;
  await outbox.dropThrough(0, { put, remove: await store.keys(copyPrefix(shotId)) });
  return true;
}
