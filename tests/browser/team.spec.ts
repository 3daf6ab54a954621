import type { Page } from '@playwright/test';
import { startMailServer, type MailServer } from '../../apps/server/src/testing/mail-server.ts';
import { test as base, expect } from './support/fixtures.ts';
import { button, createFilm, enter } from './support/studio.ts';

const test = base.extend<{ post: MailServer }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  post: async ({}, provide) => {
    const post = await startMailServer();
    await provide(post);
    await post.stop();
  },
  serverSettings: ({ post }, provide) => provide({ ...post.env, PEGBAR_SIGN_UP_DOMAINS: 'studio.test' }),
});

const members = (page: Page) => page.getByRole('list', { name: 'Team' }).getByRole('listitem');
const pending = (page: Page) => page.getByRole('list', { name: 'Pending invitations' }).getByRole('listitem');
const teamControls = (page: Page) => page.getByRole('button', { name: /^(Invite|Role of|Remove|Copy link)/ });

test('check 2: an invitee accepts and is an artist; check 3: an artist has no team controls', async ({
  page,
  post,
  openDevice,
}) => {
  await page.goto('/');
  await enter(page, 'Email', 'ada@studio.test');
  await enter(page, 'Code', (await post.take('ada@studio.test')).code);
  await createFilm(page, 'Pilot');
  await page.getByRole('tab', { name: 'Team' }).click();

  await test.step('an admin pastes a list, and each address gets its result', async () => {
    await enter(page, 'Email addresses', '"Lake, Bo" <Bo@example.com>; ada@studio.test\ncy@example');
    await expect(page.getByRole('status', { name: 'Results' })).toHaveText(
      /bo@example\.com · Invited.*ada@studio\.test · .*already a member.*cy@example · Write it like/,
    );
    await expect(page.getByRole('textbox', { name: 'Email addresses' })).toHaveValue('cy@example');
    await expect(pending(page)).toHaveText([/bo@example\.com/]);
  });
  const { link } = await post.take('bo@example.com');

  await test.step('the link is copied without navigator.clipboard, which a plain HTTP page lacks', async () => {
    await page.evaluate(() => Object.defineProperty(navigator, 'clipboard', { value: undefined }));
    await button(page, 'Copy link for bo@example.com').click();
    await expect(page.getByText('Link copied.')).toBeVisible();
    const field = page.getByRole('textbox', { name: 'Email addresses' });
    await field.clear();
    await field.press('ControlOrMeta+V');
    await expect(field).toHaveValue(link);
  });

  const { page: bo } = await openDevice();
  await test.step('check 2: the invitee signs in and accepts, and is listed as an artist', async () => {
    await bo.goto(link);
    await expect(bo.getByRole('heading', { name: 'Join Pilot' })).toBeVisible();
    await button(bo, 'Sign in to accept').click();
    const email = bo.getByRole('textbox', { name: 'Email' });
    await expect(email).toHaveValue('bo@example.com');
    await email.press('Enter');
    await enter(bo, 'Code', (await post.take('bo@example.com')).code);
    await button(bo, 'Accept').click();
    await expect(members(page)).toHaveText([/ada@studio\.test.*Admin/, /bo@example\.com.*Artist/]);
    await expect(pending(page)).toHaveCount(0);
  });

  await test.step('check 3: an artist has no invite, role or remove controls', async () => {
    await bo.getByRole('tab', { name: 'Team' }).click();
    await expect(members(bo)).toHaveCount(2);
    await expect(teamControls(page)).toHaveCount(3);
    await expect(teamControls(bo)).toHaveCount(0);
    await expect(bo.getByRole('textbox')).toHaveCount(0);
  });

  await test.step('a removed member loses the film at once, and accepts a new invitation on Films', async () => {
    await button(page, 'Remove Bo').click();
    await button(page, 'Remove').click();
    await expect(bo.getByRole('heading', { name: 'Not found' })).toBeVisible();
    await enter(page, 'Email addresses', 'bo@example.com');
    await expect(pending(page)).toHaveCount(1);
    await button(bo, 'Back').click();
    await button(bo, 'Accept').click();
    await expect(button(bo, 'Pilot')).toContainText('Artist');
  });

  await test.step('an artist leaves from the card, and the admin deletes the film', async () => {
    await button(bo, 'Menu for Pilot').click();
    await expect(bo.getByRole('menuitem')).toHaveText(['Keep on this device', 'Leave']);
    await bo.getByRole('menuitem', { name: 'Leave' }).click();
    await button(bo, 'Leave').click();
    await expect(button(bo, 'Pilot')).toBeHidden();

    await button(page, 'Film menu').click();
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await button(page, 'Delete').click();
    await expect(page.getByRole('heading', { name: 'Create your first film' })).toBeVisible();
  });
});
