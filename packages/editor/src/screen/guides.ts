import { PaintStyle, type SkiaApi } from '@pegbar/render';
import type { SkPaint } from '@shopify/react-native-skia';

const DASHES = [5, 5];

/** Draws a thin line twice, dark on light, so that it shows on any artwork. */
export function drawGuide(
  skia: SkiaApi,
  draw: (paint: SkPaint) => void,
  { dashed = false, weight = 1 } = {},
): void {
  const paint = skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setColor(skia.Color(dashed ? '#FFFFFFFF' : '#FFFFFFB0'));
  paint.setStrokeWidth(dashed ? 1.5 : weight + 2);
  draw(paint);

  const dashes = dashed ? skia.PathEffect.MakeDash(DASHES, 0) : null;
  paint.setPathEffect(dashes);
  paint.setColor(skia.Color('#000000C0'));
  paint.setStrokeWidth(dashed ? 1.5 : weight);
  draw(paint);
  dashes?.dispose();
  paint.dispose();
}
