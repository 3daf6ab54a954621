import { openWorkspace, type Workspace } from '@pegbar/editor';
import { systemClock, type ServerApi } from '@pegbar/sync';
import { realtimeFor } from '@/features/live/realtime';
import { releaseLocksInParting } from '@/features/locks/release-locks';
import { keepForOffline } from '@/features/offline/keep-for-offline';
import { useSignInState, type Session } from '@/features/sign-in/session';
import { audio } from '@/platform/audio/audio';
import { prepareDisplay } from '@/platform/display/prepare-display';
import { graphics } from '@/platform/graphics/graphics';
import { warnBeforeLeaving } from '@/platform/leave-warning';
import { newId } from '@/platform/new-id';
import { onPageClose } from '@/platform/page-close';
import { onReconnect } from '@/platform/reconnect';
import { showToast } from '@/ui/toast';

/** Sends the session's waiting work: now, and whenever the network or the app comes back. */
async function start({ user, api, store }: Session) {
  const workspace = await openWorkspace({
    graphics,
    audio,
    userId: user.id,
    store,
    api,
    realtime: realtimeFor(api),
    clock: systemClock,
    requestFrame: (run) => requestAnimationFrame(run),
    newId,
    random: Math.random,
    notify: showToast,
  });
  function resume(): void {
    workspace.shots.resume().catch(console.error);
    void workspace.notes.send({ evenRefused: true });
  }
  resume();
  prepareDisplay();
  const stops = [
    onReconnect(resume),
    keepForOffline(workspace),
    warnBeforeLeaving(() => workspace.shots.hasWaitingWork || workspace.notes.hasWaitingWork),
    onPageClose(() => releaseLocksInParting(api, workspace.shots)),
  ];
  return {
    workspace,
    stop() {
      for (const stop of stops) stop();
      return workspace.close();
    },
  };
}

let current: { readonly api: ServerApi; readonly started: ReturnType<typeof start> } | undefined;

let lastStop: Promise<void> = Promise.resolve();

function stopCurrent(): void {
  if (current) lastStop = current.started.then((started) => started.stop()).catch(console.error);
  current = undefined;
}

/** Resolves once the workspace of the last sign-in has let go of the device's store. */
export function workspaceClosed(): Promise<void> {
  return lastStop;
}

/** One for each sign-in. It outlives the editor's screen, so that saving goes on behind the other screens. */
export async function workspaceFor(session: Session): Promise<Workspace> {
  if (current?.api !== session.api) {
    stopCurrent();
    current = { api: session.api, started: start(session) };
  }
  const opening = current;
  try {
    return (await opening.started).workspace;
  } catch (error) {
    // The device's storage did not open. The next call tries again.
    if (current === opening) current = undefined;
    throw error;
  }
}

function follow(session: Session | undefined): void {
  // Opening a shot shows the same failure to the user.
  if (session) workspaceFor(session).catch(console.error);
  else stopCurrent();
}

/** Runs for as long as the app does. */
export function keepSavingWhileSignedIn(): () => void {
  follow(useSignInState.getState().session);
  const unsubscribe = useSignInState.subscribe(({ session }) => follow(session));
  return () => {
    unsubscribe();
    stopCurrent();
  };
}
