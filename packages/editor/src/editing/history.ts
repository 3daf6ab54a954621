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

interface CommitOptions {
  readonly journal?: ReadonlyMap<string, JournalEntry>;
  /** Where the edit was made, if the cursor may have left since. */
  readonly at?: CursorPlace;
  /** Moves the cursor to its result. */
  readonly select?: () => void;
  /** Ink that was allowed at pen-down is kept, whatever has happened to the shot's lock since. */
  readonly isWetInk?: boolean;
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
    const unsubscribe = parts.replica.state.subscribe(({ discards }, before) => {
      if (parts.queue.isClosed) unsubscribe();
      if (discards === before.discards) return;
      this.#undos.length = this.#redos.length = 0;
      this.#publish();
    });
  }

  get ops(): Op[] {
    return [...this.#undos, ...this.#redos].map(({ op }) => op);
  }

  /** Why no edit can begin at present, if so. */
  get reasonReadOnly(): string | undefined {
    return this.#parts.replica.reasonReadOnly;
  }

  /** Call it at pen-down. */
  expectEdit(): void {
    this.#parts.replica.expectEdit();
  }

  /**
   * Applies an op as one undo step, or says why not. Call it from a task of the edit queue.
   */
  commit(op: Op, options: CommitOptions = {}): boolean {
    const { replica, cursor, queue, notify } = this.#parts;
    // Slow work can end after its shot has closed, and nothing would send it then.
    if (queue.isClosed) {
      notify('The shot was closed before that was finished.');
      return false;
    }
    const before = options.at ?? cursor.place();
    const refusal = options.isWetInk
      ? undefined
      : (this.#readOnly() ?? lockedAgainst(replica.state.getState().content, op));
    const outcome = refusal ?? replica.submit(op, options.journal);
    if (outcome instanceof Refusal) {
      notify(outcome.message);
      return false;
    }
    options.select?.();
    this.#add({ op: outcome.inverse, show: before, showReversed: options.at ?? cursor.place() });
    return true;
  }

  /** Makes an undo step of a change that the server made for this user. Gives a test of whether it is still the last. */
  adopt(inverse: Op): () => boolean {
    const place = this.#parts.cursor.place();
    const step = { op: inverse, show: place, showReversed: place };
    this.#add(step);
    return () => this.#undos.at(-1) === step;
  }

  undo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#undos, this.#redos, 'undone'));
  }

  redo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#redos, this.#undos, 'redone'));
  }

  #readOnly(): Refusal | undefined {
    const reason = this.reasonReadOnly;
    return reason === undefined ? undefined : new Refusal('invalid', reason);
  }

  #add(step: HistoryStep): void {
    this.#undos.push(step);
    if (this.#undos.length > MOST_STEPS) this.#undos.shift();
    this.#redos.length = 0;
    this.#publish();
  }

  #reverse(from: HistoryStep[], to: HistoryStep[], verb: string): void {
    const { replica, cursor, playback, notify } = this.#parts;
    const readOnly = this.#readOnly();
    if (readOnly) return notify(readOnly.message);
    const step = from.pop();
    if (!step) return;
    playback.pause();
    const outcome = replica.revert(step.op);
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
