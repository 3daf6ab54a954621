import { afterAll, beforeAll, expect, test } from 'vitest';
import { runMergeSeed } from './merge-only.ts';
import { runSeed } from './run-seed.ts';
import { runSeeds, seedsFrom, totalOf } from './run-seeds.ts';
import type { Sabotage } from './sabotage.ts';
import { SimulatedServer } from './simulated-server.ts';

const SLOW = { timeout: 180_000 };

/** Each of these once found a fault. Add any that `long-run.ts` reports. */
const KEPT_SEEDS: number[] = [];
const KEPT_MERGE_SEEDS = [807, 1_331, 2_034];

let server: SimulatedServer;
beforeAll(async () => void (server = await SimulatedServer.create()));
afterAll(() => server.close());

test('devices converge and keep every journalled stroke, whatever goes wrong', SLOW, async () => {
  const results = [];
  for (const seed of [...seedsFrom(1, 12), ...KEPT_SEEDS]) results.push(await runSeed(server, seed));
  expect(results.flatMap(({ seed, problems }) => problems.map((each) => `Seed ${seed}: ${each}`))).toEqual(
    [],
  );
  expect(Object.keys(totalOf(results))).toEqual(
    expect.arrayContaining([
      'lost request',
      'lost answer',
      'repeated request',
      'delayed request',
      'dropped push',
      'write refused by a lock',
      'take-over',
      'holder away until the lock expired',
      'Draw together on',
      'crash between writes',
      'server restart',
      'conflict copy',
      'recovered layer',
      'undo',
    ]),
  );
});

test('the merge rules keep every stroke, in many more runs of edits', SLOW, () => {
  expect([...seedsFrom(1, 400), ...KEPT_MERGE_SEEDS].filter((seed) => runMergeSeed(seed).length > 0)).toEqual(
    [],
  );
});

test('a seed tells the same story each time', SLOW, async () => {
  // A seed makes the same ids each time, which a server that has run it would find taken.
  const runAfresh = async () => {
    const fresh = await SimulatedServer.create();
    return runSeed(fresh, 3).finally(() => fresh.close());
  };
  const [first, second] = [await runAfresh(), await runAfresh()];
  expect(first.story.length).toBeGreaterThan(50);
  expect(second.story).toEqual(first.story);
});

test.each<[Sabotage, string]>([
  ['resend-check', 'An op was applied twice.'],
  ['conflict-check', 'Strokes were lost'],
])('it fails when the %s is broken', SLOW, async (sabotage, problem) => {
  const results = await runSeeds({ seeds: seedsFrom(1, 100), sabotage });
  expect(results.flatMap(({ problems }) => problems)).toContainEqual(expect.stringContaining(problem));
});
