import { LIMITS, type Transform } from '@pegbar/model';
import {
  drawWithSkia,
  intersectionOf,
  isWholePixelShift,
  rectOfSize,
  SkiaBlend,
  smoothedRect,
  transformedBounds,
  translation,
  unionOf,
  type Graphics,
  type Point,
  type Rect,
} from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Ink } from './ink.ts';
import { areAllZero, areEqual, pixelWords, trim } from './trim.ts';

/** A layer's pixels, and where they lie on the canvas. */
export interface Bitmap {
  readonly image: SkImage;
  readonly transform: Transform;
}

export interface InkedBitmap {
  /** A new image, cropped to its ink and at a whole-pixel shift, or undefined if the layer is now empty. */
  readonly bitmap: Bitmap | undefined;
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

/** Lays ink onto a layer, or gives undefined if no pixel changes. Leaves `base` and `ink` to the caller. */
export function applyInk(graphics: Graphics, base: Bitmap | undefined, ink: Ink): InkedBitmap | undefined {
  const baseBounds = base && boundsOf(base);
  const reach = reachOf(ink, baseBounds);
  if (!reach) return undefined;
  const whole = unionOf(baseBounds, reach);
  if (Math.max(whole.width, whole.height) > LIMITS.bitmapSidePx) throw new BitmapTooLargeError(whole);

  const surface = graphics.makeSurface(whole.width, whole.height);
  let before: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-whole.x, -whole.y);
    if (base) copyBitmap(graphics, canvas, base);
    const old = (before = surface.makeImageSnapshot(relativeTo(whole, reach)));
    if (ink.drawSparsely) ink.drawSparsely(canvas);
    else ink.draw(canvas);

    const pixelsIn = (strip: Rect) => pixelWords(canvas, relativeTo(whole, strip));
    const inked = trim(reach, (strip) =>
      areEqual(pixelsIn(strip), pixelWords(old, relativeTo(reach, strip))),
    );
    if (!inked) return undefined;
    const extent = unionOf(baseBounds, inked);
    const crop = trim(extent, (strip) => areAllZero(pixelsIn(strip)));
    return {
      bitmap: crop && {
        image: surface.makeImageSnapshot(relativeTo(whole, crop)),
        transform: translation(crop.x, crop.y),
      },
      changed: base && !isWholePixelShift(base.transform) ? extent : inked,
    };
  } finally {
    before?.dispose();
    surface.dispose();
  }
}

function boundsOf({ image, transform }: Bitmap): Rect | undefined {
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
  return { ...rect, x: rect.x - origin.x, y: rect.y - origin.y };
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
