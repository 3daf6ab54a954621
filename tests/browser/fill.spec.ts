import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, type ShotCanvas } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

type Corner = readonly [x: number, y: number];

const pathThrough = (canvas: ShotCanvas, ...corners: Corner[]) =>
  corners.slice(1).flatMap((corner, n) => line(canvas.at(...corners[n]!), canvas.at(...corner), 6));
const gapSlider = (page: Page) => page.getByRole('slider', { name: 'Close gaps' });

test('a finger drags a fill across two regions as one step, and a pinch fills nothing', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await pen.stroke(
    pathThrough(canvas, [200, 200], [830, 200], [800, 170], [800, 500], [200, 500], [200, 170]),
  );
  for (const x of [400, 600]) await pen.stroke(pathThrough(canvas, [x, 170], [x, 530]));
  await button(page, 'Fill').click();

  await fingers.stroke(pathThrough(canvas, [250, 350], [500, 350]));
  await canvas.expectColor(550, 450, INK);
  expect([await canvas.color(250, 250), await canvas.color(700, 350)]).toEqual([INK, PAPER]);
  await fingers.tap(2, canvas.at(1000, 600));
  await canvas.expectColor(550, 450, PAPER);
  expect([await canvas.color(250, 250), await canvas.color(600, 350)]).toEqual([PAPER, INK]);

  await fingers.drag([
    pathThrough(canvas, [700, 350], [680, 350]),
    pathThrough(canvas, [900, 350], [990, 350]),
  ]);
  await expect(button(page, 'Redo')).toBeEnabled();
});

test('the options choose which gaps hold and what is read, and are kept', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await fingers.stroke(pathThrough(canvas, [640, -10], [640, 400]));
  await fingers.stroke(pathThrough(canvas, [640, 425], [640, 730]));
  await button(page, 'Fill').click();
  await fingers.stroke([canvas.at(200, 500)]);
  await canvas.expectColor(1000, 500, INK);
  await button(page, 'Undo').click();

  await button(page, 'Fill settings').click();
  await gapSlider(page).press('End');
  await button(page, 'Close').click();
  await button(page, 'Fill reads: Visible drawing').click();
  await page.getByRole('menuitem', { name: 'Layer “Layer 1”' }).click();
  await fingers.stroke([canvas.at(200, 500)]);
  await canvas.expectColor(600, 412, INK);
  expect(await canvas.color(670, 412)).toEqual(PAPER);

  await expectSaved(page);
  await page.reload();
  await button(page, 'Fill').click();
  await expect(button(page, 'Fill reads: Layer “Layer 1”')).toBeVisible();
  await button(page, 'Fill settings').click();
  await expect(gapSlider(page)).toHaveAttribute('aria-valuenow', '32');
});
