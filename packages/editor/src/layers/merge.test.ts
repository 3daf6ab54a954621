import { translation } from '@pegbar/render';
import { filled, largestDifference, type LayerSpec } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { INK, testStudio } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import { layeredShot } from './testing/layered-shot.ts';

const { openShot } = testStudio();

const square = (name: string, x: number, more?: LayerSpec): LayerSpec => ({
  name,
  pixels: filled([200, 20 + 8 * x, 90, 0.8], 10, 10),
  transform: translation(x, 0),
  ...more,
});
const BACKDROP = [{ pixels: filled([40, 160, 220, 1], 30, 30) }];
const [A, B, C] = [square('A', 0), square('B', 4), square('C', 8)];
const multiply = { blendMode: 'multiply' } as const;

test('merging squares at 50 % and 25 % gives one layer at 100 %, with alphas of 128 and 64', async () => {
  const shot = layeredShot(await openShot());
  const pixels = filled([255, 0, 0, 1], 10, 10);
  shot.build([square('Low', 0, { pixels, opacity: 0.5 }), square('High', 20, { pixels, opacity: 0.25 })]);
  shot.select('High', 'Low');
  shot.commands.merge(shot.ask);
  expect(shot.layers()).toMatchObject([{ name: 'Low', opacity: 1 }]);
  expect(shot.selected()).toEqual(['Low']);
  expect(await shot.save()).toBe('saved');

  const elsewhere = await shot.openElsewhere();
  expect(Math.abs((await elsewhere.pixel(5, 5))[3]! - 128)).toBeLessThanOrEqual(1);
  expect(Math.abs((await elsewhere.pixel(25, 5))[3]! - 64)).toBeLessThanOrEqual(1);
});

test.each<[string, LayerSpec[], string[], string[]]>([
  ['one layer merges down', [A, B, C], ['C'], ['B', 'A']],
  ['a group is flattened', [A, { name: 'G', opacity: 0.5, children: [B, C] }], ['G'], ['G', 'A']],
  ['a mask is applied', [A, { ...B, mask: C }], ['C'], ['B', 'A']],
  [
    'two multiply layers',
    [
      { ...A, ...multiply },
      { ...B, ...multiply },
    ],
    ['B'],
    ['A'],
  ],
  [
    'a clipped blend joins its faded base, under another clipped layer',
    [
      { ...A, opacity: 0.5 },
      { ...B, ...multiply, clipped: true },
      { ...C, clipped: true },
    ],
    ['B'],
    ['C', 'A'],
  ],
  [
    'two clipped layers stay clipped',
    [A, { ...B, clipped: true }, { ...C, clipped: true }],
    ['C'],
    ['B', 'A'],
  ],
  ['an empty layer lies between', [A, { name: 'Empty' }, C], ['A', 'C'], ['Empty', 'A']],
  ['pixels lie off the canvas', [square('Off', -12), A], ['A'], ['Off']],
])('merge keeps the picture without asking: %s', async (_, specs, selection, outline) => {
  const shot = layeredShot(await openShot());
  shot.build(specs, BACKDROP);
  const before = shot.picture();
  shot.commands.merge(shot.ask, shot.ids(...selection));
  expect(shot.outline()).toEqual(outline);
  expect(largestDifference(before, shot.picture())).toBeLessThanOrEqual(2);
});

test('a blend merges without a question if nothing but paper lies below', async () => {
  const shot = layeredShot(await openShot());
  shot.build([A, { ...B, ...multiply }]);
  shot.commands.merge(shot.ask);
  expect(shot.layers()).toMatchObject([{ name: 'A', blendMode: 'normal' }]);
});

test.each<[string, LayerSpec[], string[]]>([
  ['“B” blends with artwork below', [A, { ...B, ...multiply }], ['B']],
  ['“B” is hidden', [A, { ...B, visible: false }], ['A', 'B']],
  ['“B” lies between', [A, B, C], ['A', 'C']],
  ['“C” is not selected, and will be clipped', [A, B, { ...C, clipped: true }], ['B']],
  ['“C” and “B” are not clipped to the same layer', [A, { ...B, clipped: true }, C], ['C']],
  ['Only some of these layers are in “G”', [A, { name: 'G', opacity: 0.5, children: [B] }], ['A', 'B']],
  ['“B” lies between', [{ name: 'G', visible: false, children: [A, B, C] }], ['A', 'C']],
])('merge asks first: %s', async (reason, specs, selection) => {
  const shot = layeredShot(await openShot());
  shot.build(specs, BACKDROP);
  const count = shot.layers().length;
  shot.commands.merge(shot.ask, shot.ids(...selection));
  expect(shot.questions.map((each) => each.reason)).toEqual([expect.stringContaining(reason)]);
  expect(shot.layers()).toHaveLength(count);
  shot.questions[0]!.proceed();
  expect(shot.layers()).toHaveLength(count - 1);
});

test('layers whose pixels cannot be had are left as they are', async () => {
  const first = await openShot();
  first.pen.stroke([100, 100], [300, 100]);
  first.editor.layers.add();
  await first.save();
  const shot = layeredShot(
    await first.openElsewhere({
      network: (request, send) => (/media/.test(request) ? OFFLINE(request, send) : send()),
    }),
  );
  shot.commands.merge(shot.ask);
  await shot.idle();
  expect(shot.messages).toEqual(['These layers have not loaded yet, so they cannot be merged.']);
  expect(shot.outline()).toEqual(['Layer 2', 'Layer 1']);
  expect(await first.pixel(200, 100)).toEqual(INK);
});
