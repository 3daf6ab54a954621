import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFfmpeg } from '../../../bin/launcher/ffmpeg.mjs';
import { SERVER_MAIN } from '../../../bin/launcher/places.mjs';

export type WorkerProcess = Awaited<ReturnType<typeof startWorkerProcess>>;

/** `pegbar worker`, with a data folder of its own, as on another machine. Resolves once it takes jobs. */
export async function startWorkerProcess(settings: Record<string, string>, main = SERVER_MAIN) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
  const { PATH, NODE_COMPILE_CACHE } = process.env;
  const env = {
    PATH,
    NODE_COMPILE_CACHE,
    PEGBAR_FFMPEG: findFfmpeg(process.env),
    PEGBAR_LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(process.execPath, [main, 'worker', '--data', dataDir], { env });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  let log = '';
  child.stderr.on('data', (text) => (log += text));

  /** Gives its exit code. 'SIGKILL' is a crash. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    return exited.finally(() => rm(dataDir, { recursive: true, force: true, maxRetries: 10 }));
  }

  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw await stop().then(() => new Error(`The worker did not start.\n${log}`));
  return {
    dataDir,
    stop,
    log: () => log,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** The ids of the shots that it has taken for an export, in order. */
    shotsTaken: (exportId: string) =>
      Array.from(
        log.matchAll(new RegExp(`"exportId":"${exportId}","shotId":"(.+?)".*was taken`, 'g')),
        ([, id]) => id!,
      ),
  };
}
