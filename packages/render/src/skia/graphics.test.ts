import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { graphics, pixelAt } from '../testing/index.ts';
import * as enums from './enums.ts';
import { imageFromPixels, readPixels } from './graphics.ts';

test("our copies of Skia's enums have the library's values", () => {
  const library = createRequire(import.meta.url)(
    '@shopify/react-native-skia/lib/commonjs/skia/types/index.js',
  );
  for (const [name, values] of Object.entries(enums)) {
    expect(library[name === 'SkiaBlend' ? 'BlendMode' : name]).toMatchObject(values);
  }
});

test('a new surface is transparent and premultiplied', () => {
  const surface = graphics.makeSurface(3, 2);
  const image = surface.makeImageSnapshot();
  expect(image.getImageInfo()).toMatchObject({ width: 3, height: 2, alphaType: enums.AlphaType.Premul });
  expect(pixelAt(image, 2, 1)).toEqual([0, 0, 0, 0]);
});

test('every premultiplied pixel survives a PNG unchanged', async () => {
  const data = new Uint8Array(256 * 256 * 4);
  for (let alpha = 0; alpha < 256; alpha++) {
    for (let value = 0; value <= alpha; value++)
      data.set([value, alpha - value, value >> 1, alpha], (alpha * 256 + value) * 4);
  }
  const png = await graphics.encodePng(imageFromPixels(graphics.skia, { width: 256, height: 256, data }));
  const reopened = readPixels(await graphics.decodeImage(png), { x: 0, y: 0, width: 256, height: 256 });
  expect(Buffer.compare(reopened.data, data)).toBe(0);
});
