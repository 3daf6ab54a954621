import { createCanvas } from '@napi-rs/canvas';
import { formatBitmapKey, type Note, type Shot, type ShotSnapshot } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import type { Page } from '@playwright/test';
import { apiOf } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { screenColor } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

const [RED, GREEN, BLUE] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
];

/** Fills a shot's one drawing with a colour, and holds it for a second. */
async function fill(api: ServerApi, { id, filmId, width, height }: Shot, color: number[]): Promise<void> {
  const { shot, sequences } = await api.json<ShotSnapshot>('GET', `/shots/${id}/content`);
  const drawing = sequences[0]!.drawings[0]!;
  const layerId = drawing.layers[0]!.id;
  const bitmapKey = formatBitmapKey({ filmId, layerId, revision: shot.revision + 1 });
  const canvas = createCanvas(width, height);
  Object.assign(canvas.getContext('2d'), { fillStyle: `rgb(${color.join()})` }).fillRect(0, 0, width, height);
  await api.uploadPng(bitmapKey, await canvas.encode('png'));
  await api.json('PATCH', `/layers/${layerId}`, { bitmapKey });
  await api.json('PATCH', `/drawings/${drawing.id}`, { holdFrames: 24 });
}

/** `down` is a share of the height of the topmost player. A JPEG is off by a step or two. */
async function expectPicture(page: Page, color: number[], down = 0.5): Promise<void> {
  const { x, y, width, height } = (await page.getByTestId('player picture').last().boundingBox())!;
  await expect
    .poll(() => screenColor(page, { x: x + width / 2, y: y + height * down }))
    .toEqual(color.map((value) => expect.closeTo(value, -1)));
}

test.use({ viewport: { width: 390, height: 844 } });

test('on a phone, the film plays, follows a change, compares versions and opens in the editor', async ({
  page,
  server,
  fingers,
}) => {
  const api = await apiOf(server, 'ada@example.com');
  const film = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  const addShot = (name: string) => api.json<Shot>('POST', `/films/${film.id}/shots`, { name });
  const [dawn, nest] = [await addShot('Dawn'), await addShot('Nest')];
  await fill(api, dawn, RED);
  await fill(api, nest, BLUE);
  await api.json('POST', `/shots/${dawn.id}/versions`, { name: 'Rough' });
  const note = await api.json<Note>('POST', `/shots/${dawn.id}/notes`, {
    frame: 9,
    text: 'Hold this longer.',
  });
  await signIn(page, server, 'ada@example.com', `${server.url}/film/${film.id}`);

  const playhead = page.getByRole('slider', { name: 'Film', exact: true });
  await button(page, 'Play film').click();
  // It says Pause until the film has ended.
  await expect(button(page, 'Play')).toBeVisible();
  await expectPicture(page, BLUE);
  await page.keyboard.press('Home');
  await expectPicture(page, RED);
  await fill(api, dawn, GREEN);
  await expectPicture(page, GREEN);

  const mark = (await page.getByRole('img', { name: 'Note on frame 9 of Dawn' }).boundingBox())!;
  await fingers.tap(1, { x: mark.x, y: mark.y + mark.height / 2 });
  await expect(playhead).toHaveAttribute('aria-valuenow', '9');
  await expect(page.getByText('Hold this longer.')).toBeVisible();
  await api.json('POST', `/notes/${note.id}/replies`, { text: 'Or cut it.' });
  await expect(page.getByText('Ada: Or cut it.')).toBeVisible();

  await button(page, 'Compare versions').click();
  await expect(button(page, 'Before: Rough')).toBeVisible();
  await expectPicture(page, RED, 0.4);
  await expectPicture(page, GREEN, 0.6);
  await button(page, 'Close').click();

  await button(page, 'Open in the editor').click();
  await expect(page.locator('[data-frame="9"]:visible')).toHaveCount(1);
  expect(await api.json('GET', `/shots/${dawn.id}/lock`)).toBeNull();
  await button(page, 'Back').click();
  await expect(playhead).toHaveAttribute('aria-valuenow', '9');
  await expectPicture(page, GREEN);
});
