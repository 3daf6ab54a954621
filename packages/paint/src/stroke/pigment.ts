import { SkiaBlend, TileMode, type Rect, type SkiaApi } from '@pegbar/render';
import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import { BLEND_OF_INK_MODE, type InkSampling } from '../ink.ts';
import { APRON_PX, type CoverageTile } from './coverage-tile.ts';
import type { Coverage } from './coverage.ts';
import type { Grain } from './grain.ts';
import { imageShader } from './image-shader.ts';
import type { StrokeStyle } from './stroke-style.ts';

interface TilePaint {
  readonly paint: SkPaint;
  readonly image: SkImage;
  readonly sampling: InkSampling;
}

/** Shows a stroke's coverage: through the paper's grain, in its colour and opacity, with its mode's blend. */
export class Pigment {
  private readonly skia: SkiaApi;
  private readonly coverage: Coverage;
  private readonly grain: Grain | undefined;
  private readonly paint: SkPaint;
  /** In the order of the coverage's tiles. A tile that has not changed costs a frame one call. */
  private readonly tilePaints: TilePaint[] = [];

  constructor(skia: SkiaApi, coverage: Coverage, { brush, color, mode }: StrokeStyle, grain?: Grain) {
    this.skia = skia;
    this.coverage = coverage;
    this.grain = grain;
    this.paint = skia.Paint();
    // Anti-aliased edges would let the layer show between tiles.
    this.paint.setAntiAlias(false);
    this.paint.setBlendMode(BLEND_OF_INK_MODE[mode]);

    // Native Skia truncates a colour to 8 bits where CanvasKit rounds it, so the alpha is rounded here.
    const alpha = Math.round(255 * brush.opacity * color.alpha) / 255;
    if (mode === 'erase' && !grain) {
      // Erasing needs no colour, and is a fifth faster without the filter.
      this.paint.setAlphaf(alpha);
      return;
    }
    const rgba = skia.Color(color.hex);
    rgba[3] = alpha;
    const tint = skia.ColorFilter.MakeBlend(rgba, SkiaBlend.SrcIn);
    const filter = grain ? grain.withContrast(tint) : tint;
    this.paint.setColorFilter(filter);
    filter.dispose();
  }

  /** Draws the parts of each tile that `partsOf` names. */
  draw(canvas: SkCanvas, sampling: InkSampling, partsOf: (tile: CoverageTile) => readonly Rect[]): void {
    this.coverage.tiles.forEach((tile, index) => {
      const paint = this.paintFor(tile, index, sampling);
      for (const part of partsOf(tile)) {
        const rect = this.coverage.onCanvas(part);
        if (rect) canvas.drawRect(rect, paint);
      }
    });
  }

  dispose(): void {
    for (const { paint } of this.tilePaints) paint.dispose();
    this.paint.dispose();
    this.grain?.dispose();
  }

  private paintFor(tile: CoverageTile, index: number, sampling: InkSampling): SkPaint {
    const image = tile.image();
    const kept = this.tilePaints[index];
    if (kept?.image === image && kept.sampling === sampling) return kept.paint;

    const { area, scale } = this.coverage;
    const x = area.x + (tile.rect.x - APRON_PX) * scale;
    const y = area.y + (tile.rect.y - APRON_PX) * scale;
    const covered = imageShader(this.skia, image, { x, y, scale, edges: TileMode.Clamp, sampling });
    const shader = this.grain ? this.grain.withTooth(covered, sampling) : covered;
    const paint = kept?.paint ?? this.paint.copy();
    paint.setShader(shader);
    shader.dispose();
    this.tilePaints[index] = { paint, image, sampling };
    return paint;
  }
}
