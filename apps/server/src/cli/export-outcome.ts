import { FormatError, type Loss } from '@pegbar/formats';
import { codeOf, isStorageFull, OperatorError } from '../platform/errors.ts';
import { FfmpegError } from '../platform/ffmpeg.ts';
import { HttpProblem } from '../platform/http/problem.ts';

export function showLosses(losses: readonly Loss[]): void {
  // A layer's name could otherwise drive the terminal.
  for (const { where, message } of losses) console.error(`${where}: ${message}`.replace(/\p{Cc}/gu, ' '));
}

function sentenceFor(error: unknown, out: string): string | undefined {
  if (error instanceof FormatError || error instanceof HttpProblem) return error.message;
  if (error instanceof FfmpegError) return `ffmpeg failed: ${error.message.trim().split('\n')[0]}`;
  if (isStorageFull(error)) return `There is not enough room to write ${out}.`;
  const isRefused = /^(EACCES|EPERM|EROFS|ENAMETOOLONG|EISDIR|ENOTDIR)$/.test(codeOf(error) ?? '');
  // Some folders, such as /proc, refuse a new one by saying that they do not exist.
  const hasNoPlace = (error as NodeJS.ErrnoException | undefined)?.syscall === 'mkdtemp';
  return isRefused || hasNoPlace ? `${out} could not be made (${(error as Error).message}).` : undefined;
}

/** What to throw when writing `out` has failed. */
export function explainExportError(cause: unknown, out: string): unknown {
  const sentence = sentenceFor(cause, out);
  return sentence ? new OperatorError(sentence, { cause }) : cause;
}
