import { sortable, type DeviceStore } from '../device-store.ts';
import type { ServerApi } from '../server-api.ts';
import { THUMBNAILS } from './store-keys.ts';

const WIDTH_PX = 480;

const prefixOf = (shotId: string) => `${THUMBNAILS}${shotId}/`;

/** The picture that this device has of a shot, which may be of an earlier revision. */
export async function storedThumbnail(store: DeviceStore, shotId: string): Promise<Uint8Array | undefined> {
  const [key] = await store.keys(prefixOf(shotId));
  return key === undefined ? undefined : ((await store.get(key)) as Uint8Array | undefined);
}

/** A shot's first frame, from the device or else from the server. A fade-in would leave it blank. */
export async function fetchThumbnail(
  { store, api }: { readonly store: DeviceStore; readonly api: ServerApi },
  shotId: string,
  revision: number,
): Promise<Uint8Array> {
  const key = prefixOf(shotId) + sortable(revision);
  const stored = (await store.get(key).catch(() => undefined)) as Uint8Array | undefined;
  if (stored) return stored;
  const png = await api.download(`/shots/${shotId}/frames/1.png?width=${WIDTH_PX}&guides&unfaded`);
  // Only a cache: a full device can still show the picture.
  await store
    .keys(prefixOf(shotId))
    .then((earlier) => store.write({ remove: earlier, put: [[key, png]] }))
    .catch(() => false);
  return png;
}
