import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, showEditor, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { press, relaunchApp } from '../../support/studio';
import { joinAsTeammate } from '../../support/teammate';

const INK = [30, 27, 32, 255];
const PAPER = [255, 255, 255, 255];

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const expectShown = (x: number, y: number, color: number[]) =>
  waitFor(() => expect(shownColor(x, y)).toEqual(color));

/** A pixel of a frame as the server renders it. */
async function savedColor(frame: number, x: number, y: number): Promise<number[]> {
  const headers = { authorization: `Bearer ${await server.token('ada@example.com')}` };
  const get = (path: string) => fetch(server.url + path, { headers });
  const [film] = await (await get('/films')).json();
  const [shot] = await (await get(`/films/${film.id}/shots`)).json();
  const png = new Uint8Array(await (await get(`/shots/${shot.id}/frames/${frame}.png`)).arrayBuffer());
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png))!;
  return [...image.readPixels(x, y, { ...image.getImageInfo(), width: 1, height: 1 })!];
}

test('check 6: two fingers undo and three redo, and the server has what a pen and a finger drew', async () => {
  await openNewShot(server);
  const hands = pointerDriver();
  await hands.penStroke([at(100, 100), at(500, 100)]);
  await hands.penStroke([at(100, 200), at(500, 200)]);
  await expectShown(300, 200, INK);
  await hands.tap(2);
  await expectShown(300, 200, PAPER);
  await hands.tap(3);
  await expectShown(300, 200, INK);
  await hands.tap(2);
  await expectShown(300, 200, PAPER);

  await press('Add drawing');
  await screen.findByText('frame 3 · 0s');
  await hands.fingerStroke([at(100, 300), at(500, 300)]);
  await expectShown(300, 300, INK);
  await screen.findByRole('button', { name: 'Saved' });

  await act(async () => {
    expect([await savedColor(1, 300, 100), await savedColor(1, 300, 200)]).toEqual([INK, PAPER]);
    expect([await savedColor(3, 300, 300), await savedColor(3, 300, 100)]).toEqual([INK, PAPER]);
  });
});

test('check 9: a stroke drawn offline outlasts a relaunch and is saved; check 10: Reload discards one', async () => {
  await openNewShot(server);
  await act(() => server.stop());
  await pointerDriver().penStroke([at(100, 100), at(500, 100)]);
  await screen.findByRole('button', { name: 'Save failed' });

  relaunchApp();
  await screen.findByRole('button', { name: 'Pilot' });
  await press('Account');
  await press('Sign out', 'menuitem');
  await screen.findByText('Some work is not saved yet');
  await press('Cancel');
  await press('Pilot');
  await press('Ball');
  await showEditor();
  await expectShown(300, 100, INK);
  await act(() => server.start());
  await screen.findByRole('button', { name: 'Saved' });
  await act(async () => expect(await savedColor(1, 300, 100)).toEqual(INK));

  await act(() => server.stop());
  await pointerDriver().penStroke([at(100, 200), at(500, 200)]);
  await expectShown(300, 200, INK);
  await press('Save failed');
  await act(() => server.start());
  await press('Reload');
  await screen.findByRole('button', { name: 'Saved' });
  await expectShown(300, 200, PAPER);
  await expectShown(300, 100, INK);
  await act(async () => expect(await savedColor(1, 300, 200)).toEqual(PAPER));
});

test("a person follows a teammate from a shot's card, sees their wet ink, and draws beside them", async () => {
  await openNewShot(server);
  await press('Back');
  const mary = await joinAsTeammate(server, 'mary@example.com');
  mary.send({ type: 'presence', frame: 2 });
  await press('Follow Mary');
  await showEditor();
  await screen.findByText('Following Mary');
  await screen.findByText('frame 2 · 0s');

  await mary.openToTeam();
  await screen.findByText('Drawing together');
  mary.startStroke(100, 500, 100);
  await expectShown(200, 100, INK);
  await press('Edit');
  await screen.findByText('Mary is painting on “Layer 1”.');
  await press('New layer above');
  await pointerDriver().penStroke([at(100, 200), at(500, 200)]);
  await waitFor(async () => expect(await savedColor(1, 300, 200)).toEqual(INK));
  mary.leave();
  await expectShown(200, 100, PAPER);
});
