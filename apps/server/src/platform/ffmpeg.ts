import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { codeOf } from './errors.ts';
import { HttpProblem } from './http/problem.ts';

const NOT_INSTALLED =
  'The server needs ffmpeg for this. Whoever runs it can install that with “sudo apt-get install ffmpeg”, “brew install ffmpeg” or “winget install ffmpeg”.';
const KEPT_LOG_CHARACTERS = 2_000;

/** ffmpeg ran and gave up. The message is its log, which may quote paths of this machine. */
export class FfmpegError extends Error {}

/** Gives ffmpeg's standard output as it comes. The process is killed if the reader leaves, or on `signal`. */
export type Ffmpeg = (args: readonly string[], signal: AbortSignal) => AsyncIterable<Buffer>;

export function ffmpegAt(program: string): Ffmpeg {
  return async function* run(args, signal) {
    const child = spawn(program, ['-nostdin', '-loglevel', 'error', ...args], {
      stdio: ['ignore', 'pipe', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    });
    let log = '';
    child.stderr.on('data', (text: Buffer) => (log = (log + text.toString()).slice(-KEPT_LOG_CHARACTERS)));
    const failure = once(child, 'close').then(
      ([code]) => (code === 0 ? undefined : new FfmpegError(log)),
      (error: Error) =>
        /^(ENOENT|EACCES)$/.test(codeOf(error) ?? '') ? new HttpProblem(501, NOT_INSTALLED) : error,
    );
    try {
      yield* child.stdout;
      const error = await failure;
      if (error) throw error;
    } finally {
      child.kill('SIGKILL');
    }
  };
}
