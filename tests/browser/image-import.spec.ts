import { p3Heic, quartered, QUARTERS, sidewaysPhoto } from '@pegbar/server/testing';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

const [RED, GREEN, BLUE, YELLOW] = QUARTERS;

async function expectAbout(canvas: ShotCanvas, x: number, y: number, color: readonly number[]) {
  const about = color.map((value) => expect.closeTo(value, -0.8));
  await expect.poll(() => canvas.color(x, y), `the colour at ${x}, ${y}`).toEqual(about);
}

/** Sends the event to whatever has the focus, and says whether the app took it. */
function handOver(page: Page, type: 'drop' | 'paste', files: Record<string, Buffer>): Promise<boolean> {
  const contents = Object.entries(files).map(([name, bytes]) => [name, [...bytes]] as const);
  return page.evaluate(
    ([kind, entries]) => {
      const data = new DataTransfer();
      for (const [name, bytes] of entries) data.items.add(new File([Uint8Array.from(bytes)], name));
      const init = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      const event = kind === 'drop' ? new DragEvent(kind, init) : new ClipboardEvent(kind, init);
      return !document.activeElement!.dispatchEvent(event);
    },
    [type, contents] as const,
  );
}

test('a sideways phone photo from the library arrives upright with no connection, and is saved later', async ({
  page,
  server,
  context,
}) => {
  const canvas = await openNewShot(page, server);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await button(page, 'Layers').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import image').click();
  await (
    await chooser
  ).setFiles({ name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer: await sidewaysPhoto(4032, 3024) });

  await expect(page.getByText('IMG_0001', { exact: true })).toBeVisible();
  await expectAbout(canvas, 380, 100, RED);
  await canvas.expectColor(360, 100, PAPER);
  await context.setOffline(false);
  await expectSaved(page);

  await page.reload();
  const reopened = await ShotCanvas.on(page);
  await expectAbout(reopened, 900, 100, GREEN);
  await expectAbout(reopened, 380, 600, BLUE);
  await expectAbout(reopened, 900, 600, YELLOW);
  await reopened.expectColor(920, 600, PAPER);
});

test('dropped and pasted files become layers, and one that is no image is named', async ({
  page,
  server,
}) => {
  const canvas = await openNewShot(page, server);
  const tall = await quartered(36, 72).withIccProfile('p3').png().toBuffer();
  await handOver(page, 'drop', {
    'wide.heic': p3Heic('profile'),
    'notes.png': Buffer.from('Dear team,'),
    'tall.png': tall,
  });
  await expect(page.getByText('“notes.png” was not imported. That file is not an image.')).toBeVisible();
  await expectAbout(canvas, 200, 600, BLUE);
  await expectAbout(canvas, 550, 700, BLUE);
  await page.keyboard.press('Control+z');
  await canvas.expectColor(550, 700, PAPER);
  await page.keyboard.press('Control+z');
  await canvas.expectColor(200, 600, PAPER);

  expect(await handOver(page, 'paste', { 'image.png': tall })).toBe(true);
  await expectAbout(canvas, 730, 700, YELLOW);
  await button(page, 'Drawing 1, hold 2').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Set hold' }).click();
  await page.getByRole('textbox').focus();
  expect(await handOver(page, 'paste', { 'image.png': tall })).toBe(false);
});

test('Ctrl+V pastes whichever was copied last, in Pegbar or in another program', async ({
  page,
  server,
  context,
  pen,
}) => {
  await context.grantPermissions(['clipboard-write']);
  const canvas = await openNewShot(page, server);
  const tall = [...(await quartered(36, 72).png().toBuffer())];
  const copyElsewhere = () =>
    page.evaluate((bytes) => {
      const image = new Blob([Uint8Array.from(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ 'image/png': image })]);
    }, tall);

  await pen.stroke([canvas.at(100, 500)]);
  // The offer that follows the first pen stroke does not block the second.
  await expect(button(page, 'Pen only')).toBeInViewport({ ratio: 1 });
  await button(page, 'Pen only').click({ trial: true });
  const offer = (await page.getByText('Keep your fingers for gestures?').boundingBox())!;
  await pen.stroke([
    { x: offer.x + 20, y: offer.y + 8 },
    ...line(canvas.at(100, 300), canvas.at(200, 300), 4),
  ]);
  await canvas.expectColor(200, 300, INK);
  await copyElsewhere();
  await page.keyboard.press('Control+x');
  // On Linux the browser pastes at a middle click.
  await page.mouse.click(offer.x, offer.y + 200, { button: 'middle' });
  await canvas.expectColor(200, 300, PAPER);
  await page.keyboard.press('Control+v');
  await canvas.expectColor(200, 300, INK);
  await canvas.expectColor(730, 600, PAPER);

  await copyElsewhere();
  await page.keyboard.press('Control+v');
  await expectAbout(canvas, 730, 600, YELLOW);
});

test('a slow import shows its progress, and can be cancelled', async ({ page, server }) => {
  await openNewShot(page, server);
  await page.route('**/images/convert*', () => undefined);
  await handOver(page, 'drop', {
    'slow.heic': p3Heic('profile'),
    'next.png': await quartered(8, 8).png().toBuffer(),
  });
  const progress = page.getByText('Importing “slow.heic” (1 of 2)…');
  await expect(progress).toBeVisible();

  const stopped = page.waitForEvent('requestfailed');
  await button(page, 'Cancel').click();
  await stopped;
  await expect(progress).toBeHidden();
  await expect(button(page, 'Undo')).toBeDisabled();
});
