import { drawToImage } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { manualClock } from '@pegbar/sync/testing';
import { expect, test } from 'vitest';
import { until } from '../testing/index.ts';
import { BitmapImages } from './bitmap-images.ts';

const png = await graphics.encodePng(
  drawToImage(graphics, { x: 0, y: 0, width: 10, height: 10 }, () => undefined),
);
const keys = (count, prefix = 'key') => Array.from({ length: count }, (_, i) => `${prefix}${i}`);

function imagesWithRoomFor(count, read = async () => ({ png })) {
  const reads = [];
  const clock = manualClock();
  const files = { read: (key) => (reads.push(key), read(key)) };
  return { images: new BitmapImages(graphics, files, clock, count * 400), reads, clock };
}

test('claimed images stay even past the budget, and make room once they are let go', async () => {
  const { images } = imagesWithRoomFor(3);
  const claim = images.claim('screen');
  claim.want(keys(5));
  await until(() => images.statusOf(keys(5)) === 'loaded');
  claim.want(['other']);
  await until(() => images.statusOf(['other']) === 'loaded');
  expect(keys(5).filter((key) => images.get(key))).toEqual(['key3', 'key4']);
});

test('scrubbing past frames does not load them', async () => {
  const { images, reads } = imagesWithRoomFor(100);
  const claim = images.claim('screen');
  for (const key of keys(100)) claim.want([key]);
  await until(() => images.statusOf(['key99']) === 'loaded');
  expect(reads).toEqual([...keys(6), 'key99']);
});

test('an image that failed to load is tried again while it is wanted', async () => {
  const network = { up: false };
  const { images, clock } = imagesWithRoomFor(3, async () =>
    network.up ? { png } : Promise.reject(new Error('down')),
  );
  images.claim('screen').want(['key']);
  await until(() => images.statusOf(['key']) === 'failed');
  network.up = true;
  clock.advance(3_000);
  await until(() => images.statusOf(['key']) !== 'loading');
  expect(images.get('key').width()).toBe(10);
});
