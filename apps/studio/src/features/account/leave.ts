import { ProblemError } from '@pegbar/sync';
import { workspaceClosed } from '@/features/saving/workspace';
import { savedAttempt } from '@/features/sign-in/saved-sign-in';
import { endSession, type Session } from '@/features/sign-in/session';
import { showToast } from '@/ui/toast';

/** It takes effect here at once, with or without a network. */
export async function signOut({ api }: Session): Promise<void> {
  await endSession();
  // Closing gives up locks, which takes the token.
  await workspaceClosed();
  await api.json('POST', '/auth/sign-out').catch((error: unknown) => {
    if (error instanceof ProblemError && error.problem.status === 401) return;
    showToast('You are signed out on this device. The server could not be told.');
  });
}

/** Nothing happens unless the server confirms it, since other devices are the point. */
export async function signOutEverywhere({ api }: Session): Promise<void> {
  await api.json('POST', '/auth/sign-out-everywhere');
  await endSession();
  showToast('You are signed out on every device.');
}

export async function deleteAccount({ api, store, address }: Session): Promise<void> {
  await api.json('DELETE', '/me');
  await savedAttempt.write({ address, email: '' });
  await endSession();
  await workspaceClosed();
  await store.write({ remove: await store.keys('') });
  showToast('Your account is deleted.');
}
