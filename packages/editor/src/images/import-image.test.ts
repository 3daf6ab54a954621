import { TRANSPARENT } from '@pegbar/render/testing';
import { p3Heic, quartered, QUARTERS, sidewaysPhoto } from '@pegbar/server/testing';
import { descendantsOf, newLayer, together } from '@pegbar/model';
import { expect, test } from 'vitest';
import { testStudio, until } from '../testing/shot-driver.ts';
import { layerNameFor } from './layer-name.ts';

const { openShot } = testStudio();
const [RED, GREEN, BLUE, YELLOW] = QUARTERS.map((rgb) => [...rgb, 255]);
const about = (color: number[] = []) => color.map((value) => expect.closeTo(value, -0.7));
const sticker = { name: 'sticker.png', bytes: await quartered(40, 20).png().toBuffer() };
const names = (layers: Parameters<typeof descendantsOf>[0]) =>
  descendantsOf(layers, null).map(({ name }) => name);

test('a 4032x3024 photo with EXIF orientation 6 arrives upright, 540x720, at x = 370', async () => {
  const shot = await openShot();
  await shot.editor.importImage({ name: 'IMG_0001.JPG', bytes: await sidewaysPhoto(4032, 3024) });

  expect(shot.editor.cursor.current.layer).toMatchObject({
    name: 'IMG_0001',
    kind: 'image',
    transform: [1, 0, 0, 1, 370, 0],
  });
  expect(await shot.pixel(369, 0)).toEqual(TRANSPARENT);
  expect(await shot.pixel(370, 0)).toEqual(about(RED));
  expect(await shot.pixel(909, 0)).toEqual(about(GREEN));
  expect(await shot.pixel(370, 719)).toEqual(about(BLUE));
  expect(await shot.pixel(909, 719)).toEqual(about(YELLOW));
  expect(await shot.pixel(910, 719)).toEqual(TRANSPARENT);
  expect(shot.requests.filter((request) => request.includes('/images/'))).toEqual([]);
});

test('a small image is enlarged to fit with crisp edges, is saved, and is one undo step', async () => {
  const shot = await openShot();
  await shot.editor.importImage(sticker);
  expect(await shot.pixel(0, 39)).toEqual(TRANSPARENT);
  expect(await shot.pixel(0, 40)).toEqual(RED);
  expect(await shot.pixel(1279, 679)).toEqual(YELLOW);
  expect(await shot.save()).toBe('saved');
  expect(await (await shot.openElsewhere()).pixel(1000, 600)).toEqual(YELLOW);

  shot.editor.history.undo();
  expect(names(shot.layers())).toEqual(['Layer 1']);
  expect(shot.editor.history.state.getState().canUndo).toBe(false);
  shot.editor.history.redo();
  expect(shot.editor.cursor.current.layer?.name).toBe('sticker');
});

test('it goes above the current layer, without parting that from its mask or what is clipped to it', async () => {
  const shot = await openShot();
  const { id: drawingId, layers } = shot.editor.cursor.current.drawing!;
  const base = layers[0]!.id;
  const topFirst = [{ name: 'Line' }, { name: 'Shade', clipped: true }, { name: 'Mask', maskOf: base }];
  const [line, shade, mask] = topFirst.map((fields) => newLayer({ id: crypto.randomUUID(), ...fields }));
  shot.editor.history.commit(
    together(
      [line!, shade!, mask!].map((layer) => ({ type: 'addLayer', drawingId, place: { after: base }, layer })),
    ),
  );
  shot.editor.cursor.selectLayer(base);

  await shot.editor.importImage(sticker);
  expect(names(shot.layers())).toEqual(['Layer 1', 'Mask', 'Shade', 'sticker', 'Line']);
});

test('past the end it starts a drawing there, in the same undo step', async () => {
  const shot = await openShot();
  const holds = shot.holds();
  shot.editor.cursor.seek(10);
  await shot.editor.importImage(sticker);
  expect(shot.holds()[0]).toBe(9);
  expect(shot.editor.cursor.current.layer?.name).toBe('sticker');
  expect(await shot.pixel(100, 100, 10)).toEqual(RED);

  shot.editor.history.undo();
  expect(shot.holds()).toEqual(holds);
});

