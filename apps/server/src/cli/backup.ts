import { Command } from 'commander';
import { resolve } from 'node:path';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { dataOption } from './data-option.ts';
import { counted, megabytes, terminalWatcher } from './long-work.ts';

interface Flags extends SettingFlags {
  readonly replace?: boolean;
  readonly skipDamaged?: boolean;
}

async function backUp(file: string, flags: Flags): Promise<void> {
  const { dataDir, cluster } = readSettings(process.env, flags);
  const { writeBackup } = await import('../features/backup/write-backup.ts');
  const { files, sizeBytes } = await writeBackup(cluster ?? dataDir, resolve(file), {
    ...terminalWatcher(),
    replace: flags.replace,
    onDamaged: flags.skipDamaged ? (problem) => console.error(`${problem} It is left out.`) : undefined,
  });
  console.log(`Wrote the database and ${counted(files, 'file')} to ${file} (${megabytes(sizeBytes)}).`);
}

export const backupCommand = new Command('backup')
  .description('write all data to one file; the server may be running')
  .argument('<file>')
  .addOption(dataOption)
  .option('--replace', 'replace an earlier backup of that name, once the new one is whole')
  .option('--skip-damaged', 'leave out stored files that are missing or damaged, instead of failing')
  .action(backUp);
