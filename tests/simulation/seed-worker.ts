import { parentPort, workerData } from 'node:worker_threads';
import type { Share } from './run-seeds.ts';
import { sabotage } from './sabotage.ts';

/** A new data folder now and then keeps the database, and the memory that holds it, small. */
const SEEDS_ON_ONE_SERVER = 200;

const share = workerData as Share;
if (share.sabotage) sabotage(share.sabotage);
const [{ runSeed }, { runMergeSeed }, { SimulatedServer }] = await Promise.all([
  import('./run-seed.ts'),
  import('./merge-only.ts'),
  import('./simulated-server.ts'),
]);

let hasFailed = false;
for (let from = 0; from < share.seeds.length && !hasFailed; from += SEEDS_ON_ONE_SERVER) {
  const server = await SimulatedServer.create();
  try {
    for (const seed of share.seeds.slice(from, from + SEEDS_ON_ONE_SERVER)) {
      const result = await runSeed(server, seed);
      // Not with sabotage, which the whole simulation must find by itself.
      const inRules = share.sabotage
        ? []
        : runMergeSeed(seed).map((problem) => `In merge-only.ts: ${problem}`);
      const problems = [...result.problems, ...inRules];
      parentPort!.postMessage({ ...result, problems, story: share.withStories ? result.story : [] });
      // One is enough to show that a fault is noticed.
      if ((hasFailed = share.sabotage !== undefined && problems.length > 0)) break;
    }
  } finally {
    await server.close();
  }
}
process.exit();
