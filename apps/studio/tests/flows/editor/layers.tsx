import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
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
  const place = (offset: number) => ({ x: 100, y: 26 + offset, absoluteX: 500, absoluteY: 300 + offset });
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`row of ${name}`), [
      { state: State.BEGAN, ...place(0) },
      { state: State.ACTIVE, ...place(0) },
      { state: State.ACTIVE, ...place(dy) },
      { state: State.END, ...place(dy) },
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

test('check 11: two layers are copied by a three-finger hold, and pasted on a third', async () => {
  await openNewShot(server);
  const hands = pointerDriver();
  const expectRed = (red: number) =>
    waitFor(() => expect([shownColor(150, 200)[0], shownColor(300, 350)[0]]).toEqual([red, red]));
  async function fromClipboardMenu(name: string) {
    await hands.hold(3);
    fireEvent.press(await screen.findByRole('menuitem', { name }));
  }
  await press('Layers');
  const layout = { x: 0, y: 0, width: 320, height: 400 };
  fireEvent(screen.getByTestId('layer-list'), 'layout', { nativeEvent: { layout } });
  await hands.penStroke([at(100, 200), at(500, 200)]);
  await press('Add layer');
  await hands.penStroke([at(300, 100), at(300, 400)]);
  await press('Add layer');
  await press('Layer 1');
  await press('Select Layer 2', 'checkbox');
  await fromClipboardMenu('Copy');
  await press('Hide Layer 1');
  await press('Hide Layer 2');
  await expectRed(255);

  await press('Layer 3');
  await fromClipboardMenu('Paste');
  await expectRed(30);
  await press('Hide Layer 3');
  await expectRed(255);
  await screen.findByRole('button', { name: 'Saved' });
});
