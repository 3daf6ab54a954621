import { realpathSync } from 'node:fs';
import { join } from 'node:path';
import { prepareCheckout } from '../launcher/pegbar-command.mjs';
import { ROOT } from '../launcher/places.mjs';
import { run } from '../launcher/processes.mjs';
import { ensureWebApp } from '../launcher/web-app.mjs';

/** npm also runs `prepare` after it installs a checkout's own dependencies, when no package is wanted. */
function wantsPackage() {
  const { npm_command: command, npm_config_local_prefix: project, npm_config_global: global } = process.env;
  if (command === 'pack' || command === 'publish' || global === 'true') return true;
  return project === undefined || realpathSync(project) !== realpathSync(ROOT);
}

/** Builds what `npm pack` packs. It is `prepare`, since npm runs no `prepack` for a git address. */
export async function preparePackage() {
  if (!wantsPackage()) return 0;
  const tools = await prepareCheckout();
  await ensureWebApp(ROOT, tools);
  return run(tools.node(join(ROOT, 'bin/package/build-package.mjs')));
}
