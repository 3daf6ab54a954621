import { quartered, QUARTERS } from '@pegbar/server/testing';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { expectSaved, ShotCanvas } from './support/shot-canvas.ts';
import { button, createFilm, signIn } from './support/studio.ts';

const [RED, GREEN] = QUARTERS;

async function choose(control: Locator, files: Record<string, Buffer>): Promise<void> {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (
    await chooser
  ).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
}

test('panels become shots once the network is back, and numbered images a sequence that one undo takes away', async ({
  page,
  server,
  context,
}) => {
  const [plain, mirrored] = [
    await quartered(320, 180).png().toBuffer(),
    await quartered(320, 180).flop().png().toBuffer(),
  ];
  await signIn(page, server, 'ub@example.com');
  await createFilm(page, 'Pilot');
  await choose(button(page, 'Import'), { 'Café 2.png': plain, 'Café 10.png': mirrored });
  await context.setOffline(true);
  await button(page, 'As storyboard panels').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('The server reads imports, and it cannot be reached.');
  await context.setOffline(false);
  await dialog.getByRole('button', { name: 'Try again' }).click();
  await expect(button(page, 'Café 10')).toBeVisible();

  await button(page, 'Café 2').click();
  const canvas = await ShotCanvas.on(page);
  await canvas.expectColor(200, 100, RED);
  await button(page, 'More').click();
  await choose(page.getByRole('menuitem', { name: 'Import drawing or sequence' }), {
    'walk1.png': mirrored,
    'walk3.png': plain,
  });
  await expect(dialog.getByRole('listitem')).toContainText('walk');
  await button(page, 'Done').click();
  await canvas.expectColor(200, 100, GREEN);
  await expectSaved(page);
  await button(page, 'Undo').click();
  await canvas.expectColor(200, 100, RED);
});
