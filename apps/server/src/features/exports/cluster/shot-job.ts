import type { ExportRequest } from '@pegbar/model';
import { hash } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Services } from '../../../services.ts';
import { userTopic } from '../../live/topics.ts';
import type { FilmSource, ShotSource } from '../documents.ts';
import { exportTopic, UNFINISHED } from '../export-rows.ts';
import { foreseenFailure } from '../failures.ts';
import { loadSource } from '../sources.ts';
import { writeApart } from '../write-apart.ts';
import { findRender, shareRender, type RenderName } from './shared-renders.ts';

/** One shot's picture, encoded as its film's movie needs it. */
export interface ShotJob extends RenderName {
  readonly exportId: string;
  readonly shotId: string;
  readonly request: ExportRequest;
}

type Needs = Pick<Services, 'database' | 'files' | 'bus' | 'settings' | 'clock'>;

/** The same for every export in which the shot looks the same, wherever it stands in the film. */
export function renderKeyOf({ shot, content }: ShotSource, request: ExportRequest): string {
  const { name, width, height, fps } = shot;
  const { soundClips: _clips, soundtrackUse: _use, ...picture } = content;
  return hash('sha256', JSON.stringify([manifest.version, request, name, width, height, fps, picture]));
}

/** Exports the shot alone and without sound. That leaves its picture in a cache, which is then shared. */
async function render(services: Needs, job: ShotJob, signal: AbortSignal): Promise<void> {
  const { database, settings } = services;
  const { facts } = await loadSource<FilmSource>(database, job.exportId, job.filmId);
  const { shot, content } = await loadSource<ShotSource>(database, job.exportId, job.shotId);
  const sources = {
    film: { facts, soundtrack: null, shots: [{ id: shot.id, placeFrames: 0 }] },
    shots: new Map([[shot.id, { shot, content: { ...content, soundClips: [] } }]]),
  };
  const folder = await mkdtemp(join(settings.dataDir, '.incoming', 'shot-'));
  try {
    const cacheDir = join(folder, 'cache');
    const order = { request: job.request, isFilm: true, path: join(folder, 'shot'), cacheDir };
    await writeApart(settings, { ...order, paintsMany: true }, sources, { signal, onProgress: () => {} });
    const paths = (await readdir(cacheDir)).map((name) => join(cacheDir, name));
    await shareRender(services, job, paths, signal);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

export async function runShotJob(services: Needs, job: ShotJob, stopping: AbortSignal): Promise<void> {
  const { database, files, bus } = services;
  const findExport = () =>
    database.read((db) =>
      db
        .selectFrom('exports')
        .select('userId')
        .where('id', '=', job.exportId)
        .where('status', 'in', UNFINISHED)
        .executeTakeFirst(),
    );
  const row = await findExport();
  if (!row || (await findRender(files, job))) return;

  const unwanted = new AbortController();
  const checkAgain = () =>
    void findExport().then(
      (found) => found ?? unwanted.abort(),
      () => undefined,
    );
  const unsubscribes = [exportTopic(job.exportId), userTopic(row.userId)].map((topic) =>
    bus.subscribe(topic, checkAgain),
  );
  try {
    await bus.settle();
    checkAgain();
    await render(services, job, AbortSignal.any([unwanted.signal, stopping]));
  } catch (error) {
    // Another try would end the same way. The export meets that failure itself, and tells of it.
    if (!foreseenFailure(error) && (await findExport())) throw error;
  } finally {
    for (const unsubscribe of unsubscribes) unsubscribe();
  }
}
