import type { Brush } from '@pegbar/model';
import { drawToImage, type Graphics } from '@pegbar/render';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { DabShape, Tip } from '../tips/tip.ts';
import type { Coverage } from './coverage.ts';
import type { CachedDab, DabCache, DabSet } from './dab-cache.ts';
import type { Dab, DabTarget } from './dab-placer.ts';
import { stepOf } from './dynamics.ts';

const MOST_PHASES = 8;
const MOST_TURNS = 256;
const FINEST_SIZE_STEP_PX = 1 / 8;
/** Cached dabs leave part of their edge to their neighbours, which a small dot would miss. */
const LARGEST_FINE_DOT_PX = 24;

/**
 * Puts dabs on the coverage. Skia on a CPU is fast only at copying images to whole pixels and filling plain
 * shapes, so a dab is either rendered once at a rounded size, turn and sub-pixel position, and then copied,
 * or, if it is a large plain shape, drawn exactly where it falls.
 */
export class Stamper implements DabTarget {
  private readonly graphics: Graphics;
  private readonly cache: DabCache;
  private readonly set: DabSet;
  private readonly tip: Tip;
  private readonly brush: Brush;
  private readonly coverage: Coverage;
  private readonly isTurnless: boolean;
  /** Any narrower, and a dab could fall between the centres of pixels. */
  private readonly leastSize: number;
  private readonly copyPaint: SkPaint;
  private copyLevel = 255;

  constructor(graphics: Graphics, cache: DabCache, tip: Tip, brush: Brush, coverage: Coverage) {
    this.graphics = graphics;
    this.cache = cache;
    this.set = cache.setNamed([tip.key, brush.squash, brush.rotation, brush.spacing].join(' '));
    this.tip = tip;
    this.brush = brush;
    this.coverage = coverage;
    this.isTurnless = tip.outline === 'circle' && brush.squash === 1;
    this.leastSize = 2 - 2 * tip.fringePx;
    this.copyPaint = graphics.skia.Paint();
    this.copyPaint.setAntiAlias(false);
  }

  stamp(dab: Dab): void {
    const { area, scale } = this.coverage;
    const x = (dab.x - area.x) / scale;
    const y = (dab.y - area.y) / scale;
    const size = Math.max(this.leastSize, dab.sizePx / scale);
    if (!this.coverage.isNear(x, y, size + 1)) return;
    const turn = this.isTurnless ? 0 : dab.turn;
    if (size > this.tip.cachedUpToPx || (dab.isAlone && size <= LARGEST_FINE_DOT_PX)) {
      const { left, top, right, bottom } = this.boxOf(x, y, size, turn);
      const shape = this.shapeOf(size, dab.level / 255, dab.isAlone);
      this.coverage.paint(left, top, right, bottom, this.isTurnless, (canvas) =>
        this.drawTip(canvas, x, y, turn, shape),
      );
    } else {
      this.copyFromCache(x, y, size, turn, dab.level);
    }
  }

  clear(): void {
    this.coverage.clear();
  }

  dispose(): void {
    this.copyPaint.dispose();
  }

  private copyFromCache(x: number, y: number, exactSize: number, turn: number, level: number): void {
    // The smaller the dab, the more an error shows, and the less it costs to keep many.
    const octave = 1 << (31 - Math.clz32(exactSize));
    const sizeStep = Math.max(FINEST_SIZE_STEP_PX, octave / this.tip.sizesAnOctave);
    const size = nearestInteger(exactSize / sizeStep) * sizeStep;
    const phases = size <= 6 ? MOST_PHASES : size <= 32 ? 4 : size <= 96 ? 2 : 1;
    const turns = Math.min(MOST_TURNS, 4 * octave);
    const turnIndex = nearestInteger(turn * turns) & (turns - 1);
    const phasedX = nearestInteger(x * phases);
    const phasedY = nearestInteger(y * phases);
    const phaseX = phasedX & (phases - 1);
    const phaseY = phasedY & (phases - 1);

    const shapeKey = (size / FINEST_SIZE_STEP_PX) * MOST_TURNS + turnIndex * (MOST_TURNS / turns);
    const key = ((shapeKey * MOST_PHASES + phaseX) * MOST_PHASES + phaseY) | 0;
    const dab =
      this.set.dabs.get(key) ?? this.render(key, phaseX / phases, phaseY / phases, size, turnIndex / turns);

    if (level !== this.copyLevel) this.copyPaint.setAlphaf(level / 255);
    this.copyLevel = level;
    const pixelX = ((phasedX - phaseX) / phases) | 0;
    const pixelY = ((phasedY - phaseY) / phases) | 0;
    const left = pixelX + dab.left;
    const top = pixelY + dab.top;
    this.coverage.paint(left, top, pixelX + dab.right, pixelY + dab.bottom, this.isTurnless, (canvas) =>
      canvas.drawImage(dab.image, left, top, this.copyPaint),
    );
  }

  private render(key: number, x: number, y: number, size: number, turn: number): CachedDab {
    const box = this.boxOf(x, y, size, turn);
    const rect = { x: box.left, y: box.top, width: box.right - box.left, height: box.bottom - box.top };
    const image = drawToImage(this.graphics, rect, (canvas) =>
      this.drawTip(canvas, x, y, turn, this.shapeOf(size, 1, false)),
    );
    const dab = { image, ...box };
    this.cache.keep(this.set, key, dab);
    return dab;
  }

  private drawTip(canvas: SkCanvas, x: number, y: number, turn: number, shape: DabShape): void {
    canvas.save();
    canvas.translate(x, y);
    if (!this.isTurnless) canvas.rotate(this.degreesOf(turn), 0, 0);
    this.tip.draw(canvas, shape);
    canvas.restore();
  }

  private shapeOf(size: number, alpha: number, isAlone: boolean): DabShape {
    const stepPx = isAlone ? Infinity : stepOf(size, this.brush.spacing);
    return { width: size, height: this.heightOf(size), alpha, stepPx };
  }

  /** The whole pixels that a dab touches. */
  private boxOf(x: number, y: number, size: number, turn: number): Omit<CachedDab, 'image'> {
    const radians = (this.degreesOf(turn) * Math.PI) / 180;
    const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
    const [a, b] = [size / 2, this.heightOf(size) / 2];
    const isOval = this.tip.outline !== 'box';
    const reachX = isOval ? Math.hypot(a * cos, b * sin) : a * cos + b * sin;
    const reachY = isOval ? Math.hypot(a * sin, b * cos) : a * sin + b * cos;
    const slack = 0.5 - this.tip.fringePx;
    return {
      left: Math.floor(x - reachX + slack),
      top: Math.floor(y - reachY + slack),
      right: Math.ceil(x + reachX - slack),
      bottom: Math.ceil(y + reachY - slack),
    };
  }

  private heightOf(size: number): number {
    return Math.max(this.leastSize, size * this.brush.squash);
  }

  private degreesOf(turn: number): number {
    return this.isTurnless ? 0 : this.brush.rotation + 360 * turn;
  }
}

/** Typed as an integer, which keeps the per-dab arithmetic that follows out of floating point. */
function nearestInteger(value: number): number {
  return Math.floor(value + 0.5) | 0;
}
