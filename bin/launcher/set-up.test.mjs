import { execFile } from 'node:child_process';
import { readFileSync, rmSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { captureProgress, scratchFolder, writeFiles } from '../testing/scratch.mjs';
import { ensureDependencies } from './dependencies.mjs';
import { findToolchain } from './toolchain.mjs';
import { ensureWebApp } from './web-app.mjs';

// These run the real npm, on a small checkout that needs nothing from a registry.

const toolchain = await findToolchain();
const read = (root, path) => readFileSync(join(root, path), 'utf8');

const BUILD = `
const fs = require('node:fs');
const [source, out] = [fs.readFileSync('../../packages/model/index.ts', 'utf8'), process.argv[3]];
fs.mkdirSync(out, { recursive: true });
fs.writeFileSync(out + '/index.html', source);
if (source === 'broken') throw new Error('Unexpected token');
`;

function checkout() {
  const name = 'checkout';
  const scripts = { postinstall: `node -e "fs.appendFileSync('installs', '+')"` };
  const studio = { 'apps/studio': {}, 'node_modules/studio': { resolved: 'apps/studio', link: true } };
  return scratchFolder({
    'package.json': JSON.stringify({ name, scripts, workspaces: ['apps/studio'] }),
    'package-lock.json': JSON.stringify({
      name,
      lockfileVersion: 3,
      packages: { '': { name, workspaces: ['apps/studio'] }, ...studio },
    }),
    'apps/studio/package.json': JSON.stringify({
      name: 'studio',
      scripts: { 'build:web': 'node build.cjs' },
    }),
    'apps/studio/build.cjs': BUILD,
    'packages/model/index.ts': 'first',
  });
}

test('dependencies are installed once, and again when the lock file changes, which stays as it is', async () => {
  const [root, progress] = [checkout(), captureProgress()];
  await ensureDependencies(root, toolchain);
  await ensureDependencies(root, toolchain);
  expect(read(root, 'installs')).toBe('+');

  const pulled = `${read(root, 'package-lock.json')}\n`;
  writeFiles(root, { 'package-lock.json': pulled });
  await ensureDependencies(root, toolchain);
  expect(progress().match(/\w+ dependencies/g)).toEqual(['Installing dependencies', 'Updating dependencies']);
  expect(read(root, 'package-lock.json')).toBe(pulled);
});

test('launchers that start together install once between them', async () => {
  const root = checkout();
  const script = `
    import { ensureDependencies } from '${import.meta.resolve('./dependencies.mjs')}';
    import { findToolchain } from '${import.meta.resolve('./toolchain.mjs')}';
    await ensureDependencies(process.cwd(), await findToolchain());`;
  const launch = () =>
    promisify(execFile)(process.execPath, ['--input-type=module', '-e', script], { cwd: root });
  await Promise.all([launch(), launch(), launch()]);
  expect(read(root, 'installs')).toBe('+');
});

test('the web app is built again when a source changes, but not for a test or a new file time', async () => {
  const [root, progress] = [checkout(), captureProgress()];
  const builds = () => progress().match(/Building the web app/g).length;
  await ensureWebApp(root, toolchain);
  utimesSync(join(root, 'packages/model/index.ts'), 0, 0);
  writeFiles(root, { 'packages/model/a.test.ts': '', 'apps/studio/ios/Podfile': '' });
  await ensureWebApp(root, toolchain);
  expect([builds(), read(root, 'apps/studio/dist/index.html')]).toEqual([1, 'first']);

  writeFiles(root, { 'packages/model/index.ts': 'later' });
  await ensureWebApp(root, toolchain);
  expect([builds(), read(root, 'apps/studio/dist/index.html')]).toEqual([2, 'later']);

  rmSync(join(root, 'apps/studio/dist'), { recursive: true });
  await ensureWebApp(root, toolchain);
  expect(builds()).toBe(3);
});

test('a failed build shows its reason and leaves the last good one', async () => {
  const [root, progress] = [checkout(), captureProgress()];
  await ensureWebApp(root, toolchain);
  writeFiles(root, { 'packages/model/index.ts': 'broken' });
  await expect(ensureWebApp(root, toolchain)).rejects.toThrow('The web app could not be built');
  expect(progress()).toContain('Unexpected token');
  expect(read(root, 'apps/studio/dist/index.html')).toBe('first');
});
