import { expect, test } from './support/fixtures.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

const EMAIL = 'artist@example.com';

test('a stale device that draws on the same layer overwrites nothing, and either version can be had', async ({
  page,
  fingers,
  server,
  openDevice,
}) => {
  // A device that sleeps hears nothing, and still shows the old picture when it wakes.
  await page.routeWebSocket(/\/ws\//, (socket) => socket.close());
  const stale = await openNewShot(page, server, EMAIL);
  await page.route(/\/content\?/, (route) => route.abort());
  const other = await openDevice();
  await signIn(other.page, server, EMAIL, page.url());
  const fresh = await ShotCanvas.on(other.page);
  await other.fingers.stroke([fresh.at(300, 300), fresh.at(400, 300)]);
  await fresh.expectColor(350, 300, INK);
  await expectSaved(other.page);

  await stale.expectColor(350, 300, PAPER);
  await fingers.stroke([stale.at(800, 300), stale.at(900, 300)]);
  await page.unrouteAll();
  const banner = page.getByRole('region', { name: 'Conflict' });
  await expect(banner).toContainText(
    '“Layer 1” in drawing 1 of “Sequence 1” was also painted on another device. Your version is on a hidden copy.',
  );
  await expect(other.page.getByRole('region', { name: 'Conflict' })).toContainText(
    'Your version is on the layer now.',
  );
  await expectSaved(page);
  await Promise.all([page.reload(), other.page.goto(`${page.url()}?watch=1`)]);
  await expect(button(other.page, 'Compare')).toBeVisible();
  await expect(button(other.page, 'Keep mine')).toBeHidden();

  await button(page, 'Compare').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(2);
  await page.getByRole('dialog').getByRole('button', { name: 'Keep mine' }).click();
  const expectStrokes = async (theirs: number[], mine: number[]) => {
    await expect(banner).toBeHidden();
    await stale.expectColor(850, 300, mine);
    await stale.expectColor(350, 300, theirs);
  };
  await expectStrokes(PAPER, INK);
  await button(page, 'Undo').click();
  await button(page, 'Keep theirs').click();
  await expectStrokes(INK, PAPER);
  await button(page, 'Undo').click();
  await button(page, 'Keep both').click();
  await expectStrokes(INK, INK);
  await expect(other.page.getByRole('region', { name: 'Conflict' })).toBeHidden();
});
