import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { SeedResult } from './run-seed.ts';
import type { Sabotage } from './sabotage.ts';
import type { Tally } from './world.ts';

/** One thread's work. */
export interface Share {
  readonly seeds: readonly number[];
  readonly sabotage?: Sabotage | undefined;
  readonly withStories?: boolean;
}

export const seedsFrom = (first: number, count: number) => Array.from({ length: count }, (_, i) => first + i);

export async function runSeeds(
  { seeds, ...options }: Share,
  threads = 1,
  onResult?: (result: SeedResult) => void,
): Promise<SeedResult[]> {
  const results: SeedResult[] = [];
  const runShare = (thread: number) => {
    const workerData: Share = { ...options, seeds: seeds.filter((_, i) => i % threads === thread) };
    const worker = new Worker(new URL('./seed-worker.ts', import.meta.url), { workerData, execArgv: [] });
    worker.on('message', (result: SeedResult) => {
      results.push(result);
      onResult?.(result);
    });
    return once(worker, 'exit');
  };
  await Promise.all(seedsFrom(0, Math.min(threads, seeds.length)).map(runShare));
  return results;
}

export function totalOf(results: readonly SeedResult[]): Tally {
  const total: Tally = {};
  for (const { tally } of results)
    for (const [what, count] of Object.entries(tally)) total[what] = (total[what] ?? 0) + count;
  return total;
}
