export { DeviceCache, type CacheUse } from './device-cache.ts';
export { downloadModelSheets } from './model-sheets.ts';
export { OfflineShots, type OfflineState } from './offline-shots.ts';
export { fetchResource, isGone, storedResource } from './resources.ts';
export { runsInThisProcess } from './runs.ts';
export { SOUNDS, soundtrackKey } from './store-keys.ts';
export { fetchThumbnail, storedThumbnail } from './thumbnails.ts';
