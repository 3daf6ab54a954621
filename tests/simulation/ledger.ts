import type { Strokes } from './stroke-files.ts';

interface Removal {
  readonly stroke: number;
  readonly by: string;
}

/** Which strokes the shot owes its artists. It knows nothing of how work is merged. */
export class Ledger {
  readonly #drawn = new Set<number>();
  readonly #journalled = new Set<number>();
  readonly #removals = new Set<Removal>();

  get nextStroke(): number {
    return this.#drawn.size;
  }

  get journalled(): number {
    return this.#journalled.size;
  }

  /** Journalled, and not removed by anyone who had seen it. */
  get owed(): number[] {
    const removed = new Set([...this.#removals].map(({ stroke }) => stroke));
    return [...this.#journalled.difference(removed)];
  }

  /**
   * Notes an edit that turned the strokes `saw` into `left`. What it takes away counts at once.
   * What it adds, or brings back by an undo, counts once the returned function says that it was journalled.
   */
  noteEdit(by: string, saw: Strokes, left: Strokes): () => void {
    const added = left.difference(saw);
    const fresh = added.difference(this.#drawn);
    for (const stroke of fresh) this.#drawn.add(stroke);
    const undone = [...added].flatMap(
      (stroke) => [...this.#removals].findLast((each) => each.by === by && each.stroke === stroke) ?? [],
    );
    for (const stroke of saw.difference(left)) this.#removals.add({ stroke, by });
    return () => {
      for (const stroke of fresh) this.#journalled.add(stroke);
      for (const removal of undone) this.#removals.delete(removal);
    };
  }
}
