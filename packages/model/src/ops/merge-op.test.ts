import { expect, test } from 'vitest';
import { layersIn, type ShotContent } from '../content.ts';
import { placeAfter } from '../order.ts';
import { formatBitmapKey, IDENTITY, NO_PICTURE, type Picture } from '../picture.ts';
import {
  applied,
  at,
  drawing,
  id,
  layer,
  layerIn,
  names,
  outline,
  picture,
  sequence,
  shot,
  shotOfLayers,
} from '../testing/examples.ts';
import { shotLength } from '../timing.ts';
import { applyOp } from './apply-op.ts';
import { picturesSeenIn } from './checks.ts';
import { mergeOp, withPaintSigned } from './merge-op.ts';
import { together, type Op } from './op.ts';
import { Refusal } from './refusal.ts';

const LATE_PAINTER = { userId: 'ana', deviceId: 'tablet' };
const start = shotOfLayers(layer('ink', picture(1)), layer('shade', { clipped: true }));
const save = (saw: Picture, next: Picture, name = 'ink'): Op => ({
  type: 'setBitmap',
  ...at(name),
  saw,
  picture: next,
});
const repainted = applied(start, save(picture(1), picture(100)));
const merged = (content: ShotContent, ...ops: Op[]) =>
  ops.reduce((current, op) => mergeOp(current, op).content, content);
const copiesIn = ({ sequences }: ShotContent) =>
  layersIn(sequences).filter(({ conflictOf }) => conflictOf !== null);

test('late work on another layer or field just merges', () => {
  const rename: Op = { type: 'updateLayer', ...at('ink'), set: { name: 'Line' } };
  const op = together([rename, save(NO_PICTURE, picture(2), 'shade')]);
  expect(mergeOp(repainted, op)).toEqual({ content: applied(repainted, op), rescued: false });
});

test('late pixels for a repainted layer go to a hidden copy, clear of the layers clipped to it', () => {
  const { content, refusal, rescued } = mergeOp(repainted, save(picture(1), picture(2)));
  expect([refusal?.reason, rescued]).toEqual(['repainted', true]);
  expect(outline(content)).toBe('ink, shade, ink (conflict copy)');
  expect(layerIn(content, 'ink')).toMatchObject(picture(100));
  expect(copiesIn(content)).toMatchObject([{ ...picture(2), visible: false, conflictOf: id('ink') }]);
});

test('a run of late saves, with a clear and a move in it, makes one copy', () => {
  const pictures = [picture(1), picture(2), NO_PICTURE, picture(3), picture(3, 40)];
  const content = merged(repainted, ...pictures.slice(1).map((next, i) => save(pictures[i]!, next)));
  expect(copiesIn(content)).toMatchObject([picture(3, 40)]);
});

test('two late authors get a copy each', () => {
  const content = merged(
    repainted,
    save(picture(1), picture(2)),
    save(picture(1), picture(50)),
    save(picture(2), picture(3)),
  );
  expect(copiesIn(content)).toMatchObject([picture(3), picture(50)]);
});

test('a late move, clear or delete of what was since repainted is skipped', () => {
  const removal: Op = { type: 'deleteLayer', ...at('ink'), saw: { [id('ink')]: picture(1) } };
  for (const op of [save(picture(1), picture(1, 40)), save(picture(1), NO_PICTURE), removal]) {
    expect(mergeOp(repainted, op)).toMatchObject({
      content: repainted,
      refusal: { reason: 'repainted' },
      rescued: false,
    });
  }
});

test('a late merge of layers leaves its sources and becomes the conflict copy', () => {
  const merge = together([{ type: 'deleteLayer', ...at('shade'), saw: {} }, save(picture(1), picture(2))]);
  expect(outline(merged(repainted, merge))).toBe('ink, shade, ink (conflict copy)');
});

const saw = { [id('ink')]: picture(1) };
test.each<Op>([
  { type: 'deleteLayer', ...at('ink'), saw },
  { type: 'deleteDrawing', drawingId: id('drawing'), saw },
  { type: 'deleteSequence', sequenceId: id('sequence'), saw },
])('after $type, late pixels go to one hidden sequence that adds nothing to the length', (removal) => {
  const without = applied(start, removal);
  const content = merged(
    without,
    save(picture(1), picture(2)),
    save(picture(2), picture(3)),
    save(picture(1), picture(50)),
  );
  expect(content.sequences.filter(({ recovered }) => recovered)).toMatchObject([
    {
      name: 'Recovered',
      hidden: true,
      drawings: [{ layers: [{ ...picture(3), visible: true }] }, { layers: [picture(50)] }],
    },
  ]);
  expect(shotLength(content)).toBe(shotLength(without));
});

