import { openEditor, type Editor } from '@pegbar/editor';
import { useEffect, useEffectEvent, useState } from 'react';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';
import { warnBeforeLeaving } from '@/platform/leave-warning';

type Opening = { readonly editor: Editor } | { readonly error: unknown } | undefined;

/** Keeps a shot open while the component is mounted. Undefined while it opens. */
export function useOpenEditor(shotId: string, watch: boolean): Opening {
  const session = useSession();
  const [opening, setOpening] = useState<Opening>();
  const open = useEffectEvent(async (id: string) => openEditor(await workspaceFor(session), id, { watch }));

  useEffect(() => {
    let mounted = true;
    const opened = open(shotId).then(
      (editor) => ({ editor }),
      (error: unknown) => ({ error }),
    );
    void opened.then((result) => mounted && setOpening(result));
    return () => {
      mounted = false;
      void opened.then((result) => 'editor' in result && result.editor.close());
    };
  }, [shotId]);

  // The workspace warns of the outbox, which an edit that waits for its layer's pixels has not reached.
  const queue = opening && 'editor' in opening ? opening.editor.queue : undefined;
  useEffect(() => queue && warnBeforeLeaving(() => queue.state.getState().waiting > 0), [queue]);

  return opening;
}
