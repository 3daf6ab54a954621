import { addArtists } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

test('check 10: Reload discards unsent edits once it is confirmed, and closing the tab warns of them', async ({
  page,
  server,
  pen,
}) => {
  const canvas = await openNewShot(page, server);
  const stroke = (y: number) => pen.stroke(line(canvas.at(300, y), canvas.at(500, y)));
  await stroke(200);
  await canvas.expectColor(400, 200, INK);
  await expectSaved(page);
  await page.route('**/ops', (route) => route.abort());
  await stroke(400);
  await button(page, 'Save failed').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Reload discards 1 change');

  const warning = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).dismiss();

  await page.unroute('**/ops');
  await button(page, 'Reload').click();
  await expectSaved(page);
  await canvas.expectColor(400, 400, PAPER);
  await canvas.expectColor(400, 200, INK);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a viewer asks to edit and is handed the shot; taken over, their unsent stroke becomes a new shot', async ({
  page,
  server,
  openDevice,
}) => {
  const canvas = await openNewShot(page, server, 'ub@example.com');
  await addArtists(server, page.url(), 'ub@example.com', 'mary@example.com');
  const mary = await openDevice();
  await signIn(mary.page, server, 'mary@example.com', page.url());
  const hers = await ShotCanvas.on(mary.page);
  await expect(mary.page.getByText('Ub is editing.')).toBeVisible();
  await button(mary.page, 'Ask to edit').click();
  await button(page, 'Hand over').click();
  await expect(mary.page.getByText('You can edit now.')).toBeVisible();

  await mary.pen.down(hers.at(300, 400));
  for (const point of line(hers.at(300, 400), hers.at(500, 400))) await mary.pen.move(point);
  await button(page, 'Take over').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
  await expect(mary.page.getByText('Ub has taken over.')).toBeVisible();
  await mary.pen.up();
  await button(mary.page, 'Save failed').click();
  await button(mary.page, 'Save as a new shot').click();
  await button(mary.page, 'Open').click();
  await expect(mary.page.getByRole('heading', { name: '010 (rescued)' })).toBeVisible();
  await hers.expectColor(400, 400, INK);
  await canvas.expectColor(400, 400, PAPER);
});

test('a connection that drops while the encoder loads is no error, and strokes are saved once it is back', async ({
  page,
  server,
  pen,
}) => {
  // The page itself loads Skia first, and then its worker does.
  let loads = 0;
  await page
    .context()
    .route('**/canvaskit.wasm*', (route) => (loads++ === 0 ? route.continue() : route.abort()));
  const canvas = await openNewShot(page, server);
  await pen.stroke(line(canvas.at(300, 200), canvas.at(500, 200)));
  await expect(button(page, 'Save failed')).toBeVisible();
  await page.context().unroute('**/canvaskit.wasm*');
  await expectSaved(page);
});
