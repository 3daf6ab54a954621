import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { AlphaType, ColorType } from '../skia/enums.ts';

export const TRANSPARENT = [0, 0, 0, 0];

/** Red, green, blue and straight alpha. */
export function pixelAt(source: SkImage | SkCanvas, x: number, y: number): number[] {
  const info = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return [...source.readPixels(x, y, info)!];
}
