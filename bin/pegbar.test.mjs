import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { IS_WINDOWS, ROOT } from './launcher/places.mjs';
import { findToolchain } from './launcher/toolchain.mjs';
import { scratchFolder } from './testing/scratch.mjs';

const PEGBAR = join(ROOT, 'bin/pegbar.mjs');
const pegbar = (cwd, ...args) => spawnSync(process.execPath, [PEGBAR, ...args], { cwd, encoding: 'utf8' });
/** As a terminal does: to the child's whole process group. */
const signalAll = (child, signal) => process.kill(-child.pid, signal);

test('from any folder, a path starts there, and standard output holds only the result', () => {
  const folder = scratchFolder();
  const { status, stdout } = pegbar(folder, 'token', 'ada@example.com', '--data', 'my data');
  expect([status, stdout]).toEqual([0, expect.stringMatching(/^[\w-]+\.[\w-]+\.[\w-]+\n$/)]);
  expect(existsSync(join(folder, 'my data'))).toBe(true);
});

test('a command that fails makes the launcher fail', () => {
  expect(pegbar(scratchFolder(), 'no-such-command')).toMatchObject({ status: 1, stdout: '' });
});

test.skipIf(IS_WINDOWS).each([
  ['Ctrl-C', (npm) => signalAll(npm, 'SIGINT')],
  ['SIGTERM to npm alone', (npm) => npm.kill('SIGTERM')],
])('npm start reads paths from where it was typed, and %s stops the server', async (_, stop) => {
  const folder = scratchFolder({ 'web/index.html': 'The app' });
  const { file, args, env } = (await findToolchain()).npm(
    '--prefix',
    ROOT,
    'start',
    '--',
    '--port',
    '0',
    '--data',
    'data',
  );
  const npm = spawn(file, args, { cwd: folder, env: { ...env, PEGBAR_WEB_DIR: 'web' }, detached: true });
  let [output, running] = ['', true];
  npm.stdout.on('data', (text) => (output += text));
  const closed = once(npm, 'close').finally(() => (running = false));
  onTestFinished(() => {
    if (running) signalAll(npm, 'SIGKILL');
  });

  await expect.poll(() => output, { timeout: 25_000 }).toContain('Ctrl+C');
  const [url] = /http:\/\/localhost:\d+/.exec(output);
  expect(await (await fetch(url, { headers: { accept: 'text/html' } })).text()).toBe('The app');
  expect(existsSync(join(folder, 'data'))).toBe(true);

  stop(npm);
  await closed;
  await expect(fetch(url)).rejects.toThrow('fetch failed');
});
