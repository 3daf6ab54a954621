import { safeFileName } from '@pegbar/model';
import { posix } from 'node:path';
import { byNaturalOrder, foldName } from '../file-names/index.ts';
import type { Loss } from '../shot-document.ts';
import { celKey, celLosses, celsOf } from './cel-names.ts';
import type { Timesheet, Track } from './read-timesheet.ts';

export interface CelFiles {
  /** For each track: its cels' paths, by their names on the sheet. */
  readonly byTrack: readonly ReadonlyMap<string, string>[];
  readonly losses: readonly Loss[];
  /** The images that belong to no track. */
  readonly strays: readonly string[];
}

const stemOf = (path: string) => posix.parse(path).name;

/** Those in a folder named after the track (the `nth` such, for tracks of one name), or else named after it. */
function imagesOf({ name }: Track, nth: number, images: readonly string[]): string[] {
  const names = [foldName(name), foldName(safeFileName(name))];
  const folders = [...new Set(images.map((path) => posix.dirname(path)))].filter((folder) =>
    names.includes(foldName(posix.basename(folder))),
  );
  const folder = folders[nth] ?? folders[0];
  if (folder !== undefined) return images.filter((path) => posix.dirname(path) === folder);
  return images.filter((path) => celKey(stemOf(path), name) !== celKey(stemOf(path), ''));
}

/** Finds a sheet's cels among the paths of some images. */
export function celFiles({ tracks }: Timesheet, imagePaths: readonly string[]): CelFiles {
  const images = imagePaths.toSorted(byNaturalOrder);
  const found = tracks.map((track, i) => {
    const nth = tracks.slice(0, i).filter(({ name }) => foldName(name) === foldName(track.name)).length;
    const own = imagesOf(track, nth, images);
    // In its own folder, a cel may start with anything: "cut12_A_0003".
    const byKey = new Map([
      ...own.map((path) => [celKey(/(?<!\d)\d+[a-z]?$/i.exec(stemOf(path))?.[0] ?? '', ''), path] as const),
      ...own.map((path) => [celKey(stemOf(path), track.name), path] as const),
    ]);
    const paths = new Map<string, string>();
    for (const cel of celsOf(track)) {
      const path = byKey.get(celKey(cel, track.name));
      if (path !== undefined) paths.set(cel, path);
    }
    return { track, own, paths };
  });
  const used = new Set(found.flatMap(({ paths }) => [...paths.values()]));
  const losses = found.flatMap(({ track, own, paths }) =>
    celLosses(
      track,
      celsOf(track).filter((cel) => !paths.has(cel)),
      own.filter((path) => !used.has(path)).map((path) => posix.basename(path)),
    ),
  );
  const owned = new Set(found.flatMap(({ own }) => own));
  return {
    byTrack: found.map(({ paths }) => paths),
    losses,
    strays: images.filter((path) => !owned.has(path)),
  };
}
