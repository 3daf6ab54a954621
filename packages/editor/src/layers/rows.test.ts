import { randomLayers, sceneOf } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { carriedWith, dropAt, layerRows } from './rows.ts';

// 0 Top   1 Group   2 -Inner   3 --Deep   4 Mask   5 Masked   6 Bottom
const { layers } = sceneOf([
  { id: 'Bottom' },
  { id: 'Masked', mask: { id: 'Mask' } },
  { id: 'Group', children: [{ id: 'Inner', children: [{ id: 'Deep' }] }] },
  { id: 'Top' },
]);

function drop(dragged: string, row: number, depth = 0, collapsed: string[] = []) {
  return dropAt(layers, layerRows(layers, new Set(collapsed)), carriedWith(layers, [dragged]), {
    row,
    depth,
  });
}

test('rows run top first, and a collapsed group hides its layers', () => {
  const list = (...collapsed: string[]) =>
    layerRows(layers, new Set(collapsed)).map(({ layer, depth }) => '-'.repeat(depth) + layer.id);
  expect(list()).toEqual(['Top', 'Group', '-Inner', '--Deep', 'Mask', 'Masked', 'Bottom']);
  expect(list('Group')).toEqual(['Top', 'Group', 'Mask', 'Masked', 'Bottom']);
});

test('beyond either end of the list is that end', () => {
  expect(drop('Bottom', -3)).toEqual({ gap: 0, depth: 0, parentGroupId: null, after: 'Top' });
  expect(drop('Top', 20, 2)).toEqual({ gap: 7, depth: 0, parentGroupId: null, after: null });
});

test('at the end of nested groups, the pointer chooses the depth', () => {
  expect([-1, 0, 1, 2, 5].map((depth) => drop('Top', 4, depth))).toEqual([
    { gap: 4, depth: 0, parentGroupId: null, after: 'Masked' },
    { gap: 4, depth: 0, parentGroupId: null, after: 'Masked' },
    { gap: 4, depth: 1, parentGroupId: 'Group', after: null },
    { gap: 4, depth: 2, parentGroupId: 'Inner', after: null },
    { gap: 4, depth: 2, parentGroupId: 'Inner', after: null },
  ]);
});

test('the middle of a collapsed group is its top, and its lower edge is below it', () => {
  expect(drop('Top', 1.5, 0, ['Group'])).toEqual({
    gap: 2,
    depth: 1,
    parentGroupId: 'Group',
    after: 'Inner',
  });
  expect(drop('Top', 1.9, 0, ['Group'])).toEqual({ gap: 2, depth: 0, parentGroupId: null, after: 'Masked' });
});

test('nothing comes between a mask and its layer', () => {
  expect(drop('Bottom', 5)).toMatchObject({ gap: 4, after: 'Masked' });
});

test('no drop in any tree lands inside or after what is dragged, or outside the group that it shows', () => {
  for (let seed = 0; seed < 40; seed++) {
    const tree = sceneOf(randomLayers(seed)).layers;
    const byId = new Map(tree.map((layer) => [layer.id, layer]));
    const rows = layerRows(tree, new Set(tree.filter((_, i) => i % 3 === 0).map(({ id }) => id)));
    const faults = rows.flatMap(({ layer }) => {
      const carried = carriedWith(tree, [layer.id]);
      return Array.from({ length: 2 * rows.length + 1 }, (_, half) =>
        [0, 1, 4].map((depth) => dropAt(tree, rows, carried, { row: half / 2, depth })),
      )
        .flat()
        .filter(({ parentGroupId, after, depth }) => {
          const parent = rows.find((row) => row.layer.id === parentGroupId);
          const isSibling = after === null || byId.get(after)?.parentGroupId === parentGroupId;
          const isInGroup = parent
            ? parent.layer.kind === 'group' && parent.depth === depth - 1
            : depth === 0;
          return !isSibling || !isInGroup || carried.has(after ?? '') || carried.has(parentGroupId ?? '');
        });
    });
    expect(faults, `seed ${seed}`).toEqual([]);
  }
});
