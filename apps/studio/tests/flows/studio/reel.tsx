import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { addShot, createFilm, launchApp, press, signIn } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('the film plays to its end, and steps back across a cut', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await addShot('Dawn');
  await addShot('Nest');
  await press('Play film');
  const layout = { x: 0, y: 0, width: 1280, height: 720 };
  fireEvent(await screen.findByTestId('player picture'), 'layout', { nativeEvent: { layout } });
  await screen.findByRole('button', { name: 'Play' });
  await screen.findByRole('heading', { name: 'Nest' });
  await waitFor(() => expect(shownColor(100, 100)).toEqual([255, 255, 255, 255]));

  await press('Previous shot');
  await press('Previous frame');
  await screen.findByRole('heading', { name: 'Dawn' });
  await screen.findByText('frame 2 · 0s');
  await press('Compare versions');
  await screen.findByText('No versions yet');
});
