import { expect, test } from 'vitest';
import {
  changesBetween,
  drawingCopier,
  drawingsIn,
  findDrawing,
  layersIn,
  mergeOp,
  picturesLeavingWith,
  repeatOf,
  together,
  unlinkStep,
  type Op,
  type ShotContent,
} from './index.ts';
import { applied, drawing, id, layer, picture, refusalOf, sequence, shot } from './testing/examples.ts';
import { brokenInvariants, Random } from './testing/index.ts';

const first = drawing('first', [layer('line', picture(1))]);
const linked = shot(
  sequence('mouth', [first, repeatOf(first, { id: id('second') }), repeatOf(first, { id: id('third') })]),
);
const random = new Random(1);
const newId = () => random.id();
const node = (content: ShotContent, name: string) => findDrawing(content, id(name))!.drawing;

/** Each drawing's layers, by the revisions of their files. */
const revisions = (content: ShotContent) =>
  drawingsIn(content.sequences).map(({ layers }) =>
    layers.map(({ bitmapKey }) => Number(/(\d+)\.png/.exec(bitmapKey ?? '')?.[1] ?? 0)),
  );
const paint = (on: string, from: number, to: number): Op => ({
  type: 'setBitmap',
  drawingId: id(on),
  layerId: id('line'),
  saw: picture(from),
  picture: picture(to),
});
const remove = (content: ShotContent, name: string): Op => ({
  type: 'deleteDrawing',
  drawingId: id(name),
  saw: picturesLeavingWith(content, [node(content, name)]),
});

function merged(content: ShotContent, ...ops: Op[]): ShotContent {
  const after = ops.reduce((current, op) => mergeOp(current, op).content, content);
  expect(brokenInvariants(after)).toEqual([]);
  return after;
}

test('paint on one linked drawing is on all, and is one changed record', () => {
  const after = applied(linked, paint('second', 1, 2));
  expect(revisions(after)).toEqual([[2], [2], [2]]);
  expect(changesBetween(linked, after)).toMatchObject({
    drawings: { put: [] },
    layers: { put: [{ id: id('line') }], deleted: [] },
  });
});

test('deleting the first leaves the others whole, and touches no layer', () => {
  const after = applied(linked, remove(linked, 'first'));
  expect(revisions(applied(after, paint('third', 1, 2)))).toEqual([[2], [2]]);
  expect(changesBetween(linked, after).layers).toEqual({ put: [], deleted: [] });
});

test.each(['first', 'second'])('unlinking the %s leaves it as it looked, and the others linked', (name) => {
  const after = applied(linked, unlinkStep(node(linked, name), newId), paint('third', 1, 2));
  expect(revisions(after)).toEqual(name === 'first' ? [[1], [2], [2]] : [[2], [1], [2]]);
});

test.each(['first', 'second'])('late paint on the %s, deleted meanwhile, lands on the others', (name) => {
  const addLayer: Op = {
    type: 'addLayer',
    drawingId: id(name),
    place: { after: id('line') },
    layer: layer('new', picture(9)),
  };
  const after = merged(linked, remove(linked, name), paint(name, 1, 2), paint(name, 2, 3), addLayer);
  expect(revisions(after)).toEqual([
    [3, 9],
    [3, 9],
  ]);
});

test('late paint on a drawing that was unlinked meanwhile lands on those that it was linked with', () => {
  const after = merged(linked, unlinkStep(node(linked, 'first'), newId), paint('first', 1, 2));
  expect(revisions(after)).toEqual([[1], [2], [2]]);
});

test('late paint that collides is one conflict copy, which deleting a repeat does not take', () => {
  const mine = applied(linked, paint('second', 1, 3));
  const after = merged(linked, paint('first', 1, 2), paint('second', 1, 3), remove(mine, 'second'));
  expect(revisions(after)).toEqual([
    [2, 3],
    [2, 3],
  ]);
  expect(layersIn(after.sequences).filter(({ conflictOf }) => conflictOf)).toHaveLength(1);
});

test('when people each delete another of the drawings, the artwork stays in one', () => {
  const after = merged(linked, ...['first', 'second', 'third'].map((name) => remove(linked, name)));
  expect(revisions(after)).toEqual([[1]]);
});

test('a claim holds a layer in every drawing that shows it, and keeps its own drawing linked', () => {
  const claims = [{ drawingId: id('first'), layerId: id('line'), userId: 'ann', name: 'Ann' }];
  const reasonFor = (op: Op) => mergeOp(linked, op, claims).refusal?.reason;
  expect(reasonFor(paint('third', 1, 2))).toBe('claimed');
  expect(reasonFor(unlinkStep(node(linked, 'first'), newId))).toBe('claimed');
  expect(reasonFor(remove(linked, 'third'))).toBeUndefined();
});

test('copies are linked with each other, and not with their originals', () => {
  const drawings = linked.sequences[0]!.drawings.slice(1).map(drawingCopier(newId));
  const copied = applied(linked, {
    type: 'addSequence',
    place: { after: id('mouth') },
    sequence: sequence('copy', drawings),
  });
  const { id: drawingId, layers } = copied.sequences[1]!.drawings[1]!;
  const after = applied(copied, {
    type: 'setBitmap',
    drawingId,
    layerId: layers[0]!.id,
    saw: picture(1),
    picture: picture(2),
  });
  expect(revisions(after)).toEqual([[1], [1], [1], [2], [2]]);
});

test('a repeat needs its cel, and no op can bring other layers under the name of one', () => {
  const add = (added: typeof first): Op =>
    together([{ type: 'addDrawing', sequenceId: id('mouth'), place: { after: null }, drawing: added }]);
  const rival = drawing('rival', [layer('other', picture(5))], { celId: id('first') });
  expect(refusalOf(linked, add(repeatOf(drawing('gone'), { id: id('new') })))).toMatch(/^missing/);
  expect(refusalOf(linked, add(rival))).toMatch(/^invalid/);
  expect(refusalOf(linked, add({ ...rival, isRepeat: true }))).toMatch(/^invalid/);
});
