import { PROTOCOL_HEADER } from '@pegbar/model';
import type { Page } from '@playwright/test';
import {
  startProviderStandIn,
  type ProviderStandIn,
} from '../../apps/server/src/testing/provider-stand-in.ts';
import { expect, test } from './support/fixtures.ts';
import { expectSaved, INK, openNewShot, ShotCanvas } from './support/shot-canvas.ts';
import { button, createFilm, enter } from './support/studio.ts';

const withProviders = test.extend<{ standIn: ProviderStandIn }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  standIn: async ({}, provide) => {
    const standIn = await startProviderStandIn();
    await provide(standIn);
    await standIn.close();
  },
  serverSettings: ({ standIn }, provide) => provide(standIn.settings),
});

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

withProviders(
  'a provider lets the first account in by its link, and deleting it leaves nothing',
  async ({ page, server, standIn }) => {
    await page.goto('/');
    standIn.person = { sub: 'stranger', email: 'stranger@gmail.com' };
    await button(page, 'Sign in with Google').click();
    await button(page, 'Allow').click();
    await expect(page.getByText('need an invitation')).toBeVisible();

    await page.goto(/first account here: (\S+)/.exec(server.output)![1]!);
    standIn.person = { sub: 'lotte' };
    await button(page, 'Sign in with Apple').click();
    await button(page, 'Allow').click();
    await expect(page.getByText('You appear as “Lotte Reiniger”')).toBeVisible();
    await expect(page).toHaveURL('/');

    await createFilm(page, 'Achmed');
    await button(page, 'Back').click();
    await button(page, 'Account').click();
    await page.getByRole('menuitem', { name: 'Account settings' }).click();
    await button(page, 'Delete account').click();
    await expect(page.getByText('You will lose 1 film: “Achmed”.')).toBeVisible();
    await inDialog(page, 'Delete account').click();
    await expect(page.getByText('Your account is deleted.')).toBeVisible();
    await expect.poll(() => standIn.revoked).toEqual(['refresh-lotte']);
    const storedKeys = await page.evaluate(async () => {
      const result = <Value>(request: IDBRequest<Value>) =>
        new Promise<Value>((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const database = await result(indexedDB.open((await indexedDB.databases())[0]!.name!));
      return result(database.transaction('entries').objectStore('entries').getAllKeys());
    });
    expect(storedKeys).toEqual([]);
  },
);

test('work goes on through a renewal, and outlasts a too old app and an ended sign-in', async ({
  page,
  server,
  pen,
}) => {
  const email = 'ada@example.com';
  const canvas = await openNewShot(page, server, email);
  const savedToken = () =>
    page.evaluate(() => JSON.parse(localStorage.getItem('pegbar.credentials')!).token as string);
  const [firstToken, paper] = [
    await savedToken(),
    await page.getByLabel('Canvas', { exact: true }).elementHandle(),
  ];

  // Another tab finds the token old. A token changes only with the second in which it is issued.
  const otherTab = await page.context().newPage();
  await otherTab.goto('/health');
  await expect(async () => {
    await otherTab.evaluate(() => {
      const credentials = JSON.parse(localStorage.getItem('pegbar.credentials')!);
      localStorage.setItem('pegbar.credentials', JSON.stringify({ ...credentials, issuedMs: 0 }));
    });
    await pen.stroke([canvas.at(100, 100), canvas.at(300, 100)]);
    await expectSaved(page);
    expect(await savedToken()).not.toBe(firstToken);
  }).toPass();
  expect(await paper.evaluate((element) => element.isConnected)).toBe(true);

  await page.route('**/ops', (route) =>
    route.continue({ headers: { ...route.request().headers(), [PROTOCOL_HEADER]: '0' } }),
  );
  await pen.stroke([canvas.at(100, 300), canvas.at(300, 300)]);
  await button(page, 'Save failed').click();
  await expect(page.getByText('This app is too old for the server.')).toBeVisible();

  const headers = { authorization: `Bearer ${await server.token(email)}` };
  await fetch(`${server.url}/auth/sign-out-everywhere`, { method: 'POST', headers });
  await page.unroute('**/ops');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await enter(page, 'Email', email);
  await enter(page, 'Code', (await server.signInMail(email)).code);
  await (await ShotCanvas.on(page)).expectColor(200, 300, INK);
  await expectSaved(page);
});
