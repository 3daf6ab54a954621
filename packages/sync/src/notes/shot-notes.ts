import type { Note } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import { isGone } from '../cache/resources.ts';
import { notesPath } from '../cache/store-keys.ts';
import type { SyncParts } from '../sync-parts.ts';
import { withWaiting, type ShownNote } from './note-changes.ts';
import { withNote } from './note-copies.ts';
import type { NoteOutbox } from './note-outbox.ts';

/** With more than this many to fetch, the whole list is quicker. */
const MOST_FETCHED_SINGLY = 5;

export interface ShotNotesState {
  /** Oldest first. */
  readonly notes: readonly ShownNote[];
  /** Whether the server's list is among them, if only as the device last saw it. */
  readonly isKnown: boolean;
  /** Why it could not be fetched. */
  readonly error: unknown;
}

export type ShotNotes = ReturnType<typeof openShotNotes>;

/** One shot's notes as this device shows them. It fetches nothing until it is told to. */
export function openShotNotes(
  { userId, store, api, newId }: Pick<SyncParts, 'userId' | 'store' | 'api' | 'newId'>,
  outbox: NoteOutbox,
  shotId: string,
) {
  const held = outbox.copies.hold(shotId);
  const state = createStore<ShotNotesState>(() => ({ notes: [], isKnown: false, error: undefined }));
  /** Null stands for them all. */
  const stale = new Set<string | null>();

  function show(): void {
    const confirmed = held.copy.getState();
    const waiting = outbox.state.getState().waiting.filter((each) => each.shotId === shotId);
    state.setState({
      notes: withWaiting(confirmed ?? [], waiting, userId),
      isKnown: confirmed !== undefined,
    });
  }
  show();
  const stops = [
    held.copy.subscribe(show),
    outbox.state.subscribe((now, before) => now.waiting !== before.waiting && show()),
    () => held.release(),
  ];

  async function keep(change: (notes: readonly Note[]) => readonly Note[]): Promise<void> {
    // The copy is a convenience, which a full device does without.
    store.write({ put: [await outbox.copies.change(shotId, change)] }).catch(() => false);
  }

  async function fetchStale(): Promise<void> {
    const ids = [...stale].filter((id) => id !== null);
    const isAll = stale.has(null) || ids.length > MOST_FETCHED_SINGLY;
    stale.clear();
    if (isAll) {
      const notes = await api.json<Note[]>('GET', notesPath(shotId));
      await keep(() => notes);
      return state.setState({ error: undefined });
    }
    for (const id of ids) {
      const note = await api.json<Note>('GET', `/notes/${id}`).catch((error: unknown) => {
        if (isGone(error)) return undefined;
        throw error;
      });
      await keep((notes) => withNote(notes, id, note));
    }
  }

  return {
    state,
    /** Fetches one note again, or all. It never fails: see the state's `error`. */
    refresh(noteId: string | null = null): Promise<void> {
      stale.add(state.getState().error ? null : noteId);
      return outbox.inTurn(() => fetchStale().catch((error: unknown) => state.setState({ error })));
    },
    // These resolve once the change is safe on the device.
    reply: (noteId: string, text: string) =>
      outbox.add(shotId, { type: 'reply', noteId, replyId: newId(), text }),
    reword: (noteId: string, text: string) => outbox.add(shotId, { type: 'update', noteId, patch: { text } }),
    setResolved: (noteId: string, resolved: boolean) =>
      outbox.add(shotId, { type: 'update', noteId, patch: { resolved } }),
    deleteReply: (noteId: string, replyId: string) =>
      outbox.add(shotId, { type: 'deleteReply', noteId, replyId }),
    async delete(noteId: string): Promise<void> {
      await outbox.discard(noteId);
      // Even one that still waited may have reached the server, and only the answer been lost.
      await outbox.add(shotId, { type: 'delete', noteId });
    },
    close(): void {
      stale.clear();
      for (const stop of stops) stop();
    },
  };
}
