import { afterEach, expect } from '@jest/globals';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { queryClient } from '@/features/server-data/query-client';
import { useSignInState } from '@/features/sign-in/session';
import { keychain } from './keychain';
import type { ServerProcess } from './server';

configure({ asyncUtilTimeout: 20_000 });

// Loaded now, because on a cold cache transforming them would use up a test's patience.
const routes = getMockContext(join(__dirname, '../../app'));
for (const route of routes.keys()) routes(route);

afterEach(() => {
  keychain.clear();
  queryClient.clear();
});

/** Starts the app on its real routes. The router's own `renderRouter` fakes the timers, which stops the network. */
export function launchApp(url = '/'): void {
  // A real server and real timers update the app at any moment, so React must not expect `act` around each update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  useSignInState.setState(useSignInState.getInitialState());
  render(<ExpoRoot context={routes} location={url} />);
}

/** The device keeps its keychain and its databases. */
export function relaunchApp(url = '/'): void {
  screen.unmount();
  launchApp(url);
}

export async function press(name: string, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces a field's text, and presses Enter if asked. */
export async function fill(label: string, text: string, { submit = false } = {}): Promise<void> {
  const field = await screen.findByLabelText(label);
  await userEvent.clear(field);
  await userEvent.type(field, text, { submitEditing: submit });
}

/** Jest takes seconds to print an element in a failed `expect`, and a wait fails many times. */
async function untilGone(query: () => unknown): Promise<void> {
  await waitFor(() => expect(query() === null).toBe(true));
}

export async function signIn(server: ServerProcess, email: string): Promise<void> {
  await fill('Server address', `localhost:${server.port}/`);
  await fill('Email', email, { submit: true });
  await screen.findByLabelText('Code');
  await fill('Code', (await server.signInMail(email)).code, { submit: true });
  await untilGone(() => screen.queryByLabelText('Code'));
}

/** From Films. It ends on the new film's screen. */
export async function createFilm(title: string): Promise<void> {
  await press('New film');
  await fill('Title', title, { submit: true });
  await screen.findByRole('heading', { name: title });
}

/** From a film's screen, where it stays. `press(name)` then opens the shot. */
export async function addShot(name: string): Promise<void> {
  await press('New shot');
  await fill('Name', name, { submit: true });
  await screen.findByRole('button', { name });
}
