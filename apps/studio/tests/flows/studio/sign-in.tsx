import { afterEach, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { appLink, routeForLink } from '@/features/sign-in/app-links';
import { useSignInState } from '@/features/sign-in/session';
import { appleSheet } from '../../support/native-sign-in';
import { startProviderStandIn, startServer } from '../../support/server';
import { launchApp, press, relaunchApp } from '../../support/studio';

const STUDIO = 'server=https%3A%2F%2Fstudio.test';
const routeFor = (path: string) => routeForLink({ path, initial: false });

test.each([
  ['https://studio.test/sign-in?token=abc', `/sign-in?token=abc&${STUDIO}`],
  ['https://studio.test/sign-in?token=abc&server=https://other.test', `/sign-in?token=abc&${STUDIO}`],
  ['https://studio.test/invite/abc?server=https://other.test', `/sign-in?${STUDIO}&next=%2Finvite%2Fabc`],
  [`pegbar://invite/abc?${STUDIO}`, `/sign-in?${STUDIO}&next=%2Finvite%2Fabc`],
  ['https://studio.test/shot/1?watch=1', `/sign-in?${STUDIO}&next=%2Fshot%2F1%3Fwatch%3D1`],
  ['https://studio.test/reel/1?shot=2', `/sign-in?${STUDIO}&next=%2Freel%2F1%3Fshot%3D2`],
  ['https://studio.test/inbox', `/sign-in?${STUDIO}&next=%2Finbox`],
  ['pegbar://invite/abc', '/'],
  ['pegbar:///sign-in?token=abc', '/'],
  ['pegbar://film/1', 'pegbar://film/1'],
  ['pegbar://provider-return#provider=google', null],
])('the link %s leads to %s', (link, route) => {
  expect(routeFor(link)).toBe(route);
});

const toClose: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(toClose.splice(0).map((close) => close())));

test("a provider signs in, and then a link is asked about if it is another server's", async () => {
  const standIn = await startProviderStandIn();
  const [studio, other] = await Promise.all([startServer(standIn.settings), startServer()]);
  toClose.push(
    () => standIn.close(),
    () => studio.dispose(),
    () => other.dispose(),
  );
  const signedInAt = () => useSignInState.getState().session?.address;

  // iOS has Apple's own sheet. Android goes through the browser.
  standIn.person = { sub: 'lotte' };
  appleSheet.idTokenFor = (nonce) => standIn.idToken('apple', { sub: 'lotte', nonce });
  launchApp(routeFor(/first account here: (\S+)/.exec(studio.output)[1]));
  if (Platform.OS === 'ios') fireEvent(await screen.findByLabelText('Sign in with Apple'), 'buttonPress');
  else await press('Sign in with Apple');
  await screen.findByText('You appear as “Lotte Reiniger”.');
  expect(signedInAt()).toBe(studio.url);

  relaunchApp(routeFor(`${other.url}/invite/abc`));
  await screen.findByText(/This link is for another server/);
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(other.url);
  await screen.findByText(/can switch on Apple and Google/);

  const headers = { 'content-type': 'application/json' };
  await fetch(`${other.url}/auth/email`, { method: 'POST', headers, body: '{"email":"ub@example.com"}' });
  const token = (await other.signInMail('ub@example.com')).link.split('token=')[1];
  relaunchApp(routeFor(appLink(other.url, token, '/account')));
  await screen.findByText('Sign in to this server?');
  expect(signedInAt()).toBe(studio.url);
  await press('Sign in');
  await screen.findByText('ub@example.com');
  await screen.findByText('Recently used');
  expect(signedInAt()).toBe(other.url);
});
