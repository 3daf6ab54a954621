import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { showEditor, shownColor } from './support/editor';
import { startServer, type ServerProcess } from './support/server';
import { addShot, createFilm, launchApp, press, relaunchApp, signIn } from './support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('a kept film opens after a relaunch with the server stopped, though its shot was never opened', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await addShot('Ball');
  await press('Back');
  await press('Menu for Pilot');
  await press('Keep on this device', 'menuitem');
  await screen.findByText('Kept');
  await act(() => server.stop());

  relaunchApp();
  await screen.findByHintText(/^Kept, 1 shot, Admin/);
  await press('Pilot');
  await press('Ball');
  await showEditor();
  await waitFor(() => expect(shownColor(300, 100)).toEqual([255, 255, 255, 255]));
});
