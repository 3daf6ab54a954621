import type { ExportFormat } from '@pegbar/model';
import pLimit from 'p-limit';
import type { JobQueue } from '../../../platform/cluster/job-queue.ts';
import type { FileStore } from '../../../platform/file-store.ts';
import { cutsOf, framesIn } from '../../rendering/cuts.ts';
import { frameSizeOf } from '../../rendering/holds.ts';
import type { ClaimedExport } from '../claims.ts';
import { documentsOf, type Sources } from '../documents.ts';
import { requestOf } from '../export-rows.ts';
import type { Watcher } from '../write-result.ts';
import { fetchRender } from './shared-renders.ts';
import { renderKeyOf, type ShotJob } from './shot-job.ts';

const MOVIES: readonly ExportFormat[] = ['mp4', 'mov', 'editing'];
const FETCHED_AT_ONCE = 4;

/** A job for each shot of a movie. One that is fitted into another size is left to the export itself. */
export function shotJobsOf(row: ClaimedExport, sources: Sources): ShotJob[] {
  const whole = requestOf(row);
  const documents = documentsOf(sources, () => Promise.reject(new Error('No file is read here.')));
  const cuts = cutsOf(documents, whole.frames);
  if (!MOVIES.includes(whole.format) || cuts.length < 2) return [];
  const { width, height } = frameSizeOf({ film: sources.film.facts, cuts });
  const shotIds = new Map(documents.map((document, i) => [document, sources.film.shots[i]!.id]));
  const format = whole.format === 'editing' ? whole.movies : whole.format;
  return cuts
    .filter(({ document }) => document.width === width && document.height === height)
    .map(({ document, first, last }) => {
      const [shotId, request] = [shotIds.get(document)!, { ...whole, format, frames: { first, last } }];
      const renderKey = renderKeyOf(sources.shots.get(shotId)!, request);
      return { exportId: row.id, filmId: row.filmId, shotId, request, renderKey };
    });
}

interface Spread {
  readonly files: FileStore;
  readonly queue: JobQueue<ShotJob>;
  readonly claimId: string;
  readonly cacheDir: string;
  readonly scratch: string;
}

/** Has the cluster encode those shots that it has not already, and brings them all into this machine's cache. */
export async function spreadShots(
  { files, queue, claimId, ...place }: Spread,
  jobs: readonly ShotJob[],
  { signal, onProgress }: Watcher,
): Promise<void> {
  const turns = pLimit(FETCHED_AT_ONCE);
  function fetchAll(wanted: readonly ShotJob[]): Promise<boolean[]> {
    const fetch = (job: ShotJob) => (signal.throwIfAborted(), fetchRender(files, job, { ...place, signal }));
    return turns.map(wanted, fetch).finally(() => turns.clearQueue());
  }
  const framesOf = (some: readonly ShotJob[]) => framesIn(some.map(({ request }) => request.frames!));

  const found = await fetchAll(jobs);
  const missing = jobs.filter((_, i) => !found[i]);
  if (missing.length === 0) return;
  const onEnded = (ended: readonly ShotJob[]) => onProgress(framesOf(ended) / framesOf(missing));
  await queue.runAll(claimId, missing, { signal, onEnded });
  await fetchAll(missing);
}
