import { FormatError } from '@pegbar/formats';
import { IMPORT_LINES_TYPE, type ImportLine, type ImportProgress } from '@pegbar/model';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { mkdtemp, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { PassThrough } from 'node:stream';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { problemFor } from '../../platform/http/error-answers.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { admitRequest, callerOf } from '../access/guard.ts';
import { receiveFiles } from './receive-files.ts';

export const FORM_TYPE = 'multipart/form-data';
/** Counted for each person, so that a slow link holds up nobody else. */
const MOST_OF_ONE_PERSON = 3;
/** Lines also keep a proxy from taking the connection for dead. */
const PROGRESS_EVERY_MS = 250;

export interface Upload {
  /** It is removed when the import ends, with all that is in it. */
  readonly scratch: string;
  readonly folder: string;
  /** The files' paths within `folder`. */
  readonly names: readonly string[];
  /** Closing the connection cancels an import. */
  readonly signal: AbortSignal;
  readonly onProgress: (progress: ImportProgress) => void;
  /** Throws if the sender has left, or has lost their access. Call it before anything is kept. */
  readonly requireStillWanted: () => Promise<void>;
}

export type AnswerUpload = <Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  work: (upload: Upload) => Promise<Result>,
  /** A file of the server's own, which stands for the request's. */
  ownFile?: string,
) => Promise<Result>;

/** Starts an answer in lines, whose status can no longer tell of a failure. */
function answerInLines(reply: FastifyReply, progress: () => ImportProgress) {
  const lines = new PassThrough();
  const text = (line: ImportLine<unknown>) => `${JSON.stringify(line)}\n`;
  const tell = () => lines.writableNeedDrain || lines.write(text({ progress: progress() }));
  const timer = setInterval(tell, PROGRESS_EVERY_MS);
  tell();
  reply.code(200).type(IMPORT_LINES_TYPE).header('x-accel-buffering', 'no').send(lines);
  return (last: ImportLine<unknown>) => {
    clearInterval(timer);
    lines.end(text(last));
  };
}

/** Makes a feature's routes take files. A route's `bodyLimit` is that of one file. */
export function takeUploads(app: Routes, services: Services): AnswerUpload {
  const underWay: string[] = [];
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(FORM_TYPE, (_request, _body, done) => done(null));

  return async <Result>(
    request: FastifyRequest,
    reply: FastifyReply,
    work: (upload: Upload) => Promise<Result>,
    ownFile?: string,
  ) => {
    const userId = callerOf(request).id;
    if (underWay.filter((id) => id === userId).length >= MOST_OF_ONE_PERSON) {
      throw new HttpProblem(
        429,
        `You have ${MOST_OF_ONE_PERSON} imports under way. Wait for one of them to end.`,
      );
    }
    const left = new AbortController();
    const leave = () => left.abort(new HttpProblem(400, 'The import was cancelled.'));
    if (reply.raw.closed) leave();
    reply.raw.once('close', leave);
    const { signal } = left;
    let progress: ImportProgress = { stage: 'waiting', done: 0 };
    let endLines: ReturnType<typeof answerInLines> | undefined;

    async function run(scratch: string): Promise<Result> {
      const folder = ownFile ? dirname(ownFile) : join(scratch, 'files');
      const names = ownFile
        ? [basename(ownFile)]
        : await receiveFiles(request.raw, folder, request.routeOptions.bodyLimit, signal);
      const requireStillWanted = () => admitRequest(services, request).then(() => signal.throwIfAborted());
      await requireStillWanted();
      if (names.length === 0) throw fieldProblem(400, 'file', 'Send at least one file.');
      if (request.headers.accept?.includes(IMPORT_LINES_TYPE))
        endLines = answerInLines(reply, () => progress);
      else request.raw.socket.setTimeout(0);
      return work({
        scratch,
        folder,
        names,
        signal,
        requireStillWanted,
        onProgress: (next) => (progress = next),
      });
    }

    underWay.push(userId);
    try {
      // On the data's own disk, since the system's temporary folder may be memory. A start sweeps what a crash left.
      const scratch = await mkdtemp(join(services.settings.dataDir, '.incoming', 'import-'));
      const result = await run(scratch).finally(() =>
        rm(scratch, { recursive: true, force: true, maxRetries: 3 }).catch((err: unknown) =>
          request.log.warn({ err }, 'An upload was left behind.'),
        ),
      );
      if (!endLines) return result;
      endLines({ result });
    } catch (thrown) {
      const error = thrown instanceof FormatError ? fieldProblem(422, 'file', thrown.message) : thrown;
      if (!endLines) throw error;
      const { body } = problemFor(error, request);
      if (body.status >= 500) request.log.error({ err: error, req: request }, 'An import failed.');
      endLines({ problem: body });
    } finally {
      underWay.splice(underWay.indexOf(userId), 1);
    }
    // Fastify takes the reply itself as the sign that the answer is under way.
    return reply as unknown as Result;
  };
}
