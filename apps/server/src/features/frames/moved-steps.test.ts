import { loadImage } from '@napi-rs/canvas';
import { placementAt } from '@pegbar/model';
import { Random, randomKey } from '@pegbar/model/testing';
import { imageFromPixels, layerSteps, placedSteps } from '@pegbar/render';
import {
  graphics,
  largestDifference,
  RANDOM_CANVAS,
  randomLayers,
  renderWithSkia,
  sceneOf,
} from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { drawWithCanvas } from './draw-with-canvas.ts';

test('the server and the app draw a sequence that keys move and fade within 3/255', async () => {
  for (let seed = 0; seed < 60; seed++) {
    const random = new Random(seed);
    const { layers, bitmaps } = sceneOf(randomLayers(seed, { resampled: false }));
    const key = { ...randomKey(random), x: 3 * random.fraction(), y: -2 * random.fraction() };
    const keys = [seed % 2 ? key : { ...key, scale: 1, rotation: 0 }];
    const steps = placedSteps(layerSteps(layers), placementAt({}, { keys }, 1, RANDOM_CANVAS));
    const onServer = await drawWithCanvas(steps, RANDOM_CANVAS, {
      sizeOf: (name) => bitmaps.get(name),
      async decode(name) {
        using image = imageFromPixels(graphics.skia, bitmaps.get(name)!);
        return await loadImage(await graphics.encodePng(image));
      },
    });
    const inApp = renderWithSkia(steps, bitmaps, { size: RANDOM_CANVAS });
    expect.soft(largestDifference(onServer.data(), inApp.data), `seed ${seed}`).toBeLessThanOrEqual(3);
  }
});
