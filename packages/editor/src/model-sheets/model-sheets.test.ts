import { drawToImage } from '@pegbar/render';
import { graphics, pixelAt, TRANSPARENT } from '@pegbar/render/testing';
import { UnreachableError } from '@pegbar/sync';
import { expect, onTestFinished, test } from 'vitest';
import { hands } from '../testing/hands.ts';
import { OFFLINE, testStudio } from '../testing/index.ts';
import { testDevice } from '../testing/test-device.ts';

const { openShot, server } = testStudio();
const [RED, BLUE, WHITE] = [
  [192, 64, 48, 255],
  [58, 123, 213, 255],
  [255, 255, 255, 255],
];

/** 300 by 100: a red square, a blue one and a transparent one. */
async function sheetFile() {
  const image = drawToImage(graphics, { x: 0, y: 0, width: 300, height: 100 }, (canvas) => {
    const paint = graphics.skia.Paint();
    for (const [i, hex] of ['#C04030', '#3A7BD5'].entries()) {
      paint.setColor(graphics.skia.Color(hex));
      canvas.drawRect({ x: 100 * i, y: 0, width: 100, height: 100 }, paint);
    }
    paint.dispose();
  });
  return {
    name: 'Fox turnaround.png',
    bytes: await graphics.encodePng(image).finally(() => image.dispose()),
  };
}

/** Shows a sheet in a window of 150 by 150, where it fits at half its size. */
async function windowOn(shot: Awaited<ReturnType<typeof openShot>>, bitmapKey: string) {
  const { viewer } = shot.editor.modelSheets;
  const surface = graphics.makeSurface(150, 150);
  onTestFinished(() => viewer.show(undefined).then(() => (viewer.showOn(undefined), surface.dispose())));
  viewer.resize({ width: 150, height: 150 });
  viewer.showOn({
    pixelRatio: 1,
    draw(paint) {
      surface.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
      paint(surface.getCanvas());
    },
  });
  await viewer.show(bitmapKey);
  function shown(x: number, y: number): number[] {
    shot.drawFrame();
    return pixelAt(surface.getCanvas(), x, y);
  }
  return { viewer, shown, ...hands(viewer.input, shot.clock) };
}

test('a sheet fits its window, moves and zooms, and the eyedropper takes the colour under the pointer', async () => {
  const shot = await openShot();
  const sheet = await shot.editor.modelSheets.add(await sheetFile());
  expect(sheet.name).toBe('Fox turnaround');
  const { viewer, shown, pen, fingers } = await windowOn(shot, sheet.bitmapKey);
  const { toolMode, settings } = shot.editor;
  const color = () => settings.state.getState().color.hex;
  const before = color();
  expect([shown(25, 75), shown(75, 75), shown(125, 75), shown(75, 20)]).toEqual([
    RED,
    BLUE,
    WHITE,
    TRANSPARENT,
  ]);

  pen.stroke([25, 75], [75, 75]);
  expect([shown(25, 75), shown(75, 75), color()]).toEqual([TRANSPARENT, RED, before]);
  viewer.zoomBy(2);
  expect([shown(30, 30), shown(140, 30)]).toEqual([RED, BLUE]);

  toolMode.choose('eyedropper');
  pen.stroke([10, 75]);
  expect([color(), toolMode.tool]).toEqual([before, 'eyedropper']);
  fingers.drag([[30, 30]], [[140, 30]]);
  expect([color(), toolMode.tool]).toEqual(['#3A7BD5', 'brush']);
  expect([await shot.pixel(75, 75), shot.editor.history.state.getState().canUndo]).toEqual([
    TRANSPARENT,
    false,
  ]);
});

test('a kept shot has its film’s sheets offline, even after the cache is emptied; a later one says why not', async () => {
  const shot = await openShot();
  const kept = await shot.editor.modelSheets.add(await sheetFile());
  const tablet = await testDevice(server(), shot.api.token());
  await tablet.workspace.offline.keepShot(shot.editor.replica.state.getState().shot);
  await tablet.workspace.offline.update();
  await tablet.workspace.cache.freeUp();
  const later = await shot.editor.modelSheets.add(await sheetFile());

  const away = await shot.openElsewhere({ store: tablet.store, network: OFFLINE });
  const { viewer, shown } = await windowOn(away, kept.bitmapKey);
  expect(shown(25, 75)).toEqual(RED);
  await viewer.show(later.bitmapKey);
  expect([viewer.state.getState().error, shown(25, 75)]).toEqual([expect.any(UnreachableError), TRANSPARENT]);
});

test('a sheet has a small picture to choose it by, which is tried again after a failure', async () => {
  const shot = await openShot();
  const { add, thumbnailOf } = shot.editor.modelSheets;
  const { bitmapKey } = await add(await sheetFile());
  shot.network.intercept = OFFLINE;
  expect(await thumbnailOf(bitmapKey)).toBeUndefined();
  shot.network.intercept = undefined;
  expect(await thumbnailOf(bitmapKey, () => false)).toBeUndefined();
  const image = await graphics.decodeImage(
    Buffer.from((await thumbnailOf(bitmapKey))!.split(',')[1]!, 'base64'),
  );
  onTestFinished(() => image.dispose());
  expect([image.width(), pixelAt(image, 40, 40), pixelAt(image, 140, 40)]).toEqual([280, RED, BLUE]);
});
