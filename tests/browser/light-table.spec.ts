import { formatBitmapKey, type Shot } from '@pegbar/model';
import { drawToImage, type Rect } from '@pegbar/render';
import { graphics, pixelAt } from '@pegbar/render/testing';
import { createServerApi } from '@pegbar/sync';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import type { ServerProcess } from './support/server-process.ts';
import { expectSaved, INK, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button, signIn } from './support/studio.ts';

const EMAIL = 'artist@example.com';
const BLACK = [0, 0, 0];
/** Drawing n is an upright black bar around this x, from y = 200 to 400. */
const xOf = (n: number) => 100 * n;

/** An opaque white bottom sequence, and above it drawings on ones. It opens at drawing `at`. */
async function openBars(page: Page, server: ServerProcess, count: number, at: number) {
  const api = createServerApi({ address: server.url, token: await server.token(EMAIL), fetch });
  const { id: filmId } = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  const { id } = await api.json<Shot>('POST', `/films/${filmId}/shots`, { name: '010' });

  async function drawingOf(rect: Rect, color: string, holdFrames: number) {
    const layerId = randomUUID();
    const bitmapKey = formatBitmapKey({ filmId, layerId, revision: 1 });
    const image = drawToImage(graphics, rect, (canvas) => canvas.clear(graphics.skia.Color(color)));
    await api.uploadPng(bitmapKey, await graphics.encodePng(image));
    image.dispose();
    const layer = { id: layerId, name: 'Line', bitmapKey, transform: [1, 0, 0, 1, rect.x, rect.y] };
    return { id: randomUUID(), holdFrames, layers: [layer] };
  }

  const { sequences } = await api.json<{ sequences: { id: string }[] }>('GET', `/shots/${id}/content`);
  const white = await drawingOf({ x: 0, y: 0, width: 1280, height: 720 }, '#ffffff', count);
  const bars = await Promise.all(
    Array.from({ length: count }, (_, i) =>
      drawingOf({ x: xOf(i + 1) - 15, y: 200, width: 30, height: 200 }, '#000000', 1),
    ),
  );
  const background = { id: randomUUID(), name: 'White', drawings: [white] };
  await api.json('POST', `/shots/${id}/ops`, {
    ops: [
      { type: 'addSequence', place: { after: null }, sequence: background },
      {
        type: 'addSequence',
        place: { after: background.id },
        sequence: { id: randomUUID(), name: 'Bars', drawings: bars },
      },
      { type: 'deleteSequence', sequenceId: sequences[0]!.id, saw: {} },
    ],
  });

  await signIn(page, server, EMAIL, `${server.url}/shot/${id}`);
  const canvas = await ShotCanvas.on(page);
  const stepTo = async (n: number) => {
    await canvas.expectColor(xOf(1), 300, BLACK);
    for (let i = 1; i < n; i++) await page.keyboard.press('.');
    await canvas.expectColor(xOf(n), 300, BLACK);
  };
  await stepTo(at);
  return { canvas, api, id, stepTo };
}

/** A colour at some opacity on white, to within the rounding of eight bits. */
async function expectTint(canvas: ShotCanvas, x: number, y: number, tint: number[], opacity: number) {
  const error = async () =>
    Math.max(
      ...(await canvas.color(x, y)).map((value, i) => Math.abs(value - (255 + (tint[i]! - 255) * opacity))),
    );
  await expect.poll(error, `the tint at ${x}, ${y}`).toBeLessThan(2.5);
}

const RED = [229, 56, 59];
const BLUE = [47, 125, 225];

