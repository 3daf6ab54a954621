import { imageFromPixels, SkiaBlend, TileMode, type Rect, type SkiaApi } from '@pegbar/render';
import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Ink, InkSampling } from '../ink.ts';
import { imageShader } from '../stroke/image-shader.ts';
import type { Fill } from './fill.ts';

/**
 * Shows a fill. It replaces the pixels within its bounds, so it is right only on the layer that the fill
 * was worked out for, as that was then.
 */
export class FillInk implements Ink {
  readonly mode = 'paint';
  bounds: Rect | undefined;

  private readonly skia: SkiaApi;
  private fill: Fill | undefined;
  private image: SkImage | undefined;

  constructor(skia: SkiaApi) {
    this.skia = skia;
  }

  /** Call it again when the fill has grown, and with nothing to free the ink's memory. */
  show(fill: Fill | undefined): void {
    this.image?.dispose();
    this.image = undefined;
    this.fill = fill;
    this.bounds = fill?.bounds;
  }

  draw(canvas: SkCanvas, sampling: InkSampling = 'smooth'): void {
    this.drawWith((image, bounds, paint) => {
      const { x, y } = bounds;
      const shader = imageShader(this.skia, image, { x, y, scale: 1, edges: TileMode.Clamp, sampling });
      paint.setShader(shader);
      canvas.drawRect(bounds, paint);
      shader.dispose();
    });
  }

  drawSparsely(canvas: SkCanvas): void {
    this.drawWith((image, { x, y }, paint) => canvas.drawImage(image, x, y, paint));
  }

  private drawWith(draw: (image: SkImage, bounds: Rect, paint: SkPaint) => void): void {
    const { skia, fill, bounds } = this;
    if (!fill || !bounds) return;
    this.image ??= imageFromPixels(skia, fill.pixelsIn(bounds));
    const paint = skia.Paint();
    paint.setAntiAlias(false);
    paint.setBlendMode(SkiaBlend.Src);
    draw(this.image, bounds, paint);
    paint.dispose();
  }
}
