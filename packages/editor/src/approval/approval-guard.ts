import type { ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { EditQueue } from '../editing/edit-queue.ts';
import type { History } from '../editing/history.ts';

interface ApprovalParts {
  readonly replica: ShotReplica;
  readonly history: History;
  readonly queue: EditQueue;
}

/**
 * Asks before an approved shot changes. The edit lands on this device, so no stroke is lost, but it leaves only after
 * the answer. The server then takes the shot back to In progress, unless the edit was undone.
 */
export function guardApproval({ replica, history, queue }: ApprovalParts) {
  const state = createStore(() => ({ isAsking: false }));
  let held: { readonly letGo: () => void; readonly reversals: (() => void)[] } | undefined;
  /** Holds from "keep" until the server has reopened the shot, which offline may be long. */
  let isAllowed = false;
  let isTakingBack = false;

  function end(): void {
    held?.letGo();
    held = undefined;
    state.setState({ isAsking: false });
  }

  const stopHearing = history.onStep((reverse) => {
    if (isAllowed || isTakingBack || replica.state.getState().shot.status !== 'approved') return;
    held ??= { letGo: replica.holdUploads(), reversals: [] };
    held.reversals.unshift(reverse);
    state.setState({ isAsking: true });
  });

  const stopFollowing = replica.state.subscribe(({ shot }, before) => {
    if (shot.status === 'approved' || before.shot.status !== 'approved') return;
    isAllowed = false;
    end();
  });

  return {
    state,
    keep: (): void => {
      isAllowed = true;
      end();
    },
    /** Redo brings the edit back, and asks again. */
    takeBack: (): void => {
      state.setState({ isAsking: false });
      queue.add(() => {
        isTakingBack = true;
        for (const reverse of held?.reversals.splice(0) ?? []) reverse();
        queue.add(() => {
          isTakingBack = false;
          end();
        });
      });
    },
    /** Leaving without an answer keeps the work. */
    dispose(): void {
      stopHearing();
      stopFollowing();
      end();
    },
  };
}
