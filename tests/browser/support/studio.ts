import { expect, type Page } from '@playwright/test';
import type { ServerProcess } from './server-process.ts';

export function button(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Fills a field and presses Enter. */
export async function enter(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label, exact: true });
  await field.fill(text);
  await field.press('Enter');
}

/** Opens `url` in a browser that is signed out, signs in by code, and ends on that page. */
export async function signIn(
  page: Page,
  server: ServerProcess,
  email: string,
  url = server.url,
): Promise<void> {
  await page.goto(url);
  await enter(page, 'Email', email);
  await enter(page, 'Code', (await server.signInMail(email)).code);
  await expect(page).toHaveURL(url);
}

/** From Films. It ends on the new film's screen. */
export async function createFilm(page: Page, title: string): Promise<void> {
  await button(page, 'New film').click();
  await enter(page, 'Title', title);
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

/** From a film's screen, where it stays. `button(page, name)` is the card that opens the shot. */
export async function addShot(page: Page, name: string): Promise<void> {
  await button(page, 'New shot').click();
  await enter(page, 'Name', name);
  await expect(button(page, name)).toBeVisible();
}
