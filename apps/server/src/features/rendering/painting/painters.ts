import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { PaintJob, PaintOutcome } from './picture.ts';

const PAINT_THREAD = new URL('./paint-thread.ts', import.meta.url);
const MOST_THREADS = 4;
/** An encoder wants the fourth core, and each thread costs its start and 60 MB. */
export const THREADS_BESIDE_ENCODER = 3;
/** A thread makes few objects, and needs no more. */
const LIMITS = { maxYoungGenerationSizeMb: 4 };

/** Looking through the system's fonts takes longer than all the rest of a thread's start. */
export function threadEnv({ fonts }: { fonts: boolean }): NodeJS.ProcessEnv {
  return fonts ? process.env : { ...process.env, DISABLE_SYSTEM_FONTS_LOAD: '1' };
}

interface Thread {
  readonly worker: Worker;
  readonly ended: Promise<unknown>;
  readonly waiting: ((outcome: PaintOutcome) => void)[];
  error?: Error;
}

/** One export's drawing threads. Unlike a pool's, each can be sent the frames that share the bitmaps it holds. */
export class Painters {
  readonly count: number;
  readonly #threads: Thread[] = [];
  readonly #stopped = new Int32Array(new SharedArrayBuffer(4));
  readonly #env: NodeJS.ProcessEnv;

  constructor({ fonts = true, threads = Math.min(MOST_THREADS, availableParallelism()) } = {}) {
    this.count = threads;
    this.#env = threadEnv({ fonts });
  }

  /** Otherwise a thread starts with its first job. */
  warmUp(): void {
    for (let index = 0; index < Math.min(this.count, THREADS_BESIDE_ENCODER); index++) this.#thread(index);
  }

  /** A thread does its jobs in the order given. */
  paint(index: number, job: PaintJob): Promise<PaintOutcome> {
    if (Atomics.load(this.#stopped, 0)) return Promise.resolve({ error: new Error('The export has ended.') });
    const { worker, waiting, error } = this.#thread(index);
    if (error) return Promise.resolve({ error });
    worker.postMessage(job);
    return new Promise((resolve) => waiting.push(resolve));
  }

  /** Each finishes the picture in hand, since ending a thread inside native code can crash the process. */
  async close(): Promise<void> {
    Atomics.store(this.#stopped, 0, 1);
    this.#threads.forEach(({ worker }) => worker.postMessage('stop'));
    await Promise.all(this.#threads.map(({ ended }) => ended));
  }

  #thread(index: number): Thread {
    if (this.#threads[index]) return this.#threads[index];
    const workerData = { stopped: this.#stopped };
    const worker = new Worker(PAINT_THREAD, { workerData, env: this.#env, resourceLimits: LIMITS });
    const ended = once(worker, 'exit')
      .then(
        () => new Error('The drawing thread has ended.'),
        (error: Error) => error,
      )
      .then((error) => {
        thread.error = error;
        for (const answer of thread.waiting.splice(0)) answer({ error });
      });
    const thread: Thread = { worker, ended, waiting: [] };
    worker.on('message', (outcome: PaintOutcome) => thread.waiting.shift()?.(outcome));
    return (this.#threads[index] = thread);
  }
}
