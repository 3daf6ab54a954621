import type { Transform } from '@pegbar/model';
import type { SkCanvas, SkColorFilter, SkImage } from '@shopify/react-native-skia';
import type { Mix } from '../steps/step-canvas.ts';
import { FilterMode, MipmapMode, SkiaBlend } from './enums.ts';
import type { SkiaApi } from './graphics.ts';
import { paintFor } from './paints.ts';

export interface Tint extends Mix {
  readonly colorHex: string;
  /** Whether it is shown so small that thin lines would break up without mipmaps, which cost time and memory. */
  readonly isReduced: boolean;
}

const onWhiteFilters = new WeakMap<SkiaApi, SkColorFilter>();

/**
 * Every pixel takes the colour, and is as opaque as it would be dark on white paper: alpha - luma. A matrix sees
 * straight colours, so without the paper a soft line in a light pencil would vanish.
 */
function tintFilter(skia: SkiaApi, colorHex: string): SkColorFilter {
  let onWhite = onWhiteFilters.get(skia);
  if (!onWhite)
    onWhiteFilters.set(
      skia,
      (onWhite = skia.ColorFilter.MakeBlend(skia.Color('#ffffff'), SkiaBlend.DstOver)),
    );
  const [r = 0, g = 0, b = 0] = skia.Color(colorHex);
  // prettier-ignore
  const darknessAsAlpha = skia.ColorFilter.MakeMatrix([
    0, 0, 0, 0, r,
    0, 0, 0, 0, g,
    0, 0, 0, 0, b,
    -0.299, -0.587, -0.114, 0, 1,
  ]);
  const filter = skia.ColorFilter.MakeCompose(darknessAsAlpha, onWhite);
  darknessAsAlpha.dispose();
  return filter;
}

/** Draws images as an onion skin: black line takes the colour, light fills hardly show, and white not at all. */
export function drawTinted(
  skia: SkiaApi,
  canvas: SkCanvas,
  bitmaps: readonly { readonly image: SkImage; readonly transform: Transform }[],
  tint: Tint,
): void {
  const paint = paintFor(skia, tint);
  const filter = tintFilter(skia, tint.colorHex);
  paint.setColorFilter(filter);
  try {
    for (const { image, transform } of bitmaps) {
      const [a, b, c, d, e, f] = transform;
      canvas.save();
      canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        tint.isReduced ? MipmapMode.Linear : MipmapMode.None,
        paint,
      );
      canvas.restore();
    }
  } finally {
    // The paint is shared.
    paint.setColorFilter(null);
    filter.dispose();
  }
}
