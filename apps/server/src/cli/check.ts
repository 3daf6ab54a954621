import { Command } from 'commander';
import type { Watcher } from '../features/backup/stored-files.ts';
import { OperatorError } from '../platform/errors.ts';
import { readSettings, type SettingFlags, type Settings } from '../platform/settings/settings.ts';
import { dataOption } from './data-option.ts';
import { counted, terminalWatcher } from './long-work.ts';

export async function reportCheck({ dataDir, cluster }: Settings, watcher: Watcher): Promise<void> {
  const { checkData } = await import('../features/backup/check-data.ts');
  const { problems, shots, files } = await checkData(cluster ?? dataDir, console.log, watcher);
  if (problems > 0)
    throw new OperatorError(`Found ${counted(problems, 'problem')} in ${cluster ? 'the cluster' : dataDir}.`);
  console.log(`Checked the database, ${counted(shots, 'shot')} and ${counted(files, 'file')}: no problems.`);
}

export const checkCommand = new Command('check')
  .description('verify the database, and its records against the stored files; the server may be running')
  .addOption(dataOption)
  .action((flags: SettingFlags) => reportCheck(readSettings(process.env, flags), terminalWatcher()));
