import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press } from '../../support/studio';

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const PAPER = [255, 255, 255, 255];
const INK = [30, 27, 32, 255];

const stepFlip = (actionName: string) =>
  fireEvent(screen.getByRole('slider', { name: 'Flip' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('a person sees the last drawing as a skin, flips to it, and shifts it', async () => {
  await openNewShot(server);
  await pointerDriver().penStroke([at(100, 100), at(500, 100)]);
  await press('Add drawing');
  await press('Onion skin settings');
  await press('More before');
  await press('Colour, 1 before');
  await press('Blue', 'radio');
  await waitFor(() => {
    const [red = 0, , blue = 0] = shownColor(300, 100);
    expect(blue - red).toBeGreaterThan(60);
  });
  const tint = shownColor(300, 100);

  stepFlip('decrement');
  await waitFor(() => expect(shownColor(300, 100)).toEqual(INK));
  stepFlip('increment');
  await waitFor(() => expect(shownColor(300, 100)).toEqual(tint));

  await press('Shift and trace');
  await pointerDriver().penStroke([at(700, 400), at(700, 600)]);
  await press('Trace');
  await waitFor(() => expect([shownColor(300, 100), shownColor(300, 300)]).toEqual([PAPER, tint]));
  await screen.findByRole('button', { name: 'Saved' });
});
