import { join } from 'node:path';
import { ensureFfmpeg } from '../launcher/ffmpeg.mjs';
import { prepareCheckout, prepareWebApp } from '../launcher/pegbar-command.mjs';
import { ROOT } from '../launcher/places.mjs';
import { runInSeries, runQuietly } from '../launcher/processes.mjs';
import { Failure, say, secondsSince } from '../launcher/report.mjs';
import { ensureChromium } from './chromium.mjs';

const TYPED_PROJECTS = ['.', 'apps/studio', 'bin'];

const STEPS_WITH_A_SERVER = new Set(['unit', 'native', 'browser']);

/** These leave most cores idle, so a full run has them go on beside the others. */
const ONE_CORE_STEPS = ['format', 'bundles'];

const studioScript = (tools, name, args) => tools.npm('run', name, '--workspace=apps/studio', '--', ...args);

/** Each gives the commands to run, after any set-up that they need. The quickest come first. */
const STEPS = {
  format: (tools, args) => [tools.tool('prettier', '--check', ...(args.length > 0 ? args : ['.']))],
  lint: (tools, args) => [tools.tool('oxlint', '--type-aware', '--deny-warnings', ...args)],
  types: (tools, args) => TYPED_PROJECTS.map((project) => tools.tool('typescript', '-p', project, ...args)),
  unused: (tools, args) => [tools.tool('knip', ...args)],
  unit: (tools, args) => [tools.tool('vitest', 'run', ...args)],
  native: (tools, args) => [studioScript(tools, 'test:native', args)],
  bundles: (tools, args) => [studioScript(tools, 'check:native', args)],
  browser: async (tools, args) => {
    await ensureChromium(process.env);
    await prepareWebApp(tools);
    return [tools.tool('@playwright/test', 'test', ...args)];
  },
};

/** `lint types` picks steps. After a single step, the other words go to its tool: `unit timing`. */
export function chooseSteps(words) {
  const all = Object.keys(STEPS);
  const firstOther = words.findIndex((word) => !all.includes(word));
  if (firstOther < 0) return { names: words.length > 0 ? words : all, args: [] };
  if (firstOther === 1) return { names: words.slice(0, 1), args: words.slice(1) };
  throw new Failure(`There is no test step "${words[firstOther]}": choose from ${all.join(', ')}.`);
}

/** `runCommand` gives whether a command passed. */
async function runStep(name, commands, runCommand) {
  const startMs = performance.now();
  let passed = true;
  for (const command of await commands()) if (!(await runCommand(command))) passed = false;
  return { name, passed, seconds: secondsSince(startMs) };
}

/** Its output shows only if it fails, so that it does not mix with that of the step in front. */
function runAside(name, command) {
  return runQuietly(command, `The step "${name}" failed.`).then(
    () => true,
    (error) => (say(error.message), false),
  );
}

/** A failed step does not stop the later ones, so that one run shows all that is wrong. */
export async function runTests(words) {
  const { names, args } = chooseSteps(words);
  // The tests start the server about a hundred times.
  process.env.NODE_COMPILE_CACHE ??= join(ROOT, 'node_modules/.cache/node');
  const toolchain = await prepareCheckout();
  if (names.some((name) => STEPS_WITH_A_SERVER.has(name))) await ensureFfmpeg(process.env);
  const commandsOf = (name) => () => STEPS[name](toolchain, args);

  const aside = words.length === 0 ? ONE_CORE_STEPS : [];
  const asideResults = Promise.all(
    aside.map((name) => runStep(name, commandsOf(name), (command) => runAside(name, command))),
  );
  const results = [];
  for (const name of names.filter((each) => !aside.includes(each))) {
    // Two runs of Expo in one checkout share its caches.
    if (name === 'browser') await asideResults;
    say(`\n── ${name} ──`);
    results.push(
      await runStep(name, commandsOf(name), async (command) => (await runInSeries(command)) === 0),
    );
  }
  results.push(...(await asideResults));
  say('');
  for (const { name, passed, seconds } of results)
    say(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  return results.every(({ passed }) => passed) ? 0 : 1;
}
