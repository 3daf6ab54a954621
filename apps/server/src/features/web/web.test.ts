import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { problemIn } from '../../testing/client.ts';
import { startTestServer } from '../../testing/index.ts';
import { tempFolder } from '../../testing/temp-folder.ts';

const BUNDLE = `_expo/entry-${'0a'.repeat(16)}.js`;

async function serveApp(env: Record<string, string> = {}) {
  const folder = await tempFolder();
  await mkdir(join(folder, 'dist/_expo'), { recursive: true });
  for (const name of ['index.html', 'canvaskit.wasm', BUNDLE, '.hidden', '../private.txt']) {
    await writeFile(join(folder, 'dist', name), `This is ${name}`);
  }
  await writeFile(join(folder, 'dist', `${BUNDLE}.br`), brotliCompressSync(`This is ${BUNDLE}`));
  await writeFile(join(folder, 'dist', `${BUNDLE}.gz`), gzipSync(`This is ${BUNDLE}`));
  const server = await startTestServer({ PEGBAR_WEB_DIR: join(folder, 'dist'), ...env });
  onTestFinished(() => server.close());
  return (path: string, init?: RequestInit) => fetch(server.address + path, init);
}

test("each of the app's pages gets index.html, which is never used stale", async () => {
  const get = await serveApp();
  for (const page of ['/', '/sign-in?token=x', '/film/1', '/shot/1', '/invite/x']) {
    const response = await get(page);
    expect([await response.text(), response.headers.get('cache-control')]).toEqual([
      'This is index.html',
      'no-cache',
    ]);
  }
});

test('only files named after their content are cached for good', async () => {
  const get = await serveApp();
  expect((await get(`/${BUNDLE}`)).headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  const { headers } = await get('/canvaskit.wasm');
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'application/wasm',
    'no-cache',
  ]);
});

test.each([
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip, deflate', 'gzip'],
  ['identity', null],
])(
  'a browser that accepts "%s" gets the app in %s, and caches tell them apart',
  async (accepted, encoding) => {
    const response = await (await serveApp())(`/${BUNDLE}`, { headers: { 'accept-encoding': accepted } });
    expect(await response.text()).toBe(`This is ${BUNDLE}`);
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
  },
);

test('any other path is a problem, and reaches no file outside the app', async () => {
  const get = await serveApp();
  for (const path of ['/nothing', '/_expo', '/_expo/', '/.hidden', '/..%2Fprivate.txt', '/%00', '/%2Fetc']) {
    expect([400, 403, 404]).toContain((await problemIn(await get(path))).status);
  }
});

test('a server whose app is not built says so', async () => {
  const get = await serveApp({ PEGBAR_WEB_DIR: join(await tempFolder(), 'none') });
  expect((await problemIn(await get('/'))).detail).toContain('has not been built');
});

test('the headers allow WebAssembly and plain HTTP, and ask for HTTPS only where it is used', async () => {
  const { headers } = await (await serveApp())('/');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect([headers.get('referrer-policy'), headers.get('strict-transport-security')]).toEqual([
    'no-referrer',
    null,
  ]);
  const secure = await (await serveApp({ PEGBAR_PUBLIC_URL: 'https://pegbar.example.com' }))('/');
  expect(secure.headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
});

test('pages of other origins may call the API only if they are listed', async () => {
  const metro = 'http://localhost:8081';
  const allowed = (response: Response) => response.headers.get('access-control-allow-origin');
  const preflight = (origin: string) => ({
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });
  expect(allowed(await (await serveApp())('/me', preflight(metro)))).toBeNull();

  const get = await serveApp({ PEGBAR_ALLOWED_ORIGINS: metro });
  const answer = await get('/me', preflight(metro));
  expect([answer.status, allowed(answer)]).toEqual([204, metro]);
  expect(answer.headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(allowed(await get('/me', { headers: { origin: metro } }))).toBe(metro);
  expect(allowed(await get('/me', preflight('http://localhost:9999')))).toBeNull();
});
