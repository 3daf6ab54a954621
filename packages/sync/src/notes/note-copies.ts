import type { Note } from '@pegbar/model';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { storedResource } from '../cache/resources.ts';
import { notesPath, resourceKey } from '../cache/store-keys.ts';
import type { DeviceStore, StorePut } from '../device-store.ts';

type Copy = StoreApi<readonly Note[] | undefined>;

export function withNote(notes: readonly Note[], noteId: string, note: Note | undefined): readonly Note[] {
  if (!note) return notes.filter(({ id }) => id !== noteId);
  return notes.some(({ id }) => id === noteId)
    ? notes.map((each) => (each.id === noteId ? note : each))
    : [...notes, note];
}

/** Each shot's notes as the server last gave them: on the device, and in memory while they are shown. */
export class NoteCopies {
  readonly #store: DeviceStore;
  readonly #held = new Map<string, { readonly copy: Copy; holders: number }>();

  constructor(store: DeviceStore) {
    this.#store = store;
  }

  hold(shotId: string): { copy: Copy; release(): void } {
    const held = this.#held.get(shotId) ?? { copy: this.#load(shotId), holders: 0 };
    this.#held.set(shotId, held);
    held.holders++;
    const release = () => {
      if (--held.holders === 0) this.#held.delete(shotId);
    };
    return { copy: held.copy, release };
  }

  /** Shows the change, and gives the put that stores it. */
  async change(shotId: string, change: (notes: readonly Note[]) => readonly Note[]): Promise<StorePut> {
    const notes = change(this.#held.get(shotId)?.copy.getState() ?? (await this.#stored(shotId)) ?? []);
    this.#held.get(shotId)?.copy.setState(notes, true);
    return [resourceKey(notesPath(shotId)), JSON.stringify(notes)];
  }

  #stored(shotId: string): Promise<Note[] | undefined> {
    return storedResource<Note[]>(this.#store, notesPath(shotId)).catch(() => undefined);
  }

  #load(shotId: string): Copy {
    const copy: Copy = createStore<readonly Note[] | undefined>(() => undefined);
    void this.#stored(shotId).then((notes) => copy.setState(copy.getState() ?? notes, true));
    return copy;
  }
}
