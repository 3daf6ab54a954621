import { LIMITS } from '@pegbar/model';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { quoted, sizeLabel } from '../archive/index.ts';
import { decodeText } from '../json-text/index.ts';
import { FormatError } from '../shot-document.ts';
import { readAcoPalette } from './aco.ts';
import { readAsePalette } from './ase.ts';
import { readProcreatePalette } from './procreate.ts';
import type { Palette } from './swatch.ts';
import { readTextPalette } from './text-palettes.ts';

async function readByItsStart(path: string, name: string): Promise<Palette> {
  const file = await readFile(path);
  const start = file.toString('latin1', 0, 4);
  if (start === 'ASEF') return readAsePalette(file, name);
  if (file[0] === 0 && (file[1] === 1 || file[1] === 2)) return readAcoPalette(file, name);
  if (start === 'PK\x03\x04') {
    return { swatches: await readProcreatePalette(path, name, LIMITS.paletteFileBytes), losses: [] };
  }
  const text = decodeText(file);
  if (text.includes('\0')) {
    throw new FormatError(
      `${quoted(name)} is not a GPL, ASE, ACO or Procreate palette, nor a list of hex colours.`,
    );
  }
  return { swatches: readTextPalette(text, name), losses: [] };
}

/** Tells the format by the file's content, whatever its name. */
export async function readPalette(path: string): Promise<Palette> {
  const name = basename(path);
  if ((await stat(path)).size > LIMITS.paletteFileBytes) {
    throw new FormatError(
      `A palette is at most ${sizeLabel(LIMITS.paletteFileBytes)}, and ${quoted(name)} is larger.`,
    );
  }
  const palette = await readByItsStart(path, name).catch((cause: unknown) => {
    throw cause instanceof FormatError
      ? cause
      : new FormatError(`${quoted(name)} is damaged or cut short.`, { cause });
  });
  const { length } = palette.swatches;
  if (length === 0) throw new FormatError(`${quoted(name)} has no colours that Pegbar can read.`);
  if (length > LIMITS.colorsInPalette) {
    throw new FormatError(
      `A palette holds at most ${LIMITS.colorsInPalette} colours, and ${quoted(name)} has ${length}.`,
    );
  }
  return palette;
}
