import { openShotNotes, type ShotNotes, type ShownNote } from '@pegbar/sync';
import { useEffect, useState } from 'react';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';

const NONE: readonly ShownNote[] = [];

/** A shot's notes outside the editor, this device's waiting ones among them. They are fetched again when `stamp` changes. */
export function useShotNotes(shotId: string, stamp?: unknown): readonly ShownNote[] {
  const session = useSession();
  const [shown, setShown] = useState<{ shotId: string; list: ShotNotes; notes: readonly ShownNote[] }>();
  useEffect(() => {
    let isCurrent = true;
    const opening = workspaceFor(session).then(({ platform, notes }) => {
      const list = openShotNotes(platform, notes, shotId);
      const show = () => isCurrent && setShown({ shotId, list, notes: list.state.getState().notes });
      list.state.subscribe(show);
      show();
      return list;
    });
    // Writing a note shows a store that fails.
    const closing = opening.catch(() => undefined);
    return () => {
      isCurrent = false;
      void closing.then((list) => list?.close());
    };
  }, [session, shotId]);
  const list = shown?.list;
  useEffect(() => void list?.refresh(), [list, stamp]);
  return shown?.shotId === shotId ? shown.notes : NONE;
}
