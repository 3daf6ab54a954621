import type { ShotChanges } from '@pegbar/model';
import { randomUUID } from 'node:crypto';

/** Gives these records new ids. Their children, and the links to them, follow. */
export function withIdsReplaced(
  { sequences, drawings, layers, soundClips, ...others }: ShotChanges,
  ids: readonly string[],
): ShotChanges {
  // A common start keeps them together in the tables' indexes, so a copy writes a few pages and not one a record.
  const start = randomUUID().slice(0, 8);
  const fresh = new Map(ids.map((id) => [id, start + randomUUID().slice(8)]));
  const follow = (id: string) => fresh.get(id) ?? id;
  return {
    ...others,
    soundClips: { ...soundClips, put: soundClips.put.map((row) => ({ ...row, id: follow(row.id) })) },
    sequences: { ...sequences, put: sequences.put.map((row) => ({ ...row, id: follow(row.id) })) },
    drawings: {
      ...drawings,
      put: drawings.put.map((row) => ({
        ...row,
        id: follow(row.id),
        sequenceId: follow(row.sequenceId),
        ...(row.celId && { celId: follow(row.celId) }),
      })),
    },
    layers: {
      ...layers,
      put: layers.put.map((row) => ({
        ...row,
        id: follow(row.id),
        drawingId: follow(row.drawingId),
        parentGroupId: row.parentGroupId && follow(row.parentGroupId),
        maskOf: row.maskOf && follow(row.maskOf),
        conflictOf: row.conflictOf && follow(row.conflictOf),
      })),
    },
  };
}
