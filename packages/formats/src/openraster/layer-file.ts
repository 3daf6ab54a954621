import { LIMITS } from '@pegbar/model';
import { isPlainSrgb, rectOfSize, type Point, type Size } from '@pegbar/render';
import sharp from 'sharp';
import type { FileTree } from '../archive/index.ts';
import { blankBitmap, copyInto, decodeBitmap, imageOf } from '../layered/bitmap.ts';
import { OTHER_PROFILE, reducedDepth } from '../layered/losses.ts';
import { checkBitmapSize } from '../layered/stack-limits.ts';
import type { Pixels } from '../layered/stack.ts';
import { FormatError } from '../shot-document.ts';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

interface LayerFile extends Point {
  readonly name: string;
  readonly src: string;
}

/** Only PNGs are opened: an SVG could name other files, and is left out. */
export async function pixelsOfLayer(
  tree: FileTree,
  { name, src, x, y }: LayerFile,
  report: (message: string) => void,
): Promise<Pixels | undefined> {
  const path = tree.find(src);
  if (!path) throw new FormatError(`The picture of “${name}” is missing from the file.`);
  const damaged = (cause: unknown): never => {
    throw new FormatError(`The pixels of “${name}” are damaged.`, { cause });
  };
  const read = () => tree.read(path, LIMITS.importedImageBytes);
  const file = await read();
  if (!PNG_SIGNATURE.equals(file.subarray(0, 4))) {
    if (/\.png$/i.test(path)) damaged(undefined);
    report('Its picture is not a PNG, so it is empty.');
    return undefined;
  }
  const { width, height, depth } = await sharp(file, { limitInputPixels: false }).metadata().catch(damaged);
  checkBitmapSize(name, { width, height });
  if (!isPlainSrgb('png', file)) report(OTHER_PROFILE);
  if (depth === 'ushort') report(reducedDepth(16));
  return { rect: { x, y, width, height }, load: async () => decodeBitmap(await read(), x, y).catch(damaged) };
}

/** MyPaint may store its background as one tile, to be repeated from the canvas's corner. */
export function tiled(tile: Pixels, canvas: Size): Pixels {
  const rect = rectOfSize(canvas);
  const [right, bottom] = [
    Math.max(0, rect.width - tile.rect.width),
    Math.max(0, rect.height - tile.rect.height),
  ];
  async function load() {
    const bitmap = await tile.load();
    if (!bitmap) return undefined;
    const data = await imageOf(bitmap).extend({ right, bottom, extendWith: 'repeat' }).raw().toBuffer();
    return copyInto(blankBitmap(rect), {
      ...rect,
      width: bitmap.width + right,
      height: bitmap.height + bottom,
      data,
    });
  }
  return { rect, load };
}
