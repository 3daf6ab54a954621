/// <reference lib="es2025.collection" />
import { MissingFileError, type BitmapFiles, type JournalEntry } from '@pegbar/sync';
import { inflateSync } from 'node:zlib';
import { makePng } from '../../apps/server/src/testing/png.ts';

// A bitmap here is one row of pixels, and stroke N is its pixel N. So a stroke's identity takes the road that
// real ink does: a journal entry, a PNG, an upload, a download, and the base of someone else's next entry.

export type Strokes = ReadonlySet<number>;

const MOST_STROKES = 160;

function pixelsOf(strokes: Strokes, from: number, count: number): Uint8Array {
  return Uint8Array.from({ length: 4 * count }, (_, i) => (strokes.has(from + (i >> 2)) ? 255 : 0));
}

function strokesInPixels(pixels: Uint8Array, from = 0): number[] {
  return Array.from({ length: pixels.length / 4 }, (_, i) => from + i).filter((x) => pixels[4 * (x - from)]);
}

/** Holds only the pixels that differ from the base, as the editor's entries do. */
export function journalEntry(strokes: Strokes, base?: { key: string; strokes: Strokes }): JournalEntry {
  const changed = [...strokes.symmetricDifference(base?.strokes ?? new Set<number>())];
  const x = changed.length > 0 ? Math.min(...changed) : 0;
  const width = Math.max(x, ...changed) - x + 1;
  return {
    width: MOST_STROKES,
    height: 1,
    ...(base && { base: { key: base.key, x: 0, y: 0 } }),
    patch: { x, y: 0, width, height: 1, data: pixelsOf(strokes, x, width) },
  };
}

export function pngOf(strokes: Strokes): Uint8Array {
  const rows = Buffer.concat([Buffer.of(0), pixelsOf(strokes, 0, MOST_STROKES)]);
  return new Uint8Array(makePng({ width: MOST_STROKES, height: 1, rows }));
}

export function strokesInPng(png: Uint8Array): Strokes {
  const packedRow = png.subarray(Buffer.from(png).indexOf('IDAT') + 4);
  return new Set(strokesInPixels(inflateSync(packedRow).subarray(1)));
}

/** Replays journal entries as `BitmapImages` does. */
export async function readStrokes(files: BitmapFiles, key: string): Promise<Strokes> {
  const file = await files.read(key);
  if ('png' in file) return strokesInPng(file.png);
  const { base, patch } = file.journal;
  const under = base
    ? await readStrokes(files, base.key).catch((error: unknown) => {
        if (error instanceof MissingFileError) return [];
        throw error;
      })
    : [];
  const { x, width, data } = patch!;
  return new Set([
    ...[...under].filter((each) => each < x || each >= x + width),
    ...strokesInPixels(data, x),
  ]);
}
