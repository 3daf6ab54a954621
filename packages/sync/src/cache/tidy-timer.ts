import type { Clock } from '../clock.ts';
import type { CacheUse } from './device-cache.ts';

/** Tidying reads the whole ledger, so it waits for the pen to rest this long. */
const QUIET_MS = 10_000;
/** A full device fails many writes, and each would search in vain. Another tab may change that, in time. */
const EMPTY_FOR_MS = 10_000;

/** Follows the cache's size between scans, and says when the next one is worth its cost. */
export class TidyTimer {
  readonly #clock: Clock;
  readonly #tidy: () => Promise<unknown>;
  #isStarted = false;
  #timer: unknown;
  #last: (CacheUse & { readonly atMs: number }) | undefined;
  /** The most by which the files that may be removed have grown since. */
  #grownBytes = 0;

  constructor(clock: Clock, tidy: () => Promise<unknown>) {
    this.#clock = clock;
    this.#tidy = tidy;
  }

  get hasNothingToFree(): boolean {
    const last = this.#last;
    return (
      !!last && last.cachedBytes + this.#grownBytes === 0 && this.#clock.now() - last.atMs < EMPTY_FOR_MS
    );
  }

  start(): void {
    this.#isStarted = true;
    this.#wait();
  }

  stop(): void {
    this.#isStarted = false;
    this.#wait();
  }

  noteWork(): void {
    if (this.#timer !== undefined) this.#wait();
  }

  noteGrowth(bytes: number): void {
    this.#grownBytes += bytes;
    const last = this.#last;
    const mayBeOver = !last || last.cachedBytes + this.#grownBytes > last.limitBytes;
    if (mayBeOver && this.#timer === undefined) this.#wait();
  }

  noteRelease(): void {
    const last = this.#last;
    if (!last) return;
    this.#last = { ...last, keptBytes: 0, workBytes: 0 };
    this.noteGrowth(last.keptBytes + last.workBytes);
  }

  noteTidied(use: CacheUse): void {
    this.#last = { ...use, atMs: this.#clock.now() };
    this.#grownBytes = 0;
  }

  #wait(): void {
    this.#clock.clearTimeout(this.#timer);
    const run = () => {
      this.#timer = undefined;
      this.#tidy().catch(() => this.#wait());
    };
    this.#timer = this.#isStarted ? this.#clock.setTimeout(run, QUIET_MS) : undefined;
  }
}
