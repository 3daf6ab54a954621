import type { Brush } from '@pegbar/model';
import {
  areAllZero,
  BLEND_OF_INK_MODE,
  BUILT_IN_BRUSHES,
  createStrokeEngine,
  pixelWords,
  trim,
  type InkMode,
} from '@pegbar/paint';
import { rectOfSize, type Rect, type SkiaApi } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import sharp from 'sharp';
import type { Spot } from './geometry.ts';

type SkPath = ReturnType<SkiaApi['Path']['Make']>;

const { skia } = graphics;
const engine = createStrokeEngine(graphics);
/** Skia's `ClipOp.Intersect`. */
const INTERSECT = 1;

export interface Picture {
  readonly png: Buffer;
  readonly transform: readonly number[];
}

interface Paint {
  readonly alpha?: number;
  readonly mode?: InkMode;
}

export interface Hand extends Paint {
  /** Of the library. */
  readonly brush: 'Ink' | 'Pencil' | 'Chalk' | 'Dry brush' | 'Soft airbrush';
  readonly width: number;
  readonly pressure?: (share: number, index: number) => number;
}

/** Comes down and lifts off. */
const taper = (share: number) => 0.12 + 0.88 * Math.sin(Math.PI * share) ** 0.6;

function withPath(outline: readonly Spot[], use: (path: SkPath) => void): void {
  const path = skia.Path.MakeFromSVGString(`M${outline.join(' ')}Z`)!;
  use(path);
  path.dispose();
}

/** One layer, painted with the app's own brushes. */
export class Sheet {
  readonly #surface;
  readonly #canvas;
  readonly #area: Rect;
  #strokes = 0;

  constructor(area: Rect) {
    this.#area = area;
    this.#surface = graphics.makeSurface(area.width, area.height);
    this.#canvas = this.#surface.getCanvas();
    this.#canvas.translate(-area.x, -area.y);
  }

  stroke(
    path: readonly Spot[],
    hex: string,
    { brush: name, width, pressure = taper, alpha = 1, mode = 'paint' }: Hand,
  ): void {
    const preset = BUILT_IN_BRUSHES.find((each) => each.name === name)!.brush;
    const brush: Brush = { ...preset, width: Math.max(1, Math.round(width)), smoothing: 0 };
    const stroke = engine.begin({ brush, color: { hex, alpha }, mode, seed: ++this.#strokes }, this.#area);
    stroke.add(
      path.map(([x, y], i) => ({
        x,
        y,
        pressure: pressure(path.length > 1 ? i / (path.length - 1) : 0.5, i),
        tiltX: 0,
        tiltY: 0,
        timeMs: 8 * i,
      })),
    );
    stroke.end();
    stroke.drawSparsely(this.#canvas);
    stroke.dispose();
  }

  fill(outline: readonly Spot[], hex: string, { alpha = 1, mode = 'paint' }: Paint = {}): void {
    const paint = skia.Paint();
    paint.setColor(skia.Color(hex));
    paint.setAlphaf(alpha);
    paint.setBlendMode(BLEND_OF_INK_MODE[mode]);
    withPath(outline, (path) => this.#canvas.drawPath(path, paint));
    paint.dispose();
  }

  erase(outline: readonly Spot[]): void {
    this.fill(outline, '#000000', { mode: 'erase' });
  }

  /** As inside a lasso. */
  within(outline: readonly Spot[], paint: () => void): void {
    this.#canvas.save();
    withPath(outline, (path) => this.#canvas.clipPath(path, INTERSECT, true));
    paint();
    this.#canvas.restore();
  }

  /** Ends the sheet. Few colours keep the film small; so does a soft picture that is shown at a `scale`. */
  async picture(colours: 16 | 256 | 'all', scale = 1): Promise<Picture> {
    const crop = trim(rectOfSize(this.#area), (strip) => areAllZero(pixelWords(this.#canvas, strip)))!;
    const image = this.#surface.makeImageSnapshot(crop);
    const whole = await graphics.encodePng(image);
    image.dispose();
    this.#surface.dispose();
    const fewer = colours === 'all' ? { adaptiveFiltering: true } : { palette: true, colours, dither: 0 };
    return {
      png: await sharp(whole)
        .png({ compressionLevel: 9, ...fewer })
        .toBuffer(),
      transform: [scale, 0, 0, scale, scale * (this.#area.x + crop.x), scale * (this.#area.y + crop.y)],
    };
  }
}
