import { inChunks, type Database } from '../../platform/database/database.ts';

interface Follower {
  readonly shotId: string;
  /** Is told of a revision that was stored some seconds ago, and so should have been heard of. */
  readonly onStored: (revision: number) => void;
}

/** A process can die between a commit and its announcement. This tells the sockets of the others all the same. */
export class CatchUp {
  readonly #followers = new Set<Follower>();
  #lastSeen = new Map<string, number>();

  /** Returns the function that removes it. */
  add(follower: Follower): () => void {
    this.#followers.add(follower);
    return () => void this.#followers.delete(follower);
  }

  async sweep(database: Database): Promise<void> {
    for (const { shotId, onStored } of this.#followers) onStored(this.#lastSeen.get(shotId) ?? 0);
    const seen = new Map<string, number>();
    for (const ids of inChunks([...new Set(Array.from(this.#followers, ({ shotId }) => shotId))])) {
      const rows = await database.read((db) =>
        db.selectFrom('shots').select(['id', 'revision']).where('id', 'in', ids).execute(),
      );
      for (const { id, revision } of rows) seen.set(id, revision);
    }
    this.#lastSeen = seen;
  }
}
