import { layerSteps, type DrawStep } from '@pegbar/render';
import { largestDifference, randomLayers, sceneOf } from '@pegbar/render/testing';
import { Random } from '@pegbar/model/testing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Easel } from './easel.ts';
import type { Picture } from './picture.ts';

const pngOf = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();

async function bytesOf(easel: Easel, picture: Picture, files) {
  const outcome = await easel.paint({ picture, files });
  if (!('bytes' in outcome)) throw new Error(JSON.stringify(outcome));
  return outcome.bytes;
}

function moved(step: DrawStep, x: number, y: number): DrawStep {
  if (step.type === 'live') return step;
  if (step.type === 'bitmap') {
    const [a, b, c, d, e, f] = step.transform;
    return { ...step, transform: [a, b, c, d, e + x, f + y] };
  }
  const all = (steps) => steps.map((each) => moved(each, x, y));
  const shape =
    step.type === 'clip' ? { base: all(step.base) } : step.mask && { mask: moved(step.mask, x, y) };
  return { ...step, ...shape, steps: all(step.steps) };
}

test.each([
  { encoding: 'yuv420p', transparent: false, resampled: false },
  { encoding: 'yuva444p10le', transparent: true, resampled: false },
  { encoding: 'rgba', transparent: false, resampled: true },
] as const)(
  'drawing only what changed gives the whole picture, as $encoding',
  async ({ resampled, ...look }) => {
    for (let seed = 0; seed < 12; seed++) {
      const random = new Random(seed);
      const below = (limit: number) => Math.floor(random.fraction() * limit);
      const { layers, bitmaps } = sceneOf(randomLayers(seed, { resampled }));
      const files = new Map<string, Uint8Array>();
      for (const [key, pixels] of bitmaps) files.set(key, await pngOf(pixels));
      const pool = [0, 1, 2].flatMap(() =>
        layerSteps(layers).map((step) => moved(step, below(70), below(40))),
      );
      const easel = new Easel();
      let steps = pool;
      for (let frame = 1; frame <= 8; frame++) {
        // One step goes, and one comes in at any depth. It may be the same one, or one that is there already.
        steps = steps.toSpliced(below(steps.length), 1);
        steps = steps.toSpliced(below(steps.length + 1), 0, ...pool.slice(below(pool.length)).slice(0, 1));
        const burnIn = seed % 3 === 0 ? { name: 'Shot', frame } : undefined;
        const picture = { steps, size: { width: 91, height: 61 }, burnIn, ...look };
        const [patched, whole] = [
          await bytesOf(easel, picture, files),
          await bytesOf(new Easel(), picture, files),
        ];
        expect(largestDifference(patched, whole), `seed ${seed}`).toBeLessThanOrEqual(resampled ? 1 : 0);
      }
    }
  },
);

test('a frame that is drawn in bands has no seam', async () => {
  const size = { width: 1_501, height: 1_503 };
  const data = Buffer.alloc(
    4 * size.width * size.height,
    Buffer.of(9, 80, 200, 255, 250, 3, 77, 255, 0, 130, 1, 255),
  );
  const files = new Map([['a', await pngOf({ data, ...size })]]);
  const steps = [
    { type: 'bitmap', key: 'a', transform: [1, 0, 0, 1, 0, 0], blend: 'normal', opacity: 1 },
  ] as const;
  const bytes = await bytesOf(new Easel(), { steps, size, transparent: true, encoding: 'rgba' }, files);
  expect(data.equals(bytes)).toBe(true);
});
