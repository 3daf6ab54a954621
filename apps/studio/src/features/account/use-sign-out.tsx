import { useState } from 'react';
import { workspaceFor } from '@/features/saving/workspace';
import type { Session } from '@/features/sign-in/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { signOut } from './leave';

export async function hasWaitingWork(session: Session): Promise<boolean> {
  const workspace = await workspaceFor(session).catch(() => undefined);
  return workspace !== undefined && (workspace.shots.hasWaitingWork || workspace.notes.hasWaitingWork);
}

export const WAITING_WORK =
  'Some of your work has not reached the server, and is only on this device. It is sent when you sign in here again.';

/** `signOut` asks first if work is waiting, through `dialog`, which the caller renders. */
export function useSignOut(session: Session) {
  const [isAsking, setAsking] = useState(false);
  const leave = () =>
    void signOut(session).catch((error: unknown) => showToast(errorMessage(error), { error: true }));
  return {
    signOut: () => void hasWaitingWork(session).then((isWaiting) => (isWaiting ? setAsking(true) : leave())),
    dialog: isAsking && (
      <ConfirmDialog
        danger
        title="Some work is not saved yet"
        message={WAITING_WORK}
        confirmLabel="Sign out"
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
