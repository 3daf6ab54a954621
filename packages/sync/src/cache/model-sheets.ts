import type { ModelSheet } from '@pegbar/model';
import { BitmapFiles, MissingFileError } from '../bitmap-files.ts';
import type { DeviceStore } from '../device-store.ts';
import type { ServerApi } from '../server-api.ts';
import { PNGS } from './store-keys.ts';

/** Fetches the pictures that the device lacks, so that each sheet shows offline. */
export async function downloadModelSheets(
  { store, api }: { readonly store: DeviceStore; readonly api: ServerApi },
  sheets: readonly ModelSheet[],
): Promise<void> {
  const files = new BitmapFiles(store, api);
  for (const { bitmapKey } of sheets) {
    if ((await store.keys(PNGS + bitmapKey)).length > 0) continue;
    await files.read(bitmapKey).catch((error: unknown) => {
      // A file that the server has lost must not keep the rest from the device.
      if (!(error instanceof MissingFileError)) throw error;
    });
  }
}
