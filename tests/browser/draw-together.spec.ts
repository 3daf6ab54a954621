import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addArtists, apiOf } from './support/api.ts';
import { expect, test, type Device } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const RED = [242, 80, 75];
/** Between the notices and the buttons that float over the top and the foot of the paper, in the shot's pixels. */
const COMPARED = { left: 0, top: 240, width: 1280, height: 400 };
/** The screen and the server scale a picture in different ways, so both are compared as coarse tiles. */
const TILES = { width: 64, height: 20, fit: 'fill' } as const;

test.use({ viewport: { width: 900, height: 700 } });

async function tilesOf(png: Uint8Array): Promise<Buffer> {
  const whole = await sharp(png).resize(1280, 720, { fit: 'fill' }).removeAlpha().toBuffer();
  return sharp(whole).extract(COMPARED).resize(TILES).raw().toBuffer();
}

const block = (page: Page, number: number) => page.getByRole('button', { name: `Drawing ${number}, hold` });

function artistAt(device: Device, canvas: ShotCanvas) {
  const across = (x: number, y: number) => line(canvas.at(x, y), canvas.at(x + 200, y), 4);
  return { ...device, canvas, stroke: (x: number, y: number) => device.pen.stroke(across(x, y)) };
}

test('keys, in-betweens and colour are drawn at once, and all three and the server end with one picture', async ({
  device,
  server,
  openDevice,
}) => {
  const keys = artistAt(device, await openNewShot(device.page, server, 'keys@example.com'));
  const url = keys.page.url();
  await addArtists(server, url, 'keys@example.com', 'tween@example.com', 'colour@example.com');
  await button(keys.page, 'More').click();
  await keys.page.getByRole('menuitem', { name: 'Draw together' }).click();
  const [tween, colour] = await Promise.all(
    ['tween', 'colour'].map(async (name) => {
      const other = await openDevice({ viewport: keys.page.viewportSize() });
      await signIn(other.page, server, `${name}@example.com`, url);
      return artistAt(other, await ShotCanvas.on(other.page));
    }),
  );
  const all = [keys, tween, colour];

  await test.step("the colourist finds the key animator's layer taken, and takes the layer that is offered", async () => {
    await keys.pen.down(keys.canvas.at(200, 300));
    await keys.pen.move(keys.canvas.at(400, 300));
    await expect(colour.page.getByText('Keys is painting on “Layer 1”.')).toBeVisible();
    await button(colour.page, 'New layer above').click();
    await keys.pen.up();
    await button(colour.page, 'Colour').click();
    await enter(colour.page, 'Hex', '#F2504B');
    await button(colour.page, 'Colour').click();
  });

  await test.step('all three draw at once', async () => {
    await button(keys.page, 'Add drawing').click();
    await expect(block(tween.page, 2)).toBeVisible();
    await button(tween.page, 'Add drawing').click();
    await expect(block(keys.page, 3)).toBeVisible();
    await Promise.all([keys.stroke(800, 300), tween.stroke(500, 300), colour.stroke(200, 400)]);
    await Promise.all([keys.stroke(800, 600), tween.stroke(500, 400), colour.stroke(200, 500)]);
    // The Undo button would take a press this soon after the pen for a palm.
    await keys.page.keyboard.press('ControlOrMeta+z');
  });

  await test.step('one drops offline while another retimes', async () => {
    await tween.page.context().setOffline(true);
    await tween.stroke(500, 500);
    await expect(button(tween.page, 'Save failed')).toBeVisible();
    const { x, y, width } = (await block(colour.page, 1).boundingBox())!;
    await colour.pen.stroke(line({ x: x + width, y: y + 20 }, { x: x + 1.5 * width, y: y + 20 }));
    await expect(keys.page.getByText('frame 6 · 0s')).toBeVisible();
    await tween.page.context().setOffline(false);
    await expect(tween.page.getByText('frame 4 · 0s')).toBeVisible();
  });

  for (const { page } of all) await expectSaved(page);
  const api = await apiOf(server, 'keys@example.com');
  const shot = await api.json('GET', `/shots/${url.split('/').at(-1)}`);
  expect(shot.frameCount).toBe(7);
  const expected = {
    1: [
      [300, 300, INK],
      [300, 500, RED],
    ],
    4: [
      [600, 300, INK],
      [600, 500, INK],
    ],
    6: [
      [900, 300, INK],
      [900, 600, PAPER],
    ],
  };
  for (const { page } of all) await page.keyboard.press('Home');
  for (let frame = 1; frame <= shot.frameCount; frame++) {
    const served = await tilesOf(await api.download(`/shots/${shot.id}/frames/${frame}.png`));
    for (const [x, y, color] of expected[frame] ?? []) await keys.canvas.expectColor(x, y, color);
    await Promise.all(
      all.map(async ({ page, canvas }) => {
        await expect(page.getByText(`frame ${frame} · 0s`)).toBeVisible();
        const worstTile = async () =>
          Math.max(
            ...(await tilesOf(await canvas.picture())).map((value, at) => Math.abs(value - served[at])),
          );
        // A missing stroke is a difference of 50 or more.
        await expect.poll(worstTile, `frame ${frame}`).toBeLessThan(24);
        await page.keyboard.press('ArrowRight');
      }),
    );
  }
});