const remove = (name: string, seen: Picture): Op => ({
  type: 'deleteLayer',
  ...at(name),
  saw: { [id(name)]: seen },
});

/** Ops as a device makes them, each on the result of the last. `undo` takes back the one before. */
function queued(from: ShotContent, ...edits: (Op | 'undo')[]): Op[] {
  const inverses: Op[] = [];
  let content = from;
  return edits.map((edit) => {
    const op = withPaintSigned(content, edit === 'undo' ? inverses.pop()! : edit, LATE_PAINTER);
    const outcome = applyOp(content, op);
    if (outcome instanceof Refusal) throw outcome;
    if (edit !== 'undo') inverses.push(outcome.inverse);
    content = outcome.content;
    return op;
  });
}

const first = save(picture(1), picture(2));
const second = save(picture(2), picture(3));

test('a copy says who painted it, and an undo gives a picture its painter back', () => {
  expect(copiesIn(merged(repainted, ...queued(start, first)))).toMatchObject([{ paintedBy: LATE_PAINTER }]);
  expect(merged(start, ...queued(start, first, 'undo'))).toEqual(start);
});

test('a late delete follows its picture into the copy, and its undo brings the copy back', () => {
  const edits = [first, remove('ink', picture(2))];
  expect(merged(repainted, ...queued(start, ...edits))).toEqual(repainted);
  const content = merged(repainted, ...queued(start, ...edits, 'undo', second));
  expect(copiesIn(content)).toMatchObject([picture(3)]);
  expect(layerIn(content, 'ink')).toMatchObject(picture(100));
});

test('a late delete follows its picture into "Recovered", which goes when it is empty', () => {
  const without = applied(start, remove('ink', picture(1)));
  expect(merged(without, ...queued(start, first, remove('ink', picture(2))))).toEqual(without);
});

test('a late delete leaves a copy that someone has shown', () => {
  const withCopy = merged(repainted, first);
  const layerId = copiesIn(withCopy)[0]!.id;
  const shown = applied(withCopy, { type: 'updateLayer', ...at('ink'), layerId, set: { visible: true } });
  expect(merged(shown, remove('ink', picture(2)))).toBe(shown);
});

test('saves and undos of a delete, a clear and a merge still make one copy', () => {
  const merge = together([{ type: 'deleteLayer', ...at('shade'), saw: {} }, save(picture(2), picture(9))]);
  const ops = queued(
    start,
    first,
    second,
    'undo',
    save(picture(2), NO_PICTURE),
    'undo',
    merge,
    'undo',
    second,
  );
  const content = merged(repainted, ...ops);
  expect(outline(content)).toBe('ink, shade, ink (conflict copy)');
  expect(copiesIn(content)).toMatchObject([picture(3)]);
});

test('a late "Keep mine" and its undo leave the copy its pixels', () => {
  const withCopy = merged(repainted, first);
  const layerId = copiesIn(withCopy)[0]!.id;
  const keepMine = together([
    save(picture(100), picture(2)),
    { type: 'deleteLayer', ...at('ink'), layerId, saw: { [layerId]: picture(2) } },
  ]);
  const content = merged(withCopy, save(picture(100), picture(101)), ...queued(withCopy, keepMine, 'undo'));
  expect(layerIn(content, 'ink')).toMatchObject(picture(101));
  expect(copiesIn(content)[0]).toMatchObject({ id: layerId, ...picture(2) });
});

const pair = shotOfLayers(layer('ink', picture(1)), layer('color', picture(5)));
const colorRepainted = applied(pair, save(picture(5), picture(500), 'color'));

test('a late merge whose source was repainted leaves both, and its undo copies no layer that is still there', () => {
  const merge = together([remove('color', picture(5)), save(picture(1), picture(9))]);
  const content = merged(colorRepainted, ...queued(pair, merge));
  expect(layersIn(content.sequences)).toMatchObject([
    picture(1),
    picture(500),
    { ...picture(9), visible: false },
  ]);

  const inkRepainted = applied(pair, save(picture(1), picture(100)));
  const undone = merged(inkRepainted, ...queued(pair, merge, 'undo'));
  expect(layersIn(undone.sequences)).toMatchObject([picture(100), picture(5), picture(1)]);
});

test('a late merge into a new layer stays beside its sources', () => {
  const add: Op = {
    type: 'addLayer',
    drawingId: id('drawing'),
    place: { after: null },
    layer: layer('flat', picture(9)),
  };
  const merge = together([remove('color', picture(5)), remove('ink', picture(1)), add]);
  const content = merged(colorRepainted, merge, save(picture(9), picture(10), 'flat'));
  expect(outline(content)).toBe('ink, color, flat (conflict copy)');
  expect(copiesIn(content)).toMatchObject([picture(10)]);
});

