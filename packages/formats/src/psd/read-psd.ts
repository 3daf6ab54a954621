import { basename } from 'node:path';
import { rectOfSize } from '@pegbar/render';
import { getCompositeImageData, getLayerImageData, type Layer, type Psd } from 'ag-psd';
import { layerName } from '../layered/losses.ts';
import { importStack, type LayeredImport, type ReadOptions } from '../layered/stack-document.ts';
import { checkBitmapSize, checkGroupDepth } from '../layered/stack-limits.ts';
import { PLAIN_LAYER, type Pixels, type StackLayer } from '../layered/stack.ts';
import type { Loss } from '../shot-document.ts';
import { ownBlendMode } from './blend-modes.ts';
import { parsePsd } from './parse-psd.ts';
import { fileLosses, layerLosses } from './psd-losses.ts';
import { maskOf } from './psd-masks.ts';
import { colourPixels, packedPixels, rectOfBox } from './psd-pixels.ts';

/** By an artboard's `backgroundType`. Type 3 is transparent, and type 4 has a colour of its own. */
const ARTBOARD_COLOURS = new Map([
  [1, { r: 255, g: 255, b: 255 }],
  [2, { r: 0, g: 0, b: 0 }],
]);

function artboardBackground({ artboard }: Layer, name: string): StackLayer[] {
  const rect = artboard && rectOfBox(artboard.rect);
  if (!rect) return [];
  checkBitmapSize(name, rect);
  const { backgroundType = 1, color } = artboard;
  const pixels = colourPixels(rect, backgroundType === 4 ? color : ARTBOARD_COLOURS.get(backgroundType));
  return pixels ? [{ ...PLAIN_LAYER, name: 'Background', pixels }] : [];
}

function pixelsOf(layer: Layer, name: string, psd: Psd): Pixels | undefined {
  const rect = rectOfBox(layer);
  if (rect) return packedPixels(name, rect, 'colour', () => getLayerImageData(layer));
  return layer.vectorFill?.type === 'color'
    ? colourPixels(rectOfSize(psd), layer.vectorFill.color)
    : undefined;
}

function stackOf(psd: Psd, losses: Loss[]): StackLayer[] {
  function layerOf(layer: Layer, name: string, depth: number): StackLayer {
    if (layer.children) checkGroupDepth(depth);
    const report = (message: string) => void losses.push({ where: name, message });
    const children = layer.children && [
      ...artboardBackground(layer, name),
      ...levelOf(layer.children, depth + 1),
    ];
    const content = { name, children, pixels: children ? undefined : pixelsOf(layer, name, psd) };
    layerLosses(layer, content.pixels !== undefined).forEach(report);
    return {
      ...content,
      visible: !layer.hidden,
      opacity: (layer.opacity ?? 1) * (layer.fillOpacity ?? 1),
      blendMode: ownBlendMode(layer.blendMode) ?? 'normal',
      passThrough: layer.blendMode === 'pass through',
      clipped: layer.clipping ?? false,
      alphaLocked: !children && Boolean(layer.transparencyProtected),
      mask: maskOf(layer, content, psd, report),
    };
  }

  function levelOf(siblings: readonly Layer[], depth: number): StackLayer[] {
    let baseIsLeftOut = false;
    return siblings.flatMap((layer) => {
      const name = layerName(layer.name, layer.children ? 'Group' : 'Layer', losses);
      if (!layer.clipping) baseIsLeftOut = layer.adjustment !== undefined;
      if (layer.adjustment) {
        losses.push({
          where: name,
          message: `This adjustment layer (${layer.adjustment.type}) was left out.`,
        });
        return [];
      }
      if (!baseIsLeftOut) return [layerOf(layer, name, depth)];
      losses.push({
        where: name,
        message: 'It was clipped to an adjustment layer, and is no longer clipped.',
      });
      return [{ ...layerOf(layer, name, depth), clipped: false }];
    });
  }

  if (psd.children?.length) return levelOf(psd.children, 0);
  const name = 'Background';
  const pixels = packedPixels(name, rectOfSize(psd), 'colour', () => getCompositeImageData(psd));
  return [{ ...PLAIN_LAYER, name, pixels }];
}

/** Reads a PSD or PSB as a shot of one drawing. Its PNGs lie in `scratch` for as long as they are needed. */
export async function readPsd(
  path: string,
  scratch: string,
  options: ReadOptions = {},
): Promise<LayeredImport> {
  const psd = await parsePsd(path);
  const losses = fileLosses(psd).map((message): Loss => ({ where: basename(path), message }));
  const size = { width: psd.width, height: psd.height };
  return importStack(stackOf(psd, losses), { ...options, path, scratch, size, losses });
}
