import { Command, Option } from 'commander';
import { addExportOptions } from './export-options.ts';
import type { RemoteExportFlags } from './remote-export.ts';

export const exportCommand = addExportOptions(
  new Command('export')
    .description('export from the server at PEGBAR_URL, as the user of PEGBAR_TOKEN')
    .addOption(new Option('--shot <id>', 'the shot to export').conflicts('film'))
    .option('--film <id>', 'the film to export'),
).action(async (flags: RemoteExportFlags) => (await import('./remote-export.ts')).exportFromServer(flags));
