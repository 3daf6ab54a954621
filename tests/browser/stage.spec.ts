import { quartered, QUARTERS } from '@pegbar/server/testing';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, screenColor } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

const [RED] = QUARTERS;
const STAGE_PAPER = [196, 199, 204];

test('a background three frames wide is kept at full size, and painted on beyond the frame', async ({
  page,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  await button(page, 'Layers').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import image').click();
  const buffer = await quartered(3840, 720).png().toBuffer();
  await (await chooser).setFiles({ name: 'Hills.png', mimeType: 'image/png', buffer });
  await canvas.expectColor(100, 300, [...RED]);
  await button(page, 'Layers').click();
  await canvas.expectColor(100, 50, PAPER);

  await button(page, 'Keep full size').click();
  await expect(button(page, 'Whole stage')).toHaveAttribute('aria-pressed', 'true');
  // These are places on the screen. The frame now takes less than its middle third.
  const [from, middle, to] = [100, 200, 300].map((x) => canvas.at(x, 300));
  const colorAt = (point) => expect.poll(() => screenColor(page, point));
  await colorAt(canvas.at(200, 50)).toEqual(STAGE_PAPER);
  await colorAt(middle).toEqual(RED);
  for (let i = 0; i < 8; i++) await page.keyboard.press(']');
  await pen.stroke(line(from!, to!));
  await colorAt(middle).toEqual(INK);
  await expectSaved(page);

  await page.keyboard.press('s');
  await canvas.expectColor(100, 50, [...RED]);
  await canvas.expectColor(200, 300, [...RED]);
});
