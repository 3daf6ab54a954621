import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { OperatorError } from '../platform/errors.ts';

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./serve.ts')).serveCommand,
  worker: async () => (await import('./worker.ts')).workerCommand,
  token: async () => (await import('./token.ts')).tokenCommand,
  render: async () => (await import('./render.ts')).renderCommand,
  import: async () => (await import('./import.ts')).importCommand,
  export: async () => (await import('./export.ts')).exportCommand,
  backup: async () => (await import('./backup.ts')).backupCommand,
  restore: async () => (await import('./restore.ts')).restoreCommand,
  check: async () => (await import('./check.ts')).checkCommand,
  move: async () => (await import('./move.ts')).moveCommand,
};

const program = new Command('pegbar')
  .description('A frame-by-frame 2D animation studio for teams.')
  .version(manifest.version);

// Only the command that is named is loaded, since start-up is a large part of a short render.
const named = Object.entries(COMMANDS).find(([name]) => name === process.argv[2]);
for (const load of named ? [named[1]] : Object.values(COMMANDS)) program.addCommand(await load());

try {
  await program.parseAsync();
} catch (error) {
  // A failure that we foresaw is one sentence. Any other keeps its stack and causes, for a bug report.
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
