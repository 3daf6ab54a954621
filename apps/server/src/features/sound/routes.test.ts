import { peaksKey, pieceIndexAt, pieceKey, readPiece, type Sound } from '@pegbar/model';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { makeWav, startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { isStored } from '../../testing/stored-keys.ts';
import { decodeSound } from './decode-sound.ts';
import { storeSound } from './store-sound.ts';

const TEST_FILES = process.env.PEGBAR_TEST_FILES;
const NEVER = new AbortController().signal;

let server: TestServer;
let artist: Person;
let filmId: string;
beforeAll(async () => {
  server = await startTestServer();
  artist = await signedIn(server, 'artist@example.com');
  ({ filmId } = await newShot(artist));
});
afterAll(() => server.close());

const upload = (file: Buffer) => artist.json<Sound>('POST', `/films/${filmId}/sounds`, file);
const download = async (key: string) =>
  Buffer.from(await (await artist.send('GET', `/media/${key}`)).arrayBuffer());

async function piecesOf({ key, samples }: Sound): Promise<Buffer[]> {
  return Promise.all(
    Array.from({ length: pieceIndexAt(samples - 1) + 1 }, (_, i) => download(pieceKey(key, i))),
  );
}

async function onDisk(name: string, file: Buffer): Promise<string> {
  await writeFile(join(server.dataDir, name), file);
  return join(server.dataDir, name);
}

async function encoded(wav: Buffer, extension: string, ...options: string[]): Promise<Buffer> {
  const output = join(server.dataDir, `encoded.${extension}`);
  await buffer(
    server.services.ffmpeg(['-y', '-i', await onDisk('source.wav', wav), ...options, output], NEVER),
  );
  return readFile(output);
}

test('a sound comes back sample for sample, in WAV pieces of five seconds, with its peaks', async () => {
  const valueAt = (sample: number, channel: number) =>
    sample === 250_100 ? -0.5 : (channel * (sample % 50)) / 2 ** 15;
  const wav = makeWav({ seconds: 6, channels: 2, valueAt });
  const sound = await upload(wav);
  expect(sound).toEqual({ key: expect.stringContaining(`films/${filmId}/sounds/`), samples: 288_000 });

  const [first, second] = await piecesOf(sound);
  expect(first!.equals(makeWav({ seconds: 5, channels: 2, valueAt }))).toBe(true);
  expect(second!.subarray(44).equals(wav.subarray(44 + 960_000))).toBe(true);
  const peaks = await download(peaksKey(sound.key));
  expect([peaks.length, ...peaks.subarray(999, 1_002)]).toEqual([1_152, 0, 128, 0]);
});

test.each(['wav', 'mp3', 'm4a', 'flac', 'ogg'])(
  'a click in a 44.1 kHz %s file stays where it was',
  async (extension) => {
    const valueAt = (sample: number) => (sample === 22_050 ? 0.9 : 0);
    const file = await encoded(
      makeWav({ seconds: 1, sampleRate: 44_100, valueAt }),
      extension,
      '-metadata',
      'title=Click',
    );
    const { channels, values } = readPiece((await piecesOf(await upload(file)))[0]!);
    expect([channels, values.indexOf(Math.max(...values))]).toEqual([1, 24_000]);
  },
);

test('surround sound becomes stereo', async () => {
  const sound = await upload(
    makeWav({ seconds: 0.5, channels: 6, valueAt: (_, channel) => (channel === 2 ? 0.5 : 0) }),
  );
  const { channels, values } = readPiece((await piecesOf(sound))[0]!);
  expect([channels, sound.samples]).toEqual([2, 24_000]);
  expect(values[0]).toBeGreaterThan(3_000);
  expect(values[1]).toBe(values[0]);
});

test.skipIf(!TEST_FILES).each([
  ['audacity16bit.wav', 3, 1],
  ['audacity24bit_level5.flac', 3, 1],
  ['audacity32bit.wav', 3, 1],
  ['beep3.ogg', 10, 1],
  ['lmms24bit.wav', 1.712, 2],
  ['music.m4a', 10.194, 2],
  ['music.mp3', 10.152, 2],
  ['test.wav', 0.97, 2],
  ['voice.wav', 4.949, 1],
])('%s, from PEGBAR_TEST_FILES, lasts %d s', async (name, seconds, channels) => {
  const sound = await upload(await readFile(join(TEST_FILES!, 'audio', name)));
  // AAC pads its last packet, and versions of ffmpeg differ on whether they drop that.
  expect(Math.abs(sound.samples / 48_000 - seconds)).toBeLessThan(name.endsWith('m4a') ? 0.024 : 0.001);
  expect(readPiece((await piecesOf(sound))[0]!).channels).toBe(channels);
  expect(Math.max(...(await download(peaksKey(sound.key))))).toBeGreaterThan(10);
});

test('what is not sound is refused in plain words, and so is a list that names a sound on the server', async () => {
  const silence = makeWav({ seconds: 1, valueAt: () => 0 });
  const [path, mp3] = [
    await onDisk('private.wav', silence),
    await onDisk('private.mp3', await encoded(silence, 'mp3')),
  ];
  const files = [
    makePng(),
    Buffer.from('Dear diary'),
    Buffer.alloc(0),
    silence.subarray(0, 44),
    Buffer.from(`ffconcat version 1.0\nfile '${path}'\n`),
    Buffer.from('ffconcat version 1.0\nfile upload\n'),
    Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nfile://${mp3}\n#EXT-X-ENDLIST\n`),
  ];
  for (const file of files) {
    expect(await artist.problem('POST', `/films/${filmId}/sounds`, file)).toMatchObject({
      status: 422,
      detail: 'That file is not a sound that Pegbar can read. Use WAV, MP3, M4A, FLAC or Ogg.',
    });
  }
});

test('a list is refused even beside the sound that it names, where ffmpeg alone would follow it', async () => {
  await onDisk('beside.wav', makeWav({ seconds: 1, valueAt: () => 0 }));
  const list = await onDisk('list', Buffer.from('ffconcat version 1.0\nfile beside.wav\n'));
  const { ffmpeg } = server.services;
  expect(await buffer(ffmpeg(['-i', list, '-f', 's16le', 'pipe:1'], NEVER))).toHaveLength(96_000);
  await expect(buffer(decodeSound(ffmpeg, list, NEVER))).rejects.toThrow('That file is not a sound');
});

test('a sound that is too long, or whose time runs out, leaves no file', async () => {
  const film = await newShot(artist);
  const path = await onDisk('long.wav', makeWav({ seconds: 121, sampleRate: 8_000, valueAt: () => 0 }));
  const store = (signal: AbortSignal) =>
    storeSound(server.services, film.filmId, decodeSound(server.services.ffmpeg, path, signal, 2));
  await expect(store(NEVER)).rejects.toThrow('A sound lasts at most 2 minutes.');
  await expect(store(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  expect(await isStored(server, `films/${film.filmId}`)).toBe(false);
});

test('a large file that is too long is refused before any of it is decoded', async () => {
  async function firstPiece(seconds: number) {
    const path = await onDisk('long.wav', makeWav({ seconds, sampleRate: 22_050, valueAt: () => 0 }));
    for await (const piece of decodeSound(server.services.ffmpeg, path, NEVER, 1)) return piece.length;
  }
  await expect(firstPiece(62)).rejects.toThrow('A sound lasts at most 1 minutes.');
  expect(await firstPiece(60)).toBe(44 + 2 * 5 * 48_000);
});

test('a file over 1 GB is refused before it is sent', async () => {
  const headers = {
    authorization: `Bearer ${artist.token}`,
    'content-type': 'audio/wav',
    'content-length': 2 ** 30 + 1,
  };
  const sending = request(`${server.address}/films/${filmId}/sounds`, { method: 'POST', headers });
  sending.flushHeaders();
  const status = await new Promise((resolve) =>
    sending.on('response', ({ statusCode }) => resolve(statusCode)),
  );
  sending.destroy();
  expect(status).toBe(413);
});

test('without ffmpeg the server runs, and an import says how to install it', async () => {
  const bare = await startTestServer({ PEGBAR_FFMPEG: join(server.dataDir, 'no-ffmpeg') });
  onTestFinished(() => bare.close());
  const admin = await signedIn(bare, 'admin@example.com');
  const path = `/films/${(await newShot(admin)).filmId}/sounds`;
  const { status, detail } = await admin.problem('POST', path, makeWav({ seconds: 1, valueAt: () => 0 }));
  expect([status, detail]).toEqual([501, expect.stringContaining('sudo apt-get install ffmpeg')]);
});
