import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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

test('check 1: a new account creates a film, and is its admin', async () => {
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

test('check 4: the order after a drag and a duplicate outlasts a relaunch', async () => {
  const layout = { x: 0, y: 0, width: 750, height: 900 };
  const layOut = async () =>
    fireEvent(await screen.findByTestId('card-grid'), 'layout', { nativeEvent: { layout } });
  const shown = () =>
    screen.getAllByLabelText(/^Menu for (?!Pilot)/).map(({ props }) => props.accessibilityLabel.slice(9));
  async function expectOrder(...names: string[]) {
    const [film] = await serverAnswer('ada@example.com', '/films');
    const headers = { authorization: `Bearer ${await server.token('ada@example.com')}` };
    await waitFor(async () => {
      const saved = await (await fetch(`${server.url}/films/${film.id}/shots`, { headers })).json();
      expect([shown(), saved.map(({ name }: { name: string }) => name)]).toEqual([names, names]);
    });
  }
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  for (const name of ['A', 'B', 'C']) await addShot(name);
  await layOut();

  // Two columns, so C starts the second row.
  const at = (offset: number) => ({ x: 50, y: 50 + offset, absoluteX: 80, absoluteY: 500 + offset });
  await act(async () => {
    fireGestureHandler(getByGestureTestId('card of C'), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(0) },
      { state: State.ACTIVE, ...at(-280) },
      { state: State.END, ...at(-280) },
    ]);
  });
  await expectOrder('C', 'A', 'B');
  await press('Menu for A');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Duplicate' }));
  await expectOrder('C', 'A', 'A copy', 'B');

  relaunchApp();
  await press('Pilot');
  await layOut();
  await expectOrder('C', 'A', 'A copy', 'B');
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

test('Android 17 alone is asked for the local network, before a server there is signed in to', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  try {
    launchApp();
    await fill('Server address', `localhost:${server.port}`);
    await fill('Email', 'ada@example.com', { submit: true });
    await screen.findByLabelText('Code');
    const asked = Platform.OS === 'android' ? [['android.permission.ACCESS_LOCAL_NETWORK']] : [];
    expect(request.mock.calls).toEqual(asked);
  } finally {
    for (const spy of [version, request]) spy.mockRestore();
  }
});
