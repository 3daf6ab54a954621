import { SkiaBlend, TileMode, type Rect, type SkiaApi } from '@pegbar/render';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { BLEND_OF_INK_MODE, type InkSampling } from '../ink.ts';
import { APRON_PX, type CoverageTile } from './coverage-tile.ts';
import type { Coverage } from './coverage.ts';
import type { Grain } from './grain.ts';
import { imageShader } from './image-shader.ts';
import type { StrokeStyle } from './stroke-style.ts';

/** Shows a stroke's coverage: through the paper's grain, in its colour and opacity, with its mode's blend. */
export class Pigment {
  private readonly skia: SkiaApi;
  private readonly coverage: Coverage;
  private readonly grain: Grain | undefined;
  private readonly paint: SkPaint;

  constructor(skia: SkiaApi, coverage: Coverage, { brush, color, mode }: StrokeStyle, grain?: Grain) {
    this.skia = skia;
    this.coverage = coverage;
    this.grain = grain;
    this.paint = skia.Paint();
    // Anti-aliased edges would let the layer show between tiles.
    this.paint.setAntiAlias(false);
    this.paint.setBlendMode(BLEND_OF_INK_MODE[mode]);

    const rgba = skia.Color(color.hex);
    // Native Skia truncates to 8 bits where CanvasKit rounds, so the alpha is rounded here.
    rgba[3] = Math.round(255 * brush.opacity * color.alpha) / 255;
    const tint = skia.ColorFilter.MakeBlend(rgba, SkiaBlend.SrcIn);
    const filter = grain ? grain.withContrast(tint) : tint;
    this.paint.setColorFilter(filter);
    filter.dispose();
  }

  /** Draws the parts of each tile that `partsOf` names. */
  draw(canvas: SkCanvas, sampling: InkSampling, partsOf: (tile: CoverageTile) => readonly Rect[]): void {
    const { area, scale, tiles } = this.coverage;
    for (const tile of tiles) {
      const x = area.x + (tile.rect.x - APRON_PX) * scale;
      const y = area.y + (tile.rect.y - APRON_PX) * scale;
      const covered = imageShader(this.skia, tile.image(), { x, y, scale, edges: TileMode.Clamp, sampling });
      const shader = this.grain ? this.grain.withTooth(covered, sampling) : covered;
      this.paint.setShader(shader);
      shader.dispose();
      for (const part of partsOf(tile)) {
        const rect = this.coverage.onCanvas(part);
        if (rect) canvas.drawRect(rect, this.paint);
      }
    }
    // A snapshot that is still held forces a copy of its tile at the next dab.
    this.paint.setShader(null);
  }

  dispose(): void {
    this.paint.dispose();
  }
}
