import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { openNewShot, screenColor, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const swatch = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const hexField = (page: Page) => page.getByRole('textbox', { name: 'Hex' });

async function expectSliders(page: Page, values: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await expect(slider(page, name)).toHaveAttribute('aria-valuenow', String(value));
}

async function hexAsRgb(page: Page): Promise<number[]> {
  return (await hexField(page).inputValue()).match(/\w\w/g)!.map((digits) => parseInt(digits, 16));
}

test('check 12: #3A7BD5 reads 58, 123, 213, and the pickers keep its hue', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await button(page, 'Colour').tap();
  await enter(page, 'Hex', '#3A7BD5');
  await expectSliders(page, { Red: 58, Green: 123, Blue: 213 });
  await pen.stroke(line(canvas.at(100, 200), canvas.at(300, 200)));
  await canvas.expectColor(200, 200, [58, 123, 213]);

  await test.step('hex in other forms', async () => {
    await enter(page, 'Hex', '#abc');
    await expectSliders(page, { Red: 170, Green: 187, Blue: 204 });
    await enter(page, 'Hex', '#3a7bg5');
    await expect(page.getByRole('alert')).toHaveText('Enter three or six hex digits, such as #3A7BD5.');
    await expect(hexField(page)).toHaveValue('#3a7bg5');
    await expectSliders(page, { Red: 170 });
    await enter(page, 'Hex', ' 3a 7b d5 ');
    await expect(hexField(page)).toHaveValue('#3A7BD5');
  });

  await test.step('the hue stays at 215° through black, white and a closed panel', async () => {
    await tab(page, 'HSV').tap();
    const { x, y, width } = (await slider(page, 'Value').boundingBox())!;
    const thumb = { x: x + 10 + (width - 20) * 0.84, y: y + 22 };
    await pen.stroke(line(thumb, { ...thumb, x: x - 20 }));
    await expect(hexField(page)).toHaveValue('#000000');
    await button(page, 'Close').tap();
    await button(page, 'Colour').tap();
    await expectSliders(page, { Hue: 215, Saturation: 73, Value: 0 });
    await pen.stroke(line({ ...thumb, x: x + 10 }, thumb));
    await expectSliders(page, { Hue: 215, Saturation: 73, Value: 84 });
    await tab(page, 'HSL').tap();
    await slider(page, 'Lightness').press('End');
    await expect(hexField(page)).toHaveValue('#FFFFFF');
    await expectSliders(page, { Hue: 215, Saturation: 66 });
  });

  for (const shape of ['Square', 'Circle']) {
    await test.step(`the ${shape} gives the colour that it shows`, async () => {
      await button(page, shape).tap();
      const box = (await page.getByRole('img', { name: `${shape} picker` }).boundingBox())!;
      const spot = { x: box.x + box.width * 0.6, y: box.y + box.height * (shape === 'Square' ? 0.7 : 0.35) };
      const shown = await screenColor(page, spot);
      await fingers.tap(1, spot);
      const error = async () =>
        Math.max(...(await hexAsRgb(page)).map((value, i) => Math.abs(value - shown[i]!)));
      await expect.poll(error).toBeLessThanOrEqual(4);
      await expectSliders(page, { Hue: 215 });
    });
  }
  const ring = (await page.getByRole('img', { name: 'Circle picker' }).boundingBox())!;
  await page.mouse.click(ring.x + ring.width - 10, ring.y + ring.height / 2);
  await expectSliders(page, { Hue: 90 });
});

test('palettes reach another device, and a change that fails can be tried again', async ({
  page,
  server,
  openDevice,
}) => {
  await openNewShot(page, server);
  await button(page, 'Colour').tap();
  await enter(page, 'Hex', 'f2784b');
  await button(page, 'Add to film palette').tap();
  await enter(page, 'Name', 'Beak');
  await expect(swatch(page, 'Beak')).toBeChecked();

  await page.context().setOffline(true);
  await button(page, 'Add to my palette').tap();
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await page.context().setOffline(false);
  await enter(page, 'Hex', 'f9c846');
  await button(page, 'Try again').tap();
  await expect(swatch(page, '#F2784B')).not.toBeChecked();

  await button(page, 'Options for Beak').tap();
  await page.getByRole('menuitem', { name: 'Set to current colour' }).tap();
  await expect(swatch(page, 'Beak')).toBeChecked();
  await swatch(page, 'Beak').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await enter(page, 'Name', 'Bird, beak');
  await expect(swatch(page, 'Bird, beak')).toBeVisible();

  const { page: phone } = await openDevice({ viewport: { width: 390, height: 844 }, hasTouch: true });
  await signIn(phone, server, 'artist@example.com', page.url());
  await ShotCanvas.on(phone);
  await button(phone, 'Colour').tap();
  await swatch(phone, 'Bird, beak').tap();
  await expect(hexField(phone)).toHaveValue('#F9C846');
  await button(phone, 'Palettes').tap();
  await swatch(phone, '#F2784B').tap();
  await button(phone, 'Delete from my palette').tap();
  await expect(phone.getByText('Add the current colour to have it in all your films.')).toBeVisible();
  await button(phone, 'Options for Bird, beak').tap();
  await phone.getByRole('menuitem', { name: 'Delete' }).tap();
  await button(phone, 'Delete').tap();
  await expect(phone.getByText('the whole team paints with the same one')).toBeVisible();
});
