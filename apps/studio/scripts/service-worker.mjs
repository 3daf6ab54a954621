import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import studio from '../package.json' with { type: 'json' };
import { studioFolder } from './expo.mjs';

const CANVASKIT = 'canvaskit.wasm';
/** As in src/platform/graphics/canvaskit-url.ts. */
const VERSIONED_CANVASKIT = `${CANVASKIT}?${studio.dependencies['canvaskit-wasm']}`;

/** The addresses of the app's own pages, from the router's files. Every other path is the API's. */
function pagesPattern() {
  const pages = readdirSync(join(studioFolder, 'app'), { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
    .map((file) => file.replace(/(index)?\.tsx$/, '').replaceAll(/\[\w+\]/g, '[^/?#]+'));
  return new RegExp(`^https?://[^/]+(${pages.join('|')})([?#].*)?$`);
}

/** These run in the worker, where they are copied as text. */
const giveUpOnTheServer = {
  requestWillFetch: async ({ request }) =>
    new Request(request.url, { redirect: 'manual', signal: AbortSignal.timeout(3000) }),
  // A proxy answers for a server that is stopped.
  fetchDidSucceed: async ({ response }) =>
    response.status < 500 ? response : Promise.reject(new Error(`The server answered ${response.status}.`)),
};

/**
 * Writes the worker that stores a build's files. A page always comes from the server while that answers, so nobody
 * stays on an old build. A new worker waits until a page tells it that no tab needs the old files.
 */
export async function addServiceWorker(folder) {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace(CANVASKIT, VERSIONED_CANVASKIT));
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out the fonts, whose path has "node_modules" in it.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    modifyURLPrefix: { [CANVASKIT]: VERSIONED_CANVASKIT },
    directoryIndex: '',
    runtimeCaching: [
      {
        urlPattern: pagesPattern(),
        handler: 'NetworkOnly',
        options: { plugins: [giveUpOnTheServer], precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    swDest: join(folder, 'service-worker.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
