import { FormatError, type Loss, type ShotDocument } from '@pegbar/formats';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readInput } from '../features/reading/read-input.ts';
import type { ReadOptions } from '../features/reading/read-options.ts';
import { exportShots } from '../features/rendering/export-shots.ts';
import type { Painters } from '../features/rendering/painting/painters.ts';
import { codeOf, isStorageFull, OperatorError } from '../platform/errors.ts';
import { ffmpegAt, FfmpegError } from '../platform/ffmpeg.ts';
import { HttpProblem } from '../platform/http/problem.ts';
import type { ExportFlags } from './export-options.ts';
import { exportRequestOf } from './export-request.ts';
import { shareDone, terminalWatcher } from './long-work.ts';

export interface RenderFlags extends ExportFlags {
  readonly audio?: string;
}

function showLosses(losses: readonly Loss[]): void {
  // A layer's name could otherwise drive the terminal.
  for (const { where, message } of losses) console.error(`${where}: ${message}`.replace(/\p{Cc}/gu, ' '));
}

async function withAudio(documents: readonly ShotDocument[], path: string, options: ReadOptions) {
  if (documents.length > 1) throw new OperatorError('--audio is for one shot, and that is a film.');
  const { withSound } = await import('../features/reading/read-sound.ts');
  return Promise.all(documents.map((document) => withSound(document, resolve(path), options)));
}

function sentenceFor(error: unknown, out: string): string | undefined {
  if (error instanceof FormatError || error instanceof HttpProblem) return error.message;
  if (error instanceof FfmpegError) return `ffmpeg failed: ${error.message.trim().split('\n')[0]}`;
  if (isStorageFull(error)) return `There is not enough room to write ${out}.`;
  const isRefused = /^(EACCES|EPERM|EROFS|ENAMETOOLONG|EISDIR|ENOTDIR)$/.test(codeOf(error) ?? '');
  return isRefused ? `${out} could not be made (${(error as Error).message}).` : undefined;
}

export async function renderInput(inputs: string[], flags: RenderFlags, painters: Painters): Promise<void> {
  const request = exportRequestOf(flags);
  const { signal, onProgress } = terminalWatcher(shareDone);
  const ffmpeg = ffmpegAt(process.env.PEGBAR_FFMPEG || 'ffmpeg');
  const scratch = await mkdtemp(join(tmpdir(), 'pegbar-render-'));
  try {
    const { documents, losses, film } = await readInput(inputs, { scratch, ffmpeg, signal });
    showLosses(losses);
    const shots =
      flags.audio === undefined
        ? documents
        : await withAudio(documents, flags.audio, { scratch, ffmpeg, signal });
    showLosses(
      await exportShots(shots, request, { outPath: flags.out, ffmpeg, signal, onProgress, film, painters }),
    );
    console.log(flags.out);
  } catch (cause) {
    signal.throwIfAborted();
    const sentence = sentenceFor(cause, flags.out);
    throw sentence ? new OperatorError(sentence, { cause }) : cause;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
