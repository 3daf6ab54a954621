import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { IS_WINDOWS, ROOT } from './places.mjs';
import { Failure, Interruption } from './report.mjs';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** A command is `{ file, args, env }`. `options.env` adds to its environment. */
export function start({ file, args, env }, options) {
  return spawn(file, args, { cwd: ROOT, stdio: 'inherit', ...options, env: { ...env, ...options?.env } });
}

/** As a shell gives it: 128 plus the signal's number if one ended the child. */
export async function exitCodeOf(child) {
  const [code, signal] = await once(child, 'close');
  return code ?? 128 + constants.signals[signal];
}

/** Until the child ends, a request to stop goes to it, and it decides how to finish. */
async function attend(child) {
  let interrupted = false;
  const passOn = (signal) => {
    interrupted = true;
    // A Windows console tells all its processes itself, and `kill` there allows no clean finish.
    if (!IS_WINDOWS) child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    const code = await exitCodeOf(child);
    return { code, interrupted };
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }
}

/** Runs the command that the user asked for, on their terminal, and gives its exit code. */
export async function run(command, options) {
  return (await attend(start(command, options))).code;
}

/** As `run`, for one of a series: the series ends too if the user interrupts it. */
export async function runInSeries(command, options) {
  const { code, interrupted } = await attend(start(command, options));
  if (interrupted) throw new Interruption('Stopped.');
  return code;
}

/** Runs a set-up command. Its output is shown only if it fails, before the sentence `failure`. */
export async function runQuietly(command, failure, options) {
  const child = start(command, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const { code, interrupted } = await attend(child);
  if (interrupted) throw new Interruption('Stopped.');
  if (code === 0) return;
  process.stderr.write(Buffer.concat(output));
  throw new Failure(failure);
}

/** npm passes SIGTERM only to the shell between it and us, and Debian's dies without passing it on. */
export function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
