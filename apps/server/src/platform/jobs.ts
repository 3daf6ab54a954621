import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { HttpProblem } from './http/problem.ts';

/** A thread and its memory are given back after this long without work. */
const IDLE_MS = 30_000;

/** Heavy work, on worker threads, so that it never delays a save. */
export interface Jobs {
  /**
   * Runs a module's default export. `prepare` gives its input, and is called only once a thread is free,
   * so a waiting job holds no files in memory. Refuses with 503 while the queue is full.
   * A job that is still running after `limitMs` is stopped, along with its thread, and throws an `AbortError`.
   */
  run<Input, Output>(module: URL, prepare: () => Promise<Input>, limitMs?: number): Promise<Output>;
  /** Lets running jobs finish, and refuses the rest. */
  close(): Promise<void>;
}

export function createJobs({
  // One core is left for requests.
  threads = Math.min(4, Math.max(1, availableParallelism() - 1)),
  mostWaiting = 256,
} = {}): Jobs {
  const turns = pLimit(threads);
  let pool: Piscina<unknown, unknown> | undefined;
  let closed = false;

  function requireOpen(): void {
    if (closed) throw new HttpProblem(503, 'The server is stopping. Try again in a moment.');
  }

  return {
    async run<Input, Output>(module: URL, prepare: () => Promise<Input>, limitMs?: number) {
      if (turns.activeCount + turns.pendingCount >= threads + mostWaiting) {
        throw new HttpProblem(503, 'The server is busy. Try again in a moment.');
      }
      return turns(async () => {
        requireOpen();
        const input = await prepare();
        requireOpen();
        // A thread that waits on atomics runs no finalizers, and those are what free native pixels.
        pool ??= new Piscina({
          minThreads: 0,
          maxThreads: threads,
          idleTimeout: IDLE_MS,
          atomics: 'disabled',
        });
        const signal = limitMs === undefined ? null : AbortSignal.timeout(limitMs);
        return (await pool.run(input, { filename: module.href, signal })) as Output;
      });
    },

    async close() {
      closed = true;
      await pool?.close();
    },
  };
}
