import { expect, test } from 'vitest';
import { FilterMode, MipmapMode, PointMode, TileMode } from '../skia/enums.ts';
import { imageFromPixels } from '../skia/graphics.ts';
import { graphics } from './node-graphics.ts';
import { pixelAt } from './pixels.ts';

const { skia } = graphics;

test('tests refuse the Skia calls that work in a browser and fail on a device', () => {
  const surface = graphics.makeSurface(1, 1);
  const [canvas, image, paint] = [surface.getCanvas(), surface.makeImageSnapshot(), skia.Paint()];
  const sampling = [FilterMode.Linear, MipmapMode.None] as const;
  const calls = [
    () => canvas.drawImage(image, 0, 0, undefined),
    () => canvas.drawImageOptions(image, 0, 0, ...sampling, undefined),
    () => canvas.drawPoints(PointMode.Points, [], paint),
    () => canvas.saveLayer(paint, { x: 0, y: 0, width: 1, height: 1 }),
    () => image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, ...sampling, [1, 0, 0] as never),
    () => skia.ColorFilter.MakeMatrix(new Float32Array(20) as never),
    () => skia.Data.fromBytes(new Uint8Array(8).subarray(4)),
  ];
  for (const call of calls) expect(call).toThrow(/^On a device/);
  for (const made of [paint, image, surface]) made.dispose();
});

test('pixels and files that are part of a larger buffer are read from their own start', async () => {
  const data = Uint8Array.of(9, 9, 9, 255, 10, 20, 30, 255).subarray(4);
  const image = imageFromPixels(skia, { width: 1, height: 1, data });
  const packed = Uint8Array.of(0, ...(await graphics.encodePng(image)));
  const decoded = await graphics.decodeImage(packed.subarray(1));
  expect(pixelAt(decoded, 0, 0)).toEqual([10, 20, 30, 255]);
  for (const made of [image, decoded]) made.dispose();
});
