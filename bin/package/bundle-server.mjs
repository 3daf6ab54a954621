import { build } from 'esbuild';
import { copyFileSync, globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join, relative, resolve, sep } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT, SERVER_MAIN } from '../launcher/places.mjs';

const SOURCES = join(ROOT, 'apps/server/src');
/** How the server names a module that it runs as a thread or a process. */
const OWN_ENTRY = /new URL\('([^']+)\.ts', import\.meta\.url\)/g;
/** How it names a file of a library, such as a font. */
const LIBRARY_FILE = /createRequire\(import\.meta\.url\)\.resolve\(\s*'([^']+)',?\s*\)/g;

/** Every file of the bundle lies in one folder, so that any of them can name another. */
const flatName = (file) => relative(SOURCES, file).replace(/\.ts$/, '').replaceAll(/[\\/]/g, '-');

function entriesBesideMain() {
  const sources = globSync('**/*.ts', { cwd: SOURCES, exclude: ['**/testing/**', '**/*.test.ts'] });
  const named = sources.flatMap((source) => {
    const file = join(SOURCES, source);
    const names = [...readFileSync(file, 'utf8').matchAll(OWN_ENTRY)];
    return names.map(([, name]) => resolve(dirname(file), `${name}.ts`));
  });
  return [...new Set(named)];
}

/**
 * Points the names of entries and of libraries' files at their places in the bundle, and lists those files in `assets`.
 * @returns {import('esbuild').Plugin}
 */
function renameFiles(assets) {
  const renamed = (path) =>
    readFileSync(path, 'utf8')
      .replaceAll(
        OWN_ENTRY,
        (_, name) => `new URL('./${flatName(resolve(dirname(path), name))}.js', import.meta.url)`,
      )
      .replaceAll(LIBRARY_FILE, (_, name) => {
        assets.push(createRequire(path).resolve(name));
        return `createRequire(import.meta.url).resolve('./${basename(name)}')`;
      });
  return {
    name: 'rename-files',
    setup: (bundler) =>
      bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({ loader: 'ts', contents: renamed(path) })),
  };
}

/**
 * Left alone, esbuild gives `import()` of a CommonJS library only its default export. Node gives its names too.
 * @type {import('esbuild').Plugin}
 */
const nameLazyExports = {
  name: 'name-lazy-exports',
  setup(bundler) {
    bundler.onResolve({ filter: /^(@[^/]+\/)?[\w-]+$/ }, ({ path, kind, importer }) => {
      const isBundled = !path.startsWith('@pegbar/') && !(path in manifest.dependencies);
      return kind === 'dynamic-import' && importer.endsWith('.ts') && isBundled
        ? { path, namespace: 'lazy' }
        : null;
    });
    bundler.onLoad({ filter: /./, namespace: 'lazy' }, async ({ path }) => {
      const names = Object.keys(await import(path)).filter((name) => /^\w+$/.test(name));
      return { contents: `export { ${names.join()} } from '${path}';`, resolveDir: ROOT };
    });
  },
};

/**
 * Writes the server as JavaScript, since Node strips no types under node_modules. Only the package's own dependencies
 * stay outside: they load native code or files of their own. Gives the paths of all that went in.
 */
export async function bundleServer(folder) {
  const assets = [];
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [
      { in: SERVER_MAIN, out: 'main' },
      ...entriesBesideMain().map((file) => ({ in: file, out: flatName(file) })),
    ],
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node22',
    external: Object.keys(manifest.dependencies),
    // Libraries in CommonJS reach Node's own modules through `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    plugins: [renameFiles(assets), nameLazyExports],
    metafile: true,
    logLevel: 'warning',
  });
  for (const asset of assets) copyFileSync(asset, join(folder, basename(asset)));
  return [
    ...Object.keys(metafile.inputs),
    ...assets.map((asset) => relative(ROOT, asset).replaceAll(sep, '/')),
  ];
}
