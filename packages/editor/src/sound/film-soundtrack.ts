import { shotSoundtrackSchema, type ShotSoundtrack, type Soundtrack } from '@pegbar/model';
import { soundtrackKey, type ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';

/** The film's soundtrack and this shot's place in the film: as the device last knew them, then as the server says. */
export function openFilmSoundtrack({ api, store }: Pick<Platform, 'api' | 'store'>, replica: ShotReplica) {
  const { id: shotId, filmId } = replica.state.getState().shot;
  const state = createStore<ShotSoundtrack | undefined>(() => undefined);
  const storeKey = soundtrackKey(shotId);

  async function fetchFromServer(): Promise<void> {
    const answer = await api.json<ShotSoundtrack>('GET', `/shots/${shotId}/soundtrack`);
    state.setState(answer, true);
    // Only a cache: a full device can still play the soundtrack.
    store.write({ put: [[storeKey, JSON.stringify(answer)]] }).catch(() => undefined);
  }

  /** Without the server, the device's copy stands. */
  const refresh = () => fetchFromServer().catch(() => undefined);

  async function showStored(): Promise<void> {
    const stored = await store.get(storeKey).catch(() => undefined);
    if (typeof stored === 'string' && state.getState() === undefined)
      state.setState(shotSoundtrackSchema.safeParse(JSON.parse(stored)).data, true);
  }
  void showStored();
  void refresh();

  return {
    state,
    refresh,
    /** For admins. It changes the film, so it needs the server, and is no step of the shot's history. */
    async change(soundtrack: Soundtrack | null): Promise<void> {
      await api.json(soundtrack ? 'PUT' : 'DELETE', `/films/${filmId}/soundtrack`, soundtrack ?? undefined);
      // A first soundtrack gives the shot its offset.
      await Promise.all([fetchFromServer(), replica.refresh()]);
    },
  };
}

export type FilmSoundtrack = ReturnType<typeof openFilmSoundtrack>;
