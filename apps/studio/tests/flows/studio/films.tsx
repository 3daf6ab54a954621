import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { keychain } from '../../support/keychain';
import { startServer, type ServerProcess } from '../../support/server';
import { addShot, createFilm, fill, launchApp, press, relaunchApp, signIn } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

async function serverAnswer(email: string, path: string) {
  const authorization = `Bearer ${await server.token(email)}`;
  return (await fetch(server.url + path, { headers: { authorization } })).json();
}

test('a person signs in with the address of their server, and creates a film with a shot', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await screen.findByText('Create your first film');
  await createFilm('Pilot');
  await addShot('Ball');
  await press('Team', 'tab');
  await screen.findByText('Admin');

  await act(async () => {
    const [film] = await serverAnswer('ada@example.com', '/films');
    expect(film).toMatchObject({ title: 'Pilot', role: 'admin' });
    expect(await serverAnswer('ada@example.com', `/films/${film.id}/shots`)).toMatchObject([
      { name: 'Ball' },
    ]);
  });
});

test('with the server stopped, a relaunch stays signed in and shows the films that it last saw', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await press('Back');
  await screen.findByRole('button', { name: 'Pilot' });
  await act(() => server.stop());

  relaunchApp();
  expect(await screen.findByText(/^No connection. This is what/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pilot' })).toBeOnTheScreen();
});

test('an address that is no address, and a server that is down, each say so', async () => {
  await server.stop();
  launchApp();
  await fill('Server address', 'my server');
  await fill('Email', 'ada@example.com', { submit: true });
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the address that the server prints/);

  await fill('Server address', server.url, { submit: true });
  await screen.findByText('The server cannot be reached.');
  await act(() => server.start());
  await press('Retry');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('signing out removes the token from the keychain, and keeps the address for next time', async () => {
  const savedTokens = () => [...keychain.values()].filter((value) => 'token' in JSON.parse(value));
  launchApp();
  await signIn(server, 'ada@example.com');
  expect(savedTokens()).toHaveLength(1);

  await press('Account');
  await press('Sign out', 'menuitem');
  await waitFor(() => expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url));
  expect(savedTokens()).toEqual([]);
  await screen.findByText(/can switch on Apple and Google/);
});
