import { rectOfSize } from '../geometry.ts';
import { dataOf, imageFromPixels, readPixels, type Pixels, type SkiaApi } from './graphics.ts';

/** Turns files into pixels and back. In a browser it runs in a worker. */
export interface Codec {
  decode(bytes: Uint8Array): Promise<Pixels>;
  encodePng(pixels: Pixels): Promise<Uint8Array>;
  /** Takes back the memory of decoded pixels that are no longer needed. */
  recycle?(pixels: Pixels): void;
}

export function skiaCodec(skia: SkiaApi): Codec {
  return {
    async decode(bytes) {
      const image = skia.Image.MakeImageFromEncoded(dataOf(skia, bytes));
      if (!image) throw new Error('The file is not an image that can be read.');
      try {
        return readPixels(image, rectOfSize({ width: image.width(), height: image.height() }));
      } finally {
        image.dispose();
      }
    },
    async encodePng(pixels) {
      const image = imageFromPixels(skia, pixels);
      try {
        return image.encodeToBytes();
      } finally {
        image.dispose();
      }
    },
  };
}
