import { Command } from 'commander';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { requireCluster } from './cluster-only.ts';
import { dataOption } from './data-option.ts';
import { stopSignal } from './stop-signal.ts';

async function work(flags: SettingFlags): Promise<void> {
  const settings = readSettings(process.env, flags);
  requireCluster(settings, 'A worker');
  const { startWorker } = await import('../worker.ts');
  const stop = await startWorker(settings, (line) => console.error(line.trimEnd()));
  const stopped = stopSignal();
  console.log(
    `This worker is taking exports, with scratch files in ${settings.dataDir}. Press Ctrl+C to stop.`,
  );
  await stopped;
  await stop();
}

export const workerCommand = new Command('worker')
  .description("make a cluster's exports; several share a film, a shot at a time")
  .addOption(dataOption)
  .action(work);
