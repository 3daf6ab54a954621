import { FormatError } from '@pegbar/formats';
import { folderOf, quoted, subtree, type FileTree } from '@pegbar/formats/archive';
import { byNaturalOrder } from '@pegbar/formats/file-names';
import { FILM_FILE, SHOT_FILE, type Reading } from '@pegbar/formats/shot-folder';
import { LIMITS } from '@pegbar/model';
import { posix } from 'node:path';
import { kindByName, stemOf, type FileKind } from './file-kinds.ts';
import { leftOut } from './left-out.ts';
import type { ReadOptions } from './read-options.ts';
import { readAnyShotFolder } from './read-shot-folder.ts';

export const IMPORTABLE =
  'Choose a PSD, an OpenRaster, images, a GIF, a video, an XDTS timesheet, a shot folder or a .pegbar file.';

/** The outermost folders that are a shot or a film. */
export function storedFolders({ paths }: FileTree): string[] {
  const marks = paths.filter((path) => [SHOT_FILE, FILM_FILE].includes(posix.basename(path).toLowerCase()));
  const folders = new Set(marks.map(folderOf));
  const isNested = (folder: string): boolean =>
    folder !== '' &&
    [folderOf(folder.slice(0, -1))].some((parent) => folders.has(parent) || isNested(parent));
  return [...folders].filter((folder) => !isNested(folder)).sort(byNaturalOrder);
}

/** People zip a folder, and not its files. */
function unwrapped(tree: FileTree): FileTree {
  const first = tree.paths[0] ?? '';
  let folder = folderOf(first);
  while (!tree.paths.every((path) => path.startsWith(folder))) folder = folderOf(folder.slice(0, -1));
  return folder === '' ? tree : subtree(tree, folder);
}

function requireRoomForShots(count: number): void {
  if (count > LIMITS.shotsInFilm) throw new FormatError(`A film holds at most ${LIMITS.shotsInFilm} shots.`);
}

interface Part {
  /** Its file or folder. Loose images have none, and name themselves. */
  readonly path?: string;
  readonly read: () => Promise<Reading>;
}

/** Among several files, a layer's name or a refusal must say which one it is about. */
async function readNamed({ path, read }: Part): Promise<Reading> {
  if (!path) return read();
  const name = posix.basename(path);
  const reading = await read().catch((cause: unknown) => {
    if (!(cause instanceof FormatError) || cause.message.includes(quoted(name))) throw cause;
    throw new FormatError(`${quoted(name)}: ${cause.message}`, { cause });
  });
  const losses = reading.losses.map((loss) => ({
    ...loss,
    where: loss.where === name ? name : `${name}, ${loss.where}`,
  }));
  return { ...reading, losses };
}

async function inTurn(parts: readonly Part[], { signal }: ReadOptions): Promise<Reading> {
  if (parts.length === 1) return parts[0]!.read();
  requireRoomForShots(parts.length);
  const readings: Reading[] = [];
  for (const part of parts) {
    signal.throwIfAborted();
    readings.push(await readNamed(part));
    requireRoomForShots(readings.reduce((sum, { documents }) => sum + documents.length, 0));
  }
  const films = readings.flatMap(({ film }) => film ?? []);
  return {
    documents: readings.flatMap(({ documents }) => documents),
    losses: [
      ...readings.flatMap(({ losses }) => losses),
      ...films.map(({ title }) => ({
        where: title,
        message: 'Its palette and model sheets are kept only if it is imported by itself.',
      })),
    ],
  };
}

/** Numbered images with the one sound beside them, or panels. */
async function readPictures(
  tree: FileTree,
  { images, sound }: { images: readonly string[]; sound: string | undefined },
  name: string | undefined,
  options: ReadOptions,
): Promise<Reading> {
  const { readImages, readPanels } = await import('./read-images.ts');
  if (options.panels) {
    requireRoomForShots(images.length);
    return readPanels(tree, images, options);
  }
  const { documents, losses } = await readImages(tree, images, name, options);
  if (!sound) return { documents, losses };
  const { withSound } = await import('./read-sound.ts');
  return {
    documents: [await withSound(documents[0]!, await tree.onDisk(sound, options.scratch), options)],
    losses,
  };
}

/** Finds the shots among many files. `readAlone` is for a file that is a shot by itself. */
export async function readTree(
  whole: FileTree,
  name: string | undefined,
  options: ReadOptions,
  readAlone: (pathOnDisk: string) => Promise<Reading>,
): Promise<Reading> {
  const tree = unwrapped(whole);
  const stored = storedFolders(tree);
  const loose = stored.includes('')
    ? []
    : tree.paths.filter((path) => !stored.some((at) => path.startsWith(at)));
  const ofKinds = (paths: readonly string[], ...kinds: FileKind[]) =>
    paths.filter((path) => kinds.includes(kindByName(path)!)).sort(byNaturalOrder);
  const sheets = ofKinds(loose, 'timesheet');
  const rest = loose.filter((path) => !sheets.some((sheet) => path.startsWith(folderOf(sheet))));

  const pictures = ofKinds(rest, 'image');
  // One GIF among other things may be animated. Many are the frames of a sequence.
  const images = pictures.length === 1 && !options.panels && /\.gif$/i.test(pictures[0]!) ? [] : pictures;
  const alone = [
    ...ofKinds(rest, 'psd', 'zip', 'video', 'animation'),
    ...(images.length === 0 ? pictures : []),
  ];
  const sound = images.length > 0 && !options.panels ? ofKinds(rest, 'sound')[0] : undefined;

  async function readSheet(path: string): Promise<Reading> {
    const { readCut } = await import('./read-cut.ts');
    const liesBeside = sheets.some((other) => other !== path && folderOf(other) === folderOf(path));
    return readCut(
      subtree(tree, folderOf(path)),
      posix.basename(path),
      { name: stemOf(path), liesBeside },
      options,
    );
  }

  const parts: Part[] = [
    ...stored.map((path) => ({
      path,
      read: () => readAnyShotFolder(subtree(tree, path), posix.basename(path) || (name ?? ''), options),
    })),
    ...sheets.map((path) => ({ path, read: () => readSheet(path) })),
    ...(images.length > 0 ? [{ read: () => readPictures(tree, { images, sound }, name, options) }] : []),
    ...alone.map((path) => ({ path, read: async () => readAlone(await tree.onDisk(path, options.scratch)) })),
  ];
  if (parts.length === 0) throw new FormatError(`There is nothing to import in that. ${IMPORTABLE}`);
  const reading = await inTurn(parts, options);
  const used = new Set([...images, ...alone, sound]);
  return { ...reading, losses: [...reading.losses, ...leftOut(rest.filter((path) => !used.has(path)))] };
}
