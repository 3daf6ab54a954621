import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.ts';
import { line, type Point } from './support/paths.ts';
import type { ServerProcess } from './support/server-process.ts';
import { expectSaved, INK, openNewShot, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter } from './support/studio.ts';

const FRAME_WIDTH = 21;
const HOLD_MS = 600;

const block = (page: Page, number: number) =>
  page.getByRole('button', { name: new RegExp(`^Drawing ${number},`) });
const item = (page: Page, name: string) => page.getByRole('menuitem', { name, exact: true });

async function middleOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectHolds(page: Page, holds: number[], sequence = 'Sequence 1'): Promise<void> {
  const blocks = page
    .getByRole('group', { name: sequence, exact: true })
    .getByRole('button', { name: /^Drawing/ });
  const shown = () =>
    blocks.evaluateAll((all) => all.map(({ ariaLabel }) => Number(/hold (\d+)/.exec(ariaLabel!)![1])));
  await expect.poll(shown).toEqual(holds);
}

/** Adds sequences of empty drawings below the open shot's own, and opens it again. */
async function addSequences(
  page: Page,
  server: ServerProcess,
  sequences: Record<string, number[]>,
): Promise<void> {
  const ops = Object.entries(sequences).map(([name, holds]) => ({
    type: 'addSequence',
    place: { after: null },
    sequence: {
      id: randomUUID(),
      name,
      drawings: holds.map((holdFrames) => ({ id: randomUUID(), holdFrames })),
    },
  }));
  const answer = await fetch(`${page.url().replace('/shot/', '/shots/')}/ops`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await server.token('artist@example.com')}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ ops }),
  });
  expect(answer.status).toBe(200);
  await page.reload();
}

test('fingers reorder drawings, change a hold, pinch to zoom and swipe to reset', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await fingers.stroke(line(canvas.at(200, 300), canvas.at(400, 300)));
  for (const hold of [3, 4]) {
    await button(page, 'Add drawing').tap();
    await expect(block(page, hold - 1)).toBeVisible();
    const { x, y, width } = (await block(page, hold - 1).boundingBox())!;
    await fingers.stroke(
      line({ x: x + width - 2, y: y + 24 }, { x: x + width - 2 + FRAME_WIDTH, y: y + 24 }),
    );
    await expect(button(page, `Drawing ${hold - 1}, hold ${hold}`)).toBeVisible();
  }

  const [first, last] = [await middleOf(block(page, 1)), await middleOf(block(page, 3))];
  await fingers.down([first]);
  await expect(item(page, 'Duplicate')).toBeVisible();
  await fingers.move([first], HOLD_MS);
  for (const point of line(first, { ...last, x: last.x + 30 })) await fingers.move([point]);
  await expect(page.getByTestId('drop-mark')).toBeVisible();
  await expect(page.getByRole('menu')).toBeHidden();
  await fingers.up();
  await expectHolds(page, [3, 4, 2]);

  await expectSaved(page);
  await page.reload();
  const reopened = await ShotCanvas.on(page);
  await expectHolds(page, [3, 4, 2]);
  await fingers.tap(1, await middleOf(block(page, 3)));
  await reopened.expectColor(300, 300, INK);

  const width = async () => (await block(page, 2).boundingBox())!.width;
  const { y } = first;
  await fingers.drag([line({ x: 210, y }, { x: 210, y }), line({ x: 310, y }, { x: 410, y })]);
  await expect.poll(width).toBe(8 * FRAME_WIDTH);
  await fingers.stroke(line({ x: 600, y }, { x: 600, y: y - 120 }));
  await expect.poll(width).toBe(4 * FRAME_WIDTH);
  await expectHolds(page, [3, 4, 2]);
});