test('check 8: before stays at 6, and six tinted drawings show above a white background and in no export', async ({
  page,
  server,
}) => {
  const { canvas, api, id, stepTo } = await openBars(page, server, 8, 8);
  await button(page, 'Onion skin settings').tap();
  for (let presses = 0; presses < 6; presses++)
    await button(page, 'More before').tap({ force: presses === 5 });
  await expect(page.getByRole('group', { name: 'Before' }).getByRole('status')).toHaveText('6');
  await expect(button(page, 'Onion skin')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Colour, 2 before').tap();
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await page.getByRole('slider', { name: 'Opacity, 2 before' }).press('End');
  await button(page, 'Close').tap();

  for (const [i, opacity] of [0.5, 1, 0.3, 0.24, 0.19, 0.15].entries())
    await expectTint(canvas, xOf(7 - i), 300, i === 1 ? BLUE : RED, opacity);
  await canvas.expectColor(xOf(1), 300, PAPER);
  await canvas.expectColor(xOf(8), 300, BLACK);

  await expect
    .poll(() => api.json('GET', `/shots/${id}/onion-settings`))
    .toMatchObject({
      before: 6,
      entries: expect.arrayContaining([{ offset: -2, opacity: 1, colorHex: '#2F7DE1' }]),
    });
  const frame = await graphics.decodeImage(await api.download(`/shots/${id}/frames/8.png`));
  const exported = [2, 3, 4, 5, 6, 7, 8].map((n) => pixelAt(frame, xOf(n), 300).slice(0, 3));
  frame.dispose();
  expect(exported).toEqual([PAPER, PAPER, PAPER, PAPER, PAPER, PAPER, BLACK]);

  await page.reload();
  await stepTo(3);
  await expectTint(canvas, xOf(1), 300, BLUE, 1);
  await button(page, 'Onion skin').tap();
  await canvas.expectColor(xOf(1), 300, PAPER);
});

test('a thumb and a key flip through the neighbours while the pen is in use, and the drawing springs back', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const { canvas } = await openBars(page, server, 4, 3);
  const strip = (await page.getByRole('slider', { name: 'Flip' }).boundingBox())!;
  const notch = (offset: number) => ({
    x: strip.x + strip.width / 2,
    y: strip.y + (strip.height * (offset + 3.5)) / 7,
  });

  await pen.down(canvas.at(600, 500));
  await fingers.down([notch(-1)]);
  await canvas.expectColor(xOf(2), 300, BLACK);
  await canvas.expectColor(xOf(3), 300, PAPER);
  for (const point of line(canvas.at(600, 500), canvas.at(800, 500))) await pen.move(point);
  await pen.up();
  await pen.move(canvas.at(820, 600));
  await fingers.move([notch(-2)]);
  await canvas.expectColor(xOf(1), 300, BLACK);
  await fingers.move([notch(3)]);
  await canvas.expectColor(xOf(4), 300, BLACK);
  await canvas.expectColor(700, 500, PAPER);
  await fingers.up();
  await canvas.expectColor(xOf(3), 300, BLACK);
  await canvas.expectColor(700, 500, INK);

  await page.keyboard.down('q');
  await canvas.expectColor(xOf(2), 300, BLACK);
  await page.keyboard.up('q');
  await canvas.expectColor(xOf(3), 300, BLACK);
  await button(page, 'Undo').click();
  await canvas.expectColor(700, 500, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('fingers shift and turn a skin, the pen traces it, and its drawing stays as it was', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const { canvas } = await openBars(page, server, 2, 2);
  await button(page, 'Onion skin').tap();
  await expectTint(canvas, xOf(1), 300, RED, 0.5);
  await button(page, 'Shift and trace').tap();
  await fingers.stroke(line(canvas.at(400, 500), canvas.at(940, 500)));
  await expectTint(canvas, 640, 300, RED, 0.5);
  await canvas.expectColor(xOf(1), 300, PAPER);

  const quarterTurn = (radius: number) =>
    Array.from({ length: 11 }, (_, i) =>
      canvas.at(640 + radius * Math.cos((i * Math.PI) / 20), 300 + radius * Math.sin((i * Math.PI) / 20)),
    );
  await fingers.drag([quarterTurn(150), quarterTurn(-150)]);
  await expectTint(canvas, 710, 300, RED, 0.5);
  await expect(button(page, 'Undo')).toBeDisabled();

  await button(page, 'Trace').tap();
  await canvas.expectColor(640, 230, PAPER);
  await pen.stroke(line(canvas.at(550, 300), canvas.at(620, 300)));
  await canvas.expectColor(580, 300, INK);
  await expectTint(canvas, 710, 300, RED, 0.5);
  await expectSaved(page);
  await page.keyboard.press(',');
  await canvas.expectColor(xOf(1), 300, BLACK);
  await page.keyboard.press('.');
  await button(page, 'Put skins back on the pegs').tap();
  await expectTint(canvas, xOf(1), 300, RED, 0.5);
  await canvas.expectColor(710, 300, PAPER);
});
