import type { SkiaApi } from '@pegbar/render';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { seededRandom } from '../seeded-random.ts';
import type { DabShape, Tip } from './tip.ts';

const SMALLEST_SPECK_PX = 0.7;

/** A felt nib: a rectangle with worn corners. */
export function chiselTip(skia: SkiaApi, key: string): Tip {
  return drawnTip(
    skia,
    { key, outline: 'box', cachedUpToPx: 32 },
    (canvas, { width, height, alpha }, paint) => {
      const corner = 0.25 * Math.min(width, height);
      paint.setAlphaf(alpha);
      canvas.drawRRect(
        { rect: { x: -width / 2, y: -height / 2, width, height }, rx: corner, ry: corner },
        paint,
      );
    },
  );
}

export interface Specks {
  readonly seed: number;
  readonly count: number;
  /** As fractions of the tip's radius. */
  readonly radii: readonly [least: number, most: number];
  readonly alphas: readonly [least: number, most: number];
}

/** Dots strewn over a disc: hairs seen end on, crumbs or drops, by their number and size. */
export function speckledTip(skia: SkiaApi, key: string, { seed, count, radii, alphas }: Specks): Tip {
  const random = seededRandom(seed);
  const between = ([least, most]: readonly [number, number], t: number) => least + (most - least) * t;
  const specks = Array.from({ length: count }, (_, n) => {
    const radius = between(radii, random() ** 2);
    // A sunflower spiral, shaken a little, leaves neither clumps nor holes.
    const distance = Math.sqrt((n + random()) / count);
    const angle = 2.4 * n + 0.8 * random();
    return {
      x: distance * Math.cos(angle),
      y: distance * Math.sin(angle),
      radius,
      alpha: between(alphas, random()),
    };
  });
  return drawnTip(skia, { key, outline: 'oval', cachedUpToPx: 160 }, (canvas, dab, paint) => {
    canvas.scale(1, dab.height / dab.width);
    for (const { x, y, radius, alpha } of specks) {
      paint.setAlphaf(alpha * dab.alpha);
      // Specks keep a visible size, or a narrow brush would leave no mark.
      const radiusPx = Math.max(SMALLEST_SPECK_PX, radius * dab.width) / 2;
      const roomPx = dab.width / 2 - radiusPx;
      canvas.drawCircle(x * roomPx, y * roomPx, radiusPx, paint);
    }
  });
}

function drawnTip(
  skia: SkiaApi,
  traits: Pick<Tip, 'key' | 'outline' | 'cachedUpToPx'>,
  draw: (canvas: SkCanvas, dab: DabShape, paint: SkPaint) => void,
): Tip {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  return {
    ...traits,
    fringePx: 0.5,
    detailPx: Infinity,
    sizesAnOctave: 32,
    draw: (canvas, dab) => draw(canvas, dab, paint),
    dispose: () => paint.dispose(),
  };
}
