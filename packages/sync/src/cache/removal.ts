import type { DeviceStore } from '../device-store.ts';
import { bytesOf, rowKeyOf, type StoredFile } from './ledger.ts';
import { NEEDS_VERSION, type Needs } from './needs.ts';
import { JOURNAL, nameOf, PATCHES, PNGS, UNSENT } from './store-keys.ts';

/** A stroke's write waits for at most one such transaction. */
const GROUPS_IN_WRITE = 250;

/** False if a tab has come to need something meanwhile. Then the rest stays, and each group is whole or gone. */
export async function removeUnneeded(
  store: DeviceStore,
  { version }: Needs,
  groups: readonly (readonly string[])[],
): Promise<boolean> {
  for (let start = 0; start < groups.length; start += GROUPS_IN_WRITE) {
    const remove = groups.slice(start, start + GROUPS_IN_WRITE).flat();
    if (!(await store.write({ remove, onlyIf: [NEEDS_VERSION, version] }))) return false;
  }
  return true;
}

/** The files of strokes that were undone or painted over before they were sent, and that their run left behind. */
export async function findOrphans(store: DeviceStore, needs: Needs): Promise<string[][]> {
  const made = [JOURNAL, PATCHES, UNSENT];
  const names = new Set((await Promise.all(made.map((prefix) => store.keys(prefix)))).flat().map(nameOf));
  return [...names]
    .filter((name) => !needs.all.has(name))
    .map((name) => [...made, PNGS, rowKeyOf(PNGS)].map((prefix) => prefix + name));
}

/** The files that come first, until the rest fit in `roomBytes`. */
export function oldestBeyond(files: readonly StoredFile[], roomBytes: number): StoredFile[] {
  let excess = bytesOf(files) - roomBytes;
  return files.filter(({ bytes }) => {
    const isBeyond = excess > 0;
    excess -= bytes;
    return isBeyond;
  });
}
