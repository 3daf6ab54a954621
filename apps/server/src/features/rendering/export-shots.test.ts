import { FormatError } from '@pegbar/formats';
import { layersIn } from '@pegbar/model';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ffmpegAt } from '../../platform/ffmpeg.ts';
import { read } from '../../testing/read-shots.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { readInput } from '../reading/read-input.ts';
import { differenceOf, ffmpeg, inFrames, onPaper, soundError, soundOf } from './testing/decoding.ts';
import { exporter, FILM } from './testing/run-export.ts';
import { sampleFrame, sampleShot, sampleSound, withSampleClip } from './testing/sample-shot.ts';

const run = exporter();
const SIZE = { width: 9, height: 5 };
const rgbaOf = (...path: string[]) =>
  sharp(join(...path))
    .ensureAlpha()
    .raw()
    .toBuffer();
const filesIn = async (folder: string) =>
  (await readdir(folder, { recursive: true })).filter((name) => name.includes('.')).sort();
const gapTo = async (expected: Buffer, ...path: string[]) =>
  differenceOf(await rgbaOf(...path), expected).largest;

test('numbered PNGs have their frames’ numbers, and follow holds, a loop and the cut length', async () => {
  const { path } = await run([await sampleShot(SIZE)], { format: 'pngs', frames: { first: 2, last: 11 } });
  const files = await filesIn(path);
  expect([files.length, files[0], files.at(-1)]).toEqual([10, 'Sample_0002.png', 'Sample_0011.png']);
  for (const [i, file] of files.entries()) {
    expect(await gapTo(onPaper(sampleFrame(SIZE, i + 2)), path, file)).toBeLessThanOrEqual(1);
  }
});

test('a sequence’s folder holds it alone, with straight alpha, and guides come only when asked for', async () => {
  const request = {
    format: 'pngs',
    bySequence: true,
    transparent: true,
    frames: { first: 2, last: 2 },
  } as const;
  const shot = await sampleShot(SIZE);
  const { path } = await run([shot], request);
  expect(await filesIn(path)).toEqual([join('Back', 'Back_0002.png'), join('Loop', 'Loop_0002.png')]);
  expect(await gapTo(sampleFrame(SIZE, 2, 'Loop'), path, 'Loop/Loop_0002.png')).toBeLessThanOrEqual(1);
  const guided = await run([shot], { format: 'png', guides: true });
  expect([...(await rgbaOf(guided.path)).subarray(0, 4)]).toEqual([0, 0, 0, 255]);
});

test('a loop’s repeats are not drawn again', async () => {
  const shot = await sampleShot(SIZE);
  const [, loop] = shot.content.sequences;
  const { path } = await run([{ ...shot, content: { ...shot.content, sequences: [loop!], cutFrames: 30 } }], {
    format: 'pngs',
  });
  expect([(await filesIn(path)).length, shot.reads.length]).toEqual([30, 2]);
});

test('a nearly empty full-frame layer is drawn where its ink lies', async () => {
  const size = { width: 640, height: 480 };
  const ink = Buffer.from(Array.from({ length: 4 * 50 * 40 }, (_, i) => (i % 4 === 3 ? 255 : (i * 7) % 200)));
  const placed = (left: number, top: number) =>
    sharp(ink, { raw: { width: 50, height: 40, channels: 4 } }).extend({
      left,
      top,
      right: 590 - left,
      bottom: 440 - top,
      background: '#00000000',
    });
  const shot = await sampleShot(SIZE, size);
  const back = shot.content.sequences[0]!;
  const layer = { ...back.drawings[0]!.layers[0]!, transform: [1, 0, 0, 1, -20, 30] as const };
  shot.files.set(layer.bitmapKey!, await placed(301, 203).png().toBuffer());
  const sequences = [{ ...back, drawings: [{ ...back.drawings[0]!, layers: [layer] }] }];
  const { path } = await run([{ ...shot, content: { ...shot.content, sequences } }], {
    format: 'png',
    transparent: true,
  });
  expect((await rgbaOf(path)).equals(await placed(281, 233).raw().toBuffer())).toBe(true);
});

test('a film is numbered straight through, and a shot of another size is fitted into it', async () => {
  const shots = [await sampleShot({ width: 32, height: 16 }), await sampleShot({ width: 8, height: 8 })];
  const { path } = await run(shots, { format: 'pngs', frames: { first: 11, last: 12 } }, { film: FILM });
  expect(await filesIn(path)).toEqual(['The film_0011.png', 'The film_0012.png']);
  const pixels = await rgbaOf(path, 'The film_0012.png');
  const pixelAt = (x: number) => [...pixels.subarray(4 * (8 * 32 + x), 4 * (8 * 32 + x) + 3)];
  expect([pixelAt(7), pixelAt(10), pixelAt(24)]).toEqual([
    [255, 255, 255],
    [58, 123, 213],
    [255, 255, 255],
  ]);
});

