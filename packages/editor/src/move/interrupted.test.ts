import { TRANSPARENT } from '@pegbar/render/testing';
import { describe, expect, test } from 'vitest';
import { INK, testStudio } from '../testing/index.ts';

const { openShot } = testStudio();

/** Two upright lines, at 300 and 500. The pen has dragged the first, or with `layer` both, 100 to the right. */
async function shotInMidMove(what: 'layer' | 'selection') {
  const shot = await openShot({ drawings: 2 });
  shot.pen.stroke([300, 200], [300, 400]);
  shot.pen.stroke([500, 200], [500, 400]);
  if (what === 'selection') {
    shot.editor.toolMode.choose('lasso');
    shot.pen.stroke([250, 150], [350, 150], [350, 450], [250, 450]);
  }
  shot.editor.toolMode.choose('move');
  shot.pen.down([800, 600]);
  shot.pen.moveTo([900, 600]);
  return shot;
}

describe.each(['layer', 'selection'] as const)('while a %s is being moved', (what) => {
  test('the screen follows the pen, and the panels hear nothing of it', async () => {
    const shot = await shotInMidMove(what);
    const cursor = shot.editor.cursor.current;
    shot.pen.moveTo([950, 600]);
    expect([shot.onScreen(450, 300), shot.onScreen(300, 300)]).toEqual([INK, [255, 255, 255, 255]]);
    expect(shot.editor.cursor.current).toBe(cursor);
  });

  test('an undo stays undone', async () => {
    const shot = await shotInMidMove(what);
    shot.editor.history.undo();
    shot.pen.moveTo([901, 600]);
    shot.pen.up();
    expect([await shot.pixel(500, 300), await shot.pixel(600, 300)]).toEqual([TRANSPARENT, TRANSPARENT]);
    expect(shot.messages).toEqual([]);
    shot.editor.history.redo();
    expect([await shot.pixel(300, 300), await shot.pixel(500, 300)]).toEqual([INK, INK]);
  });

  test('a duplicate of its layer is whole, and is saved', async () => {
    const shot = await shotInMidMove(what);
    shot.editor.layers.duplicate([shot.layers()[0]!.id]);
    shot.pen.up();
    expect(await shot.pixel(300, 300)).toEqual(INK);
    await shot.save();
    expect(await (await shot.openElsewhere()).pixel(300, 300)).toEqual(INK);
  });

  test('a step to the next drawing leaves the move with its own drawing', async () => {
    const shot = await shotInMidMove(what);
    shot.timeline.nextDrawing();
    shot.pen.up();
    expect([await shot.pixel(400, 300, 1), await shot.pixel(400, 300, 3)]).toEqual([INK, TRANSPARENT]);
  });

  test('Clear clears it, and the lift does not bring it back', async () => {
    const shot = await shotInMidMove(what);
    shot.editor.clipboard.clear();
    shot.pen.up();
    expect([await shot.pixel(300, 300), await shot.pixel(400, 300)]).toEqual([TRANSPARENT, TRANSPARENT]);
    expect(shot.messages).toEqual([]);
  });

  test('choosing the brush takes the handles away once the pen lifts', async () => {
    const shot = await shotInMidMove(what);
    shot.editor.toolMode.choose('brush');
    shot.pen.up();
    expect(await shot.pixel(400, 300)).toEqual(INK);
    expect(shot.editor.mover.box).toBeUndefined();
  });
});

test('a dot on an enlarged layer leaves the rest of it as it looked', async () => {
  const shot = await openShot();
  shot.pen.stroke([300, 300], [320, 300]);
  shot.editor.toolMode.choose('move');
  shot.editor.mover.transformInPlace([8, 0, 0, 8, 0, 0]);
  const column = async () => {
    const alphas = [];
    for (let y = 250; y < 300; y += 2) alphas.push((await shot.pixel(310, y))[3]!);
    return alphas;
  };
  const before = await column();
  shot.editor.toolMode.choose('brush');
  shot.pen.stroke([900, 600]);
  expect(await column()).toEqual(before.map((alpha) => expect.closeTo(alpha, -0.6)));
});

test('four quarter turns give back the same picture', async () => {
  const shot = await openShot();
  shot.pen.stroke([300, 300], [401, 340]);
  shot.editor.toolMode.choose('move');
  const before = shot.layers()[0]!.transform;
  for (let i = 0; i < 4; i++) shot.editor.mover.transformInPlace([0, 1, -1, 0, 0, 0]);
  expect(shot.layers()[0]!.transform.map((value) => value + 0)).toEqual(before);
});
