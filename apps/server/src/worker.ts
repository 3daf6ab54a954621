import { pino } from 'pino';
import { startExportWorkers } from './features/exports/workers.ts';
import { createChores } from './platform/chores.ts';
import { ffmpegAt } from './platform/ffmpeg.ts';
import type { Settings } from './platform/settings/settings.ts';
import { openStorage } from './platform/storage.ts';

/** A process of a cluster that makes exports and renders shots, and answers no requests. Gives what stops it. */
export async function startWorker(
  settings: Settings,
  write: (line: string) => void,
): Promise<() => Promise<void>> {
  const log = pino({ level: settings.logLevel }, { write });
  const storage = await openStorage(settings);
  const chores = createChores((chore, err) => log.error({ err, chore }, 'A chore failed.'));
  const close = () => chores.close().finally(() => storage.close());
  const services = { ...storage, settings, chores, ffmpeg: ffmpegAt(settings.ffmpeg), clock: Date.now };
  try {
    const stopWork = await startExportWorkers(services, { makes: true, log });
    return () => stopWork().finally(close);
  } catch (error) {
    await close();
    throw error;
  }
}
