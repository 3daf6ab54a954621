import { Command } from 'commander';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { reportCheck } from './check.ts';
import { requireCluster } from './cluster-only.ts';
import { dataOption } from './data-option.ts';
import { counted, terminalWatcher } from './long-work.ts';

interface Flags extends SettingFlags {
  readonly skipDamaged?: boolean;
}

async function move(flags: Flags): Promise<void> {
  const settings = readSettings(process.env, flags);
  const cluster = requireCluster(settings, 'A move');
  const { moveToCluster } = await import('../features/move/move-to-cluster.ts');
  const watcher = terminalWatcher();
  const outcome = await moveToCluster(settings.dataDir, cluster, {
    ...watcher,
    onDamaged: flags.skipDamaged ? (problem) => console.error(`${problem} It is left out.`) : undefined,
  });
  if (outcome === 'already moved') {
    console.log('This studio has already moved, so nothing was copied.');
    return reportCheck(settings, watcher);
  }
  console.log(
    `Moved and verified ${counted(outcome.rows, 'record')} and ${counted(outcome.files, 'file')}. Start Pegbar with these settings; ${settings.dataDir} keeps the studio as it was.`,
  );
}

export const moveCommand = new Command('move')
  .description("move a data folder's studio to the cluster that the settings name; stop its server first")
  .addOption(dataOption)
  .option('--skip-damaged', 'leave out stored files that are missing or damaged, instead of failing')
  .action(move);
