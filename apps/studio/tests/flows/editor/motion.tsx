import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';

const INK = [30, 27, 32, 255];

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

function type(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test('a finger keys a sequence, and a number that is typed moves the camera', async () => {
  await openNewShot(server);
  const hands = pointerDriver();
  await hands.fingerStroke([at(100, 200), at(500, 200)]);
  await press('Move');
  await press('Move over time');
  await hands.fingerStroke([at(800, 400), at(900, 400), at(1000, 500)]);
  await screen.findByRole('button', { name: 'Key at frame 1, Linear' });
  await waitFor(() => expect(shownColor(650, 300)).toEqual(INK));

  await press('Animate camera');
  await press('Key settings');
  type('Y', 'up');
  await screen.findByText('Use -100000 to 100000.');
  type('Y', '-200,0');
  await waitFor(() => expect(shownColor(650, 500)).toEqual(INK));
  await screen.findByRole('button', { name: 'Saved' });
});
