import { unpackZip } from '@pegbar/formats/archive';
import { EXPORT_ENDINGS, idSchema, isUnfinished, type ExportJob, type SignedLink } from '@pegbar/model';
import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { withStagedOutput } from '../features/rendering/staged-output.ts';
import { OperatorError } from '../platform/errors.ts';
import type { ExportFlags } from './export-options.ts';
import { explainExportError, showLosses } from './export-outcome.ts';
import { exportRequestOf } from './export-request.ts';
import { shareDone, terminalWatcher } from './long-work.ts';
import { remoteServer, ServerAway, type RemoteServer } from './remote-server.ts';

const POLL_MS = { least: 50, most: 500 };
/** Long enough for a server to be restarted, after which it goes on with the export. */
const PATIENCE_MS = 60_000;
const PARTING_MS = 3_000;

export interface RemoteExportFlags extends ExportFlags {
  readonly shot?: string;
  readonly film?: string;
}

type Watcher = ReturnType<typeof terminalWatcher>;

function subjectPathOf({ shot, film }: RemoteExportFlags): string {
  if (shot === undefined && film === undefined)
    throw new OperatorError('Name what to export, with --shot or --film.');
  const kind = shot === undefined ? 'film' : 'shot';
  const id = idSchema.safeParse((shot ?? film)?.toLowerCase()).data;
  if (!id)
    throw new OperatorError(`--${kind} must be an id: the last part of the ${kind}’s address in the app.`);
  return `/${kind}s/${id}`;
}

async function patiently<Result>(attempt: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  let awaySinceMs: number | undefined;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof ServerAway)) throw error;
      if (awaySinceMs === undefined) console.error('Waiting for the server to come back…');
      if (Date.now() - (awaySinceMs ??= Date.now()) > PATIENCE_MS) throw error;
      await sleep(POLL_MS.most, undefined, { signal });
    }
  }
}

async function finished(server: RemoteServer, started: ExportJob, { signal, onProgress }: Watcher) {
  const startMs = Date.now();
  let job = started;
  while (isUnfinished(job)) {
    const pauseMs = Math.min(POLL_MS.most, POLL_MS.least + (Date.now() - startMs) / 100);
    await sleep(pauseMs, undefined, { signal });
    job = await patiently(
      () => server.json<ExportJob>('GET', `/exports/${started.id}`, undefined, signal),
      signal,
    );
    onProgress(Math.round(job.progress * 100), 100);
  }
  if (job.failure !== null) throw new OperatorError(job.failure);
  return job;
}

/** Goes on from what `path` already holds. */
async function download(server: RemoteServer, job: ExportJob, path: string, signal: AbortSignal) {
  const start = (await stat(path).catch(() => undefined))?.size ?? 0;
  if (start === job.sizeBytes) return;
  const link = await server.json<SignedLink>('POST', `/exports/${job.id}/link`, undefined, signal);
  const { body, status } = await server.send(link.path, { signal, headers: { range: `bytes=${start}-` } });
  await pipeline(body!, createWriteStream(path, { flags: status === 206 ? 'a' : 'w' })).catch(
    (error: unknown) => {
      throw error instanceof TypeError ? new ServerAway('The server broke off the download.') : error;
    },
  );
}

/** However it ends, the server is told to let the export go. */
export async function exportFromServer(flags: RemoteExportFlags): Promise<void> {
  const [subjectPath, request] = [subjectPathOf(flags), exportRequestOf(flags)];
  const server = remoteServer(process.env);
  const watcher = terminalWatcher(shareDone);
  const { signal } = watcher;
  const isFolder = EXPORT_ENDINGS[request.format] === undefined;
  let job: ExportJob | undefined;
  try {
    await withStagedOutput(resolve(flags.out), isFolder, async (scratch, path) => {
      // Ctrl+C waits a little for this answer, since only it can say which export to cancel.
      const parting = new AbortController();
      signal.addEventListener(
        'abort',
        () => void sleep(PARTING_MS, undefined, { ref: false }).then(() => parting.abort()),
      );
      job = await server.json<ExportJob>('POST', `${subjectPath}/exports`, request, parting.signal);
      const result = (job = await finished(server, job, watcher));
      const file = isFolder ? join(scratch, 'download.zip') : path;
      await patiently(() => download(server, result, file, signal), signal);
      if (isFolder) await unpackZip(file, path, signal);
      signal.throwIfAborted();
    });
  } catch (error) {
    throw signal.aborted ? signal.reason : explainExportError(error, flags.out);
  } finally {
    // If this fails, it expires by itself.
    const parting = AbortSignal.timeout(PARTING_MS);
    if (job) await server.json('DELETE', `/exports/${job.id}`, undefined, parting).catch(() => undefined);
  }
  showLosses(job?.losses ?? []);
  console.log(flags.out);
}
