import { safeFileName } from '@pegbar/model';
import { join } from 'node:path';
import type { Cut, ExportJob } from '../export-job.ts';

/** "03 Chase": its place in the film, which keeps the names distinct and in order. */
export function numberedName({ documents }: ExportJob, { document }: Cut): string {
  const digits = Math.max(2, String(documents.length).length);
  return `${String(documents.indexOf(document) + 1).padStart(digits, '0')} ${safeFileName(document.name)}`;
}

/** A film gets a folder for each shot. */
export function shotFolders(job: ExportJob, path: string): { cut: Cut; folder: string }[] {
  const isFilm = job.film !== undefined || job.documents.length > 1;
  return job.cuts.map((cut) => ({ cut, folder: isFilm ? join(path, numberedName(job, cut)) : path }));
}
