import { expect, test } from './support/fixtures.ts';
import { addShot, button, createFilm, enter, signIn } from './support/studio.ts';

test.beforeEach(({ page, server }) => signIn(page, server, 'ada@example.com'));

test('check 1: create a film', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Create your first film' })).toBeVisible();
  await createFilm(page, 'Pilot');

  await button(page, 'Back').click();
  await expect(button(page, 'Pilot')).toContainText('Admin');
  await button(page, 'Pilot').click();
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/ada@example\.com.*Admin/]);
});

test('shots are numbered in tens, show a picture, and are renamed with the keyboard alone', async ({
  page,
}) => {
  await createFilm(page, 'Pilot');
  await addShot(page, '010 Dawn');
  await button(page, 'New shot').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Shot 020');
  await button(page, 'Create').click();
  await expect(page.getByText('2 shots ·')).toBeVisible();
  await expect(button(page, 'Shot 020').locator('img')).toHaveJSProperty('naturalWidth', 480);

  await button(page, 'Menu for Shot 020').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Submit for review' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('menuitem', { name: 'Rename' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('020 <b>Nest</b>\n');
  await expect(button(page, '020 <b>Nest</b>')).toBeVisible();
});

test('a dialog keeps its text through a refusal, a lost connection and a stray tap', async ({ page }) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await button(page, 'New film').tap();
  await enter(page, 'Title', 'x'.repeat(81));
  await expect(title).toHaveAccessibleDescription('Use 1 to 80 characters.');

  await page.context().setOffline(true);
  await enter(page, 'Title', 'Pilot');
  await expect(title).toHaveAccessibleDescription(/The server cannot be reached/);
  await page.touchscreen.tap(20, 400);
  await expect(title).toHaveValue('Pilot');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'New film')).toBeFocused();
});

test('without a connection a film shows its last copy, and says so until it is back', async ({ page }) => {
  await createFilm(page, 'Pilot');
  await addShot(page, 'Ball');
  await page.route('**/films/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(button(page, 'Ball')).toBeVisible();

  await page.unroute('**/films/**');
  await expect(page.getByText('No connection.')).toBeHidden();
});

test('a new account is offered a change of name, which its team then sees', async ({ page }) => {
  await button(page, 'Change name').click();
  await enter(page, 'Name', 'Ada Lovelace');
  await expect(button(page, 'Change name')).toBeHidden();
  await createFilm(page, 'Pilot');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByRole('listitem')).toContainText('Ada Lovelace');
});

test('a film that is not yours is not found, and Back leads to Films', async ({ page }) => {
  await page.goto('/film/00000000-0000-4000-8000-000000000000');
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Films' })).toBeVisible();
});
