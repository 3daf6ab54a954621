import { expect, test } from 'vitest';
import { numberedRuns } from './numbered-runs.ts';

test.each([
  ['10 2 1', ['1 2 10']],
  ['walk_10 walk_009 Walk_11', ['walk_009 walk_10 Walk_11']],
  ['sc2_1 sc1_2 sc1_1 sc2_2', ['sc1_1 sc1_2', 'sc2_1 sc2_2']],
  ['a/1 b/1 a/2 b/2', ['a/1 a/2', 'b/1 b/2']],
  ['1-fill 1-line 2-fill 2-line', ['1-fill 2-fill', '1-line 2-line']],
  ['2-noon 1-dawn 3-dawn 4-noon', ['1-dawn 2-noon 3-dawn 4-noon']],
  ['2a 1 2 1a', ['1 1a 2 2a']],
  ['noon dawn', ['dawn noon']],
  ['1 2 paper', ['1 2', 'paper']],
])('the images %s are the runs %j', (names, runs) => {
  const found = numberedRuns(names.split(' ').map((name) => `${name}.png`));
  expect(found.map(({ paths }) => paths.join(' ').replaceAll('.png', ''))).toEqual(runs);
});
