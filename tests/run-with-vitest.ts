import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startVitest } from 'vitest/node';

const USAGE = 'Options: --seeds COUNT, --from FIRST, --only "words in a test’s name"';
/** Past this, Node ends the run. */
const HEAP_MB = 2_048;

function readOptions(usualSeeds: number) {
  const text = { type: 'string' } as const;
  try {
    const { values } = parseArgs({ options: { seeds: text, from: text, only: text } });
    const { seeds = String(usualSeeds), from = '1', only = '' } = values;
    if ([seeds, from].every((count) => /^[1-9]\d{0,8}$/.test(count))) return { seeds, from, only };
  } catch {
    // An unknown option gets the same answer as a bad count.
  }
  console.error(USAGE);
  process.exit(2);
}

/** Runs a proof that is written as tests, on one core and with a capped heap. `file` is a path from `tests`. */
export async function runWithVitest(file: string, usualSeeds = 1): Promise<void> {
  const { seeds, from, only } = readOptions(usualSeeds);
  const vitest = await startVitest([], {
    root: join(import.meta.dirname, '..'),
    config: false,
    watch: false,
    include: [`tests/${file}`],
    testNamePattern: only,
    reporters: ['verbose'],
    hookTimeout: 60_000,
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    env: { PEGBAR_SEEDS: seeds, PEGBAR_FIRST_SEED: from },
  });
  await vitest.close();
}
