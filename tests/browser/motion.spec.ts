import { openZip } from '@pegbar/formats/archive';
import {
  formatBitmapKey,
  newDrawing,
  newLayer,
  newSequence,
  repeatOf,
  type NewDrawing,
  type Op,
  type Shot,
  type ShotSnapshot,
} from '@pegbar/model';
import { largestDifference } from '@pegbar/render/testing';
import type { ServerApi } from '@pegbar/sync';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { apiOf } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { expectSaved, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter, signIn } from './support/studio.ts';

const EMAIL = 'artist@example.com';
const [WIDTH, HEIGHT, FRAMES] = [1280, 720, 25];
/** Above and below the fitted frame. */
const MARGINS = 48;
const [PAN, WALK] = [1000, 1700];
/** The sky's green. All that is drawn on it has none, so a row's lack of green measures what lies on that row. */
const GREEN = 230;
const ROWS = { post: 160, mouth: 280, body: 400, leg: 520 };
const MOUTHS = [0, 1, 0, 1, 1, 0];

/** A background three frames wide with a post, a walk of eight drawings on the spot, and two mouths that repeat. */
async function createShot(api: ServerApi): Promise<string> {
  const { id: filmId } = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  const { id } = await api.json<Shot>('POST', `/films/${filmId}/shots`, { name: '010' });
  async function block(background: string, x: number, y: number, width: number, height = 80) {
    const bitmapKey = formatBitmapKey({ filmId, layerId: randomUUID(), revision: 1 });
    await api.uploadPng(
      bitmapKey,
      await sharp({ create: { width, height, channels: 4, background } })
        .png()
        .toBuffer(),
    );
    return newLayer({ id: randomUUID(), name: 'Paint', bitmapKey, transform: [1, 0, 0, 1, x, y] });
  }
  const drawing = async (holdFrames: number, ...layers: ReturnType<typeof block>[]) =>
    newDrawing({ id: randomUUID(), holdFrames }, await Promise.all(layers));

  const back = await drawing(
    FRAMES,
    block('#c8e6ff', 0, 0, 3 * WIDTH, HEIGHT),
    block('#0000c8', 1130, 120, 40),
  );
  const steps = await Promise.all(
    Array.from({ length: 8 }, (_, i) =>
      drawing(1, block('#c80000', 160, 320, 80, 160), block('#640000', 120 + 20 * i, 480, 20)),
    ),
  );
  const shapes = await Promise.all(
    [20, 60].map((width) => drawing(2, block('#000000', 200 - width / 2, 240, width))),
  );
  const mouths: NewDrawing[] = [
    ...shapes,
    ...MOUTHS.slice(2).map((i) => repeatOf(shapes[i]!, { id: randomUUID(), holdFrames: 2 })),
  ];
  const sequences = [
    newSequence({ id: randomUUID(), name: 'Background' }, [back]),
    newSequence({ id: randomUUID(), name: 'Mouth', loop: true }, mouths),
    newSequence({ id: randomUUID(), name: 'Walk', loop: true }, steps),
  ];
  const [blank] = (await api.json<ShotSnapshot>('GET', `/shots/${id}/content`)).sequences;
  const ops: Op[] = [
    { type: 'deleteSequence', sequenceId: blank!.id, saw: {} },
    ...sequences.map((sequence, i): Op => ({
      type: 'addSequence',
      place: { after: sequences[i - 1]?.id ?? null },
      sequence,
    })),
  ];
  await api.json('POST', `/shots/${id}/ops`, { ops });
  return id;
}

/** The middle of what lies on a row of a frame, and its width times its opacity. */
async function measure(png: Buffer, row: number) {
  const { data, info } = await sharp(png).extractChannel('green').raw().toBuffer({ resolveWithObject: true });
  let [ink, moment] = [0, 0];
  for (let x = 0; x < info.width; x++) {
    const lack = GREEN - data[row * info.width + x]!;
    if (lack > 2) [ink, moment] = [ink + lack, moment + lack * (x + 0.5)];
  }
  return { middle: moment / ink, ink: ink / GREEN };
}

/** Worked out from the easing formulas alone. */
function expectedAt(frame: number) {
  const t = (frame - 1) / (FRAMES - 1);
  const eased = 3 * t ** 2 - 2 * t ** 3;
  const [walked, opacity] = [WALK * eased - PAN * t, 1 - eased];
  const mouthWidth = MOUTHS[((frame - 1) >> 1) % MOUTHS.length] ? 60 : 20;
  return {
    post: { middle: 1150 - PAN * t, width: 40, opacity: 1 },
    mouth: { middle: 200 + walked, width: mouthWidth, opacity },
    body: { middle: 200 + walked, width: 80, opacity },
    leg: { middle: 130 + 20 * ((frame - 1) % 8) + walked, width: 20, opacity },
  };
}

