import { loadCopy, shotsWithCopies } from '../confirmed-copy.ts';
import { writeTo } from '../device-store.ts';
import { forgetShot } from '../forget-shot.ts';
import { obstacleIn } from '../refusals.ts';
import type { SyncParts } from '../sync-parts.ts';
import { keptCopyPut } from './kept-copies.ts';

const CHECKED_EPOCH = 'epoch';

/** If the server has gone back to a backup, sets every shot on the device against it, open or not. Gives its epoch. */
export async function checkEpoch(
  parts: SyncParts,
  refresh: (shotId: string) => Promise<void>,
): Promise<string> {
  const { api, store, newId } = parts;
  const { epoch } = await api.json<{ epoch: string }>('GET', '/epoch');
  if ((await store.get(CHECKED_EPOCH)) === epoch) return epoch;
  for (const shotId of await shotsWithCopies(store)) {
    const copy = await loadCopy(store, shotId);
    if (!copy || copy.epoch === epoch) continue;
    try {
      await refresh(shotId);
    } catch (error) {
      if (obstacleIn(error) !== 'gone') throw error;
      // It may be younger than the backup. One with waiting work stays as it is, and is offered for that.
      await forgetShot(parts, shotId, [keptCopyPut({ shot: copy.shot, content: copy.content }, newId())]);
    }
  }
  await writeTo(store, { put: [[CHECKED_EPOCH, epoch]] });
  return epoch;
}
