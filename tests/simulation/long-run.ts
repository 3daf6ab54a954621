import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSeeds, seedsFrom, totalOf } from './run-seeds.ts';
import { SABOTAGE, type Sabotage } from './sabotage.ts';

const USAGE = `Options: --seeds COUNT (10000), --from FIRST (1), --threads COUNT (one for each core),
--story SEED to print all that happens in one seed, --break ${Object.keys(SABOTAGE).join('|')}`;

function refuse(): never {
  console.error(USAGE);
  process.exit(2);
}

function readOptions() {
  const text = { type: 'string' } as const;
  const count = (given: string) => (/^[1-9]\d{0,8}$/.test(given) ? Number(given) : refuse());
  try {
    const { values } = parseArgs({
      options: { seeds: text, from: text, threads: text, story: text, break: text },
    });
    if (values.break !== undefined && !Object.hasOwn(SABOTAGE, values.break)) refuse();
    return {
      seeds: count(values.seeds ?? '10000'),
      from: count(values.from ?? '1'),
      threads: count(values.threads ?? String(availableParallelism())),
      story: values.story === undefined ? undefined : count(values.story),
      break: values.break as Sabotage | undefined,
    };
  } catch {
    return refuse();
  }
}

const options = readOptions();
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
