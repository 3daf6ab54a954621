import type { ShotDocument } from '@pegbar/formats';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readInput } from '../features/reading/read-input.ts';
import type { ReadOptions } from '../features/reading/read-options.ts';
import { exportShots } from '../features/rendering/export-shots.ts';
import type { Painters } from '../features/rendering/painting/painters.ts';
import { OperatorError } from '../platform/errors.ts';
import { ffmpegAt } from '../platform/ffmpeg.ts';
import type { ExportFlags } from './export-options.ts';
import { explainExportError, showLosses } from './export-outcome.ts';
import { exportRequestOf } from './export-request.ts';
import { shareDone, terminalWatcher } from './long-work.ts';

export interface RenderFlags extends ExportFlags {
  readonly audio?: string;
}

async function withAudio(documents: readonly ShotDocument[], path: string, options: ReadOptions) {
  if (documents.length > 1) throw new OperatorError('--audio is for one shot, and that is a film.');
  const { withSound } = await import('../features/reading/read-sound.ts');
  return Promise.all(documents.map((document) => withSound(document, resolve(path), options)));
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
    throw explainExportError(cause, flags.out);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
