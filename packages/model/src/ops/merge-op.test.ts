import { expect, test } from 'vitest';
import { layersIn, type ShotContent } from '../content.ts';
import { formatBitmapKey, IDENTITY, NO_PICTURE, type Picture } from '../picture.ts';
import { applied, at, id, layer, layerIn, outline, picture, shotOfLayers } from '../testing/examples.ts';
import { shotLength } from '../timing.ts';
import { mergeOp } from './merge-op.ts';
import { together, type Op } from './op.ts';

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
  const remove: Op = { type: 'deleteLayer', ...at('ink'), saw: { [id('ink')]: picture(1) } };
  for (const op of [save(picture(1), picture(1, 40)), save(picture(1), NO_PICTURE), remove]) {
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
