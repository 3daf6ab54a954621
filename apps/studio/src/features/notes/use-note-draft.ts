import { openNoteDraft, type NoteDraft, type NoteSpot } from '@pegbar/editor/notes';
import { useEffect, useEffectEvent, useState } from 'react';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';

type Opening = { readonly draft: NoteDraft } | { readonly error: unknown } | undefined;

/** Open while the component is mounted, on the spot that it was mounted with. */
export function useNoteDraft(spot: NoteSpot, attempt: number): Opening {
  const session = useSession();
  const [opening, setOpening] = useState<Opening>();
  const open = useEffectEvent(async () => openNoteDraft(await workspaceFor(session), spot));
  useEffect(() => {
    const opened = open().then(
      (draft) => ({ draft }),
      (error: unknown) => ({ error }),
    );
    void opened.then(setOpening);
    return () => void opened.then((result) => 'draft' in result && result.draft.close());
  }, [attempt]);
  return opening;
}
