import type { Picture, Transform } from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import {
  ClipOp,
  drawPaperWithSkia,
  drawWithSkia,
  rectOfSize,
  type DrawStep,
  type Tint,
} from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Editing } from '../editing/editing.ts';
import { stepsOfPicture } from '../editing/flatten.ts';

/** A layer with wet ink on it. */
export interface LiveLayer {
  readonly layer: Picture;
  readonly inks: readonly Ink[];
  /** All its ink lies plainly on top, and may differ from the finished layer by rounding. */
  readonly onlyAdds?: boolean;
}

/** Draws onion skins, in canvas pixels. */
export type DrawSkins = (canvas: SkCanvas, how: Pick<Tint, 'operator' | 'isReduced'>) => void;

interface Frame extends Pick<Editing, 'graphics' | 'images' | 'canvasSize'> {
  readonly steps: readonly DrawStep[];
  /** From canvas pixels to the target's units. */
  readonly transform: Transform;
  readonly sampling?: 'smooth' | 'pixels';
  readonly withoutMipmaps?: boolean;
  readonly live?: ReadonlyMap<string, LiveLayer>;
  /** They lie above the first `stepsBelow` steps, and under the rest. */
  readonly skins?:
    { readonly draw: DrawSkins; readonly stepsBelow: number; readonly isReduced: boolean } | undefined;
}

/** Draws a frame on its paper. The canvas must be transparent there. */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  const { graphics, images, canvasSize, steps, sampling, withoutMipmaps, live, skins } = frame;
  const { skia } = graphics;
  const source = { imageOf: (key: string) => images.get(key), sampling, withoutMipmaps };

  function drawLive(layerId: string, target: SkCanvas): void {
    const { layer, inks = [] } = live?.get(layerId) ?? {};
    if (layer) drawWithSkia(skia, target, stepsOfPicture(layer), source);
    for (const ink of inks) ink.draw(target, sampling);
  }

  const liveOnlyAdds = (layerId: string) => live?.get(layerId)?.onlyAdds === true;

  const [a, b, c, d, e, f] = frame.transform;
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  // Only a turned canvas has slanted edges to smooth, and a plain clip is much cheaper.
  canvas.clipRect(rectOfSize(canvasSize), ClipOp.Intersect, b !== 0);
  const drawSteps = (some: readonly DrawStep[]) =>
    drawWithSkia(skia, canvas, some, { ...source, drawLive, liveOnlyAdds });
  if (skins?.stepsBelow) {
    drawSteps(steps.slice(0, skins.stepsBelow));
    skins.draw(canvas, { operator: 'normal', isReduced: skins.isReduced });
    drawSteps(steps.slice(skins.stepsBelow));
  } else {
    drawSteps(steps);
    // With nothing to lie above, they slide in under the drawing as the paper does, where no blend mode sees them.
    skins?.draw(canvas, { operator: 'destination-over', isReduced: skins.isReduced });
  }
  drawPaperWithSkia(skia, canvas, canvasSize);
  canvas.restore();
}
