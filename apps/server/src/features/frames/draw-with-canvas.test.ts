import { loadImage } from '@napi-rs/canvas';
import { imageFromPixels, layerSteps } from '@pegbar/render';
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

/** Without groups, the server draws in eight bits. */
const ungrouped = (layers) =>
  layers.filter(({ pixels }) => pixels).map(({ mask, clipped, ...layer }) => layer);

test.each([
  { layers: 'on whole pixels', resampled: false, picked: (layers) => layers },
  { layers: 'scaled and turned', resampled: true, picked: (layers) => layers },
  { layers: 'scaled, turned and in no group', resampled: true, picked: ungrouped },
])(
  'the server and the app draw random trees within 3/255, with layers $layers',
  async ({ resampled, picked }) => {
    for (let seed = 0; seed < 200; seed++) {
      const { layers, bitmaps } = sceneOf(picked(randomLayers(seed, { resampled })));
      const steps = layerSteps(layers);
      const onServer = await drawWithCanvas(steps, RANDOM_CANVAS, {
        sizeOf: (key) => bitmaps.get(key),
        async decode(key) {
          using image = imageFromPixels(graphics.skia, bitmaps.get(key)!);
          return await loadImage(await graphics.encodePng(image));
        },
      });
      const inApp = renderWithSkia(steps, bitmaps, { size: RANDOM_CANVAS });
      expect.soft(largestDifference(onServer.data(), inApp.data), `seed ${seed}`).toBeLessThanOrEqual(3);
    }
  },
);
