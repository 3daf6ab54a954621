import { samePicture, type Op } from '@pegbar/model';

/**
 * Joins the saves of one layer within each run of `setBitmap` ops, so that only its last file is encoded and sent.
 * Gives one result for each op: the op to keep in its place, or undefined if a later one now covers it.
 */
export function collapseSaves(ops: readonly Op[]): (Op | undefined)[] {
  const kept: (Op | undefined)[] = [...ops];
  const lastSaveOf = new Map<string, number>();
  for (const [index, op] of ops.entries()) {
    if (op.type !== 'setBitmap') {
      // It may name, or have seen, a picture that lies between two saves.
      lastSaveOf.clear();
      continue;
    }
    const earlierIndex = lastSaveOf.get(op.layerId) ?? -1;
    const earlier = kept[earlierIndex];
    if (earlier?.type === 'setBitmap' && samePicture(earlier.picture, op.saw)) {
      kept[earlierIndex] = undefined;
      // A stroke and its undo ask for nothing, so they cannot collide with anyone.
      kept[index] = samePicture(earlier.saw, op.picture) ? undefined : { ...op, saw: earlier.saw };
    }
    lastSaveOf.set(op.layerId, index);
  }
  return kept;
}
