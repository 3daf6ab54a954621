import type { Watcher } from '../features/backup/stored-files.ts';
import { OperatorError } from '../platform/errors.ts';

const PROGRESS_EVERY_MS = 5_000;

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

const filesDone = (done: number, total: number) =>
  `${done.toLocaleString('en')} of ${counted(total, 'file')}`;

export const shareDone = (done: number, total: number) => `${Math.floor((100 * done) / total)} %`;

/** Shows progress on standard error, and turns Ctrl+C into a failure, so that the work cleans up after itself. */
export function terminalWatcher(describe = filesDone): Required<Watcher> {
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () =>
      stopping.abort(new OperatorError('Stopped before the end; nothing was changed.')),
    );
  }
  let shownAtMs = Date.now();
  return {
    signal: stopping.signal,
    onProgress(done, total) {
      if (Date.now() - shownAtMs < PROGRESS_EVERY_MS) return;
      shownAtMs = Date.now();
      console.error(`${describe(done, total)}…`);
    },
  };
}
