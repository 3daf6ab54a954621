import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';
import { sheets } from '../../support/system-sheets';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('a drawing is repeated from the picker, and a colour is taken from a model sheet', async () => {
  await openNewShot(server);
  const hands = pointerDriver();
  await hands.penStroke([at(100, 100), at(500, 100)]);
  await press('Add drawing');
  await waitFor(() => expect(shownColor(300, 100)).toEqual([255, 255, 255, 255]));
  await press('Timeline options');
  await press('Repeat drawing', 'menuitem');
  await press('Repeat A');
  await press('Previous frame');
  await waitFor(() => expect(shownColor(300, 100)).toEqual([30, 27, 32, 255]));

  const surface = Skia.Surface.Make(8, 8)!;
  surface.getCanvas().clear(Skia.Color('#3a7bd5'));
  const file = new File(Paths.cache, 'sheet.png');
  file.create();
  file.write(surface.makeImageSnapshot().encodeToBytes());
  surface.dispose();
  sheets.pickImage.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, fileName: 'Fox.png' }],
  });
  await press('More');
  await press('Model sheets', 'menuitem');
  await press('Add model sheets');
  await screen.findByRole('heading', { name: 'Fox' });
  const picture = screen.getByTestId('sheet-picture');
  fireEvent(picture, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 200, height: 200 } } });
  await waitFor(() => expect(screen.queryByLabelText('Loading the sheet…')).toBeNull());

  // The driver plays on the area that was mounted last.
  await press('Eyedropper');
  await hands.penStroke([[100, 100]]);
  await press('Close model sheets');
  await press('Colour');
  expect(await screen.findByDisplayValue('#3A7BD5')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Saved' });
});
