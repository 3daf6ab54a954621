// `npm run prove durability -- [--seed N] [kills] [full-disks] [backups]`
import { parseArgs } from 'node:util';
import { proveBackups } from './backups.ts';
import { proveFullDisks } from './full-disks.ts';
import { proveKills } from './kills.ts';

const PROOFS: Record<string, (seed: number) => Promise<object>> = {
  kills: (seed) => proveKills(seed, 200),
  'full-disks': (seed) => proveFullDisks(seed, 200),
  backups: (seed) => proveBackups(seed, 20),
};

const { values, positionals } = parseArgs({
  options: { seed: { type: 'string', default: '1' } },
  allowPositionals: true,
});
const names = positionals.length > 0 ? positionals : Object.keys(PROOFS);
if (!/^\d+$/.test(values.seed) || names.some((name) => !Object.hasOwn(PROOFS, name))) {
  console.error(`Give a whole number as --seed, and any of: ${Object.keys(PROOFS).join(', ')}.`);
  process.exit(2);
}

for (const name of names) {
  console.error(`Proving ${name}, with seed ${values.seed}…`);
  const startMs = Date.now();
  const figures = await PROOFS[name]!(Number(values.seed));
  console.log(`${name}: no findings in ${Math.round((Date.now() - startMs) / 1000)} s`, figures);
}
