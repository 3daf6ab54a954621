import { PROTOCOL, PROTOCOL_HEADER } from '@pegbar/model';
import { cp, glob, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../../bin/launcher/places.mjs';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { savedColors } from './support/saved-colors.ts';
import { expectSaved, INK, openNewShot, ShotCanvas } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

/** The same app as a later release has it: every script under another name. */
async function buildAnew(folder: string): Promise<void> {
  const filter = (path: string) => !/\.(br|gz)$/.test(path);
  await cp(process.env.PEGBAR_WEB_DIR ?? join(ROOT, 'apps/studio/dist'), folder, { recursive: true, filter });
  const renamed = (text: string) => text.replaceAll(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-00000000$1');
  for (const file of await Array.fromAsync(glob(join(folder, '**/*.{js,html}')))) {
    await writeFile(file, renamed(await readFile(file, 'utf8')));
    await rename(file, renamed(file));
  }
}

test('an open tab keeps its unsent work through an upgrade, and through one that it is too old for', async ({
  page,
  server,
  pen,
}, testInfo) => {
  const canvas = await openNewShot(page, server);
  const draw = (y: number) => pen.stroke(line(canvas.at(200, y), canvas.at(600, y)));
  await draw(100);
  await expectSaved(page);
  await server.stop();
  await draw(300);
  await expect(button(page, 'Save failed')).toBeVisible();

  await buildAnew(testInfo.outputPath('web'));
  await server.start({ PEGBAR_WEB_DIR: testInfo.outputPath('web') });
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
