import { newLayer, type Op, type ShotSnapshot } from '@pegbar/model';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.ts';
import { line, type Point } from './support/paths.ts';
import type { ServerProcess } from './support/server-process.ts';
import { expectSaved, INK, openNewShot, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { button, enter } from './support/studio.ts';

const check = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: `Select ${name}`, exact: true });
const item = (page: Page, name: string) => page.getByRole('menuitem', { name, exact: true });
const panel = (page: Page) => page.getByRole('dialog', { name: 'Layers' });

async function middleOf(control: Locator, { x = 0, y = 0 } = {}): Promise<Point> {
  const box = (await control.boundingBox())!;
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}

/** The rows in sight, top first, with a dash for each step of indent. */
function outline(page: Page): Promise<string[]> {
  return panel(page)
    .getByRole('checkbox')
    .evaluateAll((boxes) =>
      boxes.map((box) => {
        const depth = (parseFloat(getComputedStyle(box.parentElement!).paddingLeft) - 8) / 16;
        return '-'.repeat(depth) + box.ariaLabel!.replace('Select ', '');
      }),
    );
}
const expectOutline = (page: Page, rows: string[]) => expect.poll(() => outline(page)).toEqual(rows);

async function openPanel(page: Page, layersToAdd = 0): Promise<void> {
  await button(page, 'Layers').tap();
  for (let i = 0; i < layersToAdd; i++) await button(page, 'Add layer').tap();
}

test('layers are added, faded, clipped, masked and merged, with the panel open beside the pen', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await pen.stroke(line(canvas.at(100, 200), canvas.at(500, 200)));
  await openPanel(page, 1);
  await pen.stroke(line(canvas.at(300, 100), canvas.at(300, 400)));
  await canvas.expectColor(300, 350, INK);

  const thumb = await middleOf(page.getByRole('slider', { name: 'Layer opacity' }));
  await fingers.down([thumb]);
  for (const point of line(thumb, { ...thumb, x: thumb.x - 150 }, 3)) await fingers.move([point]);
  await canvas.expectColor(300, 350, PAPER);
  // After a rest: Chromium takes the tap that follows a fling as stopping it.
  await fingers.up(200);
  await expect(button(page, 'Layer 2')).toContainText('Normal · 0%');
  await button(page, 'Undo').tap();
  await canvas.expectColor(300, 350, INK);

  await button(page, 'Clip').tap();
  await canvas.expectColor(300, 350, PAPER);
  await expect(button(page, 'Layer 2')).toHaveAccessibleDescription('Normal · 100%, clipped');
  await button(page, 'Clip').tap();
  await button(page, 'Mask').tap();
  await canvas.expectColor(150, 200, PAPER);
  await canvas.expectColor(300, 200, INK);
  await button(page, 'Mask').tap();
  await button(page, 'Blend mode: Normal').tap();
  await item(page, 'Multiply').tap();
  await expect(button(page, 'Layer 2')).toContainText('Multiply · 100%');

  await button(page, 'Hide Layer 1').tap();
  await check(page, 'Layer 1').tap();
  await button(page, 'Merge').tap();
  await expect(page.getByText('“Layer 1” is hidden, so what it holds will be lost.')).toBeVisible();
  await button(page, 'Cancel').tap();
  await button(page, 'Show Layer 1').tap();
  await button(page, 'Merge').tap();
  await expectOutline(page, ['Layer 1']);

  await expectSaved(page);
  await page.reload();
  await canvas.expectColor(150, 200, INK);
  await canvas.expectColor(300, 350, INK);
});

test('a long press opens a row’s menu, and a finger or a pen then drags it into and out of a group', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  await openNewShot(page, server);
  await openPanel(page, 2);
  await button(page, 'Group').tap();
  await fingers.hold(1, await middleOf(button(page, 'Layer 1')));
  await item(page, 'Rename').tap();
  await enter(page, 'Name', 'Rough');
  await expectOutline(page, ['Group 1', '-Layer 3', 'Layer 2', 'Rough']);

  const [from, group] = [await middleOf(button(page, 'Rough')), await middleOf(button(page, 'Group 1'))];
  await fingers.down([from]);
  await fingers.move([from], 500);
  for (const point of line(from, group)) await fingers.move([point]);
  await expect(page.getByTestId('drop-line')).toBeVisible();
  await fingers.up();
  await expectOutline(page, ['Group 1', '-Rough', '-Layer 3', 'Layer 2']);

  // At the end of a group, sideways is out of it.
  const last = await middleOf(button(page, 'Layer 3'));
  await pen.down(last);
  await pen.move(last, 500);
  for (const point of line(last, { ...last, x: last.x - 30 })) await pen.move(point);
  await pen.up();
  await expectOutline(page, ['Group 1', '-Rough', 'Layer 3', 'Layer 2']);
  await expect(page.getByRole('menu')).toBeHidden();

  await button(page, 'Collapse Group 1').tap();
  await expectOutline(page, ['Group 1', 'Layer 3', 'Layer 2']);
});

