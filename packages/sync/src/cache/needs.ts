import { modelSheetsPath } from '@pegbar/model';
import { parseStored, type DeviceStore } from '../device-store.ts';
import { readHolds } from './holds.ts';
import {
  COPIES,
  HOLDS,
  idIn,
  JOURNAL,
  KEPT_FILMS,
  KEPT_SHOTS,
  namesIn,
  notesPath,
  resourceKey,
  soundtrackKey,
  UNSENT,
  WORK_PREFIXES,
} from './store-keys.ts';

/** Each write that may make a file needed gives this key a new value. A removal is made only if it has not changed. */
export const NEEDS_VERSION = 'needs-version';
export const NEEDING_PREFIXES = [...WORK_PREFIXES, JOURNAL, UNSENT, HOLDS, COPIES, KEPT_SHOTS, KEPT_FILMS];

/** What may not be removed. Both sets hold shots' ids and files' names. */
export interface Needs {
  readonly version: string | undefined;
  /** For work that is unsent or open, in any tab. */
  readonly forWork: ReadonlySet<string>;
  /** For that work, or because it is kept. */
  readonly all: ReadonlySet<string>;
  readonly abandonedHolds: readonly string[];
}

/** The ids of kept shots, and of each kept film's shots. */
export async function readKept(store: DeviceStore) {
  const [shots, films] = await Promise.all([store.entries(KEPT_SHOTS), store.entries(KEPT_FILMS)]);
  return {
    /** Each with its film's id. */
    shots: new Map(shots.map(([key, filmId]) => [key.slice(KEPT_SHOTS.length), filmId as string])),
    films: new Map(films.map(([key, ids]) => [key.slice(KEPT_FILMS.length), parseStored<string[]>(ids)])),
  };
}

async function addFilesOf(store: DeviceStore, shotId: string, names: Set<string>): Promise<void> {
  const parts = [
    ...(await store.entries(`${COPIES}${shotId}/`)),
    ...(await store.entries(soundtrackKey(shotId))),
    ...(await store.entries(resourceKey(notesPath(shotId)))),
  ];
  for (const [, json] of parts) for (const name of namesIn(json as string)) names.add(name);
}

const isShotId = (name: string) => !name.includes('/');

export async function readNeeds(
  store: DeviceStore,
  heldHere: () => readonly string[],
  nowMs: number,
): Promise<Needs> {
  const version = (await store.get(NEEDS_VERSION)) as string | undefined;
  const holds = await readHolds(store, nowMs);
  const forWork = new Set([...holds.names, ...heldHere()]);
  for (const prefix of WORK_PREFIXES) {
    for (const [key, json] of await store.entries(prefix)) {
      forWork.add(idIn(key));
      for (const name of namesIn(String(json))) forWork.add(name);
    }
  }
  // Work is saved as a new shot, or as files, along with the rest of its shot, which the server may have lost.
  for (const shotId of [...forWork].filter(isShotId)) await addFilesOf(store, shotId, forWork);
  const journal = new Map(await store.entries(JOURNAL));
  // The loop reaches what it adds, and so follows each entry's chain of bases.
  for (const name of forWork) {
    for (const base of namesIn(String(journal.get(JOURNAL + name) ?? ''))) forWork.add(base);
  }

  const all = new Set(forWork);
  const { shots, films } = await readKept(store);
  for (const shotId of [...shots.keys(), ...[...films.values()].flat()]) {
    if (!all.has(shotId)) await addFilesOf(store, shotId, all.add(shotId));
  }
  for (const filmId of new Set([...films.keys(), ...shots.values()])) {
    const sheets = await store.get(resourceKey(modelSheetsPath(filmId)));
    for (const name of namesIn(String(sheets ?? ''))) all.add(name);
  }
  return { version, forWork, all, abandonedHolds: holds.abandoned };
}
