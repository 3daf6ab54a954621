import type { User } from '@pegbar/model';
import { Random } from '@pegbar/model/testing';
import type { ServerApi } from '@pegbar/sync';
import { setTimeout as sleep } from 'node:timers/promises';
import { Ledger, now } from './ledger.ts';
import { verifyServer } from './verify.ts';
import { createWriter } from './writer.ts';

const WRITERS = 4;
const PATIENCE_MS = 120_000;

/**
 * Writers that run at once. The seed fixes what each of them asks; how they interleave is the machine's choice.
 * One whose request fails in the way that `isExpected` allows waits for `resume`. Any other failure is a finding.
 */
export async function startWorkload(api: ServerApi, seed: number, isExpected: (error: unknown) => boolean) {
  const { id: userId } = await api.json<User>('GET', '/me');
  const ledger = new Ledger();
  const waiting: (() => void)[] = [];
  const findings: unknown[] = [];
  let mode: 'running' | 'pausing' | 'ending' = 'running';
  let failures = 0;

  const wait = () => new Promise<void>((resolve) => waiting.push(resolve));
  const acknowledged = () => Object.values(ledger.acknowledged).reduce((sum, count) => sum + count, 0);

  function recover(error: unknown): Promise<void> {
    if (mode === 'ending' || !isExpected(error)) throw error;
    failures++;
    return wait();
  }

  async function write(random: Random): Promise<void> {
    const step = createWriter({ api, userId, ledger, random, recover });
    while (mode !== 'ending') await (mode === 'pausing' ? wait() : step());
  }

  const seeds = new Random(seed);
  const writers = seeds
    .list(WRITERS, WRITERS, () => write(new Random(seeds.integer(0, 2 ** 31))))
    .map((writing) => writing.catch((error: unknown) => void findings.push(error)));

  async function until(isDone: () => boolean): Promise<void> {
    for (const deadlineMs = Date.now() + PATIENCE_MS; findings.length === 0 && !isDone(); await sleep(1)) {
      if (Date.now() > deadlineMs) throw new Error('The writers are stuck.');
    }
    if (findings.length > 0) throw findings[0];
  }

  function release(next: typeof mode): void {
    mode = next;
    for (const wake of waiting.splice(0)) wake();
  }

  return {
    ledger,
    failures: () => failures,
    /** Waits for this many more acknowledgements, or until every writer has failed. */
    run(requests: number): Promise<void> {
      const goal = acknowledged() + requests;
      return until(() => acknowledged() >= goal || waiting.length === WRITERS);
    },
    /** Waits until each writer has failed, or has ended its step. */
    pause(): Promise<void> {
      mode = 'pausing';
      return until(() => waiting.length === WRITERS);
    },
    resume: () => release('running'),
    /** While paused: verifies what was written since last time. */
    async verifyLatest(): Promise<number> {
      const unacknowledged = await verifyServer(api, { films: ledger.touched, tips: ledger.tips }, now());
      ledger.touched.clear();
      return unacknowledged;
    },
    /** Lets each writer end its step, in which nothing may fail. */
    async end(): Promise<void> {
      release('ending');
      await Promise.all(writers);
      if (findings.length > 0) throw findings[0];
    },
  };
}
