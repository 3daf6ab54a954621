import { IDENTITY, type Transform } from '@pegbar/model';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import {
  compose,
  isShift,
  isWholePixelShift,
  rectOfSize,
  transformedBounds,
  type Size,
} from '../geometry.ts';
import { smoothedRect } from '../smoothing.ts';
import type { DrawStep, LiveStep } from '../steps/draw-step.ts';
import { drawSteps } from '../steps/draw-steps.ts';
import { EVERYWHERE, type StepCanvas } from '../steps/step-canvas.ts';
import { ClipOp, FilterMode, MipmapMode, TileMode } from './enums.ts';
import type { SkiaApi } from './graphics.ts';
import { Mosaic, type Raster } from './mosaic.ts';
import { opaqueFilter, paintFor } from './paints.ts';

export interface SkiaSource {
  /** An image that is not loaded is left out, along with whatever it masks or is the base of. */
  imageOf(key: string): Raster | undefined;
  /** Draws a live layer's pixels, in its sequence's coordinates: on nothing, unless it only adds. It may be called twice for one picture. */
  drawLive?(layerId: string, canvas: SkCanvas): void;
  /** Whether a live layer neither erases nor cuts anything, and so needs no group of its own. */
  readonly liveOnlyAdds?: ((layerId: string) => boolean) | undefined;
  /** `pixels` shows square pixels, for high zoom. A layer that is itself scaled or turned stays smooth. */
  readonly sampling?: 'smooth' | 'pixels';
  /** For a view near full size, where they only cost time and memory. A layer that is itself scaled keeps its own. */
  readonly withoutMipmaps?: boolean;
}

function viewOf(canvas: SkCanvas): Transform {
  const matrix = canvas.getTotalMatrix();
  const [a = 1, c = 0, e = 0, b = 0, d = 1, f = 0] = matrix.get();
  matrix.dispose();
  return [a, b, c, d, e, f];
}

function sizeOf(image: Raster): Size {
  return { width: image.width(), height: image.height() };
}

function skiaStepCanvas(skia: SkiaApi, canvas: SkCanvas, source: SkiaSource): StepCanvas {
  const view = viewOf(canvas);
  const keepsPixels = (transform: Transform) =>
    source.sampling === 'pixels'
      ? isShift(transform)
      : isWholePixelShift(view) && isWholePixelShift(transform);

  function drawLive({ layerId, transform: [a, b, c, d, e, f] = IDENTITY }: LiveStep) {
    canvas.save();
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    source.drawLive?.(layerId, canvas);
    canvas.restore();
  }

  // `drawImage` would repeat the outermost pixels up to a hard edge. A decal fades into nothing instead,
  // just as the layer would if it had not been cropped to its ink.
  function drawSmoothly(image: Raster, transform: Transform, paint: SkPaint) {
    const rect = smoothedRect(sizeOf(image), compose(view, transform));
    if (!rect) return;
    const [a, b, c, d, e, f] = transform;
    const mipmaps = source.withoutMipmaps && isShift(transform) ? MipmapMode.None : MipmapMode.Linear;
    canvas.save();
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    if (image instanceof Mosaic) {
      image.draw(skia, canvas, rect, paint, { filter: FilterMode.Linear, mipmaps });
    } else {
      const shader = image.makeShaderOptions(TileMode.Decal, TileMode.Decal, FilterMode.Linear, mipmaps);
      paint.setShader(shader);
      canvas.drawRect(rect, paint);
      paint.setShader(null);
      shader.dispose();
    }
    canvas.restore();
  }

  function drawSharply(image: Raster, x: number, y: number, paint: SkPaint) {
    if (!(image instanceof Mosaic)) return canvas.drawImage(image, x, y, paint);
    canvas.save();
    canvas.translate(x, y);
    const sampling = { filter: FilterMode.Nearest, mipmaps: MipmapMode.None };
    image.draw(skia, canvas, rectOfSize(sizeOf(image)), paint, sampling);
    canvas.restore();
  }

  return {
    boundsOf({ key, transform }) {
      const image = source.imageOf(key);
      const rect = image && smoothedRect(sizeOf(image), compose(view, transform));
      return rect && transformedBounds(transform, rect);
    },
    drawBitmap({ key, transform }, mix) {
      const image = source.imageOf(key);
      if (!image) return;
      const paint = paintFor(skia, mix);
      if (keepsPixels(transform)) drawSharply(image, transform[4], transform[5], paint);
      else drawSmoothly(image, transform, paint);
    },
    drawLive: source.drawLive && drawLive,
    liveOnlyAdds: source.liveOnlyAdds,
    beginGroup(group) {
      canvas.save();
      // A clip, and not `saveLayer`'s bounds: those are only a hint, which a backdrop filter overrules.
      if (group.bounds.width < EVERYWHERE.width) canvas.clipRect(group.bounds, ClipOp.Intersect, false);
      canvas.saveLayer(paintFor(skia, group), null, group.onSolidBackdrop ? opaqueFilter(skia) : null);
    },
    endGroup() {
      canvas.restore();
      canvas.restore();
    },
  };
}

/** Draws under the canvas's matrix and clip. Blend modes see all that the canvas holds, so paper comes after. */
export function drawWithSkia(
  skia: SkiaApi,
  canvas: SkCanvas,
  steps: readonly DrawStep[],
  source: SkiaSource,
): void {
  drawSteps(skiaStepCanvas(skia, canvas, source), steps);
}

/** Slides white paper under what has been drawn. */
export function drawPaperWithSkia(skia: SkiaApi, canvas: SkCanvas, size: Size): void {
  canvas.drawRect(rectOfSize(size), paintFor(skia, { operator: 'destination-over', opacity: 1 }));
}
