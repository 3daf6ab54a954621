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

test('check 8: before stays at 6, and six tinted drawings show', async () => {
  await openNewShot(server);
  const rows = [1, 2, 3, 4, 5, 6, 7].map((n) => 50 * n);
  for (const y of rows) {
    await pointerDriver().penStroke([at(100, y), at(140, y)]);
    await press('Add drawing');
  }
  await press('Onion skin settings');
  for (let presses = 0; presses < 6; presses++) await press('More before');
  expect(screen.getAllByRole('slider', { name: /^Opacity, \d before$/ })).toHaveLength(6);
  const isTinted = ([red = 0, , blue = 0]: number[]) => red - blue > 10;
  await waitFor(() =>
    expect(rows.map((y) => isTinted(shownColor(120, y)))).toEqual([false, ...Array(6).fill(true)]),
  );
  await screen.findByRole('button', { name: 'Saved' });
});
