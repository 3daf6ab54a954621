import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, screenColor, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const widthSlider = (page: Page) => page.getByRole('slider', { name: 'Brush width' });

async function setWidth(page: Page, presses: string[]) {
  for (const key of presses) await widthSlider(page).press(key);
}

test('check 5: brush width stays within 1 to 1024', async ({ page, server, fingers, pen }) => {
  await openNewShot(page, server);
  const box = (await widthSlider(page).boundingBox())!;
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await fingers.stroke(line(middle, { x: middle.x, y: box.y - 120 }));
  await expect(widthSlider(page)).toHaveAttribute('aria-valuenow', '1024');
  await pen.stroke(line(middle, { x: middle.x, y: box.y + box.height + 150 }));
  await expect(widthSlider(page)).toHaveAttribute('aria-valuenow', '1');
  await page.mouse.click(middle.x, middle.y);
  await expect(widthSlider(page)).toHaveAttribute('aria-valuenow', '32');
});

test('check 6: two fingers undo and three redo', async ({ page, server, fingers }) => {
  const canvas = await openNewShot(page, server);
  const blank = await canvas.picture();
  await fingers.stroke(line(canvas.at(200, 200), canvas.at(600, 200)));
  await canvas.expectColor(400, 200, INK);
  const drawn = await canvas.picture();

  await fingers.tap(2, canvas.at(640, 500));
  await canvas.expectColor(400, 200, PAPER);
  expect((await canvas.picture()).equals(blank)).toBe(true);

  await fingers.tap(3, canvas.at(640, 500));
  await canvas.expectColor(400, 200, INK);
  expect((await canvas.picture()).equals(drawn)).toBe(true);
});

test('check 7: holds of 12 and 24 make 36 frames, and frame 30 reads 1s', async ({
  page,
  server,
  fingers,
}) => {
  await openNewShot(page, server);
  const first = (await button(page, 'Drawing 1, hold 2').boundingBox())!;
  const setHold = page.getByRole('menuitem', { name: 'Set hold' });
  await fingers.hold(1, { x: first.x + 10, y: first.y + 20 }, () => expect(setHold).toBeVisible());
  await setHold.tap();
  await enter(page, 'Frames', '12');

  await button(page, 'Add drawing').tap();
  await button(page, 'Drawing 2, hold 12').click({ button: 'right' });
  await setHold.click();
  await enter(page, 'Frames', '241');
  await expect(page.getByText('Hold a drawing for 1 to 240 frames.')).toBeVisible();
  await enter(page, 'Frames', '24');
  await expect(page.getByText('of 36 frames')).toBeVisible();

  const second = (await button(page, 'Drawing 2, hold 24').boundingBox())!;
  const ruler = (await page.getByRole('group', { name: 'Ruler' }).boundingBox())!;
  const y = ruler.y + ruler.height / 2;
  await fingers.stroke(line({ x: ruler.x + 10, y }, { x: second.x + (17.5 / 24) * second.width, y }));
  await expect(page.getByText('frame 30 · 1s')).toBeVisible();

  await fingers.tap(1, { x: second.x + (2.5 / 24) * second.width, y: second.y + 20 });
  await expect(page.getByText('frame 15 · 0s')).toBeVisible();
});

test('pen pressure sets the width, and the eraser takes ink away', async ({ page, server, pen }) => {
  const canvas = await openNewShot(page, server);
  await setWidth(page, ['End', ...Array<string>(4).fill('PageDown')]);
  await expect(widthSlider(page)).toHaveAttribute('aria-valuenow', '64');
  const pressed = (y: number, pressure: number) =>
    line(canvas.at(200, y), canvas.at(800, y)).map((point) => ({ ...point, pressure }));
  await pen.stroke(pressed(200, 1));
  await pen.stroke(pressed(400, 0.2));
  await canvas.expectColor(500, 400, INK);
  expect(await canvas.color(500, 227)).toEqual(INK);
  expect(await canvas.color(500, 427)).toEqual(PAPER);

  await button(page, 'Eraser').tap();
  await pen.stroke(line(canvas.at(500, 100), canvas.at(500, 500)));
  await canvas.expectColor(500, 400, PAPER);
  expect(await canvas.color(500, 200)).toEqual(PAPER);
  expect(await canvas.color(300, 200)).toEqual(INK);
});

