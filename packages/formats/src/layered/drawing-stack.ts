import { childrenOf, maskFor, withDependents, type DrawingNode, type LayerNode } from '@pegbar/model';
import {
  compose,
  isWholePixelShift,
  layerSteps,
  rectOfSize,
  smoothedRect,
  transformedBounds,
  translation,
  type DrawStep,
  type Size,
} from '@pegbar/render';
import sharp from 'sharp';
import type { Loss, ShotDocument } from '../shot-document.ts';
import { bytesOf, decodeBitmap, type Bitmap } from './bitmap.ts';
import { withLoneGroupIsolated } from './clipping.ts';
import { PLAIN_LAYER, withinReach, type Pixels, type StackLayer, type StackMask } from './stack.ts';

export interface WriteOptions {
  /** The compositor: straight-alpha RGBA, without the paper. */
  readonly flatten: (steps: readonly DrawStep[], size: Size) => Promise<Uint8Array | Uint8ClampedArray>;
  readonly outPath: string;
  readonly signal?: AbortSignal | undefined;
}

export type Drawing = Pick<DrawingNode, 'layers'>;

/** A drawing with every layer on whole pixels, which is all that layered files can hold. */
export async function stackOf(document: ShotDocument, { layers }: Drawing, options: WriteOptions) {
  const losses: Loss[] = [];
  const canvas = rectOfSize(document);

  function rendered(steps: () => readonly DrawStep[], rect = canvas) {
    async function load(): Promise<Bitmap> {
      options.signal?.throwIfAborted();
      const size = { width: rect.width, height: rect.height };
      return { ...rect, data: bytesOf(await options.flatten(steps(), size)) };
    }
    return { rect, load };
  }

  async function pixelsOf({ name, bitmapKey: key, transform }: LayerNode): Promise<Pixels | undefined> {
    options.signal?.throwIfAborted();
    if (key === null) return undefined;
    const { width, height } = await sharp(await document.readFile(key)).metadata();
    if (isWholePixelShift(transform)) {
      const [x, y] = [transform[4], transform[5]];
      return {
        rect: { x, y, width, height },
        load: async () => decodeBitmap(await document.readFile(key), x, y),
      };
    }
    const smoothed = smoothedRect({ width, height }, transform);
    const whole = smoothed && transformedBounds(transform, smoothed);
    const rect = whole && withinReach(whole, canvas);
    if (rect !== whole)
      losses.push({ where: name, message: 'What lies far outside the canvas was cut off.' });
    if (!rect) return undefined;
    const shifted = compose(translation(-rect.x, -rect.y), transform);
    return rendered(() => [{ type: 'bitmap', key, transform: shifted, blend: 'normal', opacity: 1 }], rect);
  }

  function stepsAlone(layer: LayerNode): DrawStep[] {
    const alone = withDependents(layers, layer).map((each) => {
      if (each.maskOf === layer.id) return { ...each, parentGroupId: null };
      return each === layer ? { ...each, ...PLAIN_LAYER, parentGroupId: null } : each;
    });
    return layerSteps(alone);
  }

  async function partOf(layer: LayerNode): Promise<StackMask> {
    const { name, visible, opacity } = layer;
    return { name, visible, opacity, pixels: await pixelsOf(layer) };
  }

  async function levelOf(groupId: string | null): Promise<StackLayer[]> {
    const level: StackLayer[] = [];
    for (const layer of childrenOf(layers, groupId).filter(({ maskOf }) => maskOf === null)) {
      const mask = maskFor(layers, layer);
      const passThrough = layer.kind === 'group' && layer.passThrough;
      level.push({
        ...(await partOf(layer)),
        passThrough,
        blendMode: passThrough ? 'normal' : layer.blendMode,
        clipped: layer.clipped,
        alphaLocked: layer.alphaLocked,
        mask: mask && (await partOf(mask)),
        children: layer.kind === 'group' ? await levelOf(layer.id) : undefined,
        flattened: rendered(() => stepsAlone(layer)),
      });
    }
    return level;
  }

  const stack = withLoneGroupIsolated(await levelOf(null));
  return { stack, merged: await rendered(() => layerSteps(layers)).load(), losses };
}
