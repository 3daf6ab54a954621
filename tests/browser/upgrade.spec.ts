import { PROTOCOL, PROTOCOL_HEADER } from '@pegbar/model';
import { expect } from './support/fixtures.ts';
import { rebuild, test } from './support/later-build.ts';
import { line } from './support/paths.ts';
import { savedColors } from './support/saved-colors.ts';
import { expectSaved, INK, openNewShot, ShotCanvas } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

test('an open tab keeps its unsent work through an upgrade, and through one that it is too old for', async ({
  page,
  server,
  pen,
  serverSettings,
}) => {
  const canvas = await openNewShot(page, server);
  const draw = (y: number) => pen.stroke(line(canvas.at(200, y), canvas.at(600, y)));
  await draw(100);
  await expectSaved(page);
  await server.stop();
  await draw(300);
  await expect(button(page, 'Save failed')).toBeVisible();

  await rebuild(serverSettings.PEGBAR_WEB_DIR!);
  await server.start();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expectSaved(page);

  await page.route('**/*', (route) =>
    route.continue({ headers: { ...route.request().headers(), [PROTOCOL_HEADER]: String(PROTOCOL - 1) } }),
  );
  await draw(500);
  await button(page, 'Save failed').click();
  await expect(page.getByRole('dialog')).toContainText('too old for the server');
  await page.unrouteAll({ behavior: 'wait' });
  page.on('dialog', (leaving) => void leaving.accept());
  await page.reload();
  await expect(page.locator('script[src*="index-00000000"]')).toBeAttached();
  await ShotCanvas.on(page);
  await expectSaved(page);
  expect(await savedColors(page, server, [400, 100], [400, 300], [400, 500])).toEqual([INK, INK, INK]);
});
