import type { SkImageFilter, SkPaint } from '@shopify/react-native-skia';
import type { Mix, Operator } from '../steps/step-canvas.ts';
import { SkiaBlend } from './enums.ts';
import type { SkiaApi } from './graphics.ts';

const SKIA_BLENDS = {
  normal: SkiaBlend.SrcOver,
  multiply: SkiaBlend.Multiply,
  screen: SkiaBlend.Screen,
  overlay: SkiaBlend.Overlay,
  add: SkiaBlend.Plus,
  darken: SkiaBlend.Darken,
  lighten: SkiaBlend.Lighten,
  'source-atop': SkiaBlend.SrcATop,
  'destination-in': SkiaBlend.DstIn,
  'destination-over': SkiaBlend.DstOver,
} as const satisfies Record<Operator, number>;

// prettier-ignore
const MAKE_OPAQUE = [
  1, 0, 0, 0, 0,
  0, 1, 0, 0, 0,
  0, 0, 1, 0, 0,
  0, 0, 0, 0, 1,
];

// These few objects last as long as Skia does, because setting a blend mode is slow in a browser.
const paintsBySkia = new WeakMap<SkiaApi, Partial<Record<Operator, SkPaint>>>();
const opaqueFilters = new WeakMap<SkiaApi, SkImageFilter>();

/** A shared white paint, good until the next call. Skia copies a paint whenever it is used. */
export function paintFor(skia: SkiaApi, { operator, opacity }: Mix): SkPaint {
  let paints = paintsBySkia.get(skia);
  if (!paints) paintsBySkia.set(skia, (paints = {}));
  let paint = paints[operator];
  if (!paint) {
    paint = paints[operator] = skia.Paint();
    paint.setAntiAlias(false);
    paint.setColor(skia.Color('#ffffff'));
    paint.setBlendMode(SKIA_BLENDS[operator]);
  }
  paint.setAlphaf(opacity);
  return paint;
}

export function opaqueFilter(skia: SkiaApi): SkImageFilter {
  let filter = opaqueFilters.get(skia);
  if (!filter) {
    const colorFilter = skia.ColorFilter.MakeMatrix(MAKE_OPAQUE);
    opaqueFilters.set(skia, (filter = skia.ImageFilter.MakeColorFilter(colorFilter, null)));
    colorFilter.dispose();
  }
  return filter;
}
