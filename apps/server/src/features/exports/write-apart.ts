import { FormatError, type Loss } from '@pegbar/formats';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { EngineUnavailable } from '../../platform/errors.ts';
import { lowerPriorityOf, watchForStarving } from '../../platform/priority.ts';
import type { S3Settings } from '../../platform/settings/cluster-settings.ts';
import type { Settings } from '../../platform/settings/settings.ts';
import type { Sources } from './documents.ts';
import type { ResultOrder, Watcher } from './write-result.ts';

const WRITER = new URL('./writer-process.ts', import.meta.url);
/** For a writer that was asked to stop. */
const KILLED_AFTER_MS = 2_000;

interface Order extends ResultOrder {
  readonly paintsMany: boolean;
}
/** As the launcher starts `pegbar render`: with a small young generation, and giving large blocks back when freed. */
const IN_LITTLE_MEMORY = {
  execArgv: ['--max-semi-space-size=4'],
  env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '8500000', MALLOC_TRIM_THRESHOLD_: '16000000' },
};

export interface WriterOrder extends Order, Pick<Settings, 'dataDir' | 'ffmpeg'> {
  readonly s3: S3Settings | undefined;
  readonly givesWay: boolean;
}

type Outcome =
  | { readonly losses: Loss[] }
  | { readonly failure: string | undefined; readonly isOutage: boolean; readonly log: string };
export type FromWriter = Outcome | { readonly progress: number };

/** Gives nothing if the writer was ended for want of a core. */
async function runWriter(
  order: WriterOrder,
  { film, shots }: Sources,
  { signal, onProgress }: Watcher,
): Promise<Loss[] | undefined> {
  signal.throwIfAborted();
  const child = fork(WRITER, { ...IN_LITTLE_MEMORY, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  if (order.givesWay && child.pid !== undefined) lowerPriorityOf(child.pid);
  const exited = once(child, 'exit');
  let killer: ReturnType<typeof setTimeout> | undefined;
  function stop(): void {
    if (child.connected) child.disconnect();
    killer ??= setTimeout(() => child.kill('SIGKILL'), KILLED_AFTER_MS);
  }

  // It waits to be let go, so it cannot exit before its outcome has been read.
  let outcome: Outcome | undefined;
  child.on('message', (message: FromWriter) => {
    if ('progress' in message) return onProgress(message.progress);
    outcome = message;
    stop();
  });

  /** A shot at a time, so that other people's saves get in between. A failure to send shows as the exit. */
  async function sendOrder(): Promise<void> {
    for (const message of [order, film, ...film.shots.map(({ id }) => shots.get(id)!)]) {
      if (child.connected) await new Promise((sent) => child.send(message, sent));
    }
  }

  // Its exit is not waited for, since that needs a core too.
  let stopWatching: (() => void) | undefined;
  const starved = new Promise<'starved'>((resolve) => {
    // Other systems neither starve it nor tell its time from the rest.
    if (order.givesWay && process.platform === 'linux')
      stopWatching = watchForStarving(() => resolve('starved'));
  });

  signal.addEventListener('abort', stop);
  void sendOrder();
  const ending = await Promise.race([exited, starved]).finally(() => {
    stopWatching?.();
    child.kill('SIGKILL');
    signal.removeEventListener('abort', stop);
    clearTimeout(killer);
  });
  if (outcome && 'losses' in outcome) return outcome.losses;
  signal.throwIfAborted();
  if (outcome?.isOutage) throw new EngineUnavailable('S3', outcome.log);
  if (outcome?.failure) throw new FormatError(outcome.failure);
  if (ending === 'starved' && !outcome) return undefined;
  throw new Error(outcome?.log ?? `The export’s process ended with ${child.signalCode ?? child.exitCode}.`);
}

/**
 * `writeResult`, in a process that gives way to all others. Threads would not do: they share the server's file threads
 * and garbage collectors, which saves wait for, and a crash in one would end the server. A priority cannot be raised
 * again, so on a machine with no core to spare the work starts over at the usual one.
 */
export async function writeApart(
  { dataDir, ffmpeg, cluster }: Settings,
  order: Order,
  sources: Sources,
  watcher: Watcher,
): Promise<Loss[]> {
  const run = (givesWay: boolean) =>
    runWriter({ ...order, dataDir, ffmpeg, s3: cluster?.s3, givesWay }, sources, watcher);
  return (await run(true)) ?? (await run(false))!;
}
