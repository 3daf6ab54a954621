import { EXPORT_ENDINGS, safeFileName, type ExportFormat, type ExportRequest } from '@pegbar/model';

const STILLS: readonly ExportFormat[] = ['png', 'psd', 'ora'];
const ZIP_WORDS: Partial<Record<ExportFormat, string>> = {
  pngs: ' PNGs',
  compositing: ' for compositing',
  editing: ' for editing',
};

export const isStill = ({ format }: ExportRequest) => STILLS.includes(format);

function partIn(request: ExportRequest): string {
  const { frames, drawingId } = request;
  if (drawingId) return ' drawing';
  if (!frames) return '';
  return isStill(request) || frames.first === frames.last
    ? ` frame ${frames.first}`
    : ` ${frames.first}-${frames.last}`;
}

/** Such as `Opening 49-72.mp4`. It is only ever the download's name: no path on the server holds it. */
export function exportFileName(title: string, request: ExportRequest): string {
  const { format } = request;
  return `${safeFileName(title, 'Export')}${partIn(request)}${ZIP_WORDS[format] ?? ''}${EXPORT_ENDINGS[format] ?? '.zip'}`;
}
