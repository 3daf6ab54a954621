import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { captureProgress, scratchFolder, writeFiles } from '../testing/scratch.mjs';
import { condaProgram } from './conda-program.mjs';
import { ffmpegSetting } from './ffmpeg.mjs';
import { IS_WINDOWS } from './places.mjs';
import { isNewEnough, NODE_24 } from './toolchain.mjs';

test('only a Node that runs TypeScript as it is counts as new enough', () => {
  const versions = ['20.20.2', '22.17.1', '22.18.0', '23.1.0', '24.0.0', '26.1.0'];
  expect(versions.filter(isNewEnough)).toEqual(['22.18.0', '24.0.0', '26.1.0']);
});

// The stand-in for micromamba is a shell script. It notes each call, and breaks off if "offline" exists.
const MICROMAMBA = `#!/bin/sh
PATH=/usr/bin:/bin
echo "$*" >> "$XDG_CACHE_HOME/calls"
test -e "$4" && exit 2
mkdir -p "$4/bin" && touch "$4/bin/node" && chmod +x "$4/bin/node"
test -e "$XDG_CACHE_HOME/offline" && echo 'Download error' && exit 1
exit 0
`;

function machine(files) {
  const root = scratchFolder(files);
  const env = { PATH: join(root, 'path'), XDG_CACHE_HOME: root };
  const calls = () => readFileSync(join(root, 'calls'), 'utf8').trim().split('\n');
  return { root, env, calls, progress: captureProgress(), fetchNode: () => condaProgram(NODE_24, env) };
}

describe.skipIf(IS_WINDOWS)('on a machine whose Node is too old', () => {
  test('Node 24 is fetched from conda-forge once', async () => {
    const { root, calls, progress, fetchNode } = machine({ 'path/micromamba': MICROMAMBA });
    const node = join(root, 'pegbar/node-24/bin/node');
    expect([await fetchNode(), await fetchNode()]).toEqual([node, node]);
    expect(calls()).toEqual([expect.stringMatching(/--override-channels -c conda-forge nodejs=24$/)]);
    expect(progress()).toContain('Fetching Node 24');
  });

  test('a download that broke off is explained, and then made afresh', async () => {
    const { root, calls, progress, fetchNode } = machine({ 'path/micromamba': MICROMAMBA, offline: '' });
    await expect(fetchNode()).rejects.toThrow('since micromamba could not fetch it');
    expect(progress()).toContain('Download error');
    rmSync(join(root, 'offline'));
    expect(existsSync(await fetchNode())).toBe(true);
    expect(calls()).toHaveLength(2);
  });

  test('the lock of a launcher that was killed is taken over', async () => {
    const { root, fetchNode } = machine({ 'path/micromamba': MICROMAMBA });
    writeFiles(root, { 'pegbar/node-24.lock': String(2 ** 30) });
    expect(existsSync(await fetchNode())).toBe(true);
  });

  test('without micromamba, the user is told what to install', async () => {
    await expect(machine({}).fetchNode()).rejects.toThrow(/install Node 24 .*, or install micromamba/);
  });
});

describe.skipIf(IS_WINDOWS)('ffmpeg', () => {
  test('is the one that is named, or else one on PATH, or else it is fetched once', async () => {
    const { root, env, calls } = machine({
      'path/micromamba': MICROMAMBA.replaceAll('bin/node', 'bin/ffmpeg'),
    });
    const fetched = { PEGBAR_FFMPEG: join(root, 'pegbar/ffmpeg/bin/ffmpeg') };
    expect([await ffmpegSetting(env), await ffmpegSetting(env)]).toEqual([fetched, fetched]);
    expect(calls()).toEqual([expect.stringMatching(/-c conda-forge ffmpeg=\*=gpl\*$/)]);
    writeFiles(root, { 'path/ffmpeg': '' });
    expect(await ffmpegSetting(env)).toEqual({ PEGBAR_FFMPEG: join(root, 'path/ffmpeg') });
    expect(await ffmpegSetting({ ...env, PEGBAR_FFMPEG: 'mine' })).toEqual({ PEGBAR_FFMPEG: 'mine' });
  });

  test('that cannot be had stops no server, and the user is told what to install', async () => {
    const { env, progress } = machine({});
    expect(await ffmpegSetting(env)).toEqual({});
    expect(progress()).toContain('sudo apt-get install ffmpeg');
  });
});
