import { FormatError } from '@pegbar/formats';
import type { Reading } from '@pegbar/formats/shot-folder';
import type { LayeredJob, LayeredOutcome } from './layered-job.ts';
import type { ReadOptions } from './read-options.ts';

const JOB = new URL('./layered-job.ts', import.meta.url);

/** Unpacking layers would hold up a server's event loop, so there it runs on a thread. */
export async function readLayered(
  path: string,
  kind: LayeredJob['kind'],
  name: string,
  { scratch, jobs, signal }: Pick<ReadOptions, 'scratch' | 'jobs' | 'signal'>,
  { mostLayers }: Pick<LayeredJob, 'mostLayers'> = {},
): Promise<Reading> {
  signal.throwIfAborted();
  const job = { path, kind, name, scratch, mostLayers, cancelled: new Int32Array(new SharedArrayBuffer(4)) };
  const cancel = () => Atomics.store(job.cancelled, 0, 1);
  signal.addEventListener('abort', cancel);
  const running = jobs
    ? jobs.run<LayeredJob, LayeredOutcome>(JOB, () => Promise.resolve(job))
    : import('./layered-job.ts').then(({ default: unpack }) => unpack(job));
  const outcome = await running.finally(() => {
    signal.removeEventListener('abort', cancel);
    signal.throwIfAborted();
  });
  if ('refusal' in outcome) throw new FormatError(outcome.refusal);
  const { documentOnDisk } = await import('@pegbar/formats/layered');
  return { documents: [documentOnDisk(outcome.shot, outcome.paths)], losses: outcome.losses };
}
