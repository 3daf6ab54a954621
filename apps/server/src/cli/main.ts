import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { OperatorError } from '../platform/errors.ts';
import { backupCommand } from './backup.ts';
import { checkCommand } from './check.ts';
import { restoreCommand } from './restore.ts';
import { serveCommand } from './serve.ts';
import { tokenCommand } from './token.ts';

const program = new Command('pegbar')
  .description('A frame-by-frame 2D animation studio for teams.')
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(tokenCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(checkCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A failure that we foresaw is one sentence. Any other keeps its stack and causes, for a bug report.
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
