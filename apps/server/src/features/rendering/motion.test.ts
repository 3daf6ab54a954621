import type { ShotDocument } from '@pegbar/formats';
import { keysSchema, withCamera, withMotion, type Motion, type Transform } from '@pegbar/model';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { read } from '../../testing/read-shots.ts';
import { exporter } from './testing/run-export.ts';
import { sampleShot } from './testing/sample-shot.ts';

const run = exporter();
const SIZE = { width: 16, height: 4 };
const keys = (...fields: object[]) => keysSchema.parse(fields);

/** "Back" alone, which is solid up to x = 8 and holds its first drawing for 3 frames, and its last from 5 to 8. */
async function movingShot(camera: object[], motion: Partial<Motion> = {}) {
  const shot = await sampleShot(SIZE);
  const sequences = [withMotion(shot.content.sequences[0]!, motion)];
  return { ...shot, content: withCamera({ ...shot.content, sequences }, keys(...camera)) };
}

async function alphasOf(...path: string[]): Promise<number[]> {
  const { data, info } = await sharp(join(...path))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [...data.subarray(info.width, 2 * info.width)];
}

async function exportedRows(shot: ShotDocument, request = {}) {
  const { path } = await run([shot], {
    format: 'pngs',
    transparent: true,
    frames: { first: 1, last: 8 },
    ...request,
  });
  const files = (await readdir(path, { recursive: true })).filter((name) => name.endsWith('.png')).sort();
  return Promise.all(files.map((file) => alphasOf(path, file)));
}

test.each([{}, { bySequence: true }])(
  'a slow pan glides by fractions of a pixel, through holds too (%o)',
  async (request) => {
    const rows = await exportedRows(await movingShot([{ frame: 1 }, { frame: 11, x: 1 }]), request);
    const edges = rows.map((row) => row.reduce((sum, alpha) => sum + alpha / 255, 0));
    expect(edges).toHaveLength(8);
    edges.forEach((edge, i) => expect(Math.abs(edge - (8 - i / 10))).toBeLessThan(0.02));
  },
);

test('the opacities of a sequence’s keys and the camera’s both fade it, down to nothing', async () => {
  const fading = keys({ frame: 1 }, { frame: 3, opacity: 0.5 });
  const rows = await exportedRows(
    await movingShot([{ frame: 5 }, { frame: 7, opacity: 0 }], { keys: fading }),
  );
  [255, 191, 128, 128, 128, 64, 0, 0].forEach((alpha, i) =>
    expect(Math.abs(rows[i]![2]! - alpha)).toBeLessThanOrEqual(1),
  );
});

test('for compositing, cels are unmoved and keep their ink beyond the frame, and the keys lie beside them', async () => {
  const shot = await movingShot([{ frame: 1 }, { frame: 5, x: -8 }], { parallax: 0.5 });
  Object.assign(shot.content.sequences[0]!.drawings[0]!.layers[0]!, { transform: [1, 0, 0, 1, -6, 0] });
  const { path, losses } = await run([shot], { format: 'compositing', frames: { first: 2, last: 4 } });
  const file = JSON.parse(await readFile(join(path, 'Sample.keys.json'), 'utf8'));
  expect(file).toMatchObject({
    ...SIZE,
    firstFrame: 2,
    camera: shot.content.camera,
    opacities: [1, 1, 1],
    sequences: [{ folder: 'Back', parallax: 0.5, keys: [], cel: { x: -6, y: 0, width: 22, height: 4 } }],
  });
  expect(file.sequences[0].matrices.map((matrix: Transform) => matrix[4])).toEqual([-5, -4, -3]);
  const solid = async (cel: string) =>
    (await alphasOf(path, 'Back', cel)).flatMap((alpha, x) => (alpha ? x : []));
  expect([await solid('0001.png'), await solid('0002.png'), losses]).toEqual([
    [0, 1, 2, 3, 4, 5, 6, 7],
    [6, 7, 8, 9, 10, 11, 12, 13],
    [],
  ]);
});

test('a compositing package comes back in at its frame’s size, and moves as it did', async () => {
  const motion = {
    parallax: 0.5,
    pivot: { x: 2, y: 0 },
    keys: keys({ frame: 4 }, { frame: 8, x: 4, opacity: 0.5 }),
  };
  const shot = await movingShot([{ frame: 1 }, { frame: 5, x: -8 }], motion);
  Object.assign(shot.content.sequences[0]!.drawings[0]!.layers[0]!, { transform: [1, 0, 0, 1, -6, 0] });
  const frames = { first: 2, last: 8 };
  const { path } = await run([shot], { format: 'compositing', frames });
  const { documents, losses } = await read(path);
  expect([documents[0], losses]).toMatchObject([SIZE, []]);
  expect(await exportedRows(documents[0]!, { frames: { first: 1, last: 7 } })).toEqual(
    await exportedRows(shot, { frames }),
  );

  await writeFile(join(path, 'Sample.keys.json'), '{ "width": 16 }');
  await expect(read(path)).rejects.toThrow(/Sample.keys.json. has a mistake, at height/);
});
