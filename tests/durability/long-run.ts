// `npm run prove durability -- [--seed N] [kills] [full-disks] [backups]`
import { parseArgs } from 'node:util';
import { proveBackups } from './backups.ts';
import { proveFullDisks } from './full-disks.ts';
import { proveKills } from './kills.ts';

const KILLS = 200;
/** Most of the time goes on starting the server again, so several share the kills, each with a data folder of its own. */
const SERVERS = 4;

async function proveManyKills(seed: number) {
  let kills = 0;
  const onKill = () => ++kills % 20 === 0 && console.error(`${kills} of ${KILLS} kills…`);
  const runs = Array.from({ length: SERVERS }, (_, i) =>
    proveKills(seed * SERVERS + i, KILLS / SERVERS, onKill),
  );
  // A finding is thrown only once every server has been stopped.
  await Promise.allSettled(runs);
  return Promise.all(runs);
}

const PROOFS: Record<string, (seed: number) => Promise<object>> = {
  kills: proveManyKills,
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
