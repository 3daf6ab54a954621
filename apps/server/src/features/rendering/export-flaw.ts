import type { ShotDocument } from '@pegbar/formats';
import { findDrawing, type ExportRequest } from '@pegbar/model';
import { cutsOf, framesIn } from './cuts.ts';

/** Why these shots cannot be exported so, in a sentence for whoever asked. It reads no file. */
export function exportFlaw(documents: readonly ShotDocument[], request: ExportRequest): string | undefined {
  const { format, frames, drawingId } = request;
  if (format === 'pegbar')
    return frames && 'A .pegbar file holds whole shots, so it takes no range of frames.';
  if (drawingId !== undefined && (format === 'psd' || format === 'ora')) {
    const exists = documents.some(({ content }) => findDrawing(content, drawingId));
    return exists ? undefined : 'That drawing is no longer in the shot.';
  }
  const length = framesIn(cutsOf(documents));
  const whole = documents.length === 1 ? 'shot' : 'film';
  if (length === 0) return `There is nothing to export: the ${whole} has no frames.`;
  if (frames && frames.last > length) {
    return `There is no frame ${frames.last}: the ${whole} ends at frame ${length}.`;
  }
  const rates = new Set(cutsOf(documents, frames).map(({ document }) => document.fps));
  if (rates.size > 1 && ['mp4', 'mov', 'gif', 'editing'].includes(format)) {
    return `These shots have different frame rates (${[...rates].join(', ')}). Export them one at a time.`;
  }
  return undefined;
}
