import { pieceKey, readPiece } from '@pegbar/model';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ffmpegAt } from '../../platform/ffmpeg.ts';
import { quartered, QUARTERS } from '../../testing/image-files.ts';
import { makePng } from '../../testing/png.ts';
import { folderWith, picturesOf, read, timingOf } from '../../testing/read-shots.ts';
import { looksTheSame } from './looks-the-same.ts';

async function gifOf(shades: readonly number[], delay: number[]): Promise<string> {
  const frames = shades.map((shade) => Buffer.from([shade, 0, 0, 255]));
  const raw = { width: 1, height: shades.length, pageHeight: 1, channels: 4 } as const;
  const gif = await sharp(Buffer.concat(frames), { raw })
    .gif({ delay, keepDuplicateFrames: true, dither: 0 })
    .toBuffer();
  return join(await folderWith({ 'Loop.gif': gif }), 'Loop.gif');
}

test('a GIF keeps its own timing at 24 frames a second, however long it holds', async () => {
  const { documents, losses } = await read(
    await gifOf([40, 80, 80, 120, 160, 200], [0, 500, 500, 20, 20, 11_000]),
  );
  expect(await timingOf(documents[0]!)).toEqual(['Loop 40×2 80×24 120×1 200×240 200×24']);
  expect(losses).toMatchObject([{ message: expect.stringContaining('frames are left out') }]);
});

test('a GIF among numbered images gives its first picture, and says so', async () => {
  const image = join(await folderWith({ 'Loop 2.png': makePng({ shade: 9 }) }), 'Loop 2.png');
  const { documents, losses } = await read([await gifOf([40, 80], [100, 100]), image], { name: 'Both' });
  expect(await timingOf(documents[0]!)).toEqual(['Both 9×1 40×1']);
  expect(losses).toEqual([{ where: 'Loop.gif', message: 'Only its first picture is kept.' }]);
});

test('a video comes upright, in its colours, at 24 frames a second, with holds and with its sound in time', async () => {
  const second = await quartered(64, 32).flip().png().toBuffer();
  const folder = await folderWith({ '1.png': await quartered(64, 32).png().toBuffer(), '2.png': second });
  const args = [
    '-framerate 2 -i %d.png -itsoffset 0.5 -f lavfi -i aevalsrc=0.5:s=48000:d=0.5 -map 0 -map 1 -map 1 -c:a pcm_s16le',
    '-vf tpad=stop=1:stop_mode=clone,fps=30,scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709 -t 1 -c:v libx264 -crf 12 a.mov',
  ];
  await buffer(ffmpegAt('ffmpeg')(args.join(' ').split(' '), new AbortController().signal, { cwd: folder }));
  // As a phone marks it: the track's matrix turns it a quarter clockwise.
  const movie = await readFile(join(folder, 'a.mov'));
  const matrixAt = movie.lastIndexOf('tkhd', movie.lastIndexOf('vmhd')) + 44;
  [0, 1, 0, -1, 0].forEach((value, i) => movie.writeInt32BE(value * 2 ** 16, matrixAt + 4 * i));
  await writeFile(join(folder, '-100%d.mov'), movie);

  const { documents, losses } = await read(join(folder, '-100%d.mov'));
  const [shot, pictures] = [documents[0]!, await picturesOf(documents[0]!)];
  expect([shot, pictures, losses]).toMatchObject([
    { width: 32, height: 64 },
    [{ holdFrames: 12 }, { holdFrames: 12 }],
    [
      { message: expect.stringContaining('faster than 24') },
      { message: 'Only its first sound track is kept.' },
    ],
  ]);
  const errors = [QUARTERS[2], QUARTERS[0]].flatMap((color, i) =>
    color.map((value, c) => Math.abs(pictures[i]!.pixelAt(6, 6)[c]! - value)),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  const { values } = readPiece(await shot.readFile(pieceKey(shot.content.soundClips[0]!.sound.key, 0)));
  expect([values.length, values[23_900], values[24_100]]).toEqual([48_000, 0, 2 ** 14]);
});

test('a list of other files is not followed, whatever it is called', async () => {
  const folder = await folderWith({
    'a.mp4': "ffconcat version 1.0\nfile 'secret.png'\n",
    'secret.png': makePng(),
  });
  await expect(read(join(folder, 'a.mp4'))).rejects.toThrow('not a video that Pegbar can read');
});

test('noise leaves a frame the same, and a new dot, a faint shape or a fade does not', () => {
  const frame = (valueAt: (pixel: number) => number) => ({
    width: 64,
    height: 64,
    data: Buffer.from(Array.from({ length: 4 * 64 * 64 }, (_, i) => 100 + valueAt(i >> 2))),
  });
  const others = [
    frame((pixel) => (pixel % 2 ? 9 : -9)),
    frame((pixel) => (pixel === 70 ? 60 : 0)),
    frame((pixel) => (pixel < 8 * 64 && pixel % 64 < 8 ? 8 : 0)),
    frame(() => 1),
  ];
  expect(
    others.map((other) =>
      looksTheSame(
        frame(() => 0),
        other,
      ),
    ),
  ).toEqual([true, false, false, false]);
});
