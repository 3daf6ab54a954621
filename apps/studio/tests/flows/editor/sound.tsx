import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { makeWav } from '../../../../server/src/testing/sound-files';
import { openNewShot } from '../../support/editor';
import { played } from '../../support/native-audio';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';
import { sheets } from '../../support/system-sheets';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('a sound that is picked gets a row, and plays through the native output in blocks that meet', async () => {
  const file = new File(Paths.cache, 'picked');
  file.create();
  file.write(
    new Uint8Array(makeWav({ seconds: 1, channels: 2, valueAt: (_, channel) => 0.25 + channel / 4 })),
  );
  sheets.pickDocument.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'voice.wav' }] });
  await openNewShot(server);
  await press('Timeline options');
  await press('Import sound', 'menuitem');
  await screen.findByRole('button', { name: 'voice.wav, frames 1 to 24' });

  await press('Play forward');
  await waitFor(() => expect(played.at(-1)?.channels.map((samples) => samples[0])).toEqual([0.25, 0.5]));
  const [first, second] = played.map(({ atSeconds }) => Math.floor(atSeconds * 48_000));
  expect(second - first).toBe(played[0].channels[0].length);

  await press('Mute voice.wav');
  await waitFor(() => expect(played.at(-1)?.channels[0]?.[0]).toBe(0));
  await screen.findByRole('button', { name: 'Saved' });
});
