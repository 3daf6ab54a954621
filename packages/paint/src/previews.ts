import type { Brush } from '@pegbar/model';
import { drawToImage, rectOfSize, type Graphics, type Size } from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import { brushWith } from './built-in-brushes.ts';
import type { StrokeSample } from './stroke/sample.ts';
import type { StrokeEngine } from './stroke/stroke-engine.ts';
import type { InkColor } from './stroke/stroke-style.ts';

const SAMPLES = 96;
const SAMPLE_INTERVAL_MS = 8;
const MARGIN_PX = 2;

export interface PreviewOptions {
  /** In whole pixels. */
  readonly size: Size;
  readonly color: InkColor;
}

/** One dab of a tip, as large as fits, on transparency. The caller disposes it. */
export function tipPreview(
  graphics: Graphics,
  engine: StrokeEngine,
  tipKey: string,
  options: PreviewOptions,
): SkImage {
  const { width, height } = options.size;
  const brush = {
    ...brushWith({ tipKey, width: 1 }),
    width: Math.max(1, Math.min(width, height) - 2 * MARGIN_PX),
  };
  const tap = { x: width / 2, y: height / 2, pressure: 1, tiltX: 0, tiltY: 0, timeMs: 0 };
  return strokeImage(graphics, engine, brush, [tap], options);
}

/** A wave that swells and tapers, with the brush narrowed if it would not fit. The caller disposes it. */
export function brushPreview(
  graphics: Graphics,
  engine: StrokeEngine,
  brush: Brush,
  options: PreviewOptions,
): SkImage {
  const { width, height } = options.size;
  const widthPx = Math.max(1, Math.min(brush.width, Math.floor(0.6 * Math.min(width, height))));
  const inset = widthPx * (0.5 + brush.scatter) + MARGIN_PX;
  const samples = Array.from({ length: SAMPLES + 1 }, (_, n) => {
    const t = n / SAMPLES;
    return {
      x: inset + (width - 2 * inset) * t,
      y: height / 2 - 0.8 * Math.max(0, height / 2 - inset) * Math.sin(2 * Math.PI * t),
      pressure: Math.sin(Math.PI * t),
      tiltX: 0,
      tiltY: 0,
      timeMs: n * SAMPLE_INTERVAL_MS,
    };
  });
  return strokeImage(graphics, engine, { ...brush, width: widthPx, smoothing: 0 }, samples, options);
}

function strokeImage(
  graphics: Graphics,
  engine: StrokeEngine,
  brush: Brush,
  samples: readonly StrokeSample[],
  { size, color }: PreviewOptions,
): SkImage {
  const area = rectOfSize(size);
  const stroke = engine.begin({ brush, color, mode: 'paint', seed: 1 }, area);
  try {
    stroke.add(samples);
    stroke.end();
    return drawToImage(graphics, area, (canvas) => stroke.drawSparsely(canvas));
  } finally {
    stroke.dispose();
  }
}
