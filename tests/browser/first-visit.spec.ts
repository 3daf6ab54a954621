import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

test.use({ showsGestureHint: true });

test('a newcomer opens the sample film, draws through the hint, and is shown it only once', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  await signIn(page, server, 'new@example.com', `${server.url}/`);
  await button(page, 'Open the sample film').click();
  await button(page, '010 A passing light').click();
  const hint = page.getByRole('region', { name: 'First gestures' });
  await expect(hint).toContainText('2-finger tap');
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.locator('[data-frame]').waitFor({ state: 'attached' });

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