test('a mouse and keys select, retime, copy between sequences, and set a range and a cut', async ({
  page,
  server,
}) => {
  await openNewShot(page, server);
  await addSequences(page, server, { Bird: [4, 5, 6, 7] });
  await button(page, 'Drawing 2, hold 5').click();
  await button(page, 'Drawing 4, hold 7').click({ modifiers: ['Shift'] });
  await button(page, 'Drawing 3, hold 6').click({ modifiers: ['ControlOrMeta'] });
  await expect(
    page.getByRole('toolbar', { name: 'Selected drawings' }).getByText('2 drawings'),
  ).toBeVisible();
  await button(page, 'Reverse').click();
  await expectHolds(page, [4, 7, 6, 5], 'Bird');
  await page.keyboard.press('ControlOrMeta+c');
  await button(page, 'On threes').click();
  await expectHolds(page, [4, 3, 6, 3], 'Bird');
  await button(page, 'Sequence 1').click();
  await page.keyboard.press('ControlOrMeta+v');
  await expectHolds(page, [2, 7, 5]);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('toolbar', { name: 'Selected drawings' })).toBeHidden();

  await button(page, 'Drawing 2, hold 7').click({ button: 'right' });
  await item(page, 'Key').click();
  await button(page, 'Insert in-between').click();
  await expectHolds(page, [2, 4, 3, 5]);
  await button(page, 'Previous key').click();
  await expect(button(page, 'Drawing 2, hold 4, key')).toHaveAttribute('aria-current', 'true');

  await button(page, 'Bird').click({ button: 'right' });
  await item(page, 'Rename').click();
  await enter(page, 'Name', 'Rough');
  const [from, to] = [await middleOf(button(page, 'Rough')), await middleOf(button(page, 'Sequence 1'))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y - 16, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => middleOf(button(page, 'Rough'))).toEqual(to);

  await page
    .getByRole('group', { name: 'Ruler' })
    .click({ button: 'right', position: { x: 11.5 * FRAME_WIDTH, y: 14 } });
  await item(page, 'Set cut length').click();
  await button(page, 'Set cut length').click();
  await expect(page.getByText('of 12 frames')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Cut after frame 12' })).toBeVisible();
  await button(page, 'Playback range').click();
  await expect(page.getByRole('img', { name: 'Playback range, frames 3 to 12' })).toBeVisible();

  await button(page, 'Timeline options').click();
  await item(page, 'Collapse timeline').click();
  await expect(button(page, 'Rough')).toBeHidden();
  const grip = (await page.getByTestId('timeline-grip').boundingBox())!;
  await page.mouse.move(grip.width / 2, grip.y + 3);
  await page.mouse.down();
  await page.mouse.move(grip.width / 2, grip.y - 190, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(async () => (await page.getByTestId('timeline-grip').boundingBox())!.y)
    .toBe(grip.y - 4 * 48);
});

test('of 10,000 drawings in 64 sequences, only those in sight are rendered, at any place and zoom', async ({
  page,
  server,
}) => {
  await openNewShot(page, server);
  const others = Array.from({ length: 62 }, (_, i) => [`Row ${i}`, Array(40).fill(1)] as const);
  await addSequences(page, server, { Long: Array(9_999 - 62 * 40).fill(240), ...Object.fromEntries(others) });
  const timeline = page.getByRole('region', { name: 'Timeline' });
  const elements = () => timeline.locator('*').count();
  await button(page, 'Long').click();
  expect(await elements()).toBeLessThan(1_500);

  // Its end lies 38 million pixels along, beyond the widest element that a browser lays out.
  await page.keyboard.press('End');
  await expect(page.getByText('frame 1804560 · 75190s')).toBeVisible();
  const last = (await block(page, 7_519).boundingBox())!;
  await page.mouse.click(last.x + last.width - 2.5 * FRAME_WIDTH, last.y + 24);
  await expect(page.getByText('frame 1804558 · 75189s')).toBeVisible();

  await page.keyboard.press('8');
  await expect(button(page, 'Drawing 1, hold 240')).toBeVisible();
  await expect(timeline.getByRole('button', { name: /, hold 1$/ })).toHaveCount(0);
  expect(await elements()).toBeLessThan(400);
  await page.mouse.wheel(0, 5_000);
  await expect(button(page, 'Row 61')).toBeVisible();
  await expect(button(page, 'Long')).toHaveCount(0);
});
