import type { FileTree } from '@pegbar/formats/archive';
import { readShotFolder, type Reading } from '@pegbar/formats/shot-folder';
import { LIMITS } from '@pegbar/model';
import { isPlainSrgb } from '@pegbar/render';
import type { ReadOptions } from './read-options.ts';

const LARGEST_BITMAP = { width: LIMITS.bitmapSidePx, height: LIMITS.bitmapSidePx };

/** A folder that someone made by hand may name any image. A PNG in sRGB stays as it is, and loads no decoder. */
export function readAnyShotFolder(tree: FileTree, name: string, options: ReadOptions): Promise<Reading> {
  return readShotFolder(tree, name, async (file, path) => {
    if (file.toString('latin1', 1, 4) === 'PNG' && isPlainSrgb('png', file)) return file;
    const { decodeImage, pngOf } = await import('./decode-image.ts');
    return pngOf(await decodeImage(file, path, LARGEST_BITMAP, options)).toBuffer();
  });
}
