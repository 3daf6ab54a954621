import { join } from 'node:path';
import { prepareCheckout, prepareWebApp } from '../launcher/pegbar-command.mjs';
import { ROOT } from '../launcher/places.mjs';
import { runInSeries } from '../launcher/processes.mjs';
import { Failure } from '../launcher/report.mjs';

const PROOFS = ['simulation', 'durability', 'peers', 'webkit', 'monkey', 'fuzz', 'limits'];

/** The long runs of the proofs: all of them, or the one named, which gets the words after its name. */
export async function runProofs([name, ...args]) {
  if (name !== undefined && !PROOFS.includes(name)) {
    throw new Failure(`There is no proof called "${name}". Choose from: ${PROOFS.join(', ')}.`);
  }
  const tools = await prepareCheckout();
  let code = 0;
  for (const proof of name ? [name] : PROOFS) {
    if (proof === 'webkit') await prepareWebApp(tools);
    code = (await runInSeries(tools.node(join(ROOT, 'tests', proof, 'long-run.ts'), ...args))) || code;
  }
  return code;
}
