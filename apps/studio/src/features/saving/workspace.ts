import { openWorkspace, type Workspace } from '@pegbar/editor';
import { systemClock } from '@pegbar/sync';
import { useSignInState, type Session } from '@/features/sign-in/session';
import { audio } from '@/platform/audio/audio';
import { graphics } from '@/platform/graphics/graphics';
import { warnBeforeLeaving } from '@/platform/leave-warning';
import { newId } from '@/platform/new-id';
import { onReconnect } from '@/platform/reconnect';
import { showToast } from '@/ui/toast';

let current: { readonly token: string; readonly opening: Promise<Workspace> } | undefined;

/** One for each sign-in. It outlives the editor's screen, so that saving goes on behind the other screens. */
export function workspaceFor({ token, api, store }: Session): Promise<Workspace> {
  if (current?.token === token) return current.opening;
  const opening = openWorkspace({
    graphics,
    audio,
    store,
    api,
    clock: systemClock,
    requestFrame: (run) => requestAnimationFrame(run),
    newId,
    random: Math.random,
    notify: showToast,
  });
  current = { token, opening };
  // If the device's storage failed to open, the next call tries again.
  opening.catch(() => (current = undefined));
  return opening;
}

/** Sends the session's waiting work: now, and whenever the network or the app comes back. */
function keepSaving(session: Session): () => void {
  const started = workspaceFor(session).then((workspace) => {
    const resume = () => void workspace.shots.resume().catch(console.error);
    resume();
    const stops = [onReconnect(resume), warnBeforeLeaving(() => workspace.shots.hasWaitingWork)];
    return () => {
      for (const stop of stops) stop();
      return workspace.close();
    };
  });
  // Opening a shot shows the same failure to the user.
  started.catch(console.error);
  return () => void started.then((stop) => stop()).catch(console.error);
}

/** Runs for as long as the app does. */
export function keepSavingWhileSignedIn(): () => void {
  let token: string | undefined;
  let stop: (() => void) | undefined;
  function follow(session: Session | undefined): void {
    if (session?.token === token) return;
    stop?.();
    if (stop) current = undefined;
    token = session?.token;
    stop = session && keepSaving(session);
  }
  follow(useSignInState.getState().session);
  const unsubscribe = useSignInState.subscribe(({ session }) => follow(session));
  return () => {
    unsubscribe();
    follow(undefined);
  };
}
