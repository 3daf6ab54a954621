import { FormatError, type Loss } from '@pegbar/formats';
import { openFolder, quoted, requireImportableSize, sizeLabel, writeZip } from '@pegbar/formats/archive';
import { FILM_FILE, pegbarFiles, SHOT_FILE } from '@pegbar/formats/shot-folder';
import { LIMITS } from '@pegbar/model';
import { openAsBlob } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { kindOfFile } from '../features/reading/file-kinds.ts';
import { readInput } from '../features/reading/read-input.ts';
import type { ReadOptions } from '../features/reading/read-options.ts';

interface Part {
  readonly name: string;
  readonly path: string;
}

async function partsOf(path: string, scratch: string): Promise<Part[]> {
  const facts = await stat(path).catch((cause: unknown) => {
    throw new FormatError(`There is no file or folder ${quoted(basename(path))}.`, { cause });
  });
  if (!facts.isDirectory()) return [{ name: basename(path), path }];
  const tree = await openFolder(path);
  const parts: Part[] = [];
  for (const each of tree.paths)
    parts.push({ name: `${basename(path)}/${each}`, path: await tree.onDisk(each, scratch) });
  return parts;
}

async function formOf(parts: readonly Part[]): Promise<FormData> {
  if (parts.length === 0) throw new FormatError('That folder is empty.');
  const form = new FormData();
  let bytes = 0;
  for (const { name, path } of parts) {
    await access(path, constants.R_OK).catch((cause: unknown) => {
      throw new FormatError(`You may not read ${quoted(name)}.`, { cause });
    });
    const file = await openAsBlob(path);
    requireImportableSize(name, file.size);
    if ((bytes += file.size) > LIMITS.unpackedBytes)
      throw new FormatError(`Import at most ${sizeLabel(LIMITS.unpackedBytes)} at once.`);
    form.append('path', name);
    form.append('file', file);
  }
  return form;
}

/** A timesheet may lie among anything, so it is read here, and only the cels that it names leave this machine. */
async function packedCut(path: string, options: ReadOptions) {
  const { documents, losses } = await readInput([path], options);
  const packed = { name: 'cut.pegbar', path: join(options.scratch, 'cut.pegbar') };
  await writeZip(packed.path, pegbarFiles(documents), { signal: options.signal });
  return { form: await formOf([packed]), losses };
}

/** The upload for some files or a folder. The files are read only as it is sent. */
export async function formFor(
  inputs: readonly string[],
  options: ReadOptions,
): Promise<{ form: FormData; losses: readonly Loss[] }> {
  const paths = inputs
    .map((input) => resolve(input))
    .map((path) => ([SHOT_FILE, FILM_FILE].includes(basename(path).toLowerCase()) ? dirname(path) : path));
  const parts = (await Promise.all(paths.map((path) => partsOf(path, options.scratch)))).flat();
  if (paths.length === 1 && (await kindOfFile(paths[0]!)) === 'timesheet')
    return packedCut(paths[0]!, options);
  return { form: await formOf(parts), losses: [] };
}
