import type { Clock } from '@pegbar/sync';

const RETRY_MS = 3_000;

/** What could not be fetched, and why. Each is remembered until it succeeds, so that its notice does not blink. */
export class Failures {
  readonly #clock: Clock;
  readonly #onDue: () => void;
  readonly #errors = new Map<string, unknown>();
  readonly #resting = new Set<string>();
  #timer: unknown;

  constructor(clock: Clock, onDue: () => void) {
    this.#clock = clock;
    this.#onDue = onDue;
  }

  errorOf(key: string): unknown {
    return this.#errors.get(key);
  }

  /** Whether it is too soon to try again. */
  isResting(key: string): boolean {
    return this.#resting.has(key);
  }

  note(key: string, error: unknown): void {
    this.#errors.set(key, error);
    if (this.#resting.size === 0) this.#timer = this.#clock.setTimeout(this.#wake, RETRY_MS);
    this.#resting.add(key);
  }

  clear(key: string): void {
    this.#errors.delete(key);
  }

  dispose(): void {
    this.#clock.clearTimeout(this.#timer);
  }

  readonly #wake = (): void => {
    this.#resting.clear();
    this.#onDue();
  };
}
