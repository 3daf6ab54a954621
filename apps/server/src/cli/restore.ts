import { Command } from 'commander';
import { resolve } from 'node:path';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { dataOption } from './data-option.ts';
import { counted, terminalWatcher } from './long-work.ts';

interface Flags extends SettingFlags {
  readonly keepSignIns?: boolean;
}

async function restore(file: string, flags: Flags): Promise<void> {
  const { dataDir } = readSettings(process.env, flags);
  const { restoreBackup } = await import('../features/backup/restore-backup.ts');
  const { files, createdAt } = await restoreBackup(resolve(file), dataDir, {
    ...terminalWatcher(),
    keepSignIns: flags.keepSignIns,
    onLeftOut: (key) => console.error(`${key} was damaged when the backup was made, so it is missing.`),
  });
  console.log(`Restored the database and ${counted(files, 'file')} into ${dataDir}, as of ${createdAt}.`);
  if (!flags.keepSignIns) console.error('Everyone must sign in again. Work on their devices is kept.');
}

export const restoreCommand = new Command('restore')
  .description('unpack a backup into an empty data folder')
  .argument('<file>')
  .addOption(dataOption)
  .option('--keep-sign-ins', 'keep tokens and invitation links working, as for a move to another machine')
  .action(restore);
