import { LIMITS, type Transform } from '@pegbar/model';
import {
  drawWithSkia,
  intersectionOf,
  isWholePixelShift,
  Mosaic,
  rectOfRaster,
  rectOfSize,
  shiftedBy,
  SkiaBlend,
  smoothedRect,
  transformedBounds,
  translation,
  unionOf,
  type Graphics,
  type Point,
  type Raster,
  type Rect,
} from '@pegbar/render';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Ink } from './ink.ts';
import { areAllZero, areEqual, pixelWords, trim } from './trim.ts';

/** A layer's pixels, and where they lie on the canvas. */
export interface Bitmap<Image extends Raster = SkImage> {
  readonly image: Image;
  readonly transform: Transform;
}

export interface InkedBitmap<Image extends Raster = SkImage> {
  /** A new image, cropped to its ink and at a whole-pixel shift, or undefined if the layer is now empty. */
  readonly bitmap: Bitmap<Image> | undefined;
  /** In canvas coordinates. Outside it the layer is as it was; a resampled layer lies wholly inside it. */
  readonly changed: Rect;
}

export class BitmapTooLargeError extends Error {
  override readonly name = 'BitmapTooLargeError';

  constructor({ width, height }: Rect) {
    super(
      `This would make the layer ${width} by ${height} pixels, and the limit is ${LIMITS.bitmapSidePx} a side. ` +
        'Move or shrink the layer, or paint on a new one.',
    );
  }
}

/** Above this, copying a whole layer for each stroke costs more than keeping it in tiles. It is a little over 720p. */
const MOST_COPIED_PX = 1_100_000;

/** Lays ink onto a layer, or gives undefined if no pixel changes. Leaves `base` and `ink` to the caller. */
export function applyInk(graphics: Graphics, base: Bitmap | undefined, ink: Ink): InkedBitmap | undefined {
  const baseBounds = base && boundsOf(base);
  const reach = reachOf(ink, baseBounds);
  if (!reach) return undefined;
  const window = withinLimit(unionOf(baseBounds, reach));
  const drawBase = (canvas: SkCanvas) => base && copyBitmap(graphics, canvas, base);
  return withInkLaid(graphics, { window, reach, drawBase, ink }, (surface, inked) => {
    const extent = unionOf(baseBounds, inked);
    const canvas = surface.getCanvas();
    const crop = trim(extent, (strip) => areAllZero(pixelWords(canvas, relativeTo(window, strip))));
    return {
      bitmap: crop && {
        image: surface.makeImageSnapshot(relativeTo(window, crop)),
        transform: translation(crop.x, crop.y),
      },
      changed: base && !isWholePixelShift(base.transform) ? extent : inked,
    };
  });
}

/** Whether `applyInkInTiles` can take this ink, and would be the quicker. */
export function suitsTiles(base: Bitmap<Raster>, ink: Ink): boolean {
  if (!isWholePixelShift(base.transform)) return false;
  const bounds = boundsOf(base)!;
  const { width, height } = unionOf(reachOf(ink, bounds), bounds);
  return base.image instanceof Mosaic || width * height > MOST_COPIED_PX;
}

/** Gives the pixels of `applyInk` in a time that follows the ink's size alone. The rest is shared with `base`. */
export function applyInkInTiles(
  graphics: Graphics,
  base: Bitmap<Raster>,
  ink: Ink,
): InkedBitmap<Mosaic> | undefined {
  const before = Mosaic.of(base.image);
  const [, , , , x, y] = base.transform;
  const bounds = shiftedBy(rectOfRaster(before), x, y);
  const reach = reachOf(ink, bounds);
  if (!reach) return undefined;
  withinLimit(unionOf(bounds, reach));
  const ownWindow = before.windowAround(relativeTo(bounds, reach));
  const window = shiftedBy(ownWindow, x, y);
  function drawBase(canvas: SkCanvas): void {
    canvas.translate(x, y);
    before.copyTo(graphics.skia, canvas, ownWindow);
    canvas.translate(-x, -y);
  }
  return withInkLaid(graphics, { window, reach, drawBase, ink }, (surface, changed) => {
    const tiles: SkImage[] = [];
    const after = before.withTiles(relativeTo(bounds, changed), (rect) => {
      tiles.push(surface.makeImageSnapshot(relativeTo(ownWindow, rect)));
      return tiles.at(-1)!;
    });
    const extent = relativeTo(bounds, unionOf(bounds, changed));
    const isBlank = (strip: Rect) => areAllZero(new Int32Array(after.pixelsIn(strip).data.buffer));
    const crop = ink.mode === 'erase' ? trim(extent, isBlank) : extent;
    if (!crop) for (const tile of tiles) tile.dispose();
    const bitmap = crop && { image: after.croppedTo(crop), transform: translation(x + crop.x, y + crop.y) };
    return { bitmap, changed };
  });
}

function withinLimit(rect: Rect): Rect {
  if (Math.max(rect.width, rect.height) > LIMITS.bitmapSidePx) throw new BitmapTooLargeError(rect);
  return rect;
}

interface Laying {
  /** The part of the canvas that is worked on. It holds `reach`. */
  readonly window: Rect;
  readonly reach: Rect;
  readonly drawBase: (canvas: SkCanvas) => void;
  readonly ink: Ink;
}

/** Hands `use` the window with the ink on it, and the pixels that changed, unless none did. */
function withInkLaid<Result>(
  graphics: Graphics,
  { window, reach, drawBase, ink }: Laying,
  use: (surface: SkSurface, inked: Rect) => Result,
): Result | undefined {
  const surface = graphics.makeSurface(window.width, window.height);
  let before: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-window.x, -window.y);
    drawBase(canvas);
    const old = (before = surface.makeImageSnapshot(relativeTo(window, reach)));
    if (ink.drawSparsely) ink.drawSparsely(canvas);
    else ink.draw(canvas);
    const inked = trim(reach, (strip) =>
      areEqual(pixelWords(canvas, relativeTo(window, strip)), pixelWords(old, relativeTo(reach, strip))),
    );
    return inked && use(surface, inked);
  } finally {
    before?.dispose();
    surface.dispose();
  }
}

function boundsOf({ image, transform }: Bitmap<Raster>): Rect | undefined {
  const size = { width: image.width(), height: image.height() };
  const rect = isWholePixelShift(transform) ? rectOfSize(size) : smoothedRect(size, transform);
  return rect && transformedBounds(transform, rect);
}

/** Erasing and alpha lock can change only what is already there. */
function reachOf({ bounds, mode }: Ink, baseBounds: Rect | undefined): Rect | undefined {
  if (mode === 'paint') return bounds;
  return bounds && baseBounds && intersectionOf(bounds, baseBounds);
}

function relativeTo(origin: Point, rect: Rect): Rect {
  return shiftedBy(rect, -origin.x, -origin.y);
}

function copyBitmap({ skia }: Graphics, canvas: SkCanvas, { image, transform }: Bitmap): void {
  if (!isWholePixelShift(transform)) {
    // Just as the screen drew it, or the first stroke on a scaled layer would change its edges.
    const step = { type: 'bitmap', key: 'base', transform, blend: 'normal', opacity: 1 } as const;
    return drawWithSkia(skia, canvas, [step], { imageOf: () => image });
  }
  const paint = skia.Paint();
  paint.setBlendMode(SkiaBlend.Src);
  paint.setAntiAlias(false);
  canvas.drawImage(image, transform[4], transform[5], paint);
  paint.dispose();
}
