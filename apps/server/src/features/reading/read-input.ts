import { FormatError, type ShotDocument } from '@pegbar/formats';
import { openFiles, openFolder, openZip, quoted, type FileTree } from '@pegbar/formats/archive';
import type { Reading } from '@pegbar/formats/shot-folder';
import { stat } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { kindOfFile, stemOf } from './file-kinds.ts';
import { fitReading } from './fit-shot.ts';
import { PANEL_FRAMES, type ReadOptions } from './read-options.ts';
import { readAnyShotFolder } from './read-shot-folder.ts';
import { IMPORTABLE, readTree, storedFolders } from './read-tree.ts';

// Readers are loaded as they are needed, since libvips alone would delay the render of a shot folder.

/** A cut's cels lie in a folder for each track, which may itself lie in one named after the cut. */
const CEL_FOLDER_DEPTH = 2;

async function readDrawing(
  path: string,
  kind: 'psd' | 'ora',
  name: string,
  options: ReadOptions,
): Promise<Reading> {
  const { readLayered } = await import('./read-layered.ts');
  const { documents, losses } = await readLayered(path, kind, name, options);
  if (!options.panels) return { documents, losses };
  const [{ content, ...shot }] = documents as [ShotDocument];
  const sequences = content.sequences.map((sequence) => ({
    ...sequence,
    drawings: sequence.drawings.map((drawing) => ({ ...drawing, holdFrames: PANEL_FRAMES })),
  }));
  return { documents: [{ ...shot, content: { ...content, sequences } }], losses };
}

function readFiles(tree: FileTree, name: string | undefined, options: ReadOptions): Promise<Reading> {
  return readTree(tree, name, options, (path) => readFile(path, stemOf(path), options, { isAlone: false }));
}

async function readZip(path: string, name: string, options: ReadOptions, isAlone: boolean): Promise<Reading> {
  const tree = await openZip(path);
  if (tree.find('stack.xml') || /\.ora$/i.test(path)) return readDrawing(path, 'ora', name, options);
  const isPegbar = storedFolders(tree).length > 0;
  if (!isPegbar && /\.pegbar$/i.test(path))
    throw new FormatError(`${quoted(basename(path))} has no shot.json.`);
  // Archives within archives could unpack without end.
  if (!isPegbar && !isAlone) throw new FormatError(`Import the archive ${quoted(basename(path))} by itself.`);
  return readFiles(tree, name, options);
}

async function readFile(
  path: string,
  name: string,
  options: ReadOptions,
  { isAlone = true } = {},
): Promise<Reading> {
  const [kind, fileName] = [await kindOfFile(path), basename(path)];
  if (kind === 'psd') return readDrawing(path, 'psd', name, options);
  if (kind === 'zip') return readZip(path, name, options, isAlone);
  if (kind === 'json' && isAlone && /^(shot|film)\.json$/i.test(fileName)) {
    return readAnyShotFolder(
      await openFolder(dirname(path)),
      options.name ?? basename(dirname(path)),
      options,
    );
  }
  if (kind === 'timesheet' && isAlone) {
    const { readCut } = await import('./read-cut.ts');
    const beside = await openFolder(dirname(path), CEL_FOLDER_DEPTH);
    return readCut(beside, fileName, { name, liesBeside: true }, options);
  }
  if (kind === 'video' || kind === 'animation') {
    const { gifDelays, readMovie } = await import('./read-movie.ts');
    const delays = kind === 'animation' ? await gifDelays(path) : undefined;
    if (delays?.length !== 1) return readMovie(path, name, delays, options);
  } else if (kind !== 'image') {
    throw new FormatError(
      `${quoted(fileName)} is not something that Pegbar imports as a shot. ${IMPORTABLE}`,
    );
  }
  const { readImages, readPanels } = await import('./read-images.ts');
  const tree = openFiles([path]);
  return options.panels ? readPanels(tree, tree.paths, options) : readImages(tree, tree.paths, name, options);
}

async function readPaths(paths: readonly string[], options: ReadOptions): Promise<Reading> {
  let folders = 0;
  for (const path of paths) {
    const facts = await stat(path).catch((cause: unknown) => {
      throw new FormatError(`There is no file or folder ${quoted(basename(path))}.`, { cause });
    });
    if (facts.isDirectory()) folders++;
  }
  const [only, ...others] = paths;
  if (only === undefined) throw new FormatError('Choose something to import.');
  if (others.length > 0 && folders > 0) throw new FormatError('Import a folder by itself.');
  if (others.length > 0) return readFiles(openFiles(paths), options.name, options);
  if (folders > 0) return readFiles(await openFolder(only), options.name ?? basename(only), options);
  return readFile(only, options.name ?? stemOf(only), options);
}

/** Reads one file, several, or a folder as shots. It refuses with a `FormatError`, and changes only `scratch`. */
export async function readInput(paths: readonly string[], options: ReadOptions): Promise<Reading> {
  const reading = await readPaths(
    paths.map((path) => resolve(path)),
    options,
  );
  return options.fitTo ? fitReading(reading, options.fitTo) : reading;
}
