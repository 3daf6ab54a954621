import { expect, test } from 'vitest';
import { blankSequence, copyOfDrawing, emptyDrawingLike } from './new-records.ts';
import type { NewDrawing } from './ops/op.ts';
import { NO_PICTURE } from './picture.ts';
import { applied, drawing, id, layer, picture, sequence, shot } from './testing/examples.ts';
import { Random } from './testing/index.ts';

const random = new Random(1);
const newId = () => random.id();

const layers = [
  layer('bird', { kind: 'group' }),
  layer('photo', { kind: 'image', parentGroupId: id('bird'), opacity: 0.5, ...picture(1, 40) }),
  layer('mask', { parentGroupId: id('bird'), maskOf: id('photo'), ...picture(2) }),
  layer('shade', { clipped: true, alphaLocked: true, ...picture(3) }),
  layer('late', { conflictOf: id('shade'), ...picture(4) }),
];
const start = shot(sequence('A', [drawing('1', layers, { holdFrames: 3, hidden: true })]));
const original = start.sequences[0]!.drawings[0]!;

/** As the shot holds it, once it is added beside the original. */
function added(next: NewDrawing) {
  const content = applied(start, {
    type: 'addDrawing',
    sequenceId: id('A'),
    place: { after: id('1') },
    drawing: next,
  });
  return content.sequences[0]!.drawings[1]!;
}

test('a blank sequence has one drawing with one layer, ready to draw on', () => {
  expect(shot(blankSequence('Ball', newId)).sequences).toMatchObject([
    {
      name: 'Ball',
      hidden: false,
      loop: false,
      drawings: [
        {
          holdFrames: 2,
          hidden: false,
          layers: [{ name: 'Layer 1', kind: 'paint', visible: true, opacity: 1, ...NO_PICTURE }],
        },
      ],
    },
  ]);
});

test('a copy shares its files, and its groups and masks point into the copy', () => {
  const copy = added(copyOfDrawing(original, newId));
  const [bird, photo] = copy.layers;
  expect(copy).toMatchObject({ holdFrames: 3, hidden: true });
  expect(copy.layers).toMatchObject([
    { name: 'bird' },
    { name: 'photo', parentGroupId: bird!.id, ...picture(1, 40) },
    { name: 'mask', parentGroupId: bird!.id, maskOf: photo!.id, ...picture(2) },
    { name: 'shade', ...picture(3) },
    { name: 'late', conflictOf: null, ...picture(4) },
  ]);
});

test('the next drawing has the same hold and layers, empty, and nothing that would keep paint from showing', () => {
  const next = added(emptyDrawingLike(original, newId));
  expect(next).toMatchObject({ holdFrames: 3, hidden: false });
  expect(next.layers).toMatchObject([
    { name: 'bird', kind: 'group' },
    { name: 'photo', kind: 'paint', opacity: 0.5, parentGroupId: next.layers[0]!.id, ...NO_PICTURE },
    { name: 'shade', clipped: true, alphaLocked: false, ...NO_PICTURE },
  ]);
});
