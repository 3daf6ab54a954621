import { EXPORT_ENDINGS, exportRequestSchema, type ExportFormat, type ExportRequest } from '@pegbar/model';
import { extname, sep } from 'node:path';
import { OperatorError } from '../platform/errors.ts';
import type { ExportFlags } from './export-options.ts';

const ENDINGS = Object.values(EXPORT_ENDINGS).filter((ending) => ending !== undefined);

function formatOf(out: string): ExportFormat {
  if (out.endsWith('/') || out.endsWith(sep)) return 'pngs';
  const [format] =
    Object.entries(EXPORT_ENDINGS).find(([, ending]) => ending === extname(out).toLowerCase()) ?? [];
  if (!format) throw new OperatorError(`--out must end in ${ENDINGS.join(', ')}, or in / for numbered PNGs.`);
  return format as ExportFormat;
}

function rangeOf(text: string) {
  const [, first, last = first] = /^\s*(\d+)\s*(?:[-–]\s*(\d+)\s*)?$/.exec(text) ?? [];
  if (!first) throw new OperatorError('--frames must be a frame or a range, such as 49 or 49-72.');
  return { first: Number(first), last: Number(last) };
}

export function exportRequestOf({ out, format, frames, ...switches }: ExportFlags): ExportRequest {
  const { data, error } = exportRequestSchema.safeParse({
    ...switches,
    format: format ?? formatOf(out),
    frames: frames === undefined ? undefined : rangeOf(frames),
  });
  if (error) throw new OperatorError(`--${String(error.issues[0]!.path[0])}: ${error.issues[0]!.message}`);
  const ending = EXPORT_ENDINGS[data.format];
  if (ending !== EXPORT_ENDINGS[formatOf(out)]) {
    throw new OperatorError(`For ${data.format}, --out must end in ${ending ?? '/'}.`);
  }
  if (data.bySequence && data.format !== 'pngs') {
    throw new OperatorError('--by-sequence is for numbered PNGs, so --out must end in /.');
  }
  if (switches.movies !== undefined && data.format !== 'editing') {
    throw new OperatorError(
      '--movies is for --format editing. For one movie, the ending of --out picks its format.',
    );
  }
  return data;
}
