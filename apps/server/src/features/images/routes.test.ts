import { request } from 'node:http';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { p3Heic, pngClaiming, quartered, sidewaysPhoto } from '../../testing/image-files.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { makePng } from '../../testing/png.ts';

const CONVERT = '/images/convert?width=100&height=60';
let server: TestServer;
let artist: Person;

beforeAll(async () => {
  server = await startTestServer();
  artist = await signedIn(server, 'artist@example.com');
});
afterAll(() => server.close());

async function converted(file: Buffer) {
  const answer = await artist.send('POST', CONVERT, file);
  return sharp(await answer.bytes()).metadata();
}

test('the answer is an upright PNG with no profile, shrunk to fit and never enlarged', async () => {
  const photo = await converted(await sidewaysPhoto(400, 300));
  expect(photo).toMatchObject({ format: 'png', width: 45, height: 60, depth: 'uchar', hasProfile: false });
  expect(await converted(makePng())).toMatchObject({ width: 2, height: 2 });
  expect(await converted(makePng({ width: 4000, height: 1 }))).toMatchObject({ width: 100, height: 1 });
});

test.each([
  ['a letter', () => Buffer.from('Dear team,'), 'That file is not an image.'],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"></svg>'), 'That file is not an image.'],
  ['too many pixels', () => pngClaiming(20_000, 10_001), 'at most 200 megapixels, and that one is 201.'],
  ['a PNG without its rows', () => pngClaiming(500, 500), 'damaged'],
  ['half a JPEG', async () => (await quartered(640, 480).jpeg().toBuffer()).subarray(0, 1500), 'damaged'],
  ['half a HEIC', () => p3Heic('profile').subarray(0, -100), 'damaged'],
])('%s is refused with its cause', async (_, make, cause) => {
  const { status, detail } = await artist.problem('POST', CONVERT, await make());
  expect([status, detail]).toEqual([422, expect.stringContaining(cause)]);
});

test('a size beyond that of a layer is refused', async () => {
  const { errors } = await artist.problem('POST', '/images/convert?width=8193', makePng());
  expect(errors).toMatchObject([{ field: 'width' }]);
});

test('a ninth upload at once is refused, and those that are abandoned give up their places', async () => {
  const headers = {
    authorization: `Bearer ${artist.token}`,
    'content-type': 'image/png',
    'content-length': 99,
  };
  const status = async () => (await artist.send('POST', CONVERT, Buffer.from('no image'))).status;
  const uploads = [];
  for (let i = 0; i < 8; i++) {
    const upload = request(server.address + CONVERT, {
      method: 'POST',
      headers: { ...headers, expect: '100-continue' },
    });
    await new Promise((resolve) => upload.on('continue', resolve).on('error', resolve).flushHeaders());
    uploads.push(upload);
  }
  await expect.poll(status).toBe(503);
  for (const upload of uploads) upload.destroy();
  await expect.poll(status).toBe(422);
});
