import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../bin/launcher/places.mjs';
import { scratchFolder } from '../bin/testing/scratch.mjs';

/** Whether the linter passes each of a file's lines. */
function passes(path: string, lines: string[]): boolean[] {
  const config = JSON.parse(readFileSync(join(ROOT, '.oxlintrc.json'), 'utf8'));
  const cwd = scratchFolder({
    '.oxlintrc.json': JSON.stringify({ ...config, options: {} }),
    [path]: lines.join('\n'),
  });
  const oxlint = join(ROOT, 'node_modules/oxlint/bin/oxlint');
  const { stdout } = spawnSync(process.execPath, [oxlint, '--format=unix'], { cwd, encoding: 'utf8' });
  return lines.map((_, i) => !stdout.includes(`.ts:${i + 1}:`));
}

/** Those of `imports` that the linter lets a file at `path` make. */
function allowedIn(path: string, imports: string[]): string[] {
  const lines = imports.map(
    (name, i) =>
      `export ${name.startsWith('type ') ? 'type ' : ''}{ a${i} } from '${name.replace('type ', '')}';`,
  );
  const isAllowed = passes(path, lines);
  return imports.filter((_, i) => isAllowed[i]);
}

const OURS = ['model', 'render', 'paint', 'sync', 'editor', 'server', 'studio'].map(
  (name) => `@pegbar/${name}`,
);
const SKIA = '@shopify/react-native-skia';
const NEVER = [
  'react',
  'react-native',
  'expo-font',
  '@expo/metro-runtime',
  SKIA,
  '../../sync/src/clock.ts',
  '@pegbar/server/testing',
];

test.each<[string, string[]]>([
  ['packages/model', []],
  ['packages/render', ['model']],
  ['packages/sync', ['model']],
  ['packages/paint', ['model', 'render']],
  ['packages/editor', ['model', 'render', 'paint', 'sync']],
  ['apps/server', ['model', 'render']],
])('%s may import only %j, and Skia’s types', (folder, below) => {
  const allowed = allowedIn(`${folder}/src/file.ts`, [...OURS, ...NEVER, `type ${SKIA}`]);
  expect(allowed).toEqual([...below.map((name) => `@pegbar/${name}`), `type ${SKIA}`]);
});

test('a package’s tests may use the test server and Node, which its source may not', () => {
  const imports = ['@pegbar/server/testing', 'node:fs', '@pegbar/server', 'react'];
  expect(allowedIn('packages/sync/src/file.test.ts', imports)).toEqual(imports.slice(0, 2));
  expect(allowedIn('packages/sync/src/file.ts', imports)).toEqual([]);
});

const NOT_ON_A_DEVICE = [
  'document.title',
  'location.href',
  'crypto.randomUUID()',
  'new ResizeObserver(String)',
  '[2, 1].toSorted((a, b) => a - b)',
  'new Intl.Segmenter()',
  'new AbortController().signal.throwIfAborted()',
].map((code, i) => `export const a${i} = ${code};`);

test.each([
  ['packages/editor/src/file.ts', false],
  ['apps/studio/src/features/reel/file.ts', false],
  ['apps/studio/src/platform/file.web.ts', true],
])('whether %s may use what only a browser has: %s', (path, isAllowed) => {
  expect(passes(path, NOT_ON_A_DEVICE)).toEqual(NOT_ON_A_DEVICE.map(() => isAllowed));
});
