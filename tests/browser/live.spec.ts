import { expect, test } from './support/fixtures.ts';
import type { ServerProcess } from './support/server-process.ts';
import { expectSaved, INK, PAPER, screenColor, ShotCanvas } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

async function apiOf(server: ServerProcess, email: string) {
  const headers = {
    authorization: `Bearer ${await server.token(email)}`,
    'content-type': 'application/json',
  };
  return async (method: string, path: string, body: object = {}) =>
    (await fetch(server.url + path, { method, headers, body: JSON.stringify(body) })).json();
}

test("a film changes without a refresh, and a viewer has ink before the artist's pen lifts", async ({
  page,
  pen,
  server,
  openDevice,
}) => {
  const [ana, ben] = [await apiOf(server, 'ana@example.com'), await apiOf(server, 'ben@example.com')];
  await ana('PATCH', '/me', { displayName: 'Ana' });
  await ben('PATCH', '/me', { displayName: 'Ben' });
  const film = await ana('POST', '/films', { title: 'Pilot' });
  const invitation = await ana('POST', '/invitations', { filmId: film.id, email: 'ben@example.com' });
  await ben('POST', `/invitations/${invitation.id}/accept`);

  const { page: viewer } = await openDevice();
  await signIn(viewer, server, 'ben@example.com', `${server.url}/film/${film.id}`);
  await expect(viewer.getByText('No shots yet')).toBeVisible();
  const shot = await ana('POST', `/films/${film.id}/shots`, { name: '010' });
  await expect(button(viewer, '010')).toBeVisible();
  await ana('PATCH', `/shots/${shot.id}`, { name: 'Dawn' });
  await signIn(page, server, 'ana@example.com', `${server.url}/shot/${shot.id}`);
  const drawn = await ShotCanvas.on(page);
  await expect(button(viewer, 'Dawn')).toBeVisible();

  await button(viewer, 'Follow Ana').click();
  await expect(viewer.getByText('Following Ana')).toBeVisible();
  // The two windows are the same size, so the paper lies at the same place.
  const watchedColor = () => screenColor(viewer, drawn.at(300, 400));
  await expect(button(page, 'Follow Ben')).toBeVisible();
  await pen.down(drawn.at(200, 400));
  for (const x of [300, 400, 500, 600]) await pen.move(drawn.at(x, 400));
  await expect.poll(watchedColor).toEqual(INK);
  await expect(viewer.getByTestId('pen-names')).toHaveText('Ana');
  await pen.up();
  await expectSaved(page);
  await expect(viewer.getByTestId('pen-names')).toBeEmpty();
  await expect.poll(watchedColor).toEqual(INK);

  await button(page, 'Add drawing').click();
  await expect(button(viewer, 'Ana, on frame 3')).toBeVisible();
  await expect(viewer.getByText('frame 3 · 0s')).toBeVisible();
  await expect.poll(watchedColor).toEqual(PAPER);

  await button(viewer, 'Ana, on frame 3').click({ position: { x: 4, y: 22 } });
  await expect(viewer.getByText('Following Ana')).toBeHidden();
  await page.getByRole('switch', { name: 'Draw together' }).click();
  await expect(viewer.getByText('Drawing together')).toBeVisible();
});
