import { nameWithSuffix } from '@pegbar/model';
import { unionOf, type Rect, type Size } from '@pegbar/render';
import { getLayerMaskImageData, getLayerRealMaskImageData, type Layer } from 'ag-psd';
import { blankBitmap, copyInto, filledBitmap, mapAlpha, type Bitmap } from '../layered/bitmap.ts';
import { areaToReveal, withinReach, type StackLayer, type StackMask } from '../layered/stack.ts';
import { packedPixels, rectOfBox } from './psd-pixels.ts';
import { drawVectorMask } from './vector-mask.ts';

/** One of the things that hide part of a Photoshop layer. */
interface Stencil {
  readonly enabled: boolean;
  /** What it was painted on, which may reach beyond the layer. */
  readonly rect?: Rect | undefined;
  /** Whether it hides all that lies beyond `rect`. */
  readonly isClosed?: boolean;
  draw(area: Rect): Bitmap | Promise<Bitmap>;
}

const thinned = (bitmap: Bitmap, density = 1) => mapAlpha(bitmap, (alpha) => 255 - density * (255 - alpha));

function greyToAlpha(bitmap: Bitmap | undefined): Bitmap | undefined {
  const data = bitmap?.data ?? [];
  for (let i = 0; i < data.length; i += 4) {
    data[i + 3] = data[i]!;
    data[i] = data[i + 1] = data[i + 2] = 0;
  }
  return bitmap;
}

function paintedStencil(layer: Layer, name: string): Stencil | undefined {
  // With both kinds of mask, `mask` is Photoshop's own rendering and `realMask` is the painted one.
  const mask = layer.realMask ?? (layer.mask?.fromVectorData && layer.vectorMask ? undefined : layer.mask);
  if (!mask) return undefined;
  const [rect, beyond, density = 1] = [rectOfBox(mask), mask.defaultColor ?? 0, layer.mask?.userMaskDensity];
  // Photoshop gives every fill layer a mask that hides nothing.
  if (!rect && beyond === 255) return undefined;
  const unpack = layer.realMask ? getLayerRealMaskImageData : getLayerMaskImageData;
  const pixels = rect && packedPixels(name, rect, 'mask', () => unpack(layer));
  return {
    enabled: !mask.disabled,
    rect,
    isClosed: beyond === 0 && density === 1,
    draw: async (area) =>
      thinned(copyInto(filledBitmap(area, [0, 0, 0, beyond]), greyToAlpha(await pixels?.load())), density),
  };
}

/** A shape layer's stored pixels have its outline in them already. */
export function needsVectorMask(layer: Layer): boolean {
  return layer.vectorMask !== undefined && !(layer.vectorFill && rectOfBox(layer));
}

function vectorStencil(layer: Layer): Stencil | undefined {
  const { vectorMask, mask } = layer;
  if (!vectorMask || !needsVectorMask(layer)) return undefined;
  return {
    enabled: !vectorMask.disable,
    draw: (area) => thinned(drawVectorMask(vectorMask, area), mask?.vectorMaskDensity),
  };
}

function artboardStencil({ artboard }: Layer): Stencil | undefined {
  const rect = artboard && rectOfBox(artboard.rect);
  if (!rect) return undefined;
  const draw = (area: Rect) => copyInto(blankBitmap(area), filledBitmap(rect, [0, 0, 0, 255]));
  return { enabled: true, rect, isClosed: true, draw };
}

async function drawAll([first, ...rest]: readonly Stencil[], area: Rect): Promise<Bitmap> {
  const bitmap = await first!.draw(area);
  for (const stencil of rest) {
    const { data } = await stencil.draw(area);
    for (let i = 3; i < data.length; i += 4) bitmap.data[i] = Math.round((bitmap.data[i]! * data[i]!) / 255);
  }
  return bitmap;
}

/** A layer's painted mask, vector mask and artboard edge, as the one mask that a layer can have. */
export function maskOf(
  layer: Layer,
  target: Pick<StackLayer, 'name' | 'pixels' | 'children'>,
  canvas: Size,
  report: (message: string) => void,
): StackMask | undefined {
  const name = nameWithSuffix(target.name, 'mask');
  const all = [paintedStencil(layer, name), vectorStencil(layer), artboardStencil(layer)].filter(
    (each) => !!each,
  );
  if (all.length === 0) return undefined;
  const visible = all.some(({ enabled }) => enabled);
  const kept = all.filter(({ enabled }) => enabled === visible);
  if (kept.length < all.length) report('A mask that was switched off was left out.');
  const closed = kept.find(({ isClosed }) => isClosed);
  const open = areaToReveal(target, canvas);
  const area = closed ? closed.rect : withinReach(unionOf(kept[0]!.rect, open), canvas);
  return { name, visible, opacity: 1, pixels: area && { rect: area, load: () => drawAll(kept, area) } };
}
