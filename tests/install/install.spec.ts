import { test as base, expect } from '@playwright/test';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../bin/launcher/places.mjs';
import manifest from '../../package.json' with { type: 'json' };
import { freePort } from '../cluster/engines/engine.ts';
import { growIntoCluster } from './cluster-job.ts';
import { startProxy } from './https-proxy.ts';
import { Installation, run } from './installation.ts';
import { animate, ARTIST, deliver } from './main-job.ts';

const test = base.extend<{ installed: Installation }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  installed: async ({}, provide) => {
    const installed = await Installation.inNewFolder();
    await provide(installed);
    await installed.remove();
  },
});

function expectWholeAndLean({ home }: Installation): void {
  const libraries = globSync('**/node_modules/{*,@*/*}/package.json', { cwd: home });
  expect(libraries).toContain('node_modules/better-sqlite3/package.json');
  expect(libraries.filter((path) => /expo\b|react|metro|babel|typescript|esbuild/.test(path))).toEqual([]);
  expect(globSync('{apps,packages,tests,bin/tasks}', { cwd: home })).toEqual([]);

  const named = globSync(join(home, 'dist/server/*.js')).flatMap((file) =>
    Array.from(
      readFileSync(file, 'utf8').matchAll(/new URL\("(\.[^"]+)", import\.meta\.url\)/g),
      ([, name]) => name!,
    ),
  );
  expect(named).toContain('./features-frames-frame-job.js');
  expect(named.filter((name) => !existsSync(join(home, 'dist/server', name)))).toEqual([]);
}

test('installed from its package, Pegbar does the main job behind an HTTPS proxy, and moves to a cluster', async ({
  installed,
  browser,
}) => {
  await run('npm', ['pack', '--pack-destination', installed.folder], ROOT);
  await installed.install(`./pegbar-${manifest.version}.tgz`);
  expectWholeAndLean(installed);
  const filesIn = (cwd: string) => globSync('**', { cwd }).toSorted();
  expect(filesIn(join(installed.home, 'dist/web'))).toEqual(filesIn(join(ROOT, 'apps/studio/dist')));

  const port = await freePort();
  const url = `https://localhost:${port}`;
  const server = await installed.serve({ PEGBAR_PUBLIC_URL: url, PEGBAR_TRUSTED_PROXIES: '127.0.0.1' });
  await using proxy = await startProxy(installed.folder, port, server.port);
  await using context = await browser.newContext({ serviceWorkers: 'allow' });
  const page = await context.newPage();
  const faults: string[] = [];
  const sockets = new Set<string>();
  context.on('weberror', (event) => faults.push(event.error().message));
  context.on('request', (request) => request.url().startsWith('http:') && faults.push(request.url()));
  page.on('websocket', (socket) => socket.on('framereceived', () => sockets.add(socket.url())));
  const script = page.waitForResponse(/index-\w+\.js$/);

  const made = await animate(page, server, url);
  await expect.poll(() => [...sockets]).toContain(`wss://localhost:${port}/ws/shots/${made.shotId}`);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    'strict-transport-security': expect.stringContaining('max-age'),
  });
  expect(faults).toEqual([]);
  await context.request.post(`${url}/auth/email`, { data: { email: ARTIST } });
  const { link } = await server.signInMail(ARTIST);
  expect(link).toContain(`${url}/sign-in?token=`);
  await deliver(installed, server, made);

  await server.stop();
  expect((await context.request.get(link)).status()).toBe(502);
  await expect.poll(proxy.log).toContain('"status":502');
  expect(proxy.log()).not.toContain(basename(link));

  await growIntoCluster(installed, server.dataFolder, made.filmId);
});

test('installed from a git address, Pegbar does the main job', async ({ installed, page }) => {
  await installed.install('--install-links', `git+${pathToFileURL(ROOT).href}`);
  expectWholeAndLean(installed);
  const server = await installed.serve();
  await deliver(installed, server, await animate(page, server, server.url));
});

test('the compose file needs a domain, publishes only the proxy, and believes only its address', async () => {
  const config = (env: Record<string, string>) =>
    run(process.env.TEST_COMPOSE!, ['config', '--format', 'json'], join(ROOT, 'deploy'), env);
  await expect(config({})).rejects.toThrow('Set PEGBAR_DOMAIN');
  const { pegbar, caddy } = JSON.parse(await config({ PEGBAR_DOMAIN: 'pegbar.example.com' })).services;
  expect(pegbar.ports).toBeUndefined();
  expect(pegbar.environment).toMatchObject({
    PEGBAR_PUBLIC_URL: 'https://pegbar.example.com',
    PEGBAR_TRUSTED_PROXIES: caddy.networks.default.ipv4_address,
  });
  expect(existsSync(join(pegbar.build.context, 'Dockerfile'))).toBe(true);
});
