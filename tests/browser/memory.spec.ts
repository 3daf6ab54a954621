import { expect, test } from './support/fixtures.ts';
import { line } from './support/paths.ts';
import { expectSaved, INK, openNewShot, ShotCanvas } from './support/shot-canvas.ts';
import { button } from './support/studio.ts';

test('opening and closing a shot 50 times leaves memory within 10 % of the fifth time', async ({
  page,
  server,
  fingers,
}) => {
  const canvas = await openNewShot(page, server);
  await fingers.stroke(line(canvas.at(100, 100), canvas.at(1100, 600)));
  await expectSaved(page);
  // A small window, since software GL would spend the time on pixels that have nothing to do with it.
  await page.setViewportSize({ width: 400, height: 500 });
  const session = await page.context().newCDPSession(page);

  async function memory() {
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    // Skia's heap is one block that only grows, so this finds how much of it is still free in one piece.
    const skiaTop = await page.evaluate(() => {
      const block = CanvasKit.Malloc(Uint8Array, 32 * 1024 * 1024);
      const { byteOffset } = block;
      CanvasKit.Free(block);
      return byteOffset;
    });
    return { bytes: usedSize + backingStorageSize + skiaTop, nodes, jsEventListeners };
  }

  let fifth;
  for (let time = 1; time <= 50; time++) {
    await button(page, 'Back').dispatchEvent('click');
    await button(page, '010').dispatchEvent('click');
    await page.locator('[data-frame="1"]').waitFor({ state: 'attached' });
    if (time === 5) fifth = await memory();
  }
  const last = await memory();
  for (const measure of ['bytes', 'nodes', 'jsEventListeners'])
    expect(last[measure], measure).toBeLessThan(1.1 * fifth[measure]);
});

test('the canvas comes back when the browser takes the GPU away', async ({ page, server, fingers }) => {
  const canvas = await openNewShot(page, server);
  await fingers.stroke(line(canvas.at(100, 300), canvas.at(1100, 300)));
  const lost = await page.locator('canvas').elementHandle();
  await lost.evaluate((element) =>
    element.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
  );
  await expect.poll(() => lost.evaluate(({ isConnected }) => isConnected)).toBe(false);
  await (await ShotCanvas.on(page)).expectColor(600, 300, INK);
});
