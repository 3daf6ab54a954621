import { isUnchanged, shotLength, type ShotChanges, type ShotContent } from '@pegbar/model';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import { followShotChanges } from '../media/references.ts';
import { readContent, writeChanges } from './content-rows.ts';
import { reviseShot, type Edit, type ShotRow } from './shot-rows.ts';

/** About 100 MB. */
const CACHED_RECORDS = 200_000;

/** A shot's next content, and how it differs from the present one. */
export interface NextContent {
  readonly content: ShotContent;
  readonly changes: ShotChanges;
}

/** Both take the shot's row as the same transaction read it. */
export interface ContentStore {
  load(db: Queries, row: ShotRow): Promise<ShotContent>;
  /** Gives the row as it is afterwards: the same one if nothing changed. */
  save(db: Queries, row: ShotRow, next: NextContent, edit: Edit): Promise<ShotRow>;
}

function countRecords({ sequences }: ShotContent): number {
  let count = 1 + sequences.length;
  for (const { drawings } of sequences) for (const { layers } of drawings) count += 1 + layers.length;
  return count;
}

/**
 * Keeps the shots in use in memory, so that an op does not read a whole shot. An entry counts only while its stamp
 * is the row's. A revision would not do: after a rollback or a restore, the same one can come to mean other content.
 */
export function createContentStore(): ContentStore {
  /** The newest state, and the one that it came from: a write may be undone, and run again. They share their records. */
  const cache = new LRUCache<string, readonly { stamp: string; content: ShotContent }[]>({
    maxSize: CACHED_RECORDS,
    sizeCalculation: ([newest]) => countRecords(newest!.content),
  });
  const stateOf = (row: ShotRow) => cache.get(row.id)?.find(({ stamp }) => stamp === row.contentStamp);

  return {
    async load(db, row) {
      const cached = stateOf(row);
      const content = cached?.content ?? (await readContent(db, row));
      if (!cached) cache.set(row.id, [{ stamp: row.contentStamp, content }]);
      return { ...content, cutFrames: row.cutFrames };
    },

    async save(db, row, { content, changes }, edit) {
      if (isUnchanged(changes)) return row;
      const stamp = randomUUID();
      await writeChanges(db, row.id, changes);
      await followShotChanges(db, row.id, changes, edit.at);
      const before = stateOf(row);
      cache.set(row.id, [{ stamp, content }, ...(before ? [before] : [])]);
      return reviseShot(db, row, { contentStamp: stamp, frameCount: shotLength(content) }, edit);
    },
  };
}
