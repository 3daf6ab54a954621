import type { ShotDocument } from '@pegbar/formats';
import { readOpenRaster, writeOpenRaster } from '@pegbar/formats/openraster';
import { readPsd, writePsd } from '@pegbar/formats/psd';
import { emptyContent, layersIn, type LayerNode } from '@pegbar/model';
import { bitmapKeysIn, layerSteps, type DrawStep, type Size } from '@pegbar/render';
import { sceneOf, type LayerSpec } from '@pegbar/render/testing';
import sharp from 'sharp';
import { Easel } from '../../apps/server/src/features/rendering/painting/easel.ts';

export const FORMATS = {
  psd: { read: readPsd, write: writePsd },
  ora: { read: readOpenRaster, write: writeOpenRaster },
};
export type Format = keyof typeof FORMATS;

export interface Picture {
  readonly document: ShotDocument;
  readonly layers: readonly LayerNode[];
}

/** The specs' bytes are taken as straight alpha, so that they are exactly what the PNGs hold. */
export function pictureOf(specs: readonly LayerSpec[], size: Size): Picture {
  const { layers, bitmaps } = sceneOf(specs);
  function readFile(key: string) {
    const { width, height, data } = bitmaps.get(key)!;
    return sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
  }
  return { layers, document: { name: 'Shot', ...size, fps: 24, content: emptyContent('film'), readFile } };
}

/** Straight-alpha RGBA as an export draws it. */
async function flatten(document: ShotDocument, steps: readonly DrawStep[], { width, height }: Size) {
  const load = async (key: string) => [key, await document.readFile(key)] as const;
  const files = new Map(await Promise.all(bitmapKeysIn(steps).map(load)));
  const picture = { steps, size: { width, height }, transparent: true, encoding: 'rgba' } as const;
  const outcome = await new Easel().paint({ picture, files });
  if (!('bytes' in outcome)) throw new Error('The picture was not drawn.', { cause: outcome });
  return outcome.bytes;
}

export function rendered({ document, layers }: Picture) {
  return flatten(document, layerSteps(layers), document);
}

export function writeAs(format: Format, { document, layers }: Picture, outPath: string) {
  const options = {
    outPath,
    flatten: (steps: readonly DrawStep[], size: Size) => flatten(document, steps, size),
  };
  return FORMATS[format].write(document, { layers }, options);
}

export async function readAs(format: Format, path: string, scratch: string) {
  const { document, losses } = await FORMATS[format].read(path, scratch);
  return { document, losses, layers: layersIn(document.content.sequences) };
}

export async function rgbaOf(image: Uint8Array | string): Promise<Buffer> {
  return sharp(image, { ignoreIcc: true }).toColourspace('srgb').ensureAlpha().raw().toBuffer();
}

/** The most that two straight-alpha pictures differ by, when both are laid on one grey. */
export function differenceOn(grey: number, a: ArrayLike<number>, b: ArrayLike<number>): number {
  const shown = (rgba: ArrayLike<number>, i: number) =>
    Math.round(grey + ((rgba[i]! - grey) * rgba[i | 3]!) / 255);
  let largest = a.length === b.length ? 0 : Infinity;
  for (let i = 0; i < a.length; i++) {
    if (i % 4 !== 3) largest = Math.max(largest, Math.abs(shown(a, i) - shown(b, i)));
  }
  return largest;
}

/** On white and on black, so that alpha counts too. */
export function differenceOf(a: ArrayLike<number>, b: ArrayLike<number>): number {
  return Math.max(differenceOn(255, a, b), differenceOn(0, a, b));
}
