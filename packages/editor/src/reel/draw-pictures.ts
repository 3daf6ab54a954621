import {
  FilterMode,
  MipmapMode,
  rectOfSize,
  sizeToFit,
  SkiaBlend,
  type Rect,
  type SkiaApi,
} from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

/** How the lanes share a display. */
export interface Arrangement {
  /** In points, for each lane. Its picture is fitted into it. */
  readonly areas: readonly Rect[];
  /** For two lanes in one area: how opaque the second is, or `changes` to colour what only one of them has. */
  readonly mix?: number | 'changes';
}

/** What only the first lane has, and only the second. They add up to white, so what both have stays grey. */
export const CHANGE_COLORS = ['#FF6600', '#0099FF'] as const;

/** Below this many device pixels to one of the picture's, thin lines would break up unless they were averaged. */
const REDUCED_BELOW = 0.5;
const LUMA = [0.2126, 0.7152, 0.0722];

/** Where a lane is dark, it takes its light out of the sum, and the other lane's colour is what is left. */
function lightIn(skia: SkiaApi, color: string) {
  const rows = Array.from(skia.Color(color).subarray(0, 3)).flatMap((share) => [
    ...LUMA.map((l) => l * share),
    0,
    0,
  ]);
  return skia.ColorFilter.MakeMatrix([...rows, 0, 0, 0, 1, 0]);
}

export function drawPictures(
  skia: SkiaApi,
  canvas: SkCanvas,
  images: readonly SkImage[],
  { areas, mix }: Arrangement,
  pixelRatio: number,
): void {
  for (const [lane, area] of areas.entries()) {
    const image = images[lane];
    if (!image) continue;
    const size = { width: image.width(), height: image.height() };
    const { width, height } = sizeToFit(size, area);
    const [x, y] = [area.x + (area.width - width) / 2, area.y + (area.height - height) / 2];

    const paint = skia.Paint();
    const filter = mix === 'changes' ? lightIn(skia, CHANGE_COLORS[1 - lane]!) : null;
    paint.setColorFilter(filter);
    if (lane > 0 && filter) paint.setBlendMode(SkiaBlend.Plus);
    if (lane > 0 && typeof mix === 'number') paint.setAlphaf(mix);
    const mipmaps = (width * pixelRatio) / size.width < REDUCED_BELOW ? MipmapMode.Linear : MipmapMode.None;
    const place = { x: Math.round(x), y: Math.round(y), width, height };
    canvas.drawImageRectOptions(image, rectOfSize(size), place, FilterMode.Linear, mipmaps, paint);
    paint.dispose();
    filter?.dispose();
  }
}
