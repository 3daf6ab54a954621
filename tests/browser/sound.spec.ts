import { makeWav } from '@pegbar/server/testing';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, openNewShot } from './support/shot-canvas.ts';
import { listenTo } from './support/speakers.ts';
import { addShot, button, createFilm, enter, signIn } from './support/studio.ts';

const FRAME = 2_000;
const [HUM, CLICK] = [0.125, 0.75];
/** One second that is never silent, with a click of one sample at the start of frame 13. */
const CLICK_TRACK = makeWav({ seconds: 1, valueAt: (sample) => (sample === 12 * FRAME ? CLICK : HUM) });

const choose = (page: Page, name: string) => page.getByRole('menuitem', { name, exact: true }).click();
const clipOf = (page: Page) => page.getByRole('button', { name: /^click\.wav, frames/ });
const expectFrames = (page: Page, first: number, last: number) =>
  expect(clipOf(page)).toHaveAccessibleName(`click.wav, frames ${first} to ${last}`);

async function importSound(
  page: Page,
  item = 'Import sound',
  name = 'click.wav',
  buffer: Buffer = CLICK_TRACK,
) {
  await button(page, 'Timeline options').click();
  const chooser = page.waitForEvent('filechooser');
  await choose(page, item);
  await (await chooser).setFiles({ name, mimeType: 'audio/wav', buffer });
}

test.describe('with the output recorded', () => {
  test.use({ bypassCSP: true });

  test('a loop plays without a gap, in step with the picture, and a step plays its frame', async ({
    page,
    server,
  }) => {
    const speakers = await listenTo(page);
    await openNewShot(page, server);
    await importSound(page);
    await expect(page.getByTestId('Waveform of click.wav')).toBeVisible();
    await page.keyboard.press('ArrowRight');
    await expect.poll(async () => (await speakers.read()).isReady).toBe(true);
    const values = async () => (await speakers.read()).changes.map(([, value]) => value);
    for (let frame = 3; frame <= 12; frame++) await page.keyboard.press('ArrowRight');
    // The grain of frame 12 has just begun to fade when the click comes.
    await expect.poll(async () => Math.max(...(await values()))).toBeGreaterThan(0.99 * CLICK);
    await expect.poll(async () => (await values()).at(-1)).toBe(0);

    await speakers.clear();
    await button(page, 'click.wav').click();
    await choose(page, 'Loop this sound');
    const LOOPS = 3;
    await expect.poll(async () => (await values()).length, { timeout: 90_000 }).toBeGreaterThan(2 * LOOPS);
    const { changes, showings } = await speakers.read();

    // It starts on frame 12, and after that only the clicks break the hum: each a loop after the last, to the sample.
    const start = changes[0]![0];
    const clicks = Array.from({ length: LOOPS }, (_, i) => FRAME + i * 24 * FRAME);
    expect(changes.slice(0, 1 + 2 * LOOPS).map(([sample, value]) => [sample - start, value])).toEqual([
      [0, HUM],
      ...clicks.flatMap((at) => [
        [at, CLICK],
        [at + 1, HUM],
      ]),
    ]);
    const heardAt = (sample: number) => Math.floor((sample - start) / FRAME);
    const outOfStep = showings.filter(({ frame, fromSample, toSample }) => {
      const earliest = heardAt(fromSample - FRAME);
      return (((frame - 12 - earliest) % 24) + 24) % 24 > heardAt(toSample + FRAME) - earliest;
    });
    expect(showings.length).toBeGreaterThan(LOOPS);
    expect(outOfStep).toEqual([]);
  });
});

