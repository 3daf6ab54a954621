import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, PAPER, screenColor } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

// With editor.spec.ts, every gesture of the canvas, by real touches.

const BACKDROP = [20, 21, 23];

test('three fingers pinch to zoom, swipe to reset the view, and hold for the clipboard', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  const three = (spread: number, y = 360) => [-1, 0, 1].map((side) => canvas.at(640 + side * spread, y));
  const between = (from: ReturnType<typeof three>, to: typeof from) =>
    from.map((point, i) => line(point, to[i]!, 20));

  await fingers.drag(between(three(240), three(100)));
  await canvas.expectColor(100, 360, BACKDROP);
  expect(await canvas.color(640, 360)).toEqual(PAPER);

  await fingers.drag(between(three(100, 200), three(100, 500)));
  await canvas.expectColor(100, 360, PAPER);
  await expect(button(page, 'Reset view')).toBeHidden();

  const menu = page.getByRole('menu', { name: 'Clipboard' });
  await fingers.hold(3, canvas.at(640, 360), () => expect(menu).toBeVisible());
  await expect(menu.getByRole('menuitem', { name: 'Paste' })).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a pinch whose second finger is 60 ms late leaves no dot, upload or undo step, and redo survives', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await fingers.stroke(line(canvas.at(200, 200), canvas.at(600, 200)));
  await fingers.tap(2, canvas.at(640, 500));
  await expect(button(page, 'Redo')).toBeEnabled();
  await expectSaved(page);
  const blank = await canvas.picture();
  const uploads: string[] = [];
  page.on('request', (request) => /\/(media|ops)/.test(request.url()) && uploads.push(request.url()));

  await fingers.down([canvas.at(500, 400)]);
  await fingers.down([canvas.at(700, 400)], 60);
  for (let step = 1; step <= 10; step++)
    await fingers.move([canvas.at(500 - 10 * step, 400), canvas.at(700 + 10 * step, 400)]);
  await fingers.up();
  await button(page, 'Reset view').tap();

  await expect.poll(async () => (await canvas.picture()).equals(blank)).toBe(true);
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(button(page, 'Redo')).toBeEnabled();
  await expectSaved(page);
  expect(uploads).toEqual([]);
});

test('palms before and during a pen stroke leave one clean stroke; in Pen only a finger picks a colour', async ({
  page,
  server,
  pen,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  const [first, ...rest] = line(canvas.at(200, 300), canvas.at(800, 300), 20);
  await fingers.down([canvas.at(900, 600)]);
  await pen.down(first!);
  await fingers.down([canvas.at(1000, 550)]);
  for (const [i, point] of rest.entries()) {
    await pen.move(point);
    await fingers.move([canvas.at(900 + 3 * i, 600), canvas.at(1000 + 6 * i, 550)]);
  }
  await pen.up();
  await fingers.up();

  await canvas.expectColor(700, 300, INK);
  expect([await canvas.color(900, 600), await canvas.color(1000, 550)]).toEqual([PAPER, PAPER]);
  await expect(button(page, 'Reset view')).toBeHidden();

  await button(page, 'Pen only').tap();
  await fingers.stroke(line(canvas.at(400, 600), canvas.at(400, 500)));
  await pen.stroke(line(canvas.at(500, 200), canvas.at(500, 400)));
  await canvas.expectColor(500, 300, PAPER);
  expect(await canvas.color(400, 550)).toEqual(PAPER);

  await button(page, 'Undo').tap();
  await button(page, 'Undo').tap();
  await canvas.expectColor(700, 300, PAPER);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a mouse and keys do what the fingers do', async ({ page, server }) => {
  const canvas = await openNewShot(page, server);
  async function drag(from: { x: number; y: number }, to: typeof from) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 5 });
    await page.mouse.up();
    await page.mouse.move(0, 0);
  }
  await drag(canvas.at(200, 200), canvas.at(400, 200));
  await canvas.expectColor(300, 200, INK);
  await page.keyboard.press('Control+z');
  await canvas.expectColor(300, 200, PAPER);
  await page.keyboard.press('Control+Shift+z');
  await page.keyboard.press('m');
  await canvas.expectColor(980, 200, INK);
  await button(page, 'Mirror view').click();

  await page.keyboard.down('Space');
  await drag(canvas.at(640, 360), canvas.at(640, 560));
  await page.keyboard.up('Space');
  await canvas.expectColor(300, 400, INK);
  await page.keyboard.press('0');

  const middle = canvas.at(640, 360);
  await page.mouse.move(middle.x, middle.y);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 200);
  await page.keyboard.up('Control');
  await expect.poll(() => screenColor(page, canvas.at(20, 360))).toEqual(BACKDROP);

  await page.mouse.click(middle.x, middle.y, { button: 'right' });
  await expect(page.getByRole('menu', { name: 'Clipboard' })).toBeVisible();
  await page.keyboard.press('Escape');
  await page.keyboard.press('?');
  await expect(page.getByRole('dialog', { name: 'Gestures and keys' })).toBeVisible();
});

test('a held stroke snaps to a shape, and a lassoed part of it is moved by one finger and two', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  const [first, ...rest] = [
    ...line(canvas.at(200, 300), canvas.at(600, 318)),
    ...line(canvas.at(600, 318), canvas.at(1000, 300)),
  ];
  await fingers.down([first!]);
  for (const point of rest) await fingers.move([point]);
  await canvas.expectColor(600, 300, INK);
  await fingers.up(700);

  await button(page, 'Lasso').tap();
  await fingers.stroke(
    [
      [500, 200],
      [700, 200],
      [700, 400],
      [500, 400],
    ].map(([x, y]) => canvas.at(x!, y!)),
  );
  await button(page, 'Move').tap();
  await fingers.stroke(line(canvas.at(200, 400), canvas.at(200, 600)));
  await canvas.expectColor(560, 500, INK);
  expect([await canvas.color(560, 300), await canvas.color(300, 300)]).toEqual([PAPER, INK]);

  await fingers.drag([
    line(canvas.at(550, 500), canvas.at(500, 500)),
    line(canvas.at(650, 500), canvas.at(700, 500)),
  ]);
  await canvas.expectColor(450, 500, INK);
  await expect(button(page, 'Reset view')).toBeHidden();
  await expectSaved(page);
});
