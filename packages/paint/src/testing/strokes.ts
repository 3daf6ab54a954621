import type { Brush } from '@pegbar/model';
import { drawToImage, readPixels, rectOfSize, type Rect } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import type { SkCanvas } from '@shopify/react-native-skia';
import { onTestFinished } from 'vitest';
import type { StrokeSample } from '../stroke/sample.ts';
import { createStrokeEngine, type Stroke, type StrokeEngine } from '../stroke/stroke-engine.ts';
import type { StrokeStyle } from '../stroke/stroke-style.ts';

export const AREA: Rect = { x: 0, y: 0, width: 400, height: 300 };
export const BLACK = { hex: '#000000', alpha: 1 };

export function newEngine(): StrokeEngine {
  const engine = createStrokeEngine(graphics);
  onTestFinished(() => engine.dispose());
  return engine;
}

export function sample(x: number, y: number, rest: Partial<StrokeSample> = {}): StrokeSample {
  return { x, y, pressure: 1, tiltX: 0, tiltY: 0, timeMs: 0, ...rest };
}

/** `steps` + 1 samples, 4 ms apart unless `at` says otherwise, as t goes from 0 to 1. */
export function pathOf(steps: number, at: (t: number) => Partial<StrokeSample>): StrokeSample[] {
  return Array.from({ length: steps + 1 }, (_, n) => sample(0, 0, { timeMs: 4 * n, ...at(n / steps) }));
}

export function line(
  [x0, y0]: [number, number],
  [x1, y1]: [number, number],
  rest: Partial<StrokeSample> = {},
) {
  return pathOf(20, (t) => ({ x: x0 + (x1 - x0) * t, y: y0 + (y1 - y0) * t, ...rest }));
}

type Options = Partial<StrokeStyle> & { engine?: StrokeEngine; area?: Rect };

export function begin(brush: Brush, { engine = newEngine(), area = AREA, ...style }: Options = {}): Stroke {
  return engine.begin({ brush, color: BLACK, mode: 'paint', seed: 1, ...style }, area);
}

export function strokeOf(brush: Brush, samples: readonly StrokeSample[], options?: Options): Stroke {
  const stroke = begin(brush, options);
  stroke.add(samples);
  stroke.end();
  return stroke;
}

/** Premultiplied pixels, read by canvas coordinates. */
export class Sheet {
  readonly data: Buffer;
  private readonly rect: Rect;

  constructor(draw: (canvas: SkCanvas) => void, rect = AREA) {
    const image = drawToImage(graphics, rect, draw);
    this.data = Buffer.from(readPixels(image, rectOfSize(rect)).data);
    this.rect = rect;
    image.dispose();
  }

  rgba(x: number, y: number): number[] {
    const start = 4 * ((y - this.rect.y) * this.rect.width + x - this.rect.x);
    return [...this.data.subarray(start, start + 4)];
  }

  alpha(x: number, y: number): number {
    return this.rgba(x, y)[3]!;
  }

  /** How much ink a column holds, in pixels, and where its middle is. */
  column(x: number): { thickness: number; middle: number } {
    let [sum, moment] = [0, 0];
    for (let y = this.rect.y; y < this.rect.y + this.rect.height; y++) {
      sum += this.alpha(x, y);
      moment += this.alpha(x, y) * (y + 0.5);
    }
    return { thickness: sum / 255, middle: moment / sum };
  }

  /** In pixels. */
  totalInk(): number {
    return this.data.reduce((sum, value, n) => (n % 4 === 3 ? sum + value : sum), 0) / 255;
  }

  largestDifferenceFrom(other: Sheet): number {
    return this.data.reduce((most, value, n) => Math.max(most, Math.abs(value - other.data[n]!)), 0);
  }
}

export function sheetOf(stroke: Stroke, rect = AREA): Sheet {
  return new Sheet((canvas) => stroke.draw(canvas), rect);
}

export function painted(brush: Brush, samples: readonly StrokeSample[], options?: Options): Sheet {
  return sheetOf(strokeOf(brush, samples, options));
}

export function range(from: number, to: number): number[] {
  return Array.from({ length: to - from }, (_, n) => from + n);
}

export function spreadOf(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}