async function misfitsIn(png: Buffer, frame: number): Promise<string[]> {
  const misfits = [];
  for (const [name, { middle, width, opacity }] of Object.entries(expectedAt(frame))) {
    const seen = await measure(png, ROWS[name as keyof typeof ROWS]);
    // What has nearly faded is too faint to be placed to a fraction of a pixel.
    const isPlaced = opacity < 0.2 || Math.abs(seen.middle - middle) <= 0.1;
    if (!isPlaced || Math.abs(seen.ink - width * opacity) > 1) {
      misfits.push(
        `frame ${frame}: the ${name} is ${JSON.stringify(seen)}, not at ${middle} with ${width * opacity}`,
      );
    }
  }
  return misfits;
}

test('a looped walk with linked mouths crosses a panning background and fades out, in the editor and its export', async ({
  page,
  server,
}) => {
  const api = await apiOf(server, EMAIL);
  const shotId = await createShot(api);
  await signIn(page, server, EMAIL, `${server.url}/shot/${shotId}`);
  const shows = (frame: number) => page.locator(`[data-frame="${frame}"]`).waitFor({ state: 'attached' });
  const choose = (name: string) => page.getByRole('menuitem', { name, exact: true }).click();
  const keyOf = (track: string, name: string) =>
    page.getByRole('group', { name: `Keys of ${track}` }).getByRole('button', { name });
  await shows(1);
  await page.keyboard.press('End');
  await button(page, 'Animate').click();
  await expect(button(page, 'Keys of Camera')).toBeVisible();
  await shows(FRAMES);

  const area = (await page.getByRole('img', { name: 'Canvas' }).boundingBox())!;
  await page.mouse.move(area.x + 0.55 * area.width, area.y + 0.85 * area.height);
  await page.mouse.down();
  await page.mouse.move(area.x + 0.7 * area.width, area.y + 0.85 * area.height, { steps: 3 });
  await page.mouse.up();
  await expect(keyOf('Walk', 'Key at frame 25, Linear')).toBeVisible();
  await button(page, 'Key settings').click();
  await expect(page.getByRole('textbox', { name: 'X', exact: true })).toHaveValue(/^[1-9]\d\d$/);
  await enter(page, 'X', String(WALK));
  await page.getByRole('slider', { name: 'Opacity' }).press('Home');
  await button(page, 'Animate camera').click();
  await enter(page, 'X', String(PAN));
  await button(page, 'Close').click();

  await keyOf('Walk', 'Key at frame 1, Linear').click({ button: 'right' });
  await choose('Eased');
  await button(page, 'Keys of Walk').click({ button: 'right' });
  await choose('Copy all keys');
  await button(page, 'Mouth').click();
  await button(page, 'Keys of Mouth').click({ button: 'right' });
  await choose('Paste keys');
  await expect(keyOf('Mouth', 'Key at frame 1, Eased')).toBeVisible();
  await button(page, 'Brush').click();

  await button(page, 'More').click();
  await choose('Export…');
  await button(page, 'PNGs').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  const zip = await openZip(await (await downloading).path());
  const exported: Buffer[] = [];
  for (const path of zip.paths.toSorted()) exported.push(await zip.read(path, 2 ** 24));
  await button(page, 'Dismiss').click();
  await expectSaved(page);
  expect(exported).toHaveLength(FRAMES);
  expect((await Promise.all(exported.map((png, i) => misfitsIn(png, i + 1)))).flat()).toEqual([]);

  // In a window that shows the frame at its own size, the two can be compared pixel by pixel.
  const { height } = (await page.getByRole('img', { name: 'Canvas' }).boundingBox())!;
  await page.setViewportSize({
    width: 1500,
    height: page.viewportSize()!.height - height + HEIGHT + MARGINS,
  });
  await page.keyboard.press('Home');
  let canvas!: ShotCanvas;
  await expect.poll(async () => (canvas = await ShotCanvas.on(page)).paper.width).toBe(WIDTH);
  const rgbOf = (png: Buffer) => sharp(png).removeAlpha().raw().toBuffer();
  let frame = 1;
  // The software GPU filters in sixteenths of a pixel. At these frames, all lies on eighths.
  for (const next of [7, 13, 19]) {
    for (; frame < next; frame++) await page.keyboard.press('ArrowRight');
    await shows(frame);
    const inExport = await rgbOf(exported[frame - 1]!);
    await expect
      .poll(async () => largestDifference(await rgbOf(await canvas.picture()), inExport), `frame ${frame}`)
      .toBeLessThanOrEqual(3);
  }
});
