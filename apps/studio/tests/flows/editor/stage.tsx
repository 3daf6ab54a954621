import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';

const PAPER = [255, 255, 255, 255];

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('guides are drawn over the frame, and the whole stage has paper beyond it', async () => {
  await openNewShot(server);
  await waitFor(() => expect(shownColor(426, 100)).toEqual(PAPER));
  await press('Guides');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Thirds' }));
  await waitFor(() => expect(shownColor(426, 100)).not.toEqual(PAPER));

  await press('More');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Zoom and turn' }));
  await press('Zoom out');
  await waitFor(() => expect(shownColor(100, 360)).not.toEqual(PAPER));
  await press('Zoom in');
  await waitFor(() => expect(shownColor(100, 360)).toEqual(PAPER));

  await press('Whole stage');
  await waitFor(() => expect(shownColor(20, 20)).toEqual([196, 199, 204, 255]));
  expect(shownColor(640, 360)).toEqual(PAPER);
});
