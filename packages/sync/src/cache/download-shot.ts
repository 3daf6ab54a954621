import type { Shot, ShotSoundtrack } from '@pegbar/model';
import type { DeviceStore, StorePut } from '../device-store.ts';
import type { OpenShots } from '../open-shots.ts';
import type { ServerApi } from '../server-api.ts';
import { isGone } from './resources.ts';
import { filesOfShot, storedSoundtrack, type SoundFilesOf } from './shot-files.ts';
import { notesPath, resourceKey, soundtrackKey } from './store-keys.ts';
import { fetchThumbnail } from './thumbnails.ts';

/** A browser opens six connections to a server. The rest are left to saving, and to what is on screen. */
const DOWNLOADS_AT_ONCE = 3;

export interface DownloadParts {
  readonly store: DeviceStore;
  readonly api: ServerApi;
  readonly shots: Pick<OpenShots, 'visit'>;
  readonly soundFilesOf: SoundFilesOf;
}

interface Download {
  /** As its film's list has it. */
  readonly shot: Shot;
  /** The key of the film's soundtrack. */
  readonly soundtrack: string | undefined;
  /** The film's files on the device. New ones are added. */
  readonly stored: Set<string>;
  readonly isWanted: () => boolean;
  readonly onProgress: (fraction: number) => void;
}

async function keep(store: DeviceStore, put: StorePut): Promise<void> {
  await store.write({ put: [put] }).catch((cause: unknown) => {
    throw new Error('This device has no room for it. Free some space, or keep fewer shots.', { cause });
  });
}

/** Fetches whatever the device lacks of a shot. False if it stopped being wanted first. */
export async function downloadShot(parts: DownloadParts, download: Download): Promise<boolean> {
  const { store, api, shots, soundFilesOf } = parts;
  const { shot, stored, isWanted, onProgress } = download;
  if ((await storedSoundtrack(store, shot.id))?.soundtrack?.sound.key !== download.soundtrack) {
    const answer = await api.json<ShotSoundtrack>('GET', `/shots/${shot.id}/soundtrack`);
    await keep(store, [soundtrackKey(shot.id), JSON.stringify(answer)]);
  }
  const notes = await api.json('GET', notesPath(shot.id));
  await keep(store, [resourceKey(notesPath(shot.id)), JSON.stringify(notes)]);
  let files = await filesOfShot(store, shot.id, soundFilesOf);
  if (!files || files.revision < shot.revision) {
    onProgress(0);
    await shots.visit(shot.id, async (replica) => {
      if (replica.state.getState().shot.revision < shot.revision) await replica.refresh();
    });
    files = await filesOfShot(store, shot.id, soundFilesOf);
  }
  if (!files) return false;

  const lacking = files.keys.filter((key) => !stored.has(key));
  let [started, done] = [0, 0];
  async function downloadInTurn(): Promise<void> {
    while (started < lacking.length && isWanted()) {
      const key = lacking[started++]!;
      try {
        await keep(store, [key, await api.download(`/media/${key.slice(key.indexOf('/') + 1)}`)]);
        stored.add(key);
      } catch (error) {
        // A file that the server has lost must not keep the rest from the device.
        if (!isGone(error)) {
          started = lacking.length;
          throw error;
        }
      }
      onProgress(++done / lacking.length);
    }
  }
  const results = await Promise.allSettled(Array.from({ length: DOWNLOADS_AT_ONCE }, downloadInTurn));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  if (!isWanted()) return false;
  await fetchThumbnail(parts, shot.id, shot.revision);
  return true;
}
