import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSeeds, seedsFrom, totalOf } from './run-seeds.ts';
import { SABOTAGE, type Sabotage } from './sabotage.ts';

const USAGE = `Options: --seeds COUNT (10000), --from FIRST (1), --threads COUNT (one for each core),
--story SEED to print all that happens in one seed, --break ${Object.keys(SABOTAGE).join('|')}`;

const count = z.coerce.number().int().min(1);
const optionsSchema = z.strictObject({
  seeds: count.default(10_000),
  from: count.default(1),
  threads: count.default(availableParallelism()),
  story: count.optional(),
  break: z.enum(Object.keys(SABOTAGE) as Sabotage[]).optional(),
});

const flags = Object.fromEntries(
  Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
);
const { data: options } = optionsSchema.safeParse({ ...parseArgs({ options: flags, strict: false }).values });
if (!options) {
  console.error(USAGE);
  process.exit(2);
}

const seeds = options.story ? [options.story] : seedsFrom(options.from, options.seeds);
const startMs = performance.now();
let done = 0;
const results = await runSeeds(
  { seeds, sabotage: options.break, withStories: options.story !== undefined },
  options.threads,
  ({ seed, problems, story }) => {
    for (const line of story) console.log(line);
    if (problems.length > 0) console.log(`Seed ${seed} failed: ${[...new Set(problems)].join(' ')}`);
    if (++done % 1_000 === 0) console.log(`${done} of ${seeds.length} seeds`);
  },
);

const failed = results.filter(({ problems }) => problems.length > 0).length;
if (!options.story) {
  for (const [what, total] of Object.entries(totalOf(results)).sort(([a], [b]) => a.localeCompare(b)))
    console.log(`${total.toLocaleString('en').padStart(12)}  ${what}`);
}
console.log(
  `${failed} of ${results.length} seeds failed, in ${Math.round((performance.now() - startMs) / 1_000)} s.`,
);
process.exitCode = failed > 0 || results.length < seeds.length ? 1 : 0;
