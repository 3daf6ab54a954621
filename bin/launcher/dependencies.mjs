import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, readStamp } from './fingerprint.mjs';
import { onceAcrossProcesses } from './lock.mjs';
import { runQuietly } from './processes.mjs';
import { withProgress } from './report.mjs';

/** When npm installs Pegbar from a git address, it passes its own options down to this install. */
const INTO_THE_CHECKOUT = ['--global=false', '--install-links=false', '--dry-run=false'];

export async function ensureDependencies(root, toolchain) {
  const stampFile = join(root, 'node_modules/.pegbar-installed');
  // npm picks binaries for the system and the Node that it runs on.
  const wanted = [
    fingerprint(root, ['package-lock.json']),
    process.platform,
    process.arch,
    toolchain.nodePath,
  ].join('\n');

  const isInstalled = () => readStamp(stampFile) === wanted;
  await onceAcrossProcesses(join(root, '.install.lock'), isInstalled, async () => {
    // npm writes this file last. Without it, whatever is in node_modules may be half unpacked.
    const isWhole = existsSync(join(root, 'node_modules/.package-lock.json'));
    const install = isWhole ? ['install', '--no-save'] : ['ci'];
    // The user's npm settings may name another Node's headers, and an addon built on those would crash.
    const env = toolchain.headersPrefix ? { npm_config_nodedir: toolchain.headersPrefix } : {};
    await withProgress(isWhole ? 'Updating dependencies' : 'Installing dependencies', async () => {
      rmSync(stampFile, { force: true });
      await runQuietly(
        toolchain.npm(
          ...install,
          ...INTO_THE_CHECKOUT,
          '--include=dev',
          '--include=optional',
          '--no-audit',
          '--no-fund',
        ),
        "Pegbar's dependencies could not be installed; npm's reason is above.",
        { cwd: root, env },
      );
      writeFileSync(stampFile, wanted);
    });
  });
}
