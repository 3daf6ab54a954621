import {
  ClipOp,
  drawToImage,
  FilterMode,
  MipmapMode,
  PaintStyle,
  readPixels,
  widened,
  type Graphics,
  type Point,
  type Rect,
  type SkiaApi,
} from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { drawGuide } from '../screen/guides.ts';

/** Pixels on each side of the sampled one. */
const AROUND_PX = 5;
const SIDE_PX = 2 * AROUND_PX + 1;
// In points.
const LOUPE_RADIUS = 44;
const RING_WIDTH = 12;
/** The loupe stands clear of the finger. */
const LOUPE_OFFSET = 84;

export interface Loupe {
  readonly at: Point;
  readonly pixels: SkImage;
  readonly hex: string;
}

/** Above the pointer, or else beside it, since the hand hides what is below. It is always whole. */
function loupeCentre({ x, y }: Point, room: Rect): Point {
  const reach = LOUPE_RADIUS + RING_WIDTH;
  const [left, right] = [room.x + reach, room.x + room.width - reach];
  if (y - LOUPE_OFFSET >= reach) return { x: Math.max(left, Math.min(x, right)), y: y - LOUPE_OFFSET };
  return { x: x - LOUPE_OFFSET >= left ? x - LOUPE_OFFSET : x + LOUPE_OFFSET, y: reach };
}

/** The ring shows the colour under the pointer above, and the current one below. */
export function drawLoupe(
  skia: SkiaApi,
  canvas: SkCanvas,
  { at, pixels, hex }: Loupe,
  currentHex: string,
): void {
  const cell = (2 * LOUPE_RADIUS) / SIDE_PX;
  const circle = skia.Path.Circle(0, 0, LOUPE_RADIUS);
  const ring = skia.Paint();
  canvas.save();
  canvas.translate(at.x, at.y);

  canvas.save();
  canvas.clipPath(circle, ClipOp.Intersect, true);
  canvas.scale(cell, cell);
  canvas.drawImageOptions(pixels, -SIDE_PX / 2, -SIDE_PX / 2, FilterMode.Nearest, MipmapMode.None, ring);
  canvas.restore();

  const radius = LOUPE_RADIUS + RING_WIDTH / 2 - 1;
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  ring.setStyle(PaintStyle.Stroke);
  ring.setStrokeWidth(RING_WIDTH);
  ring.setColor(skia.Color(currentHex));
  canvas.drawOval(oval, ring);
  ring.setColor(skia.Color(hex));
  canvas.drawArc(oval, 180, 180, false, ring);
  drawGuide(skia, (paint) => {
    canvas.drawCircle(0, 0, LOUPE_RADIUS + RING_WIDTH, paint);
    canvas.drawRect({ x: -cell / 2, y: -cell / 2, width: cell, height: cell }, paint);
  });
  canvas.restore();
  ring.dispose();
  circle.dispose();
}

/** Looks at one `pixel` of what `draw` draws. The pointer is `at` a point of `room`. The caller disposes `pixels`. */
export function loupeOver(
  graphics: Graphics,
  { pixel, at, room }: { readonly pixel: Point; readonly at: Point; readonly room: Rect },
  draw: (canvas: SkCanvas) => void,
): Loupe {
  const area = widened({ x: Math.floor(pixel.x), y: Math.floor(pixel.y), width: 1, height: 1 }, AROUND_PX);
  const pixels = drawToImage(graphics, area, draw);
  const color = readPixels(pixels, { x: AROUND_PX, y: AROUND_PX, width: 1, height: 1 }).data.subarray(0, 3);
  const hex = `#${Array.from(color, (part) => part.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
  return { at: loupeCentre(at, room), pixels, hex };
}
