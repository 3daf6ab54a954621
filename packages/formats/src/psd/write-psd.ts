import { readPsd, writePsdUint8Array, type Layer, type LayerMaskData } from 'ag-psd';
import { blankBitmap, croppedToInk, imageOf, ONE_PIXEL, type Bitmap } from '../layered/bitmap.ts';
import {
  asMaskedGroup,
  clippingRuns,
  onlyCovers,
  withLoneGroupIsolated,
  type ClippingRun,
} from '../layered/clipping.ts';
import { stackOf, type Drawing, type WriteOptions } from '../layered/drawing-stack.ts';
import type { StackLayer, StackMask } from '../layered/stack.ts';
import type { Loss, ShotDocument } from '../shot-document.ts';
import { psdBlendMode } from './blend-modes.ts';
import { ChannelStore } from './channel-store.ts';

const THUMBNAIL_SIDE_PX = 160;

async function placed({ pixels }: StackMask) {
  const whole = await pixels?.load();
  const ink = whole && croppedToInk(whole);
  return ink && { left: ink.x, top: ink.y, imageData: ink };
}

async function greyMask(mask: StackMask): Promise<LayerMaskData> {
  // Krita passes over a mask with no pixels.
  const ink = (await placed(mask)) ?? { left: 0, top: 0, imageData: blankBitmap(ONE_PIXEL) };
  const { data } = ink.imageData;
  for (let i = 0; i < data.length; i += 4) {
    data[i] = data[i + 1] = data[i + 2] = Math.round(data[i + 3]! * mask.opacity);
    data[i + 3] = 255;
  }
  return { ...ink, defaultColor: 0, disabled: !mask.visible };
}

/** ag-psd writes a whole file at once. Packing each layer beforehand keeps only one unpacked in memory. */
async function packed(layer: StackLayer): Promise<Layer> {
  const children = [{ ...(await placed(layer)), ...(layer.mask && { mask: await greyMask(layer.mask) }) }];
  const file = writePsdUint8Array({ width: 1, height: 1, children }, { noBackground: true });
  return readPsd(file, { useRawData: true }).children![0]!;
}

/** Photoshop cannot clip a group. */
function withoutClippedGroups(run: ClippingRun, losses: Loss[]): StackLayer[] {
  if (!run.clipped.some(({ children, visible }) => children && visible)) return [run.base, ...run.clipped];
  losses.push({ where: run.base.name, message: 'Its clipping became a masked group, which looks the same.' });
  return [asMaskedGroup(run)];
}

/** Krita neither fades nor masks a pass-through group, so one that looks the same isolated is written so. */
function passesThrough(layer: StackLayer): boolean {
  const isFaded = layer.opacity < 1 || layer.mask !== undefined;
  return layer.passThrough && !(isFaded && onlyCovers(layer));
}

async function psdLayers(
  siblings: readonly StackLayer[],
  store: ChannelStore,
  losses: Loss[],
  signal?: AbortSignal,
): Promise<Layer[]> {
  const layers: Layer[] = [];
  for (const layer of clippingRuns(siblings).flatMap((run) => withoutClippedGroups(run, losses))) {
    signal?.throwIfAborted();
    const adds = layer.blendMode === 'add';
    if (adds) {
      const message = 'Add became Linear Dodge, which can be dimmer where the layer is partly transparent.';
      losses.push({ where: layer.name, message });
    }
    const passes = passesThrough(layer);
    const children = layer.children && (passes ? layer.children : withLoneGroupIsolated(layer.children));
    layers.push({
      ...(await store.take(await packed(layer))),
      name: layer.name,
      hidden: !layer.visible,
      opacity: layer.opacity,
      blendMode: passes ? 'pass through' : psdBlendMode(layer.blendMode),
      clipping: layer.clipped,
      transparencyProtected: layer.alphaLocked,
      // Asks for a soft edge to be added rather than faded, as Pegbar does it.
      ...(adds && { transparencyShapesLayer: false }),
      ...(children && { children: await psdLayers(children, store, losses, signal) }),
    });
  }
  return layers;
}

async function thumbnailOf(merged: Bitmap) {
  const { data, info } = await imageOf(merged)
    .flatten({ background: 'white' })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** The merged picture is stored as it looks on white, which ag-psd does only for what is partly transparent. */
function withWhiteWhereEmpty(merged: Bitmap): Bitmap {
  const { data } = merged;
  for (let i = 0; i < data.length; i += 4) if (data[i + 3] === 0) data[i] = data[i + 1] = data[i + 2] = 255;
  return merged;
}

export async function writePsd(
  document: ShotDocument,
  drawing: Drawing,
  options: WriteOptions,
): Promise<Loss[]> {
  const { stack, merged, losses } = await stackOf(document, drawing, options);
  const store = await ChannelStore.at(`${options.outPath}.channels`);
  try {
    const file = writePsdUint8Array({
      width: document.width,
      height: document.height,
      children: await psdLayers(stack, store, losses, options.signal),
      imageResources: { thumbnailRaw: await thumbnailOf(merged) },
      imageData: withWhiteWhereEmpty(merged),
    });
    await store.write(file, options.outPath, options.signal);
  } finally {
    await store.close();
  }
  return losses;
}
