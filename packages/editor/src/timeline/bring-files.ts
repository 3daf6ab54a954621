import type { NewDrawing } from '@pegbar/model';
import type { JournalEntry, ServerApi } from '@pegbar/sync';
import { journalEntryFor } from '../bitmaps/journal.ts';
import type { Editing } from '../editing/editing.ts';
import { newBitmapKey } from '../editing/pixel-edit.ts';

/** The journal holds raw pixels, all in memory at once. Files beyond this much go straight to the server. */
const JOURNAL_BUDGET_BYTES = 64 * 1024 * 1024;

interface Watcher {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** Copies the files of another film's drawings under this film's keys. Undefined if it was cancelled. */
export async function bringFiles(
  editing: Editing,
  api: ServerApi,
  drawings: readonly NewDrawing[],
  { signal, onProgress }: Watcher,
) {
  const { images, graphics } = editing;
  const layerByKey = new Map(
    drawings.flatMap(({ layers }) =>
      layers.flatMap((layer) => (layer.bitmapKey === null ? [] : [[layer.bitmapKey, layer] as const])),
    ),
  );
  const newKeys = new Map<string | null, string>();
  const journal = new Map<string, JournalEntry>();
  let journalBytes = 0;

  for (const [key, layer] of layerByKey) {
    onProgress(newKeys.size / layerByKey.size);
    const newKey = newBitmapKey(editing, layer);
    const png = await images.encodePng(key);
    if (journalBytes < JOURNAL_BUDGET_BYTES) {
      const image = await graphics.decodeImage(png);
      journalBytes += image.width() * image.height() * 4;
      journal.set(newKey, journalEntryFor({ image, transform: layer.transform }));
      images.add(newKey, image);
    } else await api.uploadPng(newKey, png);
    if (signal.aborted) return undefined;
    newKeys.set(key, newKey);
  }

  const renamed = drawings.map((drawing) => ({
    ...drawing,
    layers: drawing.layers.map((layer) => ({ ...layer, bitmapKey: newKeys.get(layer.bitmapKey) ?? null })),
  }));
  return { drawings: renamed, journal };
}
