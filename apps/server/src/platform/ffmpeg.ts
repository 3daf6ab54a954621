import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { basename, resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { codeOf } from './errors.ts';
import { HttpProblem } from './http/problem.ts';
import { lowerPriorityOf } from './priority.ts';

const NOT_INSTALLED =
  'Pegbar needs ffmpeg for this. Whoever runs it can install that with “sudo apt-get install ffmpeg”, “brew install ffmpeg” or “winget install ffmpeg”.';
const KEPT_LOG_CHARACTERS = 16_000;

/** ffmpeg ran and gave up. The message is its log, which may quote paths of this machine. */
export class FfmpegError extends Error {}

export interface FfmpegOptions {
  /** What it reads as `pipe:0`. If this throws, ffmpeg is killed and the error is passed on. */
  readonly input?: AsyncIterable<Uint8Array> | undefined;
  /** Where it runs, so that its arguments need no path that someone typed. */
  readonly cwd?: string;
  /** It gives way to all else on the machine. */
  readonly background?: boolean | undefined;
}

/** Gives ffmpeg's standard output as it comes. The process is killed if the reader leaves, or on `signal`. */
export type Ffmpeg = (
  args: readonly string[],
  signal: AbortSignal,
  options?: FfmpegOptions,
) => AsyncIterable<Buffer>;

/** Stops early if ffmpeg has gone, whose own failure then says why. */
async function feed(stdin: Writable, input: FfmpegOptions['input']): Promise<void> {
  stdin.on('error', () => {});
  for await (const bytes of input ?? []) {
    if (await new Promise((written) => stdin.write(bytes, written))) return;
  }
  stdin.end();
}

export function ffmpegAt(program: string): Ffmpeg {
  const file = basename(program) === program ? program : resolve(program);
  return async function* run(args, signal, { input, cwd, background } = {}) {
    const child = spawn(file, ['-nostdin', '-loglevel', 'error', ...args], {
      cwd,
      signal,
      killSignal: 'SIGKILL',
    });
    if (background && child.pid !== undefined) lowerPriorityOf(child.pid);
    let log = '';
    child.stderr.on('data', (text: Buffer) => (log = (log + text.toString()).slice(-KEPT_LOG_CHARACTERS)));
    const failure = once(child, 'close').then(
      ([code]) => (code === 0 ? undefined : new FfmpegError(log)),
      (error: Error) =>
        /^(ENOENT|EACCES)$/.test(codeOf(error) ?? '') ? new HttpProblem(501, NOT_INSTALLED) : error,
    );
    const inputFailure = feed(child.stdin, input).catch((error: Error) => {
      child.kill('SIGKILL');
      return error;
    });
    try {
      yield* child.stdout;
      const error = (await inputFailure) ?? (await failure);
      if (error) throw error;
    } finally {
      child.kill('SIGKILL');
    }
  };
}
