import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import {
  emptyContent,
  formatBitmapKey,
  nameFromText,
  newDrawing,
  newLayer,
  newSequence,
  NO_PICTURE,
  SHOT_DEFAULTS,
  transformSchema,
  withOrders,
  type LayerFields,
  type Picture,
} from '@pegbar/model';
import { translation, type Size } from '@pegbar/render';
import { FormatError, type Loss, type ShotDocument } from '../shot-document.ts';
import { croppedToInk, encodeBitmap } from './bitmap.ts';
import { checkPackedBytes, checkStack } from './stack-limits.ts';
import { PLAIN_LAYER, type StackLayer, type StackMask } from './stack.ts';

export interface ReadOptions {
  /** The shot's name, if not the file's. */
  readonly name?: string | undefined;
  readonly signal?: Pick<AbortSignal, 'throwIfAborted'> | undefined;
  /** More than a drawing may have, for a caller that shares the layers out among several. */
  readonly mostLayers?: number | undefined;
}

export interface LayeredImport {
  /** One sequence with one drawing. */
  readonly document: ShotDocument;
  readonly losses: Loss[];
  /** Where each bitmap key's PNG lies, for a caller on another thread. */
  readonly paths: ReadonlyMap<string, string>;
}

interface Origin extends ReadOptions {
  readonly path: string;
  readonly scratch: string;
  readonly size: Size;
  readonly losses: Loss[];
}

/** Unpacks the layers, one at a time, into PNGs in the scratch folder. */
export async function importStack(stack: readonly StackLayer[], origin: Origin): Promise<LayeredImport> {
  checkStack(stack, origin.mostLayers);
  const filmId = randomUUID();
  const paths = new Map<string, string>();
  const layers: LayerFields[] = [];

  async function store(layerId: string, { name, pixels }: StackMask): Promise<Picture> {
    origin.signal?.throwIfAborted();
    const whole = await pixels?.load();
    const ink = whole && croppedToInk(whole);
    if (!ink) return NO_PICTURE;
    const transform = transformSchema.safeParse(translation(ink.x, ink.y)).data;
    if (!transform) throw new FormatError(`“${name}” lies millions of pixels from the canvas.`);
    const png = await encodeBitmap(ink);
    checkPackedBytes(name, png.length);
    const bitmapKey = formatBitmapKey({ filmId, layerId, revision: 1 });
    const path = join(origin.scratch, `${layerId}.png`);
    await writeFile(path, png);
    paths.set(bitmapKey, path);
    return { bitmapKey, transform };
  }

  async function add(part: StackMask, links: Partial<LayerFields>): Promise<string> {
    const id = randomUUID();
    layers.push(newLayer({ ...part, ...links, id, ...(await store(id, part)) }));
    return id;
  }

  async function addAll(siblings: readonly StackLayer[], parentGroupId: string | null): Promise<void> {
    for (const { children, mask, ...layer } of siblings) {
      const id = await add(layer, {
        parentGroupId,
        ...(children ? { kind: 'group' } : { passThrough: true }),
      });
      await addAll(children ?? [], id);
      if (mask) await add(mask, { parentGroupId, maskOf: id });
    }
  }

  await addAll(stack.length > 0 ? stack : [{ ...PLAIN_LAYER, name: 'Layer 1' }], null);
  const name = nameFromText(origin.name ?? parse(origin.path).name) ?? 'Imported';
  const drawings = withOrders([{ ...newDrawing({ id: randomUUID() }), layers: withOrders(layers) }]);
  const sequences = withOrders([{ ...newSequence({ id: randomUUID(), name }), drawings }]);
  const content = { ...emptyContent(filmId), sequences };
  const shot = { name, ...origin.size, fps: SHOT_DEFAULTS.fps, content };
  return { document: documentOnDisk(shot, paths), losses: origin.losses, paths };
}

export function documentOnDisk(
  shot: Omit<ShotDocument, 'readFile'>,
  paths: LayeredImport['paths'],
): ShotDocument {
  return {
    ...shot,
    async readFile(key) {
      const path = paths.get(key);
      if (!path) throw new Error(`The import has no file ${key}.`);
      return readFile(path);
    },
  };
}
