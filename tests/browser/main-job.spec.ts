import { expect, test } from './support/fixtures.ts';
import { ellipse } from './support/paths.ts';
import { expectSaved, INK, PAPER, ShotCanvas } from './support/shot-canvas.ts';
import { addShot, button, createFilm, signIn } from './support/studio.ts';

const EMAIL = 'animator@example.com';

/** It falls, squashes on the ground and rises: centre and radii, in the shot's pixels. */
const BALL = [
  [200, 150, 60, 60],
  [370, 260, 56, 66],
  [540, 440, 50, 76],
  [690, 600, 84, 44],
  [850, 400, 52, 72],
  [1030, 200, 60, 60],
] as const;

test('draw a bouncing ball, save it, and find it in another browser after a restart', async ({
  page,
  pen,
  fingers,
  server,
  openDevice,
}) => {
  await signIn(page, server, EMAIL);
  await createFilm(page, 'Pilot');
  await addShot(page, 'Bounce');
  await button(page, 'Bounce').click();
  const canvas = await ShotCanvas.on(page);

  for (const [index, [x, y, radiusX, radiusY]] of BALL.entries()) {
    if (index > 0) await button(page, 'Add drawing').tap();
    await expect(page.getByText(`frame ${2 * index + 1} · 0s`)).toBeVisible();
    const outline = ellipse({ x, y }, radiusX, radiusY).map((point) => canvas.at(point.x, point.y));
    await (index % 2 === 0 ? pen : fingers).stroke(outline);
    await canvas.expectColor(x - radiusX, y, INK);
  }
  await expect(page.getByText('of 12 frames')).toBeVisible();

  await button(page, 'Play forward').tap();
  // Each ball comes by, loop after loop.
  for (const [x, y, radiusX] of BALL) {
    await expect.poll(() => canvas.color(x - radiusX, y), { intervals: [7], timeout: 60_000 }).toEqual(INK);
  }
  await button(page, 'Pause').tap();
  await expectSaved(page);
  // The offer of Pen only lies over the paper until it goes by itself.
  await expect(button(page, 'Pen only')).toBeHidden();

  async function everyFrame(on: typeof page, shown: ShotCanvas): Promise<Buffer[]> {
    const pictures = [];
    const ruler = (await on.getByRole('group', { name: 'Ruler' }).boundingBox())!;
    await on.mouse.click(ruler.x + 4, ruler.y + ruler.height / 2);
    for (let frame = 1; frame <= 12; frame++) {
      await expect(on.getByText(`frame ${frame} · 0s`)).toBeVisible();
      const [x, y, radiusX] = BALL[(frame - 1) >> 1]!;
      await shown.expectColor(x - radiusX, y, INK);
      expect(await shown.color(x, y)).toEqual(PAPER);
      pictures.push(await shown.picture());
      await on.keyboard.press('ArrowRight');
    }
    return pictures;
  }
  const drawn = await everyFrame(page, canvas);
  expect(new Set(drawn.map((picture) => picture.toString('base64'))).size).toBe(BALL.length);

  await server.restart();
  const second = (await openDevice()).page;
  await signIn(second, server, EMAIL);
  await button(second, 'Pilot').click();
  await button(second, 'Bounce').click();
  const reopened = await everyFrame(second, await ShotCanvas.on(second));
  expect(reopened.map((picture, i) => picture.equals(drawn[i]!))).toEqual(Array(12).fill(true));
});
