import type { Shot } from '@pegbar/model';
import { useMemo, useRef, useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';

interface Move {
  readonly id: string;
  /** Null for the first place. A neighbour still means the same after other people's changes, unlike a position. */
  readonly afterShotId: string | null;
}

function withMove(shots: readonly Shot[], { id, afterShotId }: Move): readonly Shot[] {
  const moved = shots.find((shot) => shot.id === id);
  const others = shots.filter((shot) => shot !== moved);
  const place = others.findIndex((shot) => shot.id === afterShotId) + 1;
  if (!moved || (place === 0 && afterShotId !== null)) return shots;
  return [...others.slice(0, place), moved, ...others.slice(place)].map((shot, position) =>
    shot.position === position ? shot : { ...shot, position },
  );
}

/** The server's order, with the moves that are on their way to it. One that fails is taken back. */
export function useShotOrder(confirmed: readonly Shot[]) {
  const { api } = useSession();
  const [moves, setMoves] = useState<readonly Move[]>([]);
  const lastSent = useRef(Promise.resolve());

  async function send(move: Move): Promise<void> {
    try {
      await api.json('PATCH', `/shots/${move.id}`, { afterShotId: move.afterShotId });
      await refreshResources();
    } catch (error) {
      showToast(`The shot was not moved. ${errorMessage(error)}`, { error: true });
      void refreshResources();
    }
    setMoves((waiting) => waiting.filter((each) => each !== move));
  }

  return {
    shots: useMemo(() => moves.reduce(withMove, confirmed), [moves, confirmed]),
    moveAfter: (id: string, afterShotId: string | null): void => {
      const move = { id, afterShotId };
      setMoves((waiting) => [...waiting, move]);
      lastSent.current = lastSent.current.then(() => send(move));
    },
  };
}
