import { readPixels, type Graphics } from '@pegbar/render';
import { graphics, pixelAt } from '@pegbar/render/testing';
import {
  linearGreyPng,
  p3Heic,
  pngClaiming,
  quartered,
  QUARTERS,
  sidewaysPhoto,
  startTestServer,
  type TestServer,
} from '@pegbar/server/testing';
import { createServerApi, type ServerApi } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';
import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { decodeImportedImage } from './decode-imported-image.ts';
import { profileBlindGraphics } from './testing/decoders.ts';
import { REFERENCE_IMAGES } from './testing/reference-images.ts';

const SHOT = { width: 1280, height: 720 };
const offline = createServerApi({ address: '', fetch: () => Promise.reject(new TypeError('fetch failed')) });
let server: TestServer;
let online: ServerApi;

beforeAll(async () => {
  server = await startTestServer();
  online = createServerApi({
    address: server.address,
    ...(await server.signIn('artist@example.com')),
    fetch,
  });
});
afterAll(() => server.close());

function kept(image: SkImage): SkImage {
  onTestFinished(() => image.dispose());
  return image;
}

const decode = async (api: ServerApi, bytes: Uint8Array, device: Graphics = graphics) =>
  kept(await decodeImportedImage({ graphics: device, api }, bytes, SHOT));
const byServer = async (bytes: Uint8Array) =>
  kept(await graphics.decodeImage(await online.convertImage(bytes, SHOT)));

/** The mean premultiplied RGBA of each quarter, in reading order. */
function quarterMeans(image: SkImage): number[] {
  const [width, height] = [Math.ceil(image.width() / 2), Math.ceil(image.height() / 2)];
  return [0, image.height() - height].flatMap((y) =>
    [0, image.width() - width].flatMap((x) => {
      const sums = [0, 0, 0, 0];
      readPixels(image, { x, y, width, height }).data.forEach((value, i) => (sums[i % 4]! += value));
      return sums.map((sum) => sum / width / height);
    }),
  );
}

function worstError(image: SkImage, expected: ArrayLike<number> = QUARTERS.flatMap((rgb) => [...rgb, 255])) {
  return Math.max(...quarterMeans(image).map((mean, i) => Math.abs(mean - expected[i]!)));
}

const picture = () => quartered(128, 64);
const SRGB_FILES = {
  'a PNG': () => picture().png().toBuffer(),
  'a PNG with an sRGB profile': () => picture().withIccProfile('srgb').png().toBuffer(),
  'a sideways JPEG with an sRGB profile': () => sidewaysPhoto(64, 128),
  'a WebP with an sRGB profile': () => picture().withIccProfile('srgb').webp({ lossless: true }).toBuffer(),
  'a GIF': () => picture().gif().toBuffer(),
};
const P3_FILES = {
  'a P3 JPEG': () =>
    picture().withIccProfile('p3').jpeg({ quality: 98, chromaSubsampling: '4:4:4' }).toBuffer(),
  'a P3 PNG': () => picture().withIccProfile('p3').png().toBuffer(),
  'a P3 WebP': () => picture().withIccProfile('p3').webp({ lossless: true }).toBuffer(),
};
const SERVER_FILES = {
  'a HEIC with a P3 profile': async () => p3Heic('profile'),
  'a HEIC with P3 codes': async () => p3Heic('codes'),
  'a P3 TIFF': () => picture().withIccProfile('p3').tiff({ compression: 'lzw' }).toBuffer(),
  'an AVIF': () => picture().avif({ lossless: true, effort: 0 }).toBuffer(),
};

test.each(Object.entries(SRGB_FILES))('%s needs no connection on any device', async (_, make) => {
  for (const device of [graphics, profileBlindGraphics]) {
    expect(worstError(await decode(offline, await make(), device))).toBeLessThan(3);
  }
});

test.each(Object.entries(P3_FILES))(
  '%s is converted by a device that can, and else by the server',
  async (_, make) => {
    const file = await make();
    expect(worstError(await decode(offline, file))).toBeLessThan(3);
    expect(worstError(await decode(online, file, profileBlindGraphics))).toBeLessThan(3);
    await expect(decode(offline, file, profileBlindGraphics)).rejects.toThrow(
      'Only the server can convert images that are not sRGB. The server cannot be reached.',
    );
  },
);

test.each(Object.entries(SERVER_FILES))('%s is converted by the server', async (_, make) => {
  expect(worstError(await decode(online, await make()))).toBeLessThan(3);
  await expect(decode(offline, await make())).rejects.toThrow(/^Only the server can convert [A-Z]+ images\./);
});

test("a PNG's gamma counts, on the device and on the server", async () => {
  for (const device of [graphics, profileBlindGraphics]) {
    expect(pixelAt(await decode(online, linearGreyPng(), device), 0, 0)).toEqual([188, 188, 188, 255]);
  }
});

test('a photo too large for a tablet is shrunk and turned by the server', async () => {
  const photo = await sidewaysPhoto(6400, 4000);
  await expect(decode(offline, photo)).rejects.toThrow('images of over 25 megapixels');
  const image = await decode(online, photo);
  expect([image.width(), image.height()]).toEqual([450, 720]);
  expect(worstError(image)).toBeLessThan(3);
});

test('thin lines fade evenly as they shrink, and never break up', async () => {
  const [width, height] = [7001, 8];
  const surface = graphics.makeSurface(width, height);
  const paint = graphics.skia.Paint();
  for (let x = 0; x < width; x += 2) surface.getCanvas().drawRect({ x, y: 0, width: 1, height }, paint);
  const png = await graphics.encodePng(kept(surface.makeImageSnapshot()));
  for (const each of [paint, surface]) each.dispose();

  const { data } = readPixels(await decode(offline, png), { x: 2, y: 0, width: 1276, height: 1 });
  const alphas = data.filter((_, i) => i % 4 === 3);
  expect(Math.min(...alphas)).toBeGreaterThan(112);
  expect(Math.max(...alphas)).toBeLessThan(144);
});

test('what cannot be imported is refused with its cause, before anything is sent', async () => {
  await expect(decode(offline, Buffer.from('Dear team,'))).rejects.toThrow('That file is not an image.');
  await expect(decode(offline, new Uint8Array())).rejects.toThrow('That file is not an image.');
  await expect(decode(offline, pngClaiming(20_000, 20_000))).rejects.toThrow(
    'An imported image is at most 200 megapixels, and that one is 400.',
  );
});

const outsideFiles = process.env['PEGBAR_TEST_FILES'];

describe.skipIf(!outsideFiles)('outside images (skipped unless PEGBAR_TEST_FILES is set)', () => {
  test('each has a reference', () => {
    expect(readdirSync(`${outsideFiles}/images`).sort()).toEqual(Object.keys(REFERENCE_IMAGES).sort());
  });

  test.each(Object.entries(REFERENCE_IMAGES))(
    '%s arrives upright and in its colours by every path',
    async (name, [width, height, quarters]) => {
      const file = readFileSync(`${outsideFiles}/images/${name}`);
      const paths = [decode(online, file), decode(online, file, profileBlindGraphics), byServer(file)];
      for (const image of await Promise.all(paths)) {
        expect([image.width(), image.height()]).toEqual([width, height]);
        expect(worstError(image, Buffer.from(quarters.replaceAll(' ', ''), 'hex'))).toBeLessThan(2.5);
      }
    },
  );
});
