import { ReelPlayer, type Programme } from '@pegbar/editor/reel';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';

interface Start {
  readonly fps: number;
  readonly frame: number;
  readonly isPlaying?: boolean;
  readonly isLooping?: boolean;
}

/** Open while the component is mounted, and paused whenever it is out of sight. Undefined for its first render. */
export function useReelPlayer(programme: Programme, start: Start): ReelPlayer | undefined {
  const session = useSession();
  const isFocused = useIsFocused();
  const [player, setPlayer] = useState<ReelPlayer>();
  const open = useEffectEvent(async () => {
    const opened = new ReelPlayer((await workspaceFor(session)).platform, programme, start);
    if (start.isLooping) opened.setLooping(true);
    if (start.isPlaying) opened.play();
    return opened;
  });

  useEffect(() => {
    const opening = open();
    void opening.then(setPlayer);
    return () => void opening.then((each) => each.close());
  }, []);
  useEffect(() => player?.setProgramme(programme), [player, programme]);
  useEffect(() => {
    if (!isFocused) player?.pause();
    const watching = AppState.addEventListener('change', (state) => state !== 'active' && player?.pause());
    return () => watching.remove();
  }, [player, isFocused]);
  return player;
}
