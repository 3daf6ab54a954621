import { drawToImage } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { INK, openNewShot, PAPER, screenColor, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** An opaque picture whose left half is black. */
async function halfBlackPng(): Promise<Buffer> {
  const paint = graphics.skia.Paint();
  const image = drawToImage(graphics, { x: 0, y: 0, width: 64, height: 64 }, (canvas) => {
    canvas.drawColor(graphics.skia.Color('#FFFFFF'));
    canvas.drawRect({ x: 0, y: 0, width: 32, height: 64 }, paint);
  });
  return Buffer.from(await graphics.encodePng(image));
}

test('the pad shows each brush and the eraser as they are set, and leaves the canvas alone', async ({
  page,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  await button(page, 'Brush settings').tap();
  await expect(choice(page, 'Ink')).toBeChecked();
  await choice(page, 'Brush pen').tap();
  await expect(slider(page, 'Brush width')).toHaveAttribute('aria-valuenow', '22');

  const pad = (await page.getByRole('img', { name: 'Preview pad' }).boundingBox())!;
  const at = (x: number, y: number) => ({ x: pad.x + x, y: pad.y + y });
  const expectPad = (x: number, y: number, color: number[]) =>
    expect.poll(() => screenColor(page, at(x, y))).toEqual(color);
  await expectPad(pad.width / 2, pad.height / 2, INK);
  await pen.stroke(line(at(20, 85), at(120, 85)).map((point) => ({ ...point, pressure: 0.5 })));
  await expectPad(70, 85, INK);
  await expectPad(70, 93, PAPER);
  await expectPad(pad.width / 2, pad.height / 2, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();

  await tab(page, 'Pen').tap();
  await slider(page, 'Pressure to size').press('Home');
  await expectPad(70, 93, INK);
  await button(page, 'Clear').tap();
  await expectPad(pad.width / 2, pad.height / 2, INK);

  await tab(page, 'Eraser').tap();
  await tab(page, 'Library').tap();
  await choice(page, 'Fine eraser').tap();
  await expect(slider(page, 'Brush width')).toHaveAttribute('aria-valuenow', '10');
  await expect.poll(() => screenColor(page, at(70, 85))).not.toEqual(PAPER);
  await pen.stroke(line(at(20, 85), at(120, 85)));
  await expectPad(70, 85, PAPER);
  await tab(page, 'Brush').tap();
  await expect(choice(page, 'Brush pen')).toHaveText('Brush pen · edited');

  // The pad has a GPU canvas of its own, whose coming and going must not stop the shot's.
  await choice(page, 'Ink').tap();
  await pen.stroke(line(canvas.at(100, 200), canvas.at(300, 200)));
  await canvas.expectColor(200, 200, INK);
  await button(page, 'Close').tap();
  await pen.stroke(line(canvas.at(100, 300), canvas.at(300, 300)));
  await canvas.expectColor(200, 300, INK);
  await canvas.expectColor(200, 200, INK);
});

test('a brush with a tip from a photo is saved, and is in hand on another device', async ({
  page,
  server,
  openDevice,
}) => {
  await openNewShot(page, server);
  await button(page, 'Brush settings').tap();
  await tab(page, 'Tip').tap();
  for (const [buffer, outcome] of [
    [Buffer.from('Not a picture.'), page.getByText(/not an image/)],
    [await halfBlackPng(), choice(page, 'Custom 1 tip').and(page.getByRole('radio', { checked: true }))],
  ] as const) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Tip from a photo').tap(),
    ]);
    await chooser.setFiles({ name: 'tip.png', mimeType: 'image/png', buffer });
    await expect(outcome).toBeVisible();
  }
  await tab(page, 'Stroke').tap();
  const sent = page.waitForResponse(
    (response) =>
      response.request().postData()?.includes('"width":1024,') === true &&
      response.url().endsWith('/me/tool-settings'),
  );
  await slider(page, 'Width').press('End');
  await button(page, 'Save brush').tap();
  await enter(page, 'Name', 'Stamp');
  await button(page, 'Options for Stamp').tap();
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await enter(page, 'Name', 'Half stamp');
  await expect(choice(page, 'Half stamp')).toBeChecked();
  await sent;

  const other = await openDevice();
  await signIn(other.page, server, 'artist@example.com', page.url());
  const canvas = await ShotCanvas.on(other.page);
  await expect(slider(other.page, 'Brush width')).toHaveAttribute('aria-valuenow', '1024');
  await other.pen.stroke([canvas.at(600, 360)]);
  await canvas.expectColor(500, 360, INK);
  await canvas.expectColor(700, 360, PAPER);

  await button(other.page, 'Brush settings').click();
  await expect(choice(other.page, 'Half stamp')).toBeChecked();
  await button(other.page, 'Options for Half stamp').click();
  await other.page.getByRole('menuitem', { name: 'Delete' }).click();
  await button(other.page, 'Delete').click();
  await expect(other.page.getByText('Tune any brush and save it')).toBeVisible();
});
