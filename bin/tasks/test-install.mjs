import { ensureFfmpeg } from '../launcher/ffmpeg.mjs';
import { condaProgram } from '../launcher/conda-program.mjs';
import { prepareCheckout } from '../launcher/pegbar-command.mjs';
import { runInSeries } from '../launcher/processes.mjs';
import { ensureChromium } from './chromium.mjs';

const fromConda = (name) =>
  condaProgram(
    {
      title: name,
      spec: name,
      folder: name,
      program: `bin/${name}`,
      advice: `The install tests need ${name}`,
    },
    process.env,
  );

/** Installs Pegbar outside the checkout, uses it there, and checks the files in deploy/. */
export async function runInstallTests(args) {
  const tools = await prepareCheckout();
  await ensureFfmpeg(process.env);
  await ensureChromium(process.env);
  const env = { TEST_CADDY: await fromConda('caddy'), TEST_COMPOSE: await fromConda('docker-compose') };
  return runInSeries(tools.tool('@playwright/test', 'test', '--config', 'tests/install', ...args), { env });
}
