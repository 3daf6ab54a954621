import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureDependencies } from './dependencies.mjs';
import { ffmpegSetting } from './ffmpeg.mjs';
import { cacheFolder, PACKED_MAIN, PACKED_WEB_APP, ROOT, SERVER_MAIN } from './places.mjs';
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

/** The server's entry and its settings. A checkout is set up first; an installed package is ready as it is. */
async function prepareServer(serves) {
  if (!existsSync(SERVER_MAIN)) {
    const settings = { PEGBAR_WEB_DIR: process.env.PEGBAR_WEB_DIR || PACKED_WEB_APP };
    return { toolchain: await findToolchain(), main: PACKED_MAIN, settings };
  }
  const toolchain = await prepareCheckout();
  if (serves) await prepareWebApp(toolchain);
  return { toolchain, main: SERVER_MAIN, settings: {} };
}

export async function runPegbar(args, cwd) {
  const asksForHelp = args.includes('--help') || args.includes('-h');
  const serves = args[0] === 'serve' && !asksForHelp;
  const { toolchain, main, settings } = await prepareServer(serves);
  const renders = args[0] === 'render' && !asksForHelp;
  const needsFfmpeg = ['serve', 'render', 'worker'].includes(args[0]) && !asksForHelp;
  const env = {
    ...settings,
    // Node then keeps what it compiles, which shortens a command's start-up.
    NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE || join(cacheFolder(process.env), 'compiled'),
    // Otherwise glibc keeps freed blocks of up to 32 MB for itself, which is 100 MB in a large shot's render.
    ...(renders && { MALLOC_MMAP_THRESHOLD_: '8500000', MALLOC_TRIM_THRESHOLD_: '16000000' }),
    ...(needsFfmpeg && (await ffmpegSetting(process.env))),
  };
  // A render makes few objects, and V8 would let its young generation grow to a tenth of its memory.
  const flags = renders ? ['--max-semi-space-size=4'] : [];
  return run(toolchain.node(...flags, main, ...args), { cwd, env });
}
