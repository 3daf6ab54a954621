import { FormatError } from '@pegbar/formats';
import type { ImportProgress } from '@pegbar/model';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { isStorageFull } from '../../platform/errors.ts';
import { ffmpegAt } from '../../platform/ffmpeg.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { readInput } from '../reading/read-input.ts';
import type { ReaderMessage, ReaderTask } from './read-apart.ts';
import { stageShots } from './stage-shots.ts';

// The process that `readApart` starts for one import, and ends.

/** On a thread of its own, which goes on while a decoder holds this one. Pixels lie outside the heap that V8 limits. */
const WATCH_MEMORY = `
  const { workerData: mostBytes } = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > mostBytes && process.kill(process.pid, 'SIGKILL'), 50);`;

const tell = (message: ReaderMessage) => void process.send!(message);

function refusalFor(error: unknown): ReaderMessage {
  if (error instanceof FormatError) return { refusal: { status: 422, detail: error.message } };
  if (error instanceof HttpProblem) return { refusal: error.body };
  if (isStorageFull(error)) return { refusal: { status: 507, detail: "The server's disk is full." } };
  return { failure: error };
}

process.on('disconnect', () => process.exit());
const [{ paths, ffmpeg, filmId, mostBytes, ...options }] = (await once(process, 'message')) as [ReaderTask];
new Worker(WATCH_MEMORY, { eval: true, workerData: mostBytes }).unref();

const teller = (stage: ImportProgress['stage']) => (done: number, total?: number) =>
  tell({ progress: { stage, done, total } });
try {
  const { signal } = new AbortController();
  const onProgress = teller('reading');
  const reading = await readInput(paths, { ...options, ffmpeg: ffmpegAt(ffmpeg), signal, onProgress });
  // Storing is the second half of the same count.
  const onStaged = (done: number, total: number) => teller('storing')(done, 2 * total);
  tell({ staged: await stageShots(reading, { filmId, scratch: options.scratch, onProgress: onStaged }) });
} catch (error) {
  tell(refusalFor(error));
}
