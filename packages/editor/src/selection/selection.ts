import type { Ink } from '@pegbar/paint';
import {
  ClipOp,
  drawToImage,
  intersectionOf,
  PaintStyle,
  pixelBoundsOf,
  SkiaBlend,
  type Graphics,
  type Point,
  type Rect,
  type SkiaApi,
} from '@pegbar/render';
import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A closed outline in canvas pixels. */
export type Outline = readonly Point[];

/** The lasso's selection. It stays while the playhead moves, so that one edit can be repeated on each drawing. */
export type Selection = StoreApi<{ readonly outline: Outline | undefined }>;

export function createSelection(): Selection {
  return createStore(() => ({ outline: undefined }));
}

export function withPath(skia: SkiaApi, outline: Outline, use: (path: SkPath) => void): void {
  const path = skia.Path.Polygon([...outline], true);
  use(path);
  path.dispose();
}

/** The ink, cut to an outline with a smooth edge. */
export function inkInside(skia: SkiaApi, outline: Outline | undefined, ink: Ink): Ink {
  if (!outline) return ink;
  const area = pixelBoundsOf(outline);
  const clipped = (canvas: SkCanvas, draw: () => void) => {
    canvas.save();
    withPath(skia, outline, (path) => canvas.clipPath(path, ClipOp.Intersect, true));
    draw();
    canvas.restore();
  };
  return {
    mode: ink.mode,
    get bounds() {
      return ink.bounds && intersectionOf(ink.bounds, area);
    },
    draw: (canvas, sampling) => clipped(canvas, () => ink.draw(canvas, sampling)),
    drawSparsely: (canvas) =>
      clipped(canvas, () => (ink.drawSparsely ? ink.drawSparsely(canvas) : ink.draw(canvas))),
  };
}

/** Wide enough to take in every pixel that `inkInside` may touch. */
const EDGE_WIDTH_PX = 1.5;

function pixelsOf(outline: Outline): Rect {
  const { x, y, width, height } = pixelBoundsOf(outline);
  return { x: x - 1, y: y - 1, width: width + 2, height: height + 2 };
}

/**
 * Lifting and clearing take each pixel whole or not at all. With a smooth edge, pixels that were cut and put back
 * would show a seam, and paint that was laid inside the selection would leave a rim behind.
 */
function drawWholePixels(
  graphics: Graphics,
  canvas: SkCanvas,
  outline: Outline,
  blend: 'DstIn' | 'DstOut',
): void {
  const area = pixelsOf(outline);
  const paint = graphics.skia.Paint();
  paint.setAntiAlias(false);
  const mask = drawToImage(graphics, area, (maskCanvas) =>
    withPath(graphics.skia, outline, (path) => {
      maskCanvas.drawPath(path, paint);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(EDGE_WIDTH_PX);
      paint.setStrokeMiter(1);
      maskCanvas.drawPath(path, paint);
    }),
  );
  paint.setBlendMode(SkiaBlend[blend]);
  canvas.drawImage(mask, area.x, area.y, paint);
  mask.dispose();
  paint.dispose();
}

/** Ink that clears what lies inside an outline. */
export function eraserOf(graphics: Graphics, outline: Outline): Ink {
  return {
    mode: 'erase',
    bounds: pixelsOf(outline),
    draw: (canvas) => drawWholePixels(graphics, canvas, outline, 'DstOut'),
  };
}

/** What `eraserOf` would take from some ink. Only for an empty layer. */
export function partInside(graphics: Graphics, outline: Outline | undefined, ink: Ink): Ink {
  if (!outline) return ink;
  return {
    mode: 'paint',
    bounds: ink.bounds && intersectionOf(ink.bounds, pixelsOf(outline)),
    draw(canvas) {
      ink.draw(canvas);
      drawWholePixels(graphics, canvas, outline, 'DstIn');
    },
  };
}
