import type { Picture, Transform } from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import { ClipOp, drawPaperWithSkia, drawWithSkia, rectOfSize, type DrawStep } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Editing } from '../editing/editing.ts';
import { stepsOfPicture } from '../editing/flatten.ts';

/** A layer with wet ink on it. */
export interface LiveLayer {
  readonly layer: Picture;
  readonly inks: readonly Ink[];
}

interface Frame extends Pick<Editing, 'graphics' | 'images' | 'canvasSize'> {
  readonly steps: readonly DrawStep[];
  /** From canvas pixels to the target's units. */
  readonly transform: Transform;
  readonly sampling?: 'smooth' | 'pixels';
  readonly live?: ReadonlyMap<string, LiveLayer>;
}

/** Draws a frame on its paper. The canvas must be transparent there. */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  const { graphics, images, canvasSize, steps, sampling, live } = frame;
  const { skia } = graphics;
  const source = { imageOf: (key: string) => images.get(key), sampling };

  function drawLive(layerId: string, target: SkCanvas): void {
    const { layer, inks = [] } = live?.get(layerId) ?? {};
    if (layer) drawWithSkia(skia, target, stepsOfPicture(layer), source);
    for (const ink of inks) ink.draw(target, sampling);
  }

  const [a, b, c, d, e, f] = frame.transform;
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  // Only a turned canvas has slanted edges to smooth, and a plain clip is much cheaper.
  canvas.clipRect(rectOfSize(canvasSize), ClipOp.Intersect, b !== 0);
  drawWithSkia(skia, canvas, steps, { ...source, drawLive });
  drawPaperWithSkia(skia, canvas, canvasSize);
  canvas.restore();
}
