import { expect, test } from './support/fixtures.ts';
import { addShot, button, createFilm, enter, signIn } from './support/studio.ts';

const ADA = 'ada@example.com';

test('a code signs in, a reload stays signed in, and signing out lasts, in every tab', async ({
  page,
  server,
}) => {
  await signIn(page, server, ADA);
  await page.reload();
  await expect(page.getByText('Create your first film')).toBeVisible();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByText('Create your first film')).toBeVisible();
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('pegbar.credentials')!));

  await button(page, 'Account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  const headers = { authorization: `Bearer ${token}` };
  await expect.poll(async () => (await fetch(`${server.url}/me`, { headers })).status).toBe(401);
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect(otherTab.getByLabel('Email')).toBeVisible();
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
});

test('a link signs in once, and leaves no token in the address', async ({ page, server, openDevice }) => {
  await page.goto('/');
  await expect(page.getByText('prints the code on its console')).toBeVisible();
  await enter(page, 'Email', ADA);
  const { link } = await server.signInMail(ADA);

  const { page: other } = await openDevice();
  await other.goto(link);
  await expect(other.getByText('Create your first film')).toBeVisible();
  expect(other.url()).not.toContain('token');

  await page.goto(link);
  await expect(page.getByText('That link has expired or has been used.')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(ADA);
});

test('a bad address and a wrong code are refused beside their fields, and a resent code works', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await enter(page, 'Email', 'ada');
  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/Enter an email address/);

  await enter(page, 'Email', ADA);
  const { code } = await server.signInMail(ADA);
  await enter(page, 'Code', code === '000000' ? '000001' : '000000');
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
    'That is not the code in the latest mail.',
  );

  await button(page, 'Resend').click();
  await expect(page.getByLabel('Code')).toHaveValue('');
  const resent = (await server.signInMail(ADA)).code;
  await enter(page, 'Code', `${resent.slice(0, 3)} ${resent.slice(3)}`);
  await expect(page.getByText('Create your first film')).toBeVisible();
});

test('an unreachable server gets a toast whose Retry carries on', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  await page.context().setOffline(true);
  await enter(page, 'Email', ADA);
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Code')).toBeVisible();
});

test('a refused token leads to sign-in with the reason, and back to the same page', async ({
  page,
  server,
}) => {
  await signIn(page, server, ADA);
  await createFilm(page, 'Pilot');
  const filmUrl = `${page.url()}?watch=1`;
  await page.evaluate(() => {
    const credentials = JSON.parse(localStorage.getItem('pegbar.credentials')!);
    localStorage.setItem('pegbar.credentials', JSON.stringify({ ...credentials, token: 'lapsed' }));
  });

  await page.goto(filmUrl);
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await enter(page, 'Email', ADA);
  await enter(page, 'Code', (await server.signInMail(ADA)).code);
  await expect(page.getByRole('heading', { name: 'Pilot' })).toBeVisible();
  await expect(page).toHaveURL(filmUrl);
});

test('the next person to sign in on a device sees nothing of the last', async ({ page, server }) => {
  await signIn(page, server, ADA);
  await createFilm(page, 'Pilot');
  await button(page, 'Back').click();
  await expect(button(page, 'Pilot')).toBeVisible();
  await button(page, 'Account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await page.route('**/films', (route) => route.abort());
  await enter(page, 'Email', 'bob@example.com');
  await enter(page, 'Code', (await server.signInMail('bob@example.com')).code);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(page.getByText('Pilot')).toHaveCount(0);
});

test('the app works on a plain-HTTP host name, as a tablet on the network sees it', async ({
  page,
  server,
}) => {
  await signIn(page, server, ADA, `http://studio.test:${server.port}/`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await createFilm(page, 'Pilot');
  await addShot(page, 'Ball');
  await page.reload();
  await expect(button(page, 'Ball')).toBeVisible();
});

test('if the drawing engine cannot load, the page says what to do', async ({ page, pageErrors }) => {
  await page.route('**/canvaskit.wasm*', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('could not load its drawing engine');
  // CanvasKit also throws the failure where nothing can catch it.
  expect(pageErrors.splice(0).map(({ message }) => message)).toEqual([
    expect.stringContaining('fetching of the wasm failed'),
  ]);
});
