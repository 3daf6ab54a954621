import { join } from 'node:path';
import { ensureFfmpeg } from '../launcher/ffmpeg.mjs';
import { prepareCheckout } from '../launcher/pegbar-command.mjs';
import { ROOT } from '../launcher/places.mjs';
import { run } from '../launcher/processes.mjs';

/** The server's tests on PostgreSQL, S3 and Valkey, and the cluster's own. The words go to Vitest. */
export async function runClusterTests(words) {
  process.env.NODE_COMPILE_CACHE ??= join(ROOT, 'node_modules/.cache/node');
  const tools = await prepareCheckout();
  await ensureFfmpeg(process.env);
  return run(tools.tool('vitest', 'run', '--config', 'tests/cluster/vitest.config.ts', ...words));
}
