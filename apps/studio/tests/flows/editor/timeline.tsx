import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openNewShot } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { fill, press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const TOUCH_EVENTS = { down: 1, move: 2, up: 3 };
const FIRST_ROW_Y = 52;
const xOf = (frame: number) => 200 + (frame - 0.5) * 21;

const blocks = () => screen.getAllByLabelText(/^Drawing \d/).map(({ props }) => props['aria-label']);

/** One finger on the first row, as gesture-handler reports it. */
async function touch(...steps: [keyof typeof TOUCH_EVENTS, frame: number, timeMs: number][]): Promise<void> {
  const { handlerTag } = getByGestureTestId('timeline-surface PanGestureHandler');
  await act(async () => {
    for (const [type, frame, timeMs] of steps) {
      const touches = [{ id: 0, x: xOf(frame), y: FIRST_ROW_Y }];
      const now = jest.spyOn(performance, 'now').mockReturnValue(timeMs);
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        state: State.BEGAN,
        pointerType: PointerType.TOUCH,
        eventType: TOUCH_EVENTS[type],
        changedTouches: touches,
        allTouches: touches,
      });
      now.mockRestore();
    }
  });
}

test('a finger opens a drawing’s menu, reorders drawings and retimes a selection', async () => {
  await openNewShot(server);
  const layout = { x: 0, y: 0, width: 750, height: 124 };
  fireEvent(screen.getByTestId('timeline-surface'), 'layout', { nativeEvent: { layout } });
  await press('Add drawing');
  await press('Add drawing');

  await touch(['down', 1, 0], ['up', 1, 600]);
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Key' }));
  await touch(['down', 1, 1_000], ['move', 7, 1_600], ['up', 7, 1_700]);
  await waitFor(() =>
    expect(blocks()).toEqual(['Drawing 1, hold 2', 'Drawing 2, hold 2', 'Drawing 3, hold 2, key']),
  );

  await press('Timeline options');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Select drawings' }));
  await touch(['down', 1, 2_000], ['up', 1, 2_050]);
  await press('On threes');
  await waitFor(() =>
    expect(blocks()).toEqual(['Drawing 1, hold 3', 'Drawing 2, hold 2', 'Drawing 3, hold 3, key']),
  );
});

test('check 7: holds of 12 and 24 make 36 frames, and frame 30 reads 1s', async () => {
  await openNewShot(server);
  const layout = { x: 0, y: 0, width: 1100, height: 124 };
  fireEvent(screen.getByTestId('timeline-surface'), 'layout', { nativeEvent: { layout } });
  async function setHold(frame: number, hold: string, timeMs: number) {
    await touch(['down', frame, timeMs], ['up', frame, timeMs + 600]);
    fireEvent.press(await screen.findByRole('menuitem', { name: 'Set hold' }));
    await fill('Frames', hold, { submit: true });
  }
  await setHold(1, '12', 0);
  await press('Add drawing');
  await screen.findByLabelText('Drawing 2, hold 12');
  await setHold(14, '24', 1_000);
  await screen.findByText('of 36 frames');
  await touch(['down', 30, 2_000], ['up', 30, 2_050]);
  expect(await screen.findByText('frame 30 · 1s')).toBeOnTheScreen();
});