test('a clip is moved by mouse and finger, trimmed by pen and finger, levelled and muted, and kept', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  await openNewShot(page, server);
  await importSound(page, 'Import sound', 'notes.wav', Buffer.from('Dear diary'));
  await expect(page.getByText('“notes.wav” was not imported. That file is not a sound')).toBeVisible();
  await importSound(page);
  await expectFrames(page, 1, 24);
  const box = (await clipOf(page).boundingBox())!;
  /** The left edge of a frame. */
  const at = (frame: number) => ({ x: box.x + ((frame - 1) * box.width) / 24, y: box.y + box.height / 2 });

  await page.mouse.move(at(10).x, at(10).y);
  await page.mouse.down();
  await page.mouse.move(at(16).x, at(16).y, { steps: 4 });
  await page.mouse.up();
  await expectFrames(page, 7, 30);
  await pen.stroke(line(at(7), at(10), 4));
  await expectFrames(page, 10, 30);
  await fingers.stroke(line(at(31), at(27), 4));
  await expectFrames(page, 10, 26);
  await fingers.down([at(18)]);
  await fingers.move([at(18.1)], 600);
  for (const point of line(at(18), at(14), 4)) await fingers.move([point]);
  await fingers.up();
  await expectFrames(page, 6, 22);
  await button(page, 'Undo').click();
  await expectFrames(page, 10, 26);

  await page.mouse.click(at(24.5).x, at(24.5).y);
  await expect(page.getByText('frame 24 · 1s')).toBeVisible();
  const { x } = (await clipOf(page).boundingBox())!;
  await fingers.stroke(line(at(20), at(14), 4));
  await expect.poll(async () => (await clipOf(page).boundingBox())!.x).toBeLessThan(x - 40);
  await expectFrames(page, 10, 26);

  await clipOf(page).click({ button: 'right' });
  await choose(page, 'Level…');
  await page.getByRole('slider', { name: 'Level' }).press('End');
  await page.keyboard.press('Escape');
  await button(page, 'Mute click.wav').click();
  await expectSaved(page);
  await page.reload();
  await expectFrames(page, 10, 26);
  await expect(button(page, 'Unmute click.wav')).toBeVisible();
  await button(page, 'click.wav').click();
  await choose(page, 'Level…');
  await expect(page.getByRole('slider', { name: 'Level' })).toHaveAttribute('aria-valuenow', '200');
});

test('on a plain-HTTP page, an admin sets, slips, lines up, plays and removes the soundtrack', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    globalThis.AudioContext = class extends AudioContext {
      constructor(options?: AudioContextOptions) {
        super(options);
        Object.assign(globalThis, { audioContext: this });
      }
    };
  });
  await signIn(page, server, 'ada@example.com', `http://studio.test:${server.port}/`);
  await createFilm(page, 'Pilot');
  await addShot(page, 'First');
  await addShot(page, 'Second');
  await button(page, 'Second').click();
  await importSound(page, 'Set film soundtrack');
  await expectFrames(page, 1, 22);

  await button(page, 'click.wav').click();
  await choose(page, 'Start from frame…');
  await enter(page, 'Frame of the soundtrack', '11');
  await expectFrames(page, 1, 14);
  await button(page, 'Line up with the film').click();
  await expectFrames(page, 1, 22);
  await button(page, 'Play forward').click();
  await expect.poll(() => page.evaluate<number>('audioContext.currentTime')).toBeGreaterThan(0.2);

  await button(page, 'click.wav').click();
  await choose(page, 'Remove soundtrack…');
  await button(page, 'Remove').click();
  await expect(clipOf(page)).toBeHidden();
});

test('on a phone that lies on its side, the wheel reaches a long sound, and selecting leaves room for the canvas', async ({
  page,
  server,
}) => {
  await openNewShot(page, server);
  await importSound(page, 'Import sound', 'click.wav', makeWav({ seconds: 3, valueAt: () => HUM }));
  await expectFrames(page, 1, 72);
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'click.wav').hover();
  await page.mouse.move(500, 370);
  await page.mouse.wheel(5_000, 0);
  const clipEnd = async () => clipOf(page).evaluate((clip) => clip.getBoundingClientRect().right);
  await expect.poll(clipEnd).toBeLessThan(500);

  await page.keyboard.press('ControlOrMeta+a');
  await button(page, 'Edit all').tap();
  await expect(button(page, 'Replace a colour')).toBeInViewport();
  expect((await page.getByTestId('stage').boundingBox())!.height).toBeGreaterThan(150);
});
