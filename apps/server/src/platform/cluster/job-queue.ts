import { setTimeout as sleep } from 'node:timers/promises';
import { PgBoss } from 'pg-boss';
import { EngineUnavailable } from '../errors.ts';
import type { ClusterSettings } from '../settings/cluster-settings.ts';

const DAY_SECONDS = 24 * 60 * 60;
const RULES = {
  notify: true,
  /** The shortest that pg-boss allows. A job whose worker has been silent for this long goes to another. */
  heartbeatSeconds: 10,
  retryLimit: 3,
  retryDelay: 1,
  expireInSeconds: DAY_SECONDS / 2,
  retentionSeconds: DAY_SECONDS,
  deleteAfterSeconds: DAY_SECONDS,
};
const LOOK_EVERY_SECONDS = 2;
const STOP_GRACE_MS = 5_000;
const UNENDED = ['created', 'retry', 'active'];

/** Work for any process of a cluster. A job may run more than once. */
export interface JobQueue<Job> {
  /** Resolves once each job has ended, whether it succeeded or ran out of tries. */
  runAll(
    batchId: string,
    jobs: readonly Job[],
    watcher: { readonly signal: AbortSignal; readonly onEnded: (jobs: readonly Job[]) => void },
  ): Promise<void>;
  /** Has this process take jobs, one at a time. One that throws is tried again. */
  take(run: (job: Job, signal: AbortSignal) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

const unavailable = (error: unknown) => Promise.reject(new EngineUnavailable('PostgreSQL', error));

/** On pg-boss, which keeps its tables in a schema of its own. */
export async function openJobQueue<Job extends object>(
  { databaseUrl }: ClusterSettings,
  name: string,
  onError: (reason: string) => void,
): Promise<JobQueue<Job>> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    application_name: 'pegbar jobs',
    max: 2,
    useListenNotify: true,
    schedule: false,
    superviseIntervalSeconds: LOOK_EVERY_SECONDS,
    monitorIntervalSeconds: LOOK_EVERY_SECONDS,
  });
  // The error itself may carry its whole connection, with that one's settings and keys.
  boss.on('error', ({ message }) => onError(message));
  const close = () => boss.stop({ timeout: STOP_GRACE_MS });
  try {
    await boss.start();
    await boss.createQueue(name, RULES);
  } catch (error) {
    return close().then(() => unavailable(error));
  }

  return {
    async runAll(batchId, jobs, { signal, onEnded }) {
      const rows = jobs.map((data) => ({ data, singletonKey: batchId }));
      await boss.insert(name, rows).catch(unavailable);
      for (;;) {
        // The look costs as much as the batch is long.
        await sleep(200 + jobs.length, undefined, { signal });
        const found = await boss.findJobs<Job>(name, { key: batchId, limit: jobs.length }).catch(unavailable);
        const ended = found.filter(({ state }) => !UNENDED.includes(state));
        onEnded(ended.map(({ data }) => data));
        if (ended.length === found.length) return;
      }
    },
    async take(run) {
      const options = { notifyPollingIntervalSeconds: LOOK_EVERY_SECONDS, heartbeatRefreshSeconds: 2 };
      let workerId = '';
      workerId = await boss.work<Job>(name, options, async ([job]) => {
        // Otherwise it would pause before it looks for the next.
        boss.notifyWorker(workerId);
        await run(job!.data, job!.signal);
      });
    },
    close,
  };
}
