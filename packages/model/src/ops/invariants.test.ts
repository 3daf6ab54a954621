import { expect, test } from 'vitest';
import type { LayerNode } from '../content.ts';
import { id, layer, picture, shotOfLayers } from '../testing/examples.ts';
import { brokenInvariants } from './invariants.ts';

const sound = shotOfLayers(layer('a'), layer('b'), layer('c'));

test.each<[string, Partial<LayerNode>]>([
  ['is used twice', { id: id('drawing') }],
  ['does not sort after its neighbour', { order: 'a0' }],
  ['has a bad name', { name: '' }],
  ['has an opacity of', { opacity: 2 }],
  ['is not in a group of its drawing', { parentGroupId: id('a') }],
  ['inside itself', { kind: 'group', parentGroupId: id('c') }],
  ['is a group with pixels', { kind: 'group', ...picture(1) }],
  ["shows another film's file", { bitmapKey: 'films/other/layers/c/1.png' }],
  ['is not directly above the layer that it masks', { maskOf: id('a') }],
  ['is a group and a mask', { kind: 'group', maskOf: id('b') }],
])('the invariants notice a layer that %s', (problem, damage) => {
  const sequence = sound.sequences[0]!;
  const drawing = sequence.drawings[0]!;
  const layers = drawing.layers.with(2, { ...drawing.layers[2]!, ...damage });
  const damaged = { ...sound, sequences: [{ ...sequence, drawings: [{ ...drawing, layers }] }] };
  expect(brokenInvariants(damaged)).toEqual([expect.stringContaining(problem)]);
});
