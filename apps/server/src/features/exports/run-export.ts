import type { FastifyBaseLogger } from 'fastify';
import { statfs } from 'node:fs/promises';
import { timestamp } from '../../platform/clock.ts';
import { EngineUnavailable } from '../../platform/errors.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { userTopic } from '../live/topics.ts';
import { CLAIM_MS, endedAt, failedWith, updateClaimed, type ClaimedExport } from './claims.ts';
import { exportTopic, type ExportRow } from './export-rows.ts';
import { foreseenFailure, NO_ROOM } from './failures.ts';
import { makeResult, type ResultNeeds } from './make-result.ts';

const REPORT_EVERY_MS = 500;
/** An export never takes the last of the disk, which saves need. */
const SPARED_BYTES = 500e6;
const PAUSE_AFTER_OUTAGE_MS = 3_000;

type RunNeeds = ResultNeeds & Pick<Services, 'bus' | 'clock'>;

function failureIn(error: unknown, log: FastifyBaseLogger): string {
  const foreseen = foreseenFailure(error);
  if (foreseen) return foreseen;
  log.error({ err: error }, 'An export failed.');
  return 'Something went wrong on the server. Its log says what.';
}

/** Makes a claimed export and records how that ended. On `stopping` or an outage, it goes back in the queue. */
export async function runExport(
  services: RunNeeds,
  job: ClaimedExport,
  stopping: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, bus, clock, settings } = services;
  const ending = new AbortController();
  const update = (fields: Partial<ExportRow>) => database.write((db) => updateClaimed(db, job, fields));
  let percent = 0;

  async function requireRoom(): Promise<void> {
    const { bavail, bsize } = await statfs(settings.dataDir);
    if (bavail * bsize < SPARED_BYTES) throw new HttpProblem(507, NO_ROOM);
  }

  async function renewClaim(): Promise<void> {
    if (!(await update({ percent, claimedUntil: timestamp(clock() + CLAIM_MS) }))) ending.abort();
    await requireRoom();
  }

  // The work goes on while the database is away. Its next answer tells whether the claim still stands.
  const report = () =>
    void renewClaim().catch((error: unknown) => error instanceof EngineUnavailable || ending.abort(error));
  const timer = setInterval(report, REPORT_EVERY_MS);
  // The row goes with a cancel, and with its owner's membership.
  const unsubscribes = [exportTopic(job.id), userTopic(job.userId)].map((topic) =>
    bus.subscribe(topic, report),
  );
  const signal = AbortSignal.any([ending.signal, stopping]);
  let outcome: Partial<ExportRow> | undefined;
  try {
    await requireRoom();
    const { sizeBytes, losses } = await makeResult(services, job, {
      signal,
      onProgress: (fraction) => (percent = Math.max(percent, Math.min(99, Math.floor(fraction * 100) || 0))),
    });
    outcome = {
      ...endedAt(clock()),
      status: 'done',
      percent: 100,
      sizeBytes,
      losses: JSON.stringify(losses),
    };
  } catch (error) {
    const isOutage = error instanceof EngineUnavailable && !stopping.aborted;
    if (isOutage) log.warn({ err: error }, 'An export was interrupted. It will be tried again.');
    if (stopping.aborted || isOutage) {
      outcome = {
        status: 'queued',
        percent: 0,
        claimId: null,
        claimedUntil: isOutage ? timestamp(clock() + PAUSE_AFTER_OUTAGE_MS) : null,
        attempts: job.attempts - 1,
      };
    } else if (await update({ percent })) {
      outcome = failedWith(failureIn(signal.aborted ? signal.reason : error, log), clock());
    }
  } finally {
    clearInterval(timer);
    for (const unsubscribe of unsubscribes) unsubscribe();
  }
  if (outcome) await update(outcome);
}
