import type { Page } from '@playwright/test';
import { addArtists } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { line, type Point } from './support/paths.ts';
import { expectSaved, openNewShot, PAPER, screenColor } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const RED = [229, 50, 45];

async function middleOf(page: Page, area: string): Promise<Point> {
  const { x, y, width, height } = (await page.getByRole('img', { name: area, exact: true }).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a note is drawn offline without the lock, arrives live and is answered', async ({
  page,
  server,
  openDevice,
}) => {
  await openNewShot(page, server);
  await addArtists(server, page.url(), 'artist@example.com', 'director@example.com');

  const director = await openDevice();
  await signIn(director.page, server, 'director@example.com', `${page.url()}?frame=2`);
  await expect(director.page.getByText('Artist is editing.')).toBeVisible();
  await button(director.page, 'Notes').click();
  await button(director.page, 'New note').click();
  await expect(director.page.getByRole('heading', { name: 'Note on frame 2' })).toBeVisible();
  const field = director.page.getByRole('textbox', { name: 'Note', exact: true });
  await field.fill('Higher, @a');
  await button(director.page, 'Mention Artist').click();
  await expect(field).toHaveValue('Higher, @Artist ');
  const { x, y } = await middleOf(director.page, 'Draw-over');
  await expect.poll(() => screenColor(director.page, { x, y })).toEqual(PAPER);
  await director.pen.stroke(
    line({ x: x - 150, y }, { x: x + 150, y }, 6).map((each) => ({ ...each, pressure: 1 })),
  );
  await expect.poll(() => screenColor(director.page, { x, y })).toEqual(RED);
  await director.pen.stroke(line({ x, y: y + 40 }, { x, y: y + 120 }, 4));
  await expect.poll(() => screenColor(director.page, { x, y: y + 80 })).not.toEqual(PAPER);
  await director.page.keyboard.press('ControlOrMeta+z');
  await expect.poll(() => screenColor(director.page, { x, y: y + 80 })).toEqual(PAPER);
  await director.page.context().setOffline(true);
  await button(director.page, 'Add note').click();
  await expect(
    director.page.getByRole('button', { name: /^Frame 2, Director: .*Waiting to send/ }),
  ).toBeVisible();
  await expect(button(director.page, 'Save failed')).toBeVisible();
  await director.page.context().setOffline(false);
  await expectSaved(director.page);

  await expect(page.getByRole('img', { name: 'Notes on frame 2' })).toBeAttached();
  await button(page, 'Notes').click();
  await page.getByRole('button', { name: /^Frame 2, Director: Higher, @Artist/ }).click();
  await enter(page, 'Reply', 'On it');
  await director.page.getByRole('button', { name: /^Frame 2, Director: .*1 reply/ }).click();
  await expect(director.page.getByText('On it')).toBeVisible();

  await button(director.page, 'Then and now').click();
  await director.page.setViewportSize({ width: 390, height: 844 });
  await director.page.getByRole('tab', { name: 'Changes' }).click();
  await expect(button(director.page, 'After: Now')).toBeVisible();
});
