import { writeZip } from '@pegbar/formats/archive';
import { pegbarFiles } from '@pegbar/formats/shot-folder';
import type { ExportJob } from '../export-job.ts';

export async function writePegbar(job: ExportJob, path: string): Promise<void> {
  const files = pegbarFiles(job.documents, job.film);
  const count = job.track(files.length);
  let counted = 0;
  await writeZip(path, files, {
    signal: job.signal,
    onProgress(done) {
      count(done - counted);
      counted = done;
    },
  });
}
