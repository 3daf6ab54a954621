import { readAse, type AseColor } from 'ag-psd';
import type { Color } from 'culori';
import { fromGrey, fromInks, inkLoss, swatchOf, type Palette } from './swatch.ts';

const HEADER_BYTES = 12;
const BLOCK_HEADER_BYTES = 6;

function colorOf({ color }: AseColor): Color {
  if ('r' in color) return { mode: 'rgb', r: color.r, g: color.g, b: color.b };
  if ('c' in color) return fromInks(color.c, color.m, color.y, color.k);
  if ('l' in color) return { mode: 'lab', l: 100 * color.l, a: color.a, b: color.b };
  return fromGrey(color.k);
}

/** ag-psd stops in silence at the end of a file that is cut short. */
function requireAllBlocks(file: Buffer): void {
  let end = HEADER_BYTES;
  for (let left = file.readUInt32BE(8); left > 0; left--)
    end += BLOCK_HEADER_BYTES + file.readUInt32BE(end + 2);
  if (end > file.length) throw new RangeError('The last block is cut short.');
}

/** Adobe Swatch Exchange. Its groups are laid end to end. */
export function readAsePalette(file: Buffer, fileName: string): Palette {
  requireAllBlocks(file);
  const { colors } = readAse(file, { throwForMissingFeatures: true });
  const entries = colors.flatMap((entry) => ('colors' in entry ? entry.colors : entry));
  return {
    swatches: entries.map((entry) => swatchOf(colorOf(entry), entry.name)),
    losses: entries.some(({ color }) => 'c' in color) ? [inkLoss(fileName)] : [],
  };
}
