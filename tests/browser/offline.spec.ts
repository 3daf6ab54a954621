import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { savedColors } from './support/saved-colors.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { addShot, button } from './support/studio.ts';

function storedKeys(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((database) => database.name?.startsWith('pegbar-'))!;
    const database = await result(indexedDB.open(name!));
    return (await result(database.transaction('entries').objectStore('entries').getAllKeys())) as string[];
  });
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a kept shot is drawn on with the server stopped, survives a relaunch, and is saved afterwards', async ({
    page,
    context,
    server,
    pen,
  }) => {
    const canvas = await openNewShot(page, server);
    await pen.stroke(line(canvas.at(200, 200), canvas.at(500, 200)));
    await expectSaved(page);
    await button(page, 'Back').click();
    await addShot(page, 'Elsewhere');
    await expect(button(page, '010')).toContainText('Available offline');
    await button(page, 'Menu for 010').click();
    await page.getByRole('menuitem', { name: 'Keep on this device' }).click();
    await expect(button(page, '010')).toHaveAccessibleDescription(/^Kept .*To do Boards/);
    await expect(button(page, '010').locator('img')).toHaveJSProperty('naturalWidth', 480);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await server.stop();
    // Or the browser's own cache could stand in for the worker's.
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.goto('/');
    await expect(page.getByText('No connection.')).toBeVisible();
    await button(page, 'Pilot').click();
    await expect(button(page, '010').locator('img')).toHaveJSProperty('naturalWidth', 480);
    await button(page, 'Elsewhere').click();
    await expect(page.getByRole('heading', { name: 'This shot is not on this device' })).toBeVisible();
    await button(page, 'Back').click();
    await button(page, '010').click();
    await canvas.expectColor(350, 200, INK);
    await pen.stroke(line(canvas.at(200, 400), canvas.at(500, 400)));
    await expect(button(page, 'Save failed')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, '010')).toContainText('Unsent work');
    await button(page, '010').click();
    const address = page.url();

    await expect(page.evaluate(() => fetch('/films'))).rejects.toThrow('Failed to fetch');

    await page.close();
    const relaunched = await context.newPage();
    await relaunched.goto(address);
    const again = await ShotCanvas.on(relaunched);
    for (const y of [200, 400]) await again.expectColor(350, y, INK);
    await expect(button(relaunched, 'Save failed')).toBeVisible();

    await server.start();
    await relaunched.evaluate(() => dispatchEvent(new Event('online')));
    await expectSaved(relaunched);
    expect(await savedColors(relaunched, server, [350, 200], [350, 400])).toEqual([INK, INK]);
  });
});

test('a page that crashes between the journal and the PNG has its stroke on relaunch, once', async ({
  page,
  context,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  await button(page, 'Brush settings').tap();
  await page.getByRole('tab', { name: 'Stroke' }).tap();
  for (let i = 0; i < 5; i++)
    await page.getByRole('slider', { name: 'Opacity', exact: true }).press('PageDown');
  await page.keyboard.press('Escape');
  await pen.stroke(line(canvas.at(200, 200), canvas.at(500, 200)));
  await expectSaved(page);
  const [once] = await savedColors(page, server, [350, 200]);
  expect([INK, PAPER]).not.toContainEqual(once);

  // The encoder hears nothing from here on, so the crash cannot come too late.
  await page.evaluate(() => (Worker.prototype.postMessage = () => undefined));
  await pen.stroke(line(canvas.at(200, 400), canvas.at(500, 400)));
  const journalled = async () => (await storedKeys(page)).filter((key) => key.startsWith('journal/'));
  await expect.poll(journalled).toHaveLength(1);
  expect(await storedKeys(page)).not.toContain((await journalled())[0]!.replace('journal/', 'png/'));
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await crashed;

  const relaunched = await context.newPage();
  await relaunched.goto(page.url());
  const again = await ShotCanvas.on(relaunched);
  await expectSaved(relaunched);
  expect(await again.color(350, 400)).toEqual(await again.color(350, 200));
  expect(await savedColors(relaunched, server, [350, 200], [350, 400])).toEqual([once, once]);
});
