import type { Picture } from '@pegbar/model';
import type { Bitmap } from '@pegbar/paint';
import {
  ClipOp,
  drawToImage,
  imageFromPixels,
  intersectionOf,
  isWholePixelShift,
  pixelsOfRaster,
  rectOfSize,
  type Graphics,
  type Raster,
  type Rect,
} from '@pegbar/render';
import type { JournalEntry } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';

/** Describes a new bitmap by how it differs from the picture before it. `changed` is in canvas pixels. */
export function journalEntryFor(
  { image, transform }: Bitmap<Raster>,
  before?: { picture: Picture; changed: Rect },
): JournalEntry {
  const size = { width: image.width(), height: image.height() };
  const whole = rectOfSize(size);
  const key = before?.picture.bitmapKey;
  if (!key || !isWholePixelShift(before.picture.transform) || !isWholePixelShift(transform)) {
    return { ...size, patch: { ...whole, ...pixelsOfRaster(image, whole) } };
  }
  const [left, top] = [transform[4], transform[5]];
  const { changed, picture } = before;
  const area = intersectionOf(whole, { ...changed, x: changed.x - left, y: changed.y - top });
  return {
    ...size,
    base: { key, x: picture.transform[4] - left, y: picture.transform[5] - top },
    patch: area && { ...area, ...pixelsOfRaster(image, area) },
  };
}

export function replayJournalEntry(
  graphics: Graphics,
  entry: JournalEntry,
  base: SkImage | undefined,
): SkImage {
  return drawToImage(graphics, rectOfSize(entry), (canvas) => {
    if (base && entry.base) canvas.drawImage(base, entry.base.x, entry.base.y);
    if (!entry.patch) return;
    const { x, y, width, height } = entry.patch;
    const patch = imageFromPixels(graphics.skia, entry.patch);
    canvas.clipRect({ x, y, width, height }, ClipOp.Intersect, false);
    canvas.clear(Float32Array.of(0, 0, 0, 0));
    canvas.drawImage(patch, x, y);
    patch.dispose();
  });
}
