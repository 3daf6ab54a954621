import { nextBitmapKey, NO_PICTURE, pictureOf, type Picture, type StepOf } from '@pegbar/model';
import type { Bitmap } from '@pegbar/paint';
import type { Raster, Rect } from '@pegbar/render';
import type { JournalEntry } from '@pegbar/sync';
import { journalEntryFor } from '../bitmaps/journal.ts';
import type { Editing } from './editing.ts';

type Layer = Picture & { readonly id: string };

export function newBitmapKey(
  { previews, random }: Pick<Editing, 'previews' | 'random'>,
  layer: Layer,
): string {
  return nextBitmapKey(previews.content.filmId, layer.id, layer, random());
}

/** Gathers the new bitmaps of one undo step. Pass `journal` to `History.commit`. */
export function pixelEdit(editing: Pick<Editing, 'images' | 'previews' | 'random'>) {
  const journal = new Map<string, JournalEntry>();

  /** Names a bitmap and takes over its image. Outside `changed`, if given, it equals the layer's picture. */
  function pictureFor(layer: Layer, bitmap: Bitmap<Raster> | undefined, changed?: Rect): Picture {
    if (!bitmap) return NO_PICTURE;
    const bitmapKey = newBitmapKey(editing, layer);
    journal.set(bitmapKey, journalEntryFor(bitmap, changed && { picture: layer, changed }));
    editing.images.add(bitmapKey, bitmap.image);
    return { bitmapKey, transform: bitmap.transform };
  }

  function repaint(
    drawingId: string,
    layer: Layer,
    bitmap: Bitmap<Raster> | undefined,
    changed?: Rect,
  ): StepOf<'setBitmap'> {
    const picture = pictureFor(layer, bitmap, changed);
    return { type: 'setBitmap', drawingId, layerId: layer.id, saw: pictureOf(layer), picture };
  }

  return { journal, pictureFor, repaint };
}
