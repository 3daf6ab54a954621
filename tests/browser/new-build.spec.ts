import type { Page } from '@playwright/test';
import { expect } from './support/fixtures.ts';
import { rebuild, renamed, test } from './support/later-build.ts';
import { button, signIn } from './support/studio.ts';

test.use({ serviceWorkers: 'allow' });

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
  const oldEntry = (await entryOf(page))!;
  expect(renamed(oldEntry)).not.toBe(oldEntry);
  await rebuild(serverSettings.PEGBAR_WEB_DIR!);

  const newer = await context.newPage();
  await newer.goto('/');
  expect(await entryOf(newer)).toBe(renamed(oldEntry));
  await expect.poll(() => hasWaitingWorker(newer)).toBe(true);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(button(page, 'Restart')).toBeVisible();
  expect(await isStored(page, oldEntry)).toBe(true);

  await page.close();
  await expect.poll(() => isStored(newer, oldEntry)).toBe(false);
  await server.stop();
  await newer.reload();
  expect(await entryOf(newer)).toBe(renamed(oldEntry));
  await expect(newer.getByRole('heading', { name: 'Films' })).toBeVisible();
});
