import { ancestorsOf, withDependents, type LayerNode, type Picture } from '@pegbar/model';
import { applyInk, type Bitmap, type Ink } from '@pegbar/paint';
import {
  drawWithSkia,
  isWholePixelShift,
  layerSteps,
  rectOfSize,
  smoothedRect,
  transformedBounds,
  unionOf,
  type DrawStep,
  type Rect,
} from '@pegbar/render';
import type { Editing } from './editing.ts';

type Parts = Pick<Editing, 'graphics' | 'images'>;

/** The selected layers with their contents and masks, as if they were a drawing of their own. */
export function stepsOfSelected(layers: readonly LayerNode[], selected: readonly LayerNode[]): DrawStep[] {
  const taken = new Set(selected.flatMap((layer) => withDependents(layers, layer)));
  // The groups around them keep their order, but change nothing.
  const around = new Set([...taken].flatMap((layer) => ancestorsOf(layers, layer)));
  return layerSteps(
    layers.flatMap((layer) => {
      if (!taken.has(layer)) {
        return around.has(layer)
          ? { ...layer, opacity: 1, visible: true, clipped: false, passThrough: true }
          : [];
      }
      // A mask that is selected without its layer counts as plain pixels.
      return [...taken].some(({ id }) => id === layer.maskOf) ? layer : { ...layer, maskOf: null };
    }),
  );
}

/** A layer's own pixels, whatever its settings. */
export function stepsOfPicture({ bitmapKey: key, transform }: Picture): DrawStep[] {
  return key === null ? [] : [{ type: 'bitmap', key, transform, blend: 'normal', opacity: 1 }];
}

/** The whole pixels that some steps may cover. Their images must be loaded. */
export function boundsOfSteps(
  { images }: Pick<Parts, 'images'>,
  steps: readonly DrawStep[],
): Rect | undefined {
  let bounds: Rect | undefined;
  for (const step of steps) {
    if (step.type === 'live') continue;
    let own: Rect | undefined;
    if (step.type === 'bitmap') {
      const image = images.rasterOf(step.key);
      const size = image && { width: image.width(), height: image.height() };
      // A scaled or turned layer is drawn with a soft edge, which reaches past its rectangle.
      const rect =
        size && (isWholePixelShift(step.transform) ? rectOfSize(size) : smoothedRect(size, step.transform));
      own = rect && transformedBounds(step.transform, rect);
    } else {
      own = boundsOfSteps({ images }, step.type === 'clip' ? step.base : step.steps);
    }
    if (own) bounds = unionOf(bounds, own);
  }
  return bounds;
}

/** Steps as ink for an empty layer. Their images must be loaded. */
export function inkOfSteps(parts: Parts, steps: readonly DrawStep[]): Ink {
  const { graphics, images } = parts;
  return {
    mode: 'paint',
    bounds: boundsOfSteps(parts, steps),
    draw: (canvas) => drawWithSkia(graphics.skia, canvas, steps, { imageOf: (key) => images.get(key) }),
  };
}

/** One new bitmap, cropped to its ink, that keeps what lies off the canvas. Undefined if there is no ink. */
export function flatten(parts: Parts, steps: readonly DrawStep[]): Bitmap | undefined {
  return applyInk(parts.graphics, undefined, inkOfSteps(parts, steps))?.bitmap;
}

/** A new bitmap of a picture with ink on it, even if the ink changes nothing. The picture's image must be loaded. */
export function inkedPicture(parts: Parts, picture: Picture, ink: Ink): Bitmap | undefined {
  const inked = applyInk(parts.graphics, parts.images.bitmapOf(picture), ink);
  return inked ? inked.bitmap : flatten(parts, stepsOfPicture(picture));
}
