import { Command } from 'commander';
import { OperatorError } from '../platform/errors.ts';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { dataOption } from './data-option.ts';
import { counted, terminalWatcher } from './long-work.ts';

async function check(flags: SettingFlags): Promise<void> {
  const { dataDir } = readSettings(process.env, flags);
  const { checkData } = await import('../features/backup/check-data.ts');
  const { problems, shots, files } = await checkData(dataDir, console.log, terminalWatcher());
  if (problems > 0) throw new OperatorError(`Found ${counted(problems, 'problem')} in ${dataDir}.`);
  console.log(`Checked the database, ${counted(shots, 'shot')} and ${counted(files, 'file')}: no problems.`);
}

export const checkCommand = new Command('check')
  .description('verify the database, and its records against the stored files; the server may be running')
  .addOption(dataOption)
  .action(check);
