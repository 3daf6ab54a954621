import { bitmapKeysNeededBy, layersIn, type Op, type ShotContent } from '@pegbar/model';
import type { BitmapFiles } from './bitmap-files.ts';

export function bitmapKeysShownIn({ sequences }: Pick<ShotContent, 'sequences'>): string[] {
  return layersIn(sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []);
}

/** The files that were made while a shot is open. Each is removed once nothing names it. */
export class MadeFiles {
  readonly #files: BitmapFiles;
  readonly #made = new Set<string>();
  readonly #spared = new Set<string>();
  readonly #histories = new Set<() => readonly Op[]>();

  constructor(files: BitmapFiles) {
    this.#files = files;
  }

  add(keys: Iterable<string>): void {
    for (const key of keys) this.#made.add(key);
  }

  /** For files that something out of sight may name, such as another tab's undo history. */
  spare(keys: Iterable<string>): void {
    for (const key of keys) this.#spared.add(key);
  }

  /** Keeps the files that an undo history names, until the returned function is called. */
  keepFor(history: () => readonly Op[]): () => void {
    this.#histories.add(history);
    return () => void this.#histories.delete(history);
  }

  async sweep(shown: readonly ShotContent[], waiting: readonly Op[]): Promise<void> {
    if (this.#made.size === 0) return;
    const needed = [
      ...this.#spared,
      ...shown.flatMap(bitmapKeysShownIn).filter((key) => this.#made.has(key)),
      ...bitmapKeysNeededBy([...waiting, ...[...this.#histories].flatMap((ops) => ops())]),
    ];
    for (const key of await this.#files.sweep([...this.#made], needed)) this.#made.delete(key);
  }
}
