import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openNewShot } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';
import { sheets } from '../../support/system-sheets';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('an export waits for unsent work, and ends in the share sheet', async () => {
  await openNewShot(server);
  await server.stop();
  await press('Add drawing');
  await press('More');
  await press('Export…', 'menuitem');
  await press('Pegbar file');
  await press('Export');
  await screen.findByText(/^This device has work in “Ball” that could not be saved/);

  await server.start();
  await press('Export');
  // On a slow machine, it has ended too late to open the sheet unasked.
  await press('Share');
  await waitFor(() => expect(sheets.share).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Saved' });
  const file = new File(sheets.share.mock.calls[0][0]);
  // Expo's stand-in writes the address in place of what it would have fetched.
  const download = await fetch((await file.text()).replace('mock:', ''));
  expect([file.name, (await download.text()).slice(0, 2)]).toEqual(['Ball.pegbar', 'PK']);
});
