import { PaintStyle, TileMode, type SkiaApi } from '@pegbar/render';
import type { SkPaint } from '@shopify/react-native-skia';
import type { DabShape, Tip } from './tip.ts';

const ORIGIN = { x: 0, y: 0 };
const LARGEST_CACHED_DISC_PX = 24;

/** A hard disc, whose strokes have edges as smooth as a vector line's. */
export function hardRoundTip(skia: SkiaApi, key: string): Tip {
  const fill = skia.Paint();
  const fading = skia.Paint();
  fading.setAntiAlias(false);
  fading.setStrokeWidth(2.5);
  return {
    key,
    outline: 'circle',
    fringePx: 0.5,
    detailPx: Infinity,
    cachedUpToPx: LARGEST_CACHED_DISC_PX,
    sizesAnOctave: 64,
    draw(canvas, dab) {
      const { width, height, alpha } = dab;
      const radius = width / 2;
      fill.setAlphaf(alpha);
      if (width !== height || alpha < 1) {
        fill.setAntiAlias(true);
        canvas.drawOval({ x: -radius, y: -height / 2, width, height }, fill);
        return;
      }
      fadeOutwards(skia, fading, radius - 0.5, radius + 0.5, rimOf(dab));
      if (width <= LARGEST_CACHED_DISC_PX) {
        fading.setStyle(PaintStyle.Fill);
        canvas.drawPaint(fading);
        return;
      }
      // A gradient is slow, so a large disc has it only around the rim.
      fill.setAntiAlias(false);
      canvas.drawCircle(0, 0, radius - 1, fill);
      fading.setStyle(PaintStyle.Stroke);
      canvas.drawCircle(0, 0, radius - 0.4, fading);
    },
    dispose() {
      fill.dispose();
      fading.dispose();
    },
  };
}

/**
 * Alpha across a disc's last pixel. Several dabs touch each pixel on a line's edge, and plain anti-aliasing
 * would pile up there into a staircase; so each lays down only its share, and together they make an even ramp.
 */
function rimOf({ width, stepPx }: DabShape): (outwards: number) => number {
  const dabsOnEdge = Math.max(1, (0.9 * Math.sqrt(width)) / stepPx);
  return (outwards) => 1 - outwards ** (1 / dabsOnEdge);
}

/** A disc that fades from its centre. `profile` gives alpha from the centre (0) to the rim (1). */
export function softRoundTip(skia: SkiaApi, key: string, profile: (outwards: number) => number): Tip {
  const paint = skia.Paint();
  fadeOutwards(skia, paint, 0, 1, profile);
  return {
    key,
    outline: 'circle',
    fringePx: 0,
    detailPx: 32,
    cachedUpToPx: Infinity,
    sizesAnOctave: 32,
    draw(canvas, { width, height, alpha }) {
      paint.setAlphaf(alpha);
      canvas.scale(width / 2, height / 2);
      canvas.drawPaint(paint);
    },
    dispose: () => paint.dispose(),
  };
}

const STOPS = Array.from({ length: 17 }, (_, n) => n / 16);

function fadeOutwards(
  skia: SkiaApi,
  paint: SkPaint,
  innerRadius: number,
  outerRadius: number,
  profile: (outwards: number) => number,
): void {
  const shader = skia.Shader.MakeRadialGradient(
    ORIGIN,
    outerRadius,
    STOPS.map((outwards) => Float32Array.of(0, 0, 0, profile(outwards))),
    STOPS.map((outwards) => (innerRadius + outwards * (outerRadius - innerRadius)) / outerRadius),
    TileMode.Clamp,
  );
  paint.setShader(shader);
  shader.dispose();
}
