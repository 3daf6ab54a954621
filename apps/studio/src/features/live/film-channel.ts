import type { FilmPart, FilmPresence, Shot } from '@pegbar/model';
import { followFilm, systemClock } from '@pegbar/sync';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { queryClient, refetchResources, RESOURCE_KEY } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { realtimeFor } from './realtime';

/** Who is in the shots of the film on screen. */
export const useFilmPeople = create<{ people: readonly FilmPresence[] }>(() => ({ people: [] }));

/** Rises whenever a note of the film on screen may have changed. */
export const useNoteChanges = create(() => 0);

/** A change to the team may be to this person's own role, which the film's record holds. */
function partsShownBy(path: string, filmId: string): readonly FilmPart[] {
  if (!path.includes(filmId)) return [];
  if (path === `/films/${filmId}`) return ['film', 'team'];
  if (path === `/films/${filmId}/shots`) return ['shots'];
  if (path === `/films/${filmId}/note-counts`) return ['notes'];
  return /\b(members|invitations)\b/.test(path) ? ['team'] : ['film'];
}

function refetch(filmId: string, parts: ReadonlySet<FilmPart>): void {
  if (parts.has('notes')) useNoteChanges.setState((count) => count + 1, true);
  refetchResources((path) => partsShownBy(path, filmId).some((part) => parts.has(part)));
}

function reviseShots(filmId: string, revised: ReadonlyMap<string, Shot>): void {
  const queryKey = [RESOURCE_KEY, `/films/${filmId}/shots`];
  if (queryClient.isFetching({ queryKey }) > 0) return refetch(filmId, new Set(['shots']));
  queryClient.setQueryData<Shot[]>(queryKey, (shots) =>
    shots?.map((shot) => {
      const next = revised.get(shot.id);
      return next && next.revision > shot.revision ? { ...shot, ...next, position: shot.position } : shot;
    }),
  );
}

/** While the screen is in view, other people's changes to the film, its shots and its team show by themselves. */
export function useFilmChannel(filmId: string): void {
  const { api } = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    return followFilm({ realtime: realtimeFor(api), clock: systemClock }, filmId, {
      refetch: (parts) => refetch(filmId, parts),
      reviseShots: (shots) => reviseShots(filmId, shots),
      showPeople: (people) => useFilmPeople.setState({ people }),
    });
  }, [api, filmId, isFocused]);
}
