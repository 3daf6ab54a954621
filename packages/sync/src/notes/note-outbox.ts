import type { Note } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import { NOTE_OUTBOX, PNGS, UNSENT } from '../cache/store-keys.ts';
import { parseStored, sortable, writeTo, type StorePut } from '../device-store.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import type { OpenShots } from '../open-shots.ts';
import { shotsWithWaitingWork } from '../outbox.ts';
import { GONE } from '../refusals.ts';
import { ProblemError } from '../server-api.ts';
import type { SyncParts } from '../sync-parts.ts';
import { sendChange, workIn, type NoteChange, type WaitingChange } from './note-changes.ts';
import { NoteCopies, withNote } from './note-copies.ts';

const FIRST_BACK_OFF_MS = 1_000;
const LONGEST_BACK_OFF_MS = 15_000;
/** The server would say the same again. An ended sign-in, or an app that is too old, is not among these. */
const REFUSALS = [400, 403, 404, 409, 410, 413, 422];
const DELETED_SINCE = 410;

export interface NoteParts extends Pick<SyncParts, 'userId' | 'store' | 'api' | 'files' | 'clock' | 'newId'> {
  readonly shots: Pick<OpenShots, 'visit'>;
}

const putOf = ({ key, ...stored }: WaitingChange): StorePut => [key, JSON.stringify(stored)];

/** Keeps a person's notes, replies and resolves on the device until the server has them, whatever shot is open. */
export class NoteOutbox {
  /** `failure` says why the last try to send them did not get through. */
  readonly state = createStore<{ waiting: readonly WaitingChange[]; failure?: string | undefined }>(() => ({
    waiting: [],
  }));
  readonly copies: NoteCopies;
  /** All talk with the server about notes takes its turn, so an older answer never follows a newer one. */
  readonly inTurn = oneAtATime();

  readonly #parts: NoteParts;
  #lastNumber = 0;
  #failures = 0;
  #timer: unknown;
  #isClosed = false;

  private constructor(parts: NoteParts) {
    this.#parts = parts;
    this.copies = new NoteCopies(parts.store);
  }

  static async open(parts: NoteParts): Promise<NoteOutbox> {
    const outbox = new NoteOutbox(parts);
    await outbox.#read();
    return outbox;
  }

  get hasWaitingWork(): boolean {
    return this.state.getState().waiting.length > 0;
  }

  /** Resolves once the change, and the PNG of its draw-over, would survive a crash. */
  async add(shotId: string, change: NoteChange, png?: Uint8Array): Promise<void> {
    const { store, newId } = this.#parts;
    // The time of day orders the changes of several tabs.
    this.#lastNumber = Math.max(this.#lastNumber + 1, Math.floor(Date.now() / 100));
    const key = `${NOTE_OUTBOX}${shotId}/${sortable(this.#lastNumber)}/${newId()}`;
    const put = [putOf({ key, shotId, change, madeAt: new Date().toISOString() })];
    const fileKey = workIn(change)?.drawOver?.key;
    if (png && fileKey) put.push([PNGS + fileKey, png], [UNSENT + fileKey, '']);
    await writeTo(store, { put });
    await this.#read();
    void this.send();
  }

  /** The draw-over of a change that waits. */
  async pngOf(change: NoteChange): Promise<Uint8Array | undefined> {
    const key = workIn(change)?.drawOver?.key;
    return key === undefined
      ? undefined
      : ((await this.#parts.store.get(PNGS + key)) as Uint8Array | undefined);
  }

  /** Gives up all that waits for a note. */
  async discard(noteId: string): Promise<void> {
    const own = this.state.getState().waiting.filter(({ change }) => change.noteId === noteId);
    await writeTo(this.#parts.store, { remove: own.map(({ key }) => key) });
    await this.#read();
  }

  /** It never fails: it tries again later. `evenRefused` is for when the reason may have passed. */
  send({ evenRefused = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      this.#parts.clock.clearTimeout(this.#timer);
      if (this.#isClosed) return;
      try {
        for (const waiting of await this.#read()) {
          if (this.#isClosed || (waiting.refusal !== undefined && !evenRefused)) continue;
          await this.#sendOne(waiting);
          await this.#read();
        }
        this.#failures = 0;
        this.state.setState({ failure: undefined });
      } catch (error) {
        this.state.setState({ failure: error instanceof Error ? error.message : String(error) });
        const delayMs = Math.min(FIRST_BACK_OFF_MS * 2 ** this.#failures++, LONGEST_BACK_OFF_MS);
        if (!this.#isClosed) this.#timer = this.#parts.clock.setTimeout(() => void this.send(), delayMs);
      }
    });
  }

  close(): void {
    this.#isClosed = true;
    this.#parts.clock.clearTimeout(this.#timer);
  }

  /** The store is the truth, since another tab may add to it or send it. */
  async #read(): Promise<readonly WaitingChange[]> {
    const entries = await this.#parts.store.entries(NOTE_OUTBOX);
    const waiting = entries.map(([key, json]) => ({ ...parseStored<WaitingChange>(json), key }));
    for (const { key } of waiting) this.#lastNumber = Math.max(this.#lastNumber, Number(key.split('/')[2]));
    if (waiting.length > 0 || this.hasWaitingWork) this.state.setState({ waiting });
    return waiting;
  }

  async #sendOne(waiting: WaitingChange): Promise<void> {
    const { store } = this.#parts;
    const { key, shotId, change } = waiting;
    // It may have been discarded, or sent by another tab, while those before it were on their way.
    const stored = await store.get(key);
    if (stored === undefined) return;
    try {
      const note = await this.#deliver(waiting);
      const copy = await this.copies.change(shotId, (notes) => withNote(notes, change.noteId, note));
      await writeTo(store, { remove: [key], put: [copy] });
    } catch (error) {
      if (!(error instanceof ProblemError && REFUSALS.includes(error.problem.status))) throw error;
      const { status } = error.problem;
      const refusal =
        status === 404 && change.type === 'add' ? GONE : status === 404 ? 'Its note is gone.' : error.message;
      const isKept = status !== DELETED_SINCE && workIn(change) !== undefined;
      const put = [putOf({ ...waiting, refusal })];
      await writeTo(store, isKept ? { put, onlyIf: [key, stored as string] } : { remove: [key] });
    }
  }

  async #deliver(waiting: WaitingChange): Promise<Note | undefined> {
    const { store, api, files, shots } = this.#parts;
    const { shotId, change } = waiting;
    if (change.type === 'add') {
      // The note's version should hold what its author had drawn. A lock or a refusal does not hold the note up.
      if (!change.note.shotUpdatedAt && (await shotsWithWaitingWork(store)).includes(shotId))
        await shots.visit(shotId, (replica) => replica.flush()).catch(() => undefined);
      if (change.note.drawOver) await files.upload(change.note.drawOver.key, 1);
    }
    return sendChange(api, waiting);
  }
}
