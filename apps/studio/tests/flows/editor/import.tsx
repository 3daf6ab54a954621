import { afterEach, beforeEach, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openNewShot } from '../../support/editor';
import { deviceFiles, NativeFormData, NativeUpload } from '../../support/native-upload';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';
import { sheets } from '../../support/system-sheets';

const { XMLHttpRequest, FormData } = globalThis;
let server: ServerProcess;
beforeEach(async () => {
  Object.assign(globalThis, { XMLHttpRequest: NativeUpload, FormData: NativeFormData });
  server = await startServer();
});
afterEach(() => {
  Object.assign(globalThis, { XMLHttpRequest, FormData });
  return server.dispose();
});

function pickNext(name: string, text: string): void {
  deviceFiles.set('file:///cache/picked', text);
  sheets.pickDocument.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/picked', name, size: text.length }],
  });
}

test('a picked palette joins the film’s, and a broken one is refused by its name and line', async () => {
  await openNewShot(server);
  await press('Colour');
  pickNext('空.gpl', 'GIMP Palette\nblue');
  await press('Import to film palette');
  await screen.findByText(/^Line 2 of “空.gpl”/);
  await press('Close');

  pickNext('空.gpl', 'GIMP Palette\n58 123 213 Noon');
  await press('Import to film palette');
  await screen.findByText('Noon');
});