test('ink shows before the pen lifts', async ({ page, server, pen }) => {
  const canvas = await openNewShot(page, server);
  const [first, ...rest] = line(canvas.at(200, 300), canvas.at(800, 300), 30);
  await pen.down(first!);
  for (const point of rest) await pen.move(point);
  await canvas.expectColor(400, 300, INK);
  await pen.up();
});

test('two fingers move the view, and paint then lands under the pen', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  // Twice the size and a quarter turn, about (640, 360).
  await fingers.drag(
    [0, Math.PI].map((start) =>
      Array.from({ length: 31 }, (_, i) => {
        const [angle, radius] = [start + (Math.PI / 2) * (i / 30), 100 + (100 * i) / 30];
        return canvas.at(640 + radius * Math.cos(angle), 360 + radius * Math.sin(angle));
      }),
    ),
  );
  await expect(button(page, 'Undo')).toBeDisabled();
  await pen.stroke(line(canvas.at(640, 360), canvas.at(640, 560)));
  await expect.poll(() => screenColor(page, canvas.at(640, 500))).toEqual(INK);

  await button(page, 'Reset view').tap();
  await canvas.expectColor(680, 361, INK);
  expect(await canvas.color(780, 360)).toEqual(PAPER);
  expect(await canvas.color(640, 500)).toEqual(PAPER);
});

test('check 9: work drawn offline survives a reload, and is saved once the connection is back', async ({
  page,
  server,
  pen,
  openDevice,
}) => {
  const canvas = await openNewShot(page, server);
  await page.route('**/{media,shots}/**', (route) => route.abort('connectionrefused'));
  await pen.stroke(line(canvas.at(200, 200), canvas.at(600, 200)));
  await button(page, 'Save failed').tap();
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await expect(page.getByText('1 change is waiting on this device.')).toBeVisible();

  page.once('dialog', (dialog) => void dialog.accept());
  await page.reload();
  await (await ShotCanvas.on(page)).expectColor(400, 200, INK);
  await page.unrouteAll();
  await expectSaved(page);

  const second = (await openDevice()).page;
  await signIn(second, server, 'artist@example.com', page.url());
  await (await ShotCanvas.on(second)).expectColor(400, 200, INK);
});

test('check 11: two layers are copied by a three-finger hold, and pasted on a third', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await button(page, 'Layers').tap();
  await fingers.stroke(line(canvas.at(100, 200), canvas.at(500, 200)));
  await button(page, 'Add layer').tap();
  await fingers.stroke(line(canvas.at(300, 100), canvas.at(300, 400)));
  await button(page, 'Add layer').tap();
  await button(page, 'Layer 1').tap();
  await page.getByRole('checkbox', { name: 'Select Layer 2' }).tap();

  async function fromClipboardMenu(name: string) {
    const item = page.getByRole('menuitem', { name });
    await fingers.hold(3, canvas.at(400, 560), () => expect(item).toBeVisible());
    await item.tap();
  }
  await fromClipboardMenu('Copy');
  await button(page, 'Hide Layer 1').tap();
  await button(page, 'Hide Layer 2').tap();
  await canvas.expectColor(300, 350, PAPER);

  await button(page, 'Layer 3').tap();
  await fromClipboardMenu('Paste');
  await canvas.expectColor(300, 350, INK);
  expect(await canvas.color(150, 200)).toEqual(INK);
  await button(page, 'Hide Layer 3').tap();
  await canvas.expectColor(150, 200, PAPER);
});
