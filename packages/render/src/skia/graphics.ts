import type { SkCanvas, SkData, SkImage, SkSurface, Skia } from '@shopify/react-native-skia';
import type { Rect, Size } from '../geometry.ts';
import { AlphaType, ColorType } from './enums.ts';

export type SkiaApi = typeof Skia;

/** Skia, and the few things that each platform does with it in its own way. Callers dispose what they get. */
export interface Graphics {
  readonly skia: SkiaApi;
  /** A transparent, premultiplied CPU surface. */
  makeSurface(width: number, height: number): SkSurface;
  /** Decodes off the JS thread, to a premultiplied CPU image. */
  decodeImage(bytes: Uint8Array): Promise<SkImage>;
  /** Encodes off the JS thread, with straight alpha. The image may be disposed as soon as this returns. */
  encodePng(image: SkImage): Promise<Uint8Array>;
}

/** Premultiplied RGBA rows, with no padding. */
export interface Pixels extends Size {
  readonly data: Uint8Array;
}

function premultipliedInfo({ width, height }: Size) {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

export function readPixels(source: SkImage | SkCanvas, { x, y, width, height }: Rect): Pixels {
  const data = source.readPixels(x, y, premultipliedInfo({ width, height }));
  if (!data) throw new Error(`Could not read ${width}x${height} pixels.`);
  return { width, height, data: data as Uint8Array };
}

/** On a device, Skia reads an array's buffer from its start, wherever in it the array begins. */
export function dataOf(skia: SkiaApi, bytes: Uint8Array): SkData {
  return skia.Data.fromBytes(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
}

export function imageFromPixels(skia: SkiaApi, pixels: Pixels): SkImage {
  const data = dataOf(skia, pixels.data);
  const image = skia.Image.MakeImage(premultipliedInfo(pixels), data, pixels.width * 4);
  data.dispose();
  if (!image) throw new Error(`Could not make an image of ${pixels.width}x${pixels.height} pixels.`);
  return image;
}

/** Draws on a new surface whose top left is at `rect`'s, and keeps the result. */
export function drawToImage(graphics: Graphics, rect: Rect, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = graphics.makeSurface(rect.width, rect.height);
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-rect.x, -rect.y);
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
