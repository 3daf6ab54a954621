import type { StrandedWork } from '@pegbar/sync';
import { useEffect, useState } from 'react';
import { useSession } from '@/features/sign-in/session';
import { workspaceFor } from './workspace';

export function useStrandedWork(): readonly StrandedWork[] {
  const session = useSession();
  const [stranded, setStranded] = useState<readonly StrandedWork[]>([]);
  useEffect(() => {
    const following = workspaceFor(session).then(({ shots }) => {
      setStranded(shots.stranded.getState());
      return shots.stranded.subscribe(setStranded);
    });
    // Opening a shot shows a store that fails.
    const stopping = following.catch(() => undefined);
    return () => void stopping.then((stop) => stop?.());
  }, [session]);
  return stranded;
}
