import {
  FilterMode,
  MipmapMode,
  rectOfSize,
  shrunkToFit,
  sizeToFit,
  type Graphics,
  type Size,
} from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import { drawInBands } from '../bitmaps/draw-in-bands.ts';

/** About a frame's worth of drawing in a browser, with each filter. */
const LINEAR_BAND_PIXELS = 250_000;
const CUBIC_BAND_PIXELS = 40_000;
const CATMULL_ROM = [0, 0.5] as const;

/** Takes over `image`, of which it uses the top left part of size `from`. */
function resample(graphics: Graphics, image: SkImage, from: Size, to: Size): Promise<SkImage> {
  return drawInBands(graphics, to, LINEAR_BAND_PIXELS, (canvas) =>
    canvas.drawImageRectOptions(image, rectOfSize(from), rectOfSize(to), FilterMode.Linear, MipmapMode.None),
  ).finally(() => image.dispose());
}

const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** An odd last pixel is left out, so that each new pixel is the mean of exactly two. */
function halving(side: number, goal: number): [from: number, to: number] {
  return side >= 2 * goal ? [side - (side % 2), side >> 1] : [side, side];
}

/**
 * Takes over `image`. Skia's filters skip pixels at any ratio but a half, which breaks up thin lines. So it is
 * only ever halved, with one enlargement on the way to make the halves come out at the right size.
 */
export async function shrinkToFit(graphics: Graphics, image: SkImage, within: Size): Promise<SkImage> {
  const goal = shrunkToFit(sizeOf(image), within);
  // Redrawing drops the colour profile that a native image carries.
  if (goal.width === image.width() && goal.height === image.height())
    return resample(graphics, image, goal, goal);

  const double = { width: 2 * goal.width, height: 2 * goal.height };
  let shrunk = image;
  while (shrunk.width() > double.width || shrunk.height() > double.height) {
    const [fromWidth, width] = halving(shrunk.width(), goal.width);
    const [fromHeight, height] = halving(shrunk.height(), goal.height);
    shrunk = await resample(graphics, shrunk, { width: fromWidth, height: fromHeight }, { width, height });
  }
  return resample(graphics, await resample(graphics, shrunk, sizeOf(shrunk), double), double, goal);
}

/** Takes over `image`. A layer's transform could enlarge it too, but would feather its edges. */
export async function enlargeToFit(graphics: Graphics, image: SkImage, within: Size): Promise<SkImage> {
  if (image.width() >= within.width || image.height() >= within.height) return image;
  const goal = sizeToFit(sizeOf(image), within);
  return drawInBands(graphics, goal, CUBIC_BAND_PIXELS, (canvas) =>
    canvas.drawImageRectCubic(image, rectOfSize(sizeOf(image)), rectOfSize(goal), ...CATMULL_ROM),
  ).finally(() => image.dispose());
}
