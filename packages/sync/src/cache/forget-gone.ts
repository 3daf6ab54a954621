import type { MemberFilm, Shot } from '@pegbar/model';
import { loadCopy } from '../confirmed-copy.ts';
import type { DeviceStore } from '../device-store.ts';
import { forgetShot } from '../forget-shot.ts';
import type { ServerApi } from '../server-api.ts';
import type { DeviceCache } from './device-cache.ts';
import { removeUnneeded } from './removal.ts';
import { fetchResource, storeResource } from './resources.ts';

/** Keys of all kinds say whose they are in one of these ways. */
const OWNER = /(?:^|[/:])(?:films?|shots?|thumbnail|soundtrack|onion|outbox-head)\/([0-9a-f-]{36})/;

interface SurveyParts {
  readonly store: DeviceStore;
  readonly api: ServerApi;
  readonly cache: DeviceCache;
  readonly newId: () => string;
}

/** Stores the lists that the app shows offline, and gives the ids of all the person's films and shots. */
async function fetchLists(parts: SurveyParts): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const film of await fetchResource<MemberFilm[]>(parts, '/films')) {
    storeResource(parts.store, `/films/${film.id}`, film);
    ids.add(film.id);
    for (const { id } of await fetchResource<Shot[]>(parts, `/films/${film.id}/shots`)) ids.add(id);
  }
  return ids;
}

/** Removes all that the device has of films and shots that were deleted, or that the person may no longer see. */
export async function forgetGone(parts: SurveyParts): Promise<void> {
  const { store, api, cache } = parts;
  // The keys come first: whatever they speak of existed before the lists were made.
  const keys = await store.keys('');
  const living = await fetchLists(parts);
  const gone = new Map<string, string[]>();
  for (const key of keys) {
    const id = OWNER.exec(key)?.[1];
    if (id !== undefined && !living.has(id)) (gone.get(id) ?? gone.set(id, []).get(id)!).push(key);
  }
  if (gone.size === 0) return;

  const { epoch } = await api.json<{ epoch: string }>('GET', '/epoch');
  const needs = await cache.readNeeds();
  const spared = new Set([...needs.forWork].map((name) => OWNER.exec(name)?.[1] ?? name));
  for (const id of gone.keys()) {
    const copy = await loadCopy(store, id);
    // After a backup was restored, the device's copy may be the only one.
    if (copy && (spared.has(id) || copy.epoch !== epoch || !(await forgetShot(parts, id))))
      spared.add(id).add(copy.shot.filmId);
  }
  const unneeded = [...gone].flatMap(([id, own]) => (spared.has(id) ? [] : own));
  await removeUnneeded(
    store,
    needs,
    unneeded.map((key) => [key]),
  );
  cache.noteRelease();
}
