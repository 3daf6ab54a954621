import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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

test('a person mixes a colour, keeps it, draws with it, and tunes and saves a brush', async () => {
  await openNewShot(server);
  await press('Colour');
  await fill('Hex', '3a7bd5', { submit: true });
  expect(slider('Green')).toHaveAccessibilityValue({ now: 123 });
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
});
