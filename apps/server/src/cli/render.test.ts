import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { soundError, soundOf } from '../features/rendering/testing/decoding.ts';
import { sampleSound } from '../features/rendering/testing/sample-shot.ts';
import { makePng } from '../testing/png.ts';
import { makeWav } from '../testing/sound-files.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { exportRequestOf } from './export-request.ts';

function render(cwd: string, ...args: string[]) {
  return new Promise((resolve) => {
    const command = [join(import.meta.dirname, 'main.ts'), 'render', ...args];
    execFile(process.execPath, command, { cwd }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('render takes a shot folder and a sound, under any names, and a failure is one sentence', async () => {
  const folder = await tempFolder();
  const drawings = [{ holdFrames: 6, layers: [{ name: 'Line', file: '1.png' }] }];
  await writeFile(
    join(folder, 'shot.json'),
    JSON.stringify({ width: 2, height: 2, sequences: [{ name: 'Bird', drawings }] }),
  );
  await writeFile(join(folder, '1.png'), makePng());
  await writeFile(join(folder, 'pipe:0'), makeWav({ seconds: 1, valueAt: sampleSound }));
  const out = "new #1?/-i it's %d.MOV";

  const [made, refused, silent, unheard] = await Promise.all([
    render(folder, '.', '--out', out, '--frames', '3-4', '--audio', 'pipe:0'),
    render(folder, '.', '--out', 'frames/', '--frames', '7'),
    render(folder, '.', '--out', 'new #1?/a.png', '--audio', 'pipe:0'),
    render(folder, '.', '--out', 'a.mp4', '--audio', 'gone.wav'),
  ]);
  expect(made).toMatchObject({ code: 0, stdout: `${out}\n` });
  expect(refused).toEqual({
    code: 1,
    stdout: '',
    stderr: 'There is no frame 7: the shot ends at frame 6.\n',
  });
  expect(silent).toMatchObject({ code: 0, stderr: 'pipe:0: This format has no sound, so it is left out.\n' });
  expect(unheard).toMatchObject({ code: 1, stderr: 'There is no sound file “gone.wav”.\n' });
  expect((await readdir(folder)).sort()).toEqual(['1.png', 'new #1?', 'pipe:0', 'shot.json']);
  const sound = await soundOf(join(folder, out));
  expect(sound).toHaveLength(4_000);
  expect(soundError(sound, (i) => sampleSound(4_000 + i))).toBeLessThan(1e-4);
});

test('the ending picks the format, and a wrong flag is named', () => {
  expect(exportRequestOf({ out: 'a.mp4/', frames: '49' })).toMatchObject({
    format: 'pngs',
    frames: { first: 49, last: 49 },
  });
  expect(exportRequestOf({ out: 'cut/', format: 'editing', movies: 'mov' })).toMatchObject({
    format: 'editing',
    movies: 'mov',
  });
  expect(() => exportRequestOf({ out: 'a.avi' })).toThrow('--out must end in .mp4, .mov');
  expect(() => exportRequestOf({ out: 'a.gif', frames: '0-3' })).toThrow(
    '--frames: Frames are whole numbers',
  );
  expect(() => exportRequestOf({ out: 'a.gif', frames: '9-3' })).toThrow(
    '--frames: The last frame comes before',
  );
  expect(() => exportRequestOf({ out: 'a.gif', frames: 'all' })).toThrow('such as 49 or 49-72');
  expect(() => exportRequestOf({ out: 'a.mp4', format: 'editing' })).toThrow('--out must end in /');
  expect(() => exportRequestOf({ out: 'a.mp4', movies: 'mov' })).toThrow('--movies is for --format editing');
});
