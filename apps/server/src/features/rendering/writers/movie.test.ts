import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../../../testing/temp-folder.ts';
import { takeFromCache, trimCache } from '../encode-cache.ts';
import { differenceOf, framesOf, onPaper, probe, soundError, soundOf } from '../testing/decoding.ts';
import { exporter, FILM } from '../testing/run-export.ts';
import {
  addSampleSound,
  SAMPLE_FRAMES,
  sampleFrame,
  sampleShot,
  sampleSound,
  withSampleClip,
} from '../testing/sample-shot.ts';

const run = exporter();
const SIZE = { width: 32, height: 16 };
const SAMPLES_IN_FRAME = 2_000;
const TAGS = {
  color_range: 'tv',
  color_space: 'bt709',
  color_primaries: 'bt709',
  color_transfer: 'iec61966-2-1',
};

test('ProRes keeps an odd size, soft alpha and the mix of a range, sample for sample', async () => {
  const size = { width: 33, height: 7 };
  // The first crosses from one piece into the next. The second comes in at frame 7.
  const first = withSampleClip(await sampleShot(size), { offsetFrames: 115, level: 0.5 });
  const second = withSampleClip(first, { offsetFrames: -4, inFrame: 3 });
  const shot = withSampleClip(second, { muted: true });
  const { path, losses } = await run([shot], {
    format: 'mov',
    frames: { first: 3, last: 10 },
    transparent: true,
  });

  const [frames, sound, { streams }] = await Promise.all([framesOf(path, size), soundOf(path), probe(path)]);
  expect(losses).toEqual([]);
  expect(streams).toMatchObject([
    { codec_name: 'prores', profile: '4444', ...size, ...TAGS, nb_frames: '8', duration: '0.333333' },
    { codec_name: 'pcm_s16le', channels: 2, duration: '0.333333' },
  ]);
  const worst = Math.max(...frames.map((frame, i) => differenceOf(frame, sampleFrame(size, 3 + i)).largest));
  expect(worst).toBeLessThanOrEqual(3);
  const mix = (i: number) =>
    sampleSound(i + 117 * SAMPLES_IN_FRAME) / 2 +
    (i < 4 * SAMPLES_IN_FRAME ? 0 : sampleSound(i - 2 * SAMPLES_IN_FRAME));
  expect(sound).toHaveLength(8 * SAMPLES_IN_FRAME);
  expect(soundError(sound, mix)).toBeLessThan(1e-4);
});

test('an MP4 with an odd side gains a pixel, and says so', async () => {
  const { path, losses } = await run([await sampleShot({ width: 1, height: 1 })], {
    format: 'mp4',
    frames: { first: 4, last: 4 },
  });
  expect(losses).toEqual([{ where: 'Sample', message: expect.stringContaining('2 × 2') }]);
  const [frame, ...more] = await framesOf(path, { width: 2, height: 2 });
  expect(more).toEqual([]);
  expect(
    differenceOf(frame!, Buffer.alloc(16, sampleFrame({ width: 1, height: 1 }, 4))).largest,
  ).toBeLessThanOrEqual(3);
});

test('a film exported again encodes only the shot that changed, with no gap in time or sound at a cut', async () => {
  const shots = await Promise.all([sampleShot(SIZE), sampleShot(SIZE), sampleShot(SIZE)]);
  const soundtrack = { name: 'Track', sound: addSampleSound(shots[0]) };
  const filmOf = (lengths: number[]) =>
    shots.map((shot, i) => {
      const offsetFrames = lengths.slice(0, i).reduce((sum, length) => sum + length, 0);
      const content = {
        ...shot.content,
        cutFrames: lengths[i]!,
        soundtrackUse: { offsetFrames, muted: false, level: 1 },
      };
      const readFile = (key: string) =>
        key.endsWith('.wav') ? Promise.resolve(shots[0].files.get(key)!) : shot.readFile(key);
      return { ...shot, content, soundtrack, readFile };
    });
  const options = { film: FILM, cacheDir: join(await tempFolder(), 'cache') };
  await run(filmOf([SAMPLE_FRAMES, 2, 7]), { format: 'mp4' }, options);
  for (const { reads } of shots) reads.length = 0;
  const progress: number[] = [];
  const { path } = await run(
    filmOf([SAMPLE_FRAMES, 1, 7]),
    { format: 'mp4' },
    { ...options, onProgress: (done, total) => progress.push(done / total) },
  );

  expect(shots.map(({ reads }) => reads.length > 0)).toEqual([false, true, false]);
  expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
  const [frames, sound, { streams, packets }] = await Promise.all([
    framesOf(path, SIZE),
    soundOf(path),
    probe(path),
  ]);
  expect(streams).toMatchObject([
    {
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      ...TAGS,
      avg_frame_rate: '24/1',
      start_time: '0.000000',
      duration: '0.791667',
    },
    { codec_name: 'aac', start_time: '0.000000', duration: '0.791667' },
  ]);
  const shown = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 1, 1, 2, 3, 4, 5, 6, 7];
  const times = packets.filter((packet) => packet.stream_index === 0).map((packet) => packet.pts_time);
  expect(times).toEqual(shown.map((_, i) => (i / 24).toFixed(6)));
  const worst = Math.max(
    ...shown.map((frame, i) => differenceOf(frames[i]!, onPaper(sampleFrame(SIZE, frame))).mean),
  );
  expect(worst).toBeLessThan(2.5);
  // Up to the last AAC frame, in which the tone's sudden end rings. One sample early or late would be over the limit.
  expect(soundError(sound.subarray(0, shown.length * SAMPLES_IN_FRAME - 1_024), sampleSound)).toBeLessThan(
    0.012,
  );
});

test('the cache keeps what was used last, and what an export took outlives a trim', async () => {
  const [cache, taken] = [await tempFolder(), join(await tempFolder(), 'taken')];
  for (const [i, name] of ['first', 'second', 'third'].entries()) {
    await writeFile(join(cache, name), name.padEnd(10));
    await utimes(join(cache, name), i, i);
  }
  expect([await takeFromCache(cache, 'other', taken), await takeFromCache(cache, 'first', taken)]).toEqual([
    false,
    true,
  ]);
  await trimCache(cache, 25);
  expect((await readdir(cache)).sort()).toEqual(['first', 'third']);
  await trimCache(cache, 0);
  expect(await readFile(taken, 'utf8')).toBe('first     ');
});

test('for editing, each shot is a movie that the cut list names, whatever it is called', async () => {
  const shots = await Promise.all(
    ["../-i it's %d", "../-i it's %d"].map((name) => sampleShot(SIZE, { name })),
  );
  const { path } = await run(shots, { format: 'editing', frames: { first: 10, last: 14 } }, { film: FILM });
  const movies = ["01 _-i it's _d.mp4", "02 _-i it's _d.mp4"];
  expect((await readdir(path)).sort()).toEqual([...movies, 'The film.otio']);
  const frames = await Promise.all(movies.map((name) => framesOf(join(path, name), SIZE)));
  expect(frames.map(({ length }) => length)).toEqual([2, 3]);
  expect(
    JSON.parse(await readFile(join(path, 'The film.otio'), 'utf8')).tracks.children[0].children,
  ).toMatchObject([
    { source_range: { duration: { value: 2, rate: 24 } } },
    { source_range: { duration: { value: 3, rate: 24 } } },
  ]);
});
