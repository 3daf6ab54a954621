import type { SkSurface } from '@shopify/react-native-skia';
import type { CanvasKit, Surface } from 'canvaskit-wasm';
import { rectOfSize } from '../geometry.ts';
import type { Codec } from './codec.ts';
import { imageFromPixels, readPixels, type Graphics, type SkiaApi } from './graphics.ts';

/** `Graphics` for the browser and Node, where React Native Skia runs on CanvasKit. */
export function canvasKitGraphics(canvasKit: CanvasKit, skia: SkiaApi, codec: Codec): Graphics {
  return {
    skia,
    // Here `Surface.Make` is unpremultiplied, which draws 11 times slower, so its inner surface is swapped.
    // `MakeOffscreen` is no way out: each one opens a WebGL context, and the sixteenth kills the screen's.
    makeSurface(width, height) {
      const surface = skia.Surface.Make(1, 1) as SkSurface & { ref: Surface };
      const seed = surface.ref;
      const premultiplied: Surface | null = seed.makeSurface({
        width,
        height,
        alphaType: canvasKit.AlphaType.Premul,
        colorType: canvasKit.ColorType.RGBA_8888,
        colorSpace: canvasKit.ColorSpace.SRGB,
      });
      seed.dispose();
      if (!premultiplied) throw new Error(`There is no memory for a ${width}x${height} surface.`);
      surface.ref = premultiplied;
      return surface;
    },
    async decodeImage(bytes) {
      const pixels = await codec.decode(bytes);
      const image = imageFromPixels(skia, pixels);
      codec.recycle?.(pixels);
      return image;
    },
    encodePng: (image) =>
      codec.encodePng(readPixels(image, rectOfSize({ width: image.width(), height: image.height() }))),
  };
}
