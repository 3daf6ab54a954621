// What the root package.json's scripts run.
import { join } from 'node:path';
import { prepareCheckout, prepareWebApp, runPegbar } from './launcher/pegbar-command.mjs';
import { ROOT } from './launcher/places.mjs';
import { run, stopWithParent } from './launcher/processes.mjs';
import { exitWith } from './launcher/report.mjs';
import { develop } from './tasks/dev.mjs';
import { runInstallTests } from './tasks/test-install.mjs';
import { ensureChromium } from './tasks/chromium.mjs';
import { preparePackage } from './tasks/prepare.mjs';
import { runProofs } from './tasks/prove.mjs';
import { runClusterTests } from './tasks/test-cluster.mjs';
import { runTests } from './tasks/test.mjs';

// npm moves to the root before it runs a script, but paths in the arguments start where the user was.
const cwd = process.env.INIT_CWD ?? process.cwd();

async function runWithBrowser(script, args) {
  const tools = await prepareCheckout();
  await ensureChromium(process.env);
  await prepareWebApp(tools);
  return run(tools.node(join(ROOT, script), ...args), { cwd });
}

const TASKS = {
  start: (args) => runPegbar(['serve', ...args], cwd),
  dev: (args) => develop(args, cwd),
  test: runTests,
  'test:cluster': runClusterTests,
  'test:install': runInstallTests,
  prepare: preparePackage,
  prove: runProofs,
  format: async () => run((await prepareCheckout()).tool('prettier', '--write', '--log-level=warn', '.')),
  bench: (args) => runWithBrowser('bench/main.ts', args),
  sample: async () => run((await prepareCheckout()).node(join(ROOT, 'sample-film/draw-film.ts'))),
  pictures: (args) => runWithBrowser('sample-film/readme-pictures.ts', args),
};

const [name, ...args] = process.argv.slice(2);
stopWithParent();
await exitWith(() => TASKS[name](args));
