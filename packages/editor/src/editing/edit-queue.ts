import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { BitmapImages, ImageClaim } from '../bitmaps/bitmap-images.ts';

/** Until an edit runs it is not in the journal, so it does not wait long for a download. */
const LONGEST_WAIT_MS = 3_000;

interface Task {
  readonly needs: () => readonly string[];
  readonly isReady: () => boolean;
  readonly run: () => void;
}

/** Runs edits in the order in which they were made, each once the images that it works on are in memory. */
export class EditQueue {
  readonly state = createStore(() => ({ waiting: 0 }));

  readonly #images: BitmapImages;
  readonly #clock: Clock;
  readonly #claim: ImageClaim;
  readonly #tasks: Task[] = [];
  readonly #notify: (message: string) => void;
  #timer: unknown;
  #running = false;
  #isClosed = false;

  constructor(images: BitmapImages, clock: Clock, notify: (message: string) => void) {
    this.#notify = notify;
    this.#images = images;
    this.#clock = clock;
    this.#claim = images.claim('edit', () => this.#advance());
  }

  get isClosed(): boolean {
    return this.#isClosed;
  }

  /** Usually runs at once. It also runs if an image could not be had, so it must check. */
  add(run: Task['run'], needs: Task['needs'] = () => [], isReady: Task['isReady'] = () => true): void {
    this.#tasks.push({ needs, isReady, run });
    this.#advance();
  }

  /** Call it when a task may have become ready. */
  wake(): void {
    if (this.#tasks.length > 0) this.#advance();
  }

  /** Runs what is left without waiting any longer. */
  close(): void {
    while (this.#tasks.length > 0) this.#advance(true);
    this.#claim.release();
    this.#isClosed = true;
  }

  #run(task: Task): void {
    try {
      task.run();
    } catch (error) {
      // Such as a layer that would be too large. The edits behind it still run.
      this.#notify(error instanceof Error ? error.message : String(error));
    }
  }

  #advance(overdue = false): void {
    if (this.#running) return;
    this.#running = true;
    try {
      for (let task = this.#tasks[0], late = overdue; task; task = this.#tasks[0], late = false) {
        const keys = task.needs();
        this.#claim.want(keys);
        const mustWait = this.#images.statusOf(keys) === 'loading' || !task.isReady();
        if (mustWait && !late) {
          this.#timer ??= this.#clock.setTimeout(() => this.#advance(true), LONGEST_WAIT_MS);
          return;
        }
        this.#clock.clearTimeout(this.#timer);
        this.#timer = undefined;
        this.#tasks.shift();
        this.#run(task);
      }
      this.#claim.want([]);
    } finally {
      this.#running = false;
      this.state.setState({ waiting: this.#tasks.length });
    }
  }
}
