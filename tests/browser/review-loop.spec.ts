import type { MemberFilm, Note, Shot, Version } from '@pegbar/model';
import type { Locator, Page } from '@playwright/test';
import { addArtists, apiOf } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { line, type Point } from './support/paths.ts';
import { INK, PAPER, screenColor, ShotCanvas } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

const [ADA, BO] = ['ada@example.com', 'bo@example.com'];
/** The note's red, as faint as the light table shows it. */
const CORRECTION = [243, 163, 160];

const starting = (page: Page, words: string) => page.getByRole('button', { name: new RegExp(`^${words}`) });

async function choose(page: Page, menu: string, item: string): Promise<void> {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}

/** Where a pixel of the shot is, on an upright phone, whose pictures are as wide as their area less `margin`. */
async function spotIn(area: Locator, x: number, y: number, margin = 0): Promise<Point> {
  const box = (await area.boundingBox())!;
  const scale = (box.width - 2 * margin) / 1280;
  return { x: box.x + margin + x * scale, y: box.y + box.height / 2 + (y - 360) * scale };
}

/** The players show compressed frames, so their ink and paper are only nearly exact. */
async function expectNearly(page: Page, spot: () => Point | Promise<Point>, color: number[]): Promise<void> {
  const distance = async () =>
    Math.max(...(await screenColor(page, await spot())).map((value, i) => Math.abs(value - color[i]!)));
  await expect.poll(distance).toBeLessThan(24);
}

