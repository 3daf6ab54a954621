import type { NoteCount } from '@pegbar/model';
import type { ShownNote } from '@pegbar/sync';
import { useMemo } from 'react';
import { useNoteChanges } from '@/features/live/film-channel';
import { useShotNotes } from '@/features/notes/use-shot-notes';
import { useResource } from '@/features/server-data/resource';
import type { ShotClip } from './film-lane';

/** How many unresolved notes each shot has, by its id. Those with none are left out, and are asked nothing more. */
export type NoteCounts = ReadonlyMap<string, number>;

/** `notedIds` count even before the server does, since their notes may still be waiting on this device. */
export function useNoteCounts(filmId: string, notedIds: readonly string[]): NoteCounts {
  const counts = useResource<NoteCount[]>(`/films/${encodeURIComponent(filmId)}/note-counts`).value;
  return useMemo(() => {
    const known = new Map(notedIds.map((id) => [id, 0]));
    for (const { shotId, unresolved } of counts ?? []) known.set(shotId, unresolved);
    return known;
  }, [counts, notedIds]);
}

/** They move with their drawings, so a change to the shot fetches them again, as a change to a note does. */
export function useOpenNotes(shot: ShotClip): readonly ShownNote[] {
  const notes = useShotNotes(shot.id, `${shot.revision} ${useNoteChanges()}`);
  return useMemo(() => notes.filter(({ resolved }) => !resolved), [notes]);
}

/** A note that lies past its shot's cut shows on the last frame. */
export const frameOfNote = ({ frame }: ShownNote, shot: ShotClip) => Math.min(frame, shot.frameCount);
