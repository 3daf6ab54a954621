import { openVersionPlayer, type VersionPlayer } from '@pegbar/editor/versions';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';

/** Open while the component is mounted. Undefined for its first render. */
export function useVersionPlayer(): VersionPlayer | undefined {
  const [editor, session] = [useEditor(), useSession()];
  const [player, setPlayer] = useState<VersionPlayer>();
  // The editor came from this workspace, so it is open already.
  const workspace = useEffectEvent(() => workspaceFor(session));

  useEffect(() => {
    editor.playback.pause();
    const opened = workspace().then((open) => openVersionPlayer(editor, open));
    void opened.then(setPlayer);
    return () => void opened.then((each) => each.close());
  }, [editor]);
  return player;
}