test('it lands on the drawing that it was asked for, and leaves the playhead where it has gone', async () => {
  const shot = await openShot({ drawings: 2 });
  const second = shot.drawings()[1]!.id;
  const importing = shot.editor.importImage({ name: 'arrow.heic', bytes: p3Heic('profile') });
  shot.editor.cursor.showDrawing(second);
  await importing;

  expect(shot.drawings().map(({ layers }) => names(layers))).toEqual([['Layer 1', 'arrow'], ['Layer 1']]);
  expect(shot.editor.cursor.current.drawing?.id).toBe(second);
});

test('an image that lands in a hidden group says why it cannot be seen', async () => {
  const shot = await openShot();
  const drawingId = shot.editor.cursor.current.drawing!.id;
  const group = newLayer({ id: crypto.randomUUID(), name: 'Roughs', kind: 'group', visible: false });
  const inner = newLayer({ id: crypto.randomUUID(), name: 'Rough', parentGroupId: group.id });
  shot.editor.history.commit(
    together([group, inner].map((layer) => ({ type: 'addLayer', drawingId, place: { after: null }, layer }))),
  );
  shot.editor.cursor.selectLayer(inner.id);

  await shot.editor.importImage(sticker);
  expect(shot.editor.cursor.current.layer).toMatchObject({ name: 'sticker', parentGroupId: group.id });
  expect(shot.messages).toEqual(['“Roughs” is hidden. Show it to see the image.']);
});

test('cancelling stops the request, and changes nothing', async () => {
  const shot = await openShot();
  const cancel = new AbortController();
  const outcomes: string[] = [];
  shot.network.intercept = (_request, send) => {
    const answer = send();
    answer.catch(({ name }: Error) => outcomes.push(name));
    cancel.abort();
    return answer;
  };
  const file = { name: 'arrow.heic', bytes: p3Heic('profile') };
  expect(await shot.editor.importImage(file, { signal: cancel.signal })).toBeUndefined();
  await until(() => outcomes.length > 0);
  expect(outcomes).toContain('AbortError');
  expect(await shot.editor.importImage(sticker, { signal: cancel.signal })).toBeUndefined();
  expect(names(shot.layers())).toEqual(['Layer 1']);
});

test.each([
  ['bg v1.2.png', 'bg v1.2'],
  ['背景\n1.jpeg', '背景 1'],
  [' .png', 'Image'],
  ['🎬'.repeat(90), '🎬'.repeat(80)],
])('the file %j names its layer %j', (fileName, name) => {
  expect(layerNameFor(fileName)).toBe(name);
});

async function importShrunk(shot, bytes) {
  let shrunk;
  await shot.editor.importImage({ name: 'Hills.png', bytes }, { onShrunk: (each) => (shrunk = each) });
  return shrunk;
}

test('a wide image can be kept at full size, around the same middle, as a step of its own', async () => {
  const shot = await openShot();
  expect(await importShrunk(shot, sticker.bytes)).toBeUndefined();
  shot.editor.history.undo();
  const bytes = await quartered(3840, 200).png().toBuffer();
  expect(await shot.editor.keepFullSize(await importShrunk(shot, bytes), bytes)).toBeUndefined();
  expect(await shot.save()).toBe('saved');
  const elsewhere = await shot.openElsewhere({ watch: true });
  expect([await elsewhere.pixel(-1280, 260), await elsewhere.pixel(2559, 459)]).toEqual([RED, YELLOW]);
  shot.editor.history.undo();
  expect([await shot.pixel(-10, 340), await shot.pixel(10, 340)]).toEqual([TRANSPARENT, RED]);
});

test('full size stops at the limit of a layer, and never replaces paint', async () => {
  const shot = await openShot();
  const bytes = await quartered(9000, 20).png().toBuffer();
  const shrunk = await importShrunk(shot, bytes);
  expect(await shot.editor.keepFullSize(shrunk, bytes)).toContain('at most 8,192 px a side');
  expect(shot.editor.cursor.current.layer.transform[4]).toBe(640 - 4096);

  shot.editor.history.undo();
  shot.pen.stroke([100, 100], [200, 100]);
  await shot.idle();
  const painted = shot.editor.cursor.current.layer;
  await shot.editor.keepFullSize(shrunk, bytes);
  expect([shot.editor.cursor.current.layer, shot.messages.length]).toEqual([painted, 1]);
});
