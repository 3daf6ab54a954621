import { LIMITS, type Brush } from '@pegbar/model';
import { cornersOf, pixelBoundsOf, widened, type Graphics, type Point, type Rect } from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Ink } from '../ink.ts';
import { TipLibrary } from '../tips/tip-library.ts';
import type { Tip } from '../tips/tip.ts';
import { Coverage } from './coverage.ts';
import { Curve } from './curve.ts';
import { DabCache } from './dab-cache.ts';
import { DabPlacer } from './dab-placer.ts';
import { grainOf } from './grain.ts';
import { Paper } from './paper.ts';
import { Pigment } from './pigment.ts';
import type { StrokeSample } from './sample.ts';
import { Smoother } from './smoother.ts';
import { Stamper } from './stamper.ts';
import type { StrokeStyle } from './stroke-style.ts';

export interface Stroke extends Ink {
  /** The pixels are the same however samples are batched. Samples after `end` are ignored. */
  add(samples: readonly StrokeSample[]): void;
  /** Pen-up: the ink catches up with the last sample. */
  end(): void;
  drawSparsely(canvas: SkCanvas): void;
  dispose(): void;
}

export interface StrokeEngine {
  /** Starts a stroke that is clipped to `area`. Any number may be alive at once. */
  begin(style: StrokeStyle, area: Rect): Stroke;
  /** Copies the image: its alpha if it has transparency, else its darkness. A key keeps its first tip. */
  addTip(tipKey: string, image: SkImage): void;
  /** A brush whose tip is missing draws with the round one. */
  hasTip(tipKey: string): boolean;
  /** Also disposes the strokes that are still alive. */
  dispose(): void;
}

/** A multiple of every coverage's scale, so that a stroke's pixels do not depend on where its area starts. */
const AREA_STEP_PX = 1_024;

/** An area that holds any stroke from a point that one layer could. */
export function strokeAreaAround({ x, y }: Point): Rect {
  const stepped = (value: number) => AREA_STEP_PX * Math.floor(value / AREA_STEP_PX);
  return widened(
    { x: stepped(x), y: stepped(y), width: AREA_STEP_PX, height: AREA_STEP_PX },
    LIMITS.bitmapSidePx,
  );
}

/** Samples pass through Smoother, Curve, DabPlacer and Stamper into a Coverage, which a Pigment shows. */
export function createStrokeEngine(graphics: Graphics): StrokeEngine {
  const { skia } = graphics;
  const tips = new TipLibrary(graphics);
  const dabs = new DabCache();
  const alive = new Set<Stroke>();
  const paper = new Paper(graphics);

  function begin(style: StrokeStyle, area: Rect): Stroke {
    const { brush, mode, seed } = style;
    const tip = tips.get(brush.tipKey);
    const coverage = new Coverage(graphics, pixelBoundsOf(cornersOf(area)), coverageScaleFor(brush, tip));
    const stamper = new Stamper(graphics, dabs, tip, brush, coverage);
    const path = new Smoother(brush.smoothing, area, new Curve(new DabPlacer(brush, seed, stamper)));
    const grain = brush.grain > 0 ? grainOf(skia, paper.sheetFor(brush), brush.grain) : undefined;
    const pigment = new Pigment(skia, coverage, style, grain);
    let isPenDown = true;

    const stroke: Stroke = {
      mode,
      get bounds() {
        return coverage.bounds;
      },
      add(samples) {
        if (isPenDown) for (const sample of samples) path.add(sample);
      },
      end() {
        if (isPenDown) path.end();
        isPenDown = false;
      },
      draw: (canvas, sampling = 'smooth') => pigment.draw(canvas, sampling, (tile) => [tile.rect]),
      drawSparsely: (canvas) => pigment.draw(canvas, 'pixels', (tile) => tile.touchedRects()),
      dispose() {
        if (!alive.delete(stroke)) return;
        isPenDown = false;
        pigment.dispose();
        stamper.dispose();
        coverage.clear();
      },
    };
    alive.add(stroke);
    return stroke;
  }

  return {
    begin,
    addTip: (tipKey, image) => tips.add(tipKey, image),
    hasTip: (tipKey) => tips.has(tipKey),
    dispose() {
      for (const stroke of alive) stroke.dispose();
      dabs.dispose();
      tips.dispose();
      paper.dispose();
    },
  };
}

/** A tip with little detail is stamped smaller and the result enlarged, which looks the same for far less work. */
function coverageScaleFor({ width, squash, pressureSize }: Brush, tip: Tip): number {
  const narrowPx = width * squash * Math.max(1 - pressureSize, 1 / 4);
  return 2 ** Math.max(0, Math.floor(Math.log2(narrowPx / tip.detailPx)));
}
