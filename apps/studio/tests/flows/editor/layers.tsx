import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openNewShot } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const listed = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel.replace('Select ', ''));

/** Long-presses the middle of a row, drags it down by `dy`, and lets go. */
async function hold(name: string, dy: number): Promise<void> {
  const at = (offset: number) => ({ x: 100, y: 26 + offset, absoluteX: 500, absoluteY: 300 + offset });
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`row of ${name}`), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(0) },
      { state: State.ACTIVE, ...at(dy) },
      { state: State.END, ...at(dy) },
    ]);
  });
}

test('the Layers panel adds layers, reorders them by a held drag, and opens a menu by a long press', async () => {
  await openNewShot(server);
  await press('Layers');
  await press('Add layer');
  await press('Add layer');
  const layout = { x: 0, y: 0, width: 320, height: 252 };
  fireEvent(screen.getByTestId('layer-list'), 'layout', { nativeEvent: { layout } });
  expect(listed()).toEqual(['Layer 3', 'Layer 2', 'Layer 1']);

  await hold('Layer 2', 70);
  await waitFor(() => expect(listed()).toEqual(['Layer 3', 'Layer 1', 'Layer 2']));

  await hold('Layer 1', 0);
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Duplicate' }));
  await waitFor(() => expect(listed()).toEqual(['Layer 3', 'Layer 1 copy', 'Layer 1', 'Layer 2']));
});
