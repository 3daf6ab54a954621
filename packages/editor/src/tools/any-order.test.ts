import { BLEND_MODES } from '@pegbar/model';
import { Random } from '@pegbar/model/testing';
import { bitmapKeysIn, drawToImage, drawWithSkia, frameSteps, readPixels } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { handlesOf } from '../move/handles.ts';
import type { Spot } from '../testing/hands.ts';
import { testStudio, until } from '../testing/index.ts';

const { openShot } = testStudio();
type Shot = Awaited<ReturnType<typeof openShot>>;

const SEEDS = [2, 3];
/** Few enough that undo reaches back over all of them. */
const ROUNDS = 10;
const AREA = { x: 0, y: 0, width: 640, height: 480 };
const TOOLS = ['brush', 'shape', 'eraser', 'fill', 'lasso', 'move', 'move', 'eyedropper'] as const;
/** Refusals that say why. Anything else that is said is a thrown error, or a conflict with oneself. */
const REFUSALS = /nothing|A group|A mask|to merge|not in the drawing/;

/** Draws, and presses any button at any moment, also with the pen down. */
function monkey({ editor, pen, wait, drawFrame }: Shot, random: Random) {
  const { toolMode, layers, clipboard, history, mover, cursor, timeline, view, playback } = editor;
  const pick = <Item>(items: readonly Item[]) => random.pick(items)!;
  const spot = (): Spot => [200 + 200 * random.fraction(), 150 + 200 * random.fraction()];
  const onLayer = (use: (id: string) => void) => () => {
    const layer = pick(cursor.current.drawing?.layers ?? []);
    if (layer) use(layer.id);
  };
  const agree = (_reason: string, proceed: () => void) => proceed();
  const buttons = [
    () => toolMode.choose(pick(TOOLS)),
    () => history.undo(),
    () => history.redo(),
    clipboard.copy,
    clipboard.cut,
    clipboard.paste,
    clipboard.paste,
    clipboard.clear,
    clipboard.deselect,
    () => mover.transformInPlace([0, 1, -1, 0, 0, 0]),
    () => layers.add(),
    () => layers.group(),
    () => layers.merge(agree),
    onLayer((id) => cursor.selectLayer(id)),
    onLayer((id) => cursor.toggleLayer(id)),
    onLayer((id) => layers.duplicate([id])),
    onLayer((id) => layers.delete([id])),
    onLayer((id) => layers.ungroup(id, agree)),
    onLayer((id) => layers.setMask(id, true)),
    onLayer((id) => layers.moveOneStep([id], 'down')),
    onLayer((id) => layers.update(id, { clipped: random.chance(0.5), blendMode: pick(BLEND_MODES) })),
    () => timeline.previousDrawing(),
    () => timeline.nextDrawing(),
    () => playback.toggle('forward'),
  ];

  return () => {
    if (random.chance(0.7)) toolMode.choose(pick(TOOLS));
    const handle =
      mover.box && random.chance(0.5) && pick(handlesOf(mover.box, view.transform, view.room).handles).at;
    pen.down(handle ? [handle.x, handle.y] : spot());
    pen.moveTo(spot(), spot());
    if (random.chance(0.2)) wait(700);
    if (random.chance(0.5)) pick(buttons)();
    drawFrame();
    pen.moveTo(spot());
    pen.up();
    pick(buttons)();
    drawFrame();
  };
}

async function pixelsOf({ content, editor, workspace: { images } }: Shot, frame: number): Promise<string> {
  const steps = frameSteps(content(), frame, editor.canvasSize);
  const keys = bitmapKeysIn(steps);
  images.claim('edit').want(keys);
  await until(() => images.statusOf(keys) !== 'loading');
  expect(images.statusOf(keys)).toBe('loaded');
  const image = drawToImage(graphics, AREA, (canvas) =>
    drawWithSkia(graphics.skia, canvas, steps, { imageOf: (key) => images.get(key) }),
  );
  const { data } = readPixels(image, AREA);
  image.dispose();
  return createHash('sha1').update(data).digest('hex');
}

const filmOf = async (shot: Shot) => [await pixelsOf(shot, 1), await pixelsOf(shot, 3)];

test.each(SEEDS)('tools and buttons in any order are saved, undone and redone (seed %i)', async (seed) => {
  const shot = await openShot({ drawings: 2 });
  const { history, previews } = shot.editor;
  const start = shot.content().sequences;
  shot.pen.stroke([250, 200], [350, 200], [300, 320], [250, 200]);
  const act = monkey(shot, new Random(seed));
  for (let round = 0; round < ROUNDS; round++) act();
  shot.pen.stroke([300, 250], [320, 250]);

  expect(await shot.save()).toBe('saved');
  expect(previews.isShowing).toBe(false);
  const end = await filmOf(shot);
  expect(await filmOf(await shot.openElsewhere())).toEqual(end);

  let undone = 0;
  for (; history.state.getState().canUndo; undone++) history.undo();
  expect(shot.content().sequences).toMatchObject(start);
  for (; undone > 0; undone--) history.redo();
  expect(await filmOf(shot)).toEqual(end);
  expect(shot.messages.filter((message) => !REFUSALS.test(message))).toEqual([]);
});
