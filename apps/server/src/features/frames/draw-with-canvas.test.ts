import { placementAt } from '@pegbar/model';
import { Random, randomKey } from '@pegbar/model/testing';
import { bitmapKeysIn, imageFromPixels, layerSteps, placedSteps } from '@pegbar/render';
import {
  graphics,
  largestDifference,
  RANDOM_CANVAS,
  randomLayers,
  renderWithSkia,
  sceneOf,
} from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { LayerShelf } from '../rendering/painting/layer-shelf.ts';
import { drawWithCanvas } from './draw-with-canvas.ts';

/** Without groups, the server draws in eight bits. */
const ungrouped = (layers) =>
  layers.filter(({ pixels }) => pixels).map(({ mask, clipped, ...layer }) => layer);

/** Every other one only slides, by fractions of a pixel, and fades. */
function randomPlacement(seed: number) {
  const random = new Random(seed);
  const key = { ...randomKey(random), x: 3 * random.fraction(), y: -2 * random.fraction() };
  return placementAt({}, { keys: [seed % 2 ? key : { ...key, scale: 1, rotation: 0 }] }, 1, RANDOM_CANVAS);
}

test.each([
  { layers: 'on whole pixels', resampled: false, picked: (layers) => layers },
  { layers: 'scaled and turned', resampled: true, picked: (layers) => layers },
  { layers: 'scaled, turned and in no group', resampled: true, picked: ungrouped },
  { layers: 'moved by keys', resampled: false, picked: (layers) => layers, keyed: true },
])(
  'the server and the app draw random trees within 3/255, with layers $layers',
  async ({ resampled, picked, keyed }) => {
    for (let seed = 0; seed < 200; seed++) {
      const { layers, bitmaps } = sceneOf(picked(randomLayers(seed, { resampled })));
      const steps = keyed ? placedSteps(layerSteps(layers), randomPlacement(seed)) : layerSteps(layers);
      const files = new Map<string, Uint8Array>();
      for (const key of bitmapKeysIn(steps)) {
        using image = imageFromPixels(graphics.skia, bitmaps.get(key)!);
        files.set(key, await graphics.encodePng(image));
      }
      const shelf = new LayerShelf();
      shelf.stock({ steps, size: RANDOM_CANVAS }, files);
      const onServer = await drawWithCanvas(steps, RANDOM_CANVAS, shelf);
      const inApp = renderWithSkia(steps, bitmaps, { size: RANDOM_CANVAS });
      expect.soft(largestDifference(onServer.data(), inApp.data), `seed ${seed}`).toBeLessThanOrEqual(3);
    }
  },
);
