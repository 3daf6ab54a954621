import type { Workspace } from '@pegbar/editor';
import type { OfflineState, WaitingShot } from '@pegbar/sync';
import { create } from 'zustand';
import { queryClient, RESOURCE_KEY } from '@/features/server-data/query-client';
import { prepareOfflineLaunch } from '@/platform/offline-launch';
import { onReconnect } from '@/platform/reconnect';
import { showToast } from '@/ui/toast';

interface DeviceState {
  readonly workspace?: Workspace;
  readonly kept?: OfflineState;
  readonly waiting?: readonly WaitingShot[];
}

/** Empty until the signed-in person's storage has opened. */
export const useDevice = create<DeviceState>(() => ({}));

/** A list of shots that has just arrived may show that a kept one has changed. */
function onShotsListed(listener: (filmId: string) => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const [kind, path] = event.query.queryKey as string[];
    const filmId = kind === RESOURCE_KEY && /^\/films\/([^/]+)\/shots$/.exec(path ?? '')?.[1];
    if (filmId) listener(filmId);
  });
}

/** The app never reloads by itself: someone may be in the middle of a stroke. */
function offerNewerBuild(reload: () => void): void {
  showToast('A new version of Pegbar is ready.', { action: { label: 'Restart', onPress: reload } });
}

/** Keeps the app ready to launch offline, the cache within its limit and kept shots up to date, until the returned function is called. */
export function keepForOffline(workspace: Workspace): () => void {
  const { cache, offline, shots } = workspace;
  const show = () =>
    useDevice.setState(
      { workspace, kept: offline.state.getState(), waiting: shots.waiting.getState() },
      true,
    );
  const stops = [
    prepareOfflineLaunch(offerNewerBuild),
    offline.state.subscribe(show),
    shots.waiting.subscribe(show),
    onReconnect(() => void offline.update()),
    onShotsListed((filmId) => {
      const kept = offline.state.getState();
      if (kept.films.has(filmId) || [...kept.shots.values()].includes(filmId)) void offline.update();
    }),
  ];
  show();
  cache.startTidying();
  offline.start();
  return () => {
    for (const stop of stops) stop();
    if (useDevice.getState().workspace === workspace) useDevice.setState({}, true);
  };
}