test('paint on many layers conflicts only where someone else painted', () => {
  const content = merged(colorRepainted, together([first, save(picture(5), picture(6), 'color')]));
  expect(layersIn(content.sequences)).toMatchObject([picture(2), picture(500), picture(6)]);
});

test('pixels cut from one layer and pasted on a repainted one are kept', () => {
  const steps = [save(picture(1), NO_PICTURE), save(picture(5), picture(6), 'color')];
  for (const ops of [steps, [together(steps)]])
    expect(copiesIn(merged(colorRepainted, ...ops))).toMatchObject([picture(6)]);
});

test('layers that were moved as one all stay if one was repainted, and all move if its copy can', () => {
  const move = (color: number) =>
    together([save(picture(1), picture(1, 40)), save(picture(color), picture(color, 40), 'color')]);
  expect(merged(colorRepainted, move(5))).toBe(colorRepainted);
  const content = merged(colorRepainted, save(picture(5), picture(6), 'color'), move(6));
  expect(layersIn(content.sequences)).toMatchObject([picture(1, 40), picture(500), picture(6, 40)]);
});

test('a copy changes no clipping and parts no mask from its layer', () => {
  const layers = [
    layer('ink', picture(100)),
    layer('mask', { maskOf: id('ink'), ...picture(200) }),
    layer('shade', { clipped: true }),
  ];
  const before = shotOfLayers(...layers);
  const after = layersIn(merged(before, first, save(picture(7), picture(8), 'mask')).sequences);
  expect(after.slice(0, 3)).toEqual(layersIn(before.sequences));
  const plainAndHidden = { visible: false, clipped: false, maskOf: null };
  expect(after.slice(3)).toMatchObject([plainAndHidden, plainAndHidden]);
});

test('a new drawing keeps its place when the neighbour whose hold it set is gone', () => {
  const three = shot(sequence('sequence', [drawing('A'), drawing('B'), drawing('C')]));
  const op = together([
    { type: 'setHold', drawingId: id('B'), holdFrames: 4 },
    {
      type: 'addDrawing',
      sequenceId: id('sequence'),
      place: placeAfter(three.sequences[0]!.drawings, id('B')),
      drawing: drawing('drawing', [layer('ink')]),
    },
    save(NO_PICTURE, picture(1)),
  ]);
  const content = merged(applied(three, { type: 'deleteDrawing', drawingId: id('B'), saw: {} }), op);
  expect(content.sequences.map(({ drawings }) => names(drawings))).toEqual([['A', 'drawing', 'C']]);
  expect(layerIn(content, 'ink')).toMatchObject(picture(1));
});

test('the layers of a deleted drawing are recovered as one drawing, with their names, order and blending', () => {
  const three = shotOfLayers(layer('color'), layer('shade', { blendMode: 'multiply' }), layer('ink'));
  const ops = queued(
    three,
    ...['ink', 'color', 'shade'].map((name, i) => save(NO_PICTURE, picture(i), name)),
  );
  const content = merged(
    applied(three, { type: 'deleteDrawing', drawingId: id('drawing'), saw: {} }),
    ...ops,
  );
  expect(content.sequences[1]!.drawings).toMatchObject([
    { layers: [{ name: 'color' }, { name: 'shade', blendMode: 'multiply' }, { name: 'ink' }] },
  ]);
});

test('a full drawing or shot that took in rescued work can be deleted and brought back', () => {
  const layers = Array.from({ length: 255 }, (_, i) => layer(`${i}`));
  const others = Array.from({ length: 63 }, (_, i) => sequence(`other ${i}`));
  const full = shot(
    sequence('sequence', [drawing('drawing', [layer('ink', picture(100)), ...layers])]),
    ...others,
  );
  const content = merged(full, first, save(picture(7), picture(8), 'gone'));
  expect(content.sequences).toHaveLength(65);
  for (const doomed of [content.sequences[0]!, content.sequences[64]!]) {
    const op: Op = { type: 'deleteSequence', sequenceId: doomed.id, saw: picturesSeenIn(layersIn([doomed])) };
    expect(applied(content, ...queued(content, op, 'undo'))).toEqual(content);
  }
});

test('no limit refuses rescued work', () => {
  const full = shotOfLayers(
    layer('ink', picture(100)),
    ...Array.from({ length: 255 }, (_, i) => layer(`${i}`)),
  );
  expect(layersIn(merged(full, save(picture(1), picture(2))).sequences)).toHaveLength(257);
});

test('another film’s file is never rescued', () => {
  const bitmapKey = formatBitmapKey({ filmId: id('other film'), layerId: id('ink'), revision: 2 });
  expect(merged(repainted, save(picture(1), { bitmapKey, transform: IDENTITY }))).toBe(repainted);
});
