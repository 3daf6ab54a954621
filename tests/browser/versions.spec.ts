import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { INK, openNewShot, PAPER, screenColor } from './support/shot-canvas.ts';
import { button, enter } from './support/studio.ts';

async function openHistory(page: Page): Promise<void> {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Version history' }).click();
}

/** The colour in the middle of the frame that the panel's player shows. */
async function playerColor(page: Page): Promise<number[]> {
  const { x, y, width, height } = (await page.getByTestId('version picture').boundingBox())!;
  return screenColor(page, { x: x + width / 2, y: y + height / 2 });
}

test('a version is named, watched, restored and taken back, and opens as a new shot', async ({
  page,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  const roughs = page.getByRole('radio', { name: /^Roughs, \d\d:\d\d.* · Artist/ });
  await pen.stroke(line(canvas.at(200, 200), canvas.at(500, 200), 6));
  await openHistory(page);
  await expect(page.getByText('No versions yet.')).toBeVisible();
  await button(page, 'Name this version').click();
  await enter(page, 'Name', 'Roughs');
  await expect(roughs.locator('img')).toBeAttached();
  await button(page, 'Close').click();

  await pen.stroke(line(canvas.at(500, 360), canvas.at(800, 360), 6));
  await openHistory(page);
  await expect.poll(() => playerColor(page)).toEqual(INK);
  await roughs.click();
  await expect.poll(() => playerColor(page)).toEqual(PAPER);
  await button(page, 'Play').click();
  await expect(page.getByRole('slider', { name: 'Frame', exact: true })).toHaveAttribute(
    'aria-valuenow',
    '2',
  );

  await button(page, 'Restore').click();
  await expect(page.getByText('Restored “Roughs”.')).toBeVisible();
  await canvas.expectColor(640, 360, PAPER);
  await page.keyboard.press('ControlOrMeta+z');
  await canvas.expectColor(640, 360, INK);

  await openHistory(page);
  await expect(page.getByRole('radio', { name: /Before a restore/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Named' }).click();
  await expect(page.getByRole('radio', { name: /Before a restore/ })).toBeHidden();
  await roughs.click();
  await button(page, 'Open as a new shot').click();
  await expect(page.getByRole('heading', { name: '010 v1' })).toBeVisible();
  await canvas.expectColor(350, 200, INK);
  await canvas.expectColor(640, 360, PAPER);
});
