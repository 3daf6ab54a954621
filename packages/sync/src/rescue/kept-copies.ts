import type { Shot, ShotContent } from '@pegbar/model';
import { parseStored, type DeviceStore, type StorePut } from '../device-store.ts';

/** A shot as this device had it when the server went back to a backup, or refused a file. It stays until its owner decides. */
export interface KeptCopy {
  readonly shot: Shot;
  readonly content: ShotContent;
  readonly refusedKey?: string;
}

const KEPT = 'before-restore/';

export function keptCopyPut(copy: KeptCopy, id: string): StorePut {
  return [`${KEPT}${copy.shot.id}/${id}`, JSON.stringify(copy)];
}

/** The cache must keep every file that these name: the server may no longer have it. */
export async function loadKeptCopies(
  store: DeviceStore,
  shotId = '',
): Promise<(KeptCopy & { readonly key: string })[]> {
  return (await store.entries(KEPT + shotId)).map(([key, value]) => ({
    key,
    ...parseStored<KeptCopy>(value),
  }));
}
