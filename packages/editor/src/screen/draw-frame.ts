import type { Picture, Transform } from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import {
  ClipOp,
  drawPaperWithSkia,
  drawWithSkia,
  rectOfSize,
  SkiaBlend,
  type DrawStep,
  type SkiaApi,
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

/** Draws onion skins, in their sequence's pixels. */
export type DrawSkins = (canvas: SkCanvas, how: Pick<Tint, 'operator' | 'isReduced'>) => void;

interface Frame extends Pick<Editing, 'graphics' | 'images' | 'canvasSize'> {
  readonly steps: readonly DrawStep[];
  /** From the frame's pixels to the target's units. */
  readonly transform: Transform;
  /** Shows what lies beyond the frame too, on paper of this colour. */
  readonly outerPaperHex?: string | undefined;
  /** The camera's. */
  readonly opacity?: number | undefined;
  readonly sampling?: 'smooth' | 'pixels';
  readonly withoutMipmaps?: boolean;
  readonly live?: ReadonlyMap<string, LiveLayer>;
  readonly skins?: Skins | undefined;
}

interface Skins {
  readonly draw: DrawSkins;
  /** They lie above this many of the steps, and under the rest. */
  readonly stepsBelow: number;
  /** From their sequence's pixels to the frame's. */
  readonly placement: Transform;
  readonly isReduced: boolean;
}

function drawSkins(
  canvas: SkCanvas,
  { draw, placement, isReduced }: Skins,
  operator: Tint['operator'],
): void {
  const [a, b, c, d, e, f] = placement;
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  draw(canvas, { operator, isReduced });
  canvas.restore();
}

function wash(
  skia: SkiaApi,
  canvas: SkCanvas,
  hex: string,
  alpha: number,
  blend: 'SrcOver' | 'DstOver',
): void {
  const color = skia.Color(hex);
  color[3] = alpha;
  canvas.drawColor(color, SkiaBlend[blend]);
}

/** Draws a frame on its paper. The canvas must be transparent there. */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  const { graphics, images, canvasSize, steps, sampling, withoutMipmaps, live, skins } = frame;
  const { outerPaperHex, opacity = 1 } = frame;
  const { skia } = graphics;
  const source = { imageOf: (key: string) => images.rasterOf(key), sampling, withoutMipmaps };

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
  if (!outerPaperHex) canvas.clipRect(rectOfSize(canvasSize), ClipOp.Intersect, b !== 0);
  const drawSteps = (some: readonly DrawStep[]) =>
    drawWithSkia(skia, canvas, some, { ...source, drawLive, liveOnlyAdds });
  if (skins?.stepsBelow) {
    drawSteps(steps.slice(0, skins.stepsBelow));
    drawSkins(canvas, skins, 'normal');
    drawSteps(steps.slice(skins.stepsBelow));
  } else {
    drawSteps(steps);
    // With nothing to lie above, they slide in under the drawing as the paper does, where no blend mode sees them.
    if (skins) drawSkins(canvas, skins, 'destination-over');
  }
  drawPaperWithSkia(skia, canvas, canvasSize);
  if (outerPaperHex) wash(skia, canvas, outerPaperHex, 1, 'DstOver');
  // On white paper this is the same as fading the picture, and needs no buffer.
  if (opacity < 1) wash(skia, canvas, '#FFFFFF', 1 - opacity, 'SrcOver');
  canvas.restore();
}
