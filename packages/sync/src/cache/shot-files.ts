import { layersIn, type Note, type ShotContent, type ShotSoundtrack } from '@pegbar/model';
import { loadCopy } from '../confirmed-copy.ts';
import { parseStored, type DeviceStore } from '../device-store.ts';
import { storedResource } from './resources.ts';
import { notesPath, PNGS, SOUNDS, soundtrackKey } from './store-keys.ts';

export type SoundFilesOf = (
  content: ShotContent,
  film: ShotSoundtrack | undefined,
  fps: number,
) => { readonly peaks: readonly string[]; readonly pieces: readonly string[] };

export async function storedSoundtrack(
  store: DeviceStore,
  shotId: string,
): Promise<ShotSoundtrack | undefined> {
  const stored = await store.get(soundtrackKey(shotId));
  return stored === undefined ? undefined : parseStored<ShotSoundtrack>(stored);
}

/** The store keys of the files that the device's copy of a shot shows and plays. Undefined if it has no copy. */
export async function filesOfShot(store: DeviceStore, shotId: string, soundFilesOf: SoundFilesOf) {
  const copy = await loadCopy(store, shotId);
  if (!copy) return undefined;
  const { peaks, pieces } = soundFilesOf(copy.content, await storedSoundtrack(store, shotId), copy.shot.fps);
  const bitmaps = layersIn(copy.content.sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []);
  const notes = (await storedResource<Note[]>(store, notesPath(shotId))) ?? [];
  const drawOvers = notes.flatMap(({ drawOver, resolved }) => (drawOver && !resolved ? drawOver.key : []));
  const keys = [
    ...[...bitmaps, ...drawOvers].map((key) => PNGS + key),
    ...[...peaks, ...pieces].map((key) => SOUNDS + key),
  ];
  return { revision: copy.shot.revision, keys: [...new Set(keys)] };
}

/** The store keys of the bitmaps and sound that the device has of a film. */
export async function storedFilesOfFilm(store: DeviceStore, filmId: string): Promise<Set<string>> {
  const lists = await Promise.all([PNGS, SOUNDS].map((prefix) => store.keys(`${prefix}films/${filmId}/`)));
  return new Set(lists.flat());
}