test('a burn-in stays at the foot of the picture, and counts the frames of a hold', async () => {
  const size = { width: 160, height: 90 };
  const name = `':;%{pts}\n鳥 مرحبا Z${'\u0301'.repeat(40)} and on and on and on`;
  const { path } = await run([await sampleShot(size, { name })], {
    format: 'pngs',
    burnIn: true,
    frames: { first: 2, last: 3 },
  });
  const [second, third] = await Promise.all((await filesIn(path)).map((file) => rgbaOf(path, file)));
  const [plain, foot] = [onPaper(sampleFrame(size, 2)), 4 * size.width * 70];
  expect(differenceOf(second!.subarray(0, foot), plain.subarray(0, foot)).largest).toBeLessThanOrEqual(1);
  expect(differenceOf(second!, plain).largest).toBeGreaterThan(100);
  expect(differenceOf(second!, third!).largest).toBeGreaterThan(100);
});

test('a GIF lasts as long as its frames, and a solid frame does not show through a clear one', async () => {
  const size = { width: 1, height: 2 };
  const { path } = await run([await sampleShot(size)], { format: 'gif', transparent: true });
  const gif = sharp(path, { animated: true });
  expect((await gif.metadata()).delay).toEqual([40, 40, 50, 40, 40, 40, 40, 40, 50, 40, 40]);
  const frames = inFrames(await gif.raw().toBuffer(), size);
  expect(frames.map((frame, i) => differenceOf(frame, sampleFrame(size, i + 1)).largest)).toEqual(
    Array(11).fill(0),
  );
});

test('for compositing, each drawing is one PNG, beside the timesheet and the sound', async () => {
  const shot = withSampleClip(await sampleShot(SIZE));
  const { path, losses } = await run([shot], { format: 'compositing', frames: { first: 4, last: 11 } });
  const cels = ['Back/0002.png', 'Back/0003.png', 'Loop/0001.png', 'Loop/0002.png'].map((name) => join(name));
  expect([await filesIn(path), losses]).toEqual([[...cels, 'Sample.wav', 'Sample.xdts'], []]);
  expect(await gapTo(sampleFrame(SIZE, 2, 'Loop'), path, 'Loop/0002.png')).toBeLessThanOrEqual(1);
  const sound = await soundOf(join(path, 'Sample.wav'));
  expect(sound).toHaveLength(16_000);
  expect(soundError(sound, (i) => sampleSound(6_000 + i))).toBeLessThan(1e-4);
});

test.each(['psd', 'ora', 'pegbar'] as const)('a %s file gives its first frame back', async (format) => {
  const { path } = await run([await sampleShot(SIZE)], { format });
  const { documents } = await readInput([path], {
    scratch: await tempFolder(),
    ffmpeg,
    signal: new AbortController().signal,
  });
  expect(layersIn(documents[0]!.content.sequences).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Blue', 'Amber']),
  );
  const again = await run(documents, { format: 'png', transparent: true });
  expect(await gapTo(sampleFrame(SIZE, 1), again.path)).toBeLessThanOrEqual(1);
});

test.each(['pngs', 'mp4'] as const)(
  '%s: a stop or a damaged layer leaves nothing, and spares an earlier file',
  async (format) => {
    const [folder, shot, stopping] = [await tempFolder(), await sampleShot(SIZE), new AbortController()];
    await writeFile(join(folder, 'mp4'), 'Earlier');
    const outPath = join(folder, format);
    const onProgress = (done: number) => done > 1 && stopping.abort(new Error('Stop.'));
    await expect(run([shot], { format }, { outPath, signal: stopping.signal, onProgress })).rejects.toThrow(
      'Stop.',
    );

    const broken = await sampleShot(SIZE);
    broken.files.get(broken.content.sequences[0]!.drawings[2]!.layers[0]!.bitmapKey!)![60]! ^= 1;
    await expect(run([broken], { format }, { outPath })).rejects.toEqual(
      new FormatError('The picture of the layer “Green” in “Sample” is damaged.'),
    );
    expect([await readdir(folder), await readFile(join(folder, 'mp4'), 'utf8')]).toEqual([
      ['mp4'],
      'Earlier',
    ]);
  },
);

test('what cannot be exported is refused in a sentence', async () => {
  const shot = await sampleShot(SIZE);
  await expect(run([shot], { format: 'gif', frames: { first: 5, last: 12 } })).rejects.toThrow(
    'There is no frame 12: the shot ends at frame 11.',
  );
  await expect(run([], { format: 'mp4' })).rejects.toThrow('the film has no frames');
  await expect(run([shot, { ...shot, fps: 30 }], { format: 'mp4' })).rejects.toThrow('frame rates (24, 30)');
  await expect(run([shot], { format: 'mp4' }, { ffmpeg: ffmpegAt('no-such-ffmpeg') })).rejects.toThrow(
    'needs ffmpeg',
  );
});

test('several shots of no film make a film’s .pegbar, and a burn-in that it cannot have is reported', async () => {
  const { path, losses } = await run([await sampleShot(SIZE), await sampleShot(SIZE)], {
    format: 'pegbar',
    burnIn: true,
  });
  expect(losses).toMatchObject([{ where: 'Burn-in' }]);
  expect(await read(path)).toMatchObject({ film: { title: 'Sample', ...SIZE }, documents: [SIZE, SIZE] });
});
