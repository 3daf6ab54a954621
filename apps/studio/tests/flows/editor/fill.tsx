import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('a person chooses what Fill reads, and fills one side of a line', async () => {
  await openNewShot(server);
  const hands = pointerDriver();
  await hands.penStroke([at(300, -5), at(300, 725)]);
  await press('Fill');
  await press('Fill settings');
  await screen.findByRole('slider', { name: 'Close gaps' });
  await press('Fill reads: Visible drawing');
  await press('Current layer', 'menuitem');
  await screen.findByRole('button', { name: 'Fill reads: Current layer' });

  await hands.penStroke([at(100, 300), at(110, 300)]);
  await waitFor(() => expect(shownColor(20, 700)).toEqual([30, 27, 32, 255]));
  expect(shownColor(320, 300)).toEqual([255, 255, 255, 255]);
  await screen.findByRole('button', { name: 'Saved' });
});
