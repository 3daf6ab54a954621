import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { NO_PICTURE, pictureOf, type MemberFilm, type Shot, type ShotSnapshot } from '@pegbar/model';
import { createServerApi } from '@pegbar/sync';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pointerDriver } from '@/platform/pointer/testing/pointer-driver';
import { at, openNewShot, showEditor, shownColor } from '../../support/editor';
import { startServer, type ServerProcess } from '../../support/server';
import { addShot, createFilm, launchApp, press, relaunchApp, signIn } from '../../support/studio';

const INK = [30, 27, 32, 255];

let server: ServerProcess;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

const scriptOf = async (email: string) =>
  createServerApi({ address: server.url, token: await server.token(email), fetch });

test('a kept film opens after a relaunch with the server stopped, though its shot was never opened', async () => {
  launchApp();
  await signIn(server, 'ada@example.com');
  await createFilm('Pilot');
  await addShot('Ball');
  await press('Back');
  await press('Menu for Pilot');
  await press('Keep on this device', 'menuitem');
  await screen.findByText('Kept');
  await act(() => server.stop());

  relaunchApp();
  await screen.findByHintText(/^Kept, 1 shot, Admin/);
  await press('Pilot');
  await press('Ball');
  await showEditor();
  await waitFor(() => expect(shownColor(300, 100)).toEqual([255, 255, 255, 255]));
});

test('work that is locked out waits behind the cloud, and its conflict is settled once the shot is free', async () => {
  await openNewShot(server);
  await pointerDriver().penStroke([at(100, 100), at(500, 100)]);
  await waitFor(() => expect(shownColor(300, 100)).toEqual(INK));
  await screen.findByRole('button', { name: 'Saved' });
  await act(() => server.stop());
  await pointerDriver().penStroke([at(100, 200), at(500, 200)]);
  await press('Save failed');
  await screen.findByText(/^Reload discards 1 change/);

  // The open dialog holds the stroke back, while Mary takes the shot and clears its layer.
  await act(() => server.start());
  const [ada, mary] = [await scriptOf('ada@example.com'), await scriptOf('mary@example.com')];
  const [film] = await ada.json<MemberFilm[]>('GET', '/films');
  const [shot] = await ada.json<Shot[]>('GET', `/films/${film.id}/shots`);
  const invitation = { filmId: film.id, email: 'mary@example.com', role: 'admin' };
  const { id } = await ada.json<{ id: string }>('POST', '/invitations', invitation);
  await mary.json('POST', `/invitations/${id}/accept`);
  const path = `/shots/${shot.id}`;
  await mary.json('POST', `${path}/lock`, { takeOver: true });
  const drawing = (await mary.json<ShotSnapshot>('GET', `${path}/content`)).sequences[0].drawings[0];
  const layer = drawing.layers[0];
  const clear = { drawingId: drawing.id, layerId: layer.id, saw: pictureOf(layer), picture: NO_PICTURE };
  await mary.json('POST', `${path}/ops`, { ops: [{ type: 'setBitmap', ...clear }] });

  await press('Try now');
  await screen.findByText('Mary is editing.');
  expect(screen.queryByRole('button', { name: 'Add drawing' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await press('Ask to edit');
  await screen.findByText('Waiting for Mary to answer.');
  await mary.json('POST', `${path}/lock/answer`, { handOver: true });
  await screen.findByRole('button', { name: 'Saved' });
  await press('Keep mine');
  await waitFor(() => expect([shownColor(300, 100), shownColor(300, 200)]).toEqual([INK, INK]));
  expect(screen.queryByRole('button', { name: 'Keep mine' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Add drawing' })).toBeEnabled();
  await screen.findByRole('button', { name: 'Saved' });
});
