import { BitmapFiles } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';
import { shrinkToFit } from '../images/resize.ts';
import type { Platform } from '../platform.ts';

const THUMBNAIL = { width: 280, height: 200 };

/** The image is the caller's own: in the editor's cache, one large sheet would push out every drawing. */
export async function loadSheet({ graphics, store, api }: Platform, bitmapKey: string): Promise<SkImage> {
  const file = await new BitmapFiles(store, api).read(bitmapKey);
  if (!('png' in file)) throw new Error('That sheet has not been saved yet.');
  return graphics.decodeImage(file.png);
}

/** Gives a sheet's small picture as a data URI, or nothing if it cannot be had now. One is decoded at a time. */
export function sheetThumbnails(platform: Platform) {
  const made = new Map<string, string>();
  let last: Promise<unknown> = Promise.resolve();

  async function make(bitmapKey: string): Promise<void> {
    const image = await shrinkToFit(platform.graphics, await loadSheet(platform, bitmapKey), THUMBNAIL);
    made.set(bitmapKey, `data:image/png;base64,${image.encodeToBase64()}`);
    image.dispose();
  }

  return async (bitmapKey: string, isWanted = () => true): Promise<string | undefined> => {
    const isDue = () => isWanted() && !made.has(bitmapKey);
    if (isDue())
      await (last = last.then(() => (isDue() ? make(bitmapKey) : undefined)).catch(() => undefined));
    return made.get(bitmapKey);
  };
}
