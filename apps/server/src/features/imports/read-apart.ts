import { sizeLabel } from '@pegbar/formats/archive';
import type { ImportProgress } from '@pegbar/model';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { HttpProblem } from '../../platform/http/problem.ts';
import { lowerPriorityOf } from '../../platform/priority.ts';
import type { ReadOptions } from '../reading/read-options.ts';
import type { Staged } from './stage-shots.ts';

const READER = new URL('./reader-process.ts', import.meta.url);
const BOUNDS = { mostBytes: 3 * 2 ** 30, mostMinutes: 20 };

export interface ReaderTask extends Pick<ReadOptions, 'scratch' | 'name' | 'fitTo' | 'panels'> {
  readonly paths: readonly string[];
  /** The program. */
  readonly ffmpeg: string;
  /** The film whose keys the files get. */
  readonly filmId: string;
  readonly mostBytes: number;
}

export type ReaderMessage =
  | { progress: ImportProgress }
  | { staged: Staged }
  | { refusal: { status: number; detail: string } }
  | { failure: unknown };

interface Watcher {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: ImportProgress) => void;
}

/** With its ffmpeg, where a system has groups of processes. */
function kill(reader: ChildProcess): void {
  try {
    process.kill(-reader.pid!, 'SIGKILL');
  } catch {
    reader.kill('SIGKILL');
  }
}

/**
 * Reads an upload in a process of its own. Unlike a thread, that can be stopped inside any decoder, its memory can be
 * measured, and its crash is not the server's.
 */
export async function readApart(
  task: Omit<ReaderTask, 'mostBytes'>,
  { signal, onProgress }: Watcher,
  { mostBytes, mostMinutes } = BOUNDS,
): Promise<Staged> {
  signal.throwIfAborted();
  const reader = fork(READER, {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    detached: process.platform !== 'win32',
  });
  const outcome = Promise.withResolvers<Staged>();
  const refuse = (status: number, detail: string) => outcome.reject(new HttpProblem(status, detail));
  const ended = once(reader, 'exit').then(
    () =>
      refuse(
        422,
        `That is damaged, or needs more than ${sizeLabel(mostBytes)} of memory to read. Try a smaller file.`,
      ),
    outcome.reject,
  );
  const timer = setTimeout(
    refuse,
    mostMinutes * 60_000,
    422,
    'That took too long to read. Try a smaller file.',
  );
  signal.addEventListener('abort', () => outcome.reject(signal.reason));
  reader.on('error', outcome.reject).on('message', (message: ReaderMessage) => {
    if ('progress' in message) onProgress(message.progress);
    else if ('staged' in message) outcome.resolve(message.staged);
    else if ('refusal' in message) refuse(message.refusal.status, message.refusal.detail);
    else outcome.reject(new Error('An import could not be read.', { cause: message.failure }));
  });
  try {
    if (reader.pid !== undefined) {
      lowerPriorityOf(reader.pid);
      reader.send({ ...task, mostBytes } satisfies ReaderTask);
    }
    return await outcome.promise;
  } finally {
    clearTimeout(timer);
    kill(reader);
    await ended;
  }
}
