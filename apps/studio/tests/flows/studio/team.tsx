import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { keychain } from '../../support/keychain';
import { startServer, type ServerProcess } from '../../support/server';
import { createFilm, fill, launchApp, press, relaunchApp, signIn } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('check 2: an invitee accepts and is an artist; check 3: an artist has no team controls', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await press('Team', 'tab');
  await screen.findByText(/^This server sends no mail/);
  await fill('Email addresses', 'bo@example.com', { submit: true });
  await press('Copy link for bo@example.com');
  await screen.findByText(/^Link copied/);

  const [link] = jest.mocked(setStringAsync).mock.lastCall!;
  expect(server.output).toContain(`Link: ${link}`);
  relaunchApp(new URL(link).pathname);
  expect(await screen.findByRole('heading', { name: 'You are already in Pilot' })).toBeOnTheScreen();

  keychain.clear();
  relaunchApp();
  await signIn(server, 'bo@example.com');
  await press('Accept');
  await press('Pilot');
  await press('Team', 'tab');
  await screen.findByText('Artist');
  const controls = () => screen.queryAllByLabelText(/^(Email addresses|Role of|Remove )/).length;
  expect(controls()).toBe(0);

  keychain.clear();
  relaunchApp();
  await signIn(server, 'ada@example.com');
  await press('Pilot');
  await press('Team', 'tab');
  await screen.findByRole('button', { name: 'Role of Bo: Artist' });
  expect(controls()).toBeGreaterThanOrEqual(3);
});
