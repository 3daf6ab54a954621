import type { ShotDocument } from '@pegbar/formats';
import { quoted } from '@pegbar/formats/archive';
import type { ExportFormat } from '@pegbar/model';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readInput } from '../features/reading/read-input.ts';
import type { ReadOptions } from '../features/reading/read-options.ts';
import { exportShots } from '../features/rendering/export-shots.ts';
import type { Painters } from '../features/rendering/painting/painters.ts';
import { OperatorError } from '../platform/errors.ts';
import type { ExportFlags } from './export-options.ts';
import { explainExportError, showLosses } from './export-outcome.ts';
import { exportRequestOf } from './export-request.ts';
import { withLocalReading } from './local-reading.ts';
import { shareDone, terminalWatcher } from './long-work.ts';

export interface RenderFlags extends ExportFlags {
  readonly audio?: string;
}

const WITH_SOUND: readonly ExportFormat[] = ['mp4', 'mov', 'compositing', 'editing', 'pegbar'];

async function withAudio(documents: readonly ShotDocument[], path: string, options: ReadOptions) {
  if (documents.length > 1) throw new OperatorError('--audio is for one shot, and that is a film.');
  const facts = await stat(path).catch(() => undefined);
  if (!facts || facts.isDirectory()) throw new OperatorError(`There is no sound file ${quoted(path)}.`);
  const { withSound } = await import('../features/reading/read-sound.ts');
  return Promise.all(documents.map((document) => withSound(document, resolve(path), options)));
}

export async function renderInput(inputs: string[], flags: RenderFlags, painters: Painters): Promise<void> {
  const request = exportRequestOf(flags);
  const { audio, out: outPath } = flags;
  const { signal, onProgress } = terminalWatcher(shareDone);
  await withLocalReading(signal, async (options) => {
    const { documents, losses, film } = await readInput(inputs, options);
    const shots = audio === undefined ? documents : await withAudio(documents, audio, options);
    showLosses(losses);
    showLosses(await exportShots(shots, request, { ...options, outPath, onProgress, film, painters }));
  }).catch((cause: unknown) => {
    signal.throwIfAborted();
    throw explainExportError(cause, outPath);
  });
  if (audio !== undefined && !WITH_SOUND.includes(request.format)) {
    showLosses([{ where: audio, message: 'This format has no sound, so it is left out.' }]);
  }
  console.log(outPath);
}
