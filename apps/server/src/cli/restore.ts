import { Command } from 'commander';
import { resolve } from 'node:path';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { dataOption } from './data-option.ts';
import { counted, terminalWatcher } from './long-work.ts';

interface Flags extends SettingFlags {
  readonly keepSignIns?: boolean;
}

async function restore(file: string, flags: Flags): Promise<void> {
  const { dataDir, cluster } = readSettings(process.env, flags);
  const options = {
    ...terminalWatcher(),
    keepSignIns: flags.keepSignIns,
    onLeftOut: (key: string) =>
      console.error(`${key} was damaged when the backup was made, so it is missing.`),
  };
  const { files, createdAt } = cluster
    ? await (
        await import('../features/move/restore-to-cluster.ts')
      ).restoreToCluster(resolve(file), { dataDir, cluster }, options)
    : await (
        await import('../features/backup/restore-backup.ts')
      ).restoreBackup(resolve(file), dataDir, options);
  console.log(
    `Restored the database and ${counted(files, 'file')} into ${cluster ? 'the cluster' : dataDir}, as of ${createdAt}.`,
  );
  if (!flags.keepSignIns) console.error('Everyone must sign in again. Work on their devices is kept.');
}

export const restoreCommand = new Command('restore')
  .description('unpack a backup into an empty data folder, or into a cluster with an empty database')
  .argument('<file>')
  .addOption(dataOption)
  .option('--keep-sign-ins', 'keep tokens and invitation links working, as for a move to another machine')
  .action(restore);
