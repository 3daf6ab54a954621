import { nameFromText } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { quoted, type FileTree } from '../archive/index.ts';
import { decodeText, jsonAllowance, parseJson, parseWith } from '../json-text/index.ts';
import { FormatError, type Loss, type ShotDocument } from '../shot-document.ts';
import { namedFiles, type ConvertImage } from './named-files.ts';
import {
  FILM_FILE,
  FORMAT_VERSION,
  SHOT_FILE,
  storedFilmSchema,
  storedShotSchema,
  versionSchema,
  type FilmFacts,
} from './schema.ts';
import { contentOf } from './stored-content.ts';

const MOST_JSON_BYTES = 64 * 2 ** 20;

/** What an import found. `film` is there if it was a whole film. */
export interface Reading {
  readonly documents: readonly ShotDocument[];
  readonly losses: readonly Loss[];
  readonly film?: FilmFacts | undefined;
}

function storedReader(tree: FileTree) {
  const allowance = jsonAllowance();
  return async <Schema extends z.ZodType>(path: string, schema: Schema) => {
    const json = parseJson(decodeText(await tree.read(path, MOST_JSON_BYTES)), quoted(path), allowance);
    const { version } = parseWith(versionSchema, json, quoted(path));
    if (typeof version === 'number' && version > FORMAT_VERSION) {
      throw new FormatError('That file comes from a newer Pegbar. Update this one to open it.');
    }
    return { stored: parseWith(schema, json, quoted(path)), isOurs: version !== undefined };
  };
}

/**
 * Reads a shot or a film from the top of a tree, and none of its pictures or sounds yet. `name` is for one that
 * has none. `convert` sees each picture of a shot that Pegbar did not write.
 */
export async function readShotFolder(tree: FileTree, name: string, convert?: ConvertImage): Promise<Reading> {
  const [files, readStored] = [namedFiles(tree), storedReader(tree)];
  const film = tree.find(FILM_FILE) ? (await readStored(FILM_FILE, storedFilmSchema)).stored : undefined;
  const paths = film?.shots ?? [SHOT_FILE];
  if (paths.length === 0) throw new FormatError('That film has no shots.');
  // Else a small file could stand for any amount of work.
  if (new Set(paths.map((path) => tree.find(path) ?? path)).size < paths.length) {
    throw new FormatError(`${quoted(FILM_FILE)} lists a shot twice.`);
  }

  const documents: ShotDocument[] = [];
  for (const path of paths) {
    const { stored, isOurs } = await readStored(path, storedShotSchema);
    const soundtrack = film?.soundtrack ?? stored.soundtrack;
    const ownConvert = isOurs ? undefined : convert;
    const notes = stored.notes.map(({ drawOver, ...note }) => ({
      ...note,
      drawOver: drawOver && {
        key: files.bitmapKey(drawOver.file, randomUUID(), ownConvert),
        transform: drawOver.transform,
      },
    }));
    documents.push({
      name: nameFromText(stored.name ?? '') ?? nameFromText(name) ?? 'Shot',
      width: stored.width,
      height: stored.height,
      fps: stored.fps,
      production: stored.production,
      content: contentOf(stored, files, ownConvert),
      ...(notes.length > 0 && { notes }),
      soundtrack: soundtrack && { name: soundtrack.name, sound: files.sound(soundtrack.sound) },
      readFile: files.readFile,
    });
  }
  if (!film) return { documents, losses: [] };
  const title = nameFromText(film.title ?? '') ?? nameFromText(name) ?? 'Film';
  const modelSheets = film.modelSheets.map((sheet, i) => ({
    name: nameFromText(sheet.name ?? '') ?? `Sheet ${i + 1}`,
    bitmapKey: files.bitmapKey(sheet.file, randomUUID(), convert),
  }));
  return {
    documents,
    losses: [],
    film: {
      title,
      width: film.width,
      height: film.height,
      palette: film.palette,
      ...(modelSheets.length > 0 && { modelSheets }),
    },
  };
}
