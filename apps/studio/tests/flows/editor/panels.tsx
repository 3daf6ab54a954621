import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { fill, press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const slider = (name: string) => screen.getByRole('slider', { name });

/** Drags from the middle of an upright slider, 200 points long, to `y`. */
async function dragSlider(name: string, y: number): Promise<void> {
  fireEvent(slider(name), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 44, height: 200 } } });
  let detector = slider(name);
  while (!detector.props.gesture) detector = detector.parent!;
  await act(async () => {
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, y: 100 },
      { state: State.ACTIVE, y: 100 },
      { state: State.ACTIVE, y },
      { state: State.END, y },
    ]);
  });
}

test('check 12: #3A7BD5 reads 58, 123, 213, and paints; check 5: a tuned brush stays within 1 to 1024', async () => {
  await openNewShot(server);
  await press('Colour');
  await fill('Hex', '#3A7BD5', { submit: true });
  expect(['Red', 'Green', 'Blue'].map((name) => slider(name).props['aria-valuenow'])).toEqual([58, 123, 213]);
  await press('Circle');
  await press('HSV', 'tab');
  expect(slider('Hue')).toHaveAccessibilityValue({ now: 215 });
  await press('Add to my palette');
  expect(await screen.findByRole('radio', { name: '#3A7BD5' })).toBeChecked();
  await pointerDriver().penStroke([at(100, 100), at(500, 100)]);
  await waitFor(() => expect(shownColor(300, 100)).toEqual([58, 123, 213, 255]));

  await press('Brush settings');
  await press('Marker', 'radio');
  expect(slider('Brush width')).toHaveAccessibilityValue({ now: 28 });
  await press('Tip', 'tab');
  await press('Rotation follows the stroke', 'switch');
  await press('Pen', 'tab');
  fireEvent(slider('Pressure curve'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByText('Firm')).toBeOnTheScreen();
  await press('Save brush');
  await fill('Name', 'Firm marker', { submit: true });
  expect(await screen.findByRole('radio', { name: 'Firm marker' })).toBeChecked();
  await screen.findByRole('button', { name: 'Saved' });

  await dragSlider('Brush width', -150);
  expect(slider('Brush width')).toHaveAccessibilityValue({ now: 1024 });
  await dragSlider('Brush width', 350);
  expect(slider('Brush width')).toHaveAccessibilityValue({ now: 1 });
});