test('a shot is assigned, animated, corrected from a phone, retaken, compared and approved', async ({
  page,
  pen,
  server,
  openDevice,
}) => {
  const api = await apiOf(server, ADA);
  const film = await api.json<MemberFilm>('POST', '/films', { title: 'Pilot' });
  await api.json('POST', `/films/${film.id}/shots`, { name: 'Dawn' });
  const { id } = await api.json<Shot>('POST', `/films/${film.id}/shots`, { name: 'Take-off' });
  await addArtists(server, `/shot/${id}`, ADA, BO);
  const { page: phone, fingers } = await openDevice({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
  });
  await Promise.all([
    signIn(phone, server, ADA, `${server.url}/film/${film.id}`),
    signIn(page, server, BO, `${server.url}/`),
  ]);

  await test.step('the admin assigns the shot', async () => {
    await choose(phone, 'Menu for Take-off', 'Status and brief…');
    await choose(phone, 'Stage: Boards', 'Rough');
    await choose(phone, 'Assignee: Unassigned', 'Bo');
    await phone.getByLabel('Due date').fill('2031-03-31');
    await phone.getByRole('textbox', { name: 'Brief' }).fill('Three beats of the wing.');
    await button(phone, 'Save').click();
    await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  });

  await test.step('the artist animates it, and submits it', async () => {
    await button(page, 'Take-off, Rough · Pilot, To do, Due 31 Mar 2031').click();
    const canvas = await ShotCanvas.on(page);
    await page.getByRole('slider', { name: 'Brush width' }).click();
    for (const y of [250, 400, 550]) {
      if (y > 250) await button(page, 'Add drawing').click();
      await pen.stroke(line(canvas.at(200, y), canvas.at(500, y), 4));
      await canvas.expectColor(350, y, INK);
    }
    await choose(page, 'Status: To do', 'In review');
    await expect(button(page, 'Status: In review')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the admin watches the reel, draws a correction and asks for a retake', async () => {
    await expect(phone.getByText('In review', { exact: true })).toBeVisible();
    await expect(phone.getByText('2 shots · 8f')).toBeVisible();
    await button(phone, 'Play film').click();
    const picture = phone.getByTestId('player picture');
    await expect(phone.getByRole('slider', { name: 'Film' })).toHaveAttribute('aria-valuenow', '8');
    await expectNearly(phone, () => spotIn(picture, 350, 550), INK);
    await button(phone, 'Previous frame').click();
    await button(phone, 'Previous frame').click();
    await expectNearly(phone, () => spotIn(picture, 350, 400), INK);

    await button(phone, 'New note').click();
    await expect(phone.getByRole('heading', { name: 'Note on frame 4' })).toBeVisible();
    await expect(phone.getByText('Draw on the frame.')).toBeVisible();
    const pad = phone.getByRole('img', { name: 'Draw-over' });
    await expectNearly(phone, () => spotIn(pad, 350, 400, 8), INK);
    await fingers.stroke(line(await spotIn(pad, 200, 620, 8), await spotIn(pad, 500, 620, 8), 4));
    await phone.getByRole('textbox', { name: 'Note', exact: true }).fill('Drop the wing further');
    await button(phone, 'Add note').click();
    await expect.poll(() => api.json<Note[]>('GET', `/shots/${id}/notes`)).toMatchObject([{ frame: 4 }]);
    await choose(phone, 'Status: In review', 'Retake');
    await expect(button(phone, 'Status: Retake')).toBeVisible();
  });

  await test.step('the artist opens it from the inbox, retimes, fixes and resolves', async () => {
    await button(page, 'Inbox, 2 unread').click();
    await starting(page, 'Unread. Ada asked for a retake of “Take-off”. Drop the wing further').click();
    const notes = page.getByRole('dialog', { name: 'Notes' });
    await expect(notes.getByRole('heading', { name: 'Frame 4' })).toBeVisible();
    await expect(page.locator('[data-frame="4"]')).toBeAttached();
    await expect(page.getByText('You are watching.')).toBeVisible();
    await notes.getByRole('switch', { name: 'Keep on the light table' }).click();
    await notes.getByRole('button', { name: 'Close' }).click();
    await button(page, 'Edit').click();
    await expect(page.getByText('You are watching.')).toBeHidden();

    await page.keyboard.press('Home');
    for (const hold of [3, 4, 5]) {
      await page.keyboard.press('Shift+ArrowRight');
      await expect(starting(page, `Drawing 1,.*hold ${hold}`)).toBeVisible();
    }
    await expect(page.getByRole('img', { name: 'Notes on frame 7' })).toBeVisible();
    await page.keyboard.press('.');
    await page.keyboard.press('ArrowRight');
    await expect(page.locator('[data-frame="7"]')).toBeAttached();
    const canvas = await ShotCanvas.on(page);
    await canvas.expectColor(350, 400, INK);
    await expectNearly(page, () => canvas.at(350, 620), CORRECTION);
    await pen.stroke(line(canvas.at(700, 620), canvas.at(1000, 620), 4));
    await canvas.expectColor(850, 620, INK);

    await button(page, 'Read the note on this frame').click();
    await button(page, 'Resolve').click();
    await expect(button(page, 'Reopen')).toBeVisible();
    await choose(page, 'Status: Retake', 'In review');
  });

  await test.step('the admin compares the versions, and approves', async () => {
    await expect(button(phone, 'Status: In review')).toBeVisible();
    await button(phone, 'Compare versions').click();
    const compare = phone.getByRole('dialog', { name: 'Compare versions' });
    await starting(phone, 'Before: ').click();
    await phone.getByRole('menuitem', { name: /Rough: Retake/ }).click();
    await compare.getByRole('tab', { name: 'Overlaid' }).click();
    for (const key of ['End', 'ArrowLeft', 'ArrowLeft']) await phone.keyboard.press(key);
    const fade = compare.getByRole('slider', { name: 'Fade' });
    const fix = () => spotIn(compare.getByTestId('player picture'), 850, 620, 8);
    await fade.press('End');
    await expectNearly(phone, fix, INK);
    await fade.press('Home');
    await expectNearly(phone, fix, PAPER);
    await compare.getByRole('button', { name: 'Close' }).click();

    await choose(phone, 'Status: In review', 'Approved');
    await expect(phone.getByRole('dialog', { name: 'Rough approved' })).toBeVisible();
    await expect(button(page, 'Status: Approved')).toBeVisible();
    await choose(phone, 'Assignee: Bo', 'Ada');
    await button(phone, 'Start Clean-up').click();
    await expect(button(page, 'Status: To do')).toBeVisible();
  });

  const versions = await api.json<Version[]>('GET', `/shots/${id}/versions`);
  expect(versions.filter(({ name }) => name).map(({ name, frameCount }) => [name, frameCount])).toEqual([
    ['Rough: Approved', 9],
    ['Rough: In review', 9],
    ['Rough: Retake', 6],
    ['Rough: In review', 6],
  ]);
  await expect
    .poll(() => api.json('GET', `/shots/${id}/notes`))
    .toMatchObject([{ frame: 7, resolved: true }]);
  expect(await api.json('GET', '/me/shots')).toMatchObject([{ id, stage: 'cleanUp', dueDate: null }]);
});
