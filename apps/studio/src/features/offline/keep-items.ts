import type { MemberFilm, Shot } from '@pegbar/model';
import { UnreachableError, type OfflineShots } from '@pegbar/sync';
import { errorMessage } from '@/ui/error-message';
import { HardDrive, HardDriveDownload, X } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { showToast } from '@/ui/toast';
import { useDevice } from './keep-for-offline';

interface Keepable {
  readonly id: string;
  readonly filmId: string;
  readonly name: string;
  readonly isKept: boolean;
  readonly keep: (offline: OfflineShots) => Promise<void>;
}

const showFailure = (error: unknown) => showToast(errorMessage(error), { error: true });

async function download(offline: OfflineShots, { filmId, name, keep }: Keepable): Promise<void> {
  await keep(offline);
  await offline.update();
  const failure = offline.state.getState().failures[filmId];
  if (failure instanceof UnreachableError) showToast(`“${name}” will download when the server is in reach.`);
  else if (failure) showToast(`“${name}” did not download. ${errorMessage(failure)}`, { error: true });
}

function useKeepItems(keepable: Keepable): MenuItem[] {
  const offline = useDevice(({ workspace }) => workspace?.offline);
  const isDownloading = useDevice(({ kept }) => kept?.progress[keepable.id] !== undefined);
  if (!offline) return [];
  if (!keepable.isKept) {
    const onPress = () => void download(offline, keepable).catch(showFailure);
    return [{ label: 'Keep on this device', icon: HardDriveDownload, onPress }];
  }
  const onPress = () => void offline.stopKeeping(keepable.id).catch(showFailure);
  return [
    isDownloading
      ? { label: 'Cancel download', icon: X, onPress }
      : { label: 'Stop keeping', icon: HardDrive, onPress },
  ];
}

/** For a shot card's menu. There are none while the whole film is kept. */
export function useKeepShotItems(shot: Shot): MenuItem[] {
  const isKept = useDevice(({ kept }) => kept?.shots.has(shot.id) ?? false);
  const isFilmKept = useDevice(({ kept }) => kept?.films.has(shot.filmId) ?? false);
  const items = useKeepItems({ ...shot, isKept, keep: (offline) => offline.keepShot(shot) });
  return isFilmKept ? [] : items;
}

/** For a film card's menu. */
export function useKeepFilmItems({ id, title }: MemberFilm): MenuItem[] {
  const isKept = useDevice(({ kept }) => kept?.films.has(id) ?? false);
  return useKeepItems({ id, filmId: id, name: title, isKept, keep: (offline) => offline.keepFilm(id) });
}
