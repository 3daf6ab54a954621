import { applyOp, claimBrokenBy, Refusal, type Op, type ShotContent } from '@pegbar/model';
import type { JournalEntry, ShotReplica } from '@pegbar/sync';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { Cursor, CursorPlace } from '../timeline/cursor.ts';
import type { Playback } from '../timeline/playback.ts';
import type { LayerClaims } from '../together/layer-claims.ts';
import type { EditQueue } from './edit-queue.ts';
import { overwrittenBy } from './overwritten.ts';
import { lockedAgainst } from './sequence-lock.ts';

const MOST_STEPS = 50;

/** An op, where the cursor goes once it is applied, and where the cursor goes if it is taken back again. */
interface HistoryStep {
  readonly op: Op;
  /** As this person left them. If they differ by the time that the op is used, someone else has been there. */
  readonly overwrites: unknown;
  readonly show: CursorPlace;
  readonly showReversed: CursorPlace;
}

interface HistoryParts {
  readonly replica: ShotReplica;
  readonly cursor: Cursor;
  readonly queue: EditQueue;
  readonly playback: Playback;
  readonly claims: LayerClaims;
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
  readonly #listeners = new Set<(reverse: () => void) => void>();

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

  /** Tells of each edit, undo and redo as it joins the outbox, with the way to take it back. Returns the way to stop. */
  onStep(listener: (reverse: () => void) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Call it at pen-down. */
  expectEdit(): void {
    this.#parts.replica.expectEdit();
  }

  /**
   * Applies an op as one undo step, or says why not. Call it from a task of the edit queue.
   */
  commit(op: Op, options: CommitOptions = {}): boolean {
    const { replica, cursor, queue, claims, notify } = this.#parts;
    // Slow work can end after its shot has closed, and nothing would send it then.
    if (queue.isClosed) {
      notify('The shot was closed before that was finished.');
      return false;
    }
    const before = options.at ?? cursor.place();
    const refusal = options.isWetInk ? undefined : (this.#barred(op) ?? lockedAgainst(this.#content, op));
    const outcome = refusal ?? replica.submit(op, options.journal);
    if (outcome instanceof Refusal) {
      notify(outcome.message);
      return false;
    }
    claims.noteEdit(op);
    options.select?.();
    this.#add(this.#step(outcome.inverse, before, options.at ?? cursor.place()));
    this.#tellOfStep(this.#undos);
    return true;
  }

  /** Makes an undo step of a change that the server made for this user. Gives a test of whether it is still the last. */
  adopt(inverse: Op): () => boolean {
    const place = this.#parts.cursor.place();
    const step = this.#step(inverse, place, place);
    this.#add(step);
    return () => this.#undos.at(-1) === step;
  }

  undo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#undos, this.#redos, 'undone'));
  }

  redo(): void {
    this.#parts.queue.add(() => this.#reverse(this.#redos, this.#undos, 'redone'));
  }

  get #content(): ShotContent {
    return this.#parts.replica.state.getState().content;
  }

  /** What keeps an op out for now: the shot's lock, or a layer that someone else holds. */
  #barred(op: Op): Refusal | undefined {
    if (this.reasonReadOnly !== undefined) return new Refusal('invalid', this.reasonReadOnly);
    const claims = this.#parts.claims.ofOthers;
    const outcome = claims.length > 0 && applyOp(this.#content, op);
    if (!outcome || outcome instanceof Refusal) return undefined;
    return claimBrokenBy(this.#content, outcome.content, claims);
  }

  #step(op: Op, show: CursorPlace, showReversed: CursorPlace): HistoryStep {
    return { op, overwrites: overwrittenBy(this.#content, op), show, showReversed };
  }

  #add(step: HistoryStep): void {
    this.#undos.push(step);
    if (this.#undos.length > MOST_STEPS) this.#undos.shift();
    this.#redos.length = 0;
    this.#publish();
  }

  #reverse(from: HistoryStep[], to: HistoryStep[], verb: string): void {
    const { replica, cursor, playback, claims, notify } = this.#parts;
    const step = from.at(-1);
    if (!step) return;
    const barred = this.#barred(step.op);
    if (barred) return notify(barred.message);
    from.pop();
    playback.pause();
    const overwrites = overwrittenBy(this.#content, step.op);
    const isBuiltOn = overwrites !== undefined && !dequal(overwrites, step.overwrites);
    const outcome = isBuiltOn
      ? new Refusal('repainted', 'Someone has changed it since.')
      : replica.revert(step.op);
    if (outcome instanceof Refusal) {
      notify(`That step cannot be ${verb}. ${outcome.message}`);
    } else {
      claims.noteEdit(step.op);
      to.push(this.#step(outcome.inverse, step.showReversed, step.show));
      cursor.goTo(step.show);
      this.#tellOfStep(to);
    }
    this.#publish();
  }

  #tellOfStep(addedTo: readonly HistoryStep[]): void {
    for (const listener of this.#listeners)
      listener(() => (addedTo === this.#undos ? this.undo() : this.redo()));
  }

  #publish(): void {
    this.state.setState({ canUndo: this.#undos.length > 0, canRedo: this.#redos.length > 0 });
  }
}
