import { Refusal, type Op } from '@pegbar/model';
import type { JournalEntry, ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Cursor, CursorPlace } from '../timeline/cursor.ts';
import type { Playback } from '../timeline/playback.ts';
import type { EditQueue } from './edit-queue.ts';
import { lockedAgainst } from './sequence-lock.ts';

const MOST_STEPS = 50;

/** An op, where the cursor goes once it is applied, and where the cursor goes if it is taken back again. */
interface HistoryStep {
  readonly op: Op;
  readonly show: CursorPlace;
  readonly showReversed: CursorPlace;
}

interface HistoryParts {
  readonly replica: ShotReplica;
  readonly cursor: Cursor;
  readonly queue: EditQueue;
  readonly playback: Playback;
  readonly notify: (message: string) => void;
}

/**
 * Makes changes that can be undone. A step holds only an op: bitmaps are immutable, so undoing a stroke
 * points its layer back at the file before it.
 */
export class History {
  readonly state = createStore(() => ({ canUndo: false, canRedo: false }));

  readonly #parts: HistoryParts;
  readonly #undos: HistoryStep[] = [];
  readonly #redos: HistoryStep[] = [];

  constructor(parts: HistoryParts) {
    this.#parts = parts;
  }

  get ops(): Op[] {
    return [...this.#undos, ...this.#redos].map(({ op }) => op);
  }

  /**
   * Applies an op as one undo step, or says why not. Call it from a task of the edit queue.
   * `at` is where the edit was made, if the cursor may have left since; `select` moves the cursor to its result.
   */
  commit(
    op: Op,
    options: { journal?: ReadonlyMap<string, JournalEntry>; at?: CursorPlace; select?: () => void } = {},
  ): boolean {
    const { replica, cursor, queue, notify } = this.#parts;
    // Slow work can end after its shot has closed, and nothing would send it then.
    if (queue.isClosed) {
      notify('The shot was closed before that was finished.');
      return false;
    }
    const before = options.at ?? cursor.place();
    const outcome =
      lockedAgainst(replica.state.getState().content, op) ?? replica.submit(op, options.journal);
    if (outcome instanceof Refusal) {
      notify(outcome.message);
      return false;
    }
    options.select?.();
    this.#undos.push({ op: outcome.inverse, show: before, showReversed: options.at ?? cursor.place() });
    if (this.#undos.length > MOST_STEPS) this.#undos.shift();
    this.#redos.length = 0;
    this.#publish();
    return true;
  }

  undo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#undos, this.#redos, 'undone'));
  }

  redo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#redos, this.#undos, 'redone'));
  }

  #reverse(from: HistoryStep[], to: HistoryStep[], verb: string): void {
    const { replica, cursor, playback, notify } = this.#parts;
    const step = from.pop();
    if (!step) return;
    playback.pause();
    const outcome = replica.submit(step.op);
    if (outcome instanceof Refusal) {
      notify(`That step cannot be ${verb}. ${outcome.message}`);
    } else {
      to.push({ op: outcome.inverse, show: step.showReversed, showReversed: step.show });
      cursor.goTo(step.show);
    }
    this.#publish();
  }

  #publish(): void {
    this.state.setState({ canUndo: this.#undos.length > 0, canRedo: this.#redos.length > 0 });
  }
}
