import type { Loss, ShotDocument } from '@pegbar/formats';
import type { FileTree } from '@pegbar/formats/archive';
import { heldContent, type HeldSequence, type Hold } from '@pegbar/formats/holds';
import { formatBitmapKey, LIMITS, nameFromText, newLayer, SHOT_DEFAULTS } from '@pegbar/model';
import { translation, type Point, type Size } from '@pegbar/render';
import { randomUUID, subtle } from 'node:crypto';
import { decodeImage, hasMorePictures, pngOf, type Pixels } from './decode-image.ts';
import { fitted } from './fit-shot.ts';
import type { ReadOptions } from './read-options.ts';
import { scratchFiles } from './scratch-files.ts';

const LARGEST_SHOT = { width: LIMITS.shotSidePx, height: LIMITS.shotSidePx };
const LARGEST_LAYER = { width: LIMITS.bitmapSidePx, height: LIMITS.bitmapSidePx };

/** Clears the colour under clear pixels, so that pictures which look the same are the same. */
function inkBox({ data, width, height }: Pixels) {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (data[at + 3] === 0) {
        data[at] = data[at + 1] = data[at + 2] = 0;
        continue;
      }
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? undefined : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Makes one shot out of pictures. Equal ones give the same layers, and share a file. */
export function pictureStore(options: ReadOptions, files = scratchFiles(options.scratch)) {
  const filmId = randomUUID();
  const byDigest = new Map<string, Promise<Hold['layers']>>();
  const losses: Loss[] = [];
  const within = options.fitTo ?? LARGEST_SHOT;
  /** Without a film to fit, the first picture decides. */
  let canvas: Size | undefined = options.fitTo;

  async function store(
    pixels: Pixels,
    box: NonNullable<ReturnType<typeof inkBox>>,
    name: string,
    corner?: Point,
  ) {
    const id = randomUUID();
    const bitmapKey = formatBitmapKey({ filmId, layerId: id, revision: 1 });
    await files.write(bitmapKey, await pngOf(pixels).extract(box).toBuffer());
    const transform = corner
      ? translation(corner.x + box.left, corner.y + box.top)
      : fitted(pixels, canvas!, [1, 0, 0, 1, box.left, box.top]);
    return [newLayer({ id, kind: 'image', name: nameFromText(name) ?? 'Image', bitmapKey, transform })];
  }

  /** It is fitted to the shot, unless it is given a `corner` to lie at in its own size. */
  async function add(pixels: Pixels, layerName: string, corner?: Point): Promise<Hold['layers']> {
    canvas ??= { width: pixels.width, height: pixels.height };
    const box = inkBox(pixels);
    if (!box) return undefined;
    const hash = await subtle.digest('SHA-256', pixels.data);
    const digest = `${layerName} ${pixels.width} ${Buffer.from(hash).toString('base64')}`;
    if (!byDigest.has(digest)) byDigest.set(digest, store(pixels, box, layerName, corner));
    return byDigest.get(digest);
  }

  return {
    within,
    add,
    losses,

    async addFile(tree: FileTree, path: string, layerName: string, corner?: Point): Promise<Hold['layers']> {
      const file = await tree.read(path, LIMITS.importedImageBytes);
      const pixels = await decodeImage(file, path, corner ? LARGEST_LAYER : (canvas ?? within), options);
      if (await hasMorePictures(file))
        losses.push({ where: path, message: 'Only its first picture is kept.' });
      return add(pixels, layerName, corner);
    },

    shot(name: string, sequences: readonly HeldSequence[]): ShotDocument {
      const { width, height } = canvas ?? SHOT_DEFAULTS;
      const content = heldContent(filmId, sequences);
      return {
        name: nameFromText(name) ?? 'Shot',
        width,
        height,
        fps: SHOT_DEFAULTS.fps,
        content,
        readFile: files.read,
      };
    },
  };
}
