import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

test.use({ showsGestureHint: true });

test('a newcomer opens the sample film, draws through the hint, and is shown it only once', async ({ page, server, pen, fingers }) => {
  await signIn(page, server, 'new@example.com', `${server.url}/`);
  await page.screenshot({ path: '../scratch/s0.png' }); //TMP
  await button(page, 'Open the sample film').click();
  await page.waitForTimeout(1); await page.screenshot({ path: '../scratch/s1.png' }); //TMP
  await button(page, '010 A passing light').click();
  const hint = page.getByRole('region', { name: 'First gestures' });
  await expect(hint).toContainText('2-finger tap');
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.locator('[data-frame]').waitFor({ state: 'attached' });
  await page.waitForTimeout(4000); await page.screenshot({ path: '../scratch/s2.png' }); //TMP
  await page.setViewportSize({width:390,height:844}); await page.waitForTimeout(3000); await page.screenshot({ path: '../scratch/s3.png' }); await page.setViewportSize({width:1194,height:834}); await page.waitForTimeout(2000); //TMP

  const { x, y, width, height } = (await hint.getByRole('list').boundingBox())!;
  const under = { x: x + width / 2, y: y + height / 2 };
  await pen.stroke(line({ ...under, x: under.x - 40 }, { ...under, x: under.x + 40 }));
  await expect(button(page, 'Undo')).toBeEnabled();
  await fingers.tap(2, under);
  await expect(button(page, 'Redo')).toBeEnabled();
  await button(page, 'Got it').click();
  await expect(hint).toBeHidden();

  await expectSaved(page);
  await page.reload();
  await page.locator('[data-frame]').waitFor({ state: 'attached' });
  await expect(hint).toBeHidden();
});
