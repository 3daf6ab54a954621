import { join } from 'node:path';
import { ensureDependencies } from './dependencies.mjs';
import { ffmpegSetting } from './ffmpeg.mjs';
import { cacheFolder, ROOT, SERVER_MAIN } from './places.mjs';
import { run } from './processes.mjs';
import { findToolchain } from './toolchain.mjs';
import { ensureWebApp } from './web-app.mjs';

export async function prepareCheckout() {
  const toolchain = await findToolchain();
  await ensureDependencies(ROOT, toolchain);
  return toolchain;
}

/** PEGBAR_WEB_DIR names a build that the user looks after. */
export async function prepareWebApp(toolchain) {
  if (!process.env.PEGBAR_WEB_DIR) await ensureWebApp(ROOT, toolchain);
}

export async function runPegbar(args, cwd) {
  const toolchain = await prepareCheckout();
  const asksForHelp = args.includes('--help') || args.includes('-h');
  const serves = args[0] === 'serve' && !asksForHelp;
  if (serves) await prepareWebApp(toolchain);
  const renders = args[0] === 'render' && !asksForHelp;
  const env = {
    // Node then keeps what it compiles, which shortens a command's start-up.
    NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE || join(cacheFolder(process.env), 'compiled'),
    ...((serves || renders) && (await ffmpegSetting(process.env))),
  };
  // A render makes few objects, and V8 would let its young generation grow to a tenth of its memory.
  const flags = renders ? ['--max-semi-space-size=4'] : [];
  return run(toolchain.node(...flags, SERVER_MAIN, ...args), { cwd, env });
}
