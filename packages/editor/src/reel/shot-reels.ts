import type { ShotReel } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import type { Failures } from './failures.ts';
import type { Clip } from './lane.ts';

const FETCHES_AT_ONCE = 2;

/** The server's lists of each clip's pictures and sounds. One that is out of date stands until the next has come. */
export class ShotReels {
  readonly #api: ServerApi;
  readonly #failures: Failures;
  readonly #onSettled: () => void;
  readonly #known = new Map<string, { readonly reel: ShotReel; revision: number | undefined }>();
  readonly #fetching = new Set<string>();

  constructor(api: ServerApi, failures: Failures, onSettled: () => void) {
    this.#api = api;
    this.#failures = failures;
    this.#onSettled = onSettled;
  }

  readonly reelOf = ({ path }: Clip): ShotReel | undefined => this.#known.get(path)?.reel;

  /** The most urgent first. */
  want(clips: readonly Clip[]): void {
    for (const clip of clips) {
      const { path, revision } = clip;
      if (this.#fetching.size >= FETCHES_AT_ONCE || this.#failures.isResting(path)) return;
      if (this.#known.get(path)?.revision !== revision && !this.#fetching.has(path)) void this.#fetch(clip);
    }
  }

  /** The clip has changed, and word of that has not come yet. */
  outdate({ path }: Clip): void {
    const known = this.#known.get(path);
    if (known) known.revision = undefined;
  }

  async #fetch({ path, revision }: Clip): Promise<void> {
    this.#fetching.add(path);
    try {
      this.#known.set(path, { reel: await this.#api.json('GET', `${path}/reel`), revision });
      this.#failures.clear(path);
    } catch (error) {
      this.#failures.note(path, error);
    }
    this.#fetching.delete(path);
    this.#onSettled();
  }
}