test('a mouse selects with Shift and Ctrl and drags without waiting, and keys move a row', async ({
  page,
  server,
}) => {
  await openNewShot(page, server);
  await openPanel(page, 3);
  await button(page, 'Layer 2').click({ modifiers: ['Shift'] });
  await button(page, 'Layer 3').click({ modifiers: ['ControlOrMeta'] });
  await expect(panel(page).getByRole('checkbox', { checked: true })).toHaveCount(2);

  const [from, to] = [
    await middleOf(button(page, 'Layer 2')),
    await middleOf(button(page, 'Layer 1'), { y: 20 }),
  ];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
  await expectOutline(page, ['Layer 3', 'Layer 1', 'Layer 4', 'Layer 2']);

  await button(page, 'Layer 4').click({ button: 'right' });
  await item(page, 'Delete').click();
  await button(page, 'Layer 1').press('Alt+ArrowUp');
  await expectOutline(page, ['Layer 1', 'Layer 3']);
  await page.keyboard.press('Alt+ArrowDown');
  await expectOutline(page, ['Layer 3', 'Layer 1']);
});

/** Through the API, which is quicker than 255 taps. Gives a way to read their names back, bottom first. */
async function fillDrawing(page: Page, server: ServerProcess): Promise<() => Promise<string[]>> {
  const headers = {
    authorization: `Bearer ${await server.token('artist@example.com')}`,
    'content-type': 'application/json',
  };
  const shotUrl = page.url().replace('/shot/', '/shots/');
  async function savedDrawing() {
    const snapshot: ShotSnapshot = await (await fetch(`${shotUrl}/content`, { headers })).json();
    return snapshot.sequences[0]!.drawings[0]!;
  }
  const drawing = await savedDrawing();
  const added = Array.from({ length: 255 }, (_, i) => newLayer({ id: randomUUID(), name: `Layer ${i + 2}` }));
  const ops = added.map((layer, i): Op => {
    const place = { after: (added[i - 1] ?? drawing.layers[0]!).id };
    return { type: 'addLayer', drawingId: drawing.id, place, layer };
  });
  await fetch(`${shotUrl}/ops`, { method: 'POST', headers, body: JSON.stringify({ ops }) });
  return async () => (await savedDrawing()).layers.map(({ name }) => name);
}

test('256 layers draw only the rows in sight, scroll by a swipe, and scroll under a held row', async ({
  page,
  server,
  fingers,
}) => {
  await openNewShot(page, server);
  const savedNames = await fillDrawing(page, server);
  await page.reload();
  await ShotCanvas.on(page);
  await openPanel(page);
  const list = page.getByTestId('layer-list');
  const scrolled = () => list.evaluate(({ scrollTop }) => scrollTop);

  const from = await middleOf(button(page, 'Layer 255'));
  const { y, height } = (await list.boundingBox())!;
  await fingers.down([from]);
  await fingers.move([from], 500);
  for (const point of line(from, { ...from, y: y + height })) await fingers.move([point]);
  await expect.poll(scrolled).toBeGreaterThan(600);
  await fingers.up();
  await expect.poll(async () => (await savedNames()).indexOf('Layer 255')).toBeLessThan(240);
  expect((await outline(page)).length).toBeLessThan(32);

  await expectSaved(page);
  const [order, before] = [await savedNames(), await scrolled()];
  await fingers.stroke(line({ ...from, y: y + 400 }, { ...from, y: y + 100 }));
  await expect.poll(scrolled).toBeGreaterThan(before + 200);
  await expectSaved(page);
  expect(await savedNames()).toEqual(order);
});
