import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';
import { sheets } from '../../support/system-sheets';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

function blueSquareFile(): File {
  const surface = Skia.Surface.Make(8, 8)!;
  surface.getCanvas().clear(Skia.Color('#3a7bd5'));
  const file = new File(Paths.cache, 'picked.png');
  file.create();
  file.write(surface.makeImageSnapshot().encodeToBytes());
  surface.dispose();
  return file;
}

test('denied permission offers Settings, and a photo that is then chosen becomes a layer', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  sheets.pickImage
    .mockRejectedValueOnce(new Error('Missing photo library permission'))
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: blueSquareFile().uri, fileName: 'Sky.png' }] });
  await openNewShot(server);
  await press('Layers');

  await press('Import image');
  await screen.findByText('Pegbar is not allowed to see your photos. Allow it in Settings.');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await press('Import image');
  await screen.findByText('Sky');
  await waitFor(() => expect(shownColor(640, 360)).toEqual([58, 123, 213, 255]));
  expect(shownColor(270, 360)).toEqual([255, 255, 255, 255]);
  await screen.findByRole('button', { name: 'Saved' });
});
