import type { ModelSheet } from '@pegbar/model';
import { quartered, QUARTERS } from '@pegbar/server/testing';
import type { Locator } from '@playwright/test';
import { apiOf } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { openNewShot, screenColor } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

async function pointIn(locator: Locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + across * width, y: y + down * height };
}

test('lip sync is a tap a mouth, and the timeline shows each link until it is unlinked', async ({
  page,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  const drawing = (number: number) => page.getByRole('button', { name: new RegExp(`^Drawing ${number},`) });
  await pen.stroke(line(canvas.at(500, 200), canvas.at(700, 200)));
  await button(page, 'Add drawing').click();
  await pen.stroke(line(canvas.at(500, 300), canvas.at(700, 300)));
  await button(page, 'Repeat drawing').click();
  await button(page, 'Next frame').click();
  await button(page, 'Next frame').click();
  for (const letter of 'ABA') await button(page, `Repeat ${letter}`).tap();
  await expect(drawing(5)).toHaveAccessibleName('Drawing 5, hold 2, linked as A');
  await expect(drawing(2)).toHaveAccessibleName('Drawing 2, hold 2, linked as B');

  await drawing(3).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Unlink' }).click();
  await expect(drawing(3)).toHaveAccessibleName('Drawing 3, hold 2');
});

test('a model sheet floats over the canvas, gives its colours, and follows what others change', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  const [RED, , , YELLOW] = QUARTERS.map((color) => color.slice(0, 3));
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Model sheets' }).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add model sheets').click();
  const buffer = await quartered(600, 400).png().toBuffer();
  await (await choosing).setFiles({ name: 'Fox.png', mimeType: 'image/png', buffer });
  const [window, picture] = [
    page.getByRole('region', { name: 'Model sheets' }),
    page.getByRole('img', { name: 'Model sheet' }),
  ];
  const expectShown = (across: number, down: number, color: unknown) =>
    expect.poll(async () => screenColor(page, await pointIn(picture, across, down))).toEqual(color);
  await expect(window.getByRole('heading')).toHaveText('Fox');
  await expectShown(0.3, 0.3, RED);

  const before = (await window.boundingBox())!;
  const title = await pointIn(page.getByTestId('sheet-move-grip'));
  await fingers.stroke(line(title, { x: title.x + 60, y: title.y + 40 }));
  await expect.poll(() => window.boundingBox()).toEqual({ ...before, x: before.x + 60, y: before.y + 40 });
  const corner = await pointIn(page.getByTestId('sheet-size-grip'));
  await pen.stroke(line(corner, { x: corner.x + 50, y: corner.y + 30 }));
  await expect
    .poll(() => window.boundingBox())
    .toMatchObject({ width: before.width + 50, height: before.height + 30 });

  await button(page, 'Zoom sheet in').click();
  await pen.stroke(line(await pointIn(picture, 0.6, 0.6), await pointIn(picture, 0.2, 0.2)));
  await expectShown(0.3, 0.3, YELLOW);
  await button(page, 'Eyedropper').click();
  const spot = await pointIn(picture, 0.3, 0.3);
  await page.mouse.click(spot.x, spot.y);
  await pen.stroke(line(canvas.at(900, 600), canvas.at(1100, 600)));
  await canvas.expectColor(1000, 600, YELLOW!);

  const api = await apiOf(server, 'artist@example.com');
  const [film] = await api.json<{ id: string }[]>('GET', '/films');
  const [sheet] = await api.json<ModelSheet[]>('GET', `/films/${film!.id}/model-sheets`);
  await api.json('PATCH', `/model-sheets/${sheet!.id}`, { name: 'Vixen' });
  await expect(window.getByRole('heading')).toHaveText('Vixen');
});
