import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Easel } from './easel.ts';
import { readLayers } from './thread-feed.ts';

const pngOf = (side: number, background: string) =>
  sharp({ create: { width: side, height: side, channels: 4, background } })
    .png({ compressionLevel: 0 })
    .toBuffer();

test('layers that there is no room for wait on disk, and are drawn from there', async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'pegbar-'));
  onTestFinished(() => rm(scratch, { recursive: true }));
  const pngs = {
    small: await pngOf(3, 'red'),
    large: await pngOf(2_600, 'blue'),
    late: await pngOf(1, 'lime'),
  };
  const keys = Object.keys(pngs);
  const { files } = await readLayers({ readFile: async (key) => pngs[key] }, keys, scratch);
  expect([...files.values()].map((png) => typeof png === 'string')).toEqual([false, true, true]);

  const steps = keys.map((key, x) => ({
    type: 'bitmap',
    key,
    transform: [1, 0, 0, 1, x, 0],
    blend: 'normal',
    opacity: 1,
  }));
  const picture = { steps, size: { width: 3, height: 1 }, transparent: true, encoding: 'rgba' };
  expect(await new Easel().paint({ picture, files })).toEqual({
    bytes: Uint8Array.of(255, 0, 0, 255, 0, 0, 255, 255, 0, 255, 0, 255),
  });
});
