import type { Page } from '@playwright/test';
import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base } from './support/fixtures.ts';
import { button, signIn } from './support/studio.ts';

const BUILT = process.env.PEGBAR_WEB_DIR ?? join(import.meta.dirname, '../../apps/studio/dist');
const ENTRY = /_expo\/static\/js\/web\/index-[0-9a-f]{32}\.js/;
const NEW_ENTRY = `_expo/static/js/web/index-${'0'.repeat(32)}.js`;

const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverSettings: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'pegbar-build-'));
    await cp(BUILT, folder, { recursive: true });
    await provide({ PEGBAR_WEB_DIR: folder });
    await rm(folder, { recursive: true });
  },
  serviceWorkers: 'allow',
});

/** Changes the files as building changed code would. Gives the path of the script that is gone. */
async function rebuild(folder: string): Promise<string> {
  const [old] = ENTRY.exec(await readFile(join(folder, 'index.html'), 'utf8'))!;
  await rename(join(folder, old), join(folder, NEW_ENTRY));
  for (const file of ['index.html', 'service-worker.js'].map((name) => join(folder, name))) {
    const text = await readFile(file, 'utf8');
    await writeFile(file, text.replace(old, NEW_ENTRY).replace('"index.html",revision:"', '$&2'));
  }
  return `/${old}`;
}

const entryOf = (page: Page) => page.locator('script[src*="/index-"]').getAttribute('src');
const isStored = (page: Page, path: string) =>
  page.evaluate(async (url) => (await caches.match(url)) !== undefined, path);
const hasWaitingWorker = (page: Page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

test("a new tab gets the new build at once, and the old build's files stay until its last tab closes", async ({
  page,
  context,
  server,
  serverSettings,
}) => {
  await signIn(page, server, 'artist@example.com', `${server.url}/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const oldEntry = await rebuild(serverSettings.PEGBAR_WEB_DIR!);

  const newer = await context.newPage();
  await newer.goto('/');
  expect(await entryOf(newer)).toBe(`/${NEW_ENTRY}`);
  await expect.poll(() => hasWaitingWorker(newer)).toBe(true);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(button(page, 'Restart')).toBeVisible();
  expect(await isStored(page, oldEntry)).toBe(true);

  await page.close();
  await expect.poll(() => isStored(newer, oldEntry)).toBe(false);
  await server.stop();
  await newer.reload();
  expect(await entryOf(newer)).toBe(`/${NEW_ENTRY}`);
  await expect(newer.getByRole('heading', { name: 'Films' })).toBeVisible();
});
