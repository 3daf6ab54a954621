import { TRANSPARENT } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { openEditor } from '../open-editor.ts';
import { INK, testStudio } from '../testing/index.ts';

const { openShot } = testStudio();

async function shotWithLine(options?) {
  const shot = await openShot(options);
  shot.pen.stroke([100, 200], [500, 200]);
  return shot;
}

function lasso(shot, left, right) {
  shot.editor.toolMode.choose('lasso');
  shot.pen.stroke([left, 100], [right, 100], [right, 300], [left, 300]);
}

test('paste lands in place in another drawing, and stays movable until the next action', async () => {
  const shot = await shotWithLine({ drawings: 2 });
  shot.editor.clipboard.copy();
  shot.timeline.nextDrawing();
  shot.pen.stroke([300, 100], [300, 300]);
  shot.editor.clipboard.paste();
  expect([await shot.pixel(150, 200), await shot.pixel(300, 120)]).toEqual([INK, INK]);

  shot.pen.stroke([900, 500], [900, 700]);
  expect([await shot.pixel(150, 400), await shot.pixel(150, 200)]).toEqual([INK, TRANSPARENT]);
  expect([await shot.pixel(300, 120), await shot.pixel(300, 200)]).toEqual([INK, INK]);
  shot.editor.toolMode.choose('brush');
  expect(shot.editor.mover.box).toBeUndefined();
});

test('while a paste has its handles, cut takes it alone and leaves what lay under it', async () => {
  const shot = await shotWithLine({ drawings: 2 });
  shot.editor.clipboard.copy();
  shot.timeline.nextDrawing();
  shot.pen.stroke([300, 100], [300, 300]);
  shot.editor.clipboard.paste();
  shot.pen.stroke([900, 500], [900, 550]);
  shot.editor.clipboard.cut();
  expect([await shot.pixel(150, 250), await shot.pixel(300, 250)]).toEqual([TRANSPARENT, INK]);
  shot.timeline.addDrawing();
  shot.editor.clipboard.paste();
  expect([await shot.pixel(150, 250), await shot.pixel(300, 120)]).toEqual([INK, TRANSPARENT]);
});

test('the clipboard outlasts its shot', async () => {
  const shot = await shotWithLine();
  shot.editor.clipboard.cut();
  expect(shot.layers()[0].bitmapKey).toBeNull();
  shot.editor.close();

  const inAnotherFilm = await openShot();
  const editor = await openEditor(shot.workspace, inAnotherFilm.id);
  editor.clipboard.paste();
  editor.replica.saveNow();
  await expect.poll(() => editor.replica.state.getState().save.status).toBe('saved');
  expect(await (await inAnotherFilm.openElsewhere()).pixel(300, 200)).toEqual(INK);
});

test('copy takes a layer as it looks, without the paper', async () => {
  const shot = await shotWithLine({ drawings: 2 });
  const [drawing] = shot.drawings();
  shot.editor.replica.submit({
    type: 'updateLayer',
    drawingId: drawing.id,
    layerId: drawing.layers[0].id,
    set: { opacity: 0.5 },
  });
  shot.editor.clipboard.copy();
  shot.timeline.nextDrawing();
  shot.editor.clipboard.paste();
  expect(Math.abs((await shot.pixel(300, 200))[3] - 128)).toBeLessThanOrEqual(1);
  expect(await shot.pixel(300, 210)).toEqual(TRANSPARENT);
});

test('with a selection, cut takes only what is inside, and paste puts it back without a seam', async () => {
  const shot = await shotWithLine();
  lasso(shot, 200.4, 400);
  shot.editor.clipboard.cut();
  expect([await shot.pixel(150, 200), await shot.pixel(300, 200)]).toEqual([INK, TRANSPARENT]);
  shot.editor.clipboard.paste();
  for (let x = 197; x < 204; x++) expect(await shot.pixel(x, 200)).toEqual(INK);
  expect(shot.editor.selection.getState().outline).toBeUndefined();
});

test('painting and erasing stay inside the selection, until a tap of the lasso ends it', async () => {
  const shot = await shotWithLine();
  lasso(shot, 200, 400);
  shot.editor.toolMode.choose('brush');
  shot.pen.down([100, 250]);
  shot.pen.moveTo([500, 250]);
  expect([shot.onScreen(150, 250)[0], shot.onScreen(300, 250)[0]]).toEqual([255, INK[0]]);
  shot.pen.up();
  shot.editor.toolMode.choose('eraser');
  shot.pen.stroke([100, 200], [500, 200]);
  expect([await shot.pixel(150, 250), await shot.pixel(300, 250)]).toEqual([TRANSPARENT, INK]);
  expect([await shot.pixel(150, 200), await shot.pixel(300, 200)]).toEqual([INK, TRANSPARENT]);

  shot.editor.toolMode.choose('lasso');
  shot.pen.stroke([800, 500]);
  expect(shot.editor.selection.getState().outline).toBeUndefined();
});

test('clearing a selection leaves no rim of what was painted in it', async () => {
  const shot = await openShot();
  shot.editor.toolMode.choose('lasso');
  shot.pen.stroke([200.3, 100], [407, 133], [371, 300], [223, 280]);
  shot.editor.toolMode.choose('brush');
  shot.editor.settings.setWidth('brush', 600);
  shot.pen.stroke([300, 200]);
  expect(await shot.pixel(300, 200)).toEqual(INK);
  shot.editor.clipboard.clear();
  expect(shot.layers()[0].bitmapKey).toBeNull();
});

test('copying nothing keeps what the clipboard held, and a hidden drawing is not cut', async () => {
  const shot = await shotWithLine();
  shot.editor.clipboard.copy();
  const { copied } = shot.editor.clipboard.state.getState();
  lasso(shot, 700, 900);
  shot.editor.clipboard.copy();
  shot.editor.clipboard.deselect();
  shot.timeline.setDrawingHidden(shot.drawings()[0].id, true);
  shot.editor.clipboard.cut();
  expect(shot.messages).toEqual([
    'There is nothing to copy there.',
    'This drawing is hidden. Show it first.',
  ]);
  expect(shot.editor.clipboard.state.getState().copied).toBe(copied);
  expect(shot.layers()[0].bitmapKey).not.toBeNull();
});
